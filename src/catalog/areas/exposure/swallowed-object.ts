import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { chokingBaby } from "../chest/blocks";
import { whenItHappened } from "../injuries/blocks";
import { vomitedSince } from "./blocks";

export const swallowedObject: SymptomEntry = {
  id: "swallowed-object",
  name: { ko: "이물질을 삼킴", en: "Swallowed an object" },
  synonyms: {
    ko: [
      "동전을 삼켰어요",
      "건전지를 삼켰어요",
      "자석을 삼켰어요",
      "장난감을 삼켰어요",
      "구슬을 삼켰어요",
      "아이가 뭘 삼켰어요",
      "틀니를 삼켰어요",
      "씨를 삼켰어요",
      "개구리알 장난감을 먹었어요",
      "껌을 삼켰어요",
    ],
    en: [
      "swallowed a coin",
      "swallowed a button battery",
      "swallowed magnets",
      "swallowed a toy",
      "swallowed a marble",
      "swallowed a pin",
      "swallowed water beads",
      "swallowed a fruit stone",
      "swallowed gum",
    ],
  },
  departments: ["emergency", "internalMedicine", "paediatrics"],
  pharmacySuitable: false,
  firstAidId: "swallowed-object",
  relatedIds: ["choking", "bone-in-throat", "poisoning"],
  seekCareIf: [
    {
      ko: "숨이 차거나 침을 흘리며 못 삼켜요 (119)",
      en: "Breathing gets hard, or there is drooling and no swallowing (119)",
    },
    {
      ko: "토하거나 배가 아프거나 변에 피가 섞여요 (응급실)",
      en: "Vomiting, belly pain or blood in the stool appears (ER)",
    },
  ],
  questionSet: {
    id: "swallowed-object",
    questions: [
      anyOf("danger", "삼킨 뒤 해당하는 것이 있나요?", "Since it was swallowed, do any of these apply?", [
        sign.unresponsive,
        { ...chokingBaby, id: "choking-baby" },
        redFlag(
          "choking",
          "목이 막혀 말하거나 숨 쉴 수 없어요",
          "Choking, and unable to speak or breathe",
          "choking-adult",
        ),
        redFlag("self-harm", "스스로를 해치려고 일부러 삼켰어요", "It was swallowed on purpose, to self-harm"),
        redFlag(
          "battery-or-magnet",
          "건전지나 자석을 삼켰거나 삼켰을 수도 있어요",
          "A battery or magnet was, or may have been, swallowed",
        ),
        redFlag(
          "stuck",
          "침을 흘리며 못 삼키거나 숨소리가 거칠어요",
          "Drooling and unable to swallow, or noisy breathing",
        ),
        sign.vomitedBlood,
      ]),
      who,
      anyOf("urgent", "삼킨 뒤 이런 증상이 있나요?", "Have any of these begun since?", [
        sign.suddenSevereBellyPain,
        needsEr(
          "lodged",
          "목이나 가슴에 걸린 느낌이 있거나 먹으려 하지 않아요",
          "It feels stuck in the throat or chest, or food is refused",
        ),
        needsEr(
          "coughing",
          "삼킨 뒤 기침이나 쌕쌕거림이 계속돼요",
          "Coughing or wheezing has gone on since swallowing it",
        ),
        needsEr(
          "gut-signs",
          "삼킨 뒤 토하거나 배가 아프거나 열이 나요",
          "Vomiting, belly pain or fever since swallowing it",
        ),
        needsEr("bloody-stool", "변이 검거나 피가 섞여 나와요", "Black or bloody stool"),
      ]),
      ask("object", "어떤 물건이었나요?", "What kind of object was it?", [
        needsEr(
          "sharp",
          "바늘, 이쑤시개, 유리, 약 포장처럼 날카로운 것을 삼켰어요",
          "Something sharp was swallowed, such as a pin, toothpick, glass or pill packet",
        ),
        needsEr(
          "large",
          "2.5 cm보다 크거나 물에 불어나는 것을 삼켰어요",
          "Something over 2.5 cm (1 inch), or that swells in water, was swallowed",
        ),
        needsEr("coin-small-child", "5세 미만 아이가 동전을 삼켰어요", "A child under 5 swallowed a coin"),
        needsDoctor("metal", "동전이나 작은 금속을 삼켰어요", "A coin or small piece of metal was swallowed"),
        answer(
          "small-and-smooth",
          "씨, 껌, 작은 플라스틱처럼 작고 매끈한 것이에요",
          "Something small and smooth, such as a pip, gum or a plastic bead",
        ),
        notSure(needsEr("unknown", "무엇을 삼켰는지 몰라요", "What was swallowed is unknown")),
      ]),
    ],
    erBranch: [worseningNow, vomitedSince, fitToTravel, whenItHappened, lastMeal],
  },
};
