import { answer, anyOf, ask, needsDoctor, needsEr, onlyFor, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { deepInfection, feverNow, racingRedness, warmRedPatch } from "../back-limbs/blocks";
import { feverOnChemotherapy } from "../whole-body/blocks";
import {
  bandOfBlisters,
  blistersNearEye,
  newbornSkin,
  newMedicine,
  patchSize,
  peelingSkin,
  rashAfterMedicine,
  soresOnEczema,
  whenItAppeared,
  yellowCrusts,
} from "./blocks";

export const blisters: SymptomEntry = {
  id: "blisters",
  name: { ko: "물집", en: "Blisters" },
  synonyms: {
    ko: [
      "물집이 잡혔어요",
      "수포",
      "대상포진",
      "입술 물집",
      "헤르페스",
      "수두",
      "물집이 터졌어요",
      "띠 모양 물집",
      "한포진",
      "신발에 쓸려 물집",
    ],
    en: [
      "shingles",
      "cold sore",
      "chickenpox",
      "fluid-filled bumps",
      "friction blister",
      "burst blister",
      "fever blister",
      "painful band of blisters",
      "blood blister",
    ],
  },
  departments: ["dermatology", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "blister",
  relatedIds: ["rash", "burn", "mouth-ulcer"],
  seekCareIf: [
    {
      ko: "살갗이 넓게 벗겨지거나 입안과 눈이 헐어요 (119)",
      en: "Skin peels off widely, or the mouth and eyes turn raw (119)",
    },
    { ko: "눈 주위에 물집이 생겨요 (응급실)", en: "Blisters appear around an eye (ER)" },
    { ko: "물집이 번지거나 고름, 열이 생겨요", en: "They spread, or pus or fever appears" },
  ],
  questionSet: {
    id: "blisters",
    questions: [
      anyOf("danger", "물집과 함께 이런 증상이 있나요?", "With the blisters, are there any of these?", [
        sign.fightingForBreath,
        sign.newConfusion,
        sign.sepsisSigns,
        sign.feverWithStiffNeck,
        peelingSkin,
        deepInfection,
        feverOnChemotherapy,
      ]),
      who,
      anyOf("urgent", "물집이 이런 모습인가요?", "Do the blisters look like any of these?", [
        blistersNearEye,
        needsEr(
          "ear-and-face",
          "귀에 물집이 나고 그쪽 얼굴이 처지거나 잘 안 들려요",
          "Blisters on an ear, with a drooping face or hearing loss on that side",
          "waiting-for-help",
        ),
        needsEr(
          "weak-immunity",
          "항암 치료 중이거나 면역 억제제를 쓰는데 물집이 번져요",
          "Blisters are spreading during chemotherapy or immune-suppressing treatment",
          "waiting-for-help",
        ),
        soresOnEczema,
        rashAfterMedicine,
        racingRedness,
      ]),
      newbornSkin,
      anyOf("pattern", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        bandOfBlisters,
        needsDoctor(
          "widespread",
          "물집이 몸 여러 곳에 났거나 열이 함께 나요",
          "Blisters in many places, or with a fever",
        ),
        needsDoctor("genital", "성기 주변에 물집이 났어요", "Blisters on or near the genitals", "genital-care"),
        yellowCrusts,
        warmRedPatch,
        needsDoctor("diabetic-foot", "당뇨가 있는데 발에 물집이 생겼어요", "A foot blister in someone with diabetes"),
        needsDoctor(
          "unexplained",
          "까닭 없이 큰 물집이 생기거나 2주가 지나도 낫지 않아요",
          "Large blisters with no cause, or no healing after 2 weeks",
        ),
      ]),
      onlyFor(
        ["child", "adult", "older"],
        ask("relief", "물집에 바르거나 붙일 것이 필요한가요?", "Does the blister need a cream or dressing?", [
          weighs(
            10,
            "cold-sore",
            "입술에 따끔거리는 작은 물집이 있어요",
            "There are small, tingling blisters on the lip",
          ),
          weighs(10, "open", "물집이 터졌거나 자꾸 쓸려요", "The blister has burst or keeps rubbing"),
          answer("intact", "작고 터지지 않아 괜찮아요", "No, it is small and unbroken"),
        ]),
      ),
    ],
    erBranch: [worseningNow, fitToTravel, whenItAppeared, feverNow, newMedicine],
    doctorBranch: [whenItAppeared, patchSize],
  },
};
