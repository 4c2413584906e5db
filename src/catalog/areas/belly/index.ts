import type { Area } from "../../authoring";

export const belly: Area = {
  id: "belly",
  name: { ko: "배·소화", en: "Belly and digestion" },
  icon: "restaurant",
  categories: [],
};
