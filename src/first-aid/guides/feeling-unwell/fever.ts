import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const fever: GuideEntry = {
  id: "fever",
  title: { ko: "열·오한", en: "Fever or chills" },
  keywords: {
    ko: ["열", "발열", "열이 나요", "고열", "오한", "독감"],
    en: ["fever", "high temperature", "chills", "flu", "shivering"],
  },
  steps: [
    step.recordTemperature,
    step.restAndDrink,
    {
      ko: "옷은 가볍게 입고, 떨릴 때만 얇은 이불을 덮으세요.",
      en: "Dress lightly, with a thin blanket only while shivering.",
    },
    {
      ko: "힘들면 나에게 맞는 해열제를 약사에게 물어보세요.",
      en: "If you feel bad, ask a pharmacist which fever medicine suits you.",
    },
    {
      ko: "3일 넘게 가거나, 임신 중이거나, 65세 이상이거나, 지병이 있으면 오늘 진료를 받으세요.",
      en: "See a doctor today if it lasts over 3 days, or you are pregnant, 65 or over, or have a long-term illness.",
    },
    {
      ko: "최근 진드기에 물렸거나, 밭일이나 해외여행을 했다면 오늘 진료를 받고 그 사실을 알리세요.",
      en: "After a recent tick bite, farm work or travel abroad, see a doctor today and mention it.",
    },
  ],
  warnings: [doNot.sweatItOut, doNot.doubleUp, doNot.leftoverAntibiotics],
  callWhen: [
    callIf.sepsisSigns,
    callIf.meningitisSigns,
    callIf.hardToBreathe,
    { ko: "항암 치료 중에 열이 날 때", en: "There is fever during chemotherapy" },
  ],
  source: "NHS, Flu",
  sourceUrl: "https://www.nhs.uk/conditions/flu/",
  reviewedOn: "2027-01-07",
};
