import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const alcoholPoisoning: GuideEntry = {
  id: "alcohol-poisoning",
  title: { ko: "술에 심하게 취했을 때", en: "Dangerously drunk" },
  keywords: {
    ko: ["급성 알코올 중독", "만취", "과음", "술 먹고 안 깨요", "인사불성"],
    en: ["alcohol poisoning", "drunk", "too much alcohol", "intoxicated"],
  },
  steps: [
    {
      ko: "어깨를 두드리며 깨워 보세요. 잘 깨지 않으면 119에 전화하세요.",
      en: "Tap their shoulders and call out. If they are hard to wake, call 119.",
    },
    { ko: "깨어 있으면 앉혀 두세요.", en: "If they are awake, keep them sitting up." },
    step.sideIfDrowsy,
    step.keepWarm,
    {
      ko: "술기운은 더 오를 수 있으니 곁에서 숨을 계속 확인하세요.",
      en: "Keep checking their breathing, since the alcohol level can still rise.",
    },
    step.cprIfNeeded,
  ],
  warnings: [
    {
      ko: "혼자 재우거나 똑바로 눕혀 두지 마세요.",
      en: "Do not leave them to sleep it off alone, or lying on their back.",
    },
    {
      ko: "커피나 숙취 해소제를 먹이거나, 찬물을 끼얹거나, 걷게 하지 마세요.",
      en: "Do not try coffee, hangover drinks, a cold shower or a walk.",
    },
    doNot.causeVomiting,
  ],
  callWhen: [
    callIf.hardToWake,
    {
      ko: "숨이 느리거나 불규칙하고, 몸이 차고 창백할 때",
      en: "Breathing is slow or uneven, or the skin is cold and pale",
    },
    { ko: "머리를 다쳤거나 약을 함께 먹었을 때", en: "They hit their head, or also took pills or drugs" },
  ],
  nextIds: ["recovery-position", "cpr-adult"],
  source: "NHS Healthier Together, Alcohol poisoning",
  sourceUrl: "https://www.nenc-healthiertogether.nhs.uk/parentscarers/keeping-your-child-safe/alcohol-poisoning-1",
  reviewedOn: "2027-01-07",
};
