import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, tetanusShot, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { allergicBreathing, itchRelief, patchSize } from "../skin/blocks";
import { faintAfterSting, hivesAfterSting, whenItHappened } from "./blocks";

export const jellyfishSting: SymptomEntry = {
  id: "jellyfish-sting",
  name: { ko: "해파리·바다 생물 쏘임", en: "Jellyfish or sea creature sting" },
  synonyms: {
    ko: [
      "해파리에 쏘였어요",
      "바다에서 뭔가에 쏘였어요",
      "해파리 촉수",
      "채찍 모양 자국",
      "노무라입깃해파리",
      "성게 가시에 찔렸어요",
      "가오리에 쏘였어요",
      "독가시 물고기에 찔렸어요",
    ],
    en: [
      "stung by a jellyfish",
      "stung in the sea",
      "tentacle marks",
      "man o' war",
      "box jellyfish",
      "sea urchin spine",
      "stingray",
      "bluebottle sting",
    ],
  },
  departments: ["dermatology", "emergency"],
  pharmacySuitable: true,
  firstAidId: "jellyfish-sting",
  relatedIds: ["allergic-reaction", "puncture-or-splinter", "rash"],
  seekCareIf: [
    {
      ko: "숨이 차거나 가슴이 아프거나 어지럽고 토해요 (119)",
      en: "There is breathlessness, chest pain, faintness or vomiting (119)",
    },
    { ko: "물집, 고름이 생기거나 붉은 기가 번져요", en: "Blisters or pus appear, or the redness spreads" },
  ],
  questionSet: {
    id: "jellyfish-sting",
    questions: [
      anyOf(
        "danger",
        "먼저 물 밖으로 나오세요. 이런 증상이 있나요?",
        "Get out of the water first. Are there any of these?",
        [
          sign.unresponsive,
          allergicBreathing,
          sign.swollenAirway,
          faintAfterSting,
          hivesAfterSting,
          redFlag(
            "venom",
            "가슴, 배, 허리가 심하게 아프거나 온몸에 경련, 마비가 와요",
            "Strong chest, belly or back pain, or cramps or weakness all over",
            "waiting-for-help",
          ),
          redFlag(
            "large-or-barb",
            "팔다리 하나의 절반 넘게 쏘였거나 가시가 목, 몸통에 박혔어요",
            "Stings cover over half a limb, or a barb went into the neck or trunk",
          ),
        ],
      ),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "delicate-place",
          "눈, 입, 목, 성기를 쏘였어요",
          "Stung on an eye, the mouth, the neck or the genitals",
        ),
        needsEr(
          "pain",
          "응급처치를 하고 1시간이 지나도 참기 힘들게 아파요",
          "The pain is still hard to bear an hour after first aid",
        ),
        needsEr(
          "venomous-spine",
          "가오리나 독가시가 있는 물고기에 찔렸어요",
          "Pierced by a stingray or a fish with venomous spines",
        ),
      ]),
      anyOf("pattern", "쏘인 곳이 이런 상태인가요?", "Are any of these true of the sting?", [
        needsDoctor("blistered", "쏘인 곳에 물집이 잡히거나 헐었어요", "The sting has blistered or turned raw"),
        needsDoctor("spine", "가시가 박혀 빠지지 않아요", "A spine is stuck in the skin", "puncture-or-splinter"),
        needsDoctor(
          "infected",
          "하루 이틀 뒤 더 붉게 붓거나 고름, 열이 나요",
          "A day or two on, it is redder and more swollen, or there is pus or fever",
          "skin-infection",
        ),
        needsDoctor("lasting", "발진이 일주일 넘게 가라앉지 않아요", "The rash has not settled in a week"),
      ]),
      itchRelief,
    ],
    erBranch: [worseningNow, fitToTravel, whenItHappened, patchSize, tetanusShot],
    doctorBranch: [whenItHappened, tetanusShot],
  },
};
