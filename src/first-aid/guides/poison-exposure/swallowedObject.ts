import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const swallowedObject: GuideEntry = {
  id: "swallowed-object",
  title: { ko: "물건을 삼켰을 때", en: "Swallowed object" },
  keywords: {
    ko: ["이물질 삼킴", "건전지를 삼켰어요", "단추형 전지", "자석", "동전", "수정토", "개구리알"],
    en: ["button battery", "swallowed magnet", "swallowed coin", "water beads", "swallowed toy"],
  },
  steps: [
    {
      ko: "숨을 쉬고 소리를 내는지 보세요. 못 하면 기도 막힘 처치를 시작하세요.",
      en: "Check that they can breathe and make a sound. If not, start first aid for choking.",
    },
    {
      ko: "전지, 자석, 날카로운 것, 물에 불어나는 구슬이면 멀쩡해 보여도 바로 119에 전화하세요.",
      en: "For a battery, magnet, sharp thing or water bead, call 119 now, even if they seem fine.",
    },
    {
      ko: "삼킨 시각을 적고, 같은 물건이나 포장을 챙기세요.",
      en: "Note the time, and bring a matching object or its packet.",
    },
    {
      ko: "작고 매끈한 물건이고 증상이 없어도 오늘 의사와 상의하세요.",
      en: "For something small and smooth with no symptoms, still ask a doctor today.",
    },
    {
      ko: "며칠 동안 구토, 복통, 혈변이 생기면 응급실로 가세요.",
      en: "Go to an ER if vomiting, belly pain or bloody stool follows in the next few days.",
    },
  ],
  warnings: [
    doNot.causeVomiting,
    doNot.sweepMouth,
    {
      ko: "119나 의사의 안내 없이 음식이나 변비약을 먹이지 마세요.",
      en: "Do not give food or a laxative unless 119 or a doctor says so.",
    },
  ],
  callWhen: [
    { ko: "전지나 자석을 삼켰을 가능성이 조금이라도 있을 때", en: "There is any chance it was a battery or a magnet" },
    callIf.throatClosing,
    callIf.hardToBreathe,
    callIf.severeBellyPain,
  ],
  nextIds: ["choking-child"],
  source: "Alder Hey Children's Hospital, Swallowed something",
  sourceUrl: "https://www.alderhey.nhs.uk/conditions/symptoms-checker/swallowed-something/",
  reviewedOn: "2027-01-07",
};
