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
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { bladderBlocked, driedOut } from "../belly/blocks";
import { feverOnChemotherapy, lastUrine, noUrineAllDay } from "../whole-body/blocks";
import { kidneysFailing, spinalNerveSigns } from "./blocks";

export const cannotUrinate: SymptomEntry = {
  id: "cannot-urinate",
  name: { ko: "소변이 안 나옴", en: "Trouble passing urine" },
  synonyms: {
    ko: [
      "소변이 안 나와요",
      "오줌이 막혔어요",
      "요폐",
      "소변 줄기가 약해요",
      "방광이 터질 것 같아요",
      "소변이 찔끔찔끔 나와요",
      "전립선 비대증",
      "소변줄이 막혔어요",
      "소변량이 줄었어요",
    ],
    en: [
      "cannot pee",
      "urinary retention",
      "unable to urinate",
      "weak stream",
      "bladder will not empty",
      "only dribbles come out",
      "enlarged prostate",
      "blocked catheter",
      "hardly any wee",
    ],
  },
  departments: ["urology", "emergency"],
  pharmacySuitable: false,
  firstAidId: "urinary-trouble",
  relatedIds: ["frequent-urination", "dehydration", "back-pain"],
  seekCareIf: [
    {
      ko: "다리에 힘이 빠지거나 항문 주위 감각이 없어요 (119)",
      en: "The legs weaken, or there is numbness around the anus (119)",
    },
    { ko: "마려운데 6시간 넘게 소변이 안 나와요", en: "No urine comes for 6 hours despite the urge" },
  ],
  questionSet: {
    id: "cannot-urinate",
    questions: [
      anyOf(
        "danger",
        "소변이 잘 안 나오면서 이런 증상이 있나요?",
        "With the trouble passing urine, are there any of these?",
        [
          spinalNerveSigns,
          redFlag(
            "back-pain",
            "허리가 아프거나 허리를 다친 뒤 소변을 못 보게 됐어요",
            "Newly unable to pass urine, with back pain or a back injury",
            "waiting-for-help",
          ),
          { ...noUrineAllDay, id: "none-for-18-hours" },
          sign.sepsisSigns,
          sign.newConfusion,
          sign.fightingForBreath,
          feverOnChemotherapy,
        ],
      ),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        bladderBlocked,
        needsEr("catheter", "소변줄이 막히거나 빠졌어요", "A catheter is blocked or has come out", "waiting-for-help"),
        needsEr(
          "injury",
          "골반이나 사타구니를 다친 뒤 소변이 잘 안 나와요",
          "Trouble passing urine after a blow to the pelvis or groin",
          "chest-or-belly-injury",
        ),
        needsEr(
          "fever",
          "소변이 잘 안 나오면서 열이 나거나 옆구리가 아파요",
          "Trouble passing urine with fever or flank pain",
          "waiting-for-help",
        ),
        kidneysFailing,
        driedOut,
      ]),
      ask("flow", "소변이 어떻게 나오나요?", "How is the urine coming?", [
        needsDoctor("weak", "힘을 줘야 나오거나 줄기가 약해요", "It takes straining, or the stream is weak"),
        needsDoctor(
          "medicine",
          "감기약 같은 새 약을 먹은 뒤 잘 안 나와요",
          "It is harder since a new medicine, such as a cold remedy",
        ),
        needsDoctor("painful", "아파서 소변을 참게 돼요", "Urine is held back because it hurts"),
        needsDoctor("less", "물을 충분히 마셔도 소변이 적어요", "There is little urine despite drinking well"),
        answer(
          "recovered",
          "물을 적게 마셔 줄었다가 지금은 잘 나와요",
          "It was scant after too little water, and flows well now",
        ),
        notSure(
          needsDoctor(
            "unclear",
            "소변이 제대로 나오는지 확인이 필요해요",
            "It is not clear that the bladder is emptying",
          ),
        ),
      ]),
    ],
    erBranch: [
      worseningNow,
      lastUrine,
      fitToTravel,
      ask("prostate-or-kidney", "전립선이나 콩팥에 병이 있나요?", "Any known prostate or kidney disease?", [
        yes(),
        no,
        notSure(),
      ]),
      ask("cold-medicine", "최근 감기약이나 알레르기 약을 먹었나요?", "Any cold or allergy medicine lately?", [
        yes(),
        no,
        notSure(),
      ]),
    ],
  },
};
