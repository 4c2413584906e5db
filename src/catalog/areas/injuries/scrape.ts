import { anyOf, needsDoctor, needsEr, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, medicineAllergy, tetanusShot, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { lockjaw, outOfShape } from "../back-limbs/blocks";
import {
  dazedAfterInjury,
  gapingWound,
  highEnergyImpact,
  selfInflicted,
  slowHealingWound,
  tetanusCover,
  whenItHappened,
} from "./blocks";

export const scrape: SymptomEntry = {
  id: "scrape",
  name: { ko: "까진·긁힌 상처", en: "Scrape or graze" },
  synonyms: {
    ko: [
      "무릎이 까졌어요",
      "찰과상",
      "긁혔어요",
      "살갗이 쓸렸어요",
      "아스팔트에 갈렸어요",
      "생채기",
      "팔꿈치가 까졌어요",
      "넘어져서 살이 까졌어요",
    ],
    en: [
      "graze",
      "skinned knee",
      "abrasion",
      "road rash",
      "scratch",
      "scraped my elbow",
      "carpet burn",
      "scuffed skin",
    ],
  },
  departments: ["surgery", "dermatology", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "cut-or-scrape",
  relatedIds: ["cut", "wound-infection", "fall"],
  seekCareIf: [
    { ko: "붉은 기가 번지거나 고름, 열이 나요", en: "Redness spreads, or pus or fever appears" },
    { ko: "2주가 지나도 아물지 않아요", en: "It has not healed in 2 weeks" },
  ],
  questionSet: {
    id: "scrape",
    questions: [
      anyOf("danger", "까진 상처와 함께 이런 일이 있나요?", "Along with the scrape, are there any of these?", [
        sign.unstoppableBleeding,
        dazedAfterInjury,
        highEnergyImpact,
        sign.sepsisSigns,
        lockjaw,
      ]),
      who,
      selfInflicted,
      anyOf("urgent", "까진 곳이 이런 모습인가요?", "Does the scrape look like any of these?", [
        gapingWound,
        outOfShape,
        needsEr(
          "very-large",
          "손바닥 세 개보다 넓게 살갗이 벗겨졌어요",
          "Skin is gone from an area bigger than three palms",
        ),
        needsDoctor("grit", "씻어도 흙이나 모래가 박혀 있어요", "Dirt or grit stays in it after washing"),
        needsDoctor(
          "large",
          "손바닥보다 넓거나 얼굴이 깊게 까졌어요",
          "It is bigger than a palm, or deep and on the face",
        ),
        needsDoctor(
          "infected",
          "상처 둘레가 점점 붉게 붓거나 고름이 나요",
          "The scrape is growing red and swollen, or has pus",
          "skin-infection",
        ),
        slowHealingWound,
      ]),
      tetanusCover,
    ],
    erBranch: [worseningNow, fitToTravel, whenItHappened, bloodThinners, tetanusShot],
    doctorBranch: [whenItHappened, medicineAllergy],
  },
};
