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
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";

export const nosebleed: SymptomEntry = {
  id: "nosebleed",
  name: { ko: "코피", en: "Nosebleed" },
  synonyms: {
    ko: [
      "코피가 나요",
      "코피가 안 멈춰요",
      "코에서 피가 나요",
      "코피가 자주 나요",
      "코피가 터졌어요",
      "쌍코피",
      "코피가 목으로 넘어가요",
      "코를 부딪쳤어요",
      "코뼈가 부러진 것 같아요",
    ],
    en: [
      "nose is bleeding",
      "bloody nose",
      "nosebleed will not stop",
      "frequent nosebleeds",
      "epistaxis",
      "blood when blowing my nose",
      "hit on the nose",
      "broken nose",
    ],
  },
  departments: ["ent", "paediatrics"],
  pharmacySuitable: false,
  firstAidId: "nosebleed",
  relatedIds: ["head-injury", "high-blood-pressure", "bruise"],
  seekCareIf: [
    { ko: "어지럽거나 피가 목으로 쏟아져요 (119)", en: "There is faintness, or blood pours down the throat (119)" },
    { ko: "코를 20분 눌러도 멈추지 않아요 (응급실)", en: "It will not stop after 20 minutes of pinching (ER)" },
    { ko: "자주 나거나 몸에 멍이 쉽게 들어요", en: "It keeps returning, or there is easy bruising" },
  ],
  questionSet: {
    id: "nosebleed",
    questions: [
      anyOf("danger", "코피와 함께 이런 증상이 있나요?", "With the nosebleed, are there any of these?", [
        sign.shockSigns,
        redFlag(
          "pouring",
          "코를 눌러도 피가 목으로 쏟아져 숨쉬기 힘들어요",
          "Blood pours down the throat despite pinching, making it hard to breathe",
        ),
        redFlag(
          "major-injury",
          "교통사고나 추락, 머리를 세게 부딪친 뒤에 코피가 나요",
          "It began after a crash, a fall from a height or a hard blow to the head",
          "head-injury",
        ),
        sign.strokeSigns,
        sign.thunderclapHeadache,
        sign.nonFadingRash,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "twenty-minutes",
          "코를 20분 동안 눌러도 피가 멈추지 않아요",
          "Still bleeding after 20 minutes of pinching the nose",
        ),
        needsEr(
          "thinners",
          "피를 묽게 하는 약을 먹거나 출혈 질환이 있는데 10분 눌러도 안 멈춰요",
          "Still bleeding after 10 minutes, with a blood thinner or a bleeding disorder",
        ),
        needsEr(
          "large",
          "종이컵 한 컵보다 많이 흘렸거나 일어서면 어지러워요",
          "More than a cupful lost, or dizzy on standing",
        ),
        needsEr(
          "septum",
          "코를 다친 뒤 콧속이 부어올라 양쪽이 꽉 막혔어요",
          "After a blow, swelling inside has blocked both nostrils",
        ),
        needsEr("surgery", "코 수술을 받은 뒤 피가 계속 흘러요", "Steady bleeding after a nose operation"),
      ]),
      anyOf("other", "그 밖에 해당하는 것이 있나요?", "Does anything else here apply?", [
        needsDoctor(
          "crooked",
          "코를 다친 뒤 코가 휘었거나 많이 부었어요",
          "The nose is crooked or very swollen after a blow",
        ),
        needsDoctor("bruising", "멍이 쉽게 들거나 잇몸에서도 피가 나요", "Easy bruising, or bleeding gums too"),
        needsDoctor("on-thinners", "피를 묽게 하는 약을 먹는데 코피가 났어요", "A nosebleed while on a blood thinner"),
        needsDoctor("frequent", "코피가 일주일에 3번 이상 나요", "Three or more nosebleeds in a week"),
        needsDoctor("toddler", "두 돌이 안 된 아이가 코피를 흘려요", "A nosebleed in a child under 2"),
        needsDoctor("blood-pressure", "혈압이 180/110 이상이에요", "Blood pressure of 180/110 or more"),
      ]),
    ],
    erBranch: [
      worseningNow,
      fitToTravel,
      ask("nostril", "피가 어디로 나오나요?", "Where is the blood going?", [
        answer("one", "한쪽 콧구멍", "Out of one nostril"),
        answer("both", "양쪽 콧구멍", "Out of both nostrils"),
        answer("throat", "목 뒤로 넘어가요", "Down the throat"),
        answer("stopped", "지금은 멈췄어요", "It has stopped"),
      ]),
      bloodThinners,
      ask("hypertension", "고혈압이 있나요?", "Any known high blood pressure?", [yes(), no, notSure()]),
    ],
  },
};
