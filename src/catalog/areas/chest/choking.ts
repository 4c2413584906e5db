import {
  answer,
  anyOf,
  ask,
  needsDoctor,
  needsEr,
  no,
  notSure,
  onlyFor,
  redFlag,
  yes,
  type SymptomEntry,
} from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { swallowedBatteryOrMagnet } from "../children/blocks";
import { oftenGoesDownWrong } from "../mouth-throat/blocks";
import { began } from "../whole-body/blocks";
import { chokingBaby, coughAfterChoking, phlegm } from "./blocks";

export const choking: SymptomEntry = {
  id: "choking",
  name: { ko: "기도 막힘·사레", en: "Choking" },
  synonyms: {
    ko: [
      "목에 음식이 걸려 숨을 못 쉬어요",
      "기도가 막혔어요",
      "사레들렸어요",
      "떡이 목에 걸렸어요",
      "질식",
      "하임리히",
      "켁켁거려요",
      "사탕이 목에 걸렸어요",
      "기도 폐쇄",
      "음식이 기도로 넘어갔어요",
    ],
    en: [
      "choking on food",
      "choked",
      "airway blocked",
      "Heimlich",
      "went down the wrong way",
      "baby is choking",
      "food in the windpipe",
      "inhaled a peanut",
      "gagging and cannot breathe",
    ],
  },
  departments: ["emergency", "ent"],
  pharmacySuitable: false,
  firstAidId: "choking-adult",
  relatedIds: ["swallowed-object", "bone-in-throat", "trouble-swallowing"],
  seekCareIf: [
    { ko: "말, 기침, 숨쉬기를 못 해요 (119)", en: "Speaking, coughing or breathing becomes impossible (119)" },
    {
      ko: "기침이나 쌕쌕거림이 멎지 않거나 삼키기 힘들어요",
      en: "Coughing or wheezing does not stop, or swallowing is hard",
    },
    { ko: "며칠 안에 열이나 가래가 생겨요", en: "Fever or phlegm appears in the next few days" },
  ],
  questionSet: {
    id: "choking",
    questions: [
      anyOf("danger", "지금 어떤 상태인가요?", "What is happening right now?", [
        redFlag(
          "adult-collapsed",
          "어른이 목이 막힌 뒤 쓰러져 반응이 없어요",
          "An adult choked, and is now not responding",
          "cpr-adult",
        ),
        redFlag(
          "child-collapsed",
          "돌이 지난 아이가 목이 막힌 뒤 반응이 없어요",
          "A child over 1 choked, and is now not responding",
          "cpr-child",
        ),
        redFlag(
          "infant-collapsed",
          "돌 전 아기가 목이 막힌 뒤 반응이 없어요",
          "A baby under 1 choked, and is now not responding",
          "cpr-infant",
        ),
        redFlag(
          "adult",
          "어른이 목이 막혀 말, 기침, 숨쉬기를 못 해요",
          "An adult is choking and cannot speak, cough or breathe",
          "choking-adult",
        ),
        redFlag(
          "child",
          "돌이 지난 아이가 목이 막혀 말, 기침, 숨쉬기를 못 해요",
          "A child over 1 is choking and cannot speak, cough or breathe",
          "choking-child",
        ),
        chokingBaby,
      ]),
      who,
      onlyFor(
        ["under3Months", "infant"],
        ask(
          "baby-still-stuck",
          "아기가 아직 캑캑거리거나 숨소리가 거친가요?",
          "Is the baby still gagging, or breathing noisily?",
          [
            yes(
              redFlag(
                "stuck",
                "아기 기도에 아직 무언가 걸려 있는 것 같아요",
                "Something still seems stuck in the baby's airway",
                "choking-infant",
              ),
            ),
            no,
          ],
        ),
      ),
      onlyFor(
        ["child"],
        ask(
          "child-still-stuck",
          "아이가 아직 캑캑거리거나 숨소리가 거친가요?",
          "Is the child still gagging, or breathing noisily?",
          [
            yes(
              redFlag(
                "stuck",
                "아이 기도에 아직 무언가 걸려 있는 것 같아요",
                "Something still seems stuck in the child's airway",
                "choking-child",
              ),
            ),
            no,
          ],
        ),
      ),
      onlyFor(
        ["adult", "older"],
        ask("still-stuck", "아직 캑캑거리거나 숨소리가 거친가요?", "Is there still gagging, or noisy breathing?", [
          yes(
            redFlag(
              "stuck",
              "기도에 아직 무언가 걸려 있는 것 같아요",
              "Something still seems stuck in the airway",
              "choking-adult",
            ),
          ),
          no,
        ]),
      ),
      anyOf(
        "afterwards",
        "목이 막혔을 때나 그 뒤에 이런 일이 있었나요?",
        "During or after the choking, did any of these happen?",
        [
          redFlag(
            "went-blue",
            "목이 막혔을 때 파래지거나 늘어지거나 정신을 잃었어요",
            "Went blue, limp or unconscious while choking",
            "breathing-trouble",
          ),
          sign.fightingForBreath,
          sign.droolingMuffledVoice,
          swallowedBatteryOrMagnet,
          needsEr(
            "thrusts",
            "배나 가슴을 밀어내는 처치(하임리히법)를 받았어요",
            "Abdominal or chest thrusts were needed",
            "waiting-for-help",
          ),
          coughAfterChoking,
          needsEr(
            "food-stuck",
            "숨은 쉬지만 음식이 걸려 내려가지 않아요",
            "Breathing is fine, but food is stuck and will not go down",
            "waiting-for-help",
          ),
        ],
      ),
      anyOf("since", "그 밖에 이런 점이 있나요?", "Is any of this true as well?", [
        needsDoctor(
          "fever",
          "사레들린 뒤 며칠 안에 열이나 가래가 생겼어요",
          "Fever or phlegm in the days after choking",
          "before-your-visit",
        ),
        oftenGoesDownWrong,
        needsDoctor("sore", "하루가 지나도 삼킬 때 아파요", "Swallowing still hurts a day later", "swallowing-trouble"),
      ]),
    ],
    erBranch: [
      worseningNow,
      phlegm,
      fitToTravel,
      ask("object", "무엇이 걸렸나요?", "What was it?", [
        answer("food", "음식", "Food"),
        answer("object", "장난감, 동전, 알약 같은 물건", "An object, such as a toy, coin or pill"),
        notSure(),
      ]),
      began,
    ],
  },
};
