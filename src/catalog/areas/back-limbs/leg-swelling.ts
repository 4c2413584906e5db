import { anyOf, needsDoctor, needsEr, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, worseningNow } from "../../blocks/followUps";
import { preEclampsiaSigns, pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import {
  bloodFlow,
  clotRisk,
  coldLimb,
  deepInfection,
  hotJointWithFever,
  legClotSigns,
  lungClotSigns,
  racingRedness,
  tightMuscle,
  warmRedPatch,
} from "./blocks";

export const legSwelling: SymptomEntry = {
  id: "leg-swelling",
  name: { ko: "다리 부기", en: "Swollen leg or ankles" },
  synonyms: {
    ko: [
      "다리가 부었어요",
      "종아리가 퉁퉁 부었어요",
      "발이 부어요",
      "한쪽 다리만 부어요",
      "하지 부종",
      "양말 자국이 안 없어져요",
      "하지정맥류",
      "다리가 땡땡해요",
      "다리 혈전",
    ],
    en: [
      "swollen calf",
      "puffy ankles",
      "swollen feet",
      "one leg bigger than the other",
      "leg oedema",
      "leg edema",
      "blood clot in the leg",
      "DVT",
      "varicose veins",
    ],
  },
  departments: ["internalMedicine", "familyMedicine", "surgery"],
  pharmacySuitable: false,
  firstAidId: "swelling",
  relatedIds: ["leg-pain", "general-swelling", "red-swollen-skin"],
  seekCareIf: [
    { ko: "숨이 차거나 가슴이 아파요 (119)", en: "There is breathlessness or chest pain (119)" },
    { ko: "한쪽 다리만 굵게 붓고 아파요 (응급실)", en: "Just one leg swells up and aches (ER)" },
    { ko: "피부가 붉어지거나 자고 나도 부기가 안 빠져요", en: "The skin turns red, or the swelling stays overnight" },
  ],
  questionSet: {
    id: "leg-swelling",
    questions: [
      anyOf("danger", "다리가 부으면서 이런 증상이 있나요?", "With the swelling, are there any of these?", [
        sign.fightingForBreath,
        lungClotSigns,
        sign.shockSigns,
        coldLimb,
        sign.sepsisSigns,
        deepInfection,
        tightMuscle,
      ]),
      who,
      pregnancy,
      preEclampsiaSigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        legClotSigns,
        needsEr(
          "one-leg-at-risk",
          "임신·암 치료 중이거나 출산, 수술, 입원, 장거리 여행 뒤인데 한쪽만 부었어요",
          "One leg swelled with pregnancy or cancer, or after birth, surgery, bed rest or a long journey",
          "waiting-for-help",
        ),
        needsEr(
          "cannot-lie-flat",
          "숨이 차서 눕지 못하거나 자다가 깨요",
          "Too breathless to lie flat, or waking up gasping",
          "breathing-trouble",
        ),
        needsEr("little-urine", "하루 종일 소변이 거의 안 나와요", "Hardly any urine all day", "waiting-for-help"),
        racingRedness,
        hotJointWithFever,
      ]),
      anyOf("pattern", "부기가 이런 양상인가요?", "Does the swelling follow any of these patterns?", [
        warmRedPatch,
        needsDoctor(
          "illness",
          "심장, 콩팥, 간 질환이 있거나 며칠 새 2 kg 넘게 늘었어요",
          "Heart, kidney or liver disease, or a gain of over 2 kg (4 lb) in days",
        ),
        needsDoctor("one-side", "한쪽 다리나 발만 부었어요", "Only one leg, ankle or foot is swollen"),
        needsDoctor("medicine", "새 약을 먹은 뒤 붓기 시작했어요", "It began after starting a new medicine"),
        needsDoctor("sore", "부은 곳이 헐거나 진물이 나요", "The swollen skin is broken or weeping"),
        needsDoctor(
          "lasting",
          "자고 나도 안 빠지는 부기가 3일 넘게 가요",
          "It has lasted over 3 days and does not go down overnight",
        ),
      ]),
    ],
    erBranch: [worseningNow, bloodFlow, fitToTravel, clotRisk, bloodThinners],
  },
};
