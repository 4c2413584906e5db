import type { Area } from "../../authoring";
import { anxiety } from "./anxiety";
import { assaultOrAbuse } from "./assault-or-abuse";
import { hallucinations } from "./hallucinations";
import { insomnia } from "./insomnia";
import { lowMood } from "./low-mood";
import { selfHarmThoughts } from "./self-harm-thoughts";

export const mind: Area = {
  id: "mind",
  name: { ko: "마음·수면", en: "Mind and mood" },
  icon: "cloudy-night",
  categories: [
    {
      id: "mood-and-sleep",
      name: { ko: "불안·우울·잠", en: "Worry, mood and sleep" },
      icon: "moon",
      symptoms: [anxiety, lowMood, insomnia],
    },
    {
      id: "crisis-and-safety",
      name: { ko: "마음의 위기·안전", en: "Crisis and safety" },
      icon: "help-buoy",
      symptoms: [selfHarmThoughts, hallucinations, assaultOrAbuse],
    },
  ],
};
