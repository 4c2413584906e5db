import type { Area } from "../../authoring";

export const urinary: Area = {
  id: "urinary",
  name: { ko: "소변·생식기", en: "Urinary and genital" },
  icon: "water",
  categories: [],
};
