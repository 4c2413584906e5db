import { anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  climbingWeakness,
  coldLimb,
  nerveSignsAfterInjury,
  saddleNumbness,
  slowChangeAfterHeadBlow,
  strokeCheck,
  strokeHistory,
  suddenLossOfBalance,
} from "./blocks";

/** Weakness on one side is never left to home care, so every answer to the last question is a finding. */
export const oneSidedWeakness: SymptomEntry = {
  id: "one-sided-weakness",
  name: { ko: "한쪽 팔다리 힘 빠짐", en: "Weakness on one side" },
  synonyms: {
    ko: [
      "한쪽 팔에 힘이 안 들어가요",
      "한쪽 다리를 끌어요",
      "반신 마비",
      "뇌졸중",
      "중풍",
      "풍이 왔어요",
      "뇌경색",
      "뇌출혈",
      "몸 한쪽이 안 움직여요",
      "숟가락을 자꾸 떨어뜨려요",
      "편마비",
    ],
    en: [
      "stroke",
      "one arm is weak",
      "cannot lift one arm",
      "dragging one leg",
      "paralysed on one side",
      "mini-stroke",
      "TIA",
      "left side weak",
      "right side weak",
      "sudden paralysis",
    ],
  },
  departments: ["neurology", "emergency"],
  pharmacySuitable: false,
  firstAidId: "stroke",
  relatedIds: ["facial-droop", "speech-trouble", "numbness-tingling"],
  seekCareIf: [
    {
      ko: "갑자기 더 약해지거나 얼굴 처짐, 어눌한 말이 생겨요 (119)",
      en: "Weakness suddenly worsens, the face droops or speech slurs (119)",
    },
    {
      ko: "대소변 조절이 안 되거나 숨쉬기 힘들어요 (119)",
      en: "Bladder or bowel control goes, or breathing gets hard (119)",
    },
  ],
  questionSet: {
    id: "one-sided-weakness",
    questions: [
      anyOf("danger", "힘 빠짐이 이렇게 나타났나요?", "Did the weakness come in any of these ways?", [
        sign.unresponsive,
        sign.strokeSigns,
        redFlag(
          "on-waking",
          "자고 일어나니 한쪽 팔다리에 힘이 없거나, 언제 시작됐는지 몰라요",
          "Woke up with a weak arm or leg, or nobody knows when it began",
          "stroke",
        ),
        sign.thunderclapHeadache,
        sign.hadSeizure,
        nerveSignsAfterInjury,
      ]),
      who,
      anyOf("spine", "이런 증상도 있나요?", "Are there also any of these?", [
        saddleNumbness,
        climbingWeakness,
        suddenLossOfBalance,
        sign.suddenSightLoss,
        sign.newConfusion,
        coldLimb,
      ]),
      ask("course", "힘 빠짐이 어떻게 진행됐나요?", "How has the weakness gone?", [
        needsEr(
          "sudden-earlier",
          "하루보다 전에 갑자기 한쪽 힘이 빠졌어요 (지금 괜찮아도)",
          "One side went suddenly weak over a day ago (even if it has passed)",
        ),
        needsEr("days", "며칠 사이 점점 힘이 빠져요", "Weakness that has grown over days", "waiting-for-help"),
        slowChangeAfterHeadBlow,
        needsDoctor(
          "gradual",
          "몇 주, 몇 달에 걸쳐 서서히 약해졌어요",
          "Weakness that has crept on over weeks or months",
          "nerve-symptoms",
        ),
        needsDoctor(
          "known",
          "이미 진단받은 마비이고 달라지지 않았어요",
          "Weakness that is already diagnosed and unchanged",
          "nerve-symptoms",
        ),
        needsDoctor(
          "from-pain",
          "팔이나 다리 하나가 아파서 힘을 못 줄 뿐이에요",
          "One arm or leg is hard to use only because it hurts",
          "before-your-visit",
        ),
        notSure(needsEr("unclear", "원인을 알 수 없는 한쪽 힘 빠짐이에요", "Weakness on one side with no known cause")),
      ]),
    ],
    erBranch: [strokeCheck, worseningNow, fitToTravel, bloodThinners, strokeHistory],
  },
};
