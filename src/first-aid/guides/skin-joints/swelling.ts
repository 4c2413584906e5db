import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const swelling: GuideEntry = {
  id: "swelling",
  title: { ko: "몸·다리가 부을 때", en: "Swollen legs or body" },
  keywords: {
    ko: ["부종", "다리가 부었어요", "붓기", "발이 부어요", "얼굴이 부었어요", "부기"],
    en: ["swelling", "edema", "oedema", "swollen ankles", "puffy"],
  },
  steps: [
    {
      ko: "한쪽만 붓거나, 갑자기 붓거나, 임신 중이거나, 소변이 줄었으면 바로 진료를 받으세요.",
      en: "Get care now if it is one-sided or sudden, or comes with pregnancy or less urine.",
    },
    {
      ko: "반지를 빼고 조이는 양말과 신발을 벗으세요. 반지가 안 빠지고 계속 부으면 응급실로 가세요.",
      en: "Take off rings, and tight socks or shoes. Go to an ER if a ring is stuck and the finger keeps swelling.",
    },
    {
      ko: "숨이 차지 않다면 쉴 때 다리를 베개 위에 올리세요.",
      en: "Unless you are breathless, rest with your legs up on pillows.",
    },
    { ko: "짠 음식을 줄이고 아침마다 체중을 적으세요.", en: "Cut down on salt, and record your weight each morning." },
    { ko: "며칠이 지나도 그대로면 진료를 받으세요.", en: "See a doctor if it is no better in a few days." },
  ],
  warnings: [
    { ko: "한쪽만 붓고 아픈 다리를 주무르지 마세요.", en: "Do not massage one swollen, painful leg." },
    {
      ko: "이뇨제나 호박즙으로 혼자 해결하려 하지 마세요.",
      en: "Do not treat it yourself with water pills or pumpkin extract.",
    },
  ],
  callWhen: [
    {
      ko: "숨이 차거나, 가슴이 아프거나, 기침에 피가 나올 때",
      en: "There is breathlessness, chest pain or blood in a cough",
    },
    callIf.severeAllergy,
  ],
  source: "NHS, Swollen ankles, feet and legs (oedema)",
  sourceUrl: "https://www.nhs.uk/conditions/oedema/",
  reviewedOn: "2027-01-07",
};
