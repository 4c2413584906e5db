import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { diabetesTreatment, longTermIllness } from "./blocks";

export const lowBloodSugar: SymptomEntry = {
  id: "low-blood-sugar",
  name: { ko: "저혈당", en: "Low blood sugar" },
  synonyms: {
    ko: [
      "혈당이 낮아요",
      "당이 떨어졌어요",
      "저혈당 쇼크",
      "배고프고 손이 떨리고 식은땀이 나요",
      "인슐린을 너무 많이 맞았어요",
      "혈당이 70 아래예요",
      "당뇨약 먹고 밥을 걸렀어요",
      "혈당계에 LO가 떠요",
    ],
    en: [
      "hypoglycaemia",
      "hypoglycemia",
      "having a hypo",
      "glucose is low",
      "sugar crash",
      "shaky sweaty and hungry",
      "too much insulin",
      "insulin reaction",
      "blood sugar dropped",
    ],
  },
  departments: ["internalMedicine", "emergency"],
  pharmacySuitable: false,
  firstAidId: "low-blood-sugar",
  relatedIds: ["high-blood-sugar", "fainting", "tremor"],
  seekCareIf: [
    { ko: "정신이 흐려지거나 삼키지 못해요 (119)", en: "There is confusion, or swallowing is not safe (119)" },
    {
      ko: "단것을 두 번 먹어도 70 mg/dL 아래예요 (119)",
      en: "It stays under 70 mg/dL (3.9 mmol/L) after two rounds of sugar (119)",
    },
    { ko: "저혈당이 다시 와요", en: "The low comes back" },
  ],
  questionSet: {
    id: "low-blood-sugar",
    questions: [
      anyOf("danger", "지금 이런 상태인가요?", "Is any of this true now?", [
        sign.unresponsive,
        sign.hadSeizure,
        redFlag(
          "cannot-swallow",
          "정신이 흐리거나 혼자서 단것을 먹지 못해요",
          "Confused, or unable to take sugar without help",
          "low-blood-sugar",
        ),
        redFlag(
          "not-rising",
          "15분 간격으로 단것을 두 번 먹어도 70 mg/dL 아래이거나 낫지 않아요",
          "Still under 70 mg/dL (3.9 mmol/L), or no better, after sugar twice 15 minutes apart",
          "low-blood-sugar",
        ),
        redFlag(
          "overdose",
          "인슐린이나 당뇨약을 정해진 양보다 훨씬 많이 썼어요",
          "Far more insulin or diabetes medicine was taken than directed",
          "low-blood-sugar",
        ),
        sign.strokeSigns,
        sign.heartAttackSigns,
      ]),
      who,
      anyOf(
        "urgent",
        "삼킬 수 있다면 지금 주스를 드세요 (아기는 수유). 이런 경우인가요?",
        "If able to swallow, take juice now (milk for a baby). Do any of these apply?",
        [
          sign.sepsisSigns,
          needsEr(
            "tablets",
            "당뇨 알약을 먹는데 혈당이 54 mg/dL 아래로 떨어졌어요",
            "Sugar fell under 54 mg/dL (3.0 mmol/L) on diabetes tablets",
          ),
          needsEr(
            "returning",
            "올랐던 혈당이 몇 시간 안에 다시 떨어졌어요",
            "The sugar rose, then fell again within hours",
          ),
          needsEr(
            "cannot-eat",
            "저혈당인데 토하거나 음식을 먹을 수 없어요",
            "Low sugar with vomiting, or unable to eat",
          ),
          needsEr(
            "alcohol-or-organs",
            "술을 많이 마셨거나 콩팥, 간이 나쁜데 저혈당이 왔어요",
            "Low sugar after heavy drinking, or with kidney or liver failure",
          ),
          needsEr(
            "young-child",
            "당뇨가 없는 아기나 어린아이의 혈당이 낮아요",
            "A low reading in a baby or young child without diabetes",
          ),
        ],
      ),
      anyOf("pattern", "이런 점이 있나요?", "Are any of these true?", [
        needsDoctor(
          "deep",
          "혈당이 54 mg/dL 아래였거나 남의 도움이 필요했어요",
          "It fell under 54 mg/dL (3.0 mmol/L), or someone had to help",
        ),
        needsDoctor("on-tablets", "당뇨 알약을 먹는 중에 저혈당이 왔어요", "A low while taking diabetes tablets"),
        needsDoctor(
          "repeated",
          "일주일에 두 번 이상이거나 자는 중에 저혈당이 와요",
          "Lows twice or more in a week, or during sleep",
        ),
        needsDoctor(
          "no-warning",
          "까닭이나 조짐 없이 혈당이 떨어졌어요",
          "A low with no clear reason, or no warning signs",
        ),
        needsDoctor(
          "higher-risk",
          "65세 이상이거나 임신 중인데 저혈당이 왔어요",
          "A low at 65 or over, or in pregnancy",
        ),
        needsDoctor(
          "no-diabetes",
          "당뇨가 없는데 70 mg/dL 아래로 나왔어요",
          "A reading under 70 mg/dL (3.9 mmol/L) without diabetes",
        ),
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, diabetesTreatment, lastMeal, longTermIllness],
  },
};
