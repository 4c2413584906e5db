import type { Area } from "../../authoring";

export const chest: Area = {
  id: "chest",
  name: { ko: "가슴·호흡", en: "Chest and breathing" },
  icon: "heart",
  categories: [],
};
