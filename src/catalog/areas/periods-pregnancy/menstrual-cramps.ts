import { answer, anyOf, ask, needsDoctor, no, notSure, redFlag, weighs, yes, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { lowerRightPain } from "../belly/blocks";
import {
  bleedingNow,
  floodingBleed,
  gynaecologicalHistory,
  latePeriodWithSharpPain,
  pelvicPainWithFever,
  suddenOneSidedPain,
  toxicShockSigns,
  whoCanBePregnant,
} from "./blocks";

export const menstrualCramps: SymptomEntry = {
  id: "menstrual-cramps",
  name: { ko: "생리통", en: "Period pain" },
  synonyms: {
    ko: [
      "생리통이 심해요",
      "생리할 때 배가 아파요",
      "월경통",
      "생리 때 허리가 아파요",
      "그날이라 배가 아파요",
      "밑이 빠질 것 같은 생리",
      "생리 전 증후군",
      "생리 첫날 통증",
    ],
    en: [
      "menstrual cramps",
      "period cramps",
      "painful periods",
      "dysmenorrhoea",
      "time of the month pain",
      "PMS",
      "backache with my period",
      "endometriosis pain",
    ],
  },
  departments: ["obstetricsGynaecology"],
  pharmacySuitable: true,
  firstAidId: "period-pain",
  relatedIds: ["pelvic-pain", "vaginal-bleeding", "irregular-period"],
  seekCareIf: [
    {
      ko: "한쪽만 갑자기 몹시 아프거나 쓰러질 것 같아요 (응급실)",
      en: "There is sudden strong pain on one side, or faintness (ER)",
    },
    { ko: "열이 나거나 생리대를 한 시간마다 갈아야 해요", en: "There is fever, or a pad soaks through every hour" },
    { ko: "진통제를 먹어도 일상생활이 어려워요", en: "It stops daily life even with a painkiller" },
  ],
  questionSet: {
    id: "menstrual-cramps",
    questions: [
      anyOf("danger", "생리통과 함께 이런 증상이 있나요?", "With the period pain, are there any of these?", [
        sign.shockSigns,
        sign.suddenSevereBellyPain,
        floodingBleed,
        toxicShockSigns,
      ]),
      whoCanBePregnant,
      ask(
        "could-be-pregnant",
        "임신 검사가 양성이었거나, 생리를 걸러 임신이 의심되나요?",
        "Has a test been positive, or does a missed period suggest pregnancy?",
        [
          yes(
            redFlag(
              "pregnant",
              "임신일 수 있는데 배가 아프고 피가 나요",
              "Cramps and bleeding with a possible pregnancy",
              "pregnancy-warning",
            ),
          ),
          no,
          notSure(
            needsDoctor(
              "unsure",
              "배가 아프고 피가 나서 임신인지 확인이 필요해요",
              "With cramps and bleeding, pregnancy needs to be ruled out",
              "before-your-visit",
            ),
          ),
        ],
      ),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        latePeriodWithSharpPain,
        suddenOneSidedPain,
        lowerRightPain,
        pelvicPainWithFever,
      ]),
      anyOf("pattern", "생리통이 이런 양상인가요?", "Does the period pain follow any of these patterns?", [
        needsDoctor(
          "unusual",
          "이번 생리가 일주일 넘게 늦었거나 통증이 평소와 전혀 달라요",
          "This period was over a week late, or the pain is unlike the usual",
        ),
        needsDoctor("no-relief", "진통제를 먹어도 일상생활이 어려워요", "It stops daily life even with a painkiller"),
        needsDoctor(
          "heavy",
          "생리대를 1~2시간마다 갈거나 생리가 7일 넘게 가요",
          "A pad is soaked every 1 or 2 hours, or the period lasts over 7 days",
        ),
        needsDoctor(
          "growing",
          "달마다 더 아프거나 생리가 아닐 때도 아파요",
          "It is worse each month, or hurts between periods too",
        ),
        needsDoctor("discharge", "냄새나는 분비물이나 열이 있어요", "A foul-smelling discharge, or fever"),
      ]),
      ask("relief", "배를 따뜻하게 하고 쉬면 어떤가요?", "How is it with warmth and rest?", [
        weighs(10, "needs-relief", "쉬어도 아파서 진통제가 필요해요", "It still hurts enough to need a painkiller"),
        answer("eases", "견딜 만해요", "It is bearable"),
      ]),
    ],
    erBranch: [worseningNow, bleedingNow, fitToTravel, gynaecologicalHistory, lastMeal],
    doctorBranch: [bleedingNow, gynaecologicalHistory],
  },
};
