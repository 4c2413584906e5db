import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const jaundice: GuideEntry = {
  id: "jaundice",
  title: { ko: "눈·피부가 노랄 때", en: "Yellow eyes or skin" },
  keywords: { ko: ["황달", "눈이 노래요", "간염", "간 수치"], en: ["jaundice", "hepatitis", "liver"] },
  steps: [
    { ko: "아프지 않아도 오늘 진료를 받으세요.", en: "See a doctor today, even if nothing hurts." },
    {
      ko: "체온을 재고 소변과 대변 색을 살피세요.",
      en: "Take your temperature, and check the color of urine and stool.",
    },
    {
      ko: "최근 먹은 약, 한약, 건강식품을 모두 챙기세요.",
      en: "Gather every recent medicine, herbal remedy and supplement.",
    },
    {
      ko: "원인을 알 때까지 손을 잘 씻고 음식 준비는 다른 사람에게 맡기세요.",
      en: "Until the cause is known, wash your hands well and let someone else cook.",
    },
  ],
  warnings: [
    { ko: "술을 마시지 마세요.", en: "Do not drink alcohol." },
    {
      ko: "상의 없이 진통제나 간에 좋다는 즙, 약초를 먹지 마세요.",
      en: "Do not take painkillers, or herbs and tonics for the liver, without asking.",
    },
  ],
  callWhen: [
    { ko: "열이 나면서 배가 심하게 아플 때", en: "There is fever with bad belly pain" },
    callIf.hardToWake,
    callIf.gutBleeding,
  ],
  source: "NHS 111 Wales, Jaundice",
  sourceUrl: "https://111.wales.nhs.uk/Encyclopaedia/j/article/jaundice/",
  reviewedOn: "2027-01-07",
};
