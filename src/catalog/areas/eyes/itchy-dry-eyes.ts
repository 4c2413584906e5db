import { answer, anyOf, ask, needsDoctor, onlyFor, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { blistersNearEye } from "../skin/blocks";
import {
  chemicalSplash,
  contactLenses,
  eyeHistory,
  infectionBehindEye,
  lensWearer,
  lightHurts,
  painWithWorseSight,
  sightNow,
  spotOnCornea,
  whichEye,
} from "./blocks";

export const itchyDryEyes: SymptomEntry = {
  id: "itchy-dry-eyes",
  name: { ko: "눈 가려움·건조", en: "Itchy or dry eyes" },
  synonyms: {
    ko: [
      "눈이 가려워요",
      "눈이 뻑뻑해요",
      "안구건조증",
      "눈이 시려요",
      "눈 알레르기",
      "눈이 간질간질해요",
      "눈물이 자꾸 나요",
      "눈이 피로해요",
      "꽃가루 때문에 눈을 비벼요",
    ],
    en: [
      "dry eyes",
      "eyes itch",
      "gritty eyes",
      "watery eyes",
      "eye allergy",
      "hay fever eyes",
      "tired eyes from screens",
      "burning eyes",
      "allergic conjunctivitis",
    ],
  },
  departments: ["ophthalmology"],
  pharmacySuitable: true,
  firstAidId: "sore-eye",
  relatedIds: ["red-eye", "runny-stuffy-nose", "stye"],
  seekCareIf: [
    { ko: "입술이나 목이 붓거나 숨이 차요 (119)", en: "The lips or throat swell, or breathing is hard (119)" },
    { ko: "눈이 아프거나 잘 안 보여요", en: "The eye hurts, or sight worsens" },
    { ko: "안약을 2주 써도 낫지 않아요", en: "Two weeks of eye drops have not helped" },
  ],
  questionSet: {
    id: "itchy-dry-eyes",
    questions: [
      anyOf("danger", "눈 증상과 함께 이런 증상이 있나요?", "With the itch or dryness, are there any of these?", [
        sign.swollenAirway,
        sign.fightingForBreath,
        sign.suddenSightLoss,
        chemicalSplash,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        painWithWorseSight,
        infectionBehindEye,
        spotOnCornea,
      ]),
      anyOf("also", "이런 증상도 함께 있나요?", "Does it come with any of these?", [
        blistersNearEye,
        lightHurts,
        lensWearer,
        needsDoctor(
          "lid",
          "눈이 다 감기지 않거나 앞으로 나와 보여요",
          "An eye will not close fully, or seems to bulge",
        ),
        needsDoctor("dry-mouth", "입도 몹시 마르고 관절이 아파요", "A very dry mouth and aching joints as well"),
        needsDoctor("no-relief", "안약을 2주 써도 낫지 않아요", "Two weeks of eye drops have not helped"),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("relief", "눈을 쉬거나 찬 수건을 대면 어떤가요?", "How is it after resting the eyes or a cool cloth?", [
          weighs(10, "stays", "쉬어도 눈이 가렵거나 뻑뻑해요", "The eyes stay itchy or dry after rest"),
          answer("eases", "나아져요", "It eases"),
        ]),
      ),
    ],
    erBranch: [sightNow, fitToTravel, whichEye, contactLenses, eyeHistory],
    doctorBranch: [whichEye, eyeHistory],
  },
};
