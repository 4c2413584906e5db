import { anyOf, needsDoctor, needsEr, opens, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  bloodFlow,
  boneWarning,
  bothLegsWeak,
  clotRisk,
  colaUrine,
  coldLimb,
  deepInfection,
  howItBegan,
  legClotSigns,
  limpingChild,
  lostBladderControl,
  lungClotSigns,
  noBetterInTwoWeeks,
  outOfShape,
  painRelief,
  racingRedness,
  saddleNumbness,
  tightMuscle,
  warmRedPatch,
} from "./blocks";

export const legPain: SymptomEntry = {
  id: "leg-pain",
  name: { ko: "다리 통증", en: "Leg pain" },
  synonyms: {
    ko: [
      "다리가 아파요",
      "종아리가 아파요",
      "허벅지가 아파요",
      "다리가 쑤셔요",
      "종아리가 땅겨요",
      "다리에 알이 배겼어요",
      "정강이 통증",
      "걸으면 다리가 터질 것 같아요",
      "햄스트링",
      "성장통",
    ],
    en: [
      "sore leg",
      "calf pain",
      "thigh pain",
      "aching legs",
      "pulled hamstring",
      "shin splints",
      "leg hurts when walking",
      "growing pains",
      "pulled calf muscle",
    ],
  },
  departments: ["orthopaedics", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "aching-joint",
  relatedIds: ["leg-swelling", "muscle-cramp", "back-pain"],
  seekCareIf: [
    {
      ko: "숨이 차거나 가슴이 아프거나 발이 차고 창백해져요 (119)",
      en: "There is breathlessness, chest pain, or a cold, pale foot (119)",
    },
    { ko: "한쪽 종아리가 굵게 부어올라요 (응급실)", en: "One calf swells bigger than the other (ER)" },
    {
      ko: "피부가 붉고 뜨거워지거나 2주가 지나도 그대로예요",
      en: "The skin turns red and hot, or it is no better in 2 weeks",
    },
  ],
  questionSet: {
    id: "leg-pain",
    questions: [
      anyOf("danger", "다리 통증과 함께 이런 증상이 있나요?", "With the leg pain, are there any of these?", [
        lungClotSigns,
        coldLimb,
        sign.sepsisSigns,
        deepInfection,
        tightMuscle,
        bothLegsWeak,
        lostBladderControl,
      ]),
      who,
      anyOf("urgent", "다리가 이런 상태인가요?", "Are any of these true of the leg?", [
        sign.nonFadingRash,
        legClotSigns,
        needsEr(
          "calf-at-risk",
          "임신·암 치료 중이거나 출산, 수술, 장거리 여행 뒤인데 한쪽 종아리가 계속 아파요",
          "Constant pain in one calf with pregnancy or cancer, or after birth, surgery or a long journey",
          "waiting-for-help",
        ),
        needsEr("no-weight", "아픈 다리로 전혀 설 수 없어요", "Unable to stand on the leg at all", "fracture"),
        outOfShape,
        racingRedness,
        colaUrine,
      ]),
      limpingChild,
      anyOf("pattern", "통증이 이런 양상인가요?", "Does the leg pain follow any of these patterns?", [
        warmRedPatch,
        opens(
          needsDoctor(
            "nerve",
            "허리에서 무릎 아래까지 저리고 아프거나 발에 힘이 조금 빠져요",
            "Pain or tingling runs from the back to below the knee, or the foot is a little weak",
            "back-strain",
          ),
          anyOf("spinal-nerves", "이런 증상도 있나요?", "Is there this as well?", [saddleNumbness]),
        ),
        needsDoctor(
          "on-walking",
          "일정 거리를 걸을 때마다 아파서 멈춰 쉬어야 해요",
          "Walking a set distance always brings pain that forces a stop",
        ),
        needsDoctor(
          "snap",
          "종아리나 뒤꿈치에서 뚝 소리가 난 뒤 까치발을 못 해요",
          "Unable to stand on tiptoe after a snap in the calf or heel",
          "sprain",
        ),
        boneWarning,
        noBetterInTwoWeeks,
      ]),
      painRelief,
    ],
    erBranch: [worseningNow, bloodFlow, fitToTravel, clotRisk, bloodThinners],
    doctorBranch: [howItBegan, medicineTried],
  },
};
