import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const beforeYourVisit: GuideEntry = {
  id: "before-your-visit",
  title: { ko: "진료 전까지 할 일", en: "Until you see a doctor" },
  keywords: {
    ko: ["진료 준비", "체중 감소", "멍울", "림프절", "건망증", "증상 기록", "기억력 저하"],
    en: ["doctor visit", "appointment", "weight loss", "lump", "swollen glands", "memory", "losing weight"],
  },
  steps: [
    {
      ko: "응급실에 가라는 안내를 받았거나 빠르게 나빠지면, 준비는 건너뛰고 바로 응급실로 가세요.",
      en: "If you were told to go to an ER, or it is quickly getting worse, skip the preparation and go to an ER now.",
    },
    { ko: "진료 전까지 무리한 활동과 술을 피하세요.", en: "Avoid hard exertion and alcohol until you are seen." },
    {
      ko: "언제 시작됐고 무엇을 하면 낫거나 심해지는지 적으세요.",
      en: "Write down when it began, and what makes it better or worse.",
    },
    {
      ko: "눈에 보이는 변화는 사진으로, 체온과 체중은 숫자로 남기세요.",
      en: "Photograph anything visible, and record your temperature and weight.",
    },
    step.gatherMedicines,
    {
      ko: "물어볼 것을 적고, 가능하면 나를 잘 아는 사람과 함께 가세요.",
      en: "List your questions, and take someone who knows you if you can.",
    },
  ],
  warnings: [
    {
      ko: "아프지 않거나 잠시 나아졌다고 진료를 미루지 마세요.",
      en: "Do not put off the visit because it is painless or has eased.",
    },
    {
      ko: "멍울이나 물집이 있다면 짜거나 자꾸 만지지 마세요.",
      en: "Do not squeeze or keep prodding any lump or blister.",
    },
    doNot.stopPrescribed,
  ],
  callWhen: [
    callIf.heartSigns,
    callIf.hardToBreathe,
    callIf.strokeSigns,
    callIf.hardToWake,
    { ko: "기침, 구토, 대변에 피가 많이 나올 때", en: "There is a lot of blood in a cough, vomit or stool" },
  ],
  source: "MedlinePlus, Make the most of your doctor visit",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000860.htm",
  reviewedOn: "2027-01-07",
};
