import type { Area } from "../../authoring";
import { alcoholPoisoning } from "./alcohol-poisoning";
import { coldInjury } from "./cold-injury";
import { drowning } from "./drowning";
import { electricShock } from "./electric-shock";
import { heatExhaustion } from "./heat-exhaustion";
import { medicineOverdose } from "./medicine-overdose";
import { poisoning } from "./poisoning";
import { smokeOrGas } from "./smoke-or-gas";
import { swallowedObject } from "./swallowed-object";

export const exposure: Area = {
  id: "exposure",
  name: { ko: "중독·더위·추위", en: "Poison, heat and cold" },
  icon: "flask",
  categories: [
    {
      id: "swallowed-or-inhaled",
      name: { ko: "잘못 먹거나 들이마심", en: "Swallowed or breathed in" },
      icon: "flask",
      symptoms: [poisoning, medicineOverdose, alcoholPoisoning, swallowedObject, smokeOrGas],
    },
    {
      id: "heat-and-cold",
      name: { ko: "더위·추위", en: "Heat and cold" },
      icon: "thermometer",
      symptoms: [heatExhaustion, coldInjury],
    },
    {
      id: "electricity-and-water",
      name: { ko: "감전·물에 빠짐", en: "Electric shock and drowning" },
      icon: "water",
      symptoms: [electricShock, drowning],
    },
  ],
};
