import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { blistersNearEye } from "../skin/blocks";
import {
  afterEyeSurgery,
  chemicalSplash,
  contactLenses,
  eyeHistory,
  eyePressureAttack,
  fastFragment,
  infectionBehindEye,
  lensWearer,
  lightHurts,
  painWithWorseSight,
  piercedEye,
  sightNow,
  spotOnCornea,
  templeSigns,
  whichEye,
} from "./blocks";

export const eyePain: SymptomEntry = {
  id: "eye-pain",
  name: { ko: "눈 통증", en: "Eye pain" },
  synonyms: {
    ko: [
      "눈이 아파요",
      "눈알이 빠질 것 같아요",
      "눈이 욱신거려요",
      "안구 통증",
      "눈 뒤가 아파요",
      "눈이 부셔서 못 뜨겠어요",
      "눈이 쑤셔요",
      "안압이 오른 것 같아요",
      "용접하고 눈이 아파요",
    ],
    en: [
      "my eye hurts",
      "sore eyeball",
      "pain behind the eye",
      "aching eye",
      "light hurts my eyes",
      "pressure in the eye",
      "glaucoma",
      "welder's flash",
      "eye strain",
    ],
  },
  departments: ["ophthalmology"],
  pharmacySuitable: false,
  firstAidId: "sore-eye",
  relatedIds: ["red-eye", "eye-foreign-body", "headache"],
  seekCareIf: [
    {
      ko: "갑자기 몹시 아프면서 토하거나 잘 안 보여요 (119)",
      en: "Pain turns sudden and strong, with vomiting or loss of sight (119)",
    },
    { ko: "빨개지거나 붓거나 빛을 보기 힘들어요", en: "The eye reddens or swells, or light is painful" },
    { ko: "쉬어도 하루 넘게 아파요", en: "It hurts for over a day despite rest" },
  ],
  questionSet: {
    id: "eye-pain",
    questions: [
      anyOf("danger", "눈 통증과 함께 이런 증상이 있나요?", "With the eye pain, are there any of these?", [
        sign.suddenSightLoss,
        eyePressureAttack,
        chemicalSplash,
        piercedEye,
        sign.thunderclapHeadache,
        sign.strokeSigns,
        redFlag(
          "pupil",
          "한쪽 눈꺼풀이 갑자기 처지거나 동공 크기가 달라졌어요",
          "One eyelid has suddenly drooped, or the pupils have become unequal",
          "stroke",
        ),
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        painWithWorseSight,
        infectionBehindEye,
        spotOnCornea,
        afterEyeSurgery,
        fastFragment,
        templeSigns,
        needsEr("cannot-open", "너무 아파서 눈을 뜰 수 없어요", "Too much pain to open the eye", "waiting-for-help"),
      ]),
      anyOf("also", "이런 증상도 함께 있나요?", "Does it come with any of these?", [
        blistersNearEye,
        lightHurts,
        lensWearer,
        needsDoctor("red", "아픈 눈이 빨개요", "The painful eye is red"),
        needsDoctor("on-moving", "눈을 움직이면 아파요", "It hurts to move the eye"),
        needsDoctor(
          "surface",
          "눈을 긁혔거나 용접 불빛, 강한 자외선을 쬐었어요",
          "The eye was scratched, or exposed to welding or strong UV light",
        ),
        needsDoctor("lasting", "쉬어도 눈이 하루 넘게 아파요", "Eye pain for over a day despite rest"),
      ]),
    ],
    erBranch: [sightNow, fitToTravel, whichEye, contactLenses, eyeHistory],
  },
};
