import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const hangover: GuideEntry = {
  id: "hangover",
  title: { ko: "숙취", en: "Hangover" },
  keywords: { ko: ["숙취", "술병", "술 마신 다음 날", "해장"], en: ["hungover", "after drinking"] },
  steps: [
    { ko: "물이나 이온 음료를 조금씩 자주 마시세요.", en: "Keep sipping water or a sports drink." },
    step.blandMeals,
    { ko: "푹 쉬세요. 속이 울렁이면 옆으로 누우세요.", en: "Rest, lying on your side if you feel sick." },
    {
      ko: "하루가 지나도 낫지 않거나 물도 못 넘기면 진료를 받으세요.",
      en: "See a doctor if it lasts over a day, or water will not stay down.",
    },
  ],
  warnings: [
    {
      ko: "타이레놀 같은 아세트아미노펜을 먹지 마세요. 술과 겹치면 간이 상할 수 있어요.",
      en: "Do not take acetaminophen (Tylenol). With alcohol it can harm the liver.",
    },
    { ko: "해장술, 사우나, 운전을 하지 마세요.", en: "Do not drink more, use a sauna or drive." },
  ],
  callWhen: [callIf.hardToWake, callIf.gutBleeding, callIf.severeBellyPain],
  nextIds: ["alcohol-poisoning"],
  source: "Mount Sinai, Hangover treatment",
  sourceUrl: "https://www.mountsinai.org/health-library/special-topic/hangover-treatment",
  reviewedOn: "2027-01-07",
};
