import { anyOf, needsDoctor, redFlag, type SymptomEntry } from "../../authoring";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";

export const hiccups: SymptomEntry = {
  id: "hiccups",
  name: { ko: "딸꾹질", en: "Hiccups" },
  synonyms: {
    ko: [
      "딸꾹질이 안 멈춰요",
      "딸꾹딸꾹",
      "딸국질",
      "계속 딸꾹거려요",
      "아기 딸꾹질",
      "횡격막 경련",
      "밥 먹고 딸꾹질",
      "깔딱질",
    ],
    en: [
      "hiccough",
      "hiccuping",
      "cannot stop hiccuping",
      "constant hiccups",
      "baby hiccups",
      "diaphragm spasm",
      "hiccups after eating",
      "hiccups for days",
    ],
  },
  departments: ["internalMedicine", "familyMedicine", "neurology"],
  pharmacySuitable: false,
  firstAidId: "hiccups",
  relatedIds: ["heartburn", "indigestion"],
  seekCareIf: [
    {
      ko: "마비, 어눌한 말, 가슴 통증이 함께 와요 (119)",
      en: "They come with weakness, slurred speech or chest pain (119)",
    },
    { ko: "48시간 넘게 계속되거나 먹고 자기 어려워요", en: "They last over 48 hours, or prevent eating or sleep" },
  ],
  questionSet: {
    id: "hiccups",
    questions: [
      anyOf("danger", "딸꾹질과 함께 이런 증상이 있나요?", "With the hiccups, are there any of these?", [
        sign.strokeSigns,
        redFlag(
          "balance",
          "갑자기 중심을 못 잡거나 삼키지 못해요",
          "Suddenly unable to balance or to swallow",
          "stroke",
        ),
        sign.heartAttackSigns,
        sign.fightingForBreath,
        sign.newConfusion,
      ]),
      whoAmong(AGE.under3MonthsOftenWell, AGE.infant, AGE.child, AGE.adult, AGE.older),
      anyOf("pattern", "딸꾹질이 이런 양상인가요?", "Do the hiccups follow any of these patterns?", [
        needsDoctor("lasting", "딸꾹질이 48시간 넘게 계속돼요", "Hiccups for over 48 hours"),
        needsDoctor("disabling", "딸꾹질 때문에 먹거나 잘 수 없어요", "The hiccups prevent eating or sleep"),
        needsDoctor(
          "treatment",
          "새 약을 먹거나 수술을 받은 뒤에 시작됐어요",
          "They began after a new medicine or an operation",
        ),
        needsDoctor("unwell", "열, 기침, 구토가 함께 있어요", "They come with fever, a cough or vomiting"),
        needsDoctor(
          "illness",
          "콩팥병이나 암이 있는데 딸꾹질이 자꾸 나요",
          "Repeated hiccups with kidney disease or cancer",
        ),
      ]),
    ],
  },
};
