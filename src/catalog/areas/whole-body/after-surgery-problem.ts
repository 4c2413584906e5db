import { anyOf, needsDoctor, needsEr, redFlag, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, lastMeal, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { breathlessAfterLyingUp } from "../chest/blocks";
import { coldLimb } from "../head/blocks";
import { fastSpreadingSkin, feverAfterProcedure, noUrineAllDay, temperature } from "./blocks";

export const afterSurgeryProblem: SymptomEntry = {
  id: "after-surgery-problem",
  name: { ko: "수술·시술 후 문제", en: "Problem after surgery" },
  synonyms: {
    ko: [
      "수술 부위가 아파요",
      "수술 후 열이 나요",
      "수술 자리가 벌어졌어요",
      "실밥이 터졌어요",
      "수술 부위에서 진물이 나요",
      "시술 후 부었어요",
      "퇴원하고 나서 안 좋아요",
      "내시경 후 배가 아파요",
      "수술 후 출혈",
      "수술 합병증",
    ],
    en: [
      "post-op pain",
      "fever after an operation",
      "incision opened",
      "stitches came apart",
      "surgical wound leaking",
      "bleeding after surgery",
      "unwell after a procedure",
      "pain after colonoscopy",
      "surgical complication",
      "drain problem",
    ],
  },
  departments: ["surgery", "emergency"],
  pharmacySuitable: false,
  firstAidId: "wound-watch",
  relatedIds: ["wound-infection", "fever", "leg-swelling"],
  seekCareIf: [
    {
      ko: "숨이 차거나, 가슴이 아프거나, 피가 멎지 않아요 (119)",
      en: "There is breathlessness, chest pain or bleeding that will not stop (119)",
    },
    { ko: "열이 나거나 한쪽 종아리가 붓고 아파요", en: "There is fever, or one calf is swollen and sore" },
    { ko: "상처가 붉어지거나 고름이 나거나 통증이 심해져요", en: "The wound reddens or leaks pus, or pain increases" },
  ],
  questionSet: {
    id: "after-surgery-problem",
    questions: [
      anyOf(
        "danger",
        "수술이나 시술 뒤에 이런 증상이 있나요?",
        "Since the operation or procedure, are there any of these?",
        [
          sign.unstoppableBleeding,
          breathlessAfterLyingUp,
          sign.heartAttackSigns,
          sign.strokeSigns,
          sign.shockSigns,
          sign.sepsisSigns,
          sign.newConfusion,
        ],
      ),
      who,
      anyOf("site", "수술한 곳이 이런가요?", "Is the operated area like any of these?", [
        redFlag(
          "neck-or-throat",
          "목 수술 뒤 목이 부어오르거나, 편도 수술 뒤 입에서 피가 나요",
          "A swelling neck after neck surgery, or bleeding from the mouth after tonsil surgery",
          "waiting-for-help",
        ),
        redFlag(
          "burst",
          "상처가 터져 속이 드러났어요",
          "The wound has burst and the inside is showing",
          "waiting-for-help",
        ),
        sign.suddenSevereBellyPain,
        sign.vomitedBlood,
        fastSpreadingSkin,
        coldLimb,
        noUrineAllDay,
      ]),
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these apply?", [
        redFlag(
          "sight",
          "눈 수술이나 필러 시술 뒤 시력이 떨어지거나 눈이 몹시 아파요",
          "Failing sight or bad eye pain after eye surgery or a filler",
          "waiting-for-help",
        ),
        needsEr(
          "calf",
          "한쪽 종아리나 허벅지가 새로 붓고 아파요",
          "One calf or thigh is newly swollen and painful",
          "waiting-for-help",
        ),
        feverAfterProcedure,
        needsEr(
          "blocked",
          "계속 토하거나, 배가 부풀고 방귀가 안 나와요",
          "Repeated vomiting, or a swollen belly with no wind passing",
          "waiting-for-help",
        ),
        needsEr(
          "retention",
          "소변이 마려운데 8시간 넘게 안 나와요",
          "A full bladder, but no urine for over 8 hours",
          "waiting-for-help",
        ),
        needsEr(
          "bleeding",
          "피가 거즈를 계속 적시거나, 빠르게 부어오르거나, 혈변을 봐요",
          "Blood keeps soaking dressings, swells under the wound or appears in the stool",
          "waiting-for-help",
        ),
        needsEr(
          "pain",
          "처방 진통제를 먹어도 참을 수 없이 아파요",
          "Unbearable pain despite the prescribed painkiller",
          "waiting-for-help",
        ),
      ]),
      anyOf("healing", "회복 중에 이런 점이 있나요?", "Is any of this part of the recovery?", [
        needsDoctor(
          "infected",
          "열이 나거나, 상처 주위가 점점 붉어지거나, 고름이나 냄새가 나요",
          "A fever, or growing redness, pus or a bad smell at the wound",
        ),
        needsDoctor(
          "opening",
          "실밥이 풀렸거나 상처가 조금 벌어졌어요",
          "Stitches have come loose, or the wound has opened a little",
        ),
        needsDoctor("more-pain", "통증이나 부기가 날마다 더 심해져요", "Pain or swelling is worse each day"),
        needsDoctor("drain", "배액관이 빠졌거나 막혔어요", "A drain has come out, or is blocked"),
        needsDoctor(
          "chest-or-urine",
          "가래 기침이 새로 생겼거나 소변 볼 때 아파요",
          "A new wet cough, or pain on passing urine",
        ),
        needsDoctor("bowels", "3일 넘게 대변을 못 봤어요", "No bowel movement for over 3 days"),
      ]),
    ],
    erBranch: [worseningNow, temperature, fitToTravel, bloodThinners, lastMeal],
  },
};
