import { answer, anyOf, ask, needsDoctor, redFlag, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineTried } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import { cannotLieFlat } from "../chest/blocks";
import { afterNewMedicine } from "../whole-body/blocks";
import {
  alcoholWithdrawal,
  alcoholWithdrawalDelirium,
  company,
  leaningOnAlcohol,
  losingTouch,
  safeUntilSeen,
  selfHarmQuestion,
  sleeplessAndReckless,
  substancesToday,
} from "./blocks";

const hoursSlept = ask("hours-slept", "요즘 하룻밤에 몇 시간쯤 자나요?", "About how much sleep a night, lately?", [
  answer("little", "3시간 미만", "Under 3 hours"),
  answer("some", "3~5시간", "3 to 5 hours"),
  answer("more", "5시간 넘게", "Over 5 hours"),
]);

export const insomnia: SymptomEntry = {
  id: "insomnia",
  name: { ko: "잠이 안 옴", en: "Trouble sleeping" },
  synonyms: {
    ko: [
      "불면증",
      "잠이 안 와요",
      "잠을 못 자요",
      "자다가 자꾸 깨요",
      "밤새 뒤척여요",
      "새벽에 일찍 깨요",
      "뜬눈으로 밤을 새웠어요",
      "잠을 설쳐요",
      "수면 장애",
      "시차 적응",
    ],
    en: [
      "insomnia",
      "cannot sleep",
      "cannot fall asleep",
      "keep waking up",
      "awake all night",
      "tossing and turning",
      "waking too early",
      "sleepless nights",
      "jet lag",
      "sleep apnoea",
    ],
  },
  departments: ["psychiatry", "familyMedicine", "neurology"],
  pharmacySuitable: true,
  firstAidId: "sleep-trouble",
  relatedIds: ["anxiety", "low-mood", "fatigue"],
  seekCareIf: [
    { ko: "죽고 싶거나 스스로를 해치고 싶은 생각이 들어요 (109)", en: "Thoughts of dying or self-harm appear (109)" },
    { ko: "숨이 차서 깨거나 운전 중에 졸아요", en: "Breathlessness breaks sleep, or there is dozing at the wheel" },
    { ko: "한 달 넘게 이어져 낮 생활이 힘들어요", en: "It goes on for over a month and spoils the day" },
  ],
  questionSet: {
    id: "insomnia",
    questions: [
      anyOf("danger", "잠을 못 자면서 이런 일이 있나요?", "Along with the poor sleep, are there any of these?", [
        sign.intentToSelfHarm,
        redFlag(
          "sleeping-pills",
          "잠을 자려고 수면제를 정해진 양보다 훨씬 많이 먹었어요",
          "Far more sleeping pills than directed were taken to get to sleep",
          "poisoning",
        ),
        sign.heartAttackSigns,
        cannotLieFlat,
        sign.newConfusion,
        alcoholWithdrawalDelirium,
      ]),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      selfHarmQuestion,
      anyOf("cause", "잠을 못 자는 것이 이런 일과 관련 있나요?", "Is the poor sleep tied to any of these?", [
        sleeplessAndReckless,
        losingTouch,
        alcoholWithdrawal,
        needsDoctor("breathing", "자다가 숨이 멎거나 숨이 차서 깨요", "Breathing stops in sleep, or gasping breaks it"),
        needsDoctor(
          "body",
          "통증, 잦은 소변, 다리 불편감 때문에 밤마다 깨요",
          "Pain, passing urine or restless legs break sleep every night",
        ),
        needsDoctor("mood", "2주 넘게 거의 매일 우울하거나 불안해요", "Low or anxious most days for over 2 weeks"),
        afterNewMedicine,
      ]),
      anyOf("effect", "잠 문제가 이 정도인가요?", "Has the sleep trouble come to any of these?", [
        needsDoctor(
          "lasting",
          "한 달 넘게 일주일에 3일 이상 못 자요",
          "Poor sleep 3 or more nights a week for over a month",
        ),
        needsDoctor("dozing", "운전, 일, 수업 중에 깜빡 잠들어요", "Dozing off while driving, working or in class"),
        leaningOnAlcohol,
        weighs(
          10,
          "wants-advice",
          "수면 습관을 바꿔 봐도 며칠째 잠들기 어려워요",
          "Several bad nights despite better sleep habits",
        ),
      ]),
    ],
    erBranch: [safeUntilSeen, substancesToday, fitToTravel, company, hoursSlept],
    doctorBranch: [hoursSlept, medicineTried],
  },
};
