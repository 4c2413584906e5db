import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { bloodFlow, coldLimb, outOfShape, tightMuscle } from "../back-limbs/blocks";
import { boneShowing, cannotStand, highEnergyImpact, injuredBaby, nerveOrTendon, whenItHappened } from "./blocks";

export const suspectedFracture: SymptomEntry = {
  id: "suspected-fracture",
  name: { ko: "골절·탈구 의심", en: "Possible broken bone" },
  synonyms: {
    ko: [
      "뼈가 부러진 것 같아요",
      "뼈에 금이 갔어요",
      "팔이 부러졌어요",
      "다리가 부러졌어요",
      "뼈가 휘었어요",
      "탈구",
      "관절이 빠졌어요",
      "뼈에서 뚝 소리가 났어요",
      "뼈가 튀어나왔어요",
    ],
    en: [
      "fracture",
      "broken arm",
      "broken leg",
      "broken wrist",
      "broken toe",
      "heard a bone crack",
      "dislocated joint",
      "bone sticking out",
      "limb looks bent",
    ],
  },
  departments: ["orthopaedics", "emergency"],
  pharmacySuitable: false,
  firstAidId: "fracture",
  relatedIds: ["ankle-sprain", "fall", "crushed-or-severed-finger"],
  seekCareIf: [
    {
      ko: "손끝이나 발끝이 차갑고 파래지거나 감각이 없어져요 (119)",
      en: "The fingers or toes turn cold, blue or numb (119)",
    },
    { ko: "통증과 부기가 빠르게 심해져요 (응급실)", en: "Pain and swelling grow quickly (ER)" },
  ],
  questionSet: {
    id: "suspected-fracture",
    questions: [
      anyOf(
        "danger",
        "다친 곳을 움직이지 말고 답해 주세요. 해당하는 것이 있나요?",
        "Keep the injured part still as you answer. Do any apply?",
        [
          sign.unstoppableBleeding,
          sign.shockSigns,
          boneShowing,
          coldLimb,
          cannotStand,
          redFlag("spine", "목이나 척추가 부러진 것 같아요", "The neck or spine may be broken", "spine-injury"),
          highEnergyImpact,
        ],
      ),
      who,
      anyOf("urgent", "다친 곳이 이런 상태인가요?", "Are any of these true of the injured part?", [
        tightMuscle,
        outOfShape,
        nerveOrTendon,
        needsEr(
          "unusable",
          "다친 다리로 설 수 없거나 다친 팔을 전혀 쓸 수 없어요",
          "Unable to stand on the leg, or to use the arm at all",
        ),
        needsEr(
          "wound-over-bone",
          "아픈 뼈 바로 위에 깊은 상처가 있어요",
          "There is a deep wound right over the painful bone",
        ),
        needsEr(
          "face",
          "얼굴뼈를 다쳐 이가 안 맞물리거나 둘로 보여요",
          "After a blow to the face, the teeth do not meet or sight is double",
          "head-injury",
        ),
      ]),
      injuredBaby,
      ask("bone", "다친 뼈를 살짝 누르면 어떤가요?", "How does the bone feel when gently pressed?", [
        needsDoctor(
          "tender",
          "뼈 한 곳이 콕 집어 아프거나 붓고 멍들었어요",
          "One spot on the bone is sharply tender, swollen or bruised",
        ),
        answer("fine", "아프지 않고 평소처럼 움직일 수 있어요", "It does not hurt, and moves as usual"),
        notSure(needsDoctor("unknown", "뼈를 다쳤는지 확실하지 않아요", "A broken bone cannot be ruled out")),
      ]),
    ],
    erBranch: [bloodFlow, worseningNow, fitToTravel, whenItHappened, lastMeal],
  },
};
