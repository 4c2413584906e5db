import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const cutOrScrape: GuideEntry = {
  id: "cut-or-scrape",
  title: { ko: "베이거나 까졌을 때", en: "Cut or scrape" },
  keywords: {
    ko: ["상처", "베었어요", "찰과상", "열상", "까졌어요", "찢어졌어요", "긁혔어요", "베임", "베였어요"],
    en: ["cut", "scrape", "graze", "wound", "laceration", "scratch"],
  },
  steps: [
    {
      ko: "손을 씻고, 깨끗한 천으로 피가 멎을 때까지 누르세요.",
      en: "With clean hands, press a clean cloth on it until the bleeding stops.",
    },
    { ko: "흐르는 수돗물로 흙과 먼지를 충분히 씻어 내세요.", en: "Rinse out all the dirt under running tap water." },
    { ko: "물기를 닦고 바셀린을 얇게 바르세요.", en: "Pat it dry and put on a thin layer of petroleum jelly." },
    {
      ko: "밴드나 거즈로 덮고, 하루 한 번이나 젖었을 때 갈아 주세요.",
      en: "Cover it, and change the dressing daily or when wet.",
    },
    {
      ko: "벌어졌거나, 깊거나, 감각이나 움직임이 이상하면 바로 진료를 받으세요.",
      en: "Get care now if it gapes, is deep, or affects feeling or movement.",
    },
    {
      ko: "더러운 상처이고 파상풍 주사를 맞은 지 5년이 넘었으면 오늘 진료를 받으세요.",
      en: "See a doctor today if it was dirty and the last tetanus shot was over 5 years ago.",
    },
  ],
  warnings: [
    doNot.folkDressing,
    doNot.pullOutObject,
    {
      ko: "상처 안에 알코올, 과산화수소, 지혈 가루를 넣지 마세요.",
      en: "Do not put alcohol, peroxide or clotting powder inside the wound.",
    },
  ],
  callWhen: [callIf.bleedingWontStop, callIf.shock],
  images: [{ key: "direct-pressure", step: 0 }],
  nextIds: ["heavy-bleeding", "wound-watch"],
  source: "Mayo Clinic (via Middlesex Health), Cuts and scrapes: First aid",
  sourceUrl: "https://middlesexhealth.org/learning-center/first-aid/cuts-and-scrapes-first-aid",
  reviewedOn: "2027-01-07",
};
