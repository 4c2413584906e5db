import type { GuideEntry } from "../../guide";
import * as callIf from "../common/callIf";
import * as doNot from "../common/doNot";

export const eyeInjury: GuideEntry = {
  id: "eye-injury",
  title: { ko: "눈을 다쳤을 때", en: "Eye injury" },
  keywords: {
    ko: ["눈을 맞았어요", "눈을 찔렸어요", "눈에 멍", "안구 손상"],
    en: ["black eye", "poked in the eye", "hit in the eye", "cut eye"],
  },
  steps: [
    {
      ko: "머리를 높이고 눈을 되도록 움직이지 않게 하세요.",
      en: "Keep the head raised and the eyes as still as possible.",
    },
    {
      ko: "찔리거나 베였으면 종이컵을 눈에 닿지 않게 씌워 고정하고 119에 전화하세요.",
      en: "If it is cut or pierced, tape a paper cup over it without touching the eye, and call 119.",
    },
    {
      ko: "부딪치기만 했으면 찬 수건을 눈 주위에 살짝 대세요.",
      en: "For a blow alone, rest a cold cloth lightly around the eye.",
    },
    {
      ko: "아프거나, 흐리거나 둘로 보이거나, 눈 속에 피가 보이면 바로 진료를 받으세요.",
      en: "Get care now for pain, blurred or double sight, or blood in the eye.",
    },
  ],
  warnings: [
    doNot.rubEye,
    {
      ko: "찔린 눈을 씻거나, 안약을 넣거나, 박힌 것을 빼지 마세요.",
      en: "Do not rinse a pierced eye, use drops or pull anything out.",
    },
    {
      ko: "눈 주위를 맞은 뒤 코를 풀거나 달걀로 문지르지 마세요.",
      en: "Do not blow your nose or roll an egg on it after a blow.",
    },
  ],
  callWhen: [callIf.piercedEye, callIf.suddenSightLoss, callIf.hardToWake],
  source: "Vision Source, Recognizing and treating eye injuries",
  sourceUrl: "https://visionsource-roswellvisionsource.com/2018/04/27/recognizing-and-treating-eye-injuries/",
  reviewedOn: "2027-01-07",
};
