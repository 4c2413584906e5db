import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, lastMeal, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { noisyBreathIn } from "../chest/blocks";
import { longFeverWithRedEyes, veryIllChildSigns } from "../children/blocks";
import {
  began,
  cannotKeepFluids,
  feverAfterOutdoors,
  feverOnChemotherapy,
  feverOverThreeDays,
  feverWithBadThroat,
  feverWithSkinChange,
  temperature,
} from "./blocks";

export const swollenGlands: SymptomEntry = {
  id: "swollen-glands",
  name: { ko: "림프절 부음", en: "Swollen glands" },
  synonyms: {
    ko: [
      "임파선이 부었어요",
      "림프절이 부었어요",
      "목에 멍울이 만져져요",
      "턱 밑이 부었어요",
      "겨드랑이 멍울",
      "귀 뒤에 혹이 있어요",
      "임파선염",
      "볼거리",
      "침샘이 부었어요",
    ],
    en: [
      "swollen lymph nodes",
      "lump in the neck",
      "glands are up",
      "lump in the armpit",
      "tender neck glands",
      "lump behind the ear",
      "swelling under the jaw",
      "mumps",
      "glandular fever",
      "mono",
    ],
  },
  departments: ["ent", "internalMedicine", "paediatrics"],
  pharmacySuitable: false,
  firstAidId: "before-your-visit",
  relatedIds: ["sore-throat", "fever", "boil-or-lump"],
  seekCareIf: [
    { ko: "숨쉬기나 침 삼키기가 힘들어요 (119)", en: "Breathing or swallowing saliva gets hard (119)" },
    { ko: "빨갛고 뜨겁게 붓거나 빠르게 커져요", en: "It turns red and hot, or grows quickly" },
    { ko: "2주가 지나도 그대로이거나 딱딱해요", en: "It is still there after 2 weeks, or feels hard" },
  ],
  questionSet: {
    id: "swollen-glands",
    questions: [
      anyOf("danger", "멍울과 함께 이런 증상이 있나요?", "With the swelling, are there any of these?", [
        sign.fightingForBreath,
        noisyBreathIn,
        sign.droolingMuffledVoice,
        sign.sepsisSigns,
        sign.feverWithStiffNeck,
        sign.nonFadingRash,
        redFlag(
          "floor-of-mouth",
          "턱 밑이 단단하게 붓고 혀가 밀려 올라와요",
          "Hard swelling under the jaw that pushes the tongue up",
          "breathing-trouble",
        ),
      ]),
      who,
      veryIllChildSigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        feverOnChemotherapy,
        needsEr(
          "deep-neck",
          "열이 나고 입이 잘 안 벌어지거나 목을 돌릴 수 없어요",
          "Fever, and the mouth will not open or the neck will not turn",
          "waiting-for-help",
        ),
        needsEr(
          "fast-growing",
          "목의 부기가 몇 시간 새 눈에 띄게 커져요",
          "A neck swelling that is growing by the hour",
          "waiting-for-help",
        ),
        longFeverWithRedEyes,
        feverAfterOutdoors,
        cannotKeepFluids,
      ]),
      anyOf("lump", "멍울이 이런가요?", "Is the lump like any of these?", [
        needsDoctor("inflamed", "멍울 위 피부가 빨갛고 뜨거워요", "The skin over the lump is red and hot"),
        needsDoctor(
          "large",
          "멍울이 2 cm(포도알)보다 크거나 계속 커져요",
          "The lump is over 2 cm (a grape), or keeps growing",
        ),
        needsDoctor("hard", "멍울이 돌처럼 딱딱하거나 움직이지 않아요", "The lump is stone hard, or does not move"),
        needsDoctor(
          "site",
          "쇄골 위에 있거나 몸 여러 곳이 함께 부었어요",
          "It is above the collarbone, or in several parts of the body",
        ),
        needsDoctor("lasting", "멍울이 2주 넘게 줄지 않아요", "The lump has not shrunk in over 2 weeks"),
      ]),
      anyOf("alongside", "이런 증상도 있나요?", "Are there also any of these?", [
        feverWithBadThroat,
        feverOverThreeDays,
        feverWithSkinChange,
        needsDoctor(
          "wasting",
          "체중이 줄거나, 밤에 땀에 젖거나, 일주일 넘게 몹시 피곤해요",
          "Weight loss, drenching night sweats, or over a week of exhaustion",
        ),
        needsDoctor(
          "tooth-or-cheek",
          "이가 아프거나 귀밑, 볼이 부었어요",
          "Toothache, or a swollen cheek below the ear",
        ),
        needsDoctor(
          "wound",
          "가까운 곳에 곪은 상처나 동물에게 긁힌 자국이 있어요",
          "An infected wound or animal scratch nearby",
        ),
      ]),
    ],
    erBranch: [worseningNow, temperature, fitToTravel, began, lastMeal],
  },
};
