import {
  answer,
  anyOf,
  ask,
  needsDoctor,
  needsEr,
  no,
  notSure,
  redFlag,
  weighs,
  yes,
  type SymptomEntry,
} from "../../authoring";
import { fitToTravel, medicineAllergy, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import { bleedingInPregnancy } from "../belly/blocks";
import { sexualExposure } from "../urinary/blocks";
import { feverOnChemotherapy } from "../whole-body/blocks";
import { bleedingNow, lastPeriod, pelvicPainWithFever, suddenOneSidedPain, toxicShockSigns } from "./blocks";

export const vaginalDischarge: SymptomEntry = {
  id: "vaginal-discharge",
  name: { ko: "질 분비물·가려움", en: "Vaginal discharge or itch" },
  synonyms: {
    ko: [
      "냉이 많아요",
      "질염",
      "밑이 가려워요",
      "냉에서 냄새가 나요",
      "치즈 같은 분비물",
      "칸디다",
      "외음부가 따가워요",
      "냉대하",
      "누런 냉",
    ],
    en: [
      "yeast infection",
      "vaginal thrush",
      "vaginal itching",
      "thick white discharge",
      "fishy smell down there",
      "bacterial vaginosis",
      "itchy vulva",
      "vaginitis",
      "candida",
    ],
  },
  departments: ["obstetricsGynaecology"],
  pharmacySuitable: true,
  firstAidId: "genital-care",
  relatedIds: ["genital-sore-or-discharge", "pelvic-pain", "painful-urination"],
  seekCareIf: [
    { ko: "열이 나거나 아랫배가 아파요", en: "There is fever or low belly pain" },
    { ko: "분비물에서 악취가 나거나 피가 섞여요", en: "The discharge smells foul or is bloody" },
    { ko: "약을 쓰고 일주일이 지나도 낫지 않아요", en: "It is no better a week after treatment" },
  ],
  sensitive: true,
  questionSet: {
    id: "vaginal-discharge",
    questions: [
      anyOf("danger", "분비물과 함께 이런 증상이 있나요?", "With the discharge or itch, are there any of these?", [
        sign.sepsisSigns,
        toxicShockSigns,
        sign.suddenSevereBellyPain,
        redFlag(
          "pregnant-leak",
          "임신 20주 이후에 맑은 물이나 피가 흘러요",
          "Clear fluid or blood is leaking at 20 weeks of pregnancy or more",
          "pregnancy-warning",
        ),
        redFlag(
          "pregnant-pain",
          "임신 중이거나 임신일 수 있는데 아랫배가 날카롭게 아파요",
          "Sharp low belly pain, when pregnant or possibly pregnant",
          "pregnancy-warning",
        ),
        bleedingInPregnancy,
        feverOnChemotherapy,
      ]),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        pelvicPainWithFever,
        suddenOneSidedPain,
        needsEr(
          "after-procedure",
          "출산, 유산, 자궁 시술 뒤에 열이 나고 분비물에서 악취가 나요",
          "Fever and foul discharge after a birth, miscarriage or womb procedure",
          "waiting-for-help",
        ),
      ]),
      anyOf("other", "그 밖에 해당하는 것이 있나요?", "Does anything else here apply?", [
        needsDoctor("pain-or-fever", "아랫배가 아프거나 열이 나요", "Low belly pain, or fever"),
        needsDoctor(
          "sores",
          "외음부에 물집, 헌 곳, 아픈 혹이 있어요",
          "Blisters, open sores or a painful lump on the vulva",
        ),
        needsDoctor(
          "object",
          "탐폰 같은 것이 안에 남아 있을 수 있어요",
          "A tampon or other object may still be inside",
        ),
        sexualExposure,
        needsDoctor(
          "higher-risk",
          "임신 중이거나 조절되지 않는 당뇨, 면역 저하가 있어요",
          "Pregnancy, poorly controlled diabetes or weak immunity",
        ),
        needsDoctor(
          "age",
          "16세 미만이거나 60세가 넘었는데 증상이 새로 생겼어요",
          "New symptoms under age 16 or over 60",
        ),
        needsDoctor(
          "recurring",
          "일주일 치료해도 그대로이거나 1년에 4번 이상 재발해요",
          "No better after a week of treatment, or 4 or more bouts a year",
        ),
      ]),
      ask("look", "분비물이 어떤가요?", "What is the discharge like?", [
        needsDoctor(
          "coloured",
          "분비물이 누렇거나 초록색, 회색이거나 악취가 나요",
          "Yellow, green, grey or foul-smelling discharge",
        ),
        needsDoctor("bloody", "생리가 아닌데 분비물에 피가 섞여요", "Bloody discharge outside a period"),
        weighs(
          10,
          "white-and-itchy",
          "가렵거나 따갑고, 분비물은 냄새 없이 희고 덩어리져요",
          "Itching or soreness with thick, white, odourless discharge",
        ),
        weighs(10, "itch-only", "분비물은 그대로인데 가려워요", "Itching with no change in discharge"),
        answer("usual", "맑거나 희고, 냄새나 가려움은 없어요", "Clear or white, with no smell or itch"),
      ]),
    ],
    erBranch: [worseningNow, bleedingNow, fitToTravel, lastPeriod, medicineAllergy],
    doctorBranch: [
      lastPeriod,
      ask("antibiotics", "최근 한 달 안에 항생제를 먹었나요?", "Any antibiotics in the last month?", [
        yes(),
        no,
        notSure(),
      ]),
    ],
  },
};
