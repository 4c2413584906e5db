import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const internalBleeding: GuideEntry = {
  id: "internal-bleeding",
  title: { ko: "토혈·객혈·혈변", en: "Blood in vomit, cough or stool" },
  keywords: {
    ko: ["피를 토해요", "토혈", "객혈", "각혈", "혈변", "검은 변", "피 섞인 가래", "내출혈"],
    en: ["vomiting blood", "coughing blood", "bloody stool", "black stool", "internal bleeding"],
  },
  steps: [
    {
      ko: "토하거나 기침한 피가 살짝 비치는 정도를 넘거나, 출혈이 계속되거나, 어지러우면 119에 전화하세요.",
      en: "Call 119 if they vomit or cough more than streaks of blood, keep bleeding, or feel faint.",
    },
    {
      ko: "입으로 피가 나오면 몸을 앞으로 숙여 뱉게 하세요.",
      en: "If blood comes from the mouth, lean them forward to spit it out.",
    },
    { ko: "어지러워하면 옆으로 눕히세요.", en: "If they feel faint, lay them on their side." },
    step.cprIfNeeded,
    step.keepWarm,
    { ko: "피의 색과 양을 사진으로 남기세요.", en: "Take a photo that shows the color and amount of blood." },
    {
      ko: "검은 변이나 많은 혈변은 바로 응급실로, 양이 적어도 오늘 병원에 가세요. 피를 묽게 하는 약을 먹는다면 알리세요.",
      en: "Go to an ER now for black or very bloody stool, and see a doctor today for even a little blood. Mention any blood thinner.",
    },
  ],
  warnings: [
    { ko: "피가 나는 동안 먹거나 마시게 하지 마세요.", en: "Do not give food or drink while the bleeding goes on." },
    {
      ko: "아스피린, 소염진통제, 술을 먹지 마세요.",
      en: "Do not take aspirin, anti-inflammatory painkillers or alcohol.",
    },
    doNot.drive,
  ],
  callWhen: [callIf.gutBleeding, callIf.shock, callIf.coughingBlood],
  nextIds: ["recovery-position", "cpr-adult"],
  source: "NHS, Vomiting blood",
  sourceUrl: "http://nhs.uk/conditions/vomiting-blood/",
  reviewedOn: "2027-01-07",
};
