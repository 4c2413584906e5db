import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const knockedOutTooth: GuideEntry = {
  id: "knocked-out-tooth",
  title: { ko: "이가 빠지거나 깨졌을 때", en: "Knocked-out or broken tooth" },
  keywords: {
    ko: ["이가 빠졌어요", "치아 외상", "이빨이 부러졌어요", "치아 탈구", "치아 다침"],
    en: ["chipped tooth", "tooth fell out", "dental injury", "loose tooth"],
  },
  steps: [
    {
      ko: "빠진 이는 뿌리를 피해 하얀 머리 부분만 잡으세요.",
      en: "Pick the tooth up by its white crown, not the root.",
    },
    {
      ko: "흙이 묻었으면 우유나 생리식염수로 살짝 헹구세요.",
      en: "If it is dirty, rinse it briefly in milk or saline.",
    },
    { ko: "빠진 이나 깨진 조각을 흰 우유에 담그세요.", en: "Put the tooth, or any broken piece, in plain milk." },
    { ko: "피가 나는 곳에 깨끗한 거즈를 대고 무세요.", en: "Bite on clean gauze where it bleeds." },
    {
      ko: "영구치가 빠졌으면 1시간 안에 치과나 응급실에 도착하세요. 깨지거나 흔들리면 오늘 가세요.",
      en: "For a knocked-out adult tooth, reach a dentist or ER within 1 hour. For a broken or loose one, go today.",
    },
  ],
  warnings: [
    {
      ko: "이를 문질러 닦거나, 휴지에 싸거나, 맹물에 담그지 마세요.",
      en: "Do not scrub the tooth, wrap it in tissue or keep it in water.",
    },
    { ko: "젖니는 다시 끼우지 마세요.", en: "Do not put a baby tooth back in." },
  ],
  callWhen: [
    {
      ko: "이를 들이마신 것 같거나, 턱을 다쳐 입을 다물 수 없을 때",
      en: "The tooth may have been inhaled, or the jaw is hurt and will not close",
    },
    callIf.hardToWake,
    callIf.bleedingWontStop,
  ],
  source: "NHS (via Zana), A knocked-out tooth",
  sourceUrl: "https://zana.com/a/broken-knocked-tooth-knocked-tooth.5981",
  reviewedOn: "2027-01-07",
};
