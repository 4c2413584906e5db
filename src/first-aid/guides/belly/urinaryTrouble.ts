import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const urinaryTrouble: GuideEntry = {
  id: "urinary-trouble",
  title: { ko: "소변 문제·옆구리 통증", en: "Urine trouble or flank pain" },
  keywords: {
    ko: ["방광염", "소변 볼 때 아파요", "혈뇨", "소변이 안 나와요", "빈뇨", "요로 결석", "소변", "오줌"],
    en: [
      "UTI",
      "cystitis",
      "burning pee",
      "blood in urine",
      "can't pee",
      "kidney stone",
      "urine",
      "urination",
      "flank pain",
    ],
  },
  steps: [
    {
      ko: "마려운데 소변이 전혀 안 나오면 물을 더 마시지 말고 바로 응급실로 가세요.",
      en: "If you need to go but nothing comes, stop drinking and go to an ER now.",
    },
    {
      ko: "소변이 나온다면 물을 자주 마시고, 마려울 때 바로 보세요.",
      en: "If urine is passing, drink water often and go whenever you need to.",
    },
    { ko: "체온을 재고 소변 색을 살피세요.", en: "Take your temperature, and check the color of the urine." },
    {
      ko: "열, 옆구리 통증, 혈뇨가 있거나 임신부, 남성, 아이라면 오늘 진료를 받으세요.",
      en: "See a doctor today for fever, flank pain or blood, or if the person is pregnant, male or a child.",
    },
    { ko: "가벼운 증상도 이틀 넘게 가면 진료를 받으세요.", en: "See a doctor if even mild symptoms last over 2 days." },
  ],
  warnings: [
    {
      ko: "돌을 빼려고 맥주를 마시거나, 부푼 아랫배를 누르지 마세요.",
      en: "Do not drink beer to flush a stone, or press on a swollen bladder.",
    },
    doNot.leftoverAntibiotics,
  ],
  callWhen: [
    callIf.sepsisSigns,
    callIf.saddleNumbness,
    {
      ko: "옆구리나 배가 갑자기 몹시 아프면서 쓰러질 것 같을 때",
      en: "Sudden, severe flank or belly pain comes with faintness",
    },
  ],
  source: "Kings Heath Practice (NHS), Urinary tract infections",
  sourceUrl: "https://kingsheathpractice.nhs.uk/utis",
  reviewedOn: "2027-01-07",
};
