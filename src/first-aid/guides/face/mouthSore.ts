import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const mouthSore: GuideEntry = {
  id: "mouth-sore",
  title: { ko: "입안이 헐었을 때", en: "Mouth sores" },
  keywords: {
    ko: ["구내염", "혓바늘", "입병", "입술 물집"],
    en: ["mouth ulcer", "canker sore", "cold sore", "sore tongue"],
  },
  steps: [
    step.saltWaterRinse,
    step.coolSoftFood,
    { ko: "부드러운 칫솔로 살살 닦으세요.", en: "Brush gently with a soft toothbrush." },
    step.askAboutPainRelief,
    {
      ko: "3주 넘게 가면 진료를 받으세요. 열이 나거나 물을 못 마시면 오늘 가세요.",
      en: "See a doctor if it lasts over 3 weeks, and today for fever or being unable to drink.",
    },
  ],
  warnings: [
    { ko: "소금으로 문지르거나 맵고 신 음식을 먹지 마세요.", en: "Do not rub salt on it, or eat spicy or sour food." },
  ],
  callWhen: [callIf.throatClosing, callIf.peelingRash],
  source: "NHS 111 Wales, Mouth ulcer",
  sourceUrl: "https://111.wales.nhs.uk/mouthulcer",
  reviewedOn: "2027-01-07",
};
