import {
  anyOf,
  ask,
  needsDoctor,
  needsEr,
  no,
  notSure,
  onlyFor,
  redFlag,
  weighs,
  yes,
  type SymptomEntry,
} from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { unplannedWeightLoss } from "../whole-body/blocks";
import {
  bladderBlocked,
  bleedingAndFaint,
  blockedBowel,
  childBellySigns,
  lastStool,
  lowerRightPain,
  pastBellySurgery,
  tarryStool,
  vomitLook,
} from "./blocks";

export const constipation: SymptomEntry = {
  id: "constipation",
  name: { ko: "변비", en: "Constipation" },
  synonyms: {
    ko: [
      "변이 안 나와요",
      "똥이 안 나와요",
      "며칠째 화장실을 못 갔어요",
      "변이 딱딱해요",
      "토끼똥",
      "대변 보기 힘들어요",
      "잔변감",
      "숙변",
      "아기가 응가를 못 해요",
    ],
    en: [
      "constipated",
      "cannot poo",
      "cannot poop",
      "hard stools",
      "straining on the toilet",
      "no bowel movement for days",
      "backed up",
      "pellet stools",
      "baby straining to poo",
    ],
  },
  departments: ["internalMedicine", "familyMedicine", "paediatrics"],
  pharmacySuitable: true,
  firstAidId: "constipation",
  relatedIds: ["hemorrhoids", "bloating", "abdominal-pain"],
  seekCareIf: [
    { ko: "배가 부풀고 토하며 방귀도 안 나와요", en: "The belly swells with vomiting, and no gas passes" },
    { ko: "변에 피가 섞이거나 체중이 줄어요", en: "Blood is mixed into the stool, or weight is dropping" },
    {
      ko: "식사를 바꾸고 약을 써도 2주 넘게 그대로예요",
      en: "Two weeks of diet changes and laxatives make no difference",
    },
  ],
  questionSet: {
    id: "constipation",
    questions: [
      anyOf("danger", "변비와 함께 이런 증상이 있나요?", "With the constipation, are there any of these?", [
        sign.shockSigns,
        sign.suddenSevereBellyPain,
        bleedingAndFaint,
        redFlag(
          "foul-vomit",
          "짙은 초록색이거나 대변 냄새가 나는 것을 토했어요",
          "Vomit that is dark green or smells of stool",
          "waiting-for-help",
        ),
        redFlag(
          "nerves",
          "다리에 새로 힘이 빠지거나 항문 주위 감각이 없어요",
          "New leg weakness, or numbness around the anus",
          "waiting-for-help",
        ),
      ]),
      who,
      childBellySigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        blockedBowel,
        lowerRightPain,
        tarryStool,
        needsEr(
          "fever-and-pain",
          "38 °C 이상 열이 나면서 배가 쉬지 않고 아파요",
          "Constant belly pain with a fever of 38 °C (100.4 °F) or more",
          "waiting-for-help",
        ),
        bladderBlocked,
      ]),
      onlyFor(
        ["under3Months", "infant"],
        anyOf("baby", "아기의 변비가 이런가요?", "Do any of these describe the baby?", [
          needsDoctor(
            "not-growing",
            "아기 체중이 늘지 않거나 평소의 절반도 안 먹어요",
            "The baby is not gaining weight, or takes under half the usual feeds",
          ),
          needsDoctor("since-birth", "태어난 첫 달부터 변비가 있었어요", "Constipated since the first month of life"),
          needsDoctor("swollen", "아기 배가 늘 팽팽하게 부풀어 있어요", "The baby's belly stays tight and swollen"),
          needsDoctor("week", "일주일 넘게 변을 못 보고 힘들어해요", "No stool for over a week, and in discomfort"),
        ]),
      ),
      onlyFor(
        ["child", "adult", "older"],
        anyOf("pattern", "변비가 이런 양상인가요?", "Does the constipation follow any of these patterns?", [
          needsDoctor(
            "blood",
            "휴지에 묻는 정도가 아니라 변 속에 피가 섞여요",
            "Blood mixed into the stool, not just a spot on the paper",
          ),
          unplannedWeightLoss,
          needsDoctor(
            "week",
            "일주일 넘게 변을 못 봤거나 묽은 변이 새어 나와요",
            "No stool for over a week, or liquid stool is leaking",
          ),
          needsDoctor(
            "new-after-50",
            "50세가 넘어 배변 습관이 3주 넘게 달라졌어요",
            "A changed bowel habit for over 3 weeks, after age 50",
          ),
          needsDoctor(
            "no-relief",
            "변비약을 일주일 쓰거나 식습관을 한 달 바꿔도 그대로예요",
            "No better after a week of laxatives, or a month of more water and fibre",
          ),
          weighs(10, "days", "3일 넘게 변을 못 봤어요", "No stool for over 3 days"),
          weighs(
            10,
            "diet-failed",
            "물과 채소를 늘려도 변이 딱딱해요",
            "The stool stays hard despite more water and fibre",
          ),
        ]),
      ),
    ],
    erBranch: [worseningNow, vomitLook, fitToTravel, lastStool, pastBellySurgery],
    doctorBranch: [
      lastStool,
      ask(
        "new-medicine",
        "최근 철분제나 진통제 같은 약을 새로 먹기 시작했나요?",
        "Any new medicine lately, such as iron or a painkiller?",
        [yes(), no, notSure()],
      ),
    ],
  },
};
