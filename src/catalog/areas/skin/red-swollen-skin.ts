import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { deepInfection, hotJointWithFever, lungClotSigns, racingRedness, warmRedPatch } from "../back-limbs/blocks";
import { feverOnChemotherapy } from "../whole-body/blocks";
import {
  feverishInfection,
  infectionAroundEye,
  infectionAtRisk,
  newbornSkin,
  patchSize,
  redStreak,
  slowToHeal,
  toxicShock,
  whenItAppeared,
  yellowCrusts,
} from "./blocks";

export const redSwollenSkin: SymptomEntry = {
  id: "red-swollen-skin",
  name: { ko: "붉게 붓고 뜨거운 피부", en: "Red, hot, swollen skin" },
  synonyms: {
    ko: [
      "봉와직염",
      "피부가 빨갛게 부었어요",
      "피부에 열감이 있어요",
      "벌겋게 붓고 아파요",
      "연조직염",
      "붉은 부위가 번져요",
      "살이 후끈거리고 부었어요",
      "피부 염증",
      "정강이가 빨갛고 뜨거워요",
    ],
    en: [
      "cellulitis",
      "skin infection",
      "spreading redness",
      "skin hot to the touch",
      "red tender patch",
      "inflamed skin",
      "erysipelas",
      "red streak",
      "red warm shin",
    ],
  },
  departments: ["dermatology", "surgery", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "skin-infection",
  relatedIds: ["wound-infection", "boil-or-lump", "leg-swelling"],
  seekCareIf: [
    {
      ko: "통증이 참을 수 없거나 피부가 검게 변하거나 정신이 흐려져요 (119)",
      en: "The pain turns unbearable, the skin darkens, or confusion starts (119)",
    },
    { ko: "붉은 부위가 넓어지거나 열이 나요", en: "The redness widens, or a fever starts" },
  ],
  questionSet: {
    id: "red-swollen-skin",
    questions: [
      anyOf("danger", "붉게 부은 곳과 함께 이런 증상이 있나요?", "With the red skin, are there any of these?", [
        sign.sepsisSigns,
        sign.shockSigns,
        deepInfection,
        redFlag(
          "crackling",
          "부은 곳을 누르면 뽀드득거리거나 검붉은 물집이 생겼어요",
          "The swelling crackles when pressed, or has dark blisters",
          "waiting-for-help",
        ),
        toxicShock,
        sign.swollenAirway,
        lungClotSigns,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        feverOnChemotherapy,
        racingRedness,
        infectionAroundEye,
        infectionAtRisk,
        hotJointWithFever,
        needsEr(
          "whole-leg",
          "피부 한 곳만이 아니라 한쪽 종아리나 다리 전체가 굵게 붓고 속이 아파요",
          "Not just a patch: one whole calf or leg is much bigger and aches deep inside",
          "waiting-for-help",
        ),
        needsEr(
          "vomiting",
          "열이 나고 계속 토해서 약을 먹을 수 없어요",
          "Fever, and vomiting too often to keep medicine down",
          "waiting-for-help",
        ),
      ]),
      newbornSkin,
      anyOf("pattern", "피부가 이런 상태인가요?", "Are any of these true of the skin?", [
        warmRedPatch,
        feverishInfection,
        redStreak,
        yellowCrusts,
        needsDoctor(
          "on-antibiotics",
          "항생제를 2일 먹어도 나아지지 않아요",
          "It is no better after 2 days of antibiotics",
        ),
        needsDoctor(
          "widening",
          "붉은 부위가 날마다 넓어지거나 3일 넘게 그대로예요",
          "The redness widens each day, or has not faded in 3 days",
        ),
        slowToHeal,
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, patchSize, whenItAppeared, medicineAllergy],
  },
};
