import { SYMPTOMS } from "../catalog";
import { MAX_SUGGESTIONS } from "../contracts/suggestSymptoms";

export type SymptomMatch = {
  symptomId: string;
  /** The words that matched, to show as the reason. */
  matched: string;
};

export function searchSymptoms(text: string): SymptomMatch[] {
  const typed = text.normalize("NFC").toLowerCase();
  return SYMPTOMS.flatMap(({ id, name, synonyms }) => {
    const matched = [name.ko, name.en, ...synonyms].find((phrase) => typed.includes(phrase.toLowerCase()));
    return matched ? [{ symptomId: id, matched }] : [];
  }).slice(0, MAX_SUGGESTIONS);
}
