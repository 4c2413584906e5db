import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const skinCare: GuideEntry = {
  id: "skin-care",
  title: { ko: "여드름·점·탈모", en: "Acne, moles and hair loss" },
  keywords: {
    ko: ["여드름", "점이 커졌어요", "탈모", "머리가 빠져요", "피부 트러블"],
    en: ["acne", "pimples", "changing mole", "alopecia", "bald patch"],
  },
  steps: [
    { ko: "피부와 두피를 순한 제품으로 부드럽게 씻으세요.", en: "Wash skin and scalp gently, with a mild product." },
    { ko: "밖에서는 자외선 차단제나 모자를 쓰세요.", en: "Use sunscreen or a hat outdoors." },
    {
      ko: "변화를 비교할 수 있게 같은 조명에서 사진을 찍어 두세요.",
      en: "Take photos in the same light, to compare over time.",
    },
    {
      ko: "점이 변하거나 피가 나면 미루지 말고 피부과에 가세요.",
      en: "See a skin doctor soon if a mole changes or bleeds.",
    },
    {
      ko: "여드름이 흉터를 남기거나 머리가 뭉텅이로 빠져도 진료를 받으세요.",
      en: "Go too if acne is scarring, or hair falls out in patches.",
    },
  ],
  warnings: [
    { ko: "여드름을 짜거나 점을 집에서 빼지 마세요.", en: "Do not squeeze pimples or remove a mole at home." },
    {
      ko: "다른 사람의 여드름약이나 탈모약을 먹지 마세요. 임신 중에는 특히 위험해요.",
      en: "Do not take someone else's acne or hair-loss pills. They are especially dangerous in pregnancy.",
    },
  ],
  callWhen: [callIf.severeAllergy, callIf.peelingRash],
  source: "MedlinePlus, Acne: self-care",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000750.htm",
  reviewedOn: "2027-01-07",
};
