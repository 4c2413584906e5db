import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const indigestion: GuideEntry = {
  id: "indigestion",
  title: { ko: "소화불량·속쓰림", en: "Indigestion or heartburn" },
  keywords: {
    ko: ["체했어요", "급체", "속이 쓰려요", "더부룩해요", "역류", "가스가 차요", "복부 팽만", "배에 가스"],
    en: ["indigestion", "heartburn", "acid reflux", "bloating", "upset stomach", "gas"],
  },
  steps: [
    {
      ko: "가슴이 답답하거나, 식은땀이 나거나, 숨이 차면 119에 전화하세요. 심장 문제도 체한 것처럼 느껴져요.",
      en: "Call 119 if there is also chest pressure, sweating or breathlessness. Heart trouble can feel like indigestion.",
    },
    { ko: "허리띠를 풀고 상체를 세워 앉으세요.", en: "Loosen your belt and sit upright." },
    {
      ko: "조금씩 천천히 먹고, 먹은 뒤 3시간은 눕지 마세요.",
      en: "Eat small, slow meals, and stay upright for 3 hours after.",
    },
    { ko: "계속 불편하면 약사와 상의하세요.", en: "Ask a pharmacist if it keeps bothering you." },
    {
      ko: "자주 되풀이되거나, 삼키기 힘들거나, 체중이 줄면 진료를 받으세요.",
      en: "See a doctor if it keeps returning, food sticks, or you are losing weight.",
    },
  ],
  warnings: [
    doNot.prickForStomach,
    doNot.causeVomiting,
    {
      ko: "술, 탄산음료, 소염진통제로 달래지 마세요.",
      en: "Do not treat it with alcohol, soda or anti-inflammatory painkillers.",
    },
  ],
  callWhen: [callIf.heartSigns, callIf.gutBleeding, callIf.severeBellyPain],
  nextIds: ["heart-attack"],
  source: "NHS, Heartburn and acid reflux",
  sourceUrl: "https://www.nhs.uk/conditions/heartburn-and-acid-reflux/",
  reviewedOn: "2027-01-07",
};
