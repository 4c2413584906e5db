import { answer, anyOf, ask, needsDoctor, needsEr, onlyFor, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import { pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { unplannedWeightLoss } from "../whole-body/blocks";
import {
  bladderBlocked,
  blockedBowel,
  childBellySigns,
  ectopicSigns,
  hiddenHeartAttack,
  lastStool,
  latePregnancyBellySigns,
  lowerRightPain,
  pastBellySurgery,
  steadyUpperPain,
  tarryStool,
  tearingPain,
  vomitLook,
} from "./blocks";

export const bloating: SymptomEntry = {
  id: "bloating",
  name: { ko: "배에 가스·팽만", en: "Bloating and gas" },
  synonyms: {
    ko: [
      "배에 가스가 차요",
      "배가 빵빵해요",
      "복부 팽만",
      "헛배가 불러요",
      "방귀가 자주 나와요",
      "배가 부글부글해요",
      "배가 꾸르륵거려요",
      "배가 불러 와요",
      "방귀가 안 나와요",
    ],
    en: [
      "bloated",
      "trapped wind",
      "gassy",
      "flatulence",
      "swollen belly",
      "distended abdomen",
      "farting a lot",
      "gurgling stomach",
      "belly feels like a balloon",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "indigestion",
  relatedIds: ["constipation", "indigestion", "abdominal-pain"],
  seekCareIf: [
    { ko: "토하면서 대변도 방귀도 안 나와요", en: "There is vomiting and no stool or gas passes" },
    { ko: "3주 넘게 계속되거나 체중이 줄어요", en: "It lasts over 3 weeks, or weight is dropping" },
  ],
  questionSet: {
    id: "bloating",
    questions: [
      anyOf("danger", "배가 빵빵하면서 이런 증상이 있나요?", "With the bloating, are there any of these?", [
        sign.shockSigns,
        sign.suddenSevereBellyPain,
        tearingPain,
        hiddenHeartAttack,
        sign.vomitedBlood,
        sign.fightingForBreath,
      ]),
      who,
      childBellySigns,
      pregnancy,
      ectopicSigns,
      latePregnancyBellySigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        blockedBowel,
        lowerRightPain,
        steadyUpperPain,
        tarryStool,
        needsEr(
          "liver",
          "간 질환이 있는데 배가 부풀면서 열이 나거나 아파요",
          "Liver disease with a swollen belly and fever or pain",
          "waiting-for-help",
        ),
        bladderBlocked,
      ]),
      anyOf("pattern", "배가 빵빵한 증상이 이런 양상인가요?", "Does the bloating follow any of these patterns?", [
        needsDoctor(
          "growing",
          "배가 날마다 더 불러 오거나 다리도 부어요",
          "The belly grows day by day, or the legs are swelling too",
          "before-your-visit",
        ),
        needsDoctor("lump", "배에서 덩어리가 만져져요", "A lump can be felt in the belly", "before-your-visit"),
        unplannedWeightLoss,
        needsDoctor(
          "bowel-change",
          "변에 피가 섞이거나 배변 습관이 3주 넘게 달라졌어요",
          "Blood in the stool, or a changed bowel habit for over 3 weeks",
        ),
        needsDoctor(
          "lasting",
          "3주 넘게 거의 매일 배가 부르거나 조금만 먹어도 배가 차요",
          "Bloated or quickly full on most days for over 3 weeks",
        ),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("relief", "방귀나 대변이 나오면 어떤가요?", "How is it after passing gas or stool?", [
          weighs(10, "stays", "가스가 나와도 배가 계속 불편해요", "The belly stays uncomfortable after passing gas"),
          answer("eases", "편해져요", "It eases"),
        ]),
      ),
    ],
    erBranch: [worseningNow, vomitLook, fitToTravel, lastStool, pastBellySurgery],
    doctorBranch: [lastStool, pastBellySurgery],
  },
};
