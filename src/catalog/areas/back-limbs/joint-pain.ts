import { answer, anyOf, ask, needsDoctor, needsEr, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { feverOnChemotherapy } from "../whole-body/blocks";
import {
  boneWarning,
  coldLimb,
  deepInfection,
  hotJoint,
  hotJointWithFever,
  jointProcedure,
  limpingChild,
  lungClotSigns,
  outOfShape,
  painRelief,
} from "./blocks";

const howMany = ask("how-many", "아픈 관절이 몇 군데인가요?", "How many joints hurt?", [
  answer("one", "한 군데", "One"),
  answer("few", "두세 군데", "Two or three"),
  answer("many", "네 군데 이상", "Four or more"),
]);

export const jointPain: SymptomEntry = {
  id: "joint-pain",
  name: { ko: "관절 통증·부기", en: "Painful or swollen joints" },
  synonyms: {
    ko: [
      "관절이 아파요",
      "관절염",
      "통풍",
      "류마티스",
      "뼈마디가 쑤셔요",
      "관절이 부었어요",
      "아침에 관절이 뻣뻣해요",
      "마디마디가 아파요",
      "관절이 시려요",
    ],
    en: [
      "aching joints",
      "arthritis",
      "gout",
      "swollen joint",
      "stiff joints",
      "rheumatism",
      "hot red joint",
      "morning stiffness",
      "arthritis flare",
    ],
  },
  departments: ["orthopaedics", "internalMedicine"],
  pharmacySuitable: true,
  firstAidId: "aching-joint",
  relatedIds: ["knee-pain", "hand-finger-pain", "body-aches"],
  seekCareIf: [
    { ko: "관절이 뜨겁게 붓고 열이 나요 (응급실)", en: "A joint turns hot and swollen with fever (ER)" },
    {
      ko: "관절이 붓거나 발진이 생기거나 2주가 지나도 그대로예요",
      en: "Swelling or a rash appears, or it is no better in 2 weeks",
    },
  ],
  questionSet: {
    id: "joint-pain",
    questions: [
      anyOf("danger", "관절 통증과 함께 이런 증상이 있나요?", "With the joint pain, are there any of these?", [
        sign.sepsisSigns,
        sign.nonFadingRash,
        lungClotSigns,
        coldLimb,
        deepInfection,
        feverOnChemotherapy,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        hotJointWithFever,
        needsEr(
          "hot-at-risk",
          "인공관절, 최근 관절 주사, 면역 저하가 있는데 관절이 뜨겁게 부었어요",
          "A hot, swollen joint with a joint replacement, a recent injection or weak immunity",
          "waiting-for-help",
        ),
        needsEr(
          "fever-and-rash",
          "고열과 두통이 있고 발진이 번져요",
          "High fever and headache with a spreading rash",
          "waiting-for-help",
        ),
        needsEr(
          "bleeding-joint",
          "혈우병이 있거나 항응고제를 먹는데 관절이 갑자기 부었어요",
          "A joint swelled suddenly, with haemophilia or on a blood thinner",
          "waiting-for-help",
        ),
        outOfShape,
      ]),
      limpingChild,
      anyOf("pattern", "관절이 이런 상태인가요?", "Are any of these true of the joints?", [
        hotJoint,
        needsDoctor(
          "morning-stiffness",
          "여러 관절이 붓거나 아침마다 30분 넘게 뻣뻣해요",
          "Several joints are swollen, or stiff for over 30 minutes each morning",
        ),
        needsDoctor(
          "other-signs",
          "관절통과 함께 발진, 눈 충혈, 3일 넘는 열이 있어요",
          "Joint pain with a rash, red eyes, or fever for over 3 days",
        ),
        boneWarning,
        needsDoctor("limits", "아파서 걷거나 옷을 입기 어려워요", "The pain makes it hard to walk or dress"),
        needsDoctor("lasting", "새로 생긴 통증이 2주 넘게 계속돼요", "New pain has lasted over 2 weeks"),
      ]),
      painRelief,
    ],
    erBranch: [worseningNow, fitToTravel, howMany, jointProcedure, medicineAllergy],
    doctorBranch: [howMany, medicineTried],
  },
};
