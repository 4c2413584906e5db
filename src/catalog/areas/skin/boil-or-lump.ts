import {
  anyOf,
  ask,
  needsDoctor,
  needsEr,
  no,
  onlyFor,
  redFlag,
  weighs,
  yes,
  type SymptomEntry,
} from "../../authoring";
import { bloodThinners, fitToTravel, medicineAllergy, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { deepInfection, racingRedness } from "../back-limbs/blocks";
import { feverOnChemotherapy } from "../whole-body/blocks";
import {
  feverishInfection,
  infectionAroundEye,
  infectionAtRisk,
  newbornSkin,
  patchSize,
  redStreak,
  slowToHeal,
  whenItAppeared,
} from "./blocks";

export const boilOrLump: SymptomEntry = {
  id: "boil-or-lump",
  name: { ko: "종기·피부 혹", en: "Boil or lump under the skin" },
  synonyms: {
    ko: [
      "종기가 났어요",
      "고름이 찼어요",
      "피지낭종",
      "피부에 혹이 만져져요",
      "부스럼",
      "모낭염",
      "엉덩이 종기",
      "지방종",
      "농양",
      "피부 밑 몽우리",
    ],
    en: [
      "boil",
      "abscess",
      "cyst",
      "lump under the skin",
      "pus-filled bump",
      "carbuncle",
      "ingrown hair",
      "folliculitis",
      "lipoma",
    ],
  },
  departments: ["surgery", "dermatology"],
  pharmacySuitable: true,
  firstAidId: "skin-infection",
  relatedIds: ["red-swollen-skin", "swollen-glands", "acne"],
  seekCareIf: [
    {
      ko: "통증이 참을 수 없거나 피부가 검게 변해요 (119)",
      en: "The pain turns unbearable, or the skin darkens (119)",
    },
    {
      ko: "열이 나거나, 커지거나, 2주가 지나도 그대로예요",
      en: "A fever starts, it grows, or it is still there in 2 weeks",
    },
  ],
  questionSet: {
    id: "boil-or-lump",
    questions: [
      anyOf("danger", "종기나 혹과 함께 이런 증상이 있나요?", "With the lump, are there any of these?", [
        sign.sepsisSigns,
        deepInfection,
        sign.droolingMuffledVoice,
        redFlag(
          "groin-spreading",
          "성기나 항문 주변이 빠르게 붉게 붓고 열이 나요",
          "Fast-spreading red swelling around the genitals or anus, with fever",
          "waiting-for-help",
        ),
        feverOnChemotherapy,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        racingRedness,
        infectionAroundEye,
        infectionAtRisk,
        needsEr(
          "pulsing",
          "혹이 맥박처럼 뛰면서 빠르게 커져요",
          "The lump pulses like a heartbeat and is growing fast",
          "waiting-for-help",
        ),
      ]),
      newbornSkin,
      anyOf("pattern", "종기나 혹이 이런 상태인가요?", "Are any of these true of the lump?", [
        needsDoctor(
          "large",
          "아프고, 2 cm보다 크거나 고름이 차서 물렁해요",
          "It is painful, and over 2 cm (¾ inch) wide or soft with pus",
        ),
        needsDoctor(
          "risky-place",
          "얼굴, 항문 주변, 꼬리뼈, 유방에 종기가 났어요",
          "A boil on the face, breast or tailbone, or near the anus",
        ),
        feverishInfection,
        redStreak,
        slowToHeal,
        needsDoctor(
          "hard",
          "혹이 딱딱하고 움직이지 않거나 점점 커져요",
          "The lump is hard and fixed, or keeps growing",
          "before-your-visit",
        ),
        needsDoctor(
          "lasting",
          "2주가 지나도 그대로이거나 자꾸 다시 생겨요",
          "It has stayed 2 weeks, or keeps coming back",
        ),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("relief", "만지면 아픈가요?", "Is it sore to touch?", [
          yes(weighs(10, "sore", "종기를 만지면 아파요", "The lump is sore to touch")),
          no,
        ]),
      ),
    ],
    erBranch: [worseningNow, fitToTravel, patchSize, bloodThinners, medicineAllergy],
    doctorBranch: [whenItAppeared, medicineAllergy],
  },
};
