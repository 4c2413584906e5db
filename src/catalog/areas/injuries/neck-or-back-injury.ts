import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, lastMeal, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { painRelief } from "../back-limbs/blocks";
import {
  bloodInUrine,
  concussionSigns,
  highEnergyImpact,
  injuredBaby,
  neckTooSoreToMove,
  spinalCordSigns,
  whenItHappened,
} from "./blocks";

export const neckOrBackInjury: SymptomEntry = {
  id: "neck-or-back-injury",
  name: { ko: "목·허리 다침", en: "Neck or back injury" },
  synonyms: {
    ko: [
      "목을 다쳤어요",
      "허리를 다쳤어요",
      "목이 꺾였어요",
      "척추를 다쳤어요",
      "등을 세게 부딪쳤어요",
      "꼬리뼈를 찧었어요",
      "다이빙하다 다쳤어요",
      "척추 압박골절",
    ],
    en: [
      "whiplash",
      "spinal injury",
      "landed on my back",
      "hurt my neck in a tackle",
      "broken neck",
      "bruised tailbone",
      "diving injury",
      "blow to the spine",
    ],
  },
  departments: ["orthopaedics", "neurosurgery", "emergency"],
  pharmacySuitable: true,
  firstAidId: "back-strain",
  relatedIds: ["back-pain", "neck-pain", "traffic-accident"],
  seekCareIf: [
    {
      ko: "팔다리가 저리고 힘이 빠지거나 대소변 조절이 안 돼요 (119)",
      en: "Limbs turn numb or weak, or bladder or bowel control changes (119)",
    },
    { ko: "통증이 심해지거나 일주일이 지나도 그대로예요", en: "The pain grows, or is no better in a week" },
  ],
  questionSet: {
    id: "neck-or-back-injury",
    questions: [
      anyOf(
        "danger",
        "몸을 움직이지 말고 답해 주세요. 해당하는 것이 있나요?",
        "Keep the person still as you answer. Do any apply?",
        [
          sign.unresponsive,
          sign.fightingForBreath,
          spinalCordSigns,
          redFlag(
            "bladder-or-saddle",
            "대소변 조절이 안 되거나 항문 주변 감각이 없어요",
            "Bladder or bowel control is lost, or there is numbness around the anus",
            "spine-injury",
          ),
          neckTooSoreToMove,
          highEnergyImpact,
          redFlag("head-first", "다이빙 등으로 머리부터 떨어졌어요", "Landed head first, as in a dive", "spine-injury"),
        ],
      ),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        redFlag(
          "cannot-rise",
          "넘어지거나 부딪친 뒤 아파서 앉거나 설 수 없어요",
          "Unable to sit or stand since a fall or blow",
          "spine-injury",
        ),
        redFlag(
          "older-neck",
          "65세 이상이고 넘어지거나 부딪친 뒤 목이 아파요",
          "Neck pain after a fall or blow at 65 or over",
          "spine-injury",
        ),
        needsEr(
          "bone-tender",
          "넘어지거나 부딪친 뒤 등뼈 한가운데를 누르면 몹시 아파요",
          "After a fall or blow, one spot on the spine itself is very tender",
          "spine-injury",
        ),
        bloodInUrine,
        concussionSigns,
      ]),
      injuredBaby,
      anyOf("pattern", "통증이 이런 양상인가요?", "Does the pain follow any of these patterns?", [
        needsDoctor("radiating", "한쪽 팔이나 다리로 통증이 뻗쳐요", "Pain shoots down one arm or leg"),
        needsDoctor(
          "fragile-bones",
          "65세 이상이거나 골다공증이 있거나 척추 수술을 받았어요",
          "Aged 65 or over, or with osteoporosis or past spine surgery",
        ),
        needsDoctor(
          "whiplash",
          "다치고 몇 시간 뒤부터 목이 뻣뻣해졌어요",
          "The neck stiffened some hours after the injury",
          "neck-strain",
        ),
        needsDoctor(
          "no-relief",
          "진통제를 먹어도 잠을 못 자거나 걷기 어려워요",
          "Sleeping or walking is hard, even with a painkiller",
        ),
        needsDoctor(
          "lasting",
          "점점 심해지거나 일주일이 지나도 전혀 낫지 않아요",
          "It is getting worse, or no better at all after a week",
        ),
      ]),
      painRelief,
    ],
    erBranch: [worseningNow, fitToTravel, whenItHappened, bloodThinners, lastMeal],
    doctorBranch: [whenItHappened, medicineTried],
  },
};
