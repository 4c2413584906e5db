import { anyOf, needsDoctor, onlyFor, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { breathlessAtRest, chestInfectionInOldAge } from "../chest/blocks";
import { veryIllChildSigns } from "../children/blocks";
import { climbingWeakness } from "../head/blocks";
import {
  afterNewMedicine,
  began,
  colaUrine,
  dailyMedicines,
  feverAfterOutdoors,
  feverAfterTravel,
  feverAroundBirth,
  feverOnChemotherapy,
  feverOverThreeDays,
  feverWhenVulnerable,
  feverWithBadThroat,
  feverWithHotJoint,
  feverWithSkinChange,
  kidneyInfectionSigns,
  lastUrine,
  lockedJawAndSpasms,
  suddenFluSigns,
  temperature,
} from "./blocks";

export const bodyAches: SymptomEntry = {
  id: "body-aches",
  name: { ko: "몸살·근육통", en: "Body aches" },
  synonyms: {
    ko: [
      "몸살이 났어요",
      "온몸이 쑤셔요",
      "삭신이 쑤셔요",
      "근육통",
      "두들겨 맞은 것 같아요",
      "온몸이 욱신거려요",
      "알이 배겼어요",
      "몸이 찌뿌둥해요",
    ],
    en: [
      "aching all over",
      "muscle aches",
      "sore muscles",
      "everything hurts",
      "achy",
      "myalgia",
      "sore after a workout",
      "stiff and sore all over",
      "feel like I was hit by a truck",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "tiredness",
  relatedIds: ["fever", "common-cold", "joint-pain"],
  seekCareIf: [
    {
      ko: "정신이 흐려지거나, 숨이 차거나, 힘이 점점 빠져요 (119)",
      en: "There is confusion, breathlessness or growing weakness (119)",
    },
    { ko: "소변이 콜라색이거나 크게 줄어요", en: "Urine turns cola-coloured, or there is much less" },
    { ko: "열이 3일 넘게 나거나 통증이 일주일 넘게 가요", en: "Fever lasts over 3 days, or the aches over a week" },
  ],
  questionSet: {
    id: "body-aches",
    questions: [
      anyOf("danger", "몸살과 함께 이런 증상이 있나요?", "With the aches, are there any of these?", [
        sign.fightingForBreath,
        sign.heartAttackSigns,
        sign.sepsisSigns,
        sign.feverWithStiffNeck,
        sign.nonFadingRash,
        lockedJawAndSpasms,
        climbingWeakness,
      ]),
      who,
      veryIllChildSigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        feverOnChemotherapy,
        colaUrine,
        feverAfterTravel,
        feverAfterOutdoors,
        feverWithHotJoint,
        kidneyInfectionSigns,
        breathlessAtRest,
      ]),
      onlyFor(
        ["infant", "child", "adult", "older"],
        anyOf("fever", "열이 난다면, 이런 경우인가요?", "If there is a fever, does any of these describe it?", [
          chestInfectionInOldAge,
          feverAroundBirth,
          suddenFluSigns,
          feverOverThreeDays,
          feverWhenVulnerable,
          feverWithBadThroat,
          feverWithSkinChange,
        ]),
      ),
      anyOf("pattern", "통증이 이런 양상인가요?", "Do the aches follow any of these patterns?", [
        needsDoctor(
          "weak",
          "근육에 힘이 없어 계단을 오르거나 팔을 들기 어려워요",
          "Muscles too weak to climb stairs or raise the arms",
        ),
        needsDoctor(
          "morning-stiffness",
          "아침마다 한 시간 가까이 뻣뻣하거나 관절이 부어요",
          "Stiff for most of an hour every morning, or swollen joints",
        ),
        afterNewMedicine,
        needsDoctor("lasting", "온몸 통증이 일주일 넘게 낫지 않아요", "Aches that are no better after a week"),
        weighs(
          10,
          "needs-relief",
          "쉬어도 쑤셔서 진통제가 필요해요",
          "Sore enough, even with rest, to need a painkiller",
        ),
      ]),
    ],
    erBranch: [worseningNow, lastUrine, temperature, fitToTravel, dailyMedicines],
    doctorBranch: [began, medicineTried],
  },
};
