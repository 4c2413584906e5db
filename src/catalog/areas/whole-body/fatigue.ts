import { answer, anyOf, ask, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { breathlessAtRest, cannotLieFlat, pulseNow } from "../chest/blocks";
import { veryIllChildSigns } from "../children/blocks";
import { climbingWeakness, nearFumes } from "../head/blocks";
import {
  blackStool,
  feverAfterTravel,
  feverOnChemotherapy,
  feverWithJaundice,
  ketoacidosisSigns,
  lastUrine,
  longTermIllness,
  lowSugarNotLifting,
  thirstAndUrination,
  unplannedWeightLoss,
} from "./blocks";

export const fatigue: SymptomEntry = {
  id: "fatigue",
  name: { ko: "피로·기운 없음", en: "Tiredness or weakness" },
  synonyms: {
    ko: [
      "피곤해요",
      "기운이 없어요",
      "만성 피로",
      "몸이 천근만근이에요",
      "기력이 없어요",
      "축 처져요",
      "나른해요",
      "자도 자도 졸려요",
      "맥이 없어요",
      "빈혈",
      "온몸에 힘이 없어요",
    ],
    en: [
      "fatigue",
      "tired all the time",
      "exhausted",
      "no energy",
      "worn out",
      "run down",
      "lethargic",
      "weak all over",
      "knackered",
      "anaemia",
      "sleepy all day",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "tiredness",
  relatedIds: ["insomnia", "low-mood", "weight-loss"],
  seekCareIf: [
    {
      ko: "가슴이 답답하거나, 숨이 차거나, 한쪽 힘이 빠져요 (119)",
      en: "There is chest pressure, breathlessness or weakness on one side (119)",
    },
    {
      ko: "검은 변, 황달, 심한 갈증, 체중 감소가 생겨요",
      en: "Black stool, yellow skin, great thirst or weight loss appears",
    },
    { ko: "충분히 쉬어도 2주 넘게 이어져요", en: "It lasts over 2 weeks despite enough rest" },
  ],
  questionSet: {
    id: "fatigue",
    questions: [
      anyOf("danger", "기운이 없으면서 이런 증상이 있나요?", "With the tiredness, are there any of these?", [
        sign.strokeSigns,
        sign.heartAttackSigns,
        sign.fightingForBreath,
        sign.newConfusion,
        sign.shockSigns,
        sign.sepsisSigns,
        ketoacidosisSigns,
      ]),
      who,
      veryIllChildSigns,
      anyOf("sudden", "이런 경우에 해당하나요?", "Do any of these apply?", [
        redFlag(
          "quiet-heart-attack",
          "갑자기 기운이 빠지면서 식은땀과 함께 숨이 차거나 메스꺼워요",
          "Sudden exhaustion with a cold sweat and breathlessness or nausea",
          "heart-attack",
        ),
        climbingWeakness,
        sign.nonFadingRash,
        feverOnChemotherapy,
        nearFumes,
        cannotLieFlat,
        sign.intentToSelfHarm,
      ]),
      anyOf("urgent", "지금 몸 상태가 이런가요?", "Is any of this true now?", [
        needsEr(
          "cannot-stand",
          "하루 이틀 새 혼자 서거나 걷지 못할 만큼 약해졌어요",
          "Within a day or two, has become too weak to stand or walk alone",
          "waiting-for-help",
        ),
        blackStool,
        breathlessAtRest,
        needsEr(
          "pulse",
          "기운이 없고, 쉴 때 맥박이 1분에 40번 아래이거나 130번을 넘어요 (청소년, 성인)",
          "Weak, with a resting pulse under 40 or over 130 a minute (teenager or adult)",
          "waiting-for-help",
        ),
        needsEr(
          "missed-treatment",
          "투석을 걸렀거나 오래 먹던 스테로이드를 끊은 뒤 기운이 없어요",
          "Weak after missing dialysis, or after stopping long-term steroids",
          "waiting-for-help",
        ),
        feverWithJaundice,
        feverAfterTravel,
      ]),
      anyOf("alongside", "이런 증상도 있나요?", "Are there also any of these?", [
        lowSugarNotLifting,
        thirstAndUrination,
        unplannedWeightLoss,
        needsDoctor(
          "pale",
          "창백하거나, 계단에서 숨이 차거나, 생리량이 많아요",
          "Pale, short of breath on stairs, or having heavy periods",
        ),
        needsDoctor(
          "infection",
          "피곤하면서 열이 나거나 목이 아프고 멍울이 부었어요",
          "Tired, with a fever or a sore throat and swollen glands",
        ),
        needsDoctor("yellow-or-swollen", "눈이 노랗거나 몸이 부어요", "Yellow eyes, or a swollen body"),
        needsDoctor(
          "slowed-down",
          "추위를 많이 타고 체중이 늘며 변비가 생겼어요",
          "Feeling the cold, with weight gain and constipation",
        ),
      ]),
      ask("course", "피로가 어떻게 이어지고 있나요?", "How has the tiredness gone?", [
        needsDoctor("lasting", "충분히 쉬어도 피로가 2주 넘게 이어져요", "Tired for over 2 weeks despite enough rest"),
        needsDoctor(
          "disabling",
          "피곤해서 일, 학교, 집안일을 못 해요",
          "Too tired for work, school or running the home",
        ),
        needsDoctor(
          "higher-risk",
          "65세 이상이거나 지병이 있는데 까닭 없이 기운이 떨어졌어요",
          "New, unexplained tiredness at 65 or over, or with a long-term illness",
        ),
        answer(
          "explained",
          "과로, 수면 부족, 감기 뒤에 생겼고 쉬면 나아져요",
          "It followed overwork, short sleep or a cold, and rest helps",
        ),
        answer("recent", "2주가 안 됐고 일상생활은 할 수 있어요", "Under 2 weeks, and daily life goes on"),
      ]),
    ],
    erBranch: [worseningNow, pulseNow, lastUrine, fitToTravel, longTermIllness],
  },
};
