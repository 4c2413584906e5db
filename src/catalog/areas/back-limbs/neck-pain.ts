import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal, medicineAllergy, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { boneWarning, heartPainElsewhere, howItBegan, lostBladderControl, painRelief } from "./blocks";

export const neckPain: SymptomEntry = {
  id: "neck-pain",
  name: { ko: "목 통증·결림", en: "Neck pain or stiffness" },
  synonyms: {
    ko: [
      "뒷목이 아파요",
      "목이 뻐근해요",
      "목에 담 걸렸어요",
      "고개가 안 돌아가요",
      "잠을 잘못 잤어요",
      "목 디스크",
      "목이 결려요",
      "거북목",
      "목덜미 통증",
      "뒷목이 뻣뻣해요",
    ],
    en: [
      "stiff neck",
      "sore neck",
      "crick in the neck",
      "cannot turn my head",
      "slept on my neck wrong",
      "neck ache",
      "wry neck",
      "pinched nerve in the neck",
      "neck spasm",
    ],
  },
  departments: ["orthopaedics", "rehabilitation", "neurosurgery"],
  pharmacySuitable: true,
  firstAidId: "neck-strain",
  relatedIds: ["shoulder-pain", "headache", "neck-or-back-injury"],
  seekCareIf: [
    {
      ko: "열이 나며 고개를 못 숙이거나 팔다리에 힘이 빠져요 (119)",
      en: "Fever comes with a neck that will not bend, or a limb turns weak (119)",
    },
    {
      ko: "팔까지 저리거나 2주가 지나도 나아지지 않아요",
      en: "Tingling runs down an arm, or it is no better in 2 weeks",
    },
  ],
  questionSet: {
    id: "neck-pain",
    questions: [
      anyOf("danger", "목 통증과 함께 이런 증상이 있나요?", "With the neck pain, are there any of these?", [
        sign.strokeSigns,
        sign.heartAttackSigns,
        sign.thunderclapHeadache,
        sign.feverWithStiffNeck,
        sign.nonFadingRash,
        sign.newConfusion,
        redFlag(
          "major-injury",
          "빠른 속도의 교통사고, 추락, 다이빙 직후에 시작됐어요",
          "It began right after a high-speed crash, a fall from a height or a dive",
          "spine-injury",
        ),
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        heartPainElsewhere,
        redFlag(
          "cord-signs",
          "갑자기 팔다리에 힘이 빠지거나 걸음이 휘청거려요",
          "Suddenly weak arms or legs, or unsteady walking",
          "spine-injury",
        ),
        lostBladderControl,
        sign.droolingMuffledVoice,
        redFlag(
          "torn-artery",
          "갑자기 한쪽 목이 아프면서 빙빙 돌거나 한쪽 눈꺼풀이 처져요",
          "Sudden one-sided neck pain with spinning dizziness or a drooping eyelid",
          "stroke",
        ),
        redFlag(
          "fever-and-light",
          "열과 두통이 있고 빛을 보기 힘들어요",
          "Fever and headache, and light hurts the eyes",
          "waiting-for-help",
        ),
        needsEr(
          "hot-swelling",
          "열이 나고 목이 빠르게 부어올라요",
          "Fever with a fast-growing swelling in the neck",
          "waiting-for-help",
        ),
      ]),
      anyOf("pattern", "목 통증이 이런 양상인가요?", "Does the neck pain follow any of these patterns?", [
        needsDoctor(
          "nerve",
          "팔이나 손까지 저리거나 손놀림이 둔해졌어요",
          "Tingling runs down an arm, or a hand has become clumsy",
        ),
        needsDoctor("fever", "목 통증과 함께 열이 나거나 멍울이 만져져요", "Neck pain with a fever or a lump"),
        needsDoctor("after-jolt", "가벼운 사고나 넘어진 뒤에 시작됐어요", "It began after a minor crash or a fall"),
        boneWarning,
        needsDoctor("lasting", "2주가 지나도 전혀 나아지지 않아요", "It is no better at all after 2 weeks"),
      ]),
      painRelief,
    ],
    erBranch: [worseningNow, fitToTravel, howItBegan, lastMeal, medicineAllergy],
    doctorBranch: [howItBegan, medicineTried],
  },
};
