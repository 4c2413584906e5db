import { answer, anyOf, ask, needsDoctor, notSure, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { AGE, whoAmong } from "../../blocks/who";
import { feverOnChemotherapy } from "../whole-body/blocks";
import {
  airwayNow,
  cannotDrink,
  mouthWillNotOpen,
  recentDentalWork,
  spreadingFaceSwelling,
  swollenMouthFloor,
} from "./blocks";

const where = ask("where", "어느 이가 아픈가요?", "Which tooth hurts?", [
  answer("upper", "윗니", "An upper tooth"),
  answer("lower", "아랫니", "A lower tooth"),
  notSure(),
]);

export const toothache: SymptomEntry = {
  id: "toothache",
  name: { ko: "치통", en: "Toothache" },
  synonyms: {
    ko: [
      "이가 아파요",
      "이빨이 아파요",
      "충치",
      "이가 시려요",
      "사랑니가 아파요",
      "어금니가 욱신거려요",
      "씹을 때 이가 아파요",
      "이가 쑤셔요",
      "때운 게 빠졌어요",
    ],
    en: [
      "tooth pain",
      "tooth hurts",
      "cavity",
      "sensitive teeth",
      "wisdom tooth pain",
      "dental abscess",
      "throbbing tooth",
      "tooth decay",
      "lost filling",
    ],
  },
  departments: ["dentistry"],
  pharmacySuitable: true,
  firstAidId: "toothache",
  relatedIds: ["gum-problem", "jaw-pain", "dental-injury"],
  seekCareIf: [
    {
      ko: "턱 아래가 부어 숨쉬거나 삼키기 힘들어요 (119)",
      en: "Swelling under the jaw makes it hard to breathe or swallow (119)",
    },
    { ko: "얼굴이 붓거나 열이 나요", en: "The face swells, or there is fever" },
    { ko: "이틀 넘게 아파요", en: "It hurts for over 2 days" },
  ],
  questionSet: {
    id: "toothache",
    questions: [
      anyOf("danger", "치통과 함께 이런 증상이 있나요?", "With the toothache, are there any of these?", [
        swollenMouthFloor,
        sign.droolingMuffledVoice,
        sign.heartAttackSigns,
        sign.sepsisSigns,
        feverOnChemotherapy,
      ]),
      whoAmong(AGE.infant, AGE.child, AGE.adult, AGE.older),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        spreadingFaceSwelling,
        mouthWillNotOpen,
        cannotDrink,
      ]),
      anyOf("pattern", "이가 어떻게 아픈가요?", "What is the toothache like?", [
        needsDoctor(
          "swelling",
          "잇몸이나 볼이 붓거나, 고름이 나거나, 열이 나요",
          "A swollen gum or cheek, pus or fever",
        ),
        needsDoctor(
          "night",
          "이가 아파 잠을 못 자거나 진통제가 안 들어요",
          "Tooth pain prevents sleep, or painkillers do not help",
        ),
        needsDoctor(
          "biting",
          "씹을 때마다 아프거나, 이에 구멍이 났거나, 때운 것이 빠졌어요",
          "Pain on every bite, a hole in the tooth or a lost filling",
        ),
        needsDoctor(
          "extraction",
          "이를 뽑고 며칠 뒤 더 아파졌어요",
          "Pain has grown in the days after a tooth was pulled",
        ),
        needsDoctor("lasting", "치통이 이틀 넘게 계속돼요", "Toothache for over 2 days"),
        weighs(10, "sensitive", "차거나 단 것에 잠깐 시려요", "A brief twinge with cold or sweet things"),
      ]),
    ],
    erBranch: [airwayNow, fitToTravel, where, recentDentalWork, medicineAllergy],
    doctorBranch: [where, recentDentalWork],
  },
};
