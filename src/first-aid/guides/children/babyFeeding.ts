import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const babyFeeding: GuideEntry = {
  id: "baby-feeding",
  title: { ko: "아기가 잘 안 먹을 때", en: "A baby who is feeding poorly" },
  keywords: {
    ko: ["수유 거부", "분유 거부", "젖을 안 먹어요", "수유량이 줄었어요", "아이가 안 먹어요"],
    en: ["poor feeding", "won't feed", "refusing bottle", "breastfeeding", "not feeding"],
  },
  steps: [
    {
      ko: "체온을 재고, 평소처럼 깨어 반응하는지 보세요.",
      en: "Take the temperature, and see if the baby wakes and responds as usual.",
    },
    { ko: "조용한 곳에서 조금씩 더 자주 먹여 보세요.", en: "Try smaller, more frequent feeds somewhere quiet." },
    { ko: "먹은 양과 젖은 기저귀 수를 적어 두세요.", en: "Keep count of feeds and wet diapers." },
    {
      ko: "두 번 연달아 거부하거나, 평소의 절반도 못 먹거나, 소변이 줄면 바로 진료를 받으세요.",
      en: "Get care now if 2 feeds in a row are refused, they take under half their usual, or diapers are drier.",
    },
  ],
  warnings: [
    { ko: "억지로 먹이지 마세요.", en: "Do not force a feed." },
    {
      ko: "젖 대신 맹물, 보리차, 묽게 탄 분유를 주지 마세요.",
      en: "Do not replace milk with water, barley tea or thinned formula.",
    },
    doNot.honeyForBabies,
  ],
  callWhen: [callIf.floppyChild, callIf.childStrugglingToBreathe, callIf.youngBabyFever, callIf.greenVomit],
  nextIds: ["very-ill-baby"],
  source: "State Government of Victoria, When to seek help about your baby's health",
  sourceUrl: "https://www.education.vic.gov.au/parents/health/Pages/babies-when-seek-help.aspx",
  reviewedOn: "2027-01-07",
};
