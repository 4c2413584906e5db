import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy, medicineTried, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { allergicBreathing, allergicCollapse, itchRelief, peelingSkin } from "./blocks";

const trigger = ask("trigger", "두드러기가 나기 전에 무슨 일이 있었나요?", "What came just before the hives?", [
  answer("food", "음식을 먹었어요", "A food"),
  answer("medicine", "약을 먹거나 주사를 맞았어요", "A medicine or injection"),
  answer("sting", "벌레에 쏘이거나 물렸어요", "A sting or bite"),
  answer("other", "감기, 더위, 추위, 운동", "A cold, heat, chill or exercise"),
  notSure(),
]);

export const hives: SymptomEntry = {
  id: "hives",
  name: { ko: "두드러기", en: "Hives" },
  synonyms: {
    ko: [
      "두드러기가 났어요",
      "피부가 부풀어 올라요",
      "모기 물린 것처럼 올라와요",
      "담마진",
      "팽진",
      "긁으면 부풀어요",
      "지도처럼 번져요",
      "음식 먹고 울긋불긋해요",
    ],
    en: [
      "welts",
      "wheals",
      "urticaria",
      "nettle rash",
      "raised itchy bumps",
      "broke out in hives",
      "itchy lumps that come and go",
      "skin swells when scratched",
    ],
  },
  departments: ["dermatology", "internalMedicine", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "hives",
  relatedIds: ["allergic-reaction", "rash", "itching"],
  seekCareIf: [
    {
      ko: "입술, 혀, 목이 붓거나 숨이 차거나 어지러워요 (119)",
      en: "The lips, tongue or throat swell, or there is breathlessness or faintness (119)",
    },
    {
      ko: "열이 나거나, 약을 먹어도 2일 넘게 계속돼요",
      en: "A fever starts, or they last over 2 days despite medicine",
    },
  ],
  questionSet: {
    id: "hives",
    questions: [
      anyOf("danger", "두드러기와 함께 이런 증상이 있나요?", "With the hives, are there any of these?", [
        sign.swollenAirway,
        allergicBreathing,
        allergicCollapse,
        redFlag(
          "hoarse",
          "갑자기 목이 쉬거나 삼키기 어려워요",
          "A suddenly hoarse voice, or trouble swallowing",
          "anaphylaxis",
        ),
        redFlag(
          "known-trigger",
          "전에 쇼크를 일으킨 것에 또 노출됐거나 자가 주사기를 썼어요",
          "Exposed to something that once caused anaphylaxis, or an adrenaline pen was used",
          "anaphylaxis",
        ),
        sign.nonFadingRash,
        peelingSkin,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        redFlag(
          "gut-signs",
          "음식, 약, 벌 쏘임 직후에 생겼고 배가 뒤틀리듯 아파요",
          "They came right after a food, medicine or sting, with strong belly cramps",
          "anaphylaxis",
        ),
        needsEr(
          "fast-all-over",
          "2시간 이내에 먹은 음식, 약이나 벌 쏘임 뒤 온몸으로 빠르게 번져요",
          "They are racing over the whole body after a food, medicine or sting in the last 2 hours",
          "anaphylaxis",
        ),
      ]),
      anyOf("pattern", "두드러기가 이런 양상인가요?", "Do the hives follow any of these patterns?", [
        needsDoctor(
          "medicine",
          "새 약을 먹은 뒤 생겼어요",
          "They began after starting a new medicine",
          "medicine-reaction",
        ),
        needsDoctor(
          "fever-or-joints",
          "두드러기와 함께 열이 나거나 관절이 부어요",
          "Hives with a fever or swollen joints",
        ),
        needsDoctor(
          "deep-swelling",
          "눈꺼풀이나 손발까지 퉁퉁 부었어요",
          "The eyelids, hands or feet have puffed up too",
        ),
        needsDoctor(
          "fixed",
          "한자리에 하루 넘게 있거나 멍 자국을 남겨요",
          "A welt stays in one place over a day, or leaves a bruise",
        ),
        needsDoctor(
          "lasting",
          "알레르기 약을 2일 먹어도 그대로예요",
          "They are no better after 2 days of allergy medicine",
        ),
        needsDoctor(
          "recurring",
          "같은 음식을 먹을 때마다, 또는 몇 주째 되풀이돼요",
          "They return with the same food, or have recurred for weeks",
        ),
      ]),
      itchRelief,
    ],
    erBranch: [worseningNow, fitToTravel, trigger, medicineTried, medicineAllergy],
    doctorBranch: [trigger, medicineTried],
  },
};
