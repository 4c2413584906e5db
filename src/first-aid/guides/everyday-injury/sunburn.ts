import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const sunburn: GuideEntry = {
  id: "sunburn",
  title: { ko: "햇볕에 탔을 때", en: "Sunburn" },
  keywords: { ko: ["일광 화상", "햇빛 화상", "살이 탔어요", "자외선"], en: ["sunburnt", "sun", "peeling skin"] },
  steps: [
    { ko: "그늘이나 실내로 들어가세요.", en: "Get into shade or indoors." },
    {
      ko: "시원한 물로 샤워하거나 찬 물수건을 대세요.",
      en: "Take a cool shower, or lay a cool, wet cloth on the skin.",
    },
    { ko: "순한 보습 로션을 바르세요.", en: "Put on a gentle moisturizer." },
    step.restAndDrink,
    {
      ko: "물집이나 열이 있거나 아기가 탔으면 오늘 진료를 받으세요.",
      en: "See a doctor today for blisters, fever or any sunburn on a baby.",
    },
  ],
  warnings: [
    { ko: "얼음, 감자, 오이, 기름을 대지 마세요.", en: "Do not put ice, potato, cucumber or oil on it." },
    doNot.popBlisters,
  ],
  callWhen: [callIf.hardToWake, callIf.shock],
  nextIds: ["heat-illness"],
  source: "American Academy of Dermatology (via The Advocate), How to treat a sunburn",
  sourceUrl:
    "https://www.theadvocate.com/baton_rouge/entertainment_life/health_fitness/article_264dd9a8-794c-11e8-a5ec-ab5463ea4d48.html",
  reviewedOn: "2027-01-07",
};
