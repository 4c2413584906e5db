import { answer, anyOf, ask, needsDoctor, needsEr, no, onlyFor, weighs, yes, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import { preEclampsiaSigns, pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { unplannedWeightLoss } from "../whole-body/blocks";
import {
  childBellySigns,
  foodSticks,
  hiddenHeartAttack,
  onExertion,
  steadyUpperPain,
  stomachIrritants,
  tarryStool,
  tearingPain,
  vomitLook,
} from "./blocks";

const timing = ask("timing", "언제 가장 쓰린가요?", "When does it burn most?", [
  answer("after-meals", "식사 뒤나 누웠을 때", "After meals, or lying down"),
  answer("empty", "빈속일 때", "On an empty stomach"),
  answer("any-time", "때를 가리지 않아요", "At any time"),
]);

export const heartburn: SymptomEntry = {
  id: "heartburn",
  name: { ko: "속쓰림·신물", en: "Heartburn" },
  synonyms: {
    ko: [
      "속이 쓰려요",
      "신물이 올라와요",
      "역류성 식도염",
      "위산 역류",
      "가슴이 타는 것 같아요",
      "명치가 화끈거려요",
      "생목이 올라요",
      "빈속에 쓰려요",
      "속이 따가워요",
    ],
    en: [
      "acid reflux",
      "GERD",
      "GORD",
      "burning behind the breastbone",
      "sour taste in my mouth",
      "acid coming up",
      "burning stomach",
      "burning after meals",
      "acidity",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "indigestion",
  relatedIds: ["indigestion", "chest-pain", "trouble-swallowing"],
  seekCareIf: [
    {
      ko: "가슴이 짓눌리거나 통증이 팔, 턱으로 퍼져요 (119)",
      en: "The chest feels crushed, or pain spreads to an arm or the jaw (119)",
    },
    { ko: "음식이 걸리거나 검은 변을 봐요", en: "Food sticks, or the stool turns black" },
    { ko: "약을 2주 먹어도 낫지 않아요", en: "Two weeks of medicine have not helped" },
  ],
  questionSet: {
    id: "heartburn",
    questions: [
      anyOf("danger", "속쓰림과 함께 이런 증상이 있나요?", "With the burning, are there any of these?", [
        sign.heartAttackSigns,
        hiddenHeartAttack,
        sign.shockSigns,
        sign.vomitedBlood,
        sign.suddenSevereBellyPain,
        tearingPain,
      ]),
      who,
      childBellySigns,
      pregnancy,
      preEclampsiaSigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        onExertion,
        needsEr(
          "heart-risk",
          "심장병이나 당뇨가 있거나 65세 이상인데, 식사와 상관없이 처음으로 가슴이 타는 듯해요",
          "A first-ever chest burning unrelated to food, with heart disease, diabetes or age 65 or over",
          "heart-attack",
        ),
        tarryStool,
        steadyUpperPain,
      ]),
      anyOf("pattern", "속쓰림이 이런 양상인가요?", "Does the heartburn follow any of these patterns?", [
        foodSticks,
        unplannedWeightLoss,
        needsDoctor("night-pain", "명치가 갉아 내듯 아파서 자다가 깨요", "Gnawing upper-belly pain that breaks sleep"),
        needsDoctor("most-days", "3주 넘게 거의 매일 속이 쓰려요", "Heartburn on most days for over 3 weeks"),
        needsDoctor(
          "no-relief",
          "약을 2주 먹어도 낫지 않거나 끊으면 바로 재발해요",
          "It outlasts 2 weeks of medicine, or returns as soon as that stops",
        ),
        needsDoctor(
          "young",
          "12세 미만 아이가 자꾸 속이 쓰리거나 게워요",
          "Repeated heartburn or reflux in a child under 12",
        ),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("upright", "몸을 세우고 있어도 계속 쓰린가요?", "Does it keep burning even when upright?", [
          yes(weighs(10, "upright", "몸을 세우고 있어도 계속 쓰려요", "It keeps burning even when upright")),
          no,
        ]),
      ),
    ],
    erBranch: [worseningNow, vomitLook, fitToTravel, timing, stomachIrritants],
    doctorBranch: [timing, stomachIrritants],
  },
};
