import type { Area } from "../../authoring";

export const eyes: Area = {
  id: "eyes",
  name: { ko: "눈", en: "Eyes" },
  icon: "eye",
  categories: [],
};
