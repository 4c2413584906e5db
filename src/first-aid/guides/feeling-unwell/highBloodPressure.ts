import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const highBloodPressure: GuideEntry = {
  id: "high-blood-pressure",
  title: { ko: "혈압이 높을 때", en: "High blood pressure" },
  keywords: { ko: ["고혈압", "혈압이 올랐어요", "혈압약", "혈압이 높음"], en: ["hypertension", "BP", "high reading"] },
  steps: [
    { ko: "등을 기대고 앉아 5분간 조용히 쉬세요.", en: "Sit quietly for 5 minutes with your back supported." },
    { ko: "팔을 심장 높이에 두고 다시 재세요.", en: "Measure again, with your arm at heart level." },
    { ko: "수치와 시각을 적어 두세요.", en: "Write down the readings and times." },
    {
      ko: "여전히 180/120 이상이면 증상이 없어도 바로 진료를 받으세요.",
      en: "If it is still 180/120 or more, get care now even with no symptoms.",
    },
    {
      ko: "임신 중이거나 출산 뒤라면 140/90 이상일 때 바로 산부인과에 연락하세요.",
      en: "In pregnancy or after birth, call your maternity unit now at 140/90 or more.",
    },
  ],
  warnings: [
    { ko: "손끝이나 귀를 따서 피를 내지 마세요.", en: "Do not prick the fingers or ears to let blood." },
    doNot.stopPrescribed,
  ],
  callWhen: [
    callIf.strokeSigns,
    callIf.worstHeadache,
    {
      ko: "가슴이나 등이 아프거나, 숨이 차거나, 시야가 달라질 때",
      en: "There is chest or back pain, breathlessness or a change in sight",
    },
  ],
  nextIds: ["stroke", "heart-attack"],
  source: "National Heart, Lung, and Blood Institute, High blood pressure: symptoms",
  sourceUrl: "https://www.nhlbi.nih.gov/health/high-blood-pressure/symptoms",
  reviewedOn: "2027-01-07",
};
