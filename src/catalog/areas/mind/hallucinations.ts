import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import {
  alcoholWithdrawalDelirium,
  company,
  dangerToOthers,
  mentalHealthCare,
  notEatingOrDrinking,
  safeUntilSeen,
  selfHarmQuestion,
  sleeplessAndReckless,
  substancesToday,
  voicesUrgingSelfHarm,
} from "./blocks";

export const hallucinations: SymptomEntry = {
  id: "hallucinations",
  name: { ko: "환청·환각·망상", en: "Hearing or seeing things" },
  synonyms: {
    ko: [
      "환청이 들려요",
      "헛것이 보여요",
      "환각",
      "환시",
      "망상",
      "누가 나를 감시하는 것 같아요",
      "없는 목소리가 들려요",
      "조현병",
      "피해망상",
      "귀신이 보여요",
    ],
    en: [
      "hallucinations",
      "hearing voices",
      "seeing things that are not there",
      "paranoid",
      "delusions",
      "psychosis",
      "schizophrenia",
      "being watched or followed",
      "losing touch with reality",
    ],
  },
  departments: ["psychiatry", "neurology", "emergency"],
  pharmacySuitable: false,
  firstAidId: "mental-crisis",
  relatedIds: ["confusion", "self-harm-thoughts", "insomnia"],
  seekCareIf: [
    { ko: "자신이나 남을 해칠 것 같아요 (119, 112)", en: "Someone may get hurt (119 or 112)" },
    {
      ko: "열이 나거나, 시간과 장소를 모르거나, 자꾸 처져요 (119)",
      en: "There is fever, drowsiness, or not knowing the time or place (119)",
    },
    { ko: "완전히 깨어 있을 때 나타나거나 점점 잦아져요", en: "It happens when fully awake, or more and more often" },
  ],
  questionSet: {
    id: "hallucinations",
    questions: [
      anyOf("danger", "지금 이런 상황인가요?", "Is any of this happening now?", [
        sign.intentToSelfHarm,
        voicesUrgingSelfHarm,
        dangerToOthers,
        sign.hadSeizure,
        alcoholWithdrawalDelirium,
        redFlag(
          "disoriented",
          "갑자기 시간, 장소, 사람을 못 알아보거나 자꾸 처져요",
          "Suddenly not knowing the time, place or people, or very drowsy",
          "confusion",
        ),
        redFlag(
          "physical",
          "열이 나거나, 머리를 다쳤거나, 출산한 뒤에 환각이 생겼어요",
          "Hallucinations with a fever, or after a head injury or giving birth",
          "confusion",
        ),
      ]),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      selfHarmQuestion,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        needsEr(
          "first",
          "최근 며칠 사이 깨어 있을 때 처음으로 환각이나 망상이 생겼어요",
          "First ever voices, visions or strange beliefs while awake, begun in the last few days",
        ),
        needsEr(
          "drug",
          "약이나 약물을 먹은 뒤 환각이 생겼어요",
          "Hallucinations after a medicine or drug",
          "poisoning",
        ),
        needsEr(
          "acting-on-it",
          "환각이나 망상 때문에 숨거나 달아나는 등 위험하게 행동해요",
          "Hiding, fleeing or taking risks because of the voices or beliefs",
        ),
        notEatingOrDrinking,
        sleeplessAndReckless,
      ]),
      ask("kind", "가장 가까운 것은 무엇인가요?", "Which is closest?", [
        needsDoctor(
          "known",
          "치료 중인 병의 환각이나 망상이 다시 나타나요",
          "Voices, visions or beliefs from a known illness are back",
        ),
        needsDoctor(
          "awake",
          "깨어 있을 때 환각이나 이상한 생각이 나타나요",
          "Voices, visions or strange beliefs while fully awake",
        ),
        answer(
          "near-sleep",
          "잠들거나 깰 때만 잠깐 있고, 실제가 아닌 걸 알아요",
          "Only for a moment on falling asleep or waking, and known not to be real",
        ),
        notSure(
          needsDoctor(
            "unclear",
            "환각이나 망상인지 진료로 확인이 필요해요",
            "Possible voices, visions or strange beliefs need to be checked",
          ),
        ),
      ]),
    ],
    erBranch: [safeUntilSeen, substancesToday, fitToTravel, company, mentalHealthCare],
  },
};
