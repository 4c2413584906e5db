import { anyOf, needsDoctor, needsEr, onlyFor, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import {
  began,
  feverAfterTravel,
  feverOnChemotherapy,
  illContacts,
  lastUrine,
  temperature,
} from "../whole-body/blocks";
import {
  alertness,
  bloodyDiarrhea,
  driedOutChild,
  drinkingLess,
  greenVomit,
  jellyStool,
  lowerRightBellyPain,
  paleAfterDiarrhea,
  screamingSpells,
  swallowedPoison,
  whichChild,
} from "./blocks";

export const childDiarrhea: SymptomEntry = {
  id: "child-diarrhea",
  name: { ko: "아이 설사", en: "Diarrhoea in a child" },
  synonyms: {
    ko: [
      "아이가 설사해요",
      "아기 설사",
      "아기 물똥",
      "소아 장염",
      "아기 변이 묽어요",
      "애가 좍좍 쏟아요",
      "로타바이러스",
      "아기 곱똥",
      "아이 피 섞인 설사",
    ],
    en: [
      "my child has diarrhea",
      "baby diarrhoea",
      "toddler runny poo",
      "watery nappies",
      "watery diapers",
      "kid has a tummy bug",
      "rotavirus",
      "child has loose stools",
      "child has bloody diarrhea",
    ],
  },
  departments: ["paediatrics", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "child-vomiting-diarrhea",
  relatedIds: ["child-vomiting", "child-abdominal-pain", "dehydration"],
  seekCareIf: [
    {
      ko: "축 늘어지거나 딸기잼 같은 변을 봐요 (119)",
      en: "The child goes floppy, or passes stool like red jelly (119)",
    },
    { ko: "변에 피가 섞이거나 8시간 넘게 소변이 없어요", en: "There is blood in the stool, or no urine for 8 hours" },
    { ko: "설사가 일주일 넘게 가거나 고열이 나요", en: "Diarrhoea lasts over a week, or there is a high fever" },
  ],
  questionSet: {
    id: "child-diarrhea",
    questions: [
      anyOf(
        "danger",
        "설사하는 아이에게 이런 모습이 있나요?",
        "With the diarrhoea, does the child have any of these?",
        [
          sign.hadSeizure,
          sign.floppyChild,
          sign.paleOrBlueChild,
          sign.nonFadingRash,
          greenVomit,
          jellyStool,
          screamingSpells,
        ],
      ),
      whichChild,
      anyOf("urgent", "지금 아이가 이런 상태인가요?", "Is the child like any of these now?", [
        sign.suddenSevereBellyPain,
        feverOnChemotherapy,
        sign.sepsisSigns,
        bloodyDiarrhea,
        paleAfterDiarrhea,
        driedOutChild,
        lowerRightBellyPain,
      ]),
      anyOf("fluids", "설사와 함께 이런 일이 있나요?", "With the diarrhoea, does any of these apply?", [
        sign.childWorkingToBreathe,
        sign.feverWithStiffNeck,
        swallowedPoison,
        needsEr(
          "no-sips",
          "설사를 하면서 8시간 넘게 마시는 대로 다 토해요",
          "Diarrhoea, and every drink has come back up for over 8 hours",
          "waiting-for-help",
        ),
        feverAfterTravel,
        drinkingLess,
        needsDoctor("frequent", "하루에 물설사를 6번 이상 해요", "6 or more watery stools in a day"),
      ]),
      onlyFor(
        ["infant", "child"],
        anyOf("course", "설사가 이런 양상인가요?", "Does the diarrhoea follow any of these patterns?", [
          needsDoctor(
            "fever",
            "설사하면서 39 °C 이상 열이 나거나 열이 2일 넘게 가요",
            "Diarrhoea with a fever of 39 °C (102.2 °F) or more, or one lasting over 2 days",
          ),
          needsDoctor(
            "suspect-food",
            "덜 익은 고기, 달걀, 해산물을 먹은 뒤 열과 설사가 나요",
            "Fever and diarrhoea after undercooked meat, eggs or seafood",
          ),
          needsDoctor(
            "lasting",
            "설사가 일주일 넘게 가거나 체중이 줄어요",
            "Diarrhoea for over a week, or with weight loss",
          ),
          needsDoctor(
            "antibiotics-or-travel",
            "항생제를 먹거나 해외에 다녀온 뒤 설사가 3일 넘게 가요",
            "Diarrhoea for over 3 days after antibiotics or a trip abroad",
          ),
          needsDoctor(
            "illness",
            "설사하는 아이에게 당뇨, 콩팥병, 장 질환이 있어요",
            "Diarrhoea in a child with diabetes, or kidney or bowel disease",
          ),
          weighs(
            10,
            "needs-fluids",
            "물설사를 하루 3~5번 해서 수분 보충액이 필요해요",
            "3 to 5 watery stools a day, so a rehydration drink is needed",
          ),
        ]),
      ),
    ],
    erBranch: [alertness, lastUrine, temperature, fitToTravel, began],
    doctorBranch: [lastUrine, illContacts],
  },
};
