import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const bellyPain: GuideEntry = {
  id: "belly-pain",
  title: { ko: "배가 아플 때", en: "Belly pain" },
  keywords: {
    ko: ["복통", "배가 아파요", "배탈", "아랫배", "골반통", "맹장"],
    en: ["stomach ache", "abdominal pain", "tummy ache", "pelvic pain", "appendicitis"],
  },
  steps: [
    { ko: "편한 자세로 쉬세요.", en: "Rest in whatever position is easiest." },
    {
      ko: "가벼운 통증이면 물을 조금씩 마시세요. 심하면 진료 전까지 금식하세요.",
      en: "Sip water if the pain is mild. If it is bad, have nothing until you are seen.",
    },
    { ko: "아픈 곳, 시작된 시각, 체온을 적어 두세요.", en: "Note where it hurts, when it began and the temperature." },
    step.testIfMaybePregnant,
    {
      ko: "심해지거나, 오른쪽 아랫배로 옮겨 가거나, 열이나 구토가 이어지면 바로 진료를 받으세요.",
      en: "Get care now if it worsens, moves to the lower right, or comes with fever or repeated vomiting.",
    },
  ],
  warnings: [
    {
      ko: "원인을 모른 채 소염진통제, 변비약, 관장을 쓰지 마세요.",
      en: "Do not use anti-inflammatory painkillers, laxatives or an enema for unexplained pain.",
    },
    doNot.prickForStomach,
  ],
  callWhen: [callIf.severeBellyPain, callIf.gutBleeding, callIf.painInPregnancy, callIf.heartSigns],
  source: "Healthy WA, Stomach pain",
  sourceUrl: "https://rkpg.health.wa.gov.au/Healthy-WA/Articles/S_T/Stomach-pain",
  reviewedOn: "2027-01-07",
};
