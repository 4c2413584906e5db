import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const vomiting: GuideEntry = {
  id: "vomiting",
  title: { ko: "메스꺼움·구토", en: "Nausea or vomiting" },
  keywords: {
    ko: ["토해요", "구역질", "울렁거려요", "멀미", "식중독"],
    en: ["vomiting", "nausea", "throwing up", "nauseous", "vomit", "food poisoning"],
  },
  steps: [
    { ko: "상체를 세워 앉거나 옆으로 누우세요.", en: "Sit up, or lie on your side." },
    {
      ko: "구토가 가라앉으면 물이나 경구 수액을 한 모금씩 마시세요.",
      en: "As it settles, take sips of water or oral rehydration solution.",
    },
    step.blandMeals,
    {
      ko: "물도 못 넘기거나, 8시간 넘게 소변이 없거나, 이틀 넘게 가면 바로 진료를 받으세요.",
      en: "Get care now if water will not stay down, there is no urine for 8 hours, or it lasts over 2 days.",
    },
  ],
  warnings: [doNot.eatHarshFood, doNot.prickForStomach],
  callWhen: [callIf.gutBleeding, callIf.severeBellyPain, callIf.worstHeadache, callIf.heartSigns],
  nextIds: ["dehydration"],
  source: "MedlinePlus, When you have nausea and vomiting",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000122.htm",
  reviewedOn: "2027-01-07",
};
