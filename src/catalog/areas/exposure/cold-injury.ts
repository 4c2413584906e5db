import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, tetanusShot, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { whenItHappened } from "../injuries/blocks";
import { slowToHeal } from "../skin/blocks";
import { heartOrLungDisease, lowBodyTemperature } from "./blocks";

export const coldInjury: SymptomEntry = {
  id: "cold-injury",
  name: { ko: "동상·저체온", en: "Frostbite or hypothermia" },
  synonyms: {
    ko: [
      "동상에 걸렸어요",
      "저체온증",
      "손발이 얼었어요",
      "동창",
      "추위에 오래 있었어요",
      "몸이 얼음장 같아요",
      "귀가 얼었어요",
      "추워서 손끝 감각이 없어요",
      "발가락에 얼음이 박혔어요",
    ],
    en: [
      "frostbite",
      "hypothermia",
      "frozen fingers",
      "chilblains",
      "frostnip",
      "out in the cold too long",
      "cannot warm up after the cold",
      "toes white and numb from cold",
    ],
  },
  departments: ["emergency", "surgery", "dermatology"],
  pharmacySuitable: false,
  firstAidId: "cold-injury",
  relatedIds: ["chills", "numbness-tingling", "drowning"],
  seekCareIf: [
    { ko: "졸리거나 말이 어눌하거나 비틀거려요 (119)", en: "Drowsiness, slurring or stumbling starts (119)" },
    {
      ko: "녹인 뒤에도 감각이 없거나 물집이 생겨요 (응급실)",
      en: "Numbness stays after warming, or blisters form (ER)",
    },
  ],
  questionSet: {
    id: "cold-injury",
    questions: [
      anyOf(
        "danger",
        "따뜻한 곳으로 옮기고 답해 주세요. 해당하는 것이 있나요?",
        "Move somewhere warm as you answer. Do any apply?",
        [
          sign.unresponsive,
          redFlag(
            "confused",
            "추위에 있다가 졸려 하거나 말이 어눌하거나 비틀거려요",
            "Drowsy, slurring or stumbling after being in the cold",
          ),
          { ...lowBodyTemperature, id: "low-temperature" },
          redFlag(
            "stopped-shivering",
            "몸통이 몹시 찬데 떨림이 멈췄어요",
            "The trunk is very cold, but shivering has stopped",
          ),
          redFlag("slowing", "숨이나 맥박이 느려졌어요", "Breathing or the pulse has slowed"),
          redFlag("cold-baby", "아기 몸이 차고 처지거나 먹지 않아요", "A baby is cold, and limp or not feeding"),
        ],
      ),
      who,
      anyOf("urgent", "언 곳이나 몸이 이런 상태인가요?", "Are any of these true of the skin or body?", [
        needsEr(
          "frozen",
          "피부가 딱딱하고 밀랍처럼 하얗거나 검푸르러요",
          "The skin is hard and waxy white, or blue-black",
        ),
        needsEr("blisters", "얼었던 곳에 물집이 잡혔어요", "Blisters have formed where the skin froze"),
        needsEr(
          "still-numb",
          "30분 동안 녹여도 감각이나 색이 돌아오지 않아요",
          "Feeling or colour has not returned after 30 minutes of warming",
        ),
        needsEr(
          "still-shivering",
          "1시간 동안 몸을 덥혀도 심한 떨림이 멎지 않아요",
          "Hard shivering goes on after an hour of warming",
        ),
      ]),
      anyOf("pattern", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsDoctor(
          "sore",
          "얼었던 곳이 헐거나 고름이 나요",
          "The chilled skin has broken down or has pus",
          "skin-infection",
        ),
        needsDoctor("painful", "다음 날까지 붓고 아파요", "It is still swollen and painful the next day"),
        needsDoctor(
          "lasting",
          "붉고 가려운 자국이 2주 넘게 가거나 자꾸 생겨요",
          "Red, itchy patches have lasted over 2 weeks, or keep returning",
        ),
        slowToHeal,
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, whenItHappened, heartOrLungDisease, tetanusShot],
  },
};
