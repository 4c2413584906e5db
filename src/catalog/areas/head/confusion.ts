import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { afterNewMedicine, dailyMedicines, heatStrokeSigns, temperature } from "../whole-body/blocks";
import { dementiaSuddenlyWorse, nearFumes, slowChangeAfterHeadBlow, strokeCheck } from "./blocks";

export const confusion: SymptomEntry = {
  id: "confusion",
  name: { ko: "갑작스러운 정신 혼란", en: "Confusion" },
  synonyms: {
    ko: [
      "헛소리를 해요",
      "횡설수설해요",
      "사람을 못 알아봐요",
      "정신이 오락가락해요",
      "섬망",
      "여기가 어딘지 몰라요",
      "의식이 흐려요",
      "갑자기 엉뚱한 말을 해요",
      "자꾸 처지고 멍해요",
    ],
    en: [
      "suddenly confused",
      "disoriented",
      "delirium",
      "not making sense",
      "does not recognise family",
      "muddled",
      "unusually drowsy",
      "acting strangely",
      "altered mental state",
      "brain fog",
    ],
  },
  departments: ["neurology", "emergency", "internalMedicine"],
  pharmacySuitable: false,
  firstAidId: "confusion",
  relatedIds: ["memory-problem", "low-blood-sugar", "hallucinations"],
  seekCareIf: [
    {
      ko: "갑자기 시간, 장소, 사람을 모르거나 깨우기 어려워요 (119)",
      en: "The person suddenly loses track of time, place or people, or is hard to wake (119)",
    },
    {
      ko: "열, 마비, 어눌한 말, 심한 두통이 생겨요 (119)",
      en: "There is fever, weakness, slurred speech or a bad headache (119)",
    },
    { ko: "쉬어도 머리가 맑아지지 않아요", en: "Thinking does not clear with rest" },
  ],
  questionSet: {
    id: "confusion",
    questions: [
      anyOf("danger", "지금 이런 상태인가요?", "Is any of this true now?", [
        sign.unresponsive,
        sign.strokeSigns,
        sign.hadSeizure,
        redFlag(
          "diabetes",
          "당뇨약이나 인슐린을 쓰는데 정신이 흐려요",
          "Confused, and on insulin or diabetes tablets",
          "low-blood-sugar",
        ),
        heatStrokeSigns,
        sign.newConfusion,
      ]),
      who,
      anyOf("alongside", "정신이 흐리면서 이런 증상이 있나요?", "With the muddled thinking, are there any of these?", [
        sign.sepsisSigns,
        redFlag("yellow", "정신이 흐리고 눈이나 피부가 노래요", "Muddled, with yellow eyes or skin", "confusion"),
        redFlag(
          "substance",
          "약을 많이 먹었거나 술을 갑자기 끊은 뒤 정신이 흐려요",
          "Muddled after too much medicine, or after stopping alcohol",
          "confusion",
        ),
        nearFumes,
        slowChangeAfterHeadBlow,
        needsEr(
          "came-and-went",
          "최근 며칠 새 갑자기 정신이 흐렸다가 돌아왔어요",
          "A sudden spell of confusion in the last few days, now cleared",
        ),
        dementiaSuddenlyWorse,
      ]),
      ask("kind", "가장 가까운 것은 무엇인가요?", "Which is closest?", [
        needsDoctor(
          "gradual",
          "몇 주, 몇 달에 걸쳐 조금씩 흐려졌어요",
          "Thinking has slowly worsened over weeks or months",
          "before-your-visit",
        ),
        afterNewMedicine,
        needsDoctor(
          "unexplained",
          "까닭 없이 머리가 멍한 상태가 이어져요",
          "Foggy thinking that goes on with no clear cause",
          "before-your-visit",
        ),
        answer(
          "tired",
          "잠을 못 자 멍할 뿐이고 시간, 장소, 사람은 또렷이 알아요",
          "Only foggy from lack of sleep, and clear about time, place and people",
        ),
        notSure(
          needsEr(
            "unclear",
            "정신이 흐린데 언제부터인지, 왜 그런지 알 수 없어요",
            "Muddled thinking, with no known start or cause",
          ),
        ),
      ]),
    ],
    erBranch: [strokeCheck, worseningNow, temperature, fitToTravel, dailyMedicines],
  },
};
