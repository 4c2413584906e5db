import { groupBy, minBy } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import SearchableMap from "minisearch/SearchableMap";
import { isHangul } from "../../crisis/engine/korean";
import type { Reading } from "./lexicon";
import { overlap } from "./passage";
import { stemOf, toLetters } from "./terms";

/** The fewest letters in which one slip, and two, are forgiven. A story has too many innocent words to be lenient. */
const SHORTEST_WITH_SLIPS = { terse: [5, 7], story: [7, 10] };
const MOST_WORDS_WHEN_TERSE = 3;
const SHORTEST_WITH_A_FUMBLE = 4;
const MOST_EDITS = 2;
/** "backpain", "hipjoints". */
const RUN_TOGETHER = /^([a-z]{3,}?)((?:pain|ache|hurt|cramp|joint|muscle|throat|nose)s?)$/;

/** Equal for words that differ only by swapped or doubled letters, which seldom makes another real word. */
const lettersUsed = (word: string) => [...word.replace(/(.)\1+/g, "$1")].sort().join("");
const keyOf = (word: string) => toLetters(isHangul(word) ? stemOf(word) : word);

/** Makes a function that gives a text's words, with each unknown one replaced by the known word it is a typo of. */
export function createSpeller(knownWords: string[]): (reading: Reading) => string[] {
  // Typos seldom touch the first letter, and looking under one letter is far quicker.
  const byInitial = groupBy(knownWords, (word) => toLetters(word.charAt(0)).charAt(0));
  const knownUnder = memoize((initial: string) => {
    const words = byInitial[initial] ?? [];
    return {
      stems: new Set(words.map(stemOf)),
      spellings: SearchableMap.from(words.map((word): [string, string] => [keyOf(word), word])),
    };
  });

  function correct(word: string, shortest: number[]): string {
    const typed = keyOf(word);
    if (typed.length < SHORTEST_WITH_A_FUMBLE || /\d/.test(word)) return word;
    const slips = shortest.filter((length) => typed.length >= length).length;
    const korean = isHangul(word);
    if (korean && slips === 0) return word;
    const { stems, spellings } = knownUnder(typed.charAt(0));
    if (stems.has(stemOf(word))) return word;

    const isFumble = (spelling: string) => !korean && lettersUsed(spelling) === lettersUsed(typed);
    const near = [...spellings.fuzzyGet(typed, korean ? 1 : MOST_EDITS)]
      .map(([spelling, [meant, edits]]) => ({ meant, edits: isFumble(spelling) ? 0 : edits }))
      .filter(({ edits }) => edits <= slips);
    return minBy(near, ({ edits }) => edits)?.meant ?? word.replace(RUN_TOGETHER, "$1 $2");
  }

  return (reading) => {
    const shortest = SHORTEST_WITH_SLIPS[reading.words.length <= MOST_WORDS_WHEN_TERSE ? "terse" : "story"];
    return reading.words.map((word) =>
      reading.mentions.some((mention) => overlap(mention, word)) ? word.text : correct(word.text, shortest),
    );
  };
}
