import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import { pregnancyFromTeens } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { afterNewMedicine, dailyMedicines, temperature } from "../whole-body/blocks";
import { strokeCheck } from "./blocks";

const aroundBirth = redFlag(
  "pregnant",
  "임신 중이거나 출산 6주 안에 경련했어요",
  "A seizure in pregnancy, or within 6 weeks of birth",
  "seizure",
);
const maybePregnant = needsDoctor(
  "maybe-pregnant",
  "임신일 수 있는데 경련했어요",
  "A seizure in someone who could be pregnant",
);

/** After a seizure, pregnancy is itself the finding, so no further question is needed. */
const pregnancyAsFinding = {
  ...pregnancyFromTeens,
  answers: pregnancyFromTeens.answers.map((stage) => {
    const { id, label, patient } = stage;
    if (!patient) return stage;
    return { ...(patient.pregnancy === "maybePregnant" ? maybePregnant : aroundBirth), id, label, patient };
  }),
};

export const seizure: SymptomEntry = {
  id: "seizure",
  name: { ko: "경련·발작", en: "Seizure" },
  synonyms: {
    ko: [
      "경련을 해요",
      "발작을 일으켰어요",
      "경기를 해요",
      "열성 경련",
      "뇌전증",
      "간질",
      "거품을 물고 쓰러졌어요",
      "눈이 돌아가고 몸이 뻣뻣해요",
      "온몸을 떨며 의식이 없어요",
      "열경기",
    ],
    en: [
      "having a fit",
      "convulsions",
      "epilepsy",
      "epileptic fit",
      "febrile seizure",
      "jerking and unconscious",
      "foaming at the mouth",
      "eyes rolled back and went stiff",
      "staring spells",
      "seizing",
    ],
  },
  departments: ["neurology", "paediatrics", "emergency"],
  pharmacySuitable: false,
  firstAidId: "seizure",
  relatedIds: ["unresponsive", "fainting", "child-fever"],
  seekCareIf: [
    { ko: "경련이 5분 넘게 가거나 다시 시작돼요 (119)", en: "A seizure lasts 5 minutes, or another begins (119)" },
    {
      ko: "깨어나지 않거나 숨쉬기 힘들어해요 (119)",
      en: "The person does not come round, or struggles to breathe (119)",
    },
    { ko: "평소보다 잦아지거나 모양이 달라져요", en: "Seizures come more often, or look different" },
  ],
  questionSet: {
    id: "seizure",
    questions: [
      anyOf("danger", "경련이 이런가요?", "Do any of these describe the seizure?", [
        redFlag(
          "ongoing",
          "지금 경련 중이거나 5분 넘게 했어요",
          "It is happening now, or lasted 5 minutes or more",
          "seizure",
        ),
        sign.unresponsive,
        sign.fightingForBreath,
        redFlag("first", "태어나서 처음 한 경련이에요", "A first ever seizure", "seizure"),
        redFlag("repeated", "24시간 안에 두 번 이상 경련했어요", "Two or more seizures in 24 hours", "seizure"),
        redFlag(
          "injury-or-water",
          "머리를 다친 뒤나 물속에서 경련했거나, 경련하다 크게 다쳤어요",
          "A seizure after a head injury or in water, or one that caused a bad injury",
          "seizure",
        ),
        redFlag(
          "not-recovered",
          "경련 뒤 30분이 지나도 정신이 흐리거나 한쪽 힘이 없어요",
          "Still confused, or weak on one side, 30 minutes after a seizure",
          "seizure",
        ),
      ]),
      who,
      pregnancyAsFinding,
      anyOf("cause", "이런 경우에 해당하나요?", "Do any of these apply?", [
        redFlag("baby", "돌 전 아기가 경련했어요", "A seizure in a baby under 1", "seizure"),
        redFlag("fever", "열이 나면서 경련했어요", "A seizure with a fever", "seizure"),
        redFlag("diabetes", "당뇨가 있는데 경련했어요", "A seizure in someone with diabetes", "seizure"),
        redFlag(
          "substance",
          "약물을 많이 먹었거나 술을 끊은 뒤 경련했어요",
          "A seizure after an overdose, or after stopping alcohol",
          "seizure",
        ),
        sign.thunderclapHeadache,
        sign.nonFadingRash,
      ]),
      ask("epilepsy", "뇌전증 진단을 받았나요?", "Has epilepsy been diagnosed?", [
        needsEr("undiagnosed", "뇌전증 진단을 받은 적이 없는데 경련했어요", "A seizure with no diagnosis of epilepsy"),
        needsEr(
          "different",
          "뇌전증이 있지만 이번 경련은 평소보다 길거나 달랐어요",
          "Has epilepsy, but this seizure was longer or different",
        ),
        answer(
          "usual",
          "뇌전증이 있고, 평소와 같은 경련 뒤 완전히 회복했어요",
          "Has epilepsy; this was the usual kind, with full recovery",
        ),
        notSure(
          needsEr("unknown", "경련한 사람의 병력을 알 수 없어요", "A seizure in someone whose history is not known"),
        ),
      ]),
      anyOf("control", "요즘 이런 일이 있었나요?", "Has any of this happened lately?", [
        needsDoctor(
          "missed-medicine",
          "경련 약을 걸렀거나 다 떨어졌어요",
          "Seizure medicine was missed, or has run out",
        ),
        needsDoctor(
          "more-often",
          "경련이 평소보다 잦거나 오랜만에 다시 생겼어요",
          "Seizures are more frequent, or back after a long gap",
        ),
        afterNewMedicine,
      ]),
    ],
    erBranch: [worseningNow, strokeCheck, fitToTravel, temperature, dailyMedicines],
  },
};
