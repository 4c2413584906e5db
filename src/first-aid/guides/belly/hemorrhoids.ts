import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const hemorrhoids: GuideEntry = {
  id: "hemorrhoids",
  title: { ko: "치질·항문 통증", en: "Hemorrhoids or anal pain" },
  keywords: {
    ko: ["치질", "치핵", "치열", "항문 출혈", "좌욕"],
    en: ["piles", "haemorrhoids", "fissure", "sore bottom"],
  },
  steps: [
    { ko: "따뜻한 물에 5~10분 좌욕하세요.", en: "Sit in warm water for 5 to 10 minutes." },
    { ko: "물로 부드럽게 씻고 두드려 말리세요.", en: "Clean gently with water and pat dry." },
    { ko: "물과 섬유질을 충분히 먹어 변을 부드럽게 하세요.", en: "Keep stool soft with water and fiber." },
    {
      ko: "피가 나거나 일주일 넘게 가면 진료를 받으세요. 열이나 고름이 있으면 오늘 가세요.",
      en: "See a doctor if it bleeds or lasts over a week, and today for fever or pus.",
    },
  ],
  warnings: [
    { ko: "변기에 오래 앉아 힘주지 마세요.", en: "Do not strain or linger on the toilet." },
    {
      ko: "덩어리를 터뜨리거나 뜨거운 김, 쑥뜸을 쐬지 마세요.",
      en: "Do not burst a lump, or treat it with hot steam or mugwort smoke.",
    },
  ],
  callWhen: [
    { ko: "피가 멎지 않거나 큰 핏덩이가 나올 때", en: "Bleeding will not stop, or there are large clots" },
    callIf.shock,
  ],
  source: "NHS (via Numark), Haemorrhoids",
  sourceUrl: "https://learning.numarknet.com/pharmacy-excellence/minor-ailments/haemorrhoids-1213747",
  reviewedOn: "2027-01-07",
};
