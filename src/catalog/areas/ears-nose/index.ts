import type { Area } from "../../authoring";

export const earsNose: Area = {
  id: "ears-nose",
  name: { ko: "귀·코", en: "Ears and nose" },
  icon: "ear",
  categories: [],
};
