import {
  answer,
  anyOf,
  ask,
  needsDoctor,
  needsEr,
  no,
  notSure,
  redFlag,
  yes,
  type SymptomEntry,
} from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { feverOnChemotherapy } from "../whole-body/blocks";
import { bellyWhere } from "./blocks";

export const jaundice: SymptomEntry = {
  id: "jaundice",
  name: { ko: "황달", en: "Yellow skin or eyes" },
  synonyms: {
    ko: [
      "눈이 노래요",
      "피부가 노래졌어요",
      "흰자가 노래요",
      "얼굴이 누렇게 떴어요",
      "간염",
      "간이 안 좋은 것 같아요",
      "회색 변",
      "온몸이 노래요",
    ],
    en: [
      "jaundice",
      "yellow eyes",
      "skin turning yellow",
      "whites of the eyes are yellow",
      "hepatitis",
      "liver problem",
      "pale stool and dark urine",
      "jaundiced",
    ],
  },
  departments: ["internalMedicine", "paediatrics"],
  pharmacySuitable: false,
  firstAidId: "jaundice",
  relatedIds: ["newborn-jaundice", "abdominal-pain", "medicine-side-effect"],
  seekCareIf: [
    { ko: "정신이 흐려지거나 피를 토해요 (119)", en: "There is confusion, or blood in vomit (119)" },
    { ko: "열이 나거나 배가 아프거나 멍이 쉽게 들어요", en: "There is fever, belly pain or easy bruising" },
  ],
  questionSet: {
    id: "jaundice",
    questions: [
      anyOf("danger", "황달과 함께 이런 증상이 있나요?", "With the yellowing, are there any of these?", [
        sign.newConfusion,
        sign.shockSigns,
        sign.vomitedBlood,
        sign.sepsisSigns,
        sign.suddenSevereBellyPain,
        redFlag(
          "overdose",
          "타이레놀 같은 약을 정해진 양보다 많이 먹었거나 야생 버섯을 먹었어요",
          "Took more paracetamol (acetaminophen) than the label allows, or ate wild mushrooms",
          "poisoning",
        ),
        feverOnChemotherapy,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr("fever", "황달과 함께 열이나 오한이 있어요", "Yellowing with fever or chills", "waiting-for-help"),
        needsEr(
          "pain",
          "황달과 함께 윗배가 아프거나 계속 토해요",
          "Yellowing with upper-belly pain or repeated vomiting",
          "waiting-for-help",
        ),
        needsEr(
          "bleeding",
          "멍이 쉽게 들거나 잇몸 출혈, 검은 변이 있어요",
          "Easy bruising, bleeding gums or black stool",
          "internal-bleeding",
        ),
        needsEr(
          "swelling",
          "배가 빠르게 불러 오거나, 창백하고 숨이 차요",
          "The belly is swelling fast, or pale and breathless",
          "waiting-for-help",
        ),
        needsEr(
          "pregnant",
          "임신 중이거나 출산 직후인데 황달이 생겼어요",
          "Yellowing in pregnancy or just after giving birth",
          "pregnancy-warning",
        ),
        needsEr(
          "newborn",
          "신생아가 생후 하루 안에 노래졌거나, 손발바닥까지 노랗거나, 잘 안 먹어요",
          "A newborn who turned yellow on the first day, has yellow palms or soles, or feeds poorly",
          "waiting-for-help",
        ),
      ]),
      ask("what-is-yellow", "어디가 노란가요?", "What looks yellow?", [
        needsDoctor("eyes", "눈 흰자나 온몸이 노래요", "The whites of the eyes or the whole body are yellow"),
        needsDoctor(
          "urine",
          "피부가 노랗고 소변이 진한 갈색이거나 변이 회색이에요",
          "Yellow skin with dark brown urine or pale stool",
        ),
        answer(
          "palms",
          "귤이나 당근을 많이 먹고 손발바닥만 노래요",
          "Only the palms and soles, after many tangerines or carrots",
        ),
        notSure(needsDoctor("unsure", "황달인지 확인이 필요해요", "The yellowing needs to be checked")),
      ]),
    ],
    erBranch: [
      worseningNow,
      fitToTravel,
      bellyWhere,
      ask("liver-disease", "간 질환이나 담석이 있나요?", "Any known liver disease or gallstones?", [
        yes(),
        no,
        notSure(),
      ]),
      ask(
        "remedies",
        "최근 새로 먹은 약, 한약, 건강식품이 있나요?",
        "Any new medicine, herbal remedy or supplement lately?",
        [yes(), no, notSure()],
      ),
    ],
  },
};
