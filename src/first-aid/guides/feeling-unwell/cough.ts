import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const cough: GuideEntry = {
  id: "cough",
  title: { ko: "기침", en: "Cough" },
  keywords: { ko: ["기침", "가래", "마른기침", "기관지염"], en: ["coughing", "phlegm", "mucus", "bronchitis"] },
  steps: [
    step.restAndDrink,
    {
      ko: "돌이 지났다면 따뜻한 꿀물로 목을 달래세요.",
      en: "For anyone over 1, soothe the throat with honey in warm water.",
    },
    { ko: "잘 때는 상체를 조금 높이세요.", en: "Prop yourself up a little to sleep." },
    { ko: "사람들 곁에서는 마스크를 쓰세요.", en: "Wear a mask around other people." },
    {
      ko: "2주 넘게 가거나, 가래에 피가 비치거나, 숨 쉴 때 가슴이 아프면 진료를 받으세요.",
      en: "See a doctor if it lasts over 2 weeks, the phlegm has blood in it, or breathing hurts.",
    },
  ],
  warnings: [
    { ko: "담배를 피우거나 연기를 마시지 마세요.", en: "Do not smoke or breathe in smoke." },
    doNot.honeyForBabies,
    doNot.leftoverAntibiotics,
  ],
  callWhen: [callIf.hardToBreathe, callIf.sepsisSigns, callIf.coughingBlood],
  source: "NHS, Bronchitis",
  sourceUrl: "https://www.nhs.uk/conditions/bronchitis/",
  reviewedOn: "2027-01-07",
};
