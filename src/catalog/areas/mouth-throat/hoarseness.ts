import { anyOf, ask, needsDoctor, no, onlyFor, redFlag, weighs, yes, type SymptomEntry } from "../../authoring";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { lastingFever } from "../ears-nose/blocks";
import { neckLump, noisyBreathIn } from "./blocks";

const smoking = ask("smoking", "담배를 피우거나 담배 연기를 자주 맡나요?", "A smoker, or often around tobacco smoke?", [
  yes(),
  no,
]);

export const hoarseness: SymptomEntry = {
  id: "hoarseness",
  name: { ko: "쉰 목소리", en: "Hoarse voice" },
  synonyms: {
    ko: [
      "목이 쉬었어요",
      "목소리가 안 나와요",
      "목이 잠겼어요",
      "목소리가 갈라져요",
      "후두염",
      "성대 결절",
      "목소리가 변했어요",
      "걸걸한 목소리",
    ],
    en: [
      "lost my voice",
      "hoarseness",
      "laryngitis",
      "croaky voice",
      "raspy voice",
      "husky voice",
      "voice has changed",
      "strained my voice",
    ],
  },
  departments: ["ent"],
  pharmacySuitable: true,
  firstAidId: "sore-throat",
  relatedIds: ["sore-throat", "cough", "heartburn"],
  seekCareIf: [
    { ko: "숨 쉴 때 쇳소리가 나거나 숨이 차요 (119)", en: "Breathing turns noisy or hard (119)" },
    { ko: "3주 넘게 계속되거나 목에 혹이 만져져요", en: "It lasts over 3 weeks, or there is a neck lump" },
  ],
  questionSet: {
    id: "hoarseness",
    questions: [
      anyOf("danger", "목소리가 변하면서 이런 증상이 있나요?", "With the voice change, are there any of these?", [
        sign.fightingForBreath,
        noisyBreathIn,
        sign.swollenAirway,
        sign.droolingMuffledVoice,
        sign.strokeSigns,
        redFlag(
          "allergy",
          "음식, 약, 벌 쏘임 직후에 목이 쉬었어요",
          "Hoarse straight after a food, a medicine or a sting",
          "anaphylaxis",
        ),
        redFlag(
          "smoke-or-blow",
          "불 연기를 마셨거나, 목을 맞거나 졸린 뒤에 쉬었어요",
          "Hoarse after breathing fire smoke, a blow to the neck or being choked",
          "breathing-trouble",
        ),
      ]),
      who,
      anyOf("pattern", "쉰 목소리가 이런 양상인가요?", "Does the hoarseness follow any of these patterns?", [
        needsDoctor("barking", "아이가 컹컹 짖는 듯한 기침을 해요", "A child with a barking cough", "child-cough"),
        needsDoctor(
          "blood",
          "가래에 피가 비치거나 음식이 잘 안 넘어가요",
          "Streaks of blood in phlegm, or food is hard to get down",
        ),
        neckLump,
        needsDoctor("lasting", "목소리가 3주 넘게 쉬어 있어요", "Hoarse for over 3 weeks"),
        needsDoctor("surgery", "목이나 가슴 수술 뒤에 목이 쉬었어요", "Hoarse since an operation on the neck or chest"),
        lastingFever,
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("irritated", "목이 따갑거나 마른기침이 나나요?", "Is there a raw throat or a dry cough?", [
          yes(weighs(10, "irritated", "목이 따갑거나 마른기침이 나요", "A raw throat or a dry cough")),
          no,
        ]),
      ),
    ],
    doctorBranch: [
      smoking,
      ask("voice-use", "평소 목을 많이 쓰나요?", "Is the voice used heavily most days?", [yes(), no]),
    ],
  },
};
