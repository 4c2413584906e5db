import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import { afterNewMedicine, dailyMedicines } from "../whole-body/blocks";
import { dementiaSuddenlyWorse, nearFumes, recentStrokeSigns, strokeCheck } from "./blocks";

export const memoryProblem: SymptomEntry = {
  id: "memory-problem",
  name: { ko: "기억력 저하", en: "Memory problems" },
  synonyms: {
    ko: [
      "자꾸 깜빡깜빡해요",
      "건망증",
      "치매",
      "기억이 안 나요",
      "같은 말을 반복해요",
      "길을 잃어버려요",
      "기억 상실",
      "물건 둔 곳을 잊어요",
      "알츠하이머",
    ],
    en: [
      "forgetful",
      "memory loss",
      "dementia",
      "keep forgetting things",
      "amnesia",
      "repeating the same questions",
      "getting lost in familiar places",
      "Alzheimer's",
      "losing my memory",
    ],
  },
  departments: ["neurology", "psychiatry"],
  pharmacySuitable: false,
  firstAidId: "before-your-visit",
  relatedIds: ["confusion", "low-mood", "head-injury"],
  seekCareIf: [
    {
      ko: "갑자기 기억을 못 하거나 마비, 어눌한 말이 생겨요 (119)",
      en: "Memory fails suddenly, or there is weakness or slurred speech (119)",
    },
    {
      ko: "길을 잃거나 가스불, 약, 돈 관리를 못 해요",
      en: "The person gets lost, or cannot manage the stove, medicines or money",
    },
    { ko: "주변에서 알아챌 만큼 점점 나빠져요", en: "It worsens enough for others to notice" },
  ],
  questionSet: {
    id: "memory-problem",
    questions: [
      anyOf("danger", "기억 문제와 함께 이런 증상이 있나요?", "With the memory trouble, are there any of these?", [
        sign.strokeSigns,
        sign.hadSeizure,
        sign.newConfusion,
        sign.thunderclapHeadache,
        redFlag(
          "sudden",
          "오늘 갑자기 방금 일을 기억하지 못하고 같은 질문을 되풀이해요",
          "Suddenly today, cannot hold on to what just happened and repeats questions",
          "stroke",
        ),
        redFlag(
          "fever",
          "열이 나면서 기억이나 성격이 달라졌어요",
          "Fever with a change in memory or personality",
          "confusion",
        ),
        nearFumes,
      ]),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        needsEr(
          "after-blow",
          "최근 몇 주 안에 머리를 부딪친 뒤 기억에 문제가 생겼어요",
          "Memory trouble since a blow to the head in recent weeks",
          "head-injury",
        ),
        dementiaSuddenlyWorse,
        recentStrokeSigns,
        needsEr(
          "days",
          "며칠 사이에 기억력이 눈에 띄게 나빠졌어요",
          "Memory has clearly worsened within days",
          "confusion",
        ),
        needsEr(
          "alcohol",
          "술을 많이 마시고 잘 안 먹는데, 비틀거리거나 겹쳐 보여요",
          "Heavy drinking and little food, with staggering or double vision",
          "waiting-for-help",
        ),
      ]),
      anyOf("pattern", "기억 문제가 이런 양상인가요?", "Does the memory trouble follow any of these patterns?", [
        needsDoctor(
          "daily-life",
          "길을 잃거나 가스불, 약, 돈 관리에 실수가 생겨요",
          "Getting lost, or making mistakes with the stove, medicines or money",
        ),
        needsDoctor(
          "worsening",
          "몇 달째 기억력이 나빠지거나 주변에서 걱정해요",
          "Memory has worsened over months, or others have noticed",
        ),
        needsDoctor(
          "other-changes",
          "성격, 걸음걸이, 소변 조절도 달라졌어요",
          "Personality, walking or bladder control has changed too",
        ),
        needsDoctor(
          "mood",
          "깜빡하면서 2주 넘게 우울하거나 몹시 피곤해요",
          "Forgetful, with low mood or exhaustion for over 2 weeks",
        ),
        afterNewMedicine,
      ]),
    ],
    erBranch: [strokeCheck, worseningNow, fitToTravel, bloodThinners, dailyMedicines],
  },
};
