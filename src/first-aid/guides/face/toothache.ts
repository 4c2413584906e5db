import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const toothache: GuideEntry = {
  id: "toothache",
  title: { ko: "치통·잇몸 통증", en: "Toothache or sore gums" },
  keywords: {
    ko: ["이가 아파요", "충치", "잇몸이 부었어요", "잇몸 출혈", "사랑니", "이빨"],
    en: ["toothache", "tooth pain", "cavity", "bleeding gums", "wisdom tooth", "dental abscess"],
  },
  steps: [
    step.saltWaterRinse,
    {
      ko: "부드러운 칫솔과 치실로 낀 음식을 살살 빼세요.",
      en: "Clear trapped food gently with a soft brush and floss.",
    },
    { ko: "잇몸에서 피가 나면 거즈로 10분 누르세요.", en: "If the gum bleeds, press gauze on it for 10 minutes." },
    step.askAboutPainRelief,
    {
      ko: "치과에 가세요. 열이 나거나 볼이 부었으면 오늘 가세요.",
      en: "See a dentist, and go today for fever or a swollen cheek.",
    },
  ],
  warnings: [
    {
      ko: "잇몸에 진통제를 올려 두거나 소주를 머금지 마세요.",
      en: "Do not hold a painkiller or soju against the gum.",
    },
    { ko: "부은 곳을 터뜨리거나 뜨겁게 찜질하지 마세요.", en: "Do not burst a swelling or put heat on it." },
  ],
  callWhen: [
    {
      ko: "입안, 목, 눈 주위가 부어 숨쉬거나 삼키거나 눈 뜨기 힘들 때",
      en: "Swelling makes it hard to breathe, swallow or open an eye",
    },
    callIf.heartSigns,
  ],
  source: "NHS (via Limelight Health Hub), Toothache",
  sourceUrl: "https://limelighthealthhub.nhs.uk/health-a-to-z/toothache/",
  reviewedOn: "2027-01-07",
};
