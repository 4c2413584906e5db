import { anyOf, ask, needsDoctor, needsEr, no, onlyFor, weighs, yes, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineTried, worseningNow } from "../../blocks/followUps";
import { preEclampsiaSigns, pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { unplannedWeightLoss } from "../whole-body/blocks";
import {
  bellyWhere,
  blockedBowel,
  childBellySigns,
  ectopicSigns,
  foodSticks,
  hiddenHeartAttack,
  ketoacidosisSigns,
  lowerRightPain,
  onExertion,
  steadyUpperPain,
  stomachIrritants,
  tarryStool,
  tearingPain,
  vomitLook,
} from "./blocks";

export const indigestion: SymptomEntry = {
  id: "indigestion",
  name: { ko: "소화불량·체함", en: "Indigestion" },
  synonyms: {
    ko: [
      "체했어요",
      "급체",
      "소화가 안 돼요",
      "속이 더부룩해요",
      "얹힌 것 같아요",
      "명치가 답답해요",
      "체기",
      "속이 거북해요",
      "과식했어요",
      "위염",
      "트림이 자꾸 나요",
    ],
    en: [
      "dyspepsia",
      "upset stomach",
      "food sitting in my stomach",
      "uncomfortably full",
      "heavy stomach after eating",
      "ate too much",
      "gastritis",
      "burping a lot",
      "cannot digest",
      "stomach ulcer",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "indigestion",
  relatedIds: ["heartburn", "abdominal-pain", "chest-pain"],
  seekCareIf: [
    {
      ko: "가슴이 조이거나 식은땀이 나거나 숨이 차요 (119)",
      en: "There is chest tightness, a cold sweat or breathlessness (119)",
    },
    { ko: "피를 토하거나 검은 변을 봐요", en: "There is blood in vomit, or black stool" },
    { ko: "2주 넘게 계속되거나 체중이 줄어요", en: "It lasts over 2 weeks, or weight is dropping" },
  ],
  questionSet: {
    id: "indigestion",
    questions: [
      anyOf("danger", "체한 느낌과 함께 이런 증상이 있나요?", "With the indigestion, are there any of these?", [
        sign.heartAttackSigns,
        hiddenHeartAttack,
        sign.shockSigns,
        sign.vomitedBlood,
        sign.suddenSevereBellyPain,
        tearingPain,
        ketoacidosisSigns,
      ]),
      who,
      childBellySigns,
      pregnancy,
      ectopicSigns,
      preEclampsiaSigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        onExertion,
        needsEr(
          "heart-risk",
          "심장병이나 당뇨가 있거나 65세 이상인데, 식사와 상관없이 처음으로 명치가 답답해요",
          "A first-ever upper-belly pressure unrelated to food, with heart disease, diabetes or age 65 or over",
          "heart-attack",
        ),
        tarryStool,
        steadyUpperPain,
        lowerRightPain,
        blockedBowel,
      ]),
      anyOf("pattern", "소화불량이 이런 양상인가요?", "Does the indigestion follow any of these patterns?", [
        foodSticks,
        unplannedWeightLoss,
        needsDoctor(
          "vomiting",
          "하루 넘게 토하거나 38 °C 이상 열이 나요",
          "Vomiting for over a day, or a fever of 38 °C (100.4 °F) or more",
        ),
        needsDoctor(
          "night-pain",
          "빈속이나 밤에 명치가 아파서 깨요",
          "Upper-belly pain on an empty stomach that breaks sleep",
        ),
        needsDoctor(
          "after-fat",
          "기름진 식사 뒤마다 오른쪽 윗배가 아파요",
          "Pain under the right ribs keeps following fatty meals",
        ),
        needsDoctor(
          "lasting",
          "소화불량이 2주 넘게 이어지거나 자꾸 재발해요",
          "Indigestion for over 2 weeks, or it keeps coming back",
        ),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("still-full", "식사하고 몇 시간이 지나도 더부룩한가요?", "Still uncomfortably full hours after eating?", [
          yes(
            weighs(
              10,
              "still-full",
              "식사하고 몇 시간이 지나도 더부룩해요",
              "Still uncomfortably full hours after eating",
            ),
          ),
          no,
        ]),
      ),
    ],
    erBranch: [worseningNow, vomitLook, fitToTravel, bellyWhere, stomachIrritants],
    doctorBranch: [stomachIrritants, medicineTried],
  },
};
