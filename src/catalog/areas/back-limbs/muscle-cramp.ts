import { answer, anyOf, ask, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { colaUrine, coldLimb, feverNow, legClotSigns, lockjaw, painRelief } from "./blocks";

const where = ask("where", "어디에 쥐가 나나요?", "Where are the cramps?", [
  answer("legs", "종아리나 발", "The calves or feet"),
  answer("arms", "손이나 팔", "The hands or arms"),
  answer("several", "몸통이나 여러 곳", "The trunk, or several places"),
]);

export const muscleCramp: SymptomEntry = {
  id: "muscle-cramp",
  name: { ko: "쥐·근육 경련", en: "Muscle cramps" },
  synonyms: {
    ko: [
      "쥐가 났어요",
      "다리에 쥐가 나요",
      "자다가 종아리에 쥐",
      "근육이 뭉쳐요",
      "근육이 뒤틀려요",
      "발가락이 꼬여요",
      "근육이 씰룩거려요",
      "손이 오그라들어요",
      "눈 밑이 파르르 떨려요",
    ],
    en: [
      "leg cramp",
      "charley horse",
      "muscle spasm",
      "night cramps",
      "calf cramp",
      "foot cramp",
      "muscle twitching",
      "muscle seized up",
      "painful spasms",
    ],
  },
  departments: ["familyMedicine", "internalMedicine", "neurology"],
  pharmacySuitable: true,
  firstAidId: "muscle-cramp",
  relatedIds: ["leg-pain", "dehydration", "heat-exhaustion"],
  seekCareIf: [
    { ko: "턱이 굳거나 온몸이 뻣뻣해져요 (119)", en: "The jaw locks or the whole body stiffens (119)" },
    {
      ko: "소변이 콜라색이거나 한쪽 종아리가 부어요 (응급실)",
      en: "Urine turns cola-coloured, or one calf swells (ER)",
    },
    { ko: "2주 넘게 거의 매일 쥐가 나요", en: "Cramps come most days for over 2 weeks" },
  ],
  questionSet: {
    id: "muscle-cramp",
    questions: [
      anyOf("danger", "근육 경련과 함께 이런 증상이 있나요?", "With the cramps, are there any of these?", [
        lockjaw,
        redFlag(
          "rigid-body",
          "목, 등, 온몸이 뻣뻣해지는 경련이 되풀이돼요",
          "Repeated spasms stiffen the neck, back and whole body",
          "waiting-for-help",
        ),
        sign.hadSeizure,
        sign.newConfusion,
        sign.fightingForBreath,
        coldLimb,
        redFlag(
          "salt-imbalance",
          "온몸에 힘이 빠지고 맥박이 불규칙해요",
          "Weak all over, with an irregular heartbeat",
          "waiting-for-help",
        ),
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        colaUrine,
        legClotSigns,
        needsEr(
          "dried-out",
          "계속 토하거나 설사하고 물도 못 마셔요",
          "Constant vomiting or diarrhoea, and no drink stays down",
          "dehydration",
        ),
        needsEr(
          "heat",
          "더위 속에서 난 쥐가 쉬고 물을 마셔도 1시간 넘게 가요",
          "Cramps from the heat last over an hour despite rest and drinks",
          "heat-illness",
        ),
        needsEr(
          "mineral-risk",
          "투석을 걸렀거나 최근 갑상선 수술을 받았어요",
          "Dialysis was missed, or there was recent thyroid surgery",
          "waiting-for-help",
        ),
      ]),
      anyOf("pattern", "쥐가 이런 양상으로 나나요?", "Do the cramps follow any of these patterns?", [
        needsDoctor(
          "medicine",
          "이뇨제나 콜레스테롤 약을 먹은 뒤 시작됐어요",
          "They began after starting a water pill or cholesterol medicine",
        ),
        needsDoctor(
          "illness",
          "콩팥, 간, 갑상선 질환이 있는데 쥐가 나요",
          "Cramps with kidney, liver or thyroid disease",
        ),
        needsDoctor(
          "weakness",
          "쥐가 풀린 뒤에도 힘이 없거나 감각이 둔해요",
          "Weakness or numbness stays between cramps",
        ),
        needsDoctor(
          "on-walking",
          "걸을 때마다 쥐가 나고 멈추면 풀려요",
          "They come with every walk and ease on stopping",
        ),
        needsDoctor("frequent", "2주 넘게 거의 매일 쥐가 나요", "They have come most days for over 2 weeks"),
      ]),
      painRelief,
    ],
    erBranch: [worseningNow, fitToTravel, where, feverNow, medicineTried],
    doctorBranch: [where, medicineTried],
  },
};
