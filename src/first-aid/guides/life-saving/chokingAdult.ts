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
      ko: "기침이 약하거나 말을 못 하면 119 신고를 부탁하세요. 혼자 돕고 있다면 스피커폰으로 거세요.",
      en: "If the cough is weak or they cannot speak, have someone call 119, or call on speaker as you help.",
    },
    {
      ko: "몸을 앞으로 숙여 받치고, 손꿈치로 양 어깨뼈 사이를 5번 세게 치세요.",
      en: "Lean them forward and hit hard between the shoulder blades 5 times with the heel of your hand.",
    },
    {
      ko: "안 나오면 뒤에서 안고, 배꼽 위에 댄 주먹을 안쪽 위로 5번 당기세요. 임신 후기이거나 고도 비만이면 가슴 가운데를 당기세요.",
      en: "Still stuck? From behind, pull a fist in and up above the navel 5 times. If they are heavily pregnant or very large, pull on the breastbone.",
    },
    {
      ko: "나올 때까지 등 치기 5번, 밀어내기 5번을 번갈아 하세요.",
      en: "Keep giving 5 back blows and 5 thrusts until it comes out.",
    },
    step.cprIfChokingCollapses,
    step.checkAfterChoking,
    {
      ko: "혼자 있다가 목이 막혔다면 119에 걸어 두고, 의자 등받이에 윗배를 대고 세게 미세요.",
      en: "If you are choking and alone, dial 119, then thrust your upper belly hard against the back of a chair.",
    },
  ],
  warnings: [doNot.sweepMouth, doNot.washDown],
  callWhen: [callIf.airwayBlocked, callIf.blueOrLimp],
  images: [
    { key: "back-blows", step: 2 },
    { key: "abdominal-thrusts", step: 3 },
  ],
  nextIds: ["cpr-adult"],
  source: "American Heart Association (via epocrates), 2025 CPR guidelines: new choking protocols",
  sourceUrl: "https://epocrates.com/online/article/aha-updates-cpr-guidelines-with-new-choking-and-overdose-protocols",
  reviewedOn: "2027-01-07",
};
