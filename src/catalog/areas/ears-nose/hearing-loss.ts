import { answer, anyOf, ask, needsDoctor, needsEr, notSure, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  cannotStandForDizziness,
  earHistory,
  earTrigger,
  fluidAfterHeadInjury,
  suddenHearingLoss,
  swellingBehindEar,
  weakFace,
  whichEar,
} from "./blocks";

export const hearingLoss: SymptomEntry = {
  id: "hearing-loss",
  name: { ko: "잘 안 들림·귀 먹먹함", en: "Hearing loss or blocked ear" },
  synonyms: {
    ko: [
      "귀가 안 들려요",
      "귀가 먹먹해요",
      "돌발성 난청",
      "한쪽 귀가 갑자기 안 들려요",
      "귀가 막힌 것 같아요",
      "귀가 어두워졌어요",
      "귀지가 꽉 찼어요",
      "귀에 물이 들어갔어요",
      "소리가 웅웅 울려요",
    ],
    en: [
      "cannot hear",
      "muffled hearing",
      "suddenly deaf in one ear",
      "ear feels blocked",
      "clogged ear",
      "earwax build-up",
      "hard of hearing",
      "water stuck in my ear",
      "ears will not pop",
    ],
  },
  departments: ["ent"],
  pharmacySuitable: false,
  firstAidId: "hearing-change",
  relatedIds: ["tinnitus", "ear-pain", "dizziness"],
  seekCareIf: [
    {
      ko: "마비, 어눌한 말, 심한 어지럼이 함께 와요 (119)",
      en: "It comes with weakness, slurred speech or strong dizziness (119)",
    },
    { ko: "한쪽 귀가 갑자기 안 들려요 (그날 바로 진료)", en: "One ear suddenly loses hearing (be seen the same day)" },
    { ko: "먹먹함이 이틀 넘게 가요", en: "The blocked feeling lasts over 2 days" },
  ],
  questionSet: {
    id: "hearing-loss",
    questions: [
      anyOf("danger", "잘 안 들리면서 이런 증상이 있나요?", "With the hearing change, are there any of these?", [
        sign.strokeSigns,
        cannotStandForDizziness,
        sign.thunderclapHeadache,
        fluidAfterHeadInjury,
        sign.feverWithStiffNeck,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "sudden-deafness",
          "3일 안에 까닭 없이 한쪽이나 양쪽 귀가 거의 안 들리게 됐어요",
          "One or both ears went almost deaf in the last 3 days, for no clear reason",
        ),
        needsEr(
          "injury",
          "머리를 다치거나 폭발을 겪은 뒤 안 들려요",
          "Hearing loss after a head injury or a blast",
          "head-injury",
        ),
        weakFace,
        swellingBehindEar,
      ]),
      anyOf("also", "이런 증상도 함께 있나요?", "Does it come with any of these?", [
        needsDoctor("infection", "귀가 아프거나 진물이 나거나 열이 나요", "Earache, discharge or fever", "earache"),
        needsDoctor("inner-ear", "귀울림이나 어지럼이 새로 생겼어요", "New ringing in the ear, or dizziness"),
        needsDoctor("medicine", "새 약을 쓴 뒤 잘 안 들려요", "Worse hearing since starting a new medicine"),
      ]),
      ask("course", "어느 쪽에 가장 가까운가요?", "Which is closest?", [
        suddenHearingLoss,
        needsDoctor("gradual", "청력이 서서히 나빠졌어요", "Hearing has slowly worsened"),
        needsDoctor("child", "아이가 소리에 반응하지 않아요", "A child does not react to sound"),
        needsDoctor("blocked", "귀가 이틀 넘게 막혀 있어요", "The ear has been blocked for over 2 days"),
        answer(
          "passing",
          "감기, 비행, 물놀이 뒤에 잠깐 먹먹하지만 말소리는 잘 들려요",
          "Briefly blocked after a cold, flight or swim, and speech is still clear",
        ),
        notSure(needsDoctor("unsure", "청력 검사가 필요해요", "The hearing needs testing")),
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, whichEar, earTrigger, earHistory],
  },
};
