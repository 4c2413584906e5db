import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const chokingAdult: GuideEntry = {
  id: "choking-adult",
  title: { ko: "성인 기도 막힘", en: "Choking adult" },
  keywords: {
    ko: ["기도 막힘", "하임리히", "기도 폐쇄", "질식", "목에 걸렸어요", "떡이 목에 걸림"],
    en: ["choking", "choke", "Heimlich", "food stuck in throat", "blocked airway", "abdominal thrusts", "chocking"],
  },
  steps: [
    step.encourageCoughing,
    {
      ko: "말이나 기침을 못 하면 119 신고를 부탁하세요. 혼자 돕고 있다면 스피커폰으로 거세요.",
      en: "If they cannot speak or cough, have someone call 119, or call on speaker as you help.",
    },
    {
      ko: "몸을 앞으로 숙여 받치고, 손꿈치로 양 어깨뼈 사이를 5번 세게 치세요.",
      en: "Lean them forward and hit hard between the shoulder blades 5 times with the heel of your hand.",
    },
    {
      ko: "안 나오면 뒤에서 배꼽 바로 위에 주먹을 대고 안쪽 위로 5번 당기세요. 배가 부른 임신부는 가슴 가운데를 당기세요.",
      en: "If still stuck, pull your fist in and up just above the navel, 5 times from behind. In late pregnancy, use the center of the chest.",
    },
    {
      ko: "나올 때까지 등 치기 5번, 밀어내기 5번을 번갈아 하세요.",
      en: "Keep giving 5 back blows and 5 thrusts until it comes out.",
    },
    step.cprIfChokingCollapses,
    step.checkAfterChoking,
  ],
  warnings: [doNot.sweepMouth, doNot.thrustWhileCoughing, doNot.washDown],
  callWhen: [callIf.airwayBlocked, callIf.blueOrLimp],
  images: [
    { key: "back-blows", step: 2 },
    { key: "abdominal-thrusts", step: 3 },
  ],
  nextIds: ["cpr-adult"],
  source: "Imperative Training, First aid tips: choking",
  sourceUrl: "https://www.imperativetraining.com/why-choose-us/first-aid-tips/item/choking-2",
  reviewedOn: "2027-01-07",
};
