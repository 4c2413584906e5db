import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { whenItHappened } from "../injuries/blocks";
import { heartOrLungDisease, vomitedSince } from "./blocks";

export const drowning: SymptomEntry = {
  id: "drowning",
  name: { ko: "물에 빠짐", en: "Drowning or nearly drowning" },
  synonyms: {
    ko: [
      "물에 빠졌어요",
      "익수",
      "익사할 뻔했어요",
      "물에서 건졌어요",
      "욕조에 빠졌어요",
      "수영하다 물을 먹었어요",
      "물놀이 후 기침해요",
      "파도에 휩쓸렸어요",
      "마른 익사",
    ],
    en: [
      "nearly drowned",
      "pulled from the water",
      "went under water",
      "fell in the pool",
      "slipped under in the bath",
      "inhaled water",
      "coughing after swimming",
      "dry drowning",
      "swept out to sea",
    ],
  },
  departments: ["emergency", "internalMedicine", "paediatrics"],
  pharmacySuitable: false,
  firstAidId: "drowning",
  relatedIds: ["unresponsive", "shortness-of-breath", "cold-injury"],
  seekCareIf: [
    {
      ko: "숨이 가쁘거나 입술이 파랗거나 자꾸 졸려 해요 (119)",
      en: "Breathing turns fast, the lips blue, or drowsiness starts (119)",
    },
    {
      ko: "8시간 안에 기침이 계속되거나 토해요 (응급실)",
      en: "Coughing persists or vomiting starts within 8 hours (ER)",
    },
  ],
  questionSet: {
    id: "drowning",
    questions: [
      anyOf(
        "danger",
        "직접 물에 뛰어들지 마세요. 해당하는 것이 있나요?",
        "Do not go into the water yourself. Do any of these apply?",
        [
          redFlag("in-water", "아직 물속에 있거나 보이지 않아요", "Still in the water, or missing"),
          redFlag(
            "unresponsive",
            "물에서 건졌는데 반응이 없거나 숨을 제대로 안 쉬어요",
            "Out of the water, but not responding or not breathing normally",
          ),
          redFlag(
            "revived",
            "정신을 잃었거나 인공호흡을 받고 깨어났어요",
            "Awake now, but had passed out or needed rescue breaths",
            "waiting-for-help",
          ),
          redFlag(
            "breathless",
            "숨이 가쁘거나 입술이 파랗거나 입에 거품이 나요",
            "Fast or hard breathing, blue lips, or froth at the mouth",
            "breathing-trouble",
          ),
          sign.newConfusion,
          redFlag(
            "dive",
            "다이빙한 뒤 목이 아프거나 팔다리에 힘이 없어요",
            "Neck pain or weak limbs after a dive",
            "spine-injury",
          ),
          redFlag(
            "very-cold",
            "찬물에서 나온 뒤 몸이 얼음처럼 차요",
            "Ice cold after being in cold water",
            "cold-injury",
          ),
        ],
      ),
      who,
      anyOf(
        "urgent",
        "물에서 나온 뒤 이런 경우에 해당하나요?",
        "Since leaving the water, does any of these describe it?",
        [
          redFlag(
            "self-harm",
            "스스로를 해치려고 일부러 물에 들어갔어요",
            "Went into the water on purpose, to self-harm",
            "suicidal-thoughts",
          ),
          needsEr(
            "coughing",
            "물에서 나온 뒤 기침이 멎지 않거나 가슴이 아파요",
            "Coughing has not stopped, or the chest hurts, since leaving the water",
            "breathing-trouble",
          ),
          needsEr(
            "rescued",
            "물속에 가라앉아 구조됐거나 얼마나 잠겨 있었는지 몰라요",
            "Had to be pulled from under the water, or was under for an unknown time",
            "waiting-for-help",
          ),
          needsEr(
            "not-right",
            "물에 빠진 뒤 토하거나 평소와 달리 처져요",
            "Vomiting, or unusually tired, since going under",
            "waiting-for-help",
          ),
          needsEr("baby", "돌 전 아기가 물에 잠겼어요", "A baby under 1 year went under the water", "waiting-for-help"),
          needsDoctor(
            "later-fever",
            "하루 이틀 뒤 열이나 가래가 생겼어요",
            "Fever or phlegm began a day or two after going under",
            "cough",
          ),
        ],
      ),
    ],
    erBranch: [worseningNow, fitToTravel, whenItHappened, vomitedSince, heartOrLungDisease],
  },
};
