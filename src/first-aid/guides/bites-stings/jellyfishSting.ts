import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const jellyfishSting: GuideEntry = {
  id: "jellyfish-sting",
  title: { ko: "해파리에 쏘였을 때", en: "Jellyfish sting" },
  keywords: {
    ko: ["해파리", "바다에서 쏘였어요", "촉수", "해수욕장"],
    en: ["jellyfish", "sea sting", "tentacles", "beach"],
  },
  steps: [
    { ko: "바로 물 밖으로 나와 안전요원에게 알리세요.", en: "Get out of the water and tell a lifeguard." },
    {
      ko: "넓게 쏘였거나, 숨이 차거나, 어지러우면 119에 전화하세요.",
      en: "Call 119 for a large sting, breathlessness or faintness.",
    },
    { ko: "바닷물이나 생리식염수로 충분히 씻으세요.", en: "Rinse well with seawater or saline." },
    { ko: "남은 촉수는 핀셋이나 장갑 낀 손으로 떼세요.", en: "Lift off tentacles with tweezers or a gloved hand." },
    {
      ko: "그래도 아프면 45 °C를 넘지 않게 따뜻한 찜질을 하세요.",
      en: "If it still hurts, use a warm compress, no hotter than 45 °C (113 °F).",
    },
  ],
  warnings: [
    {
      ko: "수돗물, 생수, 술, 소변으로 씻지 마세요. 독침이 더 나올 수 있어요.",
      en: "Do not rinse with fresh water, alcohol or urine. They can fire more stingers.",
    },
    {
      ko: "식초는 종류에 따라 해로우니 안전요원의 안내 없이 쓰지 마세요.",
      en: "Do not use vinegar unless a lifeguard says so. It worsens some kinds of sting.",
    },
    { ko: "문지르거나 맨손으로 만지지 마세요.", en: "Do not rub it or touch it with bare hands." },
  ],
  callWhen: [
    callIf.severeAllergy,
    { ko: "넓게 쏘였거나, 온몸이 아프거나, 토할 때", en: "The sting is large, the whole body hurts, or they vomit" },
  ],
  nextIds: ["anaphylaxis"],
  source: "NHS, Jellyfish and other sea creature stings",
  sourceUrl:
    "https://developer.api.nhs.uk/widgets/condition/?condition=/conditions/jellyfish-and-other-sea-creature-stings/",
  reviewedOn: "2027-01-07",
};
