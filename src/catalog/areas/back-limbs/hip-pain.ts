import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  boneWarning,
  coldLimb,
  howItBegan,
  jointProcedure,
  legClotSigns,
  limpingChild,
  lostBladderControl,
  noBetterInTwoWeeks,
  painRelief,
  saddleNumbness,
} from "./blocks";

export const hipPain: SymptomEntry = {
  id: "hip-pain",
  name: { ko: "엉덩이·고관절 통증", en: "Hip pain" },
  synonyms: {
    ko: [
      "고관절이 아파요",
      "엉덩이가 아파요",
      "엉치가 아파요",
      "엉치뼈가 쑤셔요",
      "양반다리가 안 돼요",
      "걸을 때 사타구니가 아파요",
      "골반뼈가 결려요",
      "궁둥이가 시큰거려요",
    ],
    en: [
      "sore hip",
      "hip joint ache",
      "buttock pain",
      "hip arthritis",
      "hip bursitis",
      "groin strain",
      "stiff hip",
      "hip hurts when walking",
    ],
  },
  departments: ["orthopaedics", "rehabilitation"],
  pharmacySuitable: true,
  firstAidId: "aching-joint",
  relatedIds: ["back-pain", "leg-pain", "fall"],
  seekCareIf: [
    { ko: "넘어진 뒤 일어서거나 디딜 수 없어요 (119)", en: "Standing is impossible after a fall (119)" },
    {
      ko: "열이 나거나, 다리를 절거나, 2주가 지나도 그대로예요",
      en: "There is fever or a limp, or it is no better in 2 weeks",
    },
  ],
  questionSet: {
    id: "hip-pain",
    questions: [
      anyOf("danger", "엉덩이 통증과 함께 이런 증상이 있나요?", "With the hip pain, are there any of these?", [
        redFlag(
          "cannot-stand",
          "넘어지거나 부딪친 뒤 일어설 수 없어요",
          "Unable to stand after a fall or blow",
          "fracture",
        ),
        redFlag(
          "turned-leg",
          "한쪽 다리가 갑자기 짧아 보이거나 돌아가 있어요",
          "One leg suddenly looks shorter or twisted",
          "fracture",
        ),
        sign.shockSigns,
        coldLimb,
        lostBladderControl,
        saddleNumbness,
        sign.sepsisSigns,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "fever",
          "열이 나고 고관절을 조금만 움직여도 아파요",
          "Fever, and the slightest hip movement hurts",
          "waiting-for-help",
        ),
        needsEr("no-weight", "아픈 다리에 체중을 전혀 실을 수 없어요", "The leg can take no weight at all", "fracture"),
        needsEr(
          "fragile-fall",
          "65세 이상이거나 골다공증이 있고, 넘어진 뒤 디딜 때마다 아파요",
          "Every step hurts since a fall, at 65 or over or with osteoporosis",
          "fracture",
        ),
        legClotSigns,
      ]),
      limpingChild,
      anyOf("pattern", "통증이 이런 양상인가요?", "Does the hip pain follow any of these patterns?", [
        needsDoctor("limp", "절뚝거리거나 계단을 오르기 어려워요", "It causes a limp, or makes stairs hard"),
        needsDoctor(
          "higher-risk",
          "인공 고관절이 있거나 스테로이드를 오래 썼어요",
          "There is a hip replacement, or long use of steroids",
        ),
        needsDoctor("nerve", "무릎 아래까지 저리고 땅겨요", "Pain or tingling runs below the knee"),
        boneWarning,
        noBetterInTwoWeeks,
      ]),
      painRelief,
    ],
    erBranch: [worseningNow, fitToTravel, howItBegan, jointProcedure, bloodThinners],
    doctorBranch: [howItBegan, medicineTried],
  },
};
