import {
  anyOf,
  ask,
  needsDoctor,
  needsEr,
  no,
  notSure,
  onlyFor,
  opens,
  weighs,
  yes,
  type SymptomEntry,
} from "../../authoring";
import { fitToTravel, medicineAllergy, medicineTried } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { warmRedPatch } from "../back-limbs/blocks";
import { worseningInfection } from "../whole-body/blocks";
import {
  allergicBreathing,
  allergicCollapse,
  bandOfBlisters,
  blistersNearEye,
  newbornSkin,
  newMedicine,
  peelingSkin,
  rashAfterMedicine,
  soresOnEczema,
  toxicShock,
  whenItAppeared,
  yellowCrusts,
} from "./blocks";

const feverishRash = anyOf(
  "feverish-rash",
  "열과 발진이 있을 때 중요한 신호예요. 해당하는 것이 있나요?",
  "These matter when a rash comes with fever. Do any apply?",
  [
    sign.sepsisSigns,
    sign.feverWithStiffNeck,
    toxicShock,
    needsEr(
      "tick-or-travel",
      "열과 발진이 있고, 최근 3주 안에 진드기가 있는 풀숲이나 열대 지역에 다녀왔어요",
      "Fever and rash within 3 weeks of a tick bite, camping, field work or tropical travel",
      "waiting-for-help",
    ),
    needsEr(
      "very-unwell",
      "39 °C 이상 열과 발진에 심한 두통, 관절통, 잦은 구토가 함께 있어요",
      "A rash and 39 °C (102.2 °F) or more, with a bad headache, joint pain or repeated vomiting",
      "waiting-for-help",
    ),
    needsEr(
      "five-days",
      "열이 5일째 나고 눈과 입술이 빨갛거나 손발이 부었어요",
      "Fever for 5 days, with red eyes and lips or swollen hands and feet",
      "waiting-for-help",
    ),
    needsEr(
      "higher-risk",
      "항암 치료 중이거나 새 약을 먹기 시작한 뒤에 열과 발진이 생겼어요",
      "The fever and rash both began during chemotherapy or after a new medicine",
      "waiting-for-help",
    ),
  ],
);

const rashWithFever = needsDoctor("fever", "발진과 함께 열이 나요", "A rash with a fever", "fever");

export const rash: SymptomEntry = {
  id: "rash",
  name: { ko: "발진·습진", en: "Rash" },
  synonyms: {
    ko: [
      "피부에 뭐가 났어요",
      "빨간 반점",
      "오돌토돌 올라왔어요",
      "습진",
      "아토피",
      "땀띠",
      "피부염",
      "열꽃",
      "좁쌀처럼 돋았어요",
      "피부가 뒤집어졌어요",
      "풀독",
      "옻이 올랐어요",
      "건선",
    ],
    en: [
      "red spots",
      "itchy rash",
      "eczema",
      "dermatitis",
      "heat rash",
      "prickly heat",
      "blotchy skin",
      "dry scaly patches",
      "poison ivy",
      "psoriasis",
      "bumps on my skin",
      "purple spots",
    ],
  },
  departments: ["dermatology", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "rash-or-itch",
  relatedIds: ["hives", "blisters", "child-rash"],
  seekCareIf: [
    {
      ko: "눌러도 안 사라지는 반점이 생기거나 숨이 차요 (119)",
      en: "Spots do not fade when pressed, or breathing gets hard (119)",
    },
    { ko: "열이 나거나 물집, 고름이 생겨요", en: "Fever, blisters or pus appear" },
    { ko: "2주 동안 관리해도 나아지지 않아요", en: "It is no better after 2 weeks of care" },
  ],
  questionSet: {
    id: "rash",
    questions: [
      anyOf("danger", "발진과 함께 이런 증상이 있나요?", "With the rash, are there any of these?", [
        sign.swollenAirway,
        allergicBreathing,
        allergicCollapse,
        sign.nonFadingRash,
        sign.newConfusion,
        peelingSkin,
      ]),
      who,
      onlyFor(
        ["infant", "child"],
        anyOf("ill-child", "아이에게 이런 모습이 있나요?", "Does the child have any of these?", [
          sign.floppyChild,
          sign.hadSeizure,
          sign.childWorkingToBreathe,
          sign.paleOrBlueChild,
          sign.abnormalCryOrFontanelle,
        ]),
      ),
      onlyFor(
        ["infant", "child", "adult", "older"],
        ask(
          "fever",
          "열이 있나요? (38 °C 이상이거나 몸이 뜨거움)",
          "Is there a fever (38 °C / 100.4 °F or more, or feeling hot)?",
          [opens(yes(rashWithFever), feverishRash), no, opens(notSure(), feverishRash)],
        ),
      ),
      anyOf("urgent", "발진이 이런 모습인가요?", "Does the rash look like any of these?", [
        blistersNearEye,
        soresOnEczema,
        rashAfterMedicine,
        needsEr(
          "red-all-over",
          "온몸의 피부가 거의 다 붉고 껍질이 일어나요",
          "Nearly all of the body's skin is red and flaking",
          "waiting-for-help",
        ),
        bandOfBlisters,
        yellowCrusts,
        warmRedPatch,
      ]),
      newbornSkin,
      onlyFor(
        ["infant", "child", "adult", "older"],
        anyOf("pattern", "이런 경우에 해당하나요?", "Do any of these describe it?", [
          needsDoctor(
            "ring",
            "붉은 자국이나 과녁 모양 테두리가 날마다 커져요",
            "A red patch or bull's-eye ring is growing wider each day",
          ),
          needsDoctor(
            "medicine",
            "새 약을 먹은 뒤 발진이 생겼어요",
            "The rash began after starting a new medicine",
            "medicine-reaction",
          ),
          needsDoctor("pregnant", "임신 중에 발진이 새로 생겼어요", "A new rash in pregnancy"),
          needsDoctor(
            "other-signs",
            "발진과 함께 관절이 붓거나 목이 많이 아파요",
            "A rash with swollen joints or a very sore throat",
          ),
          needsDoctor(
            "swollen-face",
            "발진 때문에 눈꺼풀이나 성기가 부었어요",
            "The rash has made the eyelids or genitals swell",
          ),
          needsDoctor(
            "lasting",
            "2주 동안 매일 연고를 발라도 나아지지 않아요",
            "It is no better after 2 weeks of daily treatment with a cream",
          ),
          weighs(10, "itchy", "가렵거나 건조해서 연고가 필요해요", "It is itchy or dry enough to need a cream"),
        ]),
      ),
    ],
    erBranch: [worseningInfection, fitToTravel, whenItAppeared, newMedicine, medicineAllergy],
    doctorBranch: [whenItAppeared, medicineTried],
  },
};
