import type { GuideEntry } from "../../guide";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const confusion: GuideEntry = {
  id: "confusion",
  title: { ko: "갑자기 정신이 흐릴 때", en: "Sudden confusion" },
  keywords: {
    ko: ["섬망", "의식 혼란", "헛소리", "횡설수설", "사람을 못 알아봐요", "정신 혼란"],
    en: ["confused", "delirium", "disoriented", "not making sense"],
  },
  steps: [
    step.call119,
    {
      ko: "곁에서 내가 누구이고 여기가 어디인지 짧게 말해 주세요.",
      en: "Stay close, and say simply who you are and where they are.",
    },
    { ko: "불을 켜고 걸려 넘어질 물건을 치우세요.", en: "Turn on the lights and clear anything they could trip on." },
    {
      ko: "당뇨가 있으면 혈당을 재서 119에 알리세요.",
      en: "If they have diabetes, test their blood sugar and tell 119.",
    },
    { ko: "언제부터 달라졌는지 적어 두세요.", en: "Note when the change began." },
    step.gatherMedicines,
    step.sideIfDrowsy,
  ],
  warnings: [
    {
      ko: "질문을 쏟아 내거나, 다투거나, 억지로 붙잡지 마세요.",
      en: "Do not press them with questions, argue or hold them down.",
    },
    { ko: "나이나 술 탓으로 넘기지 마세요.", en: "Do not put it down to age or alcohol." },
    doNot.prickOrDose,
  ],
  callWhen: [
    {
      ko: "갑자기 시간, 장소, 사람을 헷갈릴 때, 바로",
      en: "At once, if they suddenly do not know the time, the place or who people are",
    },
  ],
  nextIds: ["stroke", "low-blood-sugar", "recovery-position"],
  source: "Health and Care Portsmouth, Confused state",
  sourceUrl: "https://healthandcare.portsmouth.gov.uk/confused-state/",
  reviewedOn: "2027-01-07",
};
