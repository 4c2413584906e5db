import type { Area } from "../../authoring";

export const mind: Area = {
  id: "mind",
  name: { ko: "마음·수면", en: "Mind and mood" },
  icon: "cloudy-night",
  categories: [],
};
