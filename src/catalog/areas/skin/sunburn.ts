import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { feverNow } from "../back-limbs/blocks";
import { lastUrine } from "../whole-body/blocks";
import { allergicBreathing, itchRelief, newbornSkin, newMedicine, whenItAppeared } from "./blocks";

export const sunburn: SymptomEntry = {
  id: "sunburn",
  name: { ko: "햇볕 화상", en: "Sunburn" },
  synonyms: {
    ko: [
      "햇볕에 탔어요",
      "일광 화상",
      "햇빛에 살이 익었어요",
      "탄 피부가 따가워요",
      "햇볕에 타서 껍질이 벗겨져요",
      "해수욕 후 화끈거려요",
      "선탠 화상",
      "자외선 화상",
    ],
    en: [
      "sunburnt",
      "sunburned shoulders",
      "burnt at the beach",
      "too much sun",
      "peeling after sun",
      "sun poisoning",
      "tanning bed burn",
      "red from the sun",
    ],
  },
  departments: ["dermatology", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "sunburn",
  relatedIds: ["heat-exhaustion", "burn", "blisters"],
  seekCareIf: [
    { ko: "정신이 흐려지거나 쓰러져요 (119)", en: "Confusion starts, or there is a collapse (119)" },
    { ko: "물집이 잡히거나 열, 오한, 구토가 생겨요", en: "Blisters, fever, chills or vomiting appear" },
  ],
  questionSet: {
    id: "sunburn",
    questions: [
      anyOf("danger", "햇볕을 쬔 뒤 이런 증상이 있나요?", "After the sun, are there any of these?", [
        redFlag(
          "heat-confusion",
          "더위에 있다가 정신이 흐려지거나 쓰러졌어요",
          "Confused or collapsed after being in the heat",
          "heat-illness",
        ),
        redFlag("very-hot", "체온이 40 °C 이상이에요", "A temperature of 40 °C (104 °F) or more", "heat-illness"),
        sign.hadSeizure,
        allergicBreathing,
      ]),
      who,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "wide-blisters",
          "등 전체나 팔 하나만큼 넓게 물집이 잡혔어요",
          "Blisters cover an area as big as the back or a whole arm",
          "burn",
        ),
        needsEr(
          "dried-out",
          "계속 토하거나 12시간 넘게 소변을 못 봤어요",
          "Repeated vomiting, or no urine for 12 hours",
          "dehydration",
        ),
        needsEr(
          "eyes",
          "눈이 아파 뜰 수 없거나 흐리게 보여요",
          "The eyes are too painful to open, or sight is blurred",
          "waiting-for-help",
        ),
      ]),
      newbornSkin,
      anyOf("pattern", "탄 피부가 이런 상태인가요?", "Are any of these true of the sunburn?", [
        needsDoctor(
          "blisters",
          "물집이 동전보다 크거나 여러 개이거나 얼굴에 있어요",
          "Blisters are bigger than a coin, many, or on the face",
        ),
        needsDoctor(
          "unwell",
          "열, 오한, 두통, 어지럼이 함께 있어요",
          "It comes with fever, chills, headache or dizziness",
          "heat-illness",
        ),
        needsDoctor("baby", "돌 전 아기가 햇볕에 탔어요", "A baby under 1 year is sunburnt"),
        needsDoctor(
          "infected",
          "고름이 나거나 2일이 지나 더 붉고 아파져요",
          "There is pus, or it grows redder and sorer after 2 days",
          "skin-infection",
        ),
        needsDoctor(
          "medicine",
          "약을 먹는 중에 잠깐 쬐고도 심하게 탔어요",
          "Brief sun caused a strong burn while on a medicine",
        ),
      ]),
      itchRelief,
    ],
    erBranch: [worseningNow, fitToTravel, feverNow, lastUrine, newMedicine],
    doctorBranch: [whenItAppeared, newMedicine],
  },
};
