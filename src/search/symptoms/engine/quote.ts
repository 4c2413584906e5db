import { findSymptom } from "../../../catalog";
import { isHangul } from "../../crisis/engine/korean";
import type { Clue } from "./clue";
import { overlap, type Passage } from "./passage";

/** A longer run of words between two that matched is shown as "…". */
const MOST_WORDS_BRIDGED = 3;
const LONGEST_QUOTE = 48;

/** The whole words behind a clue, as they were typed; or the symptom's name, where those would not fit on a row. */
export function quote({ symptomId, spans, phrase }: Clue, typed: string[], { words }: Passage): string {
  if (phrase) return phrase;
  const matched = words.flatMap((word, at) => (spans.some((span) => overlap(span, word)) ? at : []));
  const quoted = matched
    .flatMap((at, nth) => {
      const between = typed.slice((matched[nth - 1] ?? at) + 1, at);
      return [...(between.length > MOST_WORDS_BRIDGED ? ["…"] : between), typed[at]];
    })
    .join(" ")
    .replace(/ ([.,!?;])/g, "$1");
  if (quoted.length <= LONGEST_QUOTE) return quoted;
  return findSymptom(symptomId)?.name[isHangul(quoted) ? "ko" : "en"] ?? quoted;
}
