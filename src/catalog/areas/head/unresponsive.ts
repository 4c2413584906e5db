import { answer, anyOf, ask, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { heartHistory, pulseNow } from "../chest/blocks";
import { dailyMedicines } from "../whole-body/blocks";
import { faintWithBellyPain } from "./blocks";

/** Someone who has come round still needs a doctor, so every answer to the last question is a finding. */
export const unresponsive: SymptomEntry = {
  id: "unresponsive",
  name: { ko: "의식이 없음", en: "Not responding" },
  synonyms: {
    ko: [
      "의식이 없어요",
      "깨워도 안 일어나요",
      "불러도 반응이 없어요",
      "숨을 안 쉬어요",
      "사람이 쓰러져 있어요",
      "심정지",
      "심폐소생술",
      "맥박이 없어요",
      "혼수상태",
      "의식 불명",
    ],
    en: [
      "unconscious",
      "unresponsive",
      "will not wake up",
      "not breathing",
      "no pulse",
      "cardiac arrest",
      "needs CPR",
      "found collapsed",
      "out cold",
      "coma",
    ],
  },
  departments: ["emergency"],
  pharmacySuitable: false,
  firstAidId: "unresponsive",
  relatedIds: ["fainting", "seizure", "confusion"],
  seekCareIf: [
    {
      ko: "다시 반응이 없어지거나 숨소리가 이상해요 (119)",
      en: "The person stops responding again, or breathes oddly (119)",
    },
    {
      ko: "정신이 흐리거나 가슴 통증, 마비, 심한 두통이 생겨요 (119)",
      en: "There is confusion, chest pain, weakness or a bad headache (119)",
    },
  ],
  questionSet: {
    id: "unresponsive",
    questions: [
      ask(
        "danger",
        "어깨(아기는 발바닥)를 두드리며 불러 보세요. 어떤가요?",
        "Tap the shoulders (a baby's foot) and shout. What happens?",
        [
          redFlag(
            "adult-not-breathing",
            "어른이 반응이 없고, 숨을 안 쉬거나 헐떡이기만 해요",
            "An adult does not respond, and is not breathing or only gasping",
            "cpr-adult",
          ),
          redFlag(
            "child-not-breathing",
            "돌이 지난 아이가 반응이 없고, 숨을 안 쉬거나 헐떡이기만 해요",
            "A child over 1 does not respond, and is not breathing or only gasping",
            "cpr-child",
          ),
          redFlag(
            "infant-not-breathing",
            "돌 전 아기가 반응이 없고, 숨을 안 쉬거나 헐떡이기만 해요",
            "A baby under 1 does not respond, and is not breathing or only gasping",
            "cpr-infant",
          ),
          redFlag(
            "breathing",
            "반응은 없지만 숨은 고르게 쉬어요",
            "No response, but breathing normally",
            "recovery-position",
          ),
          redFlag(
            "breathing-unknown",
            "반응이 없고 숨을 쉬는지 모르겠어요",
            "No response, and not sure about breathing",
            "unresponsive",
          ),
          redFlag(
            "drowsy",
            "반응은 하지만 정신이 흐리거나 자꾸 다시 잠들어요",
            "Responds, but is confused or keeps drifting off",
            "confusion",
          ),
          answer("awake", "지금은 완전히 깨어났어요", "Fully awake now"),
        ],
      ),
      who,
      anyOf("before", "깨어나기 전후에 이런 일이 있었나요?", "Before or after waking, was there any of these?", [
        sign.hadSeizure,
        sign.strokeSigns,
        sign.heartAttackSigns,
        redFlag(
          "long",
          "1분 넘게 깨울 수 없었거나, 파래지거나 숨을 멈췄어요",
          "Could not be woken for over a minute, went blue or stopped breathing",
          "waiting-for-help",
        ),
        redFlag(
          "substance",
          "약, 술, 가스 때문에 의식을 잃었을 수 있어요",
          "Medicine, drugs, alcohol or fumes may have caused it",
          "poisoning",
        ),
        redFlag("injury", "머리를 다치고 의식을 잃었어요", "Knocked out by a head injury", "head-injury"),
        faintWithBellyPain,
      ]),
      ask("kind", "가장 가까운 것은 무엇인가요?", "Which is closest?", [
        redFlag(
          "heart",
          "운동 도중이나 가슴이 두근거린 직후에 정신을 잃었어요",
          "Passed out in the middle of exercise, or just after palpitations",
          "waiting-for-help",
        ),
        needsEr(
          "higher-risk",
          "65세 이상이거나, 임신 중이거나, 심장병이나 당뇨가 있는데 기절했어요",
          "Fainted when 65 or over, pregnant, or with heart disease or diabetes",
          "fainting",
        ),
        needsEr(
          "unexplained",
          "까닭 모르게 한동안 반응이 없었어요",
          "A spell of not responding, with no clear cause",
          "waiting-for-help",
        ),
        needsDoctor(
          "simple-faint",
          "건강한 사람이 오래 서 있거나 놀란 뒤 몇 초 기절했어요",
          "A healthy person fainted for seconds after long standing or a fright",
          "fainting",
        ),
      ]),
    ],
    erBranch: [worseningNow, pulseNow, fitToTravel, heartHistory, dailyMedicines],
  },
};
