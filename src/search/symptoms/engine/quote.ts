import { uniq } from "es-toolkit/array";
import { findSymptom } from "../../../catalog";
import type { Clue } from "./clue";
import { overlap, splitWords, type Passage } from "./passage";

/** A longer run of words between two that matched is shown as "…". */
const MOST_WORDS_BRIDGED = 3;
const LONGEST_QUOTE = 48;
const MARKS_AT_THE_ENDS = /^[^가-힣a-z\d]+|[^가-힣a-z\d]+$/g;

/** The whole words behind a clue, as they were typed; or the symptom's name, where those would not fit on a row. */
export function quote({ symptomId, spans, phrase }: Clue, normalized: string, { words }: Passage): string {
  if (phrase) return phrase;
  // "39도" and "light-headed" are read as two words each, but were typed as one.
  const typed = normalized.split(" ");
  const typedAt = typed.flatMap((word, at) => splitWords(word).map(() => at));
  const matched = uniq(
    words.flatMap((word, at) => (spans.some((span) => overlap(span, word)) ? (typedAt[at] ?? []) : [])),
  );
  const quoted = matched
    .flatMap((at, nth) => {
      const between = typed.slice((matched[nth - 1] ?? at) + 1, at);
      return [...(between.length > MOST_WORDS_BRIDGED ? ["…"] : between), typed[at]];
    })
    .join(" ")
    .replace(MARKS_AT_THE_ENDS, "");
  if (quoted.length <= LONGEST_QUOTE) return quoted;
  return findSymptom(symptomId)?.name[/[가-힣]/.test(quoted) ? "ko" : "en"] ?? quoted;
}
