import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  bloodFlow,
  boneWarning,
  coldLimb,
  hotJoint,
  hotJointWithFever,
  howItBegan,
  jointProcedure,
  legClotSigns,
  limpingChild,
  lungClotSigns,
  painRelief,
} from "./blocks";

export const kneePain: SymptomEntry = {
  id: "knee-pain",
  name: { ko: "무릎 통증", en: "Knee pain" },
  synonyms: {
    ko: [
      "무릎이 아파요",
      "무릎이 시큰거려요",
      "무릎에 물이 찼어요",
      "무릎이 부었어요",
      "무릎 관절염",
      "무릎이 안 펴져요",
      "오금이 땅겨요",
      "무릎을 삐끗했어요",
      "십자인대",
      "도가니가 아파요",
    ],
    en: [
      "sore knee",
      "swollen knee",
      "twisted knee",
      "water on the knee",
      "knee gives way",
      "locked knee",
      "runner's knee",
      "torn meniscus",
      "kneecap pain",
    ],
  },
  departments: ["orthopaedics", "rehabilitation"],
  pharmacySuitable: true,
  firstAidId: "aching-joint",
  relatedIds: ["joint-pain", "leg-pain", "hip-pain"],
  seekCareIf: [
    {
      ko: "무릎이 뜨겁게 붓고 열이 나거나 종아리가 부어요 (응급실)",
      en: "The knee turns hot and swollen with fever, or the calf swells (ER)",
    },
    {
      ko: "무릎이 걸리거나 꺾이거나, 3주가 지나도 그대로예요",
      en: "It locks or gives way, or is no better in 3 weeks",
    },
  ],
  questionSet: {
    id: "knee-pain",
    questions: [
      anyOf("danger", "무릎 통증과 함께 이런 증상이 있나요?", "With the knee pain, are there any of these?", [
        redFlag(
          "dislocated",
          "다친 뒤 무릎이 어긋나 있거나 뼈가 보여요",
          "After an injury, the knee is out of place or bone is showing",
          "fracture",
        ),
        coldLimb,
        lungClotSigns,
        sign.sepsisSigns,
      ]),
      who,
      anyOf("urgent", "무릎이 이런 상태인가요?", "Are any of these true of the knee?", [
        hotJointWithFever,
        needsEr(
          "after-procedure",
          "수술받거나 주사 맞은 무릎이 점점 붉고 뜨겁게 부어요",
          "It is growing red, hot and swollen after knee surgery or an injection",
          "waiting-for-help",
        ),
        needsEr(
          "no-weight",
          "아픈 무릎으로 네 걸음도 걸을 수 없어요",
          "Unable to take even four steps on the knee",
          "fracture",
        ),
        legClotSigns,
      ]),
      limpingChild,
      anyOf("pattern", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsDoctor(
          "pop",
          "다칠 때 뚝 소리가 났거나 몇 시간 안에 크게 부었어요",
          "It popped when injured, or ballooned within hours",
          "sprain",
        ),
        needsDoctor("locks", "무릎이 걸려 안 펴지거나 힘없이 꺾여요", "The knee locks or gives way"),
        hotJoint,
        needsDoctor("fluid", "물이 찬 듯 붓거나 오금에 혹이 있어요", "It is puffy with fluid, or has a lump behind it"),
        boneWarning,
        needsDoctor("lasting", "3주가 지나도 나아지지 않아요", "It is no better after 3 weeks"),
      ]),
      painRelief,
    ],
    erBranch: [worseningNow, bloodFlow, fitToTravel, howItBegan, jointProcedure],
    doctorBranch: [howItBegan, jointProcedure],
  },
};
