import { answer, anyOf, ask, needsDoctor, onlyFor, redFlag, type SymptomEntry } from "../../authoring";
import { medicineTried } from "../../blocks/followUps";
import { pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { allergicBreathing, allergicCollapse, itchRelief, peelingSkin, yellowCrusts } from "./blocks";

const where = ask("where", "어디가 가려운가요?", "Where does it itch?", [
  answer("scalp", "두피", "The scalp"),
  answer("patches", "몸의 한두 군데", "One or two places on the body"),
  answer("all-over", "온몸", "All over"),
]);

export const itching: SymptomEntry = {
  id: "itching",
  name: { ko: "가려움", en: "Itchy skin" },
  synonyms: {
    ko: [
      "몸이 가려워요",
      "피부가 간지러워요",
      "온몸이 근질근질해요",
      "밤에 가려워요",
      "피부가 건조해요",
      "자꾸 긁어요",
      "소양증",
      "옴",
      "두피가 가려워요",
      "머릿니",
    ],
    en: [
      "itching all over",
      "cannot stop scratching",
      "dry skin",
      "itchy at night",
      "pruritus",
      "scabies",
      "itchy scalp",
      "head lice",
      "dandruff",
    ],
  },
  departments: ["dermatology", "internalMedicine"],
  pharmacySuitable: true,
  firstAidId: "rash-or-itch",
  relatedIds: ["rash", "hives", "insect-bite"],
  seekCareIf: [
    { ko: "입술이나 목이 붓거나 숨이 차요 (119)", en: "The lips or throat swell, or breathing gets hard (119)" },
    { ko: "눈이 노래지거나 긁은 곳에서 고름이 나요", en: "The eyes turn yellow, or scratches ooze pus" },
    { ko: "2주 동안 보습해도 그대로예요", en: "It is no better after 2 weeks of moisturiser" },
  ],
  questionSet: {
    id: "itching",
    questions: [
      anyOf("danger", "가려움과 함께 이런 증상이 있나요?", "With the itching, are there any of these?", [
        sign.swollenAirway,
        allergicBreathing,
        allergicCollapse,
        peelingSkin,
        redFlag(
          "liver-failure",
          "눈이나 피부가 노랗고, 고열이 나거나 정신이 흐려요",
          "Yellow eyes or skin, with a high fever or confusion",
          "waiting-for-help",
        ),
      ]),
      who,
      pregnancy,
      onlyFor(
        ["latePregnancy"],
        anyOf(
          "pregnant-itch",
          "임신 중에 중요한 신호예요. 해당하는 것이 있나요?",
          "These matter in pregnancy. Do any apply?",
          [
            redFlag(
              "fewer-movements",
              "태동이 평소보다 줄었어요",
              "The baby is moving less than usual",
              "pregnancy-warning",
            ),
            needsDoctor(
              "palms-and-soles",
              "임신 중인데 손발바닥이나 온몸이 가려워요",
              "Itchy palms, soles or whole body in pregnancy",
              "pregnancy-warning",
            ),
          ],
        ),
      ),
      anyOf("pattern", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsDoctor(
          "yellow",
          "눈이나 피부가 노랗거나 소변이 진한 갈색이에요",
          "Yellow eyes or skin, or dark brown urine",
          "jaundice",
        ),
        needsDoctor(
          "illness",
          "콩팥이나 간 질환이 있거나, 살이 빠지고 밤에 땀이 나요",
          "Kidney or liver disease, or weight loss with night sweats",
        ),
        needsDoctor(
          "household",
          "밤에 손가락 사이가 몹시 가렵거나 함께 사는 사람도 몸을 긁어요",
          "Intense night itch between the fingers, or others at home have itchy skin too",
        ),
        needsDoctor(
          "medicine",
          "새 약을 먹은 뒤 가려워졌어요",
          "The itch began after starting a new medicine",
          "medicine-reaction",
        ),
        yellowCrusts,
        needsDoctor(
          "lasting",
          "2주 동안 매일 보습제나 연고를 발라도 그대로예요",
          "It is no better after 2 weeks of daily moisturiser or cream",
        ),
      ]),
      itchRelief,
    ],
    doctorBranch: [where, medicineTried],
  },
};
