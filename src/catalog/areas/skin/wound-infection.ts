import { anyOf, needsDoctor, needsEr, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy, tetanusShot, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { deepInfection, hotJointWithFever, lockjaw, racingRedness } from "../back-limbs/blocks";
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
} from "./blocks";

export const woundInfection: SymptomEntry = {
  id: "wound-infection",
  name: { ko: "상처 감염", en: "A wound that may be infected" },
  synonyms: {
    ko: [
      "상처가 곪았어요",
      "상처가 덧났어요",
      "상처에서 고름이 나요",
      "상처에서 진물이 나요",
      "꿰맨 곳이 부었어요",
      "상처가 안 아물어요",
      "상처에서 냄새가 나요",
      "피어싱 염증",
      "파상풍",
      "욕창",
    ],
    en: [
      "infected cut",
      "pus from a wound",
      "wound not healing",
      "oozing wound",
      "infected stitches",
      "smelly wound",
      "infected piercing",
      "festering sore",
      "tetanus",
      "bedsore",
    ],
  },
  departments: ["surgery", "dermatology", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "wound-watch",
  relatedIds: ["red-swollen-skin", "after-surgery-problem", "cut"],
  seekCareIf: [
    {
      ko: "정신이 흐려지거나 턱이 굳거나 피부가 검게 변해요 (119)",
      en: "Confusion starts, the jaw stiffens, or the skin darkens (119)",
    },
    { ko: "고름이 나거나 붉은 기가 번지거나 열이 나요", en: "Pus appears, the redness spreads, or a fever starts" },
  ],
  questionSet: {
    id: "wound-infection",
    questions: [
      anyOf("danger", "상처와 함께 이런 증상이 있나요?", "With the wound, are there any of these?", [
        sign.sepsisSigns,
        sign.shockSigns,
        lockjaw,
        deepInfection,
        toxicShock,
        sign.unstoppableBleeding,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        feverOnChemotherapy,
        racingRedness,
        infectionAtRisk,
        hotJointWithFever,
        infectionAroundEye,
        needsEr(
          "deep-opening",
          "수술 상처가 깊게 벌어졌거나 뼈, 힘줄이 보여요",
          "A surgical wound has split deeply, or bone or tendon shows",
        ),
        needsEr(
          "stiff-hand",
          "손의 상처가 부어 손가락을 펼 수 없어요",
          "A hand wound is so swollen that the fingers will not straighten",
          "waiting-for-help",
        ),
      ]),
      newbornSkin,
      anyOf("pattern", "상처가 이런 상태인가요?", "Are any of these true of the wound?", [
        needsDoctor(
          "pus",
          "상처에서 고름이 나오거나 나쁜 냄새가 나요",
          "The wound has pus or a bad smell",
          "skin-infection",
        ),
        needsDoctor(
          "spreading",
          "붉은 기가 상처 둘레로 1 cm 넘게 번졌어요",
          "Redness reaches over 1 cm (½ inch) beyond the wound",
          "skin-infection",
        ),
        redStreak,
        feverishInfection,
        needsDoctor(
          "more-painful",
          "다친 지 2일이 지났는데 더 붓고 아파요",
          "It is more swollen and painful after the first 2 days",
        ),
        needsDoctor(
          "not-healing",
          "상처가 다시 벌어졌거나 2주가 지나도 아물지 않아요",
          "It has reopened, or has not healed in 2 weeks",
        ),
        slowToHeal,
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, patchSize, tetanusShot, medicineAllergy],
  },
};
