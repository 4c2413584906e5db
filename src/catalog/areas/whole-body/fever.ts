import { anyOf, needsDoctor, onlyFor, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineTried, worseningNow } from "../../blocks/followUps";
import { pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { breathlessAtRest, chestInfectionInOldAge, lowOxygen } from "../chest/blocks";
import { veryIllChildSigns } from "../children/blocks";
import { childFeverQuestions } from "../children/child-fever";
import {
  began,
  cannotKeepFluids,
  fastSpreadingSkin,
  feverAfterBirth,
  feverAfterOutdoors,
  feverAfterProcedure,
  feverAfterTravel,
  feverInPregnancy,
  feverOnChemotherapy,
  feverOverThreeDays,
  feverWhenVulnerable,
  feverWithBadThroat,
  feverWithBellyPain,
  feverWithHeadacheAndGlare,
  feverWithHotJoint,
  feverWithJaundice,
  feverWithSkinChange,
  feverWithUrinePain,
  heatStrokeSigns,
  ketoacidosisSigns,
  kidneyInfectionSigns,
  lastUrine,
  needsFeverMedicine,
  rigorsWhenFrail,
  suddenFluSigns,
  temperature,
} from "./blocks";

export const fever: SymptomEntry = {
  id: "fever",
  name: { ko: "열", en: "Fever" },
  synonyms: {
    ko: [
      "열이 나요",
      "발열",
      "고열",
      "미열",
      "몸이 뜨거워요",
      "몸이 불덩이 같아요",
      "열이 펄펄 끓어요",
      "열이 안 떨어져요",
      "체온이 높아요",
      "이마가 뜨끈해요",
    ],
    en: [
      "high temperature",
      "running a temperature",
      "feverish",
      "burning up",
      "feeling hot",
      "low-grade fever",
      "fever will not go down",
      "pyrexia",
      "fever after travel",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "fever",
  relatedIds: ["chills", "common-cold", "child-fever"],
  seekCareIf: [
    {
      ko: "정신이 흐려지거나, 숨이 차거나, 목이 뻣뻣하거나, 눌러도 안 사라지는 반점이 생겨요 (119)",
      en: "There is confusion, breathlessness, a stiff neck or spots that do not fade when pressed (119)",
    },
    { ko: "물을 못 마시거나 소변이 크게 줄어요", en: "Drinks will not stay down, or there is much less urine" },
    { ko: "열이 3일 넘게 가거나 39.5 °C를 넘어요", en: "The fever lasts over 3 days or passes 39.5 °C (103 °F)" },
  ],
  questionSet: {
    id: "fever",
    questions: [
      anyOf("danger", "열과 함께 이런 증상이 있나요?", "With the fever, are there any of these?", [
        sign.hadSeizure,
        sign.unresponsive,
        sign.fightingForBreath,
        heatStrokeSigns,
        sign.feverWithStiffNeck,
        sign.nonFadingRash,
        sign.sepsisSigns,
      ]),
      who,
      veryIllChildSigns,
      ...childFeverQuestions,
      pregnancy,
      feverInPregnancy,
      feverAfterBirth,
      onlyFor(
        ["adult", "older"],
        anyOf("urgent", "몸 상태가 이런가요?", "Are any of these happening too?", [
          sign.shockSigns,
          feverOnChemotherapy,
          feverWithHeadacheAndGlare,
          sign.droolingMuffledVoice,
          lowOxygen,
          ketoacidosisSigns,
          fastSpreadingSkin,
        ]),
      ),
      onlyFor(
        ["adult", "older"],
        anyOf("source", "열과 함께 이런 문제도 있나요?", "Does the fever come with any of these?", [
          breathlessAtRest,
          chestInfectionInOldAge,
          feverWithBellyPain,
          kidneyInfectionSigns,
          feverWithJaundice,
          feverWithHotJoint,
          cannotKeepFluids,
        ]),
      ),
      onlyFor(
        ["adult", "older"],
        anyOf("setting", "이런 경우의 열인가요?", "Do any of these describe the fever?", [
          feverAfterTravel,
          feverAfterOutdoors,
          feverAfterProcedure,
          rigorsWhenFrail,
          feverWhenVulnerable,
          needsDoctor("high", "체온이 39.5 °C 이상이에요", "A temperature of 39.5 °C (103 °F) or more"),
          feverOverThreeDays,
        ]),
      ),
      onlyFor(
        ["adult", "older"],
        anyOf("other-signs", "이런 증상도 있나요?", "Are there also any of these?", [
          suddenFluSigns,
          feverWithBadThroat,
          feverWithUrinePain,
          needsDoctor(
            "chest",
            "열과 함께 가래 기침이 심해지거나 숨 쉴 때 가슴이 아파요",
            "Fever with a worsening wet cough, or with pain on breathing",
          ),
          feverWithSkinChange,
          needsDoctor(
            "ear-or-face",
            "열과 함께 한쪽 귀나 얼굴, 이가 아파요",
            "Fever with pain in one ear, one side of the face or a tooth",
          ),
          needsFeverMedicine,
        ]),
      ),
    ],
    erBranch: [worseningNow, temperature, lastUrine, fitToTravel, began],
    doctorBranch: [temperature, medicineTried],
  },
};
