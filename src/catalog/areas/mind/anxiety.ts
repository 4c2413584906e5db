import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import {
  breathlessAfterLyingUp,
  breathlessWithSwollenLeg,
  heartHistory,
  inhalerNotWorking,
  racingPulse,
} from "../chest/blocks";
import { afterNewMedicine, ketoacidosisSigns, lowSugarNotLifting, overactiveThyroidSigns } from "../whole-body/blocks";
import {
  alcoholWithdrawal,
  dangerToOthers,
  leaningOnAlcohol,
  losingTouch,
  recentAttempt,
  safeUntilSeen,
  selfHarmQuestion,
  sleeplessAndReckless,
  substancesToday,
} from "./blocks";

export const anxiety: SymptomEntry = {
  id: "anxiety",
  name: { ko: "불안·공황", en: "Anxiety or panic" },
  synonyms: {
    ko: [
      "불안해요",
      "공황 발작",
      "공황장애",
      "초조해요",
      "안절부절못해요",
      "걱정이 멈추지 않아요",
      "과호흡",
      "조마조마해요",
      "긴장이 안 풀려요",
      "스트레스가 심해요",
      "미칠 것 같이 무서워요",
    ],
    en: [
      "anxious",
      "panic attack",
      "cannot stop worrying",
      "on edge",
      "nervous",
      "hyperventilating",
      "stressed out",
      "freaking out",
      "sense of dread",
      "cannot calm down",
    ],
  },
  departments: ["psychiatry", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "panic",
  relatedIds: ["palpitations", "insomnia", "low-mood"],
  seekCareIf: [
    {
      ko: "가슴이 짓눌리거나, 쓰러지거나, 숨참이 가라앉지 않아요 (119)",
      en: "There is chest pressure, a collapse, or breathlessness that does not settle (119)",
    },
    { ko: "스스로를 해치고 싶은 생각이 들어요 (109)", en: "Thoughts of self-harm appear (109)" },
    {
      ko: "발작이 되풀이되거나 불안이 2주 넘게 생활을 방해해요",
      en: "Attacks keep coming, or worry disrupts life for over 2 weeks",
    },
  ],
  questionSet: {
    id: "anxiety",
    questions: [
      anyOf("danger", "불안과 함께 이런 증상이 있나요?", "With the anxiety, are there any of these?", [
        sign.heartAttackSigns,
        sign.intentToSelfHarm,
        recentAttempt,
        sign.fightingForBreath,
        sign.shockSigns,
        sign.newConfusion,
        dangerToOthers,
      ]),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      anyOf(
        "body",
        "몸의 병도 불안처럼 느껴질 수 있어요. 이런 경우인가요?",
        "A physical illness can feel like anxiety. Do any of these apply?",
        [
          redFlag(
            "arm-or-jaw",
            "까닭 없는 팔, 턱, 등 위쪽 통증이 새로 생겨 15분 넘게 가거나 식은땀이 나요",
            "New, unexplained arm, jaw or upper-back pain, for over 15 minutes or with a cold sweat",
            "heart-attack",
          ),
          sign.strokeSigns,
          sign.swollenAirway,
          breathlessWithSwollenLeg,
          breathlessAfterLyingUp,
          inhalerNotWorking,
          ketoacidosisSigns,
        ],
      ),
      selfHarmQuestion,
      anyOf("urgent", "지금 이런 상태인가요?", "Is any of this going on now?", [
        racingPulse,
        needsEr(
          "not-settling",
          "30분 넘게 진정하려 해도 숨이 계속 가빠요",
          "Still short of breath after 30 minutes of trying to calm down",
          "breathing-trouble",
        ),
        lowSugarNotLifting,
        needsEr(
          "stimulant",
          "각성제, 마약류, 다이어트약을 먹은 뒤 몹시 초조하고 진정이 안 돼요",
          "Very agitated after a stimulant, street drug or diet pill",
          "poisoning",
        ),
        alcoholWithdrawal,
        losingTouch,
        sleeplessAndReckless,
      ]),
      anyOf("pattern", "불안이 이런 양상인가요?", "Does the anxiety follow any of these patterns?", [
        needsDoctor(
          "first-attack",
          "심장이 뛰고 숨이 막히는 발작을 처음 겪었어요",
          "A first ever attack of pounding heart and breathlessness",
        ),
        needsDoctor("repeated", "공황 발작이 되풀이되거나 잦아져요", "Panic attacks keep coming, or come more often"),
        needsDoctor("lasting", "2주 넘게 거의 매일 불안해요", "Anxious most days for over 2 weeks"),
        needsDoctor("disabling", "불안 때문에 일, 학교, 외출을 못 해요", "Anxiety prevents work, school or going out"),
        overactiveThyroidSigns,
        afterNewMedicine,
        leaningOnAlcohol,
      ]),
    ],
    erBranch: [worseningNow, safeUntilSeen, substancesToday, fitToTravel, heartHistory],
  },
};
