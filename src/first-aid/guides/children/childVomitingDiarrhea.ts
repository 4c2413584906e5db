import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const childVomitingDiarrhea: GuideEntry = {
  id: "child-vomiting-diarrhea",
  title: { ko: "아이가 토하거나 설사할 때", en: "Vomiting or diarrhea in a child" },
  keywords: {
    ko: ["아이 구토", "아기 설사", "아이 장염", "아기가 토해요", "경구 수액"],
    en: ["baby vomiting", "kid throwing up", "child diarrhoea", "tummy bug"],
  },
  steps: [
    { ko: "토할 때는 앉히거나 옆으로 돌려 주세요.", en: "While they vomit, sit them up or turn them on their side." },
    {
      ko: "모유나 분유는 끊지 말고 조금씩 자주 먹이세요.",
      en: "Keep giving breast milk or formula, in small, frequent feeds.",
    },
    {
      ko: "약국의 경구 수액을 몇 분마다 한 숟가락씩 주세요.",
      en: "Offer oral rehydration solution from a pharmacy, a spoonful every few minutes.",
    },
    {
      ko: "배고파하면 평소 음식을 조금씩 주세요.",
      en: "When they are hungry, give small amounts of their usual food.",
    },
    {
      ko: "6시간 넘게 소변이 없거나, 눈물이 안 나거나, 마신 것을 다 토하면 바로 진료를 받으세요.",
      en: "Get care now for no urine in 6 hours, no tears, or vomiting every drink.",
    },
  ],
  warnings: [
    {
      ko: "주스나 탄산음료를 주거나 분유를 묽게 타지 마세요.",
      en: "Do not give juice or soda, or water down formula.",
    },
    {
      ko: "처방 없이 지사제나 구토약을 먹이지 마세요.",
      en: "Do not give medicine to stop diarrhea or vomiting unless it is prescribed.",
    },
    doNot.prickForStomach,
  ],
  callWhen: [callIf.floppyChild, callIf.greenVomit, callIf.severeBellyPain, callIf.youngBabyFever],
  nextIds: ["very-ill-baby"],
  source: "MedlinePlus, When your child has diarrhea",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000693.htm",
  reviewedOn: "2027-01-07",
};
