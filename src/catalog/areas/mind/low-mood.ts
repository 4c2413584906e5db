import { anyOf, needsDoctor, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import { afterNewMedicine, unplannedWeightLoss } from "../whole-body/blocks";
import {
  company,
  dangerToOthers,
  leaningOnAlcohol,
  losingTouch,
  mentalHealthCare,
  notEatingOrDrinking,
  recentAttempt,
  safeUntilSeen,
  selfHarmQuestion,
  sleeplessAndReckless,
  substancesToday,
} from "./blocks";

export const lowMood: SymptomEntry = {
  id: "low-mood",
  name: { ko: "우울·의욕 저하", en: "Low mood" },
  synonyms: {
    ko: [
      "우울해요",
      "우울증",
      "의욕이 없어요",
      "아무것도 하기 싫어요",
      "자꾸 눈물이 나요",
      "마음이 힘들어요",
      "기분이 가라앉아요",
      "번아웃",
      "산후우울증",
      "사는 게 재미없어요",
    ],
    en: [
      "depressed",
      "depression",
      "feeling down",
      "sad all the time",
      "cannot stop crying",
      "no motivation",
      "hopeless",
      "burnout",
      "postnatal depression",
      "baby blues",
      "lost interest in everything",
    ],
  },
  departments: ["psychiatry", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "low-mood",
  relatedIds: ["self-harm-thoughts", "insomnia", "anxiety"],
  seekCareIf: [
    {
      ko: "죽고 싶거나 스스로를 해치고 싶은 생각이 들어요 (109, 급하면 119)",
      en: "Thoughts of dying or self-harm appear (109, or 119 if it cannot wait)",
    },
    {
      ko: "2주 넘게 이어지거나 먹고 자고 일하기가 어려워요",
      en: "It lasts over 2 weeks, or eating, sleeping or working gets hard",
    },
  ],
  questionSet: {
    id: "low-mood",
    questions: [
      anyOf("danger", "먼저 안전을 확인할게요. 이런 상황인가요?", "Safety comes first. Is any of this happening?", [
        recentAttempt,
        sign.intentToSelfHarm,
        dangerToOthers,
        sign.newConfusion,
        redFlag(
          "after-birth",
          "출산 뒤에 이상한 믿음이나 환청이 생겼거나 아기를 해칠 것 같아요",
          "Since giving birth: strange beliefs, voices, or feeling close to harming the baby",
          "mental-crisis",
        ),
      ]),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      selfHarmQuestion,
      anyOf("urgent", "우울한 기분과 함께 이런 변화가 있나요?", "With the low mood, are there any of these?", [
        losingTouch,
        notEatingOrDrinking,
        sleeplessAndReckless,
      ]),
      anyOf("pattern", "요즘 이렇게 지내고 있나요?", "Has it been like any of these?", [
        needsDoctor(
          "lasting",
          "2주 넘게 거의 매일 우울하거나 즐거운 일이 없어요",
          "Low, or enjoying nothing, most days for over 2 weeks",
        ),
        needsDoctor(
          "disabling",
          "기분 때문에 일, 학교, 집안일을 못 해요",
          "The mood prevents work, school or running the home",
        ),
        needsDoctor(
          "around-birth",
          "임신 중에 우울하거나, 출산 2주가 지나도 우울해요",
          "Low in pregnancy, or still low over 2 weeks after giving birth",
        ),
        needsDoctor(
          "relapse",
          "치료받던 우울증이나 조울증이 다시 심해져요",
          "Known depression or bipolar disorder is getting worse",
        ),
        unplannedWeightLoss,
        leaningOnAlcohol,
        afterNewMedicine,
      ]),
    ],
    erBranch: [safeUntilSeen, substancesToday, fitToTravel, company, mentalHealthCare],
  },
};
