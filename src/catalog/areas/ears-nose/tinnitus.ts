import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import {
  cannotStandForDizziness,
  earTrigger,
  fluidAfterHeadInjury,
  suddenHearingLoss,
  weakFace,
  whichEar,
} from "./blocks";

export const tinnitus: SymptomEntry = {
  id: "tinnitus",
  name: { ko: "귀울림(이명)", en: "Ringing in the ears" },
  synonyms: {
    ko: [
      "이명",
      "귀에서 삐 소리가 나요",
      "귀가 윙윙거려요",
      "귀에서 매미 소리",
      "귀에서 소리가 나요",
      "귀에서 맥박 소리가 들려요",
      "귀가 울려요",
      "귀에서 바람 소리",
    ],
    en: [
      "tinnitus",
      "ears ringing",
      "buzzing in my ear",
      "hissing in the ears",
      "high-pitched sound in my ear",
      "whooshing in the ear",
      "hearing my heartbeat in my ear",
      "humming in the ears",
    ],
  },
  departments: ["ent"],
  pharmacySuitable: false,
  firstAidId: "hearing-change",
  relatedIds: ["hearing-loss", "dizziness", "ear-pain"],
  seekCareIf: [
    { ko: "갑자기 잘 안 들리거나 어지러워요", en: "Hearing suddenly drops, or there is dizziness" },
    { ko: "한쪽에서만 계속 나거나 맥박에 맞춰 들려요", en: "It stays in one ear, or beats with the pulse" },
    { ko: "일주일 넘게 계속돼요", en: "It lasts over a week" },
  ],
  questionSet: {
    id: "tinnitus",
    questions: [
      anyOf("danger", "귀울림과 함께 이런 증상이 있나요?", "With the ringing, are there any of these?", [
        sign.strokeSigns,
        cannotStandForDizziness,
        sign.thunderclapHeadache,
        fluidAfterHeadInjury,
        redFlag(
          "overdose",
          "아스피린 같은 약을 정해진 양보다 많이 먹었어요",
          "Took more of a medicine, such as aspirin, than the label allows",
          "poisoning",
        ),
      ]),
      whoAmong(AGE.child, AGE.adult, AGE.older),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "pulsing-with-pain",
          "맥박 같은 소리가 갑자기 생기고 목이나 머리가 아파요",
          "A sudden pulsing sound with new neck pain or headache",
          "waiting-for-help",
        ),
        needsEr("injury", "머리를 다친 뒤 귀가 울려요", "Ringing since a head injury", "head-injury"),
        weakFace,
      ]),
      anyOf("pattern", "귀울림이 이런 양상인가요?", "Does the ringing follow any of these patterns?", [
        suddenHearingLoss,
        needsDoctor(
          "dizzy",
          "빙빙 도는 어지럼이나 귀 통증이 함께 있어요",
          "It comes with spinning dizziness or earache",
        ),
        needsDoctor("pulsing", "소리가 맥박에 맞춰 들려요", "The sound beats with the pulse"),
        needsDoctor("one-ear", "한쪽 귀에서만 하루 넘게 소리가 나요", "Ringing in just one ear for over a day"),
        needsDoctor("medicine", "새 약을 쓴 뒤 귀가 울려요", "Ringing since starting a new medicine"),
        needsDoctor(
          "lasting",
          "귀울림이 일주일 넘게 가거나 잠을 못 자게 해요",
          "Ringing for over a week, or it prevents sleep",
        ),
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, whichEar, earTrigger, bloodThinners],
  },
};
