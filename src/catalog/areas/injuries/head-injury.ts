import { answer, anyOf, ask, needsDoctor, needsEr, onlyFor, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  concussionSigns,
  dazedAfterInjury,
  gapingWound,
  headBlowOnThinners,
  highEnergyImpact,
  neckTooSoreToMove,
  whenItHappened,
} from "./blocks";

const vomiting = ask("vomiting", "다친 뒤 몇 번 토했나요?", "How many times has there been vomiting since?", [
  redFlag("repeated", "머리를 다친 뒤 두 번 이상 토했어요", "Vomited twice or more since the head injury"),
  answer("once", "한 번", "Once"),
  answer("never", "토하지 않았어요", "Not at all"),
]);

export const headInjury: SymptomEntry = {
  id: "head-injury",
  name: { ko: "머리 부딪침", en: "Head injury" },
  synonyms: {
    ko: [
      "머리를 부딪쳤어요",
      "머리를 박았어요",
      "뇌진탕",
      "머리에 혹이 났어요",
      "뒤통수를 찧었어요",
      "머리를 맞았어요",
      "머리를 쿵 했어요",
      "머리를 다쳤어요",
      "아기가 침대에서 떨어졌어요",
    ],
    en: [
      "hit my head",
      "bumped my head",
      "concussion",
      "bang on the head",
      "goose egg",
      "knocked out by a blow",
      "fell on my head",
      "head trauma",
      "baby fell off the bed",
    ],
  },
  departments: ["neurosurgery", "emergency"],
  pharmacySuitable: false,
  firstAidId: "head-injury",
  relatedIds: ["headache", "fall", "neck-or-back-injury"],
  seekCareIf: [
    {
      ko: "깨우기 어렵거나 경련, 마비, 어눌한 말이 나타나요 (119)",
      en: "Waking is hard, or there is a seizure, weakness or slurred speech (119)",
    },
    { ko: "토하거나 두통이 점점 심해져요 (응급실)", en: "Vomiting starts, or the headache keeps growing (ER)" },
    { ko: "어지럽거나 멍한 느낌이 다음 날까지 가요", en: "Dizziness or fogginess lasts into the next day" },
  ],
  questionSet: {
    id: "head-injury",
    questions: [
      anyOf("danger", "머리를 다친 뒤 이런 증상이 있나요?", "Since the head injury, are there any of these?", [
        sign.unresponsive,
        sign.hadSeizure,
        dazedAfterInjury,
        redFlag(
          "brain-signs",
          "팔다리 힘이 빠지거나, 말이나 걸음이 이상하거나, 둘로 보여요",
          "A weak limb, slurred speech, unsteady walking or double vision",
        ),
        redFlag(
          "skull-signs",
          "코나 귀에서 맑은 물이 나오거나, 귀에서 피가 나거나, 머리뼈가 꺼졌어요",
          "Clear fluid from the nose or ear, blood from an ear, or a dent in the skull",
        ),
        neckTooSoreToMove,
        highEnergyImpact,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        redFlag(
          "pupils-or-bruising",
          "양쪽 동공 크기가 다르거나, 귀 뒤나 양쪽 눈 둘레에 멍이 들었어요",
          "Unequal pupils, or bruising behind an ear or around both eyes",
        ),
        concussionSigns,
        headBlowOnThinners,
        needsEr(
          "growing-headache",
          "두통이 점점 심해지거나 행동이 평소와 달라요",
          "The headache keeps growing, or behaviour has changed",
        ),
        needsEr(
          "hard-to-judge",
          "술이나 약에 취한 상태이거나 뇌 수술을 받은 적이 있어요",
          "Drunk or drugged at the time, or past brain surgery",
        ),
        gapingWound,
      ]),
      onlyFor(
        ["under3Months", "infant"],
        anyOf("baby-head", "아기가 이런 경우에 해당하나요?", "Do any of these describe the baby?", [
          needsEr(
            "very-young",
            "생후 3개월이 안 된 아기가 머리를 부딪쳤어요",
            "A blow to the head at under 3 months old",
          ),
          needsEr("swelling", "아기 머리에 혹, 멍, 상처가 있어요", "The baby has a bump, bruise or cut on the head"),
          needsEr(
            "not-settling",
            "머리를 부딪친 뒤 계속 울거나 먹지 않아요",
            "The baby keeps crying or will not feed since the blow",
          ),
        ]),
      ),
      anyOf("pattern", "그 밖에 해당하는 것이 있나요?", "Does anything else here apply?", [
        needsDoctor(
          "self-harm",
          "스스로를 해치려고 일부러 머리를 부딪쳤어요",
          "The head was hit on purpose, to self-harm",
        ),
        needsDoctor(
          "foggy",
          "어지럽거나 메스껍거나 멍하고 집중이 안 돼요",
          "Dizzy, queasy, foggy or unable to concentrate",
        ),
        needsDoctor("headache", "두통이 하루 넘게 계속돼요", "A headache has lasted over a day"),
        needsDoctor("large-bump", "혹이 5 cm보다 커요", "The bump is over 5 cm (2 inches) wide"),
        needsDoctor("older", "65세 이상인데 머리를 부딪쳤어요", "A blow to the head at 65 or over"),
      ]),
    ],
    erBranch: [worseningNow, vomiting, fitToTravel, whenItHappened, bloodThinners],
  },
};
