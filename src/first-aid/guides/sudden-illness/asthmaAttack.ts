import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const asthmaAttack: GuideEntry = {
  id: "asthma-attack",
  title: { ko: "쌕쌕거림·천식 발작", en: "Wheezing or an asthma attack" },
  keywords: {
    ko: ["천식", "쌕쌕거려요", "천명", "흡입기", "벤토린"],
    en: ["asthma", "wheeze", "inhaler", "puffer", "COPD"],
  },
  steps: [
    { ko: "등을 펴고 앉게 하세요.", en: "Sit them up straight." },
    {
      ko: "본인의 증상 완화 흡입기를 처방받은 대로 쓰게 하세요. 보조기구가 있으면 끼우세요.",
      en: "Help them use their own reliever inhaler as prescribed, with a spacer if there is one.",
    },
    {
      ko: "말을 잇기 힘들거나, 숨이 찬데 흡입기가 없거나, 써도 몇 분 안에 나아지지 않으면 119에 전화하세요.",
      en: "Call 119 if they can barely speak, are breathless with no inhaler, or it has not helped in a few minutes.",
    },
    { ko: "천천히 고르게 숨 쉬도록 곁에서 도와주세요.", en: "Help them take slow, steady breaths." },
    {
      ko: "기다리는 동안 119의 안내대로 흡입기를 반복하세요.",
      en: "While you wait, repeat the inhaler as 119 directs.",
    },
    step.cprIfNeeded,
    { ko: "나아졌더라도 오늘 안에 진료를 받으세요.", en: "Even if it settles, see a doctor today." },
  ],
  warnings: [
    {
      ko: "눕히거나 연기, 찬 공기, 뜨거운 김을 쐬게 하지 마세요.",
      en: "Do not lay them down, or let them breathe smoke, cold air or steam.",
    },
    {
      ko: "쌕쌕 소리가 줄었다고 안심하지 마세요. 여전히 숨이 차면 더 위험한 신호예요.",
      en: "Do not be reassured by a quieter chest. If they are still struggling, it is worse.",
    },
  ],
  callWhen: [
    {
      ko: "흡입기가 듣지 않거나, 지쳐 가거나, 말을 잇지 못할 때",
      en: "The inhaler is not helping, or they are tiring or cannot speak in sentences",
    },
    callIf.blueOrLimp,
  ],
  nextIds: ["cpr-adult"],
  source: "St John Ambulance, Asthma attack",
  sourceUrl: "https://www.sja.org.uk/get-advice/first-aid-advice/breathing-difficulties/asthma-attack/",
  reviewedOn: "2027-01-07",
};
