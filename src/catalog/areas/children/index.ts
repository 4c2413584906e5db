import type { Area } from "../../authoring";

export const children: Area = {
  id: "children",
  name: { ko: "아기·어린이", en: "Babies and children" },
  icon: "happy",
  categories: [],
};
