import { anyOf, ask, needsDoctor, needsEr, no, onlyFor, weighs, yes, type SymptomEntry } from "../../authoring";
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
  whichEye,
} from "./blocks";

export const redEye: SymptomEntry = {
  id: "red-eye",
  name: { ko: "눈 충혈·눈곱", en: "Red or sticky eye" },
  synonyms: {
    ko: [
      "눈이 빨개요",
      "눈이 충혈됐어요",
      "결막염",
      "눈병",
      "눈곱이 많이 껴요",
      "눈 실핏줄이 터졌어요",
      "아폴로 눈병",
      "눈에 핏발이 섰어요",
      "아침에 눈이 붙어요",
    ],
    en: [
      "pink eye",
      "conjunctivitis",
      "bloodshot eye",
      "eye discharge",
      "gunky eye",
      "eyelids stuck together",
      "burst blood vessel in the eye",
      "red irritated watery eye",
      "crusty eyes",
    ],
  },
  departments: ["ophthalmology"],
  pharmacySuitable: true,
  firstAidId: "sore-eye",
  relatedIds: ["eye-pain", "itchy-dry-eyes", "stye"],
  seekCareIf: [
    { ko: "눈이 아프거나 잘 안 보이거나 빛을 보기 힘들어요", en: "The eye hurts, sight worsens or light is painful" },
    { ko: "눈 주위가 붓고 열이 나요 (응급실)", en: "There is swelling around the eye with fever (ER)" },
    { ko: "일주일이 지나도 낫지 않아요", en: "It is no better after a week" },
  ],
  questionSet: {
    id: "red-eye",
    questions: [
      anyOf("danger", "충혈과 함께 이런 증상이 있나요?", "With the red eye, are there any of these?", [
        sign.suddenSightLoss,
        eyePressureAttack,
        chemicalSplash,
        piercedEye,
        sign.feverWithStiffNeck,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        painWithWorseSight,
        infectionBehindEye,
        spotOnCornea,
        afterEyeSurgery,
        fastFragment,
        needsEr(
          "child-fever",
          "아이가 5일째 열이 나고 두 눈이 빨개요",
          "A child with two red eyes and 5 days of fever",
          "waiting-for-help",
        ),
        needsEr(
          "newborn",
          "생후 한 달이 안 된 아기의 눈이 붓고 고름이 나와요",
          "A swollen eye with pus in a baby under a month old",
          "waiting-for-help",
        ),
      ]),
      anyOf("also", "이런 증상도 함께 있나요?", "Does it come with any of these?", [
        blistersNearEye,
        needsDoctor(
          "aching",
          "까끌거리는 정도가 아니라 눈 속이 아프거나 흐리게 보여요",
          "An ache inside the eye or blurred sight, not just grittiness",
        ),
        lightHurts,
        lensWearer,
        needsDoctor("pus", "닦아 내도 누런 고름이 하루 종일 나와요", "Thick yellow pus returns all day after wiping"),
        needsDoctor(
          "fever",
          "38.5 °C 이상 열이 나거나 몸에 발진이 있어요",
          "A fever of 38.5 °C (101.3 °F) or more, or a rash on the body",
        ),
        needsDoctor("lasting", "충혈이 일주일 넘게 나아지지 않아요", "Red for over a week and not improving"),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("irritated", "눈이 가렵거나 까끌거리나요?", "Is the eye itchy or gritty?", [
          yes(weighs(10, "irritated", "눈이 가렵거나 까끌거려요", "The eye is itchy or gritty")),
          no,
        ]),
      ),
    ],
    erBranch: [sightNow, fitToTravel, whichEye, contactLenses, eyeHistory],
    doctorBranch: [sightNow, whichEye],
  },
};
