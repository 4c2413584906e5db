import { anyOf, needsDoctor, needsEr, onlyFor, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { UNDER_18 } from "../../patient";
import { coughAfterChoking, inhalerNotWorking, lastingCough, lowOxygen, noisyBreathIn } from "../chest/blocks";
import { feverOnChemotherapy, feverOverThreeDays, lastUrine, temperature } from "../whole-body/blocks";
import {
  alertness,
  barkingCough,
  childBreathing,
  childEarSigns,
  driedOutChild,
  drinkingLess,
  feverLateInCold,
  highFeverUnderSixMonths,
  swallowedBatteryOrMagnet,
  whichChild,
  whoopingCough,
} from "./blocks";

const urgent = onlyFor(
  UNDER_18,
  anyOf("child-urgent", "아이의 기침이 이런가요?", "Do any of these describe the child's cough?", [
    redFlag(
      "pauses",
      "기침하다가 숨을 멈추거나 얼굴이 파래져요",
      "Stops breathing or turns blue in a coughing fit",
      "breathing-trouble",
    ),
    inhalerNotWorking,
    lowOxygen,
    feverOnChemotherapy,
    coughAfterChoking,
    needsEr(
      "fast-breathing",
      "울지 않고 가만히 있을 때도 숨을 헐떡이거나 콧구멍을 벌렁거려요",
      "Panting or flaring the nostrils even when calm and still",
      "breathing-trouble",
    ),
    driedOutChild,
  ]),
);

const sound = onlyFor(
  ["infant", "child"],
  anyOf("child-sound", "기침이나 숨소리가 이런가요?", "Does the cough or breathing sound like any of these?", [
    needsDoctor(
      "wheeze",
      "숨을 내쉴 때 가슴에서 쌕쌕 소리가 나요",
      "A wheeze from the chest on breathing out",
      "child-cough",
    ),
    barkingCough,
    whoopingCough,
    needsDoctor("blood", "기침에 피가 묻어 나와요", "Streaks of blood in the cough", "child-cough"),
    { ...lastingCough, firstAidId: "child-cough" },
  ]),
);

const alongside = onlyFor(
  ["infant", "child"],
  anyOf(
    "child-alongside",
    "기침과 함께 아이에게 이런 증상이 있나요?",
    "With the cough, does the child have any of these?",
    [
      highFeverUnderSixMonths,
      needsDoctor(
        "high-fever",
        "기침과 함께 39 °C 이상 열이 나요",
        "A cough with a fever of 39 °C (102.2 °F) or more",
        "child-fever",
      ),
      feverOverThreeDays,
      feverLateInCold,
      drinkingLess,
      childEarSigns,
      needsDoctor(
        "fragile",
        "기침하는 아이가 미숙아로 태어난 아기이거나 심장, 폐 질환이 있어요",
        "A cough in a baby born early, or a child with heart or lung disease",
        "child-cough",
      ),
    ],
  ),
);

/** Also asked from "cough", so a child gets the same answer wherever the parent starts. */
export const childCoughQuestions = [urgent, sound, alongside];

export const childCough: SymptomEntry = {
  id: "child-cough",
  name: { ko: "아이 기침", en: "Cough in a child" },
  synonyms: {
    ko: [
      "아이가 기침을 해요",
      "아기 기침",
      "애가 콜록거려요",
      "컹컹 기침",
      "크룹",
      "아기 가래 소리",
      "모세기관지염",
      "아기가 그렁그렁해요",
      "아이 감기",
      "아기 코감기",
    ],
    en: [
      "my child is coughing",
      "baby cough",
      "toddler cough",
      "barking cough",
      "croup",
      "bronchiolitis",
      "RSV",
      "baby has a cold",
      "kid coughing at night",
      "chesty baby",
    ],
  },
  departments: ["paediatrics", "ent"],
  pharmacySuitable: false,
  firstAidId: "child-cough",
  relatedIds: ["child-fever", "wheezing", "choking"],
  seekCareIf: [
    {
      ko: "숨 쉴 때 가슴이 쑥 들어가거나, 쇳소리가 나거나, 입술이 파래요 (119)",
      en: "The chest pulls in, breathing in is harsh, or the lips turn blue (119)",
    },
    {
      ko: "숨이 빨라지거나 평소의 절반도 못 마셔요",
      en: "Breathing gets fast, or the child drinks under half the usual amount",
    },
    { ko: "열이 3일 넘게 나거나 기침이 3주 넘게 가요", en: "Fever lasts over 3 days, or the cough over 3 weeks" },
  ],
  questionSet: {
    id: "child-cough",
    questions: [
      anyOf("danger", "기침하는 아이에게 이런 모습이 있나요?", "Does the coughing child have any of these?", [
        sign.floppyChild,
        sign.childWorkingToBreathe,
        sign.paleOrBlueChild,
        sign.fightingForBreath,
        noisyBreathIn,
        sign.droolingMuffledVoice,
        sign.swollenAirway,
      ]),
      whichChild,
      onlyFor(
        UNDER_18,
        anyOf("other-danger", "이런 증상도 있나요?", "Are there any of these as well?", [
          sign.hadSeizure,
          sign.nonFadingRash,
          sign.feverWithStiffNeck,
          sign.sepsisSigns,
          sign.abnormalCryOrFontanelle,
          sign.coughedUpBlood,
          swallowedBatteryOrMagnet,
        ]),
      ),
      ...childCoughQuestions,
    ],
    erBranch: [alertness, childBreathing, temperature, lastUrine, fitToTravel],
  },
};
