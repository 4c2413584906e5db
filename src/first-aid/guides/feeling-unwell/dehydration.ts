import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const dehydration: GuideEntry = {
  id: "dehydration",
  title: { ko: "탈수", en: "Dehydration" },
  keywords: {
    ko: ["탈수", "갈증", "입이 말라요", "소변이 진해요"],
    en: ["dehydrated", "thirsty", "dry mouth", "dark urine"],
  },
  steps: [
    { ko: "시원한 곳에서 쉬세요.", en: "Rest somewhere cool." },
    {
      ko: "물을 조금씩 자주 마시세요. 아기에게는 물 대신 모유나 분유를 더 자주 먹이세요.",
      en: "Take frequent small drinks. Give a baby extra breast milk or formula, not water.",
    },
    {
      ko: "토하거나 설사했으면 약국에서 경구 수액을 구하세요.",
      en: "After vomiting or diarrhea, get oral rehydration solution from a pharmacy.",
    },
    {
      ko: "마신 것을 다 토하거나, 8시간(아이는 6시간) 넘게 소변이 없으면 바로 진료를 받으세요.",
      en: "Get care now if drinks will not stay down, or there is no urine for 8 hours (6 in a child).",
    },
  ],
  warnings: [
    { ko: "술이나 진한 커피를 마시지 마세요.", en: "Do not drink alcohol or strong coffee." },
    {
      ko: "심장이나 콩팥 때문에 물을 제한 중이면 상의 없이 늘리지 마세요.",
      en: "Do not go over a fluid limit set for your heart or kidneys without asking.",
    },
  ],
  callWhen: [
    callIf.hardToWake,
    callIf.shock,
    { ko: "18시간 동안 소변이 없을 때", en: "There has been no urine for 18 hours" },
  ],
  source: "NHS (via 1st Choice Pharmacy), Dehydration",
  sourceUrl: "https://1stchoicepharmacy.co.uk/nhs_conditions_dehydration",
  reviewedOn: "2027-01-07",
};
