import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const chokingInfant: GuideEntry = {
  id: "choking-infant",
  title: { ko: "아기 기도 막힘 (만 1세 미만)", en: "Choking baby (under 1 year)" },
  keywords: {
    ko: ["영아 하임리히", "영아 기도 폐쇄", "아기 질식", "아기 목에 걸렸어요"],
    en: ["baby choking", "baby choked", "infant choking", "infant Heimlich", "chest thrusts"],
  },
  steps: [
    step.encourageCoughing,
    {
      ko: "울지 못하거나 기침이 약하면 119 신고를 부탁하거나 스피커폰으로 거세요.",
      en: "If the baby cannot cry or the cough is weak, have someone call 119, or call on speaker.",
    },
    {
      ko: "턱을 받쳐 아기를 내 팔 위에 엎드리게 하고, 머리가 낮아지게 팔을 허벅지에 얹으세요.",
      en: "Lay the baby face down along your forearm on your thigh, head low and jaw supported.",
    },
    {
      ko: "손꿈치로 양 어깨뼈 사이를 5번 세게 치세요.",
      en: "Give 5 firm blows between the shoulder blades with the heel of your hand.",
    },
    {
      ko: "안 나오면 머리를 낮게 받쳐 똑바로 눕히고, 젖꼭지 선 바로 아래 가슴뼈를 손꿈치로 5번 누르세요.",
      en: "If it is still stuck, turn the baby face up, head low. Give 5 chest thrusts with the heel of your hand, just below the nipple line.",
    },
    {
      ko: "나오거나 울음이 터질 때까지 등 치기 5번, 가슴 누르기 5번을 반복하세요.",
      en: "Repeat 5 back blows and 5 chest thrusts until it comes out or the baby cries.",
    },
    step.cprIfChokingCollapses,
    step.checkAfterChoking,
  ],
  warnings: [{ ko: "아기의 배를 누르지 마세요.", en: "Do not press on a baby's belly." }, doNot.sweepMouth],
  callWhen: [callIf.airwayBlocked, callIf.blueOrLimp],
  images: [
    { key: "infant-back-blows", step: 3 },
    { key: "infant-chest-thrusts", step: 4 },
  ],
  nextIds: ["cpr-infant"],
  source: "American Heart Association (via epocrates), 2025 CPR guidelines: new choking protocols",
  sourceUrl: "https://epocrates.com/online/article/aha-updates-cpr-guidelines-with-new-choking-and-overdose-protocols",
  reviewedOn: "2027-01-07",
};
