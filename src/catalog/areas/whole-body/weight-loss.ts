import { answer, anyOf, ask, needsDoctor, needsEr, notSure, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { pulseNow, racingPulse } from "../chest/blocks";
import {
  blackStool,
  cannotKeepFluids,
  feverWithJaundice,
  ketoacidosisSigns,
  lastUrine,
  longTermIllness,
  overactiveThyroidSigns,
  thirstAndUrination,
  thirstyChild,
} from "./blocks";

export const weightLoss: SymptomEntry = {
  id: "weight-loss",
  name: { ko: "체중 감소", en: "Losing weight" },
  synonyms: {
    ko: [
      "살이 빠져요",
      "이유 없이 체중이 줄어요",
      "몸무게가 줄었어요",
      "자꾸 말라요",
      "옷이 헐렁해졌어요",
      "먹어도 살이 빠져요",
      "수척해졌어요",
      "살이 쭉쭉 빠져요",
      "거식증",
    ],
    en: [
      "unexplained weight loss",
      "getting thinner",
      "clothes are loose",
      "dropping pounds",
      "wasting away",
      "losing weight without dieting",
      "underweight",
      "anorexia",
      "eating disorder",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "before-your-visit",
  relatedIds: ["loss-of-appetite", "fatigue", "high-blood-sugar"],
  seekCareIf: [
    { ko: "심한 갈증과 함께 토하거나 자꾸 처져요 (119)", en: "Great thirst comes with vomiting or drowsiness (119)" },
    {
      ko: "혈변, 멍울, 오래가는 기침이나 열이 있어요",
      en: "There is blood in the stool, a lump, or a lasting cough or fever",
    },
    { ko: "빼려고 하지 않았는데 체중이 계속 줄어요", en: "Weight keeps falling without trying" },
  ],
  questionSet: {
    id: "weight-loss",
    questions: [
      anyOf("danger", "체중이 줄면서 이런 증상이 있나요?", "With the weight loss, are there any of these?", [
        ketoacidosisSigns,
        sign.newConfusion,
        sign.shockSigns,
        sign.vomitedBlood,
        sign.coughedUpBlood,
        sign.intentToSelfHarm,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        blackStool,
        cannotKeepFluids,
        racingPulse,
        thirstyChild,
        needsEr(
          "starved",
          "굶거나 일부러 토해 왔고, 기절했거나 맥박이 매우 느리거나 불규칙해요",
          "Starving or purging, with a faint or a very slow or uneven pulse",
          "waiting-for-help",
        ),
        feverWithJaundice,
      ]),
      anyOf("alongside", "이런 증상도 있나요?", "Are there also any of these?", [
        thirstAndUrination,
        overactiveThyroidSigns,
        needsDoctor(
          "cough-or-sweats",
          "기침, 열, 밤에 나는 땀이 2주 넘게 이어져요",
          "Cough, fever or night sweats for over 2 weeks",
        ),
        needsDoctor(
          "gut",
          "음식이 걸리거나, 배가 자주 아프거나, 변이 달라졌어요",
          "Food sticks, the belly often hurts, or bowel habit has changed",
        ),
        needsDoctor("lump", "멍울이 만져지거나 눈이 노래요", "A lump, or yellow eyes"),
        needsDoctor(
          "eating",
          "우울해서 못 먹거나, 살찔까 봐 굶거나 토해요",
          "Too low to eat, or starving or purging for fear of gaining weight",
        ),
      ]),
      ask("amount", "체중이 어떻게 줄었나요?", "How did the weight come off?", [
        needsDoctor(
          "unexplained",
          "까닭 없이 체중이 계속 줄거나 반년 새 5%(60 kg이면 3 kg) 넘게 줄었어요",
          "Unexplained loss that continues, or over 5% in 6 months (3 kg of 60 kg)",
        ),
        needsDoctor("growing", "아이나 임신부의 체중이 줄어요", "Weight loss in a child, or in pregnancy"),
        answer("planned", "식단이나 운동으로 일부러 뺐어요", "On purpose, by diet or exercise"),
        answer(
          "recovering",
          "잠깐 앓거나 바쁜 동안 조금 줄었다가 멈췄어요",
          "A little during a short illness or busy spell, and it has stopped",
        ),
        notSure(
          needsDoctor("unknown", "체중이 왜, 얼마나 줄었는지 확인이 필요해요", "The weight loss needs to be checked"),
        ),
      ]),
    ],
    erBranch: [worseningNow, pulseNow, lastUrine, fitToTravel, longTermIllness],
  },
};
