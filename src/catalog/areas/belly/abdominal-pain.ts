import { answer, anyOf, ask, needsDoctor, needsEr, onlyFor, redFlag, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal, worseningNow } from "../../blocks/followUps";
import { pregnancyFromTeens } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { feverOnChemotherapy, unplannedWeightLoss } from "../whole-body/blocks";
import {
  bellyWhere,
  bladderBlocked,
  blockedBowel,
  childBellySigns,
  ectopicSigns,
  hiddenHeartAttack,
  ketoacidosisSigns,
  lastStool,
  latePregnancyBellySigns,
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
      anyOf("danger", "복통과 함께 이런 증상이 있나요?", "With the belly pain, are there any of these?", [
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
      anyOf("setting", "이런 경우에 해당하나요?", "Do any of these apply?", [
        sign.sepsisSigns,
        feverOnChemotherapy,
        redFlag(
          "injury",
          "배를 세게 부딪치거나 교통사고가 난 뒤 배가 계속 아파요",
          "Lasting belly pain after a hard blow or a crash",
          "chest-or-belly-injury",
        ),
        needsEr(
          "sudden-one-side",
          "한쪽 아랫배가 갑자기 심하게 아프고 메스꺼워요",
          "Sudden, strong pain low on one side, with nausea",
          "waiting-for-help",
        ),
        needsEr(
          "hernia",
          "사타구니나 배꼽에 단단하고 아픈 혹이 나와 들어가지 않아요",
          "A hard, painful bulge in the groin or navel that will not go back",
          "waiting-for-help",
        ),
        needsEr(
          "older-and-steady",
          "65세 이상이거나 부정맥이 있는데 심한 복통이 한 시간 넘게 이어져요",
          "Over an hour of strong belly pain, at 65 or over or with an irregular heartbeat",
          "waiting-for-help",
        ),
        bladderBlocked,
      ]),
      anyOf("urgent", "통증이 이런가요?", "Is the pain like any of these?", [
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
          "Belly pain with a fever of 39 °C (102.2 °F) or more, shaking chills or yellow eyes",
          "waiting-for-help",
        ),
        needsEr(
          "disabling",
          "배가 너무 아파 허리를 펴거나 가만히 있을 수 없어요",
          "Too much belly pain to stand straight or keep still",
          "waiting-for-help",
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
          "임신 중이거나(가능성 포함), 면역이 약하거나, 최근 배를 수술하거나 다쳤어요",
          "Pregnant or possibly pregnant, weak immunity, or a recent belly operation or injury",
        ),
        unplannedWeightLoss,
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
