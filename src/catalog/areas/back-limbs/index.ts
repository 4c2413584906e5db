import type { Area } from "../../authoring";

export const backLimbs: Area = {
  id: "back-limbs",
  name: { ko: "허리·팔·다리", en: "Back, arms and legs" },
  icon: "walk",
  categories: [],
};
