import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const soreThroat: GuideEntry = {
  id: "sore-throat",
  title: { ko: "목이 아프거나 쉬었을 때", en: "Sore throat or hoarse voice" },
  keywords: {
    ko: ["인후통", "목감기", "편도염", "목이 따가워요", "쉰 목소리"],
    en: ["sore throat", "tonsillitis", "throat pain", "lost voice", "laryngitis"],
  },
  steps: [
    step.restAndDrink,
    step.saltWaterRinse,
    step.coolSoftFood,
    {
      ko: "목이 쉬었으면 말을 줄이세요. 속삭이는 것도 목에 무리가 돼요.",
      en: "If you are hoarse, rest your voice. Whispering strains it too.",
    },
    {
      ko: "고열이 나거나, 일주일 넘게 아프거나, 쉰 목소리가 3주 넘게 가면 진료를 받으세요.",
      en: "See a doctor for a high fever, pain past a week, or hoarseness past 3 weeks.",
    },
  ],
  warnings: [
    {
      ko: "어린아이에게 사탕이나 얼음 조각을 주지 마세요. 기도가 막힐 수 있어요.",
      en: "Do not give lozenges or ice cubes to a young child, who could choke.",
    },
    doNot.leftoverAntibiotics,
    doNot.aspirinForChildren,
  ],
  callWhen: [callIf.throatClosing, callIf.hardToBreathe],
  source: "NHS, Sore throat",
  sourceUrl: "http://nhs.uk/conditions/sore-throat",
  reviewedOn: "2027-01-07",
};
