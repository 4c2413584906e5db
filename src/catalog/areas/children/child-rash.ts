import { answer, anyOf, ask, needsDoctor, needsEr, onlyFor, redFlag, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import {
  afterNewMedicine,
  began,
  fastSpreadingSkin,
  feverAfterOutdoors,
  feverAfterTravel,
  feverOnChemotherapy,
  illContacts,
  peelingRash,
  temperature,
} from "../whole-body/blocks";
import {
  alertness,
  childBreathing,
  drinkingLess,
  longFeverWithRedEyes,
  rashFromWristsAndAnkles,
  vaccinations,
  whichChild,
} from "./blocks";

export const childRash: SymptomEntry = {
  id: "child-rash",
  name: { ko: "아이 발진", en: "Rash in a child" },
  synonyms: {
    ko: [
      "아이 몸에 뭐가 났어요",
      "아기 발진",
      "열꽃",
      "수족구",
      "수두",
      "기저귀 발진",
      "태열",
      "아기 땀띠",
      "아기 피부가 오돌토돌해요",
      "아이 아토피",
      "홍역",
      "돌발진",
    ],
    en: [
      "my child has a rash",
      "baby rash",
      "spots on my toddler",
      "nappy rash",
      "diaper rash",
      "chickenpox",
      "hand foot and mouth",
      "measles",
      "roseola",
      "child eczema",
      "slapped cheek",
      "scarlet fever",
    ],
  },
  departments: ["paediatrics", "dermatology"],
  pharmacySuitable: true,
  firstAidId: "rash-or-itch",
  relatedIds: ["child-fever", "hives", "allergic-reaction"],
  seekCareIf: [
    {
      ko: "눌러도 안 사라지는 반점이 생기거나, 입술이 붓거나, 축 늘어져요 (119)",
      en: "Spots do not fade when pressed, the lips swell, or the child goes floppy (119)",
    },
    { ko: "열이 나거나 물집, 고름이 생겨요", en: "Fever, blisters or pus appear" },
    {
      ko: "일주일 동안 돌봐도 낫지 않거나 가려워 잠을 못 자요",
      en: "A week of care does not help, or itching prevents sleep",
    },
  ],
  questionSet: {
    id: "child-rash",
    questions: [
      anyOf("danger", "발진과 함께 아이에게 이런 모습이 있나요?", "With the rash, does the child have any of these?", [
        sign.swollenAirway,
        sign.childWorkingToBreathe,
        sign.hadSeizure,
        sign.floppyChild,
        sign.nonFadingRash,
        sign.feverWithStiffNeck,
        sign.paleOrBlueChild,
      ]),
      whichChild,
      anyOf("reaction", "발진이 이렇게 나타났나요?", "Did the rash come in any of these ways?", [
        redFlag(
          "allergen",
          "음식, 약, 벌 쏘임 직후 두드러기와 함께 토하거나 쌕쌕거려요",
          "Hives with vomiting or wheezing, soon after a food, medicine or sting",
          "anaphylaxis",
        ),
        peelingRash,
        fastSpreadingSkin,
        sign.sepsisSigns,
        feverOnChemotherapy,
        sign.abnormalCryOrFontanelle,
      ]),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        feverAfterOutdoors,
        rashFromWristsAndAnkles,
        longFeverWithRedEyes,
        feverAfterTravel,
        needsEr(
          "sunburn-like",
          "열이 나고 온몸 피부가 덴 것처럼 빨갛고 아파요",
          "Fever, with skin red and sore all over like a scald",
          "waiting-for-help",
        ),
        needsEr(
          "eczema-blisters",
          "습진 자리에 아픈 물집이나 파인 상처가 빠르게 번져요",
          "Painful blisters or punched-out sores spreading fast over eczema",
          "waiting-for-help",
        ),
        needsEr(
          "newborn-blisters",
          "생후 한 달이 안 된 아기에게 물집이 잡혔어요",
          "Blisters on a baby under 1 month",
          "waiting-for-help",
        ),
      ]),
      onlyFor(
        ["infant", "child"],
        anyOf("look", "발진이 이런 모습인가요?", "Does the rash look like any of these?", [
          needsDoctor("fever", "발진과 함께 지금 열이 나거나 목이 아파요", "A rash with a fever or sore throat now"),
          needsDoctor(
            "infected",
            "고름이나 노란 딱지가 생기거나, 뜨겁고 아프게 부어요",
            "Pus, yellow crusts, or a hot and painful swelling",
            "skin-infection",
          ),
          needsDoctor("blisters", "물집이 온몸이나 눈 주위에 났어요", "Blisters all over the body, or near an eye"),
          needsDoctor(
            "ring",
            "진드기에 물린 자리에 붉은 고리가 커져요",
            "A widening red ring where a tick bit",
            "tick-bite",
          ),
          needsDoctor("joints", "발진과 함께 관절이 붓거나 배가 아파요", "A rash with swollen joints or belly pain"),
          afterNewMedicine,
          drinkingLess,
        ]),
      ),
      onlyFor(
        ["infant", "child"],
        ask("bother", "아이가 발진 때문에 얼마나 힘들어하나요?", "How much does the rash bother the child?", [
          needsDoctor(
            "not-helped",
            "연고를 일주일 넘게 발라도 심해지거나 가려워 밤마다 깨요",
            "Worse despite over a week of cream, or itching breaks sleep every night",
          ),
          weighs(
            10,
            "itchy",
            "가렵거나 건조하거나 쓰라려서 바를 것이 필요해요",
            "Itchy, dry or sore enough to need a cream",
          ),
          answer("unbothered", "신경 쓰지 않고 잘 놀아요", "Not bothered, and playing as usual"),
        ]),
      ),
    ],
    erBranch: [alertness, childBreathing, temperature, fitToTravel, vaccinations],
    doctorBranch: [began, illContacts],
  },
};
