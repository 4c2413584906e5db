import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const emergencyContraception: GuideEntry = {
  id: "emergency-contraception",
  title: { ko: "응급 피임", en: "Emergency contraception" },
  keywords: {
    ko: ["사후 피임약", "응급 피임약", "피임 실패", "콘돔이 찢어졌어요"],
    en: ["morning after pill", "Plan B", "condom broke", "unprotected sex"],
  },
  steps: [
    {
      ko: "관계한 시각과 마지막 생리 시작일을 확인하세요.",
      en: "Work out when the sex was, and when your last period began.",
    },
    {
      ko: "오늘 진료를 받으세요. 처방전이 필요하고, 빠를수록 효과가 좋아요.",
      en: "See a doctor today. In Korea the pill needs a prescription, and sooner works better.",
    },
    {
      ko: "3일이 지났어도 가세요. 5일까지 쓸 수 있는 약과 구리 루프가 있어요.",
      en: "Go even after 3 days. One kind of pill, and the copper IUD, work up to 5 days.",
    },
    {
      ko: "약을 먹고 3시간 안에 토하면 처방한 곳에 바로 연락하세요.",
      en: "If you vomit within 3 hours of the pill, call the prescriber right away.",
    },
    { ko: "3주 뒤에 임신 검사를 하세요.", en: "Take a pregnancy test 3 weeks later." },
  ],
  warnings: [
    {
      ko: "일반 피임약을 한꺼번에 먹거나 출처 모를 약을 사지 마세요.",
      en: "Do not take a handful of regular birth control pills, or buy pills from an unknown seller.",
    },
    {
      ko: "그 뒤의 관계나 성병까지 막아 준다고 생각하지 마세요.",
      en: "Do not count on it to cover later sex or infections.",
    },
  ],
  callWhen: [callIf.painInPregnancy, callIf.severeAllergy],
  source: "Lancashire Sexual Health (NHS), Emergency contraception",
  sourceUrl: "https://www.lancashiresexualhealth.nhs.uk/sexual-health-guides/emergency-contraception",
  reviewedOn: "2027-01-07",
};
