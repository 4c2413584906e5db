import { sumBy } from "es-toolkit/math";
import { isHangul } from "../../crisis/engine/korean";
import { isMark, type Span } from "../../crisis/engine/units";
import { WEIGHT, type Clue } from "./clue";
import type { Reading } from "./lexicon";
import { distance, nearness } from "./passage";
import { termsOf, toLetters } from "./terms";

/** A name or synonym from the catalog. */
export type Phrase = { symptomId: string; text: string; isName: boolean; words: string[]; terms: string[] };
/** A text's letters, and where each of its terms first stands. */
export type Query = Reading & { letters: string; terms: Map<string, Span> };

/** Words that the lexicon has read in context count for less when a phrase merely has them too. */
const ALREADY_READ = 0.55;
/** A phrase whose words are spread wider than this is not what the text says. */
const WIDEST_SPREAD = 5;
/** Most of a phrase, by the rarity of its terms, is still worth something. */
const PARTLY_THERE = { leastShare: 0.65, worth: 0.65 };
/** "배" is more often a finished syllable than the start of "뱀". */
const MID_SYLLABLE = 0.6;

const unspaced = (words: string[]) => toLetters(words.filter((word) => !isMark(word)).join(""));

export function toQuery(reading: Reading): Query {
  const terms = new Map<string, Span>();
  for (const { text, start } of reading.words) {
    termsOf(text).forEach((term, at) => {
      const length = isHangul(text) && term !== toLetters(text.charAt(at)) ? 2 : 1;
      if (!terms.has(term)) terms.set(term, { start: start + at, end: start + at + length });
    });
  }
  return { ...reading, terms, letters: unspaced(reading.words.map(({ text }) => text)) };
}

/** Matches a phrase whose terms the text has, in any order. */
export function matchInside(
  query: Query,
  { symptomId, words, terms }: Phrase,
  rarity: (term: string) => number,
): Clue[] {
  const found = terms.filter((term) => query.terms.has(term));
  // A lone stem says too little: "run" is not "the runs", nor "데가" "데었어요".
  if (found.length === 0 || (found.length === 1 && (terms.length > 1 || !query.letters.includes(unspaced(words))))) {
    return [];
  }
  const share = sumBy(found, rarity) / sumBy(terms, rarity);
  // The first term is usually the body part, without which the rest could be about anything.
  if (share < PARTLY_THERE.leastShare || found[0] !== terms[0]) return [];
  const spans = found.flatMap((term) => query.terms.get(term) ?? []).sort((a, b) => a.start - b.start);
  const spread = sumBy(spans, (span, at) => distance(query, spans[at - 1] ?? span, span));
  if (spread > WIDEST_SPREAD) return [];

  const isRead = (span: Span) => query.mentions.some(({ start, end }) => start <= span.start && span.end <= end);
  const completeness = found.length === terms.length ? 1 : share * PARTLY_THERE.worth;
  const weight = WEIGHT.phraseInside * completeness * nearness(spread) * (spans.every(isRead) ? ALREADY_READ : 1);
  return [{ symptomId, spans, weight }];
}

function weightAsTyped(letters: string, { isName, words }: Phrase): number {
  const whole = unspaced(words);
  if (whole === letters) return isName ? WEIGHT.wholeName : WEIGHT.wholeSynonym;
  if (!whole.includes(letters)) return 0;
  const share = letters.length / whole.length;
  if (whole.startsWith(letters)) return (isName ? WEIGHT.startOfName : WEIGHT.startOfSynonym) + share;
  return words.some((_, at) => unspaced(words.slice(at)).startsWith(letters)) ? WEIGHT.hints + share : 0;
}

/** Matches a phrase that the text is all of, the start of, or the start of a later word of. */
export function matchAsTyped({ letters, units }: Query, phrase: Phrase): Clue[] {
  const last = units.at(-1)?.spelling ?? "";
  const isMidSyllable = isHangul(last) && !phrase.text.includes(last);
  const weight = weightAsTyped(letters, phrase) * (isMidSyllable ? MID_SYLLABLE : 1);
  const spans = [{ start: 0, end: units.length }];
  return weight > 0 ? [{ symptomId: phrase.symptomId, phrase: phrase.text, spans, weight }] : [];
}
