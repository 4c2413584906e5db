import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const smokeOrGas: GuideEntry = {
  id: "smoke-or-gas",
  title: { ko: "연기·가스를 마셨을 때", en: "Smoke or gas" },
  keywords: {
    ko: ["일산화탄소", "연탄가스", "가스 중독", "연기 흡입", "화재", "보일러", "캠핑 난로"],
    en: ["carbon monoxide", "smoke inhalation", "gas leak", "fumes", "fire", "heater"],
  },
  steps: [
    {
      ko: "모두 즉시 바깥 공기가 있는 곳으로 나가세요. 연기 속에서는 몸을 낮추세요.",
      en: "Get everyone out into fresh air now. Stay low under smoke.",
    },
    {
      ko: "밖에서 119에 전화하고, 안에 남은 사람이 있으면 알리세요.",
      en: "Call 119 from outside, and say if anyone is still in there.",
    },
    { ko: "편하게 앉혀 쉬게 하세요.", en: "Sit them down to rest." },
    step.sideIfDrowsy,
    step.cprIfNeeded,
    {
      ko: "나아진 것 같아도, 함께 있던 사람 모두 진료를 받으세요.",
      en: "Have everyone who was there checked, even if they feel better.",
    },
  ],
  warnings: [
    { ko: "구하러 다시 들어가지 마세요.", en: "Do not go back in, even to rescue someone." },
    {
      ko: "가스 냄새가 나면 불이나 전기 스위치를 건드리지 마세요.",
      en: "Do not use a flame or a switch where you smell gas.",
    },
    {
      ko: "동치미 국물이나 식초를 먹이지 마세요. 해독 효과가 없고 기도로 넘어갈 수 있어요.",
      en: "Do not give dongchimi (radish kimchi) broth or vinegar. They are no antidote, and can choke.",
    },
  ],
  callWhen: [
    {
      ko: "연기나 가스를 마신 뒤 두통, 어지럼, 구토가 있을 때",
      en: "Headache, dizziness or vomiting follows smoke or fumes",
    },
    { ko: "목이 쉬거나 코와 입에 그을음이 있을 때", en: "The voice is hoarse, or there is soot in the nose or mouth" },
    callIf.hardToBreathe,
    callIf.hardToWake,
  ],
  nextIds: ["recovery-position", "cpr-adult", "burn"],
  source: "St John Ambulance, Carbon monoxide poisoning",
  sourceUrl: "https://www.sja.org.uk/get-advice/first-aid-advice/poisoning/carbon-monoxide-poisoning/",
  reviewedOn: "2027-01-07",
};
