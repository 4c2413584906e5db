import type { Area } from "../../authoring";
import { boneInThroat } from "./bone-in-throat";
import { dentalInjury } from "./dental-injury";
import { gumProblem } from "./gum-problem";
import { hoarseness } from "./hoarseness";
import { jawPain } from "./jaw-pain";
import { mouthUlcer } from "./mouth-ulcer";
import { soreThroat } from "./sore-throat";
import { toothache } from "./toothache";
import { troubleSwallowing } from "./trouble-swallowing";

export const mouthThroat: Area = {
  id: "mouth-throat",
  name: { ko: "입·치아·목", en: "Mouth, teeth and throat" },
  icon: "chatbubble-ellipses",
  categories: [
    {
      id: "throat-and-voice",
      name: { ko: "목구멍·목소리", en: "Throat and voice" },
      icon: "mic",
      symptoms: [soreThroat, hoarseness, troubleSwallowing, boneInThroat],
    },
    {
      id: "teeth-and-mouth",
      name: { ko: "치아·입안·턱", en: "Teeth, mouth and jaw" },
      icon: "happy",
      symptoms: [toothache, dentalInjury, gumProblem, mouthUlcer, jawPain],
    },
  ],
};
