import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const waitingForHelp: GuideEntry = {
  id: "waiting-for-help",
  title: { ko: "구급차를 기다리거나 응급실에 가는 동안", en: "Until help arrives, or on the way to the ER" },
  keywords: {
    ko: ["구급차", "119 기다릴 때", "응급실 갈 때", "쇼크", "패혈증", "위독해요"],
    en: ["ambulance", "waiting for 119", "emergency room", "shock", "sepsis", "seriously ill"],
  },
  steps: [
    {
      ko: "가장 편한 자세로 쉬게 하세요. 숨이 차면 앉히고, 어지러우면 눕히세요.",
      en: "Let them rest as they are most comfortable: sitting if breathless, lying down if faint.",
    },
    step.loosenClothes,
    {
      ko: "곁에서 말을 걸며 반응과 숨을 계속 살피세요. 나빠지면 바로 119에 전화하세요.",
      en: "Stay with them, keep talking, and watch their response and breathing. Call 119 at once if they get worse.",
    },
    step.sideIfDrowsy,
    step.cprIfNeeded,
    {
      ko: "구급차를 불렀다면 문을 열어 두고, 걸려 오는 전화를 꼭 받으세요.",
      en: "If an ambulance is coming, unlock the door and answer every call.",
    },
    {
      ko: "신분증과 먹는 약을 챙기고, 증상이 시작된 시각을 알려 주세요.",
      en: "Bring their ID and medicines, and tell the staff when it began.",
    },
  ],
  warnings: [
    {
      ko: "119나 의료진의 안내 없이 물, 음식, 약을 먹이지 마세요.",
      en: "Do not give food, drink or pills unless 119 or the medical staff say so.",
    },
    doNot.prickOrDose,
    doNot.drive,
  ],
  callWhen: [
    callIf.hardToBreathe,
    callIf.hardToWake,
    callIf.shock,
    {
      ko: "기다리거나 가는 중에 나빠질 때. 운전 중이면 차를 세우고 거세요",
      en: "They get worse while you wait or travel. Pull over to call",
    },
  ],
  nextIds: ["recovery-position", "cpr-adult"],
  source: "Northern Ireland Ambulance Service, What to do before help arrives",
  sourceUrl: "https://nias.hscni.net/calling-999/what-happens-when-you-call/what-to-do-before-help-arrives/",
  reviewedOn: "2027-01-07",
};
