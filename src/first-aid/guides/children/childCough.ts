import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const childCough: GuideEntry = {
  id: "child-cough",
  title: { ko: "아이가 기침할 때", en: "Cough in a child" },
  keywords: {
    ko: ["아이 기침", "아기 기침", "컹컹 기침", "크룹", "모세기관지염"],
    en: ["baby cough", "kid cough", "croup", "barking cough", "bronchiolitis"],
  },
  steps: [
    {
      ko: "세워 안거나 앉혀서 달래 주세요. 울면 기침이 심해져요.",
      en: "Hold or sit them upright and comfort them. Crying makes it worse.",
    },
    {
      ko: "옷을 올려 숨 쉴 때 갈비뼈 아래가 들어가는지 보세요.",
      en: "Lift their top and see whether the skin sucks in under the ribs.",
    },
    { ko: "평소 먹는 젖이나 음료를 조금씩 자주 주세요.", en: "Offer their usual milk or drinks, little and often." },
    {
      ko: "코가 막히면 먹이기 전에 코에 생리식염수를 넣어 주세요.",
      en: "If the nose is blocked, use saline drops before feeds.",
    },
    {
      ko: "컹컹 짖는 기침, 쌕쌕 소리, 빠른 숨이 있거나 잘 못 먹으면 오늘 진료를 받으세요.",
      en: "See a doctor today for a barking cough, wheeze, fast breathing or poor feeding.",
    },
  ],
  warnings: [
    {
      ko: "뜨거운 김을 쐬게 하거나, 의사와 상의 없이 기침약을 먹이지 마세요.",
      en: "Do not use steam, or give cough medicine without asking a doctor.",
    },
    doNot.honeyForBabies,
  ],
  callWhen: [
    callIf.childStrugglingToBreathe,
    callIf.floppyChild,
    callIf.throatClosing,
    {
      ko: "먹거나 놀다가 갑자기 숨이 막힌 듯 기침할 때",
      en: "A choking cough starts suddenly while eating or playing",
    },
  ],
  nextIds: ["choking-child", "breathing-trouble"],
  source: "NHS, Croup",
  sourceUrl: "https://www.nhs.uk/conditions/croup/",
  reviewedOn: "2027-01-07",
};
