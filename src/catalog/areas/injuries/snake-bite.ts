import { answer, anyOf, ask, needsDoctor, no, notSure, redFlag, yes, type SymptomEntry } from "../../authoring";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { allergicBreathing } from "../skin/blocks";
import { faintAfterSting } from "./blocks";

export const snakeBite: SymptomEntry = {
  id: "snake-bite",
  name: { ko: "뱀 물림", en: "Snake bite" },
  synonyms: {
    ko: [
      "뱀에 물렸어요",
      "독사에 물렸어요",
      "살모사",
      "까치살모사",
      "꽃뱀에 물렸어요",
      "유혈목이",
      "뱀 이빨 자국",
      "뱀독",
    ],
    en: [
      "bitten by a snake",
      "snakebite",
      "viper bite",
      "venomous snake",
      "fang marks",
      "adder bite",
      "rattlesnake bite",
      "snake venom",
      "pet snake bit me",
    ],
  },
  departments: ["emergency", "surgery"],
  pharmacySuitable: false,
  firstAidId: "snake-bite",
  relatedIds: ["animal-bite", "insect-bite", "wound-infection"],
  seekCareIf: [
    { ko: "물린 곳이 붓거나 멍이 번져요 (119)", en: "The bite swells, or bruising spreads (119)" },
    {
      ko: "어지럽거나 토하거나 눈이 흐리거나 숨이 차요 (119)",
      en: "Dizziness, vomiting, blurred sight or breathlessness starts (119)",
    },
  ],
  questionSet: {
    id: "snake-bite",
    questions: [
      ask("danger", "물린 곳을 움직이지 마세요. 어떤 상황인가요?", "Keep the bitten part still. Which of these fits?", [
        sign.unresponsive,
        redFlag(
          "wild-snake",
          "야생 뱀, 독사, 또는 종류를 모르는 뱀에 물렸어요",
          "Bitten by a wild, venomous or unknown snake",
        ),
        answer(
          "harmless-pet",
          "독이 없는 것이 확실한 반려 뱀에 물렸어요",
          "Bitten by a pet snake that is known to have no venom",
        ),
        notSure(redFlag("unsure", "독사에 물렸을 수도 있어요", "It may have been a venomous snake")),
      ]),
      anyOf("reaction", "물린 뒤 이런 증상이 있나요?", "Since the bite, are there any of these?", [
        allergicBreathing,
        faintAfterSting,
        sign.unstoppableBleeding,
        redFlag(
          "swelling",
          "뱀에 물린 곳의 부기나 멍이 빠르게 번져요",
          "Swelling or bruising is spreading fast from the snake bite",
        ),
      ]),
      who,
      ask("skin", "물린 곳의 피부가 뚫렸나요?", "Did the bite break the skin?", [
        yes(needsDoctor("broken", "뱀에 물려 피부가 뚫렸어요", "The snake's teeth broke the skin", "animal-bite")),
        no,
        notSure(
          needsDoctor(
            "unknown",
            "뱀에 물려 피부가 뚫렸을 수도 있어요",
            "The snake's teeth may have broken the skin",
            "animal-bite",
          ),
        ),
      ]),
    ],
  },
};
