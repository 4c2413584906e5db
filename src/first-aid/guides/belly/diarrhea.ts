import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const diarrhea: GuideEntry = {
  id: "diarrhea",
  title: { ko: "설사", en: "Diarrhea" },
  keywords: {
    ko: ["설사", "장염", "물설사", "노로바이러스", "식중독"],
    en: ["diarrhoea", "loose stool", "gastroenteritis", "stomach flu", "food poisoning"],
  },
  steps: [
    {
      ko: "설사할 때마다 물이나 경구 수액을 한 컵씩 마시세요.",
      en: "Drink a cup of water or oral rehydration solution after each loose stool.",
    },
    step.blandMeals,
    {
      ko: "화장실을 쓴 뒤 비누로 손을 씻고, 음식 준비는 다른 사람에게 맡기세요.",
      en: "Wash with soap after the toilet, and let someone else cook.",
    },
    {
      ko: "피가 섞이거나, 열이 계속되거나, 소변이 줄거나, 3일 넘게 가면 진료를 받으세요.",
      en: "See a doctor for blood, lasting fever, less urine, or more than 3 days of it.",
    },
  ],
  warnings: [
    {
      ko: "열이나 혈변이 있을 때 지사제를 먹지 마세요.",
      en: "Do not take medicine to stop it if there is fever or blood.",
    },
    doNot.eatHarshFood,
  ],
  callWhen: [callIf.gutBleeding, callIf.severeBellyPain, callIf.shock],
  nextIds: ["dehydration"],
  source: "MedlinePlus, When you have diarrhea",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000121.htm",
  reviewedOn: "2027-01-07",
};
