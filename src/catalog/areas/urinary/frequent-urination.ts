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
import { bladderBlocked, ketoacidosisSigns } from "../belly/blocks";
import { feverOnChemotherapy, lastUrine } from "../whole-body/blocks";
import { bloodyOrCloudyUrine, feverAtHigherRisk, illWithKidneySigns, spinalNerveSigns, urineLook } from "./blocks";

export const frequentUrination: SymptomEntry = {
  id: "frequent-urination",
  name: { ko: "잦은 소변·소변 샘", en: "Frequent or leaking urine" },
  synonyms: {
    ko: [
      "소변이 자주 마려워요",
      "빈뇨",
      "오줌을 자주 눠요",
      "밤에 소변 때문에 깨요",
      "잔뇨감",
      "소변을 못 참겠어요",
      "요실금",
      "소변이 찔끔 새요",
      "과민성 방광",
    ],
    en: [
      "peeing a lot",
      "need to pee all the time",
      "up at night to pee",
      "overactive bladder",
      "urinary frequency",
      "incontinence",
      "cannot hold my wee",
      "leaking urine",
      "bedwetting",
    ],
  },
  departments: ["urology", "internalMedicine"],
  pharmacySuitable: false,
  firstAidId: "urinary-trouble",
  relatedIds: ["painful-urination", "high-blood-sugar", "cannot-urinate"],
  seekCareIf: [
    {
      ko: "갈증이 심하고 토하거나 숨이 가빠요 (119)",
      en: "There is great thirst with vomiting or fast breathing (119)",
    },
    { ko: "열, 통증, 혈뇨가 생겨요", en: "Fever, pain or blood in the urine appears" },
    { ko: "일주일 넘게 계속돼요", en: "It lasts over a week" },
  ],
  questionSet: {
    id: "frequent-urination",
    questions: [
      anyOf("danger", "소변이 잦으면서 이런 증상이 있나요?", "With the change in urination, are there any of these?", [
        ketoacidosisSigns,
        sign.newConfusion,
        sign.sepsisSigns,
        spinalNerveSigns,
        redFlag(
          "back-pain",
          "허리가 아프면서 갑자기 소변을 가릴 수 없게 됐어요",
          "Back pain with a sudden loss of bladder control",
          "waiting-for-help",
        ),
        redFlag(
          "waters",
          "임신 중인데 맑은 물이 계속 흘러요",
          "Clear fluid keeps leaking during pregnancy",
          "pregnancy-warning",
        ),
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        feverOnChemotherapy,
        needsEr(
          "child-thirst",
          "아이가 물을 부쩍 많이 마시고 살이 빠지거나 기운이 없어요",
          "A child who is newly very thirsty, and losing weight or worn out",
          "high-blood-sugar",
        ),
        needsEr(
          "sugar",
          "혈당이 400 mg/dL 이상이거나 측정기에 HI가 떠요",
          "Blood sugar is 400 mg/dL (22 mmol/L) or more, or the meter reads HI",
          "high-blood-sugar",
        ),
        illWithKidneySigns,
        feverAtHigherRisk,
        bladderBlocked,
      ]),
      anyOf("also", "이런 증상도 함께 있나요?", "Does it come with any of these?", [
        needsDoctor(
          "thirst",
          "갈증이 부쩍 늘거나 체중이 줄어요",
          "Much more thirst than usual, or weight loss",
          "high-blood-sugar",
        ),
        needsDoctor(
          "infection",
          "소변 볼 때 아프거나, 열이 나거나, 아랫배가 아파요",
          "Pain on passing urine, fever or low belly pain",
        ),
        bloodyOrCloudyUrine,
        needsDoctor("urgency", "요즘 갑자기 소변이 참기 힘들게 급해요", "A new, sudden urge that is hard to hold"),
        needsDoctor(
          "weak-stream",
          "소변 줄기가 약하거나 보고 나도 남은 느낌이에요",
          "A weak stream, or the bladder never feels empty",
        ),
        needsDoctor(
          "leaking",
          "소변이 새거나, 가리던 아이가 다시 실수해요",
          "Urine leaks, or a child who was dry is wetting again",
        ),
      ]),
      ask("cause", "짐작 가는 이유가 있나요?", "Is there a likely reason?", [
        needsDoctor(
          "lasting",
          "뚜렷한 이유 없이 일주일 넘게 소변이 잦아요",
          "Frequent urine for over a week with no clear reason",
        ),
        answer("drinks", "물, 커피, 술을 많이 마셨거나 긴장했어요", "Extra water, coffee or alcohol, or nerves"),
        answer("recent", "모르겠지만 며칠 안 됐어요", "None known, but it has only been a few days"),
      ]),
    ],
    erBranch: [
      worseningNow,
      lastUrine,
      fitToTravel,
      urineLook,
      ask("diabetes", "당뇨병이 있나요?", "Any known diabetes?", [yes(), no, notSure()]),
    ],
  },
};
