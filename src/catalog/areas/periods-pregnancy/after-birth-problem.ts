import { answer, anyOf, ask, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { bladderBlocked } from "../belly/blocks";
import { bleedingNow, whoCanBePregnant } from "./blocks";

export const afterBirthProblem: SymptomEntry = {
  id: "after-birth-problem",
  name: { ko: "출산 후 이상 증상", en: "Problem after giving birth" },
  synonyms: {
    ko: [
      "산후 출혈",
      "오로에서 냄새가 나요",
      "출산 후 열이 나요",
      "회음부가 아파요",
      "제왕절개 부위가 아파요",
      "훗배앓이",
      "산후 우울",
      "아기 낳고 몸이 안 좋아요",
      "오로가 안 멈춰요",
    ],
    en: [
      "postpartum bleeding",
      "postnatal problem",
      "fever after giving birth",
      "smelly lochia",
      "sore stitches after birth",
      "C-section wound pain",
      "afterpains",
      "unwell since having a baby",
    ],
  },
  departments: ["obstetricsGynaecology"],
  pharmacySuitable: false,
  firstAidId: "after-birth",
  relatedIds: ["breast-problem", "low-mood", "vaginal-bleeding"],
  seekCareIf: [
    {
      ko: "생리대가 한 시간 안에 젖거나, 숨이 차거나, 두통이 심해요 (119)",
      en: "A pad soaks within an hour, or there is breathlessness or a bad headache (119)",
    },
    {
      ko: "자신이나 아기를 해칠 생각이 들어요 (119 또는 109)",
      en: "There are thoughts of harming oneself or the baby (119 or 109)",
    },
    { ko: "열이 나거나 분비물에서 악취가 나요", en: "There is fever, or the discharge smells foul" },
  ],
  sensitive: true,
  questionSet: {
    id: "after-birth-problem",
    questions: [
      anyOf("danger", "산모에게 이런 증상이 있나요?", "Does the mother have any of these?", [
        redFlag(
          "haemorrhage",
          "생리대가 한 시간 안에 흠뻑 젖거나 달걀보다 큰 핏덩이가 나와요",
          "A pad soaks through within an hour, or there are clots bigger than an egg",
          "waiting-for-help",
        ),
        sign.shockSigns,
        sign.hadSeizure,
        redFlag(
          "chest",
          "출산 뒤에 가슴이 아프거나 숨이 차요",
          "Chest pain or breathlessness after giving birth",
          "breathing-trouble",
        ),
        redFlag(
          "pre-eclampsia",
          "출산 뒤에 심한 두통, 시야 이상, 갈비뼈 아래 통증이 있어요",
          "A bad headache, changed vision or pain under the ribs after giving birth",
          "waiting-for-help",
        ),
        sign.strokeSigns,
        sign.sepsisSigns,
      ]),
      anyOf("mind", "산모의 마음 상태가 이런가요?", "Do any of these describe the mother's state of mind?", [
        redFlag(
          "harm",
          "자신이나 아기를 해칠 생각이 들어요",
          "Thoughts of harming oneself or the baby",
          "suicidal-thoughts",
        ),
        redFlag(
          "psychosis",
          "헛것을 보거나 듣고, 이상한 말을 하거나, 며칠째 안 자고 들떠 있어요",
          "Seeing or hearing things, talking strangely, or elated and sleepless for days",
          "mental-crisis",
        ),
      ]),
      whoCanBePregnant,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "womb-infection",
          "38 °C 이상 열이 나면서 배가 아프거나 분비물에서 악취가 나요",
          "A fever of 38 °C (100.4 °F) with belly pain or foul discharge",
        ),
        needsEr("leg", "한쪽 다리가 붓고 아파요", "One leg is swollen and painful", "waiting-for-help"),
        needsEr(
          "blood-pressure",
          "출산 뒤 혈압이 140/90 이상이에요",
          "Blood pressure of 140/90 or more after giving birth",
          "after-birth",
        ),
        needsEr(
          "wound",
          "수술 부위나 회음부가 벌어지거나 빠르게 부어올라요",
          "The caesarean wound or the stitches have opened, or are swelling fast",
        ),
        bladderBlocked,
      ]),
      anyOf("other", "그 밖에 해당하는 것이 있나요?", "Does anything else here apply?", [
        needsDoctor("fever", "출산 뒤에 열이 나요", "Fever after giving birth"),
        needsDoctor("breast", "유방 한쪽이 빨갛고 아파요", "A red, painful area on a breast", "breast-care"),
        needsDoctor("lochia", "오로가 다시 늘거나 냄새가 나요", "The bleeding is increasing again, or smells bad"),
        needsDoctor(
          "stitches",
          "꿰맨 곳이 빨개지거나 진물이 나거나 더 아파요",
          "The stitches are red, oozing or more painful",
        ),
        needsDoctor("toilet", "소변 볼 때 아프거나 대소변이 새요", "Painful urination, or leaking urine or stool"),
        needsDoctor(
          "mood",
          "우울이나 불안이 2주 넘게 가거나 아기를 돌보기 어려워요",
          "Low mood or anxiety for over 2 weeks, or too much to care for the baby",
          "low-mood",
        ),
      ]),
    ],
    erBranch: [
      worseningNow,
      bleedingNow,
      fitToTravel,
      ask("when", "언제 출산했나요?", "When was the birth?", [
        answer("week", "일주일 이내", "In the last week"),
        answer("weeks", "1~6주 전", "1 to 6 weeks ago"),
        answer("earlier", "6주보다 전", "More than 6 weeks ago"),
      ]),
      ask("delivery", "어떻게 출산했나요?", "How was the baby born?", [
        answer("vaginal", "자연분만", "Vaginal birth"),
        answer("caesarean", "제왕절개", "Caesarean"),
      ]),
    ],
  },
};
