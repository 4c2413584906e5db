import { anyOf, needsDoctor, needsEr, onlyFor, type SymptomEntry } from "../../authoring";
import { fitToTravel } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { ketoacidosisSigns, lastUrine, temperature } from "../whole-body/blocks";
import {
  alertness,
  childBreathing,
  childEarSigns,
  driedOutChild,
  drinkingLess,
  forcefulVomiting,
  greenVomit,
  screamingSpells,
  swallowedBatteryOrMagnet,
  whichChild,
} from "./blocks";

export const poorFeeding: SymptomEntry = {
  id: "poor-feeding",
  name: { ko: "아이가 잘 안 먹어요", en: "Baby or child not feeding" },
  synonyms: {
    ko: [
      "아기가 안 먹어요",
      "수유 거부",
      "분유를 안 먹어요",
      "젖을 안 빨아요",
      "수유량이 줄었어요",
      "이유식 거부",
      "아이가 밥을 안 먹어요",
      "아기 체중이 안 늘어요",
      "젖병 거부",
      "밥태기",
    ],
    en: [
      "poor feeding",
      "baby will not feed",
      "refusing the bottle",
      "will not latch",
      "baby off their milk",
      "toddler will not eat",
      "weak suck",
      "baby not gaining weight",
      "picky eater",
      "fewer wet nappies",
    ],
  },
  departments: ["paediatrics"],
  pharmacySuitable: false,
  firstAidId: "baby-feeding",
  relatedIds: ["child-fever", "child-vomiting", "newborn-jaundice"],
  seekCareIf: [
    {
      ko: "깨우기 어렵거나, 숨쉬기 힘들어하거나, 3개월 미만인데 열이 나요 (119)",
      en: "The child is hard to wake, works to breathe, or has a fever under 3 months (119)",
    },
    {
      ko: "8시간 넘게 소변이 없거나 평소의 절반도 못 마셔요",
      en: "There is no urine for 8 hours, or drinking falls below half of usual",
    },
    { ko: "체중이 줄거나 늘지 않아요", en: "Weight falls, or does not rise" },
  ],
  questionSet: {
    id: "poor-feeding",
    questions: [
      anyOf(
        "danger",
        "잘 먹지 않는 아이에게 이런 모습이 있나요?",
        "With the poor feeding, does the child have any of these?",
        [
          sign.hadSeizure,
          sign.floppyChild,
          sign.childWorkingToBreathe,
          sign.paleOrBlueChild,
          sign.abnormalCryOrFontanelle,
          sign.nonFadingRash,
          greenVomit,
        ],
      ),
      whichChild,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        sign.droolingMuffledVoice,
        swallowedBatteryOrMagnet,
        screamingSpells,
        sign.feverWithStiffNeck,
        ketoacidosisSigns,
        driedOutChild,
        needsEr(
          "nothing",
          "8시간 넘게 아무것도 마시지 않으려 해요",
          "Has refused every drink for over 8 hours",
          "waiting-for-help",
        ),
      ]),
      onlyFor(
        ["under3Months", "infant"],
        anyOf("feeds", "수유할 때 아기가 이런가요?", "Is the baby like any of these at feeds?", [
          needsEr(
            "weak-suck",
            "빠는 힘이 갑자기 약해졌거나 먹을 때도 깨지 않아요",
            "The suck has turned weak, or the baby does not wake for feeds",
            "very-ill-baby",
          ),
          needsEr(
            "missed-feeds",
            "생후 3개월 미만인데 두 번 넘게 연달아 먹지 않았어요",
            "Under 3 months old, and has refused more than 2 feeds in a row",
            "very-ill-baby",
          ),
          needsEr(
            "breathless",
            "먹을 때 땀을 흘리며 숨이 차서 자꾸 멈춰요",
            "Sweats and keeps stopping for breath during feeds",
            "very-ill-baby",
          ),
          needsEr("yellow", "피부가 노랗고 잘 먹지 않아요", "Yellow skin with poor feeding", "very-ill-baby"),
          forcefulVomiting,
        ]),
      ),
      anyOf("alongside", "이런 증상도 있나요?", "Are there also any of these?", [
        drinkingLess,
        needsDoctor(
          "fever",
          "잘 먹지 않으면서 열이 하루 넘게 나거나 39 °C 이상이에요",
          "Poor feeding with a fever for over a day, or of 39 °C (102.2 °F) or more",
          "child-fever",
        ),
        needsDoctor(
          "mouth",
          "입안이 헐었거나 닦이지 않는 흰 반점이 있어요",
          "Mouth sores, or white patches that do not wipe off",
        ),
        childEarSigns,
        needsDoctor("weight", "체중이 줄거나 늘지 않아요", "Losing weight, or not gaining"),
        needsDoctor("chokes", "먹을 때마다 사레들리거나 아파해요", "Chokes or seems in pain at every feed"),
        needsDoctor("lasting", "일주일 넘게 먹는 양이 눈에 띄게 줄었어요", "Eating clearly less for over a week"),
      ]),
    ],
    erBranch: [alertness, childBreathing, temperature, lastUrine, fitToTravel],
  },
};
