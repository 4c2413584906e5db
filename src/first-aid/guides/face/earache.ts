import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";
import * as step from "../common/step";

export const earache: GuideEntry = {
  id: "earache",
  title: { ko: "귀가 아프거나 진물이 날 때", en: "Earache or ear discharge" },
  keywords: {
    ko: ["귀 통증", "귀가 아파요", "중이염", "외이도염", "귀 고름"],
    en: ["earache", "ear pain", "ear infection", "runny ear", "swimmer's ear"],
  },
  steps: [
    { ko: "따뜻한 수건을 귀에 대세요.", en: "Hold a warm cloth against the ear." },
    {
      ko: "진물은 바깥쪽만 닦고, 귀에 물이 들어가지 않게 하세요.",
      en: "Wipe discharge from the outside only, and keep water out of the ear.",
    },
    step.askAboutPainRelief,
    {
      ko: "진물이나 열이 나거나, 잘 안 들리거나, 이틀 넘게 아프면 오늘 진료를 받으세요.",
      en: "See a doctor today for discharge, fever, hearing loss or pain past 2 days.",
    },
    { ko: "귀 뒤가 붉게 부으면 응급실로 가세요.", en: "Go to an ER if it is red and swollen behind the ear." },
  ],
  warnings: [doNot.probeEar, doNot.leftoverAntibiotics],
  callWhen: [
    {
      ko: "머리를 다친 뒤 귀에서 피나 맑은 물이 나올 때",
      en: "Blood or clear fluid comes from the ear after a head injury",
    },
    callIf.meningitisSigns,
    callIf.hardToWake,
  ],
  source: "NHS Health Help Now, Earache",
  sourceUrl: "http://harrow.healthhelpnow.nhs.uk/health-help/advice/teenager/earache-teenager/earache-1/",
  reviewedOn: "2027-01-07",
};
