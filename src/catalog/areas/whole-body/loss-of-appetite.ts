import { answer, anyOf, ask, needsDoctor, needsEr, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { lowerRightBellyPain, veryIllChildSigns } from "../children/blocks";
import {
  afterNewMedicine,
  blackStool,
  cannotKeepFluids,
  feverOnChemotherapy,
  feverOverThreeDays,
  feverWithJaundice,
  ketoacidosisSigns,
  lastUrine,
  longTermIllness,
  noUrineAllDay,
  temperature,
  unplannedWeightLoss,
  yellowEyes,
} from "./blocks";

export const lossOfAppetite: SymptomEntry = {
  id: "loss-of-appetite",
  name: { ko: "입맛 없음", en: "Loss of appetite" },
  synonyms: {
    ko: [
      "입맛이 없어요",
      "식욕 부진",
      "밥맛이 없어요",
      "먹기 싫어요",
      "밥이 안 넘어가요",
      "입이 써요",
      "조금만 먹어도 배불러요",
      "통 못 드세요",
      "식욕이 떨어졌어요",
    ],
    en: [
      "no appetite",
      "not hungry",
      "off my food",
      "do not feel like eating",
      "poor appetite",
      "full after a few bites",
      "stopped eating",
      "food has no appeal",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "tiredness",
  relatedIds: ["weight-loss", "nausea-vomiting", "poor-feeding"],
  seekCareIf: [
    { ko: "물도 못 마시거나 배가 계속 아파요", en: "Even drinks will not go down, or there is constant belly pain" },
    { ko: "눈이 노래지거나 검은 변을 봐요", en: "The eyes turn yellow, or stool turns black" },
    { ko: "체중이 줄거나 2주 넘게 이어져요", en: "Weight falls, or it lasts over 2 weeks" },
  ],
  questionSet: {
    id: "loss-of-appetite",
    questions: [
      anyOf("danger", "입맛이 없으면서 이런 증상이 있나요?", "With the poor appetite, are there any of these?", [
        sign.newConfusion,
        sign.shockSigns,
        sign.heartAttackSigns,
        sign.suddenSevereBellyPain,
        sign.vomitedBlood,
        sign.sepsisSigns,
        ketoacidosisSigns,
      ]),
      who,
      veryIllChildSigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        noUrineAllDay,
        feverOnChemotherapy,
        cannotKeepFluids,
        lowerRightBellyPain,
        blackStool,
        feverWithJaundice,
        needsEr(
          "blocked",
          "배가 부풀고 토하며 방귀도 안 나와요",
          "A swollen belly with vomiting, and no wind passing",
          "waiting-for-help",
        ),
      ]),
      anyOf("alongside", "이런 증상도 있나요?", "Are there also any of these?", [
        unplannedWeightLoss,
        yellowEyes,
        needsDoctor(
          "swallowing",
          "음식이 걸리거나 몇 입만 먹어도 배가 불러요",
          "Food sticks, or a few bites are filling",
        ),
        feverOverThreeDays,
        afterNewMedicine,
        needsDoctor(
          "mood",
          "2주 넘게 우울하거나 살찔까 봐 먹기가 두려워요",
          "Low for over 2 weeks, or afraid to eat for fear of gaining weight",
        ),
      ]),
      ask("intake", "요즘 얼마나 먹고 있나요?", "How much is being eaten?", [
        needsDoctor(
          "almost-nothing",
          "3일 넘게(65세 이상이나 아이는 하루 넘게) 거의 못 먹었어요",
          "Almost nothing for over 3 days (over a day for a child, or at 65 or over)",
        ),
        needsDoctor("lasting", "2주 넘게 평소보다 훨씬 적게 먹어요", "Much less than usual for over 2 weeks"),
        needsDoctor(
          "diabetes",
          "당뇨약이나 인슐린을 쓰는데 끼니를 거르고 있어요",
          "Missing meals while on insulin or diabetes tablets",
        ),
        answer("some", "며칠 덜 먹지만 물은 잘 마셔요", "A bit less for a few days, and drinking well"),
      ]),
    ],
    erBranch: [worseningNow, lastUrine, temperature, fitToTravel, longTermIllness],
  },
};
