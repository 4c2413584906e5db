import { answer, anyOf, ask, needsDoctor, needsEr, notSure, redFlag, type SymptomEntry } from "../../authoring";
import { fitToTravel, worseningNow } from "../../blocks/followUps";
import * as sign from "../../blocks/signs";
import { hivExposure } from "../urinary/blocks";
import { bleedingNow, floodingBleed, lastPeriod, whoCanBePregnant } from "./blocks";

export const emergencyContraception: SymptomEntry = {
  id: "emergency-contraception",
  name: { ko: "응급 피임", en: "Emergency contraception" },
  synonyms: {
    ko: [
      "사후피임약",
      "응급피임약",
      "콘돔이 찢어졌어요",
      "피임을 못 했어요",
      "피임약을 빼먹었어요",
      "피임 실패",
      "콘돔이 빠졌어요",
      "관계 후 임신이 걱정돼요",
    ],
    en: [
      "morning-after pill",
      "Plan B",
      "condom broke",
      "unprotected sex",
      "missed my birth control pill",
      "condom slipped off",
      "emergency pill",
      "contraception failed",
    ],
  },
  departments: ["obstetricsGynaecology", "familyMedicine"],
  pharmacySuitable: false,
  firstAidId: "emergency-contraception",
  relatedIds: ["irregular-period", "assault-or-abuse", "genital-sore-or-discharge"],
  seekCareIf: [
    { ko: "아랫배가 날카롭게 아프거나 쓰러질 것 같아요 (119)", en: "There is sharp low belly pain or faintness (119)" },
    { ko: "약을 먹고 3시간 안에 토했어요", en: "The pill is vomited within 3 hours" },
    { ko: "생리가 일주일 넘게 늦어요", en: "The next period is over a week late" },
  ],
  sensitive: true,
  questionSet: {
    id: "emergency-contraception",
    questions: [
      anyOf("danger", "먼저 안전을 확인할게요. 해당하는 것이 있나요?", "Safety first. Do any of these apply?", [
        redFlag(
          "in-danger",
          "지금 누군가에게 위협받고 있거나 크게 다쳤어요",
          "In danger from someone right now, or badly hurt",
          "after-assault",
        ),
        sign.shockSigns,
        sign.suddenSevereBellyPain,
        floodingBleed,
      ]),
      whoCanBePregnant,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        needsEr(
          "assault",
          "원치 않은 성관계였거나 기억이 나지 않아요",
          "The sex was unwanted, or cannot be remembered",
          "after-assault",
        ),
        hivExposure,
      ]),
      ask(
        "when",
        "응급피임약은 처방이 필요하고 빠를수록 잘 들어요. 성관계는 언제였나요?",
        "In Korea the pill needs a prescription, and sooner works better. When was the sex?",
        [
          needsDoctor(
            "within-3-days",
            "피임 없는 성관계가 3일(72시간) 안에 있었어요",
            "Unprotected sex in the last 3 days (72 hours)",
          ),
          needsDoctor("within-5-days", "피임 없는 성관계가 3~5일 전에 있었어요", "Unprotected sex 3 to 5 days ago"),
          needsDoctor("earlier", "피임 없는 성관계 뒤 5일이 넘었어요", "Unprotected sex more than 5 days ago"),
          notSure(
            needsDoctor(
              "unsure",
              "응급 피임이 필요한지 오늘 상담이 필요해요",
              "Whether emergency contraception is needed should be settled today",
            ),
          ),
        ],
      ),
    ],
    erBranch: [
      worseningNow,
      bleedingNow,
      fitToTravel,
      ask("time-since", "그 일이 있고 얼마나 지났나요?", "How long ago did it happen?", [
        answer("within-3-days", "3일(72시간) 이내", "Up to 3 days (72 hours)"),
        answer("within-5-days", "3~5일", "3 to 5 days"),
        answer("earlier", "5일 넘게", "Over 5 days"),
        notSure(),
      ]),
      lastPeriod,
    ],
  },
};
