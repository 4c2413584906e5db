import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { tearingPain } from "../belly/blocks";
import { feverOnChemotherapy, lastUrine } from "../whole-body/blocks";
import { feverAtHigherRisk, illWithKidneySigns, kidneysFailing, pastUrinaryTrouble, stoneLikePain } from "./blocks";

export const bloodInUrine: SymptomEntry = {
  id: "blood-in-urine",
  name: { ko: "혈뇨", en: "Blood in urine" },
  synonyms: {
    ko: [
      "소변에 피가 섞여 나와요",
      "피오줌",
      "소변이 빨개요",
      "콜라색 소변",
      "소변이 분홍색이에요",
      "오줌에서 피가 나요",
      "소변에 핏덩이",
      "갈색 소변",
    ],
    en: [
      "peeing blood",
      "red urine",
      "pink pee",
      "haematuria",
      "hematuria",
      "cola-coloured urine",
      "blood in my wee",
      "clots in urine",
    ],
  },
  departments: ["urology", "internalMedicine"],
  pharmacySuitable: false,
  firstAidId: "urinary-trouble",
  relatedIds: ["painful-urination", "flank-pain", "cannot-urinate"],
  seekCareIf: [
    { ko: "핏덩이가 나오거나 소변이 막혀요", en: "There are clots, or the urine is blocked" },
    { ko: "열이 나거나 옆구리가 아파요", en: "There is fever or flank pain" },
    { ko: "붉은 소변이 한 번이라도 다시 나와요", en: "The urine is red again, even once" },
  ],
  questionSet: {
    id: "blood-in-urine",
    questions: [
      anyOf("danger", "혈뇨와 함께 이런 증상이 있나요?", "With the blood in the urine, are there any of these?", [
        sign.shockSigns,
        tearingPain,
        sign.sepsisSigns,
        sign.nonFadingRash,
        feverOnChemotherapy,
        redFlag(
          "pregnant",
          "임신 중이고 피가 질에서 나온 것일 수 있어요",
          "Pregnant, and the blood may be from the vagina",
          "pregnancy-warning",
        ),
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "clots",
          "소변에 핏덩이가 나오거나 소변이 막혔어요",
          "Clots in the urine, or the urine is blocked",
          "waiting-for-help",
        ),
        needsEr(
          "injury",
          "배, 옆구리, 사타구니를 다친 뒤 혈뇨가 나와요",
          "Blood in the urine after a blow to the belly, flank or groin",
          "chest-or-belly-injury",
        ),
        stoneLikePain,
        illWithKidneySigns,
        feverAtHigherRisk,
        needsEr(
          "muscles",
          "심한 운동이나 더위 뒤에 근육이 몹시 아프고 소변이 콜라색이에요",
          "Cola-coloured urine with very sore muscles after hard exercise or heat",
          "waiting-for-help",
        ),
        kidneysFailing,
      ]),
      ask("cause", "소변 색이 달라질 만한 다른 이유가 있나요?", "Could something else have coloured the urine?", [
        needsDoctor("with-symptoms", "붉은 소변과 함께 통증이나 열이 있어요", "Red urine with pain or fever"),
        needsDoctor(
          "unexplained",
          "다른 이유 없이 소변이 붉거나 갈색이에요",
          "Red or brown urine with nothing to explain it",
        ),
        needsDoctor(
          "on-test",
          "뚜렷한 이유 없이 검사에서 소변에 피가 나왔어요",
          "A test found blood in the urine, with nothing to explain it",
        ),
        answer(
          "test-explained",
          "눈으로는 안 보이고, 심한 운동 직후나 생리 중에 한 검사에서만 나왔어요 (나중에 다시 검사하세요)",
          "None is visible: it showed only on one test, just after hard exercise or during a period (repeat the test later)",
        ),
        answer(
          "explained",
          "비트나 색이 변하는 약을 먹었거나 생리 중이고, 다른 증상은 없어요",
          "Beetroot, a medicine that colours urine or a period, and no other symptom",
        ),
        notSure(needsDoctor("unsure", "소변에 피가 섞였는지 검사가 필요해요", "The urine needs testing for blood")),
      ]),
    ],
    erBranch: [worseningNow, lastUrine, fitToTravel, bloodThinners, pastUrinaryTrouble],
  },
};
