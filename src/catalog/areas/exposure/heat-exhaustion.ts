import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { colaUrine } from "../back-limbs/blocks";
import { lastUrine } from "../whole-body/blocks";
import { heartOrLungDisease, vomitedSince } from "./blocks";

export const heatExhaustion: SymptomEntry = {
  id: "heat-exhaustion",
  name: { ko: "더위 먹음·온열 질환", en: "Ill from the heat" },
  synonyms: {
    ko: [
      "더위 먹었어요",
      "열사병",
      "일사병",
      "열탈진",
      "땡볕에서 일하다 어지러워요",
      "폭염에 쓰러졌어요",
      "사우나 후 어지러워요",
      "더워서 메스꺼워요",
      "더운 차 안에 있었어요",
    ],
    en: [
      "heat exhaustion",
      "heatstroke",
      "sunstroke",
      "overheated",
      "dizzy in the heat",
      "collapsed in hot weather",
      "sick after a sauna",
      "left in a hot car",
    ],
  },
  departments: ["internalMedicine", "emergency", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "heat-illness",
  relatedIds: ["dehydration", "sunburn", "muscle-cramp"],
  seekCareIf: [
    {
      ko: "말이나 행동이 이상해지거나 쓰러져요 (119)",
      en: "Speech or behaviour turns odd, or there is a collapse (119)",
    },
    {
      ko: "토하거나, 30분 동안 식혀도 나아지지 않아요 (응급실)",
      en: "Vomiting starts, or 30 minutes of cooling does not help (ER)",
    },
  ],
  questionSet: {
    id: "heat-exhaustion",
    questions: [
      anyOf(
        "danger",
        "시원한 곳에서 몸을 식히며 답해 주세요. 해당하는 것이 있나요?",
        "Start cooling in the shade as you answer. Do any apply?",
        [
          sign.unresponsive,
          redFlag(
            "confused",
            "더위에 있다가 말이나 행동이 이상하거나 비틀거려요",
            "Confused, slurring or staggering after being in the heat",
          ),
          redFlag(
            "very-hot",
            "체온이 40 °C 이상이거나, 몸이 몹시 뜨거운데 땀이 안 나요",
            "40 °C (104 °F) or more, or burning hot with no sweat",
          ),
          redFlag(
            "collapsed",
            "더위에 경련을 했거나 쓰러져 일어나지 못해요",
            "A seizure in the heat, or collapsed and unable to get up",
          ),
          sign.fightingForBreath,
          sign.heartAttackSigns,
          redFlag("hot-car", "아이가 뜨거운 차 안에 갇혀 있었어요", "A child was shut in a hot car"),
        ],
      ),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "not-recovering",
          "30분 동안 식히고 물을 마셔도 나아지지 않아요",
          "No better after 30 minutes of cooling and drinks",
        ),
        needsEr("vomiting", "토해서 물을 마실 수 없어요", "Vomiting, and unable to keep water down"),
        needsEr("fainted", "더위에 잠깐 정신을 잃었어요", "Briefly passed out in the heat"),
        needsEr("still-hot", "몸을 식혀도 체온이 39 °C 이상이에요", "Still 39 °C (102.2 °F) or more after cooling"),
        needsEr("no-urine", "8시간 넘게 소변이 안 나와요", "No urine for over 8 hours"),
        colaUrine,
      ]),
      anyOf("pattern", "그 밖에 해당하는 것이 있나요?", "Does anything else here apply?", [
        needsDoctor(
          "vulnerable",
          "더위 먹은 사람이 아기, 임신부, 65세 이상이에요",
          "The heat has affected a baby, a pregnant person, or someone 65 or over",
        ),
        needsDoctor(
          "illness",
          "심장병, 콩팥병, 당뇨가 있거나 이뇨제, 정신과 약을 먹어요",
          "Heart or kidney disease, diabetes, or taking water pills or psychiatric medicine",
        ),
        needsDoctor(
          "lasting",
          "다음 날까지 기운이 없거나 어지럽거나 열이 나요",
          "Weakness, dizziness or fever has lasted into the next day",
        ),
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, lastUrine, vomitedSince, heartOrLungDisease],
  },
};
