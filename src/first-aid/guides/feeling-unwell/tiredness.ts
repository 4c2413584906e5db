import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const tiredness: GuideEntry = {
  id: "tiredness",
  title: { ko: "피로·몸살·입맛 없음", en: "Tired, achy or off your food" },
  keywords: {
    ko: ["피곤해요", "몸살", "기운이 없어요", "식욕 부진", "근육통"],
    en: ["fatigue", "exhausted", "body aches", "no appetite", "tiredness", "loss of appetite"],
  },
  steps: [
    { ko: "무리한 일을 미루고 충분히 주무세요.", en: "Put off anything strenuous, and get enough sleep." },
    {
      ko: "물을 자주 마시고, 입맛이 없어도 조금씩 드세요.",
      en: "Drink often, and eat small meals even without much appetite.",
    },
    {
      ko: "체온과 체중을 재고, 최근 바뀐 약이나 생활을 적어 보세요.",
      en: "Check your temperature and weight, and note any change in medicines or routine.",
    },
    {
      ko: "몇 주째 이어지거나 체중이 줄면 진료를 받으세요.",
      en: "See a doctor if it goes on for weeks, or you are losing weight.",
    },
    {
      ko: "근육통과 함께 소변이 콜라색이면 바로 응급실로 가세요.",
      en: "Go to an ER now if aching muscles come with cola-colored urine.",
    },
  ],
  warnings: [
    { ko: "에너지 음료나 술로 버티지 마세요.", en: "Do not push through on energy drinks or alcohol." },
    doNot.doubleUp,
  ],
  callWhen: [callIf.heartSigns, callIf.strokeSigns, callIf.sepsisSigns],
  source: "NHS (via AXA Health), Tiredness and fatigue",
  sourceUrl: "https://axahealth.co.uk/staying-healthy/nhs-factsheets/tiredness-and-fatigue",
  reviewedOn: "2027-01-07",
};
