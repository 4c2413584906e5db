import type { Area } from "../../authoring";
import { breastProblem } from "./breast-problem";
import { chestPain } from "./chest-pain";
import { choking } from "./choking";
import { cough } from "./cough";
import { coughingBlood } from "./coughing-blood";
import { palpitations } from "./palpitations";
import { shortnessOfBreath } from "./shortness-of-breath";
import { wheezing } from "./wheezing";

export const chest: Area = {
  id: "chest",
  name: { ko: "가슴·호흡", en: "Chest and breathing" },
  icon: "heart",
  categories: [
    {
      id: "chest-and-heart",
      name: { ko: "가슴 통증·두근거림", en: "Chest pain and heartbeat" },
      icon: "pulse",
      symptoms: [chestPain, palpitations],
    },
    {
      id: "breathing",
      name: { ko: "숨쉬기 힘듦", en: "Trouble breathing" },
      icon: "cloud",
      symptoms: [choking, shortnessOfBreath, wheezing],
    },
    {
      id: "coughs",
      name: { ko: "기침·가래", en: "Cough and phlegm" },
      icon: "megaphone",
      symptoms: [cough, coughingBlood],
    },
    {
      id: "breasts",
      name: { ko: "유방", en: "Breasts" },
      icon: "woman",
      symptoms: [breastProblem],
    },
  ],
};
