import { answer, anyOf, ask, needsDoctor, redFlag, type SymptomEntry } from "../../authoring";
import * as sign from "../../blocks/signs";
import { floodingBleed, latePeriodWithSharpPain, whoCanBePregnant } from "./blocks";

export const irregularPeriod: SymptomEntry = {
  id: "irregular-period",
  name: { ko: "생리 불순", en: "Late or irregular period" },
  synonyms: {
    ko: [
      "생리를 안 해요",
      "생리가 늦어져요",
      "생리가 불규칙해요",
      "무월경",
      "생리를 건너뛰었어요",
      "생리 주기가 들쭉날쭉해요",
      "생리를 한 달에 두 번 해요",
      "임신인 것 같아요",
      "갱년기 생리 변화",
    ],
    en: [
      "missed period",
      "period is late",
      "no period for months",
      "irregular cycle",
      "amenorrhoea",
      "skipped a period",
      "might be pregnant",
      "two periods in a month",
      "perimenopause",
    ],
  },
  departments: ["obstetricsGynaecology"],
  pharmacySuitable: false,
  firstAidId: "before-your-visit",
  relatedIds: ["vaginal-bleeding", "pelvic-pain", "pregnancy-bleeding-or-pain"],
  seekCareIf: [
    {
      ko: "생리가 늦는데 아랫배가 날카롭게 아프거나 쓰러질 것 같아요 (119)",
      en: "The period is late and there is sharp low belly pain or faintness (119)",
    },
    { ko: "임신 검사가 양성이에요", en: "A pregnancy test is positive" },
    { ko: "생리를 3달 넘게 안 해요", en: "There is no period for over 3 months" },
  ],
  sensitive: true,
  questionSet: {
    id: "irregular-period",
    questions: [
      anyOf(
        "danger",
        "생리가 불규칙하면서 이런 증상이 있나요?",
        "With the change in periods, are there any of these?",
        [sign.shockSigns, sign.suddenSevereBellyPain, floodingBleed, latePeriodWithSharpPain],
      ),
      whoCanBePregnant,
      ask("test", "임신 검사를 해 봤나요?", "Has a pregnancy test been done?", [
        redFlag(
          "positive-with-pain",
          "임신 검사가 양성이고, 피가 나거나 배가 날카롭게 아파요",
          "A positive pregnancy test, with bleeding or sharp belly pain",
          "pregnancy-warning",
        ),
        needsDoctor("positive", "임신 검사가 양성이에요", "The pregnancy test is positive"),
        needsDoctor(
          "not-done",
          "임신일 수 있는데 아직 검사하지 않았어요",
          "Pregnancy is possible and has not been tested",
        ),
        answer("negative", "음성이에요", "It is negative"),
        answer("not-possible", "임신 가능성이 없어요", "There is no chance of pregnancy"),
      ]),
      anyOf("pattern", "생리가 이런 양상인가요?", "Do the periods follow any of these patterns?", [
        needsDoctor("absent", "생리를 3달 넘게 안 했어요", "No period for over 3 months"),
        needsDoctor(
          "between",
          "생리 사이나 성관계 뒤에 피가 나요",
          "Bleeding between periods or after sex",
          "vaginal-bleeding",
        ),
        needsDoctor(
          "long-or-close",
          "생리가 7일 넘게 가거나 주기가 자꾸 21일보다 짧아요",
          "Periods last over 7 days, or keep coming under 21 days apart",
        ),
        needsDoctor(
          "hormones",
          "체중이 크게 변하거나, 털이 늘거나, 젖이 나와요",
          "A big change in weight, new body hair or milk from the nipples",
        ),
        needsDoctor("not-begun", "만 15세가 넘었는데 초경이 없어요", "No first period by age 15"),
      ]),
    ],
  },
};
