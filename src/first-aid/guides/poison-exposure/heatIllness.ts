import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as step from "../common/step";

export const heatIllness: GuideEntry = {
  id: "heat-illness",
  title: { ko: "더위 먹었을 때·열사병", en: "Overheating and heatstroke" },
  keywords: {
    ko: ["열사병", "일사병", "열탈진", "온열 질환", "폭염", "더위"],
    en: ["heat stroke", "heat exhaustion", "sunstroke", "heat wave", "sauna", "heat"],
  },
  steps: [
    { ko: "그늘이나 냉방이 되는 곳으로 옮기세요.", en: "Move them to shade or air conditioning." },
    {
      ko: "정신이 흐리거나 몸이 몹시 뜨거우면 119에 전화하세요.",
      en: "Call 119 if they are confused, drowsy or very hot.",
    },
    {
      ko: "겉옷을 벗기고 온몸에 찬물을 적셔 부채질하세요.",
      en: "Take off outer clothes, soak the skin with cold water and fan them.",
    },
    { ko: "목, 겨드랑이, 사타구니에 수건에 싼 얼음을 대세요.", en: "Put wrapped ice on the neck, armpits and groin." },
    {
      ko: "정신이 또렷할 때만 물이나 이온 음료를 조금씩 주세요.",
      en: "Only if they are fully alert, give sips of water or a sports drink.",
    },
    {
      ko: "나아지거나 구급대가 올 때까지 곁에서 계속 식히세요.",
      en: "Stay and keep cooling until they recover or the crew arrives.",
    },
    step.sideIfDrowsy,
    step.cprIfNeeded,
  ],
  warnings: [
    { ko: "의식이 흐린 사람에게 물을 먹이지 마세요.", en: "Do not give a drink to anyone who is not fully alert." },
    {
      ko: "해열제를 먹이거나 알코올로 몸을 닦지 마세요.",
      en: "Do not give fever medicine or rub the skin with alcohol.",
    },
  ],
  callWhen: [
    callIf.hardToWake,
    {
      ko: "체온이 39.5 °C 이상이거나, 토하거나, 30분 식혀도 낫지 않을 때",
      en: "They are 39.5 °C (103 °F) or more, vomit, or are no better after 30 minutes of cooling",
    },
  ],
  nextIds: ["recovery-position", "cpr-adult"],
  source: "CDC, Heat-related illnesses: what to look for and what to do",
  sourceUrl: "https://stacks.cdc.gov/view/cdc/59395",
  reviewedOn: "2027-01-07",
};
