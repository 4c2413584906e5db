import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const limpingChild: GuideEntry = {
  id: "limping-child",
  title: { ko: "아이가 절거나 팔을 안 쓸 때", en: "A child who limps or will not use an arm" },
  keywords: {
    ko: ["아이가 다리를 절어요", "팔 빠짐", "팔이 빠졌어요", "안 걸으려고 해요", "절뚝"],
    en: ["limp", "pulled elbow", "nursemaid's elbow", "won't walk"],
  },
  steps: [
    {
      ko: "아이가 편해하는 자세로 아픈 팔다리를 쉬게 하세요.",
      en: "Let the child rest the limb however is comfortable.",
    },
    {
      ko: "체온을 재고, 붓거나 붉거나 휜 곳이 있는지 보세요.",
      en: "Take the temperature, and look for swelling, redness or a bend.",
    },
    {
      ko: "다리를 절면 발바닥과 신발 속을 살펴보세요.",
      en: "For a limp, check the sole of the foot and inside the shoe.",
    },
    {
      ko: "열이 있거나, 전혀 딛지 못하거나, 팔을 아예 안 쓰면 바로 진료를 받으세요.",
      en: "Get care now if there is fever, or they will not stand or use the arm at all.",
    },
    {
      ko: "가볍게 절더라도 이유를 모르면 오늘 진료를 받으세요.",
      en: "See a doctor today for even a mild limp with no clear cause.",
    },
  ],
  warnings: [
    {
      ko: "빠진 것 같은 팔을 직접 맞추거나 잡아당기지 마세요.",
      en: "Do not pull on the arm or try to put it back yourself.",
    },
    {
      ko: "억지로 걷게 하거나 성장통으로 넘기지 마세요.",
      en: "Do not make them walk, or put it down to growing pains.",
    },
  ],
  callWhen: [
    { ko: "팔다리가 휘었거나, 차갑거나, 감각이 없을 때", en: "The limb is bent, cold or numb" },
    callIf.floppyChild,
    callIf.meningitisSigns,
  ],
  nextIds: ["fracture"],
  source: "NHS Healthier Together, Limping",
  sourceUrl: "https://www.hnyhealthiertogether.nhs.uk/parentscarers/worried-your-child-unwell/limp",
  reviewedOn: "2027-01-07",
};
