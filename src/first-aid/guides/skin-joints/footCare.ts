import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const footCare: GuideEntry = {
  id: "foot-care",
  title: { ko: "무좀·내성 발톱", en: "Athlete's foot or an ingrown nail" },
  keywords: {
    ko: ["무좀", "내성 발톱", "발톱이 파고들어요", "발가락이 가려워요"],
    en: ["ingrown toenail", "foot fungus", "itchy feet", "ingrown nail"],
  },
  steps: [
    { ko: "매일 발을 씻고 발가락 사이까지 말리세요.", en: "Wash your feet daily, and dry between the toes." },
    { ko: "앞이 넓은 신발을 신고 양말을 매일 갈아 신으세요.", en: "Wear roomy shoes and fresh socks each day." },
    { ko: "발톱은 너무 짧지 않게 일자로 자르세요.", en: "Cut nails straight across, and not too short." },
    {
      ko: "가렵고 벗겨지면 약사에게 바르는 약을 물어보세요.",
      en: "Ask a pharmacist about a cream for itching and peeling.",
    },
    {
      ko: "고름이 나거나, 붉은 기가 번지거나, 당뇨가 있으면 오늘 진료를 받으세요.",
      en: "See a doctor today for pus or spreading redness, or if you have diabetes.",
    },
  ],
  warnings: [
    {
      ko: "식초, 빙초산, 정로환 푼 물에 발을 담그지 마세요. 화상을 입어요.",
      en: "Do not soak feet in vinegar, acetic acid or dissolved jeongnohwan pills. They burn the skin.",
    },
    { ko: "발톱 모서리를 파내지 마세요.", en: "Do not dig out the corner of a nail." },
  ],
  callWhen: [
    callIf.sepsisSigns,
    { ko: "발이 갑자기 차가워지거나 검푸르게 변할 때", en: "The foot suddenly turns cold, blue or black" },
  ],
  source: "Keeping Me Well, Athlete's foot",
  sourceUrl: "https://keepingmewell.com/services/what-is-podiatry/athletes-foot-in-adults/",
  reviewedOn: "2027-01-07",
};
