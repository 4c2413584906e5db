import { answer, anyOf, ask, needsDoctor, needsEr, no, yes, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { fastSpreadingSkin, feverOnChemotherapy, temperature } from "../whole-body/blocks";
import { breathlessAfterLyingUp } from "./blocks";

export const breastProblem: SymptomEntry = {
  id: "breast-problem",
  name: { ko: "유방 통증·멍울", en: "Breast pain or lump" },
  synonyms: {
    ko: [
      "유방이 아파요",
      "가슴에 멍울이 만져져요",
      "젖몸살",
      "유선염",
      "유두 분비물",
      "젖꼭지가 아파요",
      "유방이 붓고 빨개요",
      "젖이 뭉쳤어요",
      "생리 전 가슴이 땡땡해요",
      "유방에 혹이 있어요",
    ],
    en: [
      "sore breasts",
      "breast lump",
      "mastitis",
      "nipple discharge",
      "cracked nipples",
      "blocked milk duct",
      "engorged breasts",
      "tender breasts",
      "red swollen breast",
      "pain when breastfeeding",
    ],
  },
  departments: ["surgery", "obstetricsGynaecology"],
  pharmacySuitable: false,
  firstAidId: "breast-care",
  relatedIds: ["after-birth-problem", "chest-pain", "boil-or-lump"],
  seekCareIf: [
    { ko: "열과 함께 정신이 흐리거나 숨이 가빠요 (119)", en: "Fever comes with confusion or fast breathing (119)" },
    { ko: "빨갛고 뜨겁게 붓거나 열이 나요", en: "The breast turns red and hot, or there is fever" },
    { ko: "멍울이 남아 있거나 유두에서 피가 나와요", en: "A lump stays, or the nipple leaks blood" },
  ],
  questionSet: {
    id: "breast-problem",
    questions: [
      anyOf("danger", "유방 증상과 함께 이런 증상이 있나요?", "With the breast problem, are there any of these?", [
        sign.heartAttackSigns,
        sign.fightingForBreath,
        breathlessAfterLyingUp,
        sign.sepsisSigns,
        sign.shockSigns,
        fastSpreadingSkin,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        feverOnChemotherapy,
        needsEr(
          "very-unwell",
          "유방이 빨갛게 붓고 열이 나며, 계속 토하거나 일어나지 못해요",
          "A red, swollen breast with fever, and repeated vomiting or too ill to get up",
          "waiting-for-help",
        ),
        needsEr(
          "abscess",
          "열이 나고, 유방에 고름이 찬 듯 물렁하고 몹시 아픈 혹이 있어요",
          "Fever with a very painful breast lump that feels full of pus",
          "waiting-for-help",
        ),
        needsEr(
          "sudden-swelling",
          "유방 수술이나 부상 뒤 한쪽이 빠르게 부풀어요",
          "One breast is swelling fast after surgery or an injury",
          "waiting-for-help",
        ),
      ]),
      anyOf("changes", "유방에 이런 변화가 있나요?", "Has the breast changed in any of these ways?", [
        needsDoctor(
          "inflamed",
          "유방 한 부분이 빨갛고 뜨겁거나, 아프면서 열이 나요",
          "A red, hot area on the breast, or breast pain with fever",
        ),
        needsDoctor(
          "lump",
          "유방이나 겨드랑이에 새 멍울이 있고 수유나 생리 뒤에도 남아 있어요",
          "A new breast or armpit lump that does not clear with a feed or a period",
        ),
        needsDoctor(
          "discharge",
          "수유 중이 아닌데 유두에서 피나 분비물이 나와요",
          "Blood or fluid from a nipple when not breastfeeding",
        ),
        needsDoctor(
          "skin",
          "피부가 움푹 들어가거나, 유두가 새로 함몰되거나 헐었어요",
          "Dimpled skin, or a nipple that is newly pulled in or scaly",
        ),
      ]),
      ask("kind", "가장 가까운 것은 무엇인가요?", "Which is closest?", [
        needsDoctor("one-spot", "유방 한 곳이 2주 넘게 계속 아파요", "Pain in one spot of the breast for over 2 weeks"),
        needsDoctor(
          "feeding",
          "젖몸살이나 유두 통증이 하루 이틀 돌봐도 낫지 않아요",
          "Engorgement or nipple pain that a day or two of care has not eased",
        ),
        needsDoctor("unexplained", "까닭을 알 수 없는 유방의 변화가 있어요", "A breast change with no clear cause"),
        answer(
          "cyclical",
          "생리 전이나 임신 초기에 양쪽이 뻐근해요",
          "Both ache before a period, or in early pregnancy",
        ),
        answer(
          "easing",
          "젖이 불었거나 가볍게 부딪쳤고 나아지고 있어요",
          "Full of milk, or lightly knocked, and easing",
        ),
      ]),
    ],
    erBranch: [
      worseningNow,
      temperature,
      fitToTravel,
      ask("breastfeeding", "지금 모유 수유 중인가요?", "Breastfeeding at present?", [yes(), no]),
      medicineAllergy,
    ],
  },
};
