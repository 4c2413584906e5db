import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const genitalCare: GuideEntry = {
  id: "genital-care",
  title: { ko: "생식기 가려움·분비물", en: "Genital itch, sores or discharge" },
  keywords: {
    ko: ["질염", "냉", "분비물", "성병", "음부 가려움", "헤르페스"],
    en: ["vaginal discharge", "STI", "STD", "thrush", "yeast infection", "herpes", "genital sore"],
  },
  steps: [
    {
      ko: "바깥쪽만 미지근한 물로 씻고 두드려 말리세요.",
      en: "Wash only the outside with lukewarm water, and pat dry.",
    },
    { ko: "헐렁한 면 속옷을 입으세요.", en: "Wear loose cotton underwear." },
    { ko: "원인을 알 때까지 성관계를 쉬세요.", en: "Hold off on sex until you know the cause." },
    {
      ko: "헐거나 분비물이 달라졌으면 진료를 받으세요. 열, 아랫배 통증이 있거나 임신 중이면 오늘 가세요.",
      en: "See a doctor for sores or changed discharge, and today with fever, pelvic pain or pregnancy.",
    },
  ],
  warnings: [
    {
      ko: "안쪽을 씻어 내거나 식초, 소금물, 향이 든 세정제를 쓰지 마세요.",
      en: "Do not douche, or use vinegar, salt water or scented washes.",
    },
    doNot.leftoverAntibiotics,
  ],
  callWhen: [callIf.sepsisSigns, callIf.severeBellyPain],
  source: "MedlinePlus, Vaginitis: self-care",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000566.htm",
  reviewedOn: "2027-01-07",
};
