import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const beeSting: GuideEntry = {
  id: "bee-sting",
  title: { ko: "벌에 쏘였을 때", en: "Bee or wasp sting" },
  keywords: {
    ko: ["벌", "벌 쏘임", "벌에 쏘였어요", "말벌", "벌침", "땅벌", "벌초"],
    en: ["bee", "wasp", "hornet", "stung", "stinger"],
  },
  steps: [
    { ko: "머리를 감싸고 벌이 없는 곳으로 멀리 피하세요.", en: "Cover your head and get well away from the bees." },
    {
      ko: "숨이 차거나, 입술이 붓거나, 어지러우면 119에 전화하세요. 이때 자가주사기가 있으면 바로 쓰세요.",
      en: "For breathlessness, swollen lips or faintness, call 119 and use an auto-injector at once if there is one.",
    },
    {
      ko: "침이 보이면 카드 모서리로 빨리 긁어내세요.",
      en: "If you see a stinger, scrape it out quickly with the edge of a card.",
    },
    step.washWithSoap,
    step.removeRings,
    step.coldPack,
    { ko: "적어도 1시간은 누군가 곁에서 지켜보게 하세요.", en: "Have someone stay with you for at least an hour." },
  ],
  warnings: [
    doNot.folkDressing,
    { ko: "쏘인 곳을 짜거나 입으로 빨지 마세요.", en: "Do not squeeze or suck the sting." },
  ],
  callWhen: [
    callIf.severeAllergy,
    { ko: "온몸에 두드러기가 나거나 토할 때", en: "Hives spread over the body, or they vomit" },
    {
      ko: "입안이나 여러 군데를 쏘였거나, 전에 심한 반응이 있었을 때",
      en: "The sting is in the mouth, there are many, or a past reaction was severe",
    },
  ],
  nextIds: ["anaphylaxis"],
  source: "Mayo Clinic (via RSPP), Insect bites and stings: First aid",
  sourceUrl: "https://www.rspp.co.id/dcontent.html?id=ART-20056593&n=Insect%20bites%20and%20stings:%20First%20aid",
  reviewedOn: "2027-01-07",
};
