import { answer, anyOf, ask, needsDoctor, onlyFor, weighs, type SymptomEntry } from "../../authoring";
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

export const earPain: SymptomEntry = {
  id: "ear-pain",
  name: { ko: "귀 통증", en: "Earache" },
  synonyms: {
    ko: [
      "귀가 아파요",
      "중이염",
      "귓속이 쑤셔요",
      "귀가 욱신거려요",
      "외이도염",
      "아이가 귀를 잡아당겨요",
      "귀앓이",
      "비행기 타고 귀가 아파요",
      "귀 뒤가 부었어요",
      "귀가 찌릿해요",
    ],
    en: [
      "ear pain",
      "my ear hurts",
      "ear infection",
      "otitis media",
      "swimmer's ear",
      "child pulling at an ear",
      "throbbing ear",
      "ear hurts after flying",
      "swelling behind the ear",
    ],
  },
  departments: ["ent", "paediatrics"],
  pharmacySuitable: true,
  firstAidId: "earache",
  relatedIds: ["ear-discharge", "hearing-loss", "sore-throat"],
  seekCareIf: [
    {
      ko: "귀 뒤가 붓거나 얼굴 한쪽이 안 움직여요 (응급실)",
      en: "There is swelling behind the ear, or one side of the face is weak (ER)",
    },
    { ko: "열이 나거나 고름이 나오거나 잘 안 들려요", en: "There is fever, discharge or hearing loss" },
    { ko: "이틀 넘게 아파요", en: "It hurts for over 2 days" },
  ],
  questionSet: {
    id: "ear-pain",
    questions: [
      anyOf("danger", "귀가 아프면서 이런 증상이 있나요?", "With the earache, are there any of these?", [
        sign.feverWithStiffNeck,
        sign.newConfusion,
        sign.strokeSigns,
        sign.heartAttackSigns,
        sign.nonFadingRash,
        fluidAfterHeadInjury,
        sign.sepsisSigns,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        feverOnChemotherapy,
        batteryInEar,
        cannotStandForDizziness,
        swellingBehindEar,
        weakFace,
        deepEarInfection,
      ]),
      anyOf("also", "이런 증상도 함께 있나요?", "Does it come with any of these?", [
        needsDoctor("fever", "귀가 아프면서 38 °C 이상 열이 나요", "Earache with a fever of 38 °C (100.4 °F) or more"),
        needsDoctor("discharge", "귀에서 고름이나 피가 나와요", "Pus or blood from the ear"),
        hearingOrBalance,
        needsDoctor(
          "outer-ear",
          "귀가 붓거나 물집이 있거나 귓바퀴를 당기면 아파요",
          "The ear is swollen or blistered, or hurts when tugged",
        ),
        needsDoctor(
          "toddler",
          "두 돌이 안 된 아이가 귀를 아파하며 보채요",
          "A child under 2 who is fretful with a sore ear",
        ),
        needsDoctor(
          "lasting",
          "귀가 이틀 넘게 아프거나 아파서 잠을 못 자요",
          "Earache for over 2 days, or it prevents sleep",
        ),
        needsDoctor(
          "higher-risk",
          "당뇨나 면역 저하가 있거나 귀를 찔렸어요",
          "Diabetes, weak immunity, or something poked into the ear",
        ),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("relief", "지금 귀는 어떤가요?", "How is the ear now?", [
          weighs(10, "needs-relief", "귀가 아파서 진통제가 필요해요", "The ear hurts enough to need a painkiller"),
          answer("eases", "조금 불편하거나 나아지고 있어요", "Only a little sore, or easing"),
        ]),
      ),
    ],
    erBranch: [worseningNow, fitToTravel, whichEar, earTrigger, earHistory],
    doctorBranch: [whichEar, earTrigger],
  },
};
