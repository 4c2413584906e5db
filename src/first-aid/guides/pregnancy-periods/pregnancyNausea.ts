import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const pregnancyNausea: GuideEntry = {
  id: "pregnancy-nausea",
  title: { ko: "입덧", en: "Nausea in pregnancy" },
  keywords: {
    ko: ["입덧", "임신 구토", "토덧", "임신 오조"],
    en: ["morning sickness", "pregnant vomiting", "hyperemesis", "pregnancy sickness"],
  },
  steps: [
    {
      ko: "일어나기 전에 크래커처럼 마른 음식을 조금 드세요.",
      en: "Nibble something dry, like a cracker, before you get up.",
    },
    { ko: "속이 비지 않게 조금씩 자주 드세요.", en: "Eat little and often, so your stomach is never empty." },
    { ko: "물을 한 모금씩 자주 마시세요.", en: "Take frequent sips of water." },
    { ko: "힘든 냄새를 피하고 자주 환기하세요.", en: "Air the room, and avoid smells that set it off." },
    {
      ko: "물도 못 넘기거나, 소변이 줄거나, 체중이 빠지면 오늘 진료를 받으세요.",
      en: "See a doctor today if drinks will not stay down, you pass less urine or you are losing weight.",
    },
  ],
  warnings: [
    {
      ko: "산부인과와 상의 없이 약이나 한약을 먹지 마세요.",
      en: "Do not take medicine or herbal remedies without asking your maternity doctor.",
    },
  ],
  callWhen: [callIf.gutBleeding, callIf.severeBellyPain, callIf.shock],
  source: "MedlinePlus, Morning sickness",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000604.htm",
  reviewedOn: "2027-01-07",
};
