import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { feverWithJaundice, ketoacidosisSigns, lastUrine, temperature } from "../whole-body/blocks";
import {
  alertness,
  bloodyDiarrhea,
  driedOutChild,
  drinkingLess,
  greenVomit,
  jellyStool,
  lowerRightBellyPain,
  painfulGroin,
  paleAfterDiarrhea,
  screamingSpells,
  swallowedBatteryOrMagnet,
  swallowedPoison,
  whichChild,
} from "./blocks";

export const childAbdominalPain: SymptomEntry = {
  id: "child-abdominal-pain",
  name: { ko: "아이 복통", en: "Tummy ache in a child" },
  synonyms: {
    ko: [
      "아이가 배 아프대요",
      "소아 복통",
      "애가 배를 잡고 울어요",
      "아이 배앓이",
      "아이 배꼽 주위가 아프대요",
      "아이 배탈",
      "아이 맹장",
      "장중첩증",
      "아이가 배 아파서 데굴데굴 굴러요",
    ],
    en: [
      "my child has a stomach ache",
      "kid's tummy hurts",
      "toddler belly pain",
      "child holding their stomach",
      "child stomach cramps",
      "child appendicitis",
      "sore tummy",
      "child abdominal pain",
    ],
  },
  departments: ["paediatrics", "emergency"],
  pharmacySuitable: false,
  firstAidId: "belly-pain",
  relatedIds: ["child-vomiting", "child-diarrhea", "constipation"],
  seekCareIf: [
    {
      ko: "배가 딱딱하거나, 초록색 물을 토하거나, 고환이 아파요 (119)",
      en: "The belly goes hard, the vomit is green, or a testicle hurts (119)",
    },
    {
      ko: "통증이 오른쪽 아랫배로 옮겨 가거나 걷지 못해요",
      en: "The pain moves low on the right, or the child cannot walk",
    },
    {
      ko: "2시간 넘게 쉬지 않고 아프거나 하루가 지나도 아파요",
      en: "It is constant for over 2 hours, or still there after a day",
    },
  ],
  questionSet: {
    id: "child-abdominal-pain",
    questions: [
      anyOf(
        "danger",
        "배가 아픈 아이에게 이런 모습이 있나요?",
        "With the tummy ache, does the child have any of these?",
        [
          sign.floppyChild,
          sign.suddenSevereBellyPain,
          greenVomit,
          sign.vomitedBlood,
          screamingSpells,
          jellyStool,
          painfulGroin,
        ],
      ),
      whichChild,
      anyOf("cause", "이런 경우에 해당하나요?", "Do any of these apply?", [
        swallowedBatteryOrMagnet,
        swallowedPoison,
        redFlag(
          "injury",
          "배를 세게 부딪친 뒤 계속 아파요",
          "Lasting pain after a hard blow to the belly",
          "chest-or-belly-injury",
        ),
        ketoacidosisSigns,
        sign.nonFadingRash,
        sign.sepsisSigns,
        redFlag(
          "pregnancy",
          "임신일 수 있는 청소년이 아랫배가 날카롭게 아파요",
          "Sharp, low belly pain in a teenager who could be pregnant",
          "pregnancy-warning",
        ),
      ]),
      anyOf("urgent", "통증이 이런가요?", "Is the pain like any of these?", [
        lowerRightBellyPain,
        needsEr(
          "constant",
          "2시간 넘게 쉬지 않고 아프고 점점 심해져요",
          "Belly pain that is constant for over 2 hours and getting worse",
          "waiting-for-help",
        ),
        needsEr(
          "guarding",
          "배에 손도 못 대게 하거나 배가 빵빵하게 부풀었어요",
          "Will not let the belly be touched, or it is tight and swollen",
          "waiting-for-help",
        ),
        bloodyDiarrhea,
        paleAfterDiarrhea,
        driedOutChild,
        feverWithJaundice,
      ]),
      anyOf("alongside", "복통과 함께 이런 증상이 있나요?", "With the pain, are there any of these?", [
        needsDoctor("urine", "소변 볼 때 아파하거나 자주 보러 가요", "Pain on passing urine, or going much more often"),
        needsDoctor(
          "fever",
          "배가 아프면서 38.5 °C 이상 열이 나요",
          "Belly pain with a fever of 38.5 °C (101.3 °F) or more",
        ),
        needsDoctor("blood", "변에 피가 묻어 나와요", "Streaks of blood on the stool"),
        needsDoctor("lasting", "복통이나 구토가 24시간 넘게 이어져요", "Belly pain or vomiting for over 24 hours"),
        needsDoctor(
          "recurring",
          "몇 주째 되풀이되거나, 아파서 깨거나, 체중이 줄어요",
          "Belly pain that recurs for weeks, breaks sleep or comes with weight loss",
        ),
        drinkingLess,
      ]),
    ],
    erBranch: [alertness, lastUrine, temperature, fitToTravel, lastMeal],
  },
};
