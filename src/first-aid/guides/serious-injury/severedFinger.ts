import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const severedFinger: GuideEntry = {
  id: "severed-finger",
  title: { ko: "손가락이 잘리거나 으스러졌을 때", en: "Severed or crushed finger" },
  keywords: {
    ko: ["손가락 절단", "발가락 절단", "문에 끼었어요", "손가락이 잘렸어요", "수지 접합"],
    en: ["amputation", "finger cut off", "severed toe", "finger shut in door"],
  },
  steps: [
    {
      ko: "깨끗한 천으로 상처를 세게 누르고 손을 높이 드세요.",
      en: "Press firmly on the wound with a clean cloth, and hold the hand up.",
    },
    {
      ko: "잘렸거나 일부만 붙어 있으면 119에 전화하세요. 접합할 수 있는 병원을 찾아 줘요.",
      en: "If it is cut off or hanging, call 119. They can find a hospital that does reattachment.",
    },
    {
      ko: "잘린 부분은 축축한 거즈에 싸서 비닐봉지에 밀봉하세요.",
      en: "Wrap a severed part in damp gauze and seal it in a plastic bag.",
    },
    {
      ko: "그 봉지를 얼음물에 담가 환자와 함께 가져가세요.",
      en: "Put that bag in ice water, and keep it with the person.",
    },
    {
      ko: "끼이기만 했다면 반지를 빼고 수건에 싼 얼음을 대세요.",
      en: "If it was only crushed, take off rings and hold wrapped ice on it.",
    },
  ],
  warnings: [
    {
      ko: "잘린 부분을 얼음에 직접 대거나 물, 소주, 알코올에 담그지 마세요.",
      en: "Do not put the part directly on ice, or in water, soju or alcohol.",
    },
    {
      ko: "일부 붙어 있는 살이나 손톱을 떼어 내지 마세요.",
      en: "Do not pull off skin or a nail that is still attached.",
    },
    { ko: "수술이 필요할 수 있으니 먹거나 마시지 마세요.", en: "Do not eat or drink, in case surgery is needed." },
  ],
  callWhen: [
    { ko: "손가락이나 발가락이 전부 또는 일부 잘렸을 때", en: "A finger or toe is partly or fully cut off" },
    callIf.bleedingWontStop,
  ],
  nextIds: ["heavy-bleeding"],
  source: "IFRC Global First Aid Reference Centre, Amputation",
  sourceUrl: "https://www.globalfirstaidcentre.org/amputation/",
  reviewedOn: "2027-01-07",
};
