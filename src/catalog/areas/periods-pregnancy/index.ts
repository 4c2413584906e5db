import type { Area } from "../../authoring";

export const periodsPregnancy: Area = {
  id: "periods-pregnancy",
  name: { ko: "생리·임신", en: "Periods and pregnancy" },
  icon: "female",
  categories: [],
};
