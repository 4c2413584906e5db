import { uniq } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import MiniSearch from "minisearch";
import type { Symptom } from "../../../catalog/schema";
import { isHangul } from "../../crisis/engine/korean";
import type { Span } from "../../crisis/engine/units";
import { WEIGHT, type Clue } from "./clue";
import type { Reading } from "./lexicon";
import { distance, isMark, isTerse, nearness, splitWords, withoutApostrophe } from "./passage";
import { termsOf, toLetters } from "./terms";

type Phrase = { symptomId: string; text: string; isName: boolean; words: string[]; terms: string[] };

/** Of the symptoms that the index finds, this many have their phrases compared with the text. */
const CANDIDATES = 15;
/** Words that the lexicon has read in context count for less when a phrase merely has them too. */
const ALREADY_READ = 0.55;
/** A phrase whose words are spread wider than this is not what the text says. */
const WIDEST_SPREAD = 5;
/** A text of more words than this is not one phrase being typed. */
const LONGEST_PHRASE = 14;

const unspaced = (words: string[]) => toLetters(words.filter((word) => !isMark(word)).join(""));

/** Each term of the text, and where it first stands. */
function termsIn({ words }: Reading): Map<string, Span> {
  const spans = new Map<string, Span>();
  for (const { text, start, end } of words) {
    termsOf(text).forEach((term, at) => {
      const length = isHangul(text) && term !== toLetters(text.charAt(at)) ? 2 : 1;
      if (!spans.has(term)) spans.set(term, { start: start + at, end: Math.min(end, start + at + length) });
    });
  }
  return spans;
}

/** A phrase that the text has all the terms of, in any order. */
function containedIn(reading: Reading, typed: Map<string, Span>, { symptomId, terms }: Phrase): Clue[] {
  if (terms.length === 0 || !terms.every((term) => typed.has(term))) return [];
  const spans = terms.flatMap((term) => typed.get(term) ?? []).sort((a, b) => a.start - b.start);
  const spread = spans.reduce((sum, span, at) => sum + distance(reading, spans[at - 1] ?? span, span), 0);
  if (spread > WIDEST_SPREAD) return [];
  const isRead = (span: Span) => reading.mentions.some(({ start, end }) => start <= span.start && span.end <= end);
  const weight = WEIGHT.phraseInside * nearness(spread) * (spans.every(isRead) ? ALREADY_READ : 1);
  return [{ symptomId, spans, weight }];
}

/** How well the letters typed so far make a phrase: all of it, its start, or the start of a later word. */
function weightAsTyped(letters: string, { isName, words }: Phrase): number {
  const whole = unspaced(words);
  if (whole === letters) return isName ? WEIGHT.wholeName : WEIGHT.wholeSynonym;
  if (!whole.includes(letters)) return 0;
  const share = letters.length / whole.length;
  if (whole.startsWith(letters)) return (isName ? WEIGHT.startOfName : WEIGHT.startOfSynonym) + share;
  return words.some((_, at) => unspaced(words.slice(at)).startsWith(letters)) ? WEIGHT.hints + share : 0;
}

function completionsOf({ words, units }: Reading, phrases: Phrase[]): Clue[] {
  const letters = unspaced(words.map(({ text }) => text));
  const spans = [{ start: 0, end: units.length }];
  return phrases
    .map((phrase) => ({
      symptomId: phrase.symptomId,
      phrase: phrase.text,
      spans,
      weight: weightAsTyped(letters, phrase),
    }))
    .filter(({ weight }) => weight > 0);
}

/** Searches the catalog's own names and synonyms. */
export function createCatalogIndex(symptoms: Symptom[]) {
  const termsByWord = new Map<string, string[]>();
  const termsOnce = memoize(termsOf, { cache: termsByWord });
  const documents = symptoms.map(({ id: symptomId, name, synonyms }, id) => {
    const phrases = [name.ko, name.en, ...synonyms].map((text): Phrase => {
      const words = splitWords(text.toLowerCase().replaceAll("’", "'")).map(withoutApostrophe);
      const terms = words.flatMap((word) => termsOnce(word));
      return { symptomId, text, isName: text === name.ko || text === name.en, words, terms };
    });
    const field = (some: Phrase[]) => uniq(some.flatMap(({ terms }) => terms)).join(" ");
    return { id, phrases, name: field(phrases.slice(0, 2)), synonyms: field(phrases.slice(2)) };
  });

  const index = new MiniSearch({
    fields: ["name", "synonyms"],
    tokenize: (terms) => terms.split(" "),
    processTerm: (term) => term,
    searchOptions: { boost: { name: 2 } },
  });
  index.addAll(documents);

  function cluesIn(reading: Reading): Clue[] {
    const typed = termsIn(reading);
    const mayBeAPhrase = isTerse(reading, LONGEST_PHRASE);
    const phrases = index
      .search([...typed.keys()].join(" "), { prefix: (_, at) => mayBeAPhrase && at === typed.size - 1 })
      .slice(0, CANDIDATES)
      .flatMap(({ id }) => documents[id]?.phrases ?? []);
    const contained = phrases.flatMap((phrase) => containedIn(reading, typed, phrase));
    return mayBeAPhrase ? [...contained, ...completionsOf(reading, phrases)] : contained;
  }

  return { words: [...termsByWord.keys()], cluesIn };
}
