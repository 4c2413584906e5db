import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const hives: GuideEntry = {
  id: "hives",
  title: { ko: "두드러기·가벼운 알레르기", en: "Hives or a mild allergy" },
  keywords: {
    ko: ["두드러기", "알레르기", "알러지", "피부가 부풀어요"],
    en: ["hives", "urticaria", "welts", "allergic reaction", "allergy"],
  },
  steps: [
    {
      ko: "숨이 차거나, 목소리가 변하거나, 입술이 부으면 119에 전화하세요. 이때 자가주사기가 있으면 바로 쓰세요.",
      en: "For breathlessness, a changed voice or swollen lips, call 119 and use an auto-injector at once if there is one.",
    },
    { ko: "의심되는 음식이나 물질을 멀리하세요.", en: "Stay away from the food or substance you suspect." },
    step.coolTheItch,
    {
      ko: "나이에 맞는 알레르기약을 약사에게 물어보세요.",
      en: "Ask a pharmacist for an antihistamine that suits the person's age.",
    },
    {
      ko: "번지거나, 이틀 넘게 가거나, 약을 먹은 뒤 생겼으면 사진을 찍어 진료를 받으세요.",
      en: "Take a photo and see a doctor if it spreads, lasts over 2 days or followed a medicine.",
    },
  ],
  warnings: [
    { ko: "뜨거운 목욕, 술, 심한 운동을 하지 마세요.", en: "Do not take a hot bath, drink alcohol or exercise hard." },
  ],
  callWhen: [
    callIf.severeAllergy,
    { ko: "두드러기와 함께 토하거나 배가 심하게 아플 때", en: "Hives come with vomiting or bad belly pain" },
  ],
  nextIds: ["anaphylaxis"],
  source: "Kaiser Permanente, Hives in children: care instructions",
  sourceUrl:
    "https://healthy.kaiserpermanente.org/health-wellness/health-encyclopedia/he.Hives-in-Children-Care-Instructions.bu1237",
  reviewedOn: "2027-01-07",
};
