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
import { fitToTravel, tetanusShot, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { lockjaw } from "../back-limbs/blocks";
import { allergicBreathing } from "../skin/blocks";
import { nerveOrTendon, whenItHappened } from "./blocks";

const vaccinated = ask(
  "animal-vaccinated",
  "문 동물이 광견병 예방접종을 받았나요?",
  "Has the animal had its rabies shots?",
  [yes(), no, answer("human", "사람에게 물렸어요", "It was a human bite"), notSure()],
);

export const animalBite: SymptomEntry = {
  id: "animal-bite",
  name: { ko: "동물·사람에게 물림", en: "Animal or human bite" },
  synonyms: {
    ko: [
      "개에 물렸어요",
      "강아지한테 물렸어요",
      "고양이에게 물렸어요",
      "고양이가 할퀴었어요",
      "쥐에 물렸어요",
      "사람에게 물렸어요",
      "광견병",
      "햄스터에 물렸어요",
      "너구리에 물렸어요",
      "박쥐를 만졌어요",
    ],
    en: [
      "dog bite",
      "cat bite",
      "cat scratch",
      "bitten by a stray",
      "rat bite",
      "human bite",
      "rabies",
      "bat bite",
      "monkey bite",
      "hamster bite",
    ],
  },
  departments: ["surgery", "emergency", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "animal-bite",
  relatedIds: ["wound-infection", "puncture-or-splinter", "cut"],
  seekCareIf: [
    {
      ko: "붉은 기가 빠르게 번지거나 손가락이 안 움직여요 (응급실)",
      en: "Redness spreads fast, or a finger will not move (ER)",
    },
    { ko: "물린 곳이 붓거나 고름, 열이 나요", en: "The bite swells, or pus or fever appears" },
  ],
  questionSet: {
    id: "animal-bite",
    questions: [
      anyOf("danger", "물린 뒤 이런 상태인가요?", "Since the bite, is any of these true?", [
        sign.unstoppableBleeding,
        sign.shockSigns,
        redFlag(
          "mauled",
          "머리, 목, 가슴, 배를 깊게 물렸거나 살점이 크게 뜯겼어요",
          "A deep bite to the head, neck, chest or belly, or a large piece torn away",
          "heavy-bleeding",
        ),
        allergicBreathing,
        sign.sepsisSigns,
        lockjaw,
        redFlag(
          "rabies-signs",
          "물을 삼키려 하면 목에 경련이 일어나요",
          "The throat goes into spasm on trying to drink",
          "waiting-for-help",
        ),
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "rabies-risk",
          "야생동물, 떠돌이 개, 해외의 동물에게 물리거나 긁혔어요",
          "Bitten or scratched by a wild animal, a stray dog, or any animal abroad",
        ),
        needsEr(
          "bat",
          "박쥐에 닿았거나 자고 일어나니 방에 박쥐가 있었어요",
          "Touched a bat, or woke with one in the room",
        ),
        needsEr(
          "risky-place",
          "얼굴, 손, 관절, 성기에 이빨이 깊이 박혔어요",
          "Teeth sank deep into the face, a hand, a joint or the genitals",
        ),
        needsEr("torn", "물린 상처가 찢어져 벌어졌어요", "The bite is torn and gaping"),
        needsEr(
          "spreading",
          "물린 뒤 열이 나거나 붉은 기가 빠르게 번져요",
          "Fever or fast-spreading redness since the bite",
        ),
        nerveOrTendon,
      ]),
      ask("skin", "물리거나 긁힌 곳의 피부는 어떤가요?", "How is the skin where it happened?", [
        needsDoctor(
          "infected",
          "물리거나 긁힌 곳이 붓고 곪거나 근처에 멍울이 생겼어요",
          "The bite or scratch is swollen or has pus, or a gland nearby is up",
        ),
        needsDoctor("broken", "물려서 피부가 뚫렸거나 피가 났어요", "The bite broke the skin or drew blood"),
        answer("pet-scratch", "건강한 반려동물 발톱에 살짝 긁혔어요", "Just a light claw scratch from a healthy pet"),
        answer("unbroken", "자국만 있고 피부는 멀쩡해요", "Marked, but not broken"),
        notSure(needsDoctor("unknown", "물린 곳의 피부가 뚫렸을 수도 있어요", "The bite may have broken the skin")),
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, vaccinated, whenItHappened, tetanusShot],
  },
};
