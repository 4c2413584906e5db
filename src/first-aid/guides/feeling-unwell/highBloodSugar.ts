import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const highBloodSugar: GuideEntry = {
  id: "high-blood-sugar",
  title: { ko: "혈당이 높을 때", en: "High blood sugar" },
  keywords: {
    ko: ["고혈당", "당뇨", "당 수치", "케톤", "혈당이 높음"],
    en: ["hyperglycemia", "diabetes", "high glucose", "ketones"],
  },
  steps: [
    {
      ko: "정신이 흐리거나, 계속 토하거나, 숨이 가쁘면 119에 전화하세요.",
      en: "Call 119 for drowsiness, repeated vomiting or fast breathing.",
    },
    {
      ko: "혈당을 재고, 2~4시간마다 다시 재어 적으세요.",
      en: "Test your blood sugar, and record it again every 2 to 4 hours.",
    },
    { ko: "정신이 또렷하면 맹물을 자주 마시세요.", en: "If you are fully alert, drink plain water often." },
    {
      ko: "당뇨약과 인슐린은 의사와 정한 대로 쓰세요. 못 먹거나 토하면 바로 의사에게 물어보세요.",
      en: "Use diabetes medicine as agreed with your doctor. Ask them at once if you cannot eat or are vomiting.",
    },
    { ko: "케톤 검사지가 있으면 검사하세요.", en: "Test for ketones if you have strips." },
    {
      ko: "240이 넘는 수치가 이어지거나 케톤이 나오면 바로 진료를 받으세요.",
      en: "Get care now if it stays over 240 mg/dL (13.3 mmol/L), or there are ketones.",
    },
  ],
  warnings: [
    {
      ko: "몸이 아프거나 케톤이 나올 때 운동으로 낮추려 하지 마세요.",
      en: "Do not exercise to bring it down when ill or showing ketones.",
    },
    doNot.stopPrescribed,
  ],
  callWhen: [
    {
      ko: "계속 토하거나, 숨이 깊고 빠르거나, 숨에서 과일 냄새가 날 때",
      en: "They keep vomiting, breathe deep and fast, or have fruity breath",
    },
    callIf.hardToWake,
  ],
  source: "MedlinePlus, Diabetes: when you are sick",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000079.htm",
  reviewedOn: "2027-01-07",
};
