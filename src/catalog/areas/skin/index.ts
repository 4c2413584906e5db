import type { Area } from "../../authoring";

export const skin: Area = {
  id: "skin",
  name: { ko: "피부", en: "Skin" },
  icon: "hand-left",
  categories: [],
};
