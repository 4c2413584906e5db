import type { GuideGroupEntry } from "../../guide";
import { alcoholPoisoning } from "./alcoholPoisoning";
import { coldInjury } from "./coldInjury";
import { heatIllness } from "./heatIllness";
import { poisoning } from "./poisoning";
import { smokeOrGas } from "./smokeOrGas";
import { swallowedObject } from "./swallowedObject";

export const poisonExposure: GuideGroupEntry = {
  id: "poison-exposure",
  name: { ko: "중독·더위·추위", en: "Poison, heat and cold" },
  icon: "warning",
  urgent: true,
  guides: [poisoning, alcoholPoisoning, smokeOrGas, swallowedObject, heatIllness, coldInjury],
};
