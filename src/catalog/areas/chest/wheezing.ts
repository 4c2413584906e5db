import { answer, anyOf, ask, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { veryIllChildSigns } from "../children/blocks";
import {
  breathlessAfterAllergen,
  breathlessAfterSmoke,
  breathlessAtRest,
  breathlessOnFewSteps,
  breathlessWithSwollenLeg,
  cannotLieFlat,
  chestInfectionInOldAge,
  coughAfterChoking,
  inhalerNotWorking,
  lowOxygen,
  noisyBreathIn,
  phlegm,
  pulseNow,
} from "./blocks";

export const wheezing: SymptomEntry = {
  id: "wheezing",
  name: { ko: "쌕쌕거림·천식", en: "Wheezing or asthma" },
  synonyms: {
    ko: [
      "쌕쌕거려요",
      "천식",
      "천식 발작",
      "숨 쉴 때 휘파람 소리가 나요",
      "천명",
      "색색거리는 숨소리",
      "흡입기가 안 들어요",
      "가슴에서 삑삑 소리가 나요",
      "기관지가 좁아진 느낌",
    ],
    en: [
      "wheezy",
      "asthma attack",
      "asthma flare-up",
      "whistling when breathing",
      "inhaler not helping",
      "need my inhaler more",
      "noisy breathing",
      "puffer not working",
      "ran out of inhaler",
    ],
  },
  departments: ["internalMedicine", "paediatrics", "emergency"],
  pharmacySuitable: false,
  firstAidId: "asthma-attack",
  relatedIds: ["shortness-of-breath", "cough", "allergic-reaction"],
  seekCareIf: [
    {
      ko: "말을 잇기 어렵거나 흡입기를 써도 낫지 않아요 (119)",
      en: "It gets hard to talk, or the inhaler does not help (119)",
    },
    { ko: "흡입기 효과가 4시간을 못 가요 (119)", en: "The inhaler wears off in under 4 hours (119)" },
    {
      ko: "밤에 깨거나 흡입기를 일주일에 3번 이상 써요",
      en: "It breaks sleep, or the inhaler is needed 3 or more times a week",
    },
  ],
  questionSet: {
    id: "wheezing",
    questions: [
      anyOf("danger", "쌕쌕거리면서 이런 증상이 있나요?", "With the wheeze, are there any of these?", [
        sign.swollenAirway,
        breathlessAfterAllergen,
        sign.fightingForBreath,
        inhalerNotWorking,
        noisyBreathIn,
        sign.newConfusion,
        redFlag(
          "exhausted",
          "숨 쉬느라 지쳤거나, 여전히 숨찬데 쌕쌕 소리가 잦아들어요",
          "Worn out by breathing, or the wheeze is fading while still breathless",
          "asthma-attack",
        ),
      ]),
      who,
      veryIllChildSigns,
      anyOf("readings", "이런 경우에 해당하나요?", "Do any of these apply?", [
        lowOxygen,
        redFlag(
          "peak-flow",
          "최대호기유량이 평소 최고치의 절반도 안 돼요",
          "Peak flow is under half of the personal best",
          "asthma-attack",
        ),
        redFlag(
          "chest-pain",
          "평소 천식과 다른, 짓누르거나 찌르는 가슴 통증이 있어요",
          "Crushing or stabbing chest pain, unlike the usual asthma tightness",
          "waiting-for-help",
        ),
        cannotLieFlat,
        breathlessAfterSmoke,
        breathlessWithSwollenLeg,
        sign.sepsisSigns,
      ]),
      anyOf("urgent", "지금 이런 상태인가요?", "Is it like any of these now?", [
        breathlessAtRest,
        breathlessOnFewSteps,
        coughAfterChoking,
        chestInfectionInOldAge,
        needsEr(
          "past-intensive-care",
          "천식으로 중환자실에 간 적이 있고 지금 다시 심해져요",
          "Worsening asthma in someone who once needed intensive care for it",
        ),
        needsEr(
          "despite-steroids",
          "스테로이드 약을 먹고 있는데도 숨쉬기가 더 나빠져요",
          "Breathing is getting worse despite steroid tablets",
        ),
      ]),
      ask("control", "가장 가까운 것은 무엇인가요?", "Which is closest?", [
        needsDoctor(
          "first",
          "천식 진단을 받은 적이 없는데 쌕쌕거려요",
          "Wheezing with no diagnosis of asthma",
          "breathing-trouble",
        ),
        needsDoctor("infection", "쌕쌕거리면서 열이 나거나 가래가 늘었어요", "Wheezing with a fever or more phlegm"),
        needsDoctor(
          "not-settled",
          "평소보다 심하거나 흡입기를 써도 쌕쌕거림이 남아 있어요",
          "The wheeze is worse than usual, or some is left after the inhaler",
        ),
        needsDoctor(
          "more-often",
          "밤에 깨거나 응급 흡입기를 일주일에 3번 이상 써요",
          "Wheeze breaks sleep, or the reliever is needed 3 or more times a week",
        ),
        needsDoctor("no-inhaler", "흡입기가 없거나 다 떨어졌어요", "There is no inhaler, or it has run out"),
        answer(
          "settled",
          "늘 있던 가벼운 증상이고 흡입기를 쓰고 완전히 가라앉았어요",
          "The usual mild wheeze, fully settled by the inhaler",
        ),
      ]),
    ],
    erBranch: [worseningNow, pulseNow, phlegm, fitToTravel, medicineTried],
  },
};
