import { answer, anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { unplannedWeightLoss } from "../whole-body/blocks";
import {
  bellyWhere,
  bleedingAndFaint,
  childBellySigns,
  childBloodyDiarrhea,
  stomachIrritants,
  tarryStool,
} from "./blocks";

export const bloodInStool: SymptomEntry = {
  id: "blood-in-stool",
  name: { ko: "혈변·검은 변", en: "Blood in stool or black stool" },
  synonyms: {
    ko: [
      "혈변",
      "피똥",
      "변에 피가 섞여 나와요",
      "대변에서 피가 나요",
      "흑변",
      "짜장 같은 변",
      "변이 까매요",
      "변기가 피로 빨개요",
      "휴지에 피가 묻어요",
      "장출혈",
    ],
    en: [
      "bloody stool",
      "rectal bleeding",
      "blood in poo",
      "blood in poop",
      "black tarry stool",
      "melaena",
      "blood on toilet paper",
      "bleeding from the bottom",
      "bloody diarrhoea",
    ],
  },
  departments: ["internalMedicine", "surgery"],
  pharmacySuitable: false,
  firstAidId: "before-your-visit",
  relatedIds: ["hemorrhoids", "diarrhea", "vomiting-blood"],
  seekCareIf: [
    {
      ko: "피가 쏟아지거나 어지럽고 식은땀이 나요 (119)",
      en: "Blood pours out, or there is faintness and a cold sweat (119)",
    },
    { ko: "변이 검어지거나 핏덩이가 나와요", en: "The stool turns black, or there are clots" },
    { ko: "적은 양이라도 일주일 넘게 되풀이돼요", en: "Even small amounts keep coming for over a week" },
  ],
  questionSet: {
    id: "blood-in-stool",
    questions: [
      anyOf("danger", "혈변과 함께 이런 증상이 있나요?", "With the blood, are there any of these?", [
        sign.shockSigns,
        bleedingAndFaint,
        sign.vomitedBlood,
        sign.suddenSevereBellyPain,
        redFlag(
          "pouring",
          "항문에서 피가 멈추지 않거나 큰 핏덩이가 나와요",
          "Bleeding from the anus will not stop, or there are large clots",
          "internal-bleeding",
        ),
      ]),
      who,
      childBellySigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        tarryStool,
        needsEr(
          "dark-red",
          "검붉은 변을 보거나 변 없이 피만 여러 번 나와요",
          "Dark red stool, or blood passed without stool more than once",
          "internal-bleeding",
        ),
        childBloodyDiarrhea,
        needsEr(
          "fever-or-pain",
          "피 섞인 설사와 함께 고열이나 강한 복통이 있어요",
          "Bloody diarrhoea with a high fever or strong belly pain",
          "waiting-for-help",
        ),
        needsEr(
          "thinners",
          "피를 묽게 하는 약을 먹거나 간경변이 있는데 휴지에 묻는 정도보다 많이 나와요",
          "More than a smear of blood, with a blood thinner or cirrhosis",
          "internal-bleeding",
        ),
      ]),
      anyOf("pattern", "피가 어떻게 나오나요?", "What is the bleeding like?", [
        needsDoctor("mixed", "피가 변이나 설사 속에 섞여 있어요", "Blood is mixed into the stool or diarrhoea"),
        unplannedWeightLoss,
        needsDoctor(
          "lasting",
          "일주일 넘게 거의 매일 피가 나거나, 몇 주째 변이 묽거나 가늘어요",
          "Bleeding most days for over a week, or with weeks of looser or thinner stools",
        ),
        needsDoctor(
          "higher-risk",
          "40세 이상이거나 가족 중에 대장암이 있는데 피가 비쳐요",
          "Bleeding at 40 or over, or with bowel cancer in the family",
        ),
        needsDoctor(
          "on-thinner",
          "피를 묽게 하는 약을 먹는데 피가 조금이라도 비쳐요",
          "Any bleeding while on a blood thinner",
        ),
        needsDoctor(
          "no-cause",
          "변이 딱딱하지 않고 치질도 없는데 피가 나요",
          "Bleeding with no hard stool or piles to explain it",
        ),
        answer("smear", "딱딱한 변을 본 뒤 선홍색 피가 조금 묻었어요", "Just a bright red smear after a hard stool"),
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, bloodThinners, bellyWhere, stomachIrritants],
  },
};
