import { anyOf, needsDoctor, needsEr, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import { preEclampsiaSigns, pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  breathlessAtRest,
  breathlessOnWalking,
  breathlessWithSwollenLeg,
  cannotLieFlat,
  oxygenReading,
} from "../chest/blocks";
import { afterNewMedicine, dailyMedicines, longTermIllness, noUrineAllDay } from "./blocks";

export const generalSwelling: SymptomEntry = {
  id: "general-swelling",
  name: { ko: "몸이 부음", en: "Swelling of the body or face" },
  synonyms: {
    ko: [
      "몸이 부어요",
      "부종",
      "얼굴이 퉁퉁 부었어요",
      "손발이 부어요",
      "온몸이 붓고 체중이 늘었어요",
      "아침에 눈이 부어요",
      "부기가 안 빠져요",
      "반지가 안 빠질 만큼 부었어요",
      "몸이 푸석푸석해요",
    ],
    en: [
      "swollen all over",
      "puffy face",
      "water retention",
      "oedema",
      "edema",
      "fluid build-up",
      "puffy hands and feet",
      "puffy eyes in the morning",
      "sudden weight gain",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "swelling",
  relatedIds: ["leg-swelling", "allergic-reaction", "shortness-of-breath"],
  seekCareIf: [
    { ko: "숨이 차거나 입술, 혀가 부어요 (119)", en: "There is breathlessness, or the lips or tongue swell (119)" },
    {
      ko: "소변이 크게 줄거나 한쪽 다리만 붓고 아파요",
      en: "There is much less urine, or just one leg is swollen and sore",
    },
    {
      ko: "며칠 새 체중이 2 kg 넘게 늘거나 일주일 넘게 부어요",
      en: "Weight rises over 2 kg (4 lb) in days, or swelling lasts over a week",
    },
  ],
  questionSet: {
    id: "general-swelling",
    questions: [
      anyOf("danger", "부기와 함께 이런 증상이 있나요?", "With the swelling, are there any of these?", [
        sign.swollenAirway,
        sign.fightingForBreath,
        cannotLieFlat,
        sign.heartAttackSigns,
        breathlessWithSwollenLeg,
        sign.newConfusion,
        noUrineAllDay,
      ]),
      who,
      pregnancy,
      preEclampsiaSigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        breathlessAtRest,
        needsEr(
          "kidneys",
          "몸이 붓고 소변이 크게 줄었거나 콜라색이에요",
          "Swelling with very little urine, or cola-coloured urine",
          "waiting-for-help",
        ),
        needsEr("dialysis", "투석을 거른 뒤 몸이 부어요", "Swelling after missed dialysis", "waiting-for-help"),
        needsEr(
          "one-limb",
          "한쪽 다리나 팔만 갑자기 붓고 아파요",
          "Just one leg or arm is suddenly swollen and painful",
          "waiting-for-help",
        ),
        needsEr(
          "belly",
          "배에 물이 찬 듯 부풀고 열이 나거나 아파요",
          "A belly swollen with fluid, with fever or pain",
          "waiting-for-help",
        ),
        needsEr(
          "face-and-neck",
          "얼굴과 목이 점점 붓고 목 핏줄이 불거져요",
          "Growing swelling of the face and neck, with bulging neck veins",
          "waiting-for-help",
        ),
        needsEr(
          "face-and-fever",
          "열이 나고 얼굴이나 눈 주위가 빨갛게 부었어요",
          "Fever with red swelling of the face or around an eye",
          "waiting-for-help",
        ),
      ]),
      anyOf("pattern", "부기가 이런 양상인가요?", "Does the swelling follow any of these patterns?", [
        needsDoctor("weight", "며칠 새 체중이 2 kg 넘게 늘었어요", "Weight is up over 2 kg (4 lb) in a few days"),
        needsDoctor(
          "illness",
          "심장, 콩팥, 간 질환이 있는데 더 부어요",
          "More swelling than usual, with heart, kidney or liver disease",
        ),
        breathlessOnWalking,
        needsDoctor("urine-or-eyes", "소변에 거품이 많거나 눈이 노래요", "Very frothy urine, or yellow eyes"),
        needsDoctor(
          "child",
          "아이의 눈두덩이나 다리가 이틀 넘게 부어요",
          "A child's eyelids or legs have been puffy for over 2 days",
        ),
        afterNewMedicine,
        needsDoctor(
          "lasting",
          "부기가 일주일 넘게 가거나 누른 자국이 오래 남아요",
          "Swelling for over a week, or a pressed dent that stays",
        ),
      ]),
    ],
    erBranch: [worseningNow, oxygenReading, fitToTravel, longTermIllness, dailyMedicines],
  },
};
