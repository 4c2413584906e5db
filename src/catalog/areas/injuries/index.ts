import type { Area } from "../../authoring";

export const injuries: Area = {
  id: "injuries",
  name: { ko: "다침·물림", en: "Injuries and bites" },
  icon: "bandage",
  categories: [],
};
