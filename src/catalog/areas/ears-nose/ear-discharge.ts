import { answer, anyOf, ask, needsDoctor, needsEr, notSure, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { feverOnChemotherapy } from "../whole-body/blocks";
import {
  batteryInEar,
  cannotStandForDizziness,
  deepEarInfection,
  earHistory,
  earTrigger,
  fluidAfterHeadInjury,
  hearingOrBalance,
  swellingBehindEar,
  weakFace,
  whichEar,
} from "./blocks";

export const earDischarge: SymptomEntry = {
  id: "ear-discharge",
  name: { ko: "귀 진물·고름", en: "Fluid from the ear" },
  synonyms: {
    ko: [
      "귀에서 고름이 나와요",
      "귀에서 진물이 나요",
      "귀에서 피가 나요",
      "귀에서 물이 나와요",
      "귀에서 냄새가 나요",
      "고막이 터진 것 같아요",
      "귀가 축축하고 가려워요",
      "물귀지",
    ],
    en: [
      "ear discharge",
      "pus from the ear",
      "runny ear",
      "bleeding ear",
      "ear is leaking",
      "burst eardrum",
      "smelly ear",
      "wet itchy ear",
    ],
  },
  departments: ["ent", "paediatrics"],
  pharmacySuitable: false,
  firstAidId: "earache",
  relatedIds: ["ear-pain", "hearing-loss", "head-injury"],
  seekCareIf: [
    {
      ko: "귀 뒤가 붓거나 얼굴 한쪽이 안 움직여요 (응급실)",
      en: "There is swelling behind the ear, or one side of the face is weak (ER)",
    },
    { ko: "고름이나 피가 나오거나, 아프거나 잘 안 들려요", en: "There is pus, blood, pain or hearing loss" },
  ],
  questionSet: {
    id: "ear-discharge",
    questions: [
      anyOf(
        "danger",
        "귀에서 무언가 나오면서 이런 증상이 있나요?",
        "With the fluid from the ear, are there any of these?",
        [
          fluidAfterHeadInjury,
          sign.feverWithStiffNeck,
          sign.newConfusion,
          sign.hadSeizure,
          cannotStandForDizziness,
          batteryInEar,
          sign.strokeSigns,
        ],
      ),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        feverOnChemotherapy,
        swellingBehindEar,
        weakFace,
        deepEarInfection,
        needsEr(
          "pierced",
          "귀를 깊이 찔린 뒤 어지럽거나 피가 멈추지 않아요",
          "Dizziness or steady bleeding after a deep poke in the ear",
          "waiting-for-help",
        ),
      ]),
      ask("look", "귀에서 무엇이 나오나요?", "What is coming from the ear?", [
        needsDoctor("pus", "귀에서 고름이나 냄새나는 진물이 나와요", "Pus or smelly fluid from the ear"),
        needsDoctor("blood", "귀에서 피가 나와요", "Blood from the ear"),
        needsDoctor("watery", "귀에서 맑은 물이 계속 나와요", "Clear fluid keeps coming from the ear"),
        answer("wax", "귀지나, 씻을 때 들어간 물이에요", "Earwax, or water from a bath or swim"),
        notSure(
          needsDoctor("unsure", "귀에서 나오는 것이 무엇인지 확인이 필요해요", "The fluid from the ear needs checking"),
        ),
      ]),
      anyOf("also", "이런 증상도 함께 있나요?", "Does it come with any of these?", [
        needsDoctor("pain", "귀가 아프거나 열이 나요", "Earache or fever"),
        hearingOrBalance,
      ]),
    ],
    erBranch: [worseningNow, fitToTravel, whichEar, earTrigger, earHistory],
  },
};
