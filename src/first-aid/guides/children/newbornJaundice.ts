import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";

export const newbornJaundice: GuideEntry = {
  id: "newborn-jaundice",
  title: { ko: "신생아가 노래 보일 때", en: "A newborn who looks yellow" },
  keywords: {
    ko: ["신생아 황달", "아기 황달", "아기 눈이 노래요", "모유 황달"],
    en: ["newborn jaundice", "yellow baby", "bilirubin", "yellow newborn"],
  },
  steps: [
    {
      ko: "밝은 자연광에서 눈 흰자와 피부색을 보세요.",
      en: "Look at the skin and the whites of the eyes in daylight.",
    },
    { ko: "2~3시간마다 깨워서라도 먹이세요.", en: "Feed every 2 to 3 hours, waking the baby if needed." },
    {
      ko: "젖은 기저귀 수를 세고 변 색깔을 사진으로 남기세요.",
      en: "Count wet diapers, and photograph the color of the stool.",
    },
    {
      ko: "오늘 소아청소년과에서 수치를 재세요. 변이 희거나 2주 넘게 노랗다면 꼭 알리세요.",
      en: "Have the level measured today. Say if the stool is pale or it has lasted over 2 weeks.",
    },
  ],
  warnings: [
    {
      ko: "햇볕이나 형광등으로 치료하려 하지 마세요.",
      en: "Do not try to treat it with sunlight or a household lamp.",
    },
    {
      ko: "물이나 설탕물을 먹이거나, 상의 없이 모유를 끊지 마세요.",
      en: "Do not give water or sugar water, or stop breastfeeding without advice.",
    },
  ],
  callWhen: [
    {
      ko: "태어난 지 24시간 안에 노래지거나, 몸을 뒤로 젖히며 날카롭게 울 때",
      en: "Yellowing starts in the first 24 hours, or the baby arches back with a shrill cry",
    },
    callIf.floppyChild,
    callIf.youngBabyFever,
  ],
  nextIds: ["very-ill-baby"],
  source: "MedlinePlus, Newborn jaundice: discharge",
  sourceUrl: "https://medlineplus.gov/ency/patientinstructions/000296.htm",
  reviewedOn: "2027-01-07",
};
