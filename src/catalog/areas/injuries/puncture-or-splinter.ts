import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, medicineAllergy, tetanusShot, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { lockjaw } from "../back-limbs/blocks";
import {
  impaled,
  nerveOrTendon,
  selfInflicted,
  slowHealingWound,
  stabWound,
  tetanusCover,
  whenItHappened,
} from "./blocks";

export const punctureOrSplinter: SymptomEntry = {
  id: "puncture-or-splinter",
  name: { ko: "찔린 상처·가시", en: "Puncture or splinter" },
  synonyms: {
    ko: [
      "못에 찔렸어요",
      "가시가 박혔어요",
      "녹슨 못을 밟았어요",
      "바늘에 찔렸어요",
      "유리 조각이 박혔어요",
      "낚싯바늘이 박혔어요",
      "압정을 밟았어요",
      "주삿바늘에 찔렸어요",
      "자상",
    ],
    en: [
      "stepped on a nail",
      "splinter",
      "thorn in my finger",
      "rusty nail",
      "needlestick",
      "glass in my foot",
      "fish hook in skin",
      "puncture wound",
      "sliver",
    ],
  },
  departments: ["surgery", "orthopaedics"],
  pharmacySuitable: false,
  firstAidId: "puncture-or-splinter",
  relatedIds: ["cut", "wound-infection", "animal-bite"],
  seekCareIf: [
    { ko: "턱이 굳거나 근육 경련이 생겨요 (119)", en: "The jaw stiffens, or muscle spasms start (119)" },
    { ko: "점점 붓고 아프거나 고름, 열이 나요", en: "Swelling and pain grow, or pus or fever appears" },
  ],
  questionSet: {
    id: "puncture-or-splinter",
    questions: [
      anyOf("danger", "찔린 뒤 이런 상태인가요?", "Since the puncture, is any of these true?", [
        sign.unstoppableBleeding,
        stabWound,
        impaled,
        redFlag("eye", "눈을 찔렸어요", "The eye was pierced", "eye-injury"),
        redFlag(
          "injection",
          "고압 분사기나 타정기(못총)에 다쳤어요",
          "It was made by a high-pressure sprayer or nail gun",
          "waiting-for-help",
        ),
        lockjaw,
        sign.sepsisSigns,
      ]),
      who,
      selfInflicted,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr("used-needle", "다른 사람이 쓴 주삿바늘에 찔렸어요", "Pricked by a needle that someone else had used"),
        needsEr("deep", "관절이나 뼈에 닿을 만큼 깊이 찔렸어요", "It went deep enough to reach a joint or bone"),
        nerveOrTendon,
        needsDoctor(
          "retained",
          "가시, 유리, 낚싯바늘이 깊어 빠지지 않아요",
          "A splinter, glass or hook is too deep to pull out",
        ),
        needsDoctor(
          "dirty",
          "신발을 뚫고 찔렸거나 녹슬고 더러운 것에 찔렸어요",
          "It went through a shoe, or the object was rusty or filthy",
        ),
        needsDoctor(
          "infected",
          "찔린 곳이 점점 붉게 붓거나 고름이 나요",
          "The spot is growing red and swollen, or has pus",
          "skin-infection",
        ),
        slowHealingWound,
      ]),
      tetanusCover,
    ],
    erBranch: [worseningNow, fitToTravel, whenItHappened, tetanusShot, medicineAllergy],
  },
};
