import { anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { climbingWeakness, recentStrokeSigns, strokeCheck, strokeHistory, suddenLossOfBalance } from "./blocks";

/** A lay person cannot tell a facial nerve palsy from a stroke, so any droop of the last day is a red flag. */
export const facialDroop: SymptomEntry = {
  id: "facial-droop",
  name: { ko: "얼굴 한쪽 처짐", en: "Drooping face" },
  synonyms: {
    ko: [
      "입이 돌아갔어요",
      "안면 마비",
      "구안와사",
      "얼굴 한쪽이 안 움직여요",
      "입꼬리가 처졌어요",
      "한쪽 눈이 안 감겨요",
      "물이 입 한쪽으로 새요",
      "얼굴이 비뚤어졌어요",
      "벨마비",
    ],
    en: [
      "facial droop",
      "one side of face not moving",
      "Bell's palsy",
      "crooked smile",
      "mouth drooping",
      "cannot close one eye",
      "facial paralysis",
      "lopsided face",
      "drooping eyelid",
    ],
  },
  departments: ["neurology", "ent", "emergency"],
  pharmacySuitable: false,
  firstAidId: "stroke",
  relatedIds: ["one-sided-weakness", "speech-trouble", "ear-pain"],
  seekCareIf: [
    {
      ko: "팔다리 힘이 빠지거나 말이 어눌해지거나 겹쳐 보여요 (119)",
      en: "A limb goes weak, speech slurs or vision doubles (119)",
    },
    {
      ko: "눈이 아프고 빨개지거나 귀에 물집이 생겨요",
      en: "The eye turns red and sore, or blisters appear on the ear",
    },
  ],
  questionSet: {
    id: "facial-droop",
    questions: [
      anyOf("danger", "얼굴 처짐이 이렇게 나타났나요?", "Did the droop come in any of these ways?", [
        sign.strokeSigns,
        redFlag(
          "on-waking",
          "얼굴이 처진 지 24시간이 안 됐거나, 언제 시작됐는지 몰라요",
          "The droop appeared in the last 24 hours, or nobody knows when it began",
          "stroke",
        ),
        redFlag(
          "with-limb",
          "얼굴이 처지고 팔다리도 힘이 없거나 저려요",
          "A drooping face with a weak or numb arm or leg",
          "stroke",
        ),
        suddenLossOfBalance,
        sign.suddenSightLoss,
        sign.thunderclapHeadache,
        sign.newConfusion,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        sign.feverWithStiffNeck,
        climbingWeakness,
        redFlag(
          "eyelid",
          "한쪽 눈꺼풀이 갑자기 처지고 동공이 커졌거나 머리, 목이 아파요",
          "One eyelid has suddenly dropped, with a large pupil or head or neck pain",
          "stroke",
        ),
        needsEr(
          "after-blow",
          "머리나 얼굴을 다친 뒤 얼굴이 처졌어요",
          "The face has drooped since a head or face injury",
          "head-injury",
        ),
        needsEr(
          "mouth-only",
          "입은 처졌는데 그쪽 이마에는 주름이 잡혀요",
          "The mouth droops, but the forehead on that side still wrinkles",
        ),
        needsEr(
          "ear-infection",
          "얼굴이 처지고, 열이 나며 귀 뒤가 붓거나 고름이 나와요",
          "A drooping face with fever and a swollen or running ear",
          "waiting-for-help",
        ),
        recentStrokeSigns,
      ]),
      ask("course", "가장 가까운 것은 무엇인가요?", "Which is closest?", [
        needsDoctor(
          "ear-blisters",
          "얼굴이 처지고 귀가 아프거나 물집이 났어요",
          "A drooping face with ear pain or blisters",
          "nerve-symptoms",
        ),
        needsDoctor(
          "whole-side",
          "하루 넘게 이마부터 입까지 한쪽이 다 안 움직여요",
          "One whole side, forehead to mouth, has been weak for over a day",
          "nerve-symptoms",
        ),
        needsDoctor(
          "known",
          "이미 진료받은 얼굴 마비가 낫지 않아요",
          "A droop already seen by a doctor is not improving",
          "nerve-symptoms",
        ),
        notSure(needsEr("unclear", "원인을 알 수 없는 얼굴 처짐이에요", "A drooping face with no known cause")),
      ]),
    ],
    erBranch: [strokeCheck, worseningNow, fitToTravel, bloodThinners, strokeHistory],
  },
};
