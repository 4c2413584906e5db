import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, lastMeal, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { outOfShape } from "../back-limbs/blocks";
import {
  bloodInUrine,
  boneShowing,
  cannotStand,
  concussionSigns,
  dazedAfterInjury,
  gapingWound,
  injuredBaby,
  neckTooSoreToMove,
  spinalCordSigns,
  whenItHappened,
} from "./blocks";

export const trafficAccident: SymptomEntry = {
  id: "traffic-accident",
  name: { ko: "교통사고", en: "Road accident" },
  synonyms: {
    ko: [
      "차 사고가 났어요",
      "차에 치였어요",
      "접촉 사고",
      "뒤에서 받혔어요",
      "오토바이 사고",
      "자전거 사고",
      "킥보드 사고",
      "추돌 사고",
      "교통사고 후유증",
    ],
    en: [
      "car crash",
      "car accident",
      "hit by a car",
      "rear-ended",
      "motorbike crash",
      "bicycle accident",
      "scooter crash",
      "fender bender",
      "run over",
    ],
  },
  departments: ["orthopaedics", "emergency", "neurosurgery"],
  pharmacySuitable: false,
  firstAidId: "after-a-fall",
  relatedIds: ["neck-or-back-injury", "head-injury", "chest-or-belly-injury"],
  seekCareIf: [
    {
      ko: "숨이 차거나 졸리거나 팔다리에 힘이 빠져요 (119)",
      en: "Breathlessness, drowsiness or limb weakness starts (119)",
    },
    {
      ko: "배가 아프거나 토하거나 두통이 심해져요 (응급실)",
      en: "Belly pain, vomiting or a growing headache starts (ER)",
    },
    { ko: "다음 날 목이나 허리가 뻣뻣하고 아파요", en: "The neck or back is stiff and sore the next day" },
  ],
  questionSet: {
    id: "traffic-accident",
    questions: [
      anyOf(
        "danger",
        "먼저 차가 오지 않는 안전한 곳인지 확인하세요. 해당하는 것이 있나요?",
        "First make sure you are safe from traffic. Do any apply?",
        [
          sign.unresponsive,
          sign.fightingForBreath,
          sign.unstoppableBleeding,
          sign.shockSigns,
          dazedAfterInjury,
          spinalCordSigns,
          neckTooSoreToMove,
        ],
      ),
      anyOf("impact", "어떤 사고였나요?", "Was the accident any of these?", [
        redFlag(
          "self-harm",
          "스스로를 해치려고 일부러 낸 사고예요",
          "The crash was on purpose, to self-harm",
          "major-injury",
        ),
        redFlag(
          "trapped",
          "차 안에 갇혔거나 밖으로 튕겨 나갔어요",
          "Trapped in the vehicle, or thrown from it",
          "major-injury",
        ),
        redFlag(
          "struck",
          "걷거나 자전거, 오토바이, 킥보드를 타다 달리는 차에 치였어요",
          "Hit by a moving vehicle while on foot, a bike or a scooter",
          "major-injury",
        ),
        redFlag(
          "high-speed",
          "고속으로 부딪쳤거나 차가 뒤집히거나 크게 찌그러졌어요",
          "A high-speed crash, a rollover or a badly crushed vehicle",
          "major-injury",
        ),
        redFlag(
          "trunk",
          "사고 뒤 가슴이나 배가 계속 아프거나, 임신 중인데 하혈해요",
          "Constant chest or belly pain since the accident, or vaginal bleeding in pregnancy",
          "chest-or-belly-injury",
        ),
        cannotStand,
        boneShowing,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        concussionSigns,
        needsEr("pregnant", "임신 중에 교통사고가 났어요", "A road accident in pregnancy", "pregnancy-warning"),
        needsEr(
          "thinners",
          "피를 묽게 하는 약을 먹는데 머리나 몸통을 부딪쳤어요",
          "The head or trunk was hit while on a blood thinner",
          "head-injury",
        ),
        needsEr(
          "belt-mark",
          "목, 가슴, 배에 안전띠 모양 멍이 들었어요",
          "A seat-belt bruise across the neck, chest or belly",
          "chest-or-belly-injury",
        ),
        outOfShape,
        gapingWound,
        bloodInUrine,
      ]),
      injuredBaby,
      anyOf("pattern", "사고 뒤 이런 증상이 있나요?", "Since the accident, are there any of these?", [
        needsDoctor(
          "stiff",
          "사고 뒤 목이나 허리가 뻣뻣하고 아파요",
          "A stiff, sore neck or back since the accident",
          "neck-strain",
        ),
        needsDoctor(
          "headache",
          "사고 뒤 머리가 아프거나 어지러워요",
          "Headache or dizziness since the accident",
          "head-injury",
        ),
        needsDoctor("limb", "팔다리가 붓거나 움직이면 아파요", "A limb is swollen, or hurts to move", "sprain"),
        needsDoctor(
          "shaken",
          "사고 장면이 자꾸 떠오르거나 잠을 못 자요",
          "Flashbacks of the accident, or being unable to sleep",
          "panic",
        ),
        needsDoctor(
          "hard-to-judge",
          "사고를 당한 사람이 5세 미만이거나 65세 이상이에요",
          "The person in the accident is under 5, or 65 or over",
        ),
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, whenItHappened, bloodThinners, lastMeal],
  },
};
