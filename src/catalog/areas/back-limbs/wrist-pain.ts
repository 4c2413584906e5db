import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  bloodFlow,
  coldLimb,
  deepInfection,
  hotJoint,
  hotJointWithFever,
  howItBegan,
  outOfShape,
  painRelief,
  racingRedness,
  tightMuscle,
} from "./blocks";

export const wristPain: SymptomEntry = {
  id: "wrist-pain",
  name: { ko: "손목 통증", en: "Wrist pain" },
  synonyms: {
    ko: [
      "손목이 아파요",
      "손목이 시큰거려요",
      "손목을 삐끗했어요",
      "손목터널증후군",
      "손목 건초염",
      "손목이 부었어요",
      "손목에 혹이 났어요",
      "손목이 꺾였어요",
    ],
    en: [
      "sore wrist",
      "sprained wrist",
      "carpal tunnel",
      "wrist tendonitis",
      "swollen wrist",
      "ganglion",
      "repetitive strain injury",
      "wrist hurts when typing",
    ],
  },
  departments: ["orthopaedics", "rehabilitation"],
  pharmacySuitable: true,
  firstAidId: "sprain",
  relatedIds: ["hand-finger-pain", "suspected-fracture", "numbness-tingling"],
  seekCareIf: [
    {
      ko: "손이 차갑고 파래지거나 감각이 없어져요 (119)",
      en: "The hand turns cold and blue, or loses all feeling (119)",
    },
    {
      ko: "물건을 못 쥐거나, 뜨겁게 붓거나, 2주가 지나도 그대로예요",
      en: "Gripping fails, it turns hot and swollen, or it is no better in 2 weeks",
    },
  ],
  questionSet: {
    id: "wrist-pain",
    questions: [
      anyOf("danger", "손목 통증과 함께 이런 증상이 있나요?", "With the wrist pain, are there any of these?", [
        sign.strokeSigns,
        coldLimb,
        tightMuscle,
        deepInfection,
        redFlag("open-break", "손목 상처로 뼈가 보여요", "Bone shows through a wound at the wrist", "fracture"),
        sign.sepsisSigns,
      ]),
      who,
      anyOf("urgent", "손목이 이런 상태인가요?", "Are any of these true of the wrist?", [
        outOfShape,
        needsEr(
          "numb-after-injury",
          "다친 뒤 손가락 감각이 둔하거나 움직이지 않아요",
          "Since an injury, the fingers are numb or will not move",
          "fracture",
        ),
        hotJointWithFever,
        racingRedness,
      ]),
      anyOf("pattern", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsDoctor(
          "thumb-side",
          "손을 짚고 넘어진 뒤 엄지 쪽 손목을 누르면 아파요",
          "The thumb side of the wrist is tender after a fall on the hand",
          "fracture",
        ),
        needsDoctor("cannot-grip", "컵을 들거나 손목을 돌릴 수 없어요", "Unable to hold a cup or turn the wrist"),
        hotJoint,
        needsDoctor(
          "tingling",
          "손가락이 계속 저리거나 저려서 잠을 깨요",
          "Tingling in the fingers is constant or breaks sleep",
        ),
        needsDoctor("lump", "손목의 혹이 커지거나 아파요", "A lump on the wrist is growing or painful"),
        needsDoctor("lasting", "손목을 2주 쉬어도 나아지지 않아요", "The wrist is no better after 2 weeks of rest"),
      ]),
      painRelief,
    ],
    erBranch: [bloodFlow, worseningNow, fitToTravel, howItBegan, lastMeal],
    doctorBranch: [howItBegan, medicineTried],
  },
};
