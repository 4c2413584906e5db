import { answer, anyOf, ask, needsDoctor, needsEr, onlyFor, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal, worseningNow } from "../../blocks/followUps";
import { pregnancyFromTeens } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  bellyWhere,
  blockedBowel,
  childBellySigns,
  ectopicSigns,
  hiddenHeartAttack,
  ketoacidosisSigns,
  lastStool,
  latePregnancyBellySigns,
  losingWeight,
  lowerRightPain,
  steadyUpperPain,
  suddenTesticlePain,
  tearingPain,
  vomitLook,
} from "./blocks";

export const abdominalPain: SymptomEntry = {
  id: "abdominal-pain",
  name: { ko: "복통", en: "Belly pain" },
  synonyms: {
    ko: [
      "배가 아파요",
      "배앓이",
      "배가 살살 아파요",
      "배가 쥐어짜듯 아파요",
      "배가 콕콕 쑤셔요",
      "명치가 아파요",
      "윗배 통증",
      "오른쪽 아랫배가 아파요",
      "위경련",
      "맹장염",
      "담석",
      "배가 뒤틀려요",
    ],
    en: [
      "stomach ache",
      "abdominal pain",
      "tummy ache",
      "stomach cramps",
      "my stomach hurts",
      "bellyache",
      "gut pain",
      "pain in the lower right abdomen",
      "upper abdominal pain",
      "appendicitis",
      "gallstones",
    ],
  },
  departments: ["internalMedicine", "familyMedicine", "surgery"],
  pharmacySuitable: true,
  firstAidId: "belly-pain",
  relatedIds: ["indigestion", "diarrhea", "pelvic-pain"],
  seekCareIf: [
    {
      ko: "갑자기 참을 수 없이 아프거나 배가 딱딱해져요 (119)",
      en: "The pain turns sudden and unbearable, or the belly goes hard (119)",
    },
    {
      ko: "통증이 오른쪽 아랫배로 옮겨 가거나, 검은 변이나 혈변을 봐요",
      en: "It moves low to the right, or the stool is black or bloody",
    },
    { ko: "열이 나거나 이틀 넘게 계속돼요", en: "There is fever, or it lasts over 2 days" },
  ],
  questionSet: {
    id: "abdominal-pain",
    questions: [
      anyOf("danger", "복통과 함께 이런 증상이 있나요?", "With the belly pain, is there any of these?", [
        sign.shockSigns,
        sign.suddenSevereBellyPain,
        tearingPain,
        hiddenHeartAttack,
        sign.vomitedBlood,
        sign.newConfusion,
        ketoacidosisSigns,
      ]),
      who,
      childBellySigns,
      pregnancyFromTeens,
      ectopicSigns,
      latePregnancyBellySigns,
      anyOf("urgent", "어떻게 아픈가요?", "Is the pain like any of these?", [
        suddenTesticlePain,
        lowerRightPain,
        steadyUpperPain,
        blockedBowel,
        needsEr(
          "blood",
          "배가 아프면서 피 섞인 설사나 짜장처럼 검은 변을 봐요",
          "Belly pain with bloody diarrhoea or black, tarry stool",
          "internal-bleeding",
        ),
        needsEr(
          "fever-or-yellow",
          "배가 아프면서 39 °C 이상 열이 나거나, 몸이 덜덜 떨리거나, 눈이 노래요",
          "Belly pain with a fever of 39 °C (102.2 °F), shaking chills or yellow eyes",
        ),
        needsEr(
          "disabling",
          "배가 너무 아파 허리를 펴거나 가만히 있을 수 없어요",
          "Too much belly pain to stand straight or keep still",
        ),
      ]),
      anyOf("other", "그 밖에 해당하는 것이 있나요?", "Does anything else here apply?", [
        needsDoctor(
          "fever",
          "배가 아프면서 38 °C 이상 열이 나요",
          "Belly pain with a fever of 38 °C (100.4 °F) or more",
        ),
        needsDoctor(
          "one-spot",
          "배의 한 곳이 6시간 넘게 계속 아파요",
          "One spot in the belly has hurt for over 6 hours",
        ),
        needsDoctor(
          "lasting",
          "복통이 이틀 넘게 가거나 몇 주째 되풀이돼요",
          "Belly pain for over 2 days, or coming back for weeks",
        ),
        needsDoctor(
          "urine",
          "소변 볼 때 아프거나 평소와 다른 분비물이 나와요",
          "Pain on passing urine, or an unusual genital discharge",
        ),
        needsDoctor(
          "age",
          "돌 전 아기이거나 65세 이상인데 배가 새로 아파요",
          "New belly pain in a baby, or at 65 or over",
        ),
        needsDoctor(
          "higher-risk",
          "임신 가능성, 면역 저하, 최근의 배 수술이나 부상이 있어요",
          "A possible pregnancy, weak immunity, or a recent belly operation or injury",
        ),
        losingWeight,
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("course", "지금 통증은 어떤가요?", "How is the pain now?", [
          weighs(
            10,
            "cramping",
            "배가 아팠다 말았다 해서 약이 필요해요",
            "Cramps come and go, enough to need medicine",
          ),
          answer("easing", "가볍거나, 대변이나 방귀 뒤에 나아져요", "It is mild, or eases after passing stool or gas"),
        ]),
      ),
    ],
    erBranch: [worseningNow, vomitLook, fitToTravel, bellyWhere, lastMeal],
    doctorBranch: [bellyWhere, lastStool],
  },
};
