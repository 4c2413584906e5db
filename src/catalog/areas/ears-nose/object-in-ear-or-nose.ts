import {
  answer,
  anyOf,
  ask,
  needsDoctor,
  needsEr,
  no,
  notSure,
  redFlag,
  yes,
  type SymptomEntry,
} from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";

export const objectInEarOrNose: SymptomEntry = {
  id: "object-in-ear-or-nose",
  name: { ko: "귀·코에 이물질", en: "Object in the ear or nose" },
  synonyms: {
    ko: [
      "귀에 벌레가 들어갔어요",
      "코에 구슬을 넣었어요",
      "귀에 뭐가 들어갔어요",
      "아이가 코에 뭘 넣었어요",
      "면봉이 귀에 박혔어요",
      "코에 콩이 들어갔어요",
      "코에 장난감",
      "이어폰 팁이 귀에 꼈어요",
    ],
    en: [
      "bug in my ear",
      "bead up the nose",
      "something stuck in the ear",
      "child put something up their nose",
      "cotton bud stuck in the ear",
      "Q-tip stuck",
      "toy in the nostril",
      "earbud tip stuck",
    ],
  },
  departments: ["ent", "paediatrics"],
  pharmacySuitable: false,
  firstAidId: "object-in-ear-or-nose",
  relatedIds: ["swallowed-object", "choking", "ear-pain"],
  seekCareIf: [
    { ko: "갑자기 기침하거나 숨쉬기 힘들어해요 (119)", en: "There is sudden coughing or trouble breathing (119)" },
    { ko: "아프거나 피, 냄새나는 진물이 나와요", en: "There is pain, blood or a smelly discharge" },
  ],
  questionSet: {
    id: "object-in-ear-or-nose",
    questions: [
      anyOf("danger", "이런 경우에 해당하나요?", "Do any of these describe what happened?", [
        redFlag(
          "inhaled",
          "코에 넣은 뒤 갑자기 기침하거나 쌕쌕거리거나 숨쉬기 힘들어해요",
          "Sudden coughing, wheezing or trouble breathing after it went in",
          "breathing-trouble",
        ),
        redFlag(
          "battery",
          "단추형 전지나 자석이 들어갔거나 그럴 수 있어요",
          "It is, or could be, a button battery or a magnet",
        ),
        sign.unstoppableBleeding,
      ]),
      who,
      anyOf("also", "이런 증상도 함께 있나요?", "Does it come with any of these?", [
        needsEr("sharp", "뾰족한 물건이 깊이 박혔어요", "A sharp object is lodged deep inside"),
        needsEr(
          "inner-ear",
          "귀에 들어간 뒤 빙빙 돌게 어지럽거나 피가 나요",
          "Spinning dizziness or bleeding since it went in the ear",
        ),
        needsEr(
          "insect",
          "살아 있는 벌레가 귀에서 나오지 않고 몹시 아파요",
          "A live insect will not come out of the ear, and it hurts badly",
        ),
      ]),
      ask("still-there", "물건이 아직 안에 있나요?", "Is the object still inside?", [
        needsDoctor("inside", "물건이 아직 귀나 코 안에 있어요", "The object is still in the ear or nose"),
        needsDoctor(
          "out-but-sore",
          "나왔지만 아프거나 진물이 나거나 잘 안 들려요",
          "It came out, but there is pain, discharge or reduced hearing",
        ),
        answer("out", "전부 나왔고 아무렇지 않아요", "It all came out and everything feels normal"),
        notSure(needsDoctor("unsure", "물건이 남아 있는지 확인이 필요해요", "Something may still be inside")),
      ]),
    ],
    erBranch: [
      worseningNow,
      fitToTravel,
      ask("where", "어디에 들어갔나요?", "Where did it go in?", [
        answer("ear", "귀", "An ear"),
        answer("nose", "코", "The nose"),
      ]),
      ask("when", "언제 들어갔나요?", "When did it go in?", [
        answer("today", "오늘", "Today"),
        answer("earlier", "어제나 그 전", "Yesterday or earlier"),
        notSure(),
      ]),
      ask("tried", "도구로 꺼내려고 해 봤나요?", "Has anyone tried to get it out with a tool?", [yes(), no]),
    ],
  },
};
