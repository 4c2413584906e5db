import { answer, anyOf, ask, needsDoctor, needsEr, onlyFor, weighs, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { UNDER_18 } from "../../patient";
import { bloodyDiarrhea, driedOutChild, drinkingLess, veryIllChildSigns, vomitingEverySip } from "../children/blocks";
import {
  began,
  blackStool,
  cannotKeepFluids,
  heatStrokeSigns,
  ketoacidosisSigns,
  lastUrine,
  longTermIllness,
  noUrineAllDay,
  temperature,
  thirstAndUrination,
  thirstyChild,
} from "./blocks";

export const dehydration: SymptomEntry = {
  id: "dehydration",
  name: { ko: "탈수", en: "Dehydration" },
  synonyms: {
    ko: [
      "탈수 증상",
      "입이 바짝 말라요",
      "목이 너무 말라요",
      "소변이 진하고 적어요",
      "물을 못 마셔요",
      "탈진했어요",
      "눈이 쑥 들어갔어요",
      "수분 부족",
      "수액을 맞아야 할 것 같아요",
    ],
    en: [
      "dehydrated",
      "very thirsty",
      "dry mouth",
      "dark yellow urine",
      "not drinking enough",
      "parched",
      "sunken eyes",
      "need fluids",
      "barely peeing",
    ],
  },
  departments: ["internalMedicine", "familyMedicine", "paediatrics"],
  pharmacySuitable: true,
  firstAidId: "dehydration",
  relatedIds: ["diarrhea", "nausea-vomiting", "heat-exhaustion"],
  seekCareIf: [
    { ko: "정신이 흐리거나 일어설 수 없어요 (119)", en: "There is confusion, or standing is impossible (119)" },
    {
      ko: "마시는 대로 토하거나 12시간(아이는 8시간) 넘게 소변이 없어요",
      en: "Drinks come back up, or there is no urine for 12 hours (8 for a child)",
    },
    { ko: "하루 동안 충분히 마셔도 낫지 않아요", en: "A day of drinking well does not help" },
  ],
  questionSet: {
    id: "dehydration",
    questions: [
      anyOf("danger", "지금 이런 상태인가요?", "Is any of this true now?", [
        sign.hadSeizure,
        heatStrokeSigns,
        sign.newConfusion,
        sign.shockSigns,
        ketoacidosisSigns,
        noUrineAllDay,
        sign.sepsisSigns,
      ]),
      who,
      veryIllChildSigns,
      onlyFor(
        UNDER_18,
        anyOf("child-fluids", "아이가 이런 상태인가요?", "Is the child like any of these?", [
          driedOutChild,
          needsEr(
            "sunken",
            "아이의 눈이나 숨구멍(대천문)이 쑥 꺼졌어요",
            "The child's eyes or soft spot are sunken",
            "waiting-for-help",
          ),
          vomitingEverySip,
          thirstyChild,
          bloodyDiarrhea,
          drinkingLess,
        ]),
      ),
      onlyFor(
        ["adult", "older"],
        anyOf("urgent", "탈수가 이 정도인가요?", "Has it come to any of these?", [
          cannotKeepFluids,
          needsEr(
            "little-urine",
            "12시간 넘게 소변이 없고 입이 바짝 말랐어요",
            "No urine for over 12 hours, with a very dry mouth",
            "dehydration",
          ),
          needsEr(
            "faint",
            "물을 마셔도 일어설 때마다 쓰러질 것 같아요",
            "Close to fainting on every stand, even after drinking",
            "waiting-for-help",
          ),
          needsEr(
            "high-sugar",
            "탈수가 있고 혈당이 300 mg/dL 이상이에요",
            "Dried out, with a blood sugar of 300 mg/dL (16.7 mmol/L) or more",
            "high-blood-sugar",
          ),
          blackStool,
        ]),
      ),
      onlyFor(
        ["adult", "older"],
        anyOf("risk", "이런 경우에 해당하나요?", "Do any of these apply?", [
          needsDoctor(
            "losses",
            "구토가 이틀 넘게 가거나 물설사를 하루 6번 이상 해요",
            "Vomiting for over 2 days, or 6 or more watery stools a day",
          ),
          needsDoctor(
            "frail",
            "65세 이상이거나 임신 중인데 평소의 절반도 못 마셔요",
            "Drinking under half of usual, at 65 or over or in pregnancy",
          ),
          needsDoctor(
            "illness",
            "콩팥병, 심부전, 당뇨가 있거나 이뇨제를 먹는데 탈수가 왔어요",
            "Dried out, with kidney disease, heart failure, diabetes or water tablets",
            "before-your-visit",
          ),
          thirstAndUrination,
        ]),
      ),
      ask("drinking", "물을 마시면 어떤가요?", "What happens with drinking?", [
        needsDoctor(
          "no-better",
          "하루 동안 충분히 마셔도 소변이 진하고 적어요",
          "Urine is still dark and scant after a day of drinking well",
        ),
        weighs(
          10,
          "needs-salts",
          "땀이나 설사로 계속 빠져나가 수분 보충액이 필요해요",
          "Still losing fluid by sweat or diarrhoea, so a rehydration drink is needed",
        ),
        answer("better", "잘 마실 수 있고 나아지고 있어요", "Drinks stay down, and it is improving"),
        answer("not-tried", "아직 충분히 마셔 보지 않았어요", "Drinking more has not been tried yet"),
      ]),
    ],
    erBranch: [worseningNow, lastUrine, temperature, fitToTravel, longTermIllness],
    doctorBranch: [lastUrine, began],
  },
};
