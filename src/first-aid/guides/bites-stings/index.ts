import type { GuideGroupEntry } from "../../guide";
import { animalBite } from "./animalBite";
import { beeSting } from "./beeSting";
import { insectBite } from "./insectBite";
import { jellyfishSting } from "./jellyfishSting";
import { snakeBite } from "./snakeBite";
import { tickBite } from "./tickBite";

export const bitesStings: GuideGroupEntry = {
  id: "bites-stings",
  name: { ko: "물림·쏘임", en: "Bites and stings" },
  icon: "bug",
  urgent: false,
  guides: [animalBite, beeSting, insectBite, tickBite, snakeBite, jellyfishSting],
};
