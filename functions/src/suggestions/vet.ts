import { orderBy, uniqBy } from "es-toolkit/array";
import { z } from "zod";
import { findSymptom } from "../../../src/catalog";
import type { Localized } from "../../../src/catalog/localized";
import {
  MAX_REASON_LENGTH,
  MAX_SUGGESTIONS,
  MIN_CONFIDENCE,
  suggestReplySchema,
  type AiSuggestion,
} from "../../../src/contracts/suggestSymptoms";

const answerSchema = z.object({ suggestions: suggestReplySchema });

/** Only the questions decide how urgent something is, so a reason that speaks of it is not shown. */
const URGENCY_STEMS = [
  ...["119", "911", "emergen", "urgen", "immediate", "serious", "danger", "threat", "harmless", "worry"],
  ...["hospital", "doctor", "clinic", "pharmac", "seek", "should"],
  ...[
    "응급",
    "긴급",
    "위급",
    "즉시",
    "당장",
    "심각",
    "위험",
    "괜찮",
    "걱정",
    "안심",
    "병원",
    "의사",
    "약국",
    "진료",
    "세요",
  ],
];

const PLAIN_REASON: Localized = { ko: "입력한 내용과 비슷해요", en: "Close to what you described" };

function languageOf(text: string): keyof Localized {
  return /\p{Script=Hangul}/u.test(text) ? "ko" : "en";
}

function speaksOfUrgency(reason: string): boolean {
  return /\bER\b/.test(reason) || URGENCY_STEMS.some((stem) => reason.toLowerCase().includes(stem));
}

function vetReason(given: string, language: keyof Localized): string {
  const reason = given.normalize("NFC").replace(/\s+/g, " ").trim();
  if (!reason || speaksOfUrgency(reason) || languageOf(reason) !== language) return PLAIN_REASON[language];
  const characters = [...reason];
  return characters.length > MAX_REASON_LENGTH ? `${characters.slice(0, MAX_REASON_LENGTH - 1).join("")}…` : reason;
}

/** Drops or mends each suggestion by itself. Throws only when the answer as a whole is not in the shape asked for. */
export function vetAnswer(answer: unknown, text: string): AiSuggestion[] {
  const usable = answerSchema
    .parse(answer)
    .suggestions.filter(({ symptomId, confidence }) => findSymptom(symptomId) && confidence >= MIN_CONFIDENCE);
  return uniqBy(orderBy(usable, ["confidence"], ["desc"]), ({ symptomId }) => symptomId)
    .slice(0, MAX_SUGGESTIONS)
    .map((suggestion) => ({ ...suggestion, reason: vetReason(suggestion.reason, languageOf(text)) }));
}
