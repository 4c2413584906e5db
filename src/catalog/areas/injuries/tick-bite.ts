import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, medicineAllergy, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { allergicBreathing, yellowCrusts } from "../skin/blocks";

const place = ask("place", "어디에서 물린 것 같나요?", "Where was the tick probably picked up?", [
  answer("korea", "국내의 산, 밭, 풀밭", "Hills, fields or grass in Korea"),
  answer("abroad", "해외", "Abroad"),
  answer("animal", "반려동물이나 가축", "From a pet or farm animal"),
  notSure(),
]);

export const tickBite: SymptomEntry = {
  id: "tick-bite",
  name: { ko: "진드기 물림", en: "Tick bite" },
  synonyms: {
    ko: [
      "진드기에 물렸어요",
      "진드기가 붙어 있어요",
      "살인 진드기",
      "쯔쯔가무시",
      "참진드기",
      "밭일 후 검은 딱지",
      "진드기가 안 떨어져요",
      "중증열성혈소판감소증후군",
    ],
    en: [
      "found a tick",
      "tick stuck in skin",
      "tick head left in",
      "Lyme disease",
      "bull's-eye rash",
      "scrub typhus",
      "SFTS",
      "fever after a tick",
      "chigger bite",
    ],
  },
  departments: ["internalMedicine", "dermatology"],
  pharmacySuitable: false,
  firstAidId: "tick-bite",
  relatedIds: ["insect-bite", "fever", "rash"],
  seekCareIf: [
    {
      ko: "3주 안에 열이 나면서 토하거나 설사하거나 발진이 생겨요 (응급실)",
      en: "Within 3 weeks, fever comes with vomiting, diarrhoea or a rash (ER)",
    },
    {
      ko: "몸살이 나거나 검은 딱지, 둥글게 번지는 발진이 생겨요",
      en: "Body aches, a black scab or a widening ring appears",
    },
  ],
  questionSet: {
    id: "tick-bite",
    questions: [
      anyOf("danger", "진드기에 물린 뒤 이런 증상이 있나요?", "Since the tick bite, are there any of these?", [
        sign.hadSeizure,
        sign.newConfusion,
        allergicBreathing,
        sign.shockSigns,
        sign.feverWithStiffNeck,
        sign.nonFadingRash,
        redFlag(
          "paralysis",
          "다리부터 힘이 빠져 걷기 어려워요",
          "Weakness is rising from the legs and makes walking hard",
          "waiting-for-help",
        ),
      ]),
      who,
      anyOf(
        "urgent",
        "물린 뒤 몇 주 안에 이런 증상이 생겼나요?",
        "In the weeks since the bite, has any of these begun?",
        [
          sign.strokeSigns,
          sign.sepsisSigns,
          needsEr(
            "fever-and-gut",
            "진드기에 물린 뒤 열이 나고 토하거나 설사해요",
            "Fever with vomiting or diarrhoea after a tick bite",
            "waiting-for-help",
          ),
          needsEr(
            "fever-and-rash",
            "진드기에 물린 뒤 열이 나고 온몸이나 손목, 발목에 발진이 퍼져요",
            "Fever after a tick bite, with spots spreading on the wrists, ankles or body",
            "waiting-for-help",
          ),
          needsEr(
            "high-fever",
            "진드기에 물린 뒤 39 °C 이상 열이 나거나, 열과 심한 두통이 있어요",
            "39 °C (102.2 °F) or more, or fever with a bad headache, after a tick bite",
            "waiting-for-help",
          ),
          needsEr(
            "bleeding",
            "잇몸에서 피가 나거나 까닭 없이 멍이 들어요",
            "Bleeding gums or unexplained bruises",
            "waiting-for-help",
          ),
          needsEr(
            "nerve-or-heart",
            "얼굴 한쪽이 처지거나 맥박이 느리고 불규칙해요",
            "One side of the face droops, or the pulse is slow and uneven",
            "waiting-for-help",
          ),
        ],
      ),
      anyOf("pattern", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsDoctor(
          "unwell",
          "진드기에 물린 뒤 열이나 몸살 기운이 있어요",
          "Feverish or achy after a tick bite",
          "fever",
        ),
        needsDoctor(
          "ring",
          "물린 곳의 붉은 자국이 5 cm 넘게 둥글게 번져요",
          "A red patch or ring at the bite has widened past 5 cm (2 inches)",
        ),
        needsDoctor("black-scab", "물린 곳에 검은 딱지가 생겼어요", "A black scab has formed at the bite"),
        needsDoctor(
          "attached",
          "진드기가 안 떨어지거나 일부가 박혀 있어요",
          "The tick will not come off, or part is still in the skin",
        ),
        needsDoctor(
          "engorged",
          "진드기가 36시간 넘게 붙어 있었거나 피를 빨아 통통했어요",
          "The tick was on for over 36 hours, or swollen with blood",
        ),
        yellowCrusts,
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, place, bloodThinners, medicineAllergy],
  },
};
