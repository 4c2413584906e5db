import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { blockedBowel, lastStool, suddenTesticlePain, vomitLook } from "./blocks";

export const groinLump: SymptomEntry = {
  id: "groin-lump",
  name: { ko: "사타구니·배꼽의 혹", en: "Lump in the groin or navel" },
  synonyms: {
    ko: [
      "탈장",
      "서혜부 탈장",
      "사타구니가 불룩해요",
      "사타구니에 혹이 만져져요",
      "배꼽이 튀어나왔어요",
      "가래톳",
      "힘주면 뭐가 튀어나와요",
      "사타구니 멍울",
    ],
    en: [
      "hernia",
      "inguinal hernia",
      "bulge in the groin",
      "groin swelling",
      "belly button sticking out",
      "umbilical hernia",
      "lump that pops out when coughing",
      "bulge after lifting",
    ],
  },
  departments: ["surgery", "paediatrics"],
  pharmacySuitable: false,
  firstAidId: "groin-or-testicle",
  relatedIds: ["testicle-pain", "swollen-glands", "abdominal-pain"],
  seekCareIf: [
    { ko: "혹이 단단하고 아프면서 토해요 (119)", en: "The lump turns hard and painful, with vomiting (119)" },
    { ko: "누워도 들어가지 않거나 점점 커져요", en: "It no longer goes back on lying down, or keeps growing" },
  ],
  questionSet: {
    id: "groin-lump",
    questions: [
      anyOf("danger", "혹과 함께 이런 증상이 있나요?", "With the lump, are there any of these?", [
        sign.shockSigns,
        sign.suddenSevereBellyPain,
        suddenTesticlePain,
        sign.sepsisSigns,
        redFlag(
          "strangled",
          "혹이 단단하고 아프면서 토하거나 혹이 검붉게 변했어요",
          "A hard, painful lump with vomiting, or one that has turned dark",
          "waiting-for-help",
        ),
        redFlag("pulsing", "혹에서 맥이 뛰고 빠르게 커져요", "The lump pulses and is growing fast", "waiting-for-help"),
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "stuck",
          "들어가던 혹이 누워도 들어가지 않아요",
          "A bulge that used to go back now stays out, even lying down",
        ),
        needsEr(
          "painful",
          "혹이 갑자기 생겨 계속 아프거나, 아기가 달래지지 않아요",
          "A sudden bulge with constant pain, or in a baby who cannot be soothed",
        ),
        blockedBowel,
      ]),
      anyOf("kind", "혹이 어떤가요?", "What is the lump like?", [
        needsDoctor(
          "comes-and-goes",
          "서거나 힘주면 나오고 누우면 들어가요",
          "It bulges on standing or straining and goes back on lying down",
        ),
        needsDoctor(
          "inflamed",
          "혹이 빨갛고 뜨겁거나 열이 나요",
          "The lump is red and hot, or there is fever",
          "skin-infection",
        ),
        needsDoctor("genital", "생식기에 헌 곳이나 분비물도 있어요", "There is also a genital sore or discharge"),
        needsDoctor(
          "lasting",
          "혹이 콩알보다 크거나, 딱딱하거나, 2주 넘게 있어요",
          "The lump is bigger than a bean, hard, or there for over 2 weeks",
        ),
      ]),
    ],
    erBranch: [worseningNow, vomitLook, fitToTravel, lastStool, lastMeal],
  },
};
