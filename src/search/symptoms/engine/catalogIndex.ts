import { countBy, uniq } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import MiniSearch, { type SearchOptions } from "minisearch";
import type { Symptom } from "../../../catalog/schema";
import type { Clue } from "./clue";
import type { Reading } from "./lexicon";
import { splitWords, withoutApostrophe } from "./passage";
import { matchAsTyped, matchInside, toQuery, type Phrase } from "./phrases";
import { termsOf } from "./terms";

/** Of the symptoms that the index finds, this many have their phrases compared with the text. */
const CANDIDATES = 15;
/** A text of more words than this is not one phrase being typed. */
const LONGEST_PHRASE = 9;

/** Searches the catalog's own names and synonyms. */
export function createCatalogIndex(symptoms: Symptom[]) {
  const termsByWord = new Map<string, string[]>();
  const termsOnce = memoize(termsOf, { cache: termsByWord });
  const documents = symptoms.map(({ id: symptomId, name, synonyms }, id) => {
    const names = [name.ko, name.en];
    const phrases = [...names, ...synonyms].map((text): Phrase => {
      const words = splitWords(withoutApostrophe(text.toLowerCase()));
      return { symptomId, text, isName: names.includes(text), words, terms: words.flatMap((word) => termsOnce(word)) };
    });
    const termsIn = (some: Phrase[]) => uniq(some.flatMap(({ terms }) => terms));
    return { id, phrases, nameTerms: termsIn(phrases.slice(0, names.length)), terms: termsIn(phrases) };
  });

  const index = new MiniSearch({
    fields: ["nameTerms", "terms"],
    tokenize: (terms) => terms.split(","),
    processTerm: (term) => term,
  });
  index.addAll(documents);

  const symptomsWith = countBy(
    documents.flatMap(({ terms }) => terms),
    (term) => term,
  );
  const rarity = (term: string) => Math.log(symptoms.length / (symptomsWith[term] ?? 1));

  const candidates = (terms: string[], options?: SearchOptions) =>
    index
      .search(terms.join(), options)
      .slice(0, CANDIDATES)
      .flatMap(({ id }) => documents[id]?.phrases ?? []);

  function phrasesIn(reading: Reading): Clue[] {
    const query = toQuery(reading);
    const known = [...query.terms.keys()].filter((term) => term in symptomsWith);
    return candidates(known).flatMap((phrase) => matchInside(query, phrase, rarity));
  }

  function completionsOf(reading: Reading): Clue[] {
    if (reading.words.length > LONGEST_PHRASE) return [];
    const query = toQuery(reading);
    const prefix = (_: string, at: number) => at === query.terms.size - 1;
    return candidates([...query.terms.keys()], { prefix }).flatMap((phrase) => matchAsTyped(query, phrase));
  }

  return { words: [...termsByWord.keys()], phrasesIn, completionsOf };
}
