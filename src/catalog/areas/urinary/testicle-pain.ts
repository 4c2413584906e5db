import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { spreadingGroinInfection } from "./blocks";

export const testiclePain: SymptomEntry = {
  id: "testicle-pain",
  name: { ko: "고환 통증·부기", en: "Testicle pain or swelling" },
  synonyms: {
    ko: [
      "고환이 아파요",
      "불알이 아파요",
      "음낭이 부었어요",
      "고환에 혹이 만져져요",
      "고환이 당겨요",
      "고환 꼬임",
      "부고환염",
      "급소를 맞았어요",
      "낭심 통증",
    ],
    en: [
      "testicular pain",
      "my balls hurt",
      "swollen scrotum",
      "lump on a testicle",
      "twisted testicle",
      "testicular torsion",
      "kicked in the balls",
      "aching testicle",
      "epididymitis",
    ],
  },
  departments: ["urology", "emergency"],
  pharmacySuitable: false,
  firstAidId: "groin-or-testicle",
  relatedIds: ["groin-lump", "genital-sore-or-discharge", "flank-pain"],
  seekCareIf: [
    { ko: "갑자기 아프거나 메스꺼움이 함께 와요 (119)", en: "Pain comes on suddenly, or with nausea (119)" },
    { ko: "붓거나 열이 나거나 혹이 만져져요", en: "There is swelling, fever or a lump" },
  ],
  sensitive: true,
  questionSet: {
    id: "testicle-pain",
    questions: [
      anyOf("danger", "고환이 어떻게 아픈가요?", "Do any of these describe it?", [
        redFlag(
          "sudden",
          "부딪친 적 없이 고환이 갑자기 아프기 시작했어요",
          "Sudden pain in a testicle with no blow to explain it",
        ),
        redFlag(
          "with-nausea",
          "고환 통증이 참기 힘들거나 메스꺼움, 복통이 함께 있어요",
          "Testicle pain that is unbearable, or comes with nausea or belly pain",
        ),
        redFlag(
          "riding-high",
          "아픈 고환이 위로 올라붙었거나 음낭이 검푸르게 변했어요",
          "The sore testicle sits high, or the scrotum has turned dark",
        ),
        spreadingGroinInfection,
        sign.sepsisSigns,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "young",
          "25세 미만인데 고환이 지금 아프거나 빨갛게 부었어요",
          "A testicle that is painful, or red and swollen, under age 25",
        ),
        needsEr(
          "injury",
          "부딪친 뒤 1시간 넘게 아프거나 크게 부었어요",
          "Pain for over an hour, or marked swelling, after a blow",
        ),
        needsEr(
          "fever",
          "고환이 붓고 38.5 °C 이상 열이 나요",
          "A swollen testicle with a fever of 38.5 °C (101.3 °F) or more",
        ),
        needsEr(
          "bulge",
          "사타구니의 아픈 혹이 누워도 들어가지 않아요",
          "A painful groin bulge that stays out on lying down",
        ),
      ]),
      ask("pattern", "어느 쪽에 가장 가까운가요?", "Which is closest?", [
        needsDoctor(
          "gradual",
          "며칠에 걸쳐 고환이 서서히 아프거나 부었어요",
          "A testicle has slowly become sore or swollen over days",
        ),
        needsDoctor(
          "lump",
          "고환에 혹이 만져지거나 크기가 달라졌어요",
          "A lump on a testicle, or a change in its size",
        ),
        needsDoctor("recurring", "고환 통증이 왔다 갔다 해요", "Testicle pain comes and goes"),
        answer("settled", "살짝 부딪친 뒤 아팠다가 다 나았어요", "It hurt after a light knock and has fully settled"),
        notSure(needsDoctor("unsure", "고환 증상은 진찰이 필요해요", "A testicle symptom needs examining")),
      ]),
    ],
    erBranch: [
      worseningNow,
      ask("began", "언제부터 아팠나요?", "When did the pain begin?", [
        redFlag(
          "hours",
          "고환 통증이 6시간 안에 시작돼 점점 심해져요",
          "Testicle pain began in the last 6 hours and is growing",
        ),
        answer("steady", "오늘 시작됐고 더 심해지지는 않아요", "Today, and it is not growing"),
        answer("earlier", "어제나 그 전", "Yesterday or earlier"),
        notSure(),
      ]),
      fitToTravel,
      ask("side", "어느 쪽인가요?", "Which side is it?", [
        answer("left", "왼쪽", "Left"),
        answer("right", "오른쪽", "Right"),
        answer("both", "양쪽", "Both"),
      ]),
      lastMeal,
    ],
  },
};
