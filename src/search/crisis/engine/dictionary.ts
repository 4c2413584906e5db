import { groupBy, partition } from "es-toolkit/array";
import { WHOLE_WORDS } from "../vocabulary/grammar";
import { SYNONYMS } from "../vocabulary/synonyms";
import { englishReader } from "./english";
import { bySound, formsOf, isHangul } from "./korean";
import { entriesOf } from "./patterns";
import type { Span, Unit } from "./units";

/** A word of the vocabulary, in its listed form, and where the text has it. */
export type Word = Span & { listed: string };

type SyllableTree = { listed: string[]; next: Map<string, SyllableTree> };

function branch(node: SyllableTree, syllable: string): SyllableTree {
  const next = node.next.get(syllable) ?? { listed: [], next: new Map() };
  node.next.set(syllable, next);
  return next;
}

function plantTree(koreanWords: string[]): SyllableTree {
  const root: SyllableTree = { listed: [], next: new Map() };
  for (const word of koreanWords) {
    for (const form of formsOf(word)) {
      let node = root;
      for (const syllable of form) node = branch(node, bySound(syllable));
      if (!node.listed.includes(word)) node.listed.push(word);
    }
  }
  return root;
}

function koreanWordsAt(tree: SyllableTree, units: Unit[], start: number): Word[] {
  const found: Word[] = [];
  let node = tree.next.get(units[start]?.text ?? "");
  for (let end = start + 1; node; end++) {
    for (const listed of node.listed) found.push({ listed, start, end });
    // A word may be missing its space or hold a stray one, but not both: "아내가 진통" is no "가진통".
    if (units[end]?.startsWord && !units[start]?.startsWord) break;
    node = node.next.get(units[end]?.text ?? "");
  }
  return found;
}

/** The vocabulary writes a range of numbers as "10~999". */
function isWithin(range: string, number: number): boolean {
  const [low = 0, high = low] = range.split("~").map(Number);
  return number >= low && number <= high;
}

/** Drops the words that are only a piece of a whole word: the "피" of "커피", the "자살" of "혼자살고". */
function dropPieces(wordsAt: Word[][], whole: Word): void {
  wordsAt[whole.start] = wordsAt[whole.start]?.filter(({ end }) => end >= whole.end) ?? [];
  wordsAt.fill([], whole.start + 1, whole.end);
}

const synonyms = groupBy(
  Object.entries(SYNONYMS).flatMap(([listed, others]) => others.split(", ").map((typed) => ({ typed, listed }))),
  ({ typed }) => typed,
);

const withSynonyms = (word: Word): Word[] => [
  word,
  ...(synonyms[word.listed] ?? []).map(({ listed }) => ({ ...word, listed })),
];

/** Makes a function that lists, for each unit of a text, the known words that could start there. */
export function createDictionary(vocabulary: Iterable<string>): (units: Unit[]) => Word[][] {
  const wholeWords = new Set(entriesOf(WHOLE_WORDS));
  const [korean, others] = partition([...new Set([...vocabulary, ...wholeWords, ...Object.keys(synonyms)])], isHangul);
  const [ranges, english] = partition(others, (word) => /^\d/.test(word));
  const tree = plantTree(korean);
  const readEnglish = englishReader(english);

  return (units) => {
    const wordsAt = units.map(({ text }, start) => {
      if (isHangul(text)) return koreanWordsAt(tree, units, start);
      const readings = /^\d/.test(text) ? ranges.filter((range) => isWithin(range, Number(text))) : readEnglish(text);
      return readings.map((listed) => ({ listed, start, end: start + 1 }));
    });
    const isUnspaced = ({ start, end }: Word) => !units.slice(start + 1, end).some((unit) => unit.startsWord);
    for (const word of wordsAt.flat()) if (wholeWords.has(word.listed) && isUnspaced(word)) dropPieces(wordsAt, word);
    return wordsAt.map((words) => words.flatMap(withSynonyms));
  };
}
