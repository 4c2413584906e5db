import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const constipation: GuideEntry = {
  id: "constipation",
  title: { ko: "변비", en: "Constipation" },
  keywords: { ko: ["변비", "변이 안 나와요", "딱딱한 변"], en: ["constipated", "can't poop", "hard stool"] },
  steps: [
    {
      ko: "물을 넉넉히 마시세요. 아기는 평소대로 모유나 분유를 먹이세요.",
      en: "Drink plenty of water. For a baby, keep to the usual breast milk or formula.",
    },
    { ko: "채소, 과일, 잡곡을 조금씩 늘리세요.", en: "Slowly add vegetables, fruit and whole grains." },
    {
      ko: "매일 걷고, 변이 마려우면 바로 화장실에 가세요.",
      en: "Walk every day, and go as soon as you feel the urge.",
    },
    {
      ko: "그래도 안 되면 약사와 상의하세요. 아기는 물이나 약을 주기 전에 진료를 받으세요.",
      en: "If that fails, ask a pharmacist. For a baby, see a doctor before giving water or medicine.",
    },
    {
      ko: "피가 섞이거나, 체중이 줄거나, 배변 습관이 달라진 채 이어지면 진료를 받으세요.",
      en: "See a doctor for blood, weight loss or a lasting change in habit.",
    },
  ],
  warnings: [
    {
      ko: "배가 심하게 아프거나 토할 때 변비약이나 관장을 쓰지 마세요.",
      en: "Do not use a laxative or enema with bad belly pain or vomiting.",
    },
  ],
  callWhen: [
    { ko: "배가 부풀고 토하며 방귀도 안 나올 때", en: "The belly is swollen, with vomiting and no gas passing" },
    callIf.severeBellyPain,
  ],
  source: "MedlinePlus, Constipation: self-care",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000120.htm",
  reviewedOn: "2027-01-07",
};
