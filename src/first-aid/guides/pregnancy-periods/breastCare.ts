import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const breastCare: GuideEntry = {
  id: "breast-care",
  title: { ko: "유방 통증·멍울", en: "Breast pain or a lump" },
  keywords: {
    ko: ["유방통", "젖몸살", "유선염", "가슴 멍울", "유두 분비물"],
    en: ["breast lump", "mastitis", "sore breast", "nipple discharge"],
  },
  steps: [
    { ko: "조이지 않고 잘 받쳐 주는 속옷을 입으세요.", en: "Wear a bra that supports without squeezing." },
    {
      ko: "수유 중이면 평소대로 먹이고, 사이사이 찬 물수건을 대세요.",
      en: "If you breastfeed, feed as usual and use a cool cloth in between.",
    },
    { ko: "아픈 날과 생리 날짜를 함께 적어 두세요.", en: "Note the days it hurts, alongside your period dates." },
    {
      ko: "붉고 뜨겁게 붓거나 열이 나면 오늘 진료를 받으세요.",
      en: "See a doctor today if it is red, hot and swollen, or you have a fever.",
    },
    {
      ko: "새 멍울, 유두 분비물, 피부 함몰은 아프지 않아도 진료를 받으세요.",
      en: "Have any new lump, nipple discharge or dimpled skin checked, even if painless.",
    },
  ],
  warnings: [{ ko: "멍울을 세게 주무르거나 짜지 마세요.", en: "Do not knead or squeeze a lump." }],
  callWhen: [callIf.heartSigns, callIf.sepsisSigns],
  source: "Our Dorset, Breast problems",
  sourceUrl: "https://ourdorset.org.uk/women/breast/problems",
  reviewedOn: "2027-01-07",
};
