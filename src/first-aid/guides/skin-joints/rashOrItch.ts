import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const rashOrItch: GuideEntry = {
  id: "rash-or-itch",
  title: { ko: "발진·가려움", en: "Rash or itching" },
  keywords: {
    ko: ["발진", "가려워요", "습진", "아토피", "땀띠", "피부염"],
    en: ["rash", "itchy", "eczema", "dermatitis", "heat rash", "spots"],
  },
  steps: [
    {
      ko: "발진을 투명한 유리컵으로 눌러 보세요. 색이 옅어지지 않으면 119에 전화하세요.",
      en: "Press a clear glass on any rash. If it does not fade, call 119.",
    },
    {
      ko: "새로 쓴 화장품이나 세제를 멈추고 미지근한 물로 씻으세요.",
      en: "Stop any new cosmetic or detergent, and rinse with lukewarm water.",
    },
    step.coolTheItch,
    { ko: "향이 없는 보습제를 자주 바르세요.", en: "Use an unscented moisturizer often." },
    {
      ko: "열이 나거나, 빨리 번지거나, 아프거나, 새 약을 먹은 뒤라면 오늘 진료를 받으세요.",
      en: "See a doctor today if it comes with fever, spreads fast, hurts or follows a new medicine.",
    },
  ],
  warnings: [
    { ko: "긁거나, 때를 밀거나, 뜨거운 물로 씻지 마세요.", en: "Do not scratch, scrub or wash in hot water." },
    { ko: "식초, 소금물, 목초액을 바르지 마세요.", en: "Do not put vinegar, salt water or wood vinegar on it." },
  ],
  callWhen: [callIf.meningitisSigns, callIf.severeAllergy, callIf.peelingRash],
  nextIds: ["anaphylaxis"],
  source: "MedlinePlus, Atopic dermatitis: self-care",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000418.htm",
  reviewedOn: "2027-01-07",
};
