import { anyOf, needsDoctor, onlyFor, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { UNDER_18 } from "../../patient";
import { childCoughQuestions } from "../children/child-cough";
import {
  feverAfterTravel,
  feverOnChemotherapy,
  feverOverThreeDays,
  feverWhenVulnerable,
  longTermIllness,
  temperature,
} from "../whole-body/blocks";
import {
  betterThenWorse,
  breathlessAfterLyingUp,
  breathlessAtRest,
  breathlessOnFewSteps,
  breathlessOnWalking,
  breathlessWithSwollenLeg,
  cannotLieFlat,
  chestInfectionInOldAge,
  coughAfterChoking,
  crushingPainBetweenCoughs,
  inhalerNotWorking,
  lastingCough,
  lowOxygen,
  lungDiseaseFlare,
  noisyBreathIn,
  painOnBreathing,
  phlegm,
  suddenOneSidedPain,
} from "./blocks";

export const cough: SymptomEntry = {
  id: "cough",
  name: { ko: "기침·가래", en: "Cough" },
  synonyms: {
    ko: [
      "기침이 나요",
      "가래가 끓어요",
      "마른기침",
      "콜록콜록",
      "기침이 안 멈춰요",
      "누런 가래",
      "기관지염",
      "폐렴",
      "잔기침",
      "밤에 기침이 심해요",
      "백일해",
    ],
    en: [
      "coughing",
      "dry cough",
      "chesty cough",
      "bringing up phlegm",
      "coughing up mucus",
      "tickly cough",
      "hacking cough",
      "bronchitis",
      "chest infection",
      "pneumonia",
      "whooping cough",
    ],
  },
  departments: ["internalMedicine", "ent", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "cough",
  relatedIds: ["common-cold", "shortness-of-breath", "child-cough"],
  seekCareIf: [
    {
      ko: "숨이 차서 말하기 어렵거나 피를 많이 뱉어요 (119)",
      en: "Breathing makes it hard to talk, or more than streaks of blood come up (119)",
    },
    {
      ko: "열이 3일 넘게 나거나, 숨이 차거나, 숨 쉴 때 가슴이 아파요",
      en: "Fever lasts over 3 days, or breathing becomes short or painful",
    },
    { ko: "기침이 3주 넘게 가거나 체중이 줄어요", en: "The cough lasts over 3 weeks, or weight is falling" },
  ],
  questionSet: {
    id: "cough",
    questions: [
      anyOf("danger", "기침과 함께 이런 증상이 있나요?", "With the cough, are there any of these?", [
        sign.fightingForBreath,
        sign.swollenAirway,
        noisyBreathIn,
        sign.droolingMuffledVoice,
        sign.coughedUpBlood,
        crushingPainBetweenCoughs,
        sign.sepsisSigns,
      ]),
      who,
      onlyFor(
        UNDER_18,
        anyOf("very-ill-child", "기침하는 아이에게 이런 모습이 있나요?", "Does the coughing child have any of these?", [
          sign.hadSeizure,
          sign.floppyChild,
          sign.childWorkingToBreathe,
          sign.paleOrBlueChild,
          sign.nonFadingRash,
          sign.feverWithStiffNeck,
          sign.abnormalCryOrFontanelle,
        ]),
      ),
      ...childCoughQuestions,
      onlyFor(
        ["adult", "older"],
        anyOf("breathing", "숨쉬기가 이런가요?", "Is the breathing like any of these?", [
          inhalerNotWorking,
          lowOxygen,
          cannotLieFlat,
          suddenOneSidedPain,
          breathlessWithSwollenLeg,
          breathlessAfterLyingUp,
        ]),
      ),
      onlyFor(
        ["adult", "older"],
        anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
          sign.newConfusion,
          feverOnChemotherapy,
          breathlessAtRest,
          breathlessOnFewSteps,
          chestInfectionInOldAge,
          coughAfterChoking,
          feverAfterTravel,
        ]),
      ),
      onlyFor(
        ["adult", "older"],
        anyOf("alongside", "이런 증상도 있나요?", "Are there also any of these?", [
          lungDiseaseFlare,
          breathlessOnWalking,
          painOnBreathing,
          feverOverThreeDays,
          feverWhenVulnerable,
          needsDoctor(
            "high-fever",
            "기침과 함께 오늘 38.5 °C 이상 열이 나거나 몸이 덜덜 떨려요",
            "A cough with a fever of 38.5 °C (101.3 °F) or more today, or shaking chills",
          ),
        ]),
      ),
      onlyFor(
        ["adult", "older"],
        anyOf("course", "기침이 이렇게 진행되고 있나요?", "Is the cough going any of these ways?", [
          needsDoctor("blood", "가래에 피가 묻어 나와요", "Streaks of blood in the phlegm"),
          lastingCough,
          needsDoctor(
            "wasting",
            "기침과 함께 체중이 줄거나, 밤에 땀에 젖거나, 결핵 환자와 접촉했어요",
            "A cough with weight loss, drenching night sweats or contact with TB",
          ),
          needsDoctor(
            "whoop",
            "숨 쉴 틈 없이 몰아서 기침하다 '흡' 소리가 나거나 토해요",
            "Long fits of coughing that end in a whoop or vomiting",
          ),
          betterThenWorse,
          weighs(
            10,
            "needs-relief",
            "기침이나 가래를 덜어 줄 약이 필요해요",
            "Something is needed to ease the cough or phlegm",
          ),
        ]),
      ),
    ],
    erBranch: [worseningNow, phlegm, temperature, fitToTravel, longTermIllness],
    doctorBranch: [phlegm, medicineTried],
  },
};
