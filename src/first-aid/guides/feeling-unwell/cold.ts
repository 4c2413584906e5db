import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const cold: GuideEntry = {
  id: "cold",
  title: { ko: "감기·코막힘", en: "A cold or blocked nose" },
  keywords: {
    ko: ["감기", "콧물", "코막힘", "비염", "축농증", "재채기", "얼굴 통증"],
    en: ["cold", "common cold", "runny nose", "stuffy nose", "sinus", "sneezing", "hay fever"],
  },
  steps: [
    step.restAndDrink,
    { ko: "코가 막히면 생리식염수 스프레이를 쓰세요.", en: "Use a saline spray for a blocked nose." },
    {
      ko: "약은 나이, 임신 여부, 지병을 약사에게 알리고 고르세요.",
      en: "Before buying a remedy, tell the pharmacist about age, pregnancy and other illnesses.",
    },
    {
      ko: "손을 자주 씻고 사람들 곁에서는 마스크를 쓰세요.",
      en: "Wash your hands often, and wear a mask around others.",
    },
    {
      ko: "열흘이 지나도 그대로이거나, 낫다가 나빠지거나, 얼굴이 심하게 아프면 진료를 받으세요.",
      en: "See a doctor if it is no better in 10 days, worsens after improving, or the face hurts badly.",
    },
  ],
  warnings: [
    doNot.doubleUp,
    doNot.leftoverAntibiotics,
    {
      ko: "어린아이에게 어른 감기약을 나눠 먹이지 마세요.",
      en: "Do not give a young child part of an adult cold remedy.",
    },
  ],
  callWhen: [
    callIf.hardToBreathe,
    callIf.meningitisSigns,
    { ko: "눈 주위가 붓고 잘 안 보일 때", en: "There is swelling around an eye with a change in sight" },
  ],
  source: "NHS, Common cold",
  sourceUrl: "https://www.nhs.uk/conditions/common-cold/",
  reviewedOn: "2027-01-07",
};
