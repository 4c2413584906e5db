import { disassemble } from "es-hangul";
import { compact, orderBy, uniq } from "es-toolkit/array";
import { once } from "es-toolkit/function";
import { sumBy } from "es-toolkit/math";
import { GUIDES } from ".";
import type { Guide } from "./guide";

/** A shorter word counts only where a typed word begins, or "ant" would be found in "infant". */
const MIN_LETTERS_TO_MATCH_INSIDE = 4;
const WORD_BREAK = /[\s·,()-]+/;
/** A particle or polite ending, which people often leave out. The 이 of 아이 is neither. */
const KOREAN_ENDING = /(?<=.)(?:[가을를에]|(?<!아)이|[어아]?요)$/;

const FIT = { none: 0, wordsAppear: 1, startsLaterWord: 2, startsName: 3, isName: 4 };

type Phrase = { whole: string; fromEachWord: string[]; stems: string[] };

/** Spells text out key by key, without spaces, so that "화사" and "홧" both begin "화상". */
function letters(text: string): string {
  return disassemble(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^a-z0-9\u1100-\u11ff]/g, "");
}

function toPhrase(text: string): Phrase {
  const words = text.normalize("NFC").split(WORD_BREAK);
  const spelled = compact(words.map(letters));
  return {
    whole: spelled.join(""),
    fromEachWord: spelled.map((_, start) => spelled.slice(start).join("")),
    stems: compact(words.map((word) => letters(word.replace(KOREAN_ENDING, "")))),
  };
}

const namedGuides = once(() =>
  GUIDES.map((guide) => {
    const names = [...guide.title.ko.split("·"), guide.title.ko, guide.title.en];
    return { guide, names: [...names, ...guide.keywords.ko, ...guide.keywords.en].map(toPhrase) };
  }),
);

function appearsIn(query: Phrase, stem: string): boolean {
  return stem.length >= MIN_LETTERS_TO_MATCH_INSIDE
    ? query.whole.includes(stem)
    : query.fromEachWord.some((rest) => rest.startsWith(stem));
}

function fitOf(name: Phrase, query: Phrase): number {
  if (name.whole === query.whole) return FIT.isName;
  if (name.whole.startsWith(query.whole)) return FIT.startsName;
  if (name.fromEachWord.some((rest) => rest.startsWith(query.whole))) return FIT.startsLaterWord;
  if (appearsIn(query, name.whole) || name.stems.every((stem) => appearsIn(query, stem))) return FIT.wordsAppear;
  return FIT.none;
}

/** Puts the baby's guide ahead of the adult's for "my baby is choking". */
function lettersExplained(names: Phrase[], query: Phrase): number {
  const stems = uniq(names.flatMap((name) => name.stems));
  return sumBy(stems, (stem) => (appearsIn(query, stem) ? stem.length : 0));
}

/** Best first. Equal matches keep the library's order, which puts life-saving guides ahead. */
export function searchGuides(text: string): Guide[] {
  const query = toPhrase(text);
  if (!query.whole) return [];

  const matches = namedGuides().flatMap(({ guide, names }) => {
    const matched = names.filter((name) => fitOf(name, query) !== FIT.none);
    if (matched.length === 0) return [];
    const fit = Math.max(...matched.map((name) => fitOf(name, query)));
    return { guide, fit, explained: fit === FIT.wordsAppear ? lettersExplained(matched, query) : 0 };
  });
  return orderBy(matches, ["fit", "explained"], ["desc", "desc"]).map(({ guide }) => guide);
}
