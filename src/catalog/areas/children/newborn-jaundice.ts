import { answer, anyOf, ask, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import { began, lastUrine } from "../whole-body/blocks";
import { alertness, childBreathing, driedOutChild, greenVomit } from "./blocks";

export const newbornJaundice: SymptomEntry = {
  id: "newborn-jaundice",
  name: { ko: "신생아 황달", en: "Yellow skin in a newborn" },
  synonyms: {
    ko: [
      "아기가 노래요",
      "아기 얼굴이 노랗게 보여요",
      "아기 눈 흰자가 노래요",
      "모유 황달",
      "아기 황달",
      "신생아 피부가 누래요",
      "아기 황달 수치",
      "아기 변이 하얘요",
    ],
    en: [
      "newborn jaundice",
      "baby looks yellow",
      "baby has yellow eyes",
      "neonatal jaundice",
      "breast milk jaundice",
      "baby bilirubin",
      "jaundiced baby",
      "baby has pale poo",
    ],
  },
  departments: ["paediatrics"],
  pharmacySuitable: false,
  firstAidId: "newborn-jaundice",
  relatedIds: ["poor-feeding", "crying-baby", "child-fever"],
  seekCareIf: [
    {
      ko: "깨우기 어렵거나, 몸을 뒤로 젖히거나, 열이 나요 (119)",
      en: "The baby is hard to wake, arches backwards or has a fever (119)",
    },
    {
      ko: "노란빛이 배나 팔다리로 번지거나 잘 먹지 않아요",
      en: "The yellow spreads to the belly or limbs, or feeding is poor",
    },
    { ko: "변이 희거나 생후 2주가 지나도 노래요", en: "Stools are pale, or the yellow is still there at 2 weeks old" },
  ],
  questionSet: {
    id: "newborn-jaundice",
    questions: [
      anyOf(
        "danger",
        "노랗게 보이는 아기에게 이런 모습이 있나요?",
        "With the yellow skin, does the baby have any of these?",
        [
          sign.hadSeizure,
          sign.floppyChild,
          redFlag(
            "arching",
            "몸이 뻣뻣해지며 목과 등을 뒤로 젖혀요",
            "Goes stiff, and arches the neck and back",
            "very-ill-baby",
          ),
          sign.abnormalCryOrFontanelle,
          sign.childWorkingToBreathe,
          greenVomit,
          sign.nonFadingRash,
        ],
      ),
      whoAmong(AGE.under3MonthsOftenWell, AGE.infant),
      anyOf("urgent", "황달이 이런가요?", "Do any of these describe the yellow colour?", [
        needsEr(
          "first-day",
          "태어난 지 24시간 안에 노래졌어요",
          "It appeared within 24 hours of birth",
          "waiting-for-help",
        ),
        needsEr("palms", "손바닥이나 발바닥까지 노래요", "The palms or soles are yellow", "waiting-for-help"),
        needsEr(
          "not-feeding",
          "노랗고, 빠는 힘이 약하거나 두 번 넘게 연달아 먹지 않았어요",
          "Yellow, with a weak suck or more than 2 feeds refused in a row",
          "very-ill-baby",
        ),
        driedOutChild,
      ]),
      anyOf("course", "이런 점이 있나요?", "Are any of these true?", [
        needsDoctor(
          "pale-stool",
          "변이 흰색이나 회색이거나 소변이 진한 갈색이에요",
          "White or grey stools, or dark urine",
        ),
        needsDoctor(
          "spreading",
          "노란빛이 짙어지거나 배, 팔다리로 번져요",
          "The yellow is deepening, or spreading to the belly or limbs",
        ),
        needsDoctor("lasting", "생후 2주가 지났는데 노래요", "Yellow after 2 weeks of age"),
        needsDoctor(
          "higher-risk",
          "38주 전에 태어났거나, 엄마와 혈액형이 안 맞는다고 들었어요",
          "Born before 38 weeks, or with a known blood group mismatch",
        ),
        needsDoctor("intake", "젖은 기저귀가 줄거나 체중이 계속 줄어요", "Fewer wet nappies, or weight still falling"),
      ]),
      ask(
        "checked",
        "노래진 뒤에 의료진이 아기를 봤나요?",
        "Has a doctor or nurse seen the baby since the yellow appeared?",
        [
          needsDoctor("not-checked", "황달 검사를 아직 받지 않았어요", "The yellow colour has not been checked yet"),
          needsDoctor(
            "recheck",
            "진료 뒤에 더 노래졌거나 다시 검사하라고 들었어요",
            "Seen, but it has deepened since or a repeat test is due",
          ),
          answer(
            "checked",
            "검사에서 괜찮다고 했고 더 노래지지 않았어요",
            "Yes, the level was fine and it has not deepened",
          ),
        ],
      ),
    ],
    erBranch: [alertness, childBreathing, lastUrine, fitToTravel, began],
  },
};
