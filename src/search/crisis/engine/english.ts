import { groupBy, uniq } from "es-toolkit/array";
import { IRREGULAR_FORMS } from "../vocabulary/spellings";
import { standardOf } from "./respell";

const SHORTEST_WORD_WITH_SWAPPED_LETTERS = 4;
/** A shorter word is too often one letter away from another real word: "stroke", "strike". */
const SHORTEST_WORD_WITH_TYPOS = 7;
/** Below this length a wrong consonant usually makes another real word: "cooking", "choking". */
const SHORTEST_WORD_WITH_WRONG_CONSONANT = 9;

const INFLECTED = /^(.{3,}?)(s|es|ies|ed|ied|ing|in)$/;
/** "car-ing" can only come from "care", since "car" would double its last letter. */
const DROPPED_AN_E = /^[^aeiou]+[aeiou][^aeiouwxy]$/;

/** "helppp", "bloood". */
const HELD_KEY = /(.)\1{2,}/g;

const irregularBase = standardOf(IRREGULAR_FORMS);

/** The word itself and each word it could be a form of: "choking" → "choking", "choke". */
function basesOf(word: string): string[] {
  const irregular = irregularBase.get(word);
  if (irregular) return [word, irregular];
  const [, stem, ending] = INFLECTED.exec(word) ?? [];
  if (!stem) return [word];
  if (ending === "in") return [word, ...basesOf(`${word}g`)];
  if (ending === "s") return [word, stem];
  if (ending === "ies" || ending === "ied") return [word, `${stem}y`];
  if (DROPPED_AN_E.test(stem)) return [word, `${stem}e`];
  return [word, stem, `${stem}e`, stem.replace(/(.)\1$/, "$1")];
}

function isTypoOf(typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > 1) return false;
  let at = 0;
  while (at < word.length && typed[at] === word[at]) at++;
  const restMatches = (typedSkip: number, wordSkip: number) =>
    typed.slice(at + typedSkip) === word.slice(at + wordSkip);

  if (typed[at] === word[at + 1] && typed[at + 1] === word[at] && restMatches(2, 2)) return true;
  if (word.length < SHORTEST_WORD_WITH_TYPOS) return false;
  if (typed.length !== word.length) return restMatches(1, 0) || restMatches(0, 1);
  const vowelForVowel = /[aeiouy]{2}/.test(typed.charAt(at) + word.charAt(at));
  return (vowelForVowel || word.length >= SHORTEST_WORD_WITH_WRONG_CONSONANT) && restMatches(1, 1);
}

/** Makes a look-up from a typed word to the known words it stands for, through inflection or one typo. */
export function englishReader(knownWords: string[]): (typed: string) => string[] {
  const known = new Set(knownWords);
  const longByInitial = groupBy(
    knownWords.filter((word) => word.length >= SHORTEST_WORD_WITH_SWAPPED_LETTERS),
    (word) => word.charAt(0),
  );
  return (typed) => {
    const bases = uniq(basesOf(typed));
    const exact = bases.filter((base) => known.has(base));
    if (exact.length > 0) return exact;
    const unstretched = [typed.replace(HELD_KEY, "$1"), typed.replace(HELD_KEY, "$1$1")].find((word) =>
      known.has(word),
    );
    if (unstretched) return basesOf(unstretched);
    const meant = longByInitial[typed.charAt(0)]?.filter((word) => bases.some((base) => isTypoOf(base, word)));
    return uniq(meant?.flatMap(basesOf) ?? []);
  };
}
