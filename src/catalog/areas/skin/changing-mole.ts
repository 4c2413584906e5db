import { anyOf, needsDoctor, redFlag, type SymptomEntry } from "../../authoring";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { deepInfection } from "../back-limbs/blocks";

export const changingMole: SymptomEntry = {
  id: "changing-mole",
  name: { ko: "점·반점의 변화", en: "A new or changing mole" },
  synonyms: {
    ko: [
      "점이 커졌어요",
      "점 색깔이 변했어요",
      "점에서 피가 나요",
      "점 모양이 이상해요",
      "피부암",
      "흑색종",
      "검버섯",
      "손톱에 검은 줄",
      "사마귀",
      "쥐젖",
    ],
    en: [
      "mole getting bigger",
      "mole changed colour",
      "bleeding mole",
      "odd-looking mole",
      "skin cancer",
      "melanoma",
      "new dark spot",
      "dark line in a nail",
      "wart",
      "skin tag",
    ],
  },
  departments: ["dermatology"],
  pharmacySuitable: false,
  firstAidId: "skin-care",
  relatedIds: ["boil-or-lump", "rash"],
  seekCareIf: [
    { ko: "크기, 모양, 색이 달라져요", en: "Its size, shape or colour changes" },
    { ko: "피가 나거나 가렵거나 헐어서 낫지 않아요", en: "It bleeds, itches or will not heal" },
  ],
  questionSet: {
    id: "changing-mole",
    questions: [
      anyOf("danger", "지금 이런 증상이 있나요?", "Are there any of these right now?", [
        sign.unstoppableBleeding,
        deepInfection,
        redFlag(
          "sudden-spots",
          "열이 나면서 보라색 반점이 몇 시간 새 여러 개 생겼어요",
          "Fever, with many purple spots appearing within hours",
          "waiting-for-help",
        ),
      ]),
      who,
      anyOf("look", "점이 이런 모습인가요?", "Does the mole look like any of these?", [
        needsDoctor(
          "changing",
          "몇 주나 몇 달 사이 크기, 모양, 색이 달라졌어요",
          "Its size, shape or colour has changed over weeks or months",
        ),
        needsDoctor("uneven", "좌우가 다르거나 가장자리가 들쭉날쭉해요", "It is lopsided, or has a ragged edge"),
        needsDoctor("colours", "한 점 안에 여러 색이 섞여 있어요", "It has several colours in it"),
        needsDoctor(
          "stands-out",
          "새로 생겼는데 6 mm보다 크거나 다른 점과 달라 보여요",
          "It is new, and over 6 mm (¼ inch) wide or unlike the others",
        ),
        needsDoctor(
          "palm-or-nail",
          "손발바닥이나 손발톱에 검은 점이나 줄이 새로 생겼어요",
          "A new dark spot or line on a palm, sole or nail",
        ),
      ]),
      anyOf("pattern", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsDoctor(
          "bleeds",
          "건드리지 않아도 피가 나거나 계속 가렵고 아파요",
          "It bleeds by itself, or keeps itching or hurting",
        ),
        needsDoctor(
          "not-healing",
          "헐거나 딱지 앉은 곳이 4주 넘게 낫지 않아요",
          "A sore or scab has not healed in 4 weeks",
        ),
        needsDoctor(
          "history",
          "본인이나 부모, 형제가 피부암을 앓았어요",
          "Past skin cancer, or skin cancer in a parent or sibling",
        ),
      ]),
    ],
  },
};
