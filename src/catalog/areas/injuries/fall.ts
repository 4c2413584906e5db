import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, lastMeal, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { painRelief } from "../back-limbs/blocks";
import { bleedingInPregnancy } from "../belly/blocks";
import {
  cannotStand,
  concussionSigns,
  dazedAfterInjury,
  gapingWound,
  headBlowOnThinners,
  highEnergyImpact,
  injuredBaby,
  neckTooSoreToMove,
  spinalCordSigns,
  whenItHappened,
} from "./blocks";

export const fall: SymptomEntry = {
  id: "fall",
  name: { ko: "넘어짐·떨어짐", en: "A fall" },
  synonyms: {
    ko: [
      "넘어졌어요",
      "낙상",
      "미끄러졌어요",
      "계단에서 굴렀어요",
      "엉덩방아를 찧었어요",
      "사다리에서 떨어졌어요",
      "화장실에서 넘어졌어요",
      "빙판에서 꽈당",
      "추락",
      "넘어져서 못 일어나요",
    ],
    en: [
      "fell over",
      "slipped",
      "tripped",
      "fell down the stairs",
      "fell off a ladder",
      "took a tumble",
      "fell and cannot get up",
      "elderly parent fell",
      "fell from a height",
    ],
  },
  departments: ["orthopaedics", "emergency", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "after-a-fall",
  relatedIds: ["head-injury", "suspected-fracture", "hip-pain"],
  seekCareIf: [
    {
      ko: "자꾸 졸리거나 헷갈려 하거나 일어설 수 없어요 (119)",
      en: "Drowsiness or confusion starts, or standing becomes impossible (119)",
    },
    { ko: "토하거나 두통이 심해져요 (응급실)", en: "Vomiting starts, or a headache grows (ER)" },
    { ko: "3일이 지나도 아프거나 또 넘어져요", en: "It still hurts in 3 days, or there is another fall" },
  ],
  questionSet: {
    id: "fall",
    questions: [
      anyOf(
        "danger",
        "억지로 일으키지 말고 답해 주세요. 해당하는 것이 있나요?",
        "Do not force the person up. Do any of these apply?",
        [
          sign.unresponsive,
          sign.unstoppableBleeding,
          dazedAfterInjury,
          spinalCordSigns,
          neckTooSoreToMove,
          cannotStand,
          highEnergyImpact,
        ],
      ),
      anyOf("cause", "넘어지기 전후에 이런 일이 있었나요?", "Around the time of the fall, was there any of these?", [
        redFlag(
          "self-harm",
          "스스로를 해치려고 일부러 떨어졌어요",
          "The fall was on purpose, to self-harm",
          "major-injury",
        ),
        sign.strokeSigns,
        sign.hadSeizure,
        redFlag(
          "heart-signs",
          "가슴이 아프거나 심하게 두근거리거나 숨이 찼어요",
          "Chest pain, a racing heart or breathlessness",
          "waiting-for-help",
        ),
        sign.shockSigns,
        redFlag(
          "long-lie",
          "1시간 넘게 바닥에서 일어나지 못했어요",
          "Over an hour on the floor, unable to get up",
          "waiting-for-help",
        ),
        bleedingInPregnancy,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        concussionSigns,
        headBlowOnThinners,
        needsEr("blackout", "정신을 잃어서 넘어졌어요", "A blackout caused the fall", "fainting"),
        needsEr(
          "broken-limb",
          "팔다리가 휘었거나 전혀 쓸 수 없어요",
          "A limb looks bent, or cannot be used at all",
          "fracture",
        ),
        gapingWound,
        needsEr(
          "trunk",
          "배나 옆구리 속이 계속 아프거나 소변에 피가 섞여요",
          "Lasting pain deep in the belly or side, or blood in the urine",
          "chest-or-belly-injury",
        ),
        needsEr(
          "pregnant",
          "임신 20주가 넘었거나, 임신 중에 배를 부딪쳤어요",
          "Over 20 weeks pregnant, or pregnant and hit on the belly",
          "pregnancy-warning",
        ),
      ]),
      injuredBaby,
      anyOf("pattern", "그 밖에 해당하는 것이 있나요?", "Does anything else here apply?", [
        needsDoctor(
          "bone-spot",
          "뼈 한 곳이 붓고 누르면 날카롭게 아파요",
          "One spot on a bone is swollen and sharply tender",
          "fracture",
        ),
        needsDoctor(
          "older",
          "65세 이상이고 머리를 부딪쳤거나 허리, 엉덩이가 아파요",
          "Aged 65 or over, with a knock to the head or a sore back or hip",
        ),
        needsDoctor(
          "unwell",
          "어지럽거나 열이 나거나 기운이 없어서 넘어졌어요",
          "Dizziness, fever or weakness led to the fall",
        ),
        needsDoctor("repeated", "요즘 까닭 없이 자꾸 넘어져요", "There have been several unexplained falls lately"),
        needsDoctor(
          "lasting",
          "넘어진 지 3일이 지나도 통증이 줄지 않아요",
          "The pain has not eased 3 days after the fall",
        ),
      ]),
      painRelief,
    ],
    erBranch: [worseningNow, fitToTravel, whenItHappened, bloodThinners, lastMeal],
    doctorBranch: [whenItHappened, bloodThinners],
  },
};
