import { anyOf, needsDoctor, onlyFor, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineTried, worseningNow } from "../../blocks/followUps";
import { pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { breathlessAtRest, chestInfectionInOldAge, painOnBreathing } from "../chest/blocks";
import { veryIllChildSigns } from "../children/blocks";
import { childFeverQuestions } from "../children/child-fever";
import { lowBodyTemperature } from "../exposure/blocks";
import {
  began,
  fastSpreadingSkin,
  feverAfterBirth,
  feverAfterOutdoors,
  feverAfterProcedure,
  feverAfterTravel,
  feverInPregnancy,
  feverOnChemotherapy,
  feverWhenVulnerable,
  feverWithBadThroat,
  feverWithBellyPain,
  feverWithHotJoint,
  feverWithJaundice,
  feverWithSkinChange,
  feverWithUrinePain,
  kidneyInfectionSigns,
  lastUrine,
  rigorsWhenFrail,
  suddenFluSigns,
  temperature,
} from "./blocks";

export const chills: SymptomEntry = {
  id: "chills",
  name: { ko: "오한", en: "Chills" },
  synonyms: {
    ko: [
      "오한이 나요",
      "으슬으슬 추워요",
      "몸이 덜덜 떨리고 추워요",
      "한기가 들어요",
      "오들오들 떨려요",
      "이불을 덮어도 추워요",
      "춥다가 덥다가 해요",
      "이가 딱딱 부딪쳐요",
      "오슬오슬해요",
    ],
    en: [
      "shivering",
      "shivery",
      "rigors",
      "shaking chills",
      "cannot get warm",
      "hot and cold",
      "teeth chattering",
      "the shivers",
      "feeling chilled",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "fever",
  relatedIds: ["fever", "body-aches", "cold-injury"],
  seekCareIf: [
    {
      ko: "정신이 흐려지거나 숨이 가쁘거나 피부가 얼룩덜룩해요 (119)",
      en: "There is confusion, fast breathing or mottled skin (119)",
    },
    {
      ko: "몸을 가눌 수 없게 떨리거나 옆구리, 배가 아파요",
      en: "Shaking cannot be controlled, or the side or belly hurts",
    },
    { ko: "오한이나 열이 3일 넘게 가요", en: "Chills or fever last over 3 days" },
  ],
  questionSet: {
    id: "chills",
    questions: [
      anyOf("danger", "오한과 함께 이런 증상이 있나요?", "With the chills, are there any of these?", [
        sign.fightingForBreath,
        sign.sepsisSigns,
        sign.shockSigns,
        sign.feverWithStiffNeck,
        sign.nonFadingRash,
        feverOnChemotherapy,
        lowBodyTemperature,
      ]),
      who,
      veryIllChildSigns,
      ...childFeverQuestions,
      pregnancy,
      feverInPregnancy,
      feverAfterBirth,
      onlyFor(
        ["adult", "older"],
        anyOf("source", "오한과 함께 이런 문제도 있나요?", "Do the chills come with any of these?", [
          fastSpreadingSkin,
          breathlessAtRest,
          chestInfectionInOldAge,
          kidneyInfectionSigns,
          feverWithBellyPain,
          feverWithJaundice,
          feverWithHotJoint,
        ]),
      ),
      onlyFor(
        ["adult", "older"],
        anyOf("setting", "이런 경우의 오한인가요?", "Do any of these describe the chills?", [
          feverAfterTravel,
          feverAfterOutdoors,
          feverAfterProcedure,
          rigorsWhenFrail,
          feverWhenVulnerable,
          needsDoctor(
            "rigors",
            "이가 부딪칠 만큼 떨리거나 체온이 39.5 °C 이상이에요",
            "Teeth-chattering shakes, or 39.5 °C (103 °F) or more",
          ),
        ]),
      ),
      onlyFor(
        ["adult", "older"],
        anyOf("other-signs", "이런 증상도 있나요?", "Are there also any of these?", [
          suddenFluSigns,
          feverWithBadThroat,
          feverWithUrinePain,
          feverWithSkinChange,
          painOnBreathing,
          needsDoctor(
            "lasting",
            "오한이나 열이 3일 넘게 되풀이돼요",
            "Chills or fever have kept coming for over 3 days",
          ),
          weighs(10, "needs-relief", "으슬으슬하고 쑤셔서 약이 필요해요", "Shivery and achy enough to need a medicine"),
        ]),
      ),
    ],
    erBranch: [worseningNow, temperature, lastUrine, fitToTravel, began],
    doctorBranch: [temperature, medicineTried],
  },
};
