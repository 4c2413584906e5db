import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { whenItHappened } from "../injuries/blocks";
import { heartOrLungDisease } from "./blocks";

const source = ask("source", "무엇을 들이마셨나요?", "What was breathed in?", [
  answer("smoke", "화재 연기", "Smoke from a fire"),
  answer("fuel", "보일러, 난로, 숯, 차에서 나온 가스", "Gas from a boiler, heater, charcoal or car"),
  answer("chemical", "세제나 화학 약품 냄새", "Fumes from a cleaner or chemical"),
  notSure(),
]);

export const smokeOrGas: SymptomEntry = {
  id: "smoke-or-gas",
  name: { ko: "연기·가스 흡입", en: "Breathed in smoke or gas" },
  synonyms: {
    ko: [
      "연기를 마셨어요",
      "가스를 마셨어요",
      "일산화탄소 중독",
      "연탄가스",
      "가스가 샜어요",
      "락스 냄새를 맡았어요",
      "텐트에서 난로 켜고 어지러워요",
      "유독가스",
      "불이 나서 연기를 들이마셨어요",
    ],
    en: [
      "smoke inhalation",
      "carbon monoxide",
      "gas leak",
      "inhaled fumes",
      "bleach fumes",
      "caught in a house fire",
      "CO alarm went off",
      "exhaust fumes",
      "paint fumes",
    ],
  },
  departments: ["emergency", "internalMedicine"],
  pharmacySuitable: false,
  firstAidId: "smoke-or-gas",
  relatedIds: ["burn", "shortness-of-breath", "poisoning"],
  seekCareIf: [
    { ko: "숨이 차거나 목이 쉬거나 정신이 흐려져요 (119)", en: "Breathlessness, hoarseness or confusion starts (119)" },
    { ko: "기침이나 두통이 새로 생기거나 계속돼요", en: "A cough or headache starts, or goes on" },
  ],
  questionSet: {
    id: "smoke-or-gas",
    questions: [
      anyOf(
        "danger",
        "먼저 바깥 공기가 있는 곳으로 나가세요. 해당하는 것이 있나요?",
        "Get out into fresh air first. Do any of these apply?",
        [
          sign.unresponsive,
          redFlag("self-harm", "스스로를 해치려고 일부러 들이마셨어요", "It was breathed in on purpose, to self-harm"),
          redFlag(
            "ongoing",
            "불이 났거나 가스가 새고 있거나 안에 사람이 있어요",
            "There is a fire or an ongoing leak, or someone is still inside",
          ),
          redFlag("breathless", "숨이 차거나 쌕쌕거리거나 가슴이 아파요", "Breathlessness, wheezing or chest pain"),
          redFlag("brain-signs", "기절이나 경련을 했거나 정신이 흐려요", "A blackout, a seizure or confusion"),
          redFlag(
            "burnt-airway",
            "목이 쉬었거나 얼굴을 데었거나 코, 입에 그을음이 있어요",
            "A hoarse voice, a burnt face, or soot in the nose or mouth",
          ),
          redFlag(
            "carbon-monoxide",
            "보일러, 난로, 숯불, 배기가스 근처에서 두통, 어지럼, 메스꺼움이 생겼어요",
            "Headache, dizziness or nausea began near a boiler, heater, charcoal or exhaust",
          ),
        ],
      ),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "enclosed",
          "닫힌 곳에서 화재 연기를 마셨거나 일산화탄소 경보가 울렸어요",
          "Fire smoke was breathed in a closed space, or a carbon monoxide alarm rang",
        ),
        needsEr(
          "not-clearing",
          "맑은 공기를 30분 쐬어도 기침, 두통, 구토가 계속돼요",
          "Coughing fits, headache or vomiting go on after 30 minutes of fresh air",
        ),
        needsEr(
          "pregnant-or-baby",
          "임신부나 아기가 닫힌 곳에서 연기나 가스를 마셨어요",
          "A pregnant person or a baby breathed it in a closed space",
        ),
        needsDoctor(
          "lung-disease",
          "천식, 폐 질환, 심장병이 있는데 연기나 가스를 마셨어요",
          "It was breathed in by someone with asthma, or lung or heart disease",
        ),
        needsDoctor("irritation", "목이나 눈이 몇 시간째 따가워요", "The throat or eyes have stung for hours"),
        needsDoctor("later-fever", "하루 이틀 뒤 열이나 가래가 생겼어요", "Fever or phlegm began a day or two later"),
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, source, whenItHappened, heartOrLungDisease],
  },
};
