import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const childFever: GuideEntry = {
  id: "child-fever",
  title: { ko: "아이가 열이 날 때", en: "Fever in a child" },
  keywords: {
    ko: ["아이 열", "아기 열", "소아 발열", "접종열", "고열"],
    en: ["baby fever", "kid fever", "toddler temperature"],
  },
  steps: [
    step.recordTemperature,
    {
      ko: "생후 3개월 미만이 38 °C 이상이면 해열제를 먹이지 말고 바로 119에 전화하세요.",
      en: "Under 3 months with 38 °C (100.4 °F) or more, give no medicine and call 119 now.",
    },
    {
      ko: "얇은 옷을 입히고 수분을 자주 보충해 주세요. 생후 6개월 전에는 모유나 분유만 먹이세요.",
      en: "Dress them lightly and offer drinks often: only breast milk or formula before 6 months.",
    },
    {
      ko: "힘들어하면 나이와 몸무게에 맞는 해열제를 약사에게 확인하세요.",
      en: "If they are miserable, ask a pharmacist which fever medicine fits their age and weight.",
    },
    {
      ko: "밤에도 반응, 숨, 발진, 소변을 살피세요.",
      en: "Check their alertness, breathing, skin and urine, at night too.",
    },
    {
      ko: "40 °C(생후 3~6개월은 39 °C) 이상이거나, 잘 못 마시고 소변이 줄면 오늘 진료를 받으세요.",
      en: "See a doctor today for 40 °C (104 °F), for 39 °C (102.2 °F) at 3 to 6 months, or for poor drinking and less urine.",
    },
    {
      ko: "열이 3일(만 2세 미만은 2일) 넘게 이어져도 오늘 진료를 받으세요.",
      en: "Also go today if the fever has lasted over 3 days, or over 2 days in a child under 2.",
    },
  ],
  warnings: [
    {
      ko: "찬물이나 알코올로 몸을 닦거나 손을 따지 마세요.",
      en: "Do not sponge with cold water or alcohol, or prick the fingers.",
    },
    doNot.sweatItOut,
    doNot.aspirinForChildren,
  ],
  callWhen: [
    callIf.youngBabyFever,
    callIf.floppyChild,
    callIf.childStrugglingToBreathe,
    callIf.meningitisSigns,
    { ko: "경련할 때", en: "The child has a seizure" },
  ],
  nextIds: ["seizure", "very-ill-baby"],
  source: "NHS, High temperature (fever) in children",
  sourceUrl: "https://www.nhs.uk/conditions/fever-in-children/",
  reviewedOn: "2027-01-07",
};
