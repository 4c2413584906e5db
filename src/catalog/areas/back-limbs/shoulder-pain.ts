import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  acheOnExertion,
  bloodFlow,
  boneWarning,
  coldLimb,
  heartPainElsewhere,
  hotJoint,
  hotJointWithFever,
  howItBegan,
  lungClotSigns,
  outOfShape,
  painRelief,
  suddenHeavyAche,
  tearingPain,
} from "./blocks";

export const shoulderPain: SymptomEntry = {
  id: "shoulder-pain",
  name: { ko: "어깨 통증", en: "Shoulder pain" },
  synonyms: {
    ko: [
      "어깨가 아파요",
      "오십견",
      "어깨가 결려요",
      "팔이 안 올라가요",
      "어깨가 뭉쳤어요",
      "어깨가 빠졌어요",
      "회전근개",
      "어깨가 쑤셔요",
      "승모근 통증",
    ],
    en: [
      "sore shoulder",
      "frozen shoulder",
      "rotator cuff",
      "hurts to lift my arm",
      "stiff shoulder",
      "dislocated shoulder",
      "shoulder ache",
      "knot in my shoulder",
    ],
  },
  departments: ["orthopaedics", "rehabilitation"],
  pharmacySuitable: true,
  firstAidId: "aching-joint",
  relatedIds: ["neck-pain", "arm-pain", "chest-pain"],
  seekCareIf: [
    {
      ko: "가슴이 답답하거나 식은땀이 나고 숨이 차요 (119)",
      en: "There is chest tightness, cold sweat or breathlessness (119)",
    },
    {
      ko: "어깨가 뜨겁게 붓거나, 팔을 못 들거나, 2주가 지나도 그대로예요",
      en: "It turns hot and swollen, the arm will not lift, or it is no better in 2 weeks",
    },
  ],
  questionSet: {
    id: "shoulder-pain",
    questions: [
      anyOf("danger", "어깨 통증과 함께 이런 증상이 있나요?", "With the shoulder pain, are there any of these?", [
        sign.heartAttackSigns,
        heartPainElsewhere,
        suddenHeavyAche,
        tearingPain,
        lungClotSigns,
        sign.strokeSigns,
        coldLimb,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        redFlag(
          "pre-eclampsia",
          "임신 20주 이후이거나 출산 직후인데, 갈비뼈 아래도 아프거나 두통이 심해요",
          "Over 20 weeks pregnant or just after birth, with pain under the ribs or a bad headache too",
          "pregnancy-warning",
        ),
        redFlag(
          "ectopic",
          "임신 가능성이 있고, 아랫배가 아프거나 하혈하거나 어지러워요",
          "Could be pregnant, with low belly pain, bleeding or faintness",
          "pregnancy-warning",
        ),
        redFlag(
          "after-belly-blow",
          "배를 세게 부딪친 뒤 어깨 끝이 아파요",
          "The tip of the shoulder hurts after a hard blow to the belly",
          "chest-or-belly-injury",
        ),
        outOfShape,
        hotJointWithFever,
        needsEr(
          "upper-belly",
          "오른쪽 윗배도 아프고 열이 나거나 토해요",
          "Pain under the right ribs too, with fever or vomiting",
          "waiting-for-help",
        ),
      ]),
      anyOf("pattern", "어깨가 이런 상태인가요?", "Are any of these true of the shoulder?", [
        acheOnExertion,
        needsDoctor("cannot-lift", "팔을 어깨 높이까지 들 수 없어요", "The arm cannot be raised to shoulder height"),
        needsDoctor("nerve", "팔이나 손이 계속 저리거나 힘이 약해요", "The arm or hand stays numb or weak"),
        hotJoint,
        boneWarning,
        needsDoctor(
          "lasting",
          "2주가 지나도 나아지지 않거나 점점 굳어요",
          "It is no better after 2 weeks, or getting stiffer",
        ),
      ]),
      painRelief,
    ],
    erBranch: [worseningNow, bloodFlow, fitToTravel, howItBegan, lastMeal],
    doctorBranch: [howItBegan, medicineTried],
  },
};
