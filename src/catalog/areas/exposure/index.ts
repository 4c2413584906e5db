import type { Area } from "../../authoring";

export const exposure: Area = {
  id: "exposure",
  name: { ko: "중독·더위·추위", en: "Poison, heat and cold" },
  icon: "flask",
  categories: [],
};
