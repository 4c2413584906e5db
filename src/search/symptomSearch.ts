import { once } from "es-toolkit/function";
import { SYMPTOMS } from "../catalog";
import { MAX_SUGGESTIONS } from "../contracts/suggestSymptoms";
import { normalize } from "./normalize";
import { createCatalogIndex } from "./symptoms/engine/catalogIndex";
import { denialsIn, respects } from "./symptoms/engine/denial";
import { createLexicon } from "./symptoms/engine/lexicon";
import { quote } from "./symptoms/engine/quote";
import { rank } from "./symptoms/engine/rank";
import { createSignFinder } from "./symptoms/engine/signs";
import { createSpeller } from "./symptoms/engine/speller";
import { splitWords, toPassage } from "./symptoms/engine/passage";
import { CONCEPTS, SIGNS } from "./symptoms/vocabulary";

export type SymptomMatch = {
  symptomId: string;
  /** The words that matched, to show as the reason. */
  matched: string;
};

/** Room for the longest text the box accepts, even decomposed. The rest of a paste is not read. */
const CHARACTERS_READ = 1500;

const signFinder = once(() => createSignFinder(SIGNS));
const lexicon = once(() => createLexicon(CONCEPTS, signFinder().expressions, signFinder().fragments));
const catalogIndex = once(() => createCatalogIndex(SYMPTOMS));
const speller = once(() => createSpeller([...lexicon().words, ...catalogIndex().words]));

/** Each builds a part of the index, which the first search would otherwise have to do. */
export const INDEXING_STEPS = [signFinder, lexicon, catalogIndex, speller];

/** The symptoms that a text describes, best first. */
export function searchSymptoms(text: string): SymptomMatch[] {
  const normalized = normalize(text.slice(0, CHARACTERS_READ));
  const typed = splitWords(normalized);
  if (typed.length === 0) return [];
  const [signs, { read }, catalog, respell] = [signFinder(), lexicon(), catalogIndex(), speller()];

  const asTyped = read(toPassage(typed));
  const meant = respell(asTyped);
  const reading = meant.some((word, at) => word !== typed[at]) ? read(toPassage(meant)) : asTyped;

  const denials = denialsIn(reading);
  const denied = denials.flatMap((denial) => denial.denied);
  const clues = [...signs.cluesIn(reading, denied), ...catalog.phrasesIn(reading), ...catalog.completionsOf(asTyped)];
  const undenied = clues.filter(({ spans }) => respects(denials, spans));
  const mentions = reading.mentions.filter((mention) => respects(denials, [mention]));
  return rank(undenied, { ...reading, mentions })
    .slice(0, MAX_SUGGESTIONS)
    .map((clue) => ({ symptomId: clue.symptomId, matched: quote(clue, normalized, reading) }));
}
