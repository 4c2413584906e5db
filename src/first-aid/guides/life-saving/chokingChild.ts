import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const chokingChild: GuideEntry = {
  id: "choking-child",
  title: { ko: "어린이 기도 막힘 (만 1세 이상)", en: "Choking child (1 year or older)" },
  keywords: {
    ko: ["소아 하임리히", "아이 기도 폐쇄", "아이 질식", "아이 목에 걸렸어요", "사탕이 목에 걸렸어요"],
    en: ["child choking", "child choked", "kid choking", "toddler choking", "kid Heimlich", "candy stuck in throat"],
  },
  steps: [
    step.encourageCoughing,
    {
      ko: "기침이 약하거나 숨을 못 쉬면 119 신고를 부탁하거나 스피커폰으로 거세요.",
      en: "If the cough is weak or the child cannot breathe, have someone call 119, or call on speaker.",
    },
    {
      ko: "아이를 앞으로 숙여 받치고, 손꿈치로 양 어깨뼈 사이를 5번 세게 치세요.",
      en: "Support the child leaning forward, and give 5 firm blows between the shoulder blades with the heel of your hand.",
    },
    {
      ko: "안 나오면 뒤에서 키를 맞춰 안고, 갈비뼈를 피해 배꼽과 명치 사이에 댄 주먹을 안쪽 위로 5번 당기세요.",
      en: "If it is still stuck, kneel or stand behind, put a fist above the navel and clear of the ribs, and pull in and up 5 times.",
    },
    {
      ko: "나올 때까지 등 치기 5번, 배 밀어내기 5번을 번갈아 하세요.",
      en: "Keep giving 5 back blows and 5 abdominal thrusts until it comes out.",
    },
    step.cprIfChokingCollapses,
    step.checkAfterChoking,
  ],
  warnings: [
    doNot.sweepMouth,
    {
      ko: "물을 먹이거나 발목을 잡고 거꾸로 들지 마세요.",
      en: "Do not give water, or hold the child upside down by the ankles.",
    },
  ],
  callWhen: [callIf.airwayBlocked, callIf.blueOrLimp],
  images: [
    { key: "back-blows", step: 2 },
    { key: "abdominal-thrusts", step: 3 },
  ],
  nextIds: ["cpr-child"],
  source: "NHS, How to stop a child from choking",
  sourceUrl: "https://www.nhs.uk/conditions/baby/first-aid-and-safety/first-aid/how-to-stop-a-child-from-choking/",
  reviewedOn: "2027-01-07",
};
