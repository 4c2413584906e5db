import { uniqBy } from "es-toolkit/array";
import { findSymptom } from "../catalog";
import type { Symptom } from "../catalog/schema";
import { MAX_SUGGESTIONS, MIN_CONFIDENCE, type AiSuggestion } from "../contracts/suggestSymptoms";
import { searchSymptoms } from "./symptomSearch";

/** While the model is thinking, the device's matches leave room for its answers. */
export const MATCHES_SHOWN_FIRST = 3;

export type Suggestion = { symptom: Symptom; from: "device" | "ai"; reason: string };

export function deviceSuggestions(text: string): Suggestion[] {
  return searchSymptoms(text).flatMap(({ symptomId, matched }) => suggestion(symptomId, "device", matched));
}

export function aiSuggestions(reply: AiSuggestion[]): Suggestion[] {
  return reply
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .flatMap(({ symptomId, reason }) => suggestion(symptomId, "ai", reason));
}

/** New rows only ever go below those shown, so that nothing moves under a finger. */
export function appendSuggestions(shown: Suggestion[], more: Suggestion[]): Suggestion[] {
  return uniqBy([...shown, ...more], ({ symptom }) => symptom.id).slice(0, MAX_SUGGESTIONS);
}

function suggestion(symptomId: string, from: Suggestion["from"], reason: string): Suggestion[] {
  const symptom = findSymptom(symptomId);
  return symptom ? [{ symptom, from, reason }] : [];
}
