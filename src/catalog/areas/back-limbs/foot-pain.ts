import { anyOf, needsDoctor, needsEr, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  bloodFlow,
  coldLimb,
  deepInfection,
  feverNow,
  hotJoint,
  hotJointWithFever,
  howItBegan,
  legClotSigns,
  limpingChild,
  lungClotSigns,
  outOfShape,
  painRelief,
  racingRedness,
  tightMuscle,
  warmRedPatch,
} from "./blocks";

export const footPain: SymptomEntry = {
  id: "foot-pain",
  name: { ko: "발·발목 통증", en: "Foot or ankle pain" },
  synonyms: {
    ko: [
      "발이 아파요",
      "발바닥이 아파요",
      "뒤꿈치가 아파요",
      "족저근막염",
      "발등이 아파요",
      "엄지발가락이 아파요",
      "아킬레스건 통증",
      "무지외반증",
      "발목이 시큰거려요",
      "당뇨발",
    ],
    en: [
      "sore foot",
      "heel pain",
      "plantar fasciitis",
      "arch pain",
      "big toe pain",
      "achilles pain",
      "bunion",
      "aching ankle",
      "ball of foot hurts",
      "diabetic foot",
    ],
  },
  departments: ["orthopaedics", "rehabilitation"],
  pharmacySuitable: true,
  firstAidId: "aching-joint",
  relatedIds: ["ankle-sprain", "ingrown-nail", "joint-pain"],
  seekCareIf: [
    { ko: "발이 갑자기 차갑고 창백하거나 파래져요 (119)", en: "The foot suddenly turns cold and pale or blue (119)" },
    {
      ko: "붉게 붓거나, 당뇨가 있는데 상처가 생겨요",
      en: "It turns red and swollen, or a sore appears in someone with diabetes",
    },
    { ko: "3주가 지나도 나아지지 않아요", en: "It is no better in 3 weeks" },
  ],
  questionSet: {
    id: "foot-pain",
    questions: [
      anyOf("danger", "발 통증과 함께 이런 증상이 있나요?", "With the foot pain, are there any of these?", [
        coldLimb,
        sign.sepsisSigns,
        deepInfection,
        tightMuscle,
        lungClotSigns,
      ]),
      who,
      anyOf("urgent", "발이 이런 상태인가요?", "Are any of these true of the foot?", [
        needsEr(
          "black-toe",
          "다치지 않았는데 발가락 살이 검게 변해요",
          "The skin of a toe is turning black, with no injury",
          "waiting-for-help",
        ),
        needsEr(
          "diabetic-infection",
          "당뇨가 있고, 발 상처에서 악취가 나거나 열이 나요",
          "Diabetes, and a foot sore with a foul smell or fever",
          "waiting-for-help",
        ),
        needsEr(
          "no-weight",
          "다친 뒤 네 걸음도 걸을 수 없어요",
          "Unable to take even four steps after an injury",
          "fracture",
        ),
        outOfShape,
        hotJointWithFever,
        racingRedness,
        legClotSigns,
      ]),
      limpingChild,
      anyOf("pattern", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsDoctor(
          "diabetes",
          "당뇨나 혈액순환 장애가 있는데 발이 아파요",
          "Foot pain with diabetes or poor circulation",
          "foot-care",
        ),
        hotJoint,
        warmRedPatch,
        needsDoctor(
          "snap",
          "뒤꿈치에서 뚝 소리가 난 뒤 까치발을 못 해요",
          "Unable to stand on tiptoe after a snap at the heel",
          "sprain",
        ),
        needsDoctor(
          "bone-spot",
          "뼈 한 곳이 붓고 디딜 때마다 아파요",
          "One spot on a bone is swollen and hurts with every step",
        ),
        needsDoctor("burning", "발이 계속 저리거나 밤마다 화끈거려요", "The foot stays numb, or burns every night"),
        needsDoctor("lasting", "3주 동안 쉬어도 나아지지 않아요", "It is no better after 3 weeks of rest"),
      ]),
      painRelief,
    ],
    erBranch: [worseningNow, bloodFlow, fitToTravel, howItBegan, feverNow],
    doctorBranch: [howItBegan, medicineTried],
  },
};
