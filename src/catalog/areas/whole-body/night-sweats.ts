import { answer, anyOf, ask, needsDoctor, needsEr, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { pulseNow } from "../chest/blocks";
import { alcoholWithdrawal } from "../mind/blocks";
import {
  afterNewMedicine,
  dailyMedicines,
  feverAfterProcedure,
  feverAfterTravel,
  feverOnChemotherapy,
  feverOverThreeDays,
  lowSugarNotLifting,
  overactiveThyroidSigns,
  temperature,
  unplannedWeightLoss,
} from "./blocks";

export const nightSweats: SymptomEntry = {
  id: "night-sweats",
  name: { ko: "잘 때 나는 땀", en: "Night sweats" },
  synonyms: {
    ko: [
      "자면서 땀을 많이 흘려요",
      "잘 때 식은땀이 나요",
      "도한",
      "잠옷이 흠뻑 젖어요",
      "야간 발한",
      "베개가 땀에 젖어요",
      "갱년기 열감",
      "얼굴이 확 달아올라요",
      "땀이 너무 많이 나요",
    ],
    en: [
      "sweating at night",
      "wake up drenched",
      "soaked sheets",
      "sweating in my sleep",
      "hot flushes",
      "hot flashes",
      "menopause sweats",
      "excessive sweating",
    ],
  },
  departments: ["internalMedicine", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "sleep-trouble",
  relatedIds: ["fever", "weight-loss", "swollen-glands"],
  seekCareIf: [
    {
      ko: "식은땀과 함께 가슴이 답답하거나 숨이 차요 (119)",
      en: "A cold sweat comes with chest pressure or breathlessness (119)",
    },
    { ko: "열, 오래가는 기침, 멍울, 체중 감소가 있어요", en: "There is fever, a lasting cough, a lump or weight loss" },
    { ko: "방을 시원하게 해도 2주 넘게 이어져요", en: "It lasts over 2 weeks even in a cool room" },
  ],
  questionSet: {
    id: "night-sweats",
    questions: [
      anyOf("danger", "땀이 나면서 이런 증상이 있나요?", "With the sweating, are there any of these?", [
        sign.heartAttackSigns,
        sign.fightingForBreath,
        sign.shockSigns,
        sign.newConfusion,
        sign.sepsisSigns,
        sign.coughedUpBlood,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        feverOnChemotherapy,
        sign.nonFadingRash,
        lowSugarNotLifting,
        feverAfterTravel,
        feverAfterProcedure,
        needsEr(
          "heart-valve",
          "심장 판막 질환이나 인공 판막이 있는데 열과 땀이 나요",
          "Fever and sweats with a damaged or artificial heart valve",
          "waiting-for-help",
        ),
        alcoholWithdrawal,
      ]),
      anyOf("alongside", "이런 증상도 있나요?", "Are there also any of these?", [
        needsDoctor(
          "cough",
          "기침이 2주 넘게 가거나 결핵 환자와 접촉했어요",
          "A cough for over 2 weeks, or contact with TB",
        ),
        unplannedWeightLoss,
        feverOverThreeDays,
        needsDoctor("lump", "목, 겨드랑이, 사타구니에 멍울이 만져져요", "A lump in the neck, armpit or groin"),
        needsDoctor(
          "diabetes",
          "당뇨약이나 인슐린을 쓰는데 밤에 땀이 나요",
          "Night sweats while on insulin or diabetes tablets",
          "low-blood-sugar",
        ),
        overactiveThyroidSigns,
        afterNewMedicine,
      ]),
      ask("course", "땀이 어느 정도인가요?", "How much sweating is there?", [
        needsDoctor(
          "drenching",
          "방이 시원해도 2주 넘게 옷이 흠뻑 젖어요",
          "Drenching sweats for over 2 weeks, even in a cool room",
        ),
        needsDoctor(
          "flushes",
          "열감과 땀 때문에 잠이나 생활이 힘들어요",
          "Flushes and sweats that spoil sleep or daily life",
        ),
        answer(
          "recent",
          "땀이 많지만 2주가 안 됐고 다른 증상은 없어요",
          "Heavy sweats for under 2 weeks, and otherwise well",
        ),
        answer(
          "mild",
          "가끔 그렇거나, 방이 덥거나 감기, 음주 뒤에만 그래요",
          "Only now and then, or with a warm room, a cold or alcohol",
        ),
      ]),
    ],
    erBranch: [worseningNow, temperature, pulseNow, fitToTravel, dailyMedicines],
  },
};
