import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const chestOrBellyInjury: GuideEntry = {
  id: "chest-or-belly-injury",
  title: { ko: "가슴·배를 다쳤을 때", en: "Chest or belly injury" },
  keywords: {
    ko: ["갈비뼈", "늑골 골절", "배를 맞았어요", "가슴을 부딪쳤어요", "복부 외상"],
    en: ["broken rib", "bruised ribs", "hit in the stomach", "abdominal injury", "chest wound"],
  },
  steps: [
    {
      ko: "상처가 깊거나, 숨이 차거나, 배가 점점 아프면 119에 전화하세요.",
      en: "Call 119 for a deep wound, breathlessness or growing belly pain.",
    },
    {
      ko: "가슴을 다쳤으면 기대어 앉히고, 배를 다쳤으면 무릎을 세워 눕히세요.",
      en: "For the chest, prop them up sitting. For the belly, lay them down with knees bent.",
    },
    {
      ko: "피가 나는 곳은 천으로 누르세요. 공기가 새는 가슴 상처는 막지 말고 119의 안내를 따르세요.",
      en: "Press on bleeding with a cloth. If air moves through a chest wound, leave it open and follow 119.",
    },
    {
      ko: "세게 부딪친 뒤 통증이 가라앉지 않으면 겉이 멀쩡해도 응급실로 가세요.",
      en: "Go to an ER if pain lasts after a hard blow, even with no mark.",
    },
    {
      ko: "멍만 들었으면 수건에 싼 얼음을 20분 이내로 대세요.",
      en: "If it is only bruised, hold wrapped ice on it for up to 20 minutes.",
    },
    {
      ko: "속의 출혈은 늦게 나타날 수 있으니 하루 이틀 잘 살피세요.",
      en: "Watch closely for a day or two, since bleeding inside can show late.",
    },
  ],
  warnings: [
    doNot.pullOutObject,
    {
      ko: "밖으로 나온 장기를 밀어 넣지 마세요. 젖은 깨끗한 천으로 덮으세요.",
      en: "Do not push organs back in. Cover them with a clean, wet cloth.",
    },
    {
      ko: "가슴을 붕대로 조이거나, 많이 아픈 사람에게 먹을 것을 주지 마세요.",
      en: "Do not strap the ribs, or give food or drink to someone in bad pain.",
    },
  ],
  callWhen: [
    callIf.hardToBreathe,
    callIf.shock,
    callIf.severeBellyPain,
    { ko: "기침, 구토, 소변에 피가 섞일 때", en: "There is blood in a cough, vomit or urine" },
  ],
  nextIds: ["heavy-bleeding", "cpr-adult"],
  source: "IFRC Global First Aid Reference Centre, Chest and abdomen injuries",
  sourceUrl: "https://www.globalfirstaidcentre.org/chest-and-abdomen-injuries/",
  reviewedOn: "2027-01-07",
};
