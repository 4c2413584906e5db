import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineTried, tetanusShot } from "../../blocks/followUps";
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
  outOfShape,
  painRelief,
  racingRedness,
} from "./blocks";

export const handFingerPain: SymptomEntry = {
  id: "hand-finger-pain",
  name: { ko: "손·손가락 통증", en: "Hand or finger pain" },
  synonyms: {
    ko: [
      "손가락이 아파요",
      "손가락 마디가 쑤셔요",
      "손가락을 삐었어요",
      "방아쇠 수지",
      "손가락이 안 펴져요",
      "손가락이 부었어요",
      "엄지가 아파요",
      "손바닥이 아파요",
      "반지가 안 빠져요",
    ],
    en: [
      "sore finger",
      "jammed finger",
      "trigger finger",
      "swollen finger",
      "thumb pain",
      "aching knuckles",
      "hand hurts",
      "stiff fingers",
      "ring stuck on finger",
    ],
  },
  departments: ["orthopaedics", "rehabilitation"],
  pharmacySuitable: true,
  firstAidId: "aching-joint",
  relatedIds: ["wrist-pain", "crushed-or-severed-finger", "ingrown-nail"],
  seekCareIf: [
    {
      ko: "손가락 전체가 붓고 펴지지 않거나 색이 검푸르게 변해요 (응급실)",
      en: "A whole finger swells and will not straighten, or turns dark (ER)",
    },
    { ko: "고름이 잡히거나 2주가 지나도 그대로예요", en: "Pus gathers, or it is no better in 2 weeks" },
  ],
  questionSet: {
    id: "hand-finger-pain",
    questions: [
      anyOf("danger", "손 통증과 함께 이런 증상이 있나요?", "With the hand pain, are there any of these?", [
        sign.strokeSigns,
        coldLimb,
        deepInfection,
        sign.sepsisSigns,
        redFlag(
          "injection",
          "고압 분사기의 페인트나 기름이 피부를 뚫고 들어갔어요",
          "A high-pressure gun drove paint or oil under the skin",
          "waiting-for-help",
        ),
      ]),
      who,
      anyOf("urgent", "손가락이 이런 상태인가요?", "Are any of these true of a finger?", [
        needsEr(
          "tendon-infection",
          "손가락 전체가 붉게 붓고, 펴려고 하면 몹시 아파요",
          "A whole finger is red, swollen and very painful to straighten",
          "waiting-for-help",
        ),
        needsEr(
          "stuck-ring",
          "반지가 빠지지 않고 손가락이 점점 부어요",
          "A ring is stuck and the finger keeps swelling",
          "waiting-for-help",
        ),
        needsEr(
          "tooth-wound",
          "손마디가 이빨에 찍히거나 물린 뒤 부어올라요",
          "A knuckle is swelling after a bite or a cut from a tooth",
          "animal-bite",
        ),
        outOfShape,
        hotJointWithFever,
        racingRedness,
      ]),
      anyOf("pattern", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsDoctor(
          "limited",
          "손가락이 끝까지 펴지거나 굽혀지지 않아요",
          "A finger will not fully bend or straighten",
        ),
        needsDoctor(
          "pus",
          "손끝이 욱신거리며 붓거나 고름이 보여요",
          "A fingertip is swollen and throbbing, or shows pus",
          "skin-infection",
        ),
        hotJoint,
        needsDoctor(
          "morning-stiffness",
          "아침마다 여러 마디가 붓고 30분 넘게 뻣뻣해요",
          "Several knuckles are swollen and stiff for over 30 minutes each morning",
        ),
        needsDoctor(
          "tingling",
          "손가락이 계속 저리거나 물건을 자꾸 놓쳐요",
          "The fingers keep tingling, or things slip from the hand",
        ),
        needsDoctor("lasting", "손을 2주 쉬어도 나아지지 않아요", "The hand is no better after 2 weeks of rest"),
      ]),
      painRelief,
    ],
    erBranch: [bloodFlow, fitToTravel, howItBegan, feverNow, tetanusShot],
    doctorBranch: [howItBegan, medicineTried],
  },
};
