import { anyOf, ask, needsDoctor, needsEr, no, onlyFor, yes, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  acheOnExertion,
  bloodFlow,
  boneWarning,
  colaUrine,
  coldLimb,
  deepInfection,
  heartPainElsewhere,
  hotJointWithFever,
  howItBegan,
  outOfShape,
  painRelief,
  racingRedness,
  suddenHeavyAche,
  tightMuscle,
  warmRedPatch,
} from "./blocks";

export const armPain: SymptomEntry = {
  id: "arm-pain",
  name: { ko: "팔·팔꿈치 통증", en: "Arm or elbow pain" },
  synonyms: {
    ko: [
      "팔이 아파요",
      "팔꿈치가 아파요",
      "테니스 엘보",
      "골프 엘보",
      "팔이 쑤셔요",
      "팔뚝이 땅겨요",
      "팔에 알이 배겼어요",
      "왼팔이 뻐근해요",
      "팔꿈치가 시큰거려요",
    ],
    en: [
      "sore arm",
      "aching arm",
      "elbow hurts",
      "tennis elbow",
      "golfer's elbow",
      "forearm pain",
      "pulled bicep",
      "left arm ache",
      "swollen elbow",
    ],
  },
  departments: ["orthopaedics", "rehabilitation"],
  pharmacySuitable: true,
  firstAidId: "aching-joint",
  relatedIds: ["shoulder-pain", "wrist-pain", "chest-pain"],
  seekCareIf: [
    {
      ko: "가슴이 답답하거나 식은땀이 나거나 팔에 갑자기 힘이 빠져요 (119)",
      en: "There is chest tightness, cold sweat or a suddenly weak arm (119)",
    },
    {
      ko: "팔이 붓고 붉어지거나 2주가 지나도 그대로예요",
      en: "The arm turns swollen or red, or is no better in 2 weeks",
    },
  ],
  questionSet: {
    id: "arm-pain",
    questions: [
      anyOf("danger", "팔 통증과 함께 이런 증상이 있나요?", "With the arm pain, are there any of these?", [
        sign.heartAttackSigns,
        heartPainElsewhere,
        suddenHeavyAche,
        sign.strokeSigns,
        coldLimb,
        tightMuscle,
        deepInfection,
      ]),
      who,
      anyOf("urgent", "팔이 이런 상태인가요?", "Are any of these true of the arm?", [
        outOfShape,
        hotJointWithFever,
        racingRedness,
        needsEr(
          "arm-clot",
          "다치지 않았는데 한쪽 팔 전체가 갑자기 부었어요",
          "One whole arm has suddenly swollen, with no injury",
          "waiting-for-help",
        ),
        colaUrine,
      ]),
      onlyFor(
        ["infant", "child"],
        ask(
          "child-arm",
          "아이가 팔을 늘어뜨린 채 전혀 쓰지 않나요?",
          "Is the child letting the arm hang, and not using it at all?",
          [
            yes(
              needsEr(
                "unused-arm",
                "아이가 한쪽 팔을 전혀 쓰지 않아요",
                "The child is not using one arm at all",
                "limping-child",
              ),
            ),
            no,
          ],
        ),
      ),
      anyOf("pattern", "통증이 이런 양상인가요?", "Does the arm pain follow any of these patterns?", [
        acheOnExertion,
        warmRedPatch,
        needsDoctor(
          "limited",
          "팔꿈치가 붓거나 끝까지 펴지지 않아요",
          "The elbow is swollen or will not fully straighten",
        ),
        needsDoctor(
          "snap",
          "뚝 소리가 난 뒤 근육이 불룩해지거나 힘이 약해졌어요",
          "A pop was followed by a bulging or weak muscle",
          "sprain",
        ),
        needsDoctor("nerve", "팔이나 손이 계속 저려요", "The arm or hand keeps tingling"),
        boneWarning,
        needsDoctor("lasting", "2주 동안 쉬어도 나아지지 않아요", "It is no better after 2 weeks of rest"),
      ]),
      painRelief,
    ],
    erBranch: [worseningNow, bloodFlow, fitToTravel, howItBegan, bloodThinners],
    doctorBranch: [howItBegan, medicineTried],
  },
};
