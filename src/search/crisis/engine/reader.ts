import { uniq } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import { fillers, placesAfter, placesAfterGap, standsAlone } from "./boundaries";
import { createDictionary, type Word } from "./dictionary";
import { withLongNegations } from "./korean";
import { entriesOf, type Concept } from "./patterns";
import { toUnits, type Span, type Unit } from "./units";

export type Message = {
  units: Unit[];
  mentions: Map<Concept, Span[]>;
  /** Whether only particles, endings and fillers lie between the two. */
  leadsInto: (before: Span, after: Span) => boolean;
};

/** One entry of a concept: for each of its words in turn, the choices. */
type Entry = { concept: Concept; slots: string[][] };

const GAP = "...";

function append<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

function parse(concept: Concept): Entry[] {
  return entriesOf(concept)
    .flatMap((entry) => withLongNegations(entry.split(" ").map((choices) => choices.split("/"))))
    .map((slots) => ({ concept, slots }));
}

/** Hundreds of entries open with "숨" or "not"; only those whose second word follows are worth trying. */
function bySecondWord(entries: Entry[]): Map<string, Entry[]> {
  const lists = new Map<string, Entry[]>();
  for (const entry of entries) for (const word of entry.slots[1] ?? [GAP]) append(lists, word, entry);
  return lists;
}

/** Where an entry can end, given where its first word does. */
function endsOf({ slots }: Entry, first: Word, step: (from: number, choices: string[]) => number[]): number[] {
  let ends = [first.end];
  for (const choices of slots.slice(1)) {
    ends = ends.flatMap((end) => step(end, choices));
    if (ends.length === 0) break;
    ends = uniq(ends);
  }
  return ends;
}

/** Makes a function that finds every mention of the given concepts in a text. */
export function createReader(concepts: Concept[]): (text: string) => Message {
  const byFirstWord = new Map<string, Entry[]>();
  const vocabulary = new Set(fillers);
  for (const entry of concepts.flatMap(parse)) {
    for (const word of entry.slots[0] ?? []) append(byFirstWord, word, entry);
    for (const choices of entry.slots) for (const word of choices) vocabulary.add(word);
  }
  const findWords = createDictionary(vocabulary);
  const continuationsOf = memoize((first: string) => bySecondWord(byFirstWord.get(first) ?? []));

  return (text) => {
    const units = toUnits(text);
    const wordsAt = findWords(units);
    const nextPlaces = memoize((end: number) => placesAfter(units, wordsAt, end));
    const wordsAfter = memoize((end: number) => nextPlaces(end).flatMap((place) => wordsAt[place] ?? []));
    const step = (from: number, choices: string[]) =>
      choices[0] === GAP
        ? placesAfterGap(units, from)
        : wordsAfter(from)
            .filter((word) => choices.includes(word.listed))
            .map((word) => word.end);

    const mentions = new Map<Concept, Span[]>();
    for (const first of wordsAt.flat()) {
      const continuations = continuationsOf(first.listed);
      if (continuations.size === 0) continue;
      const followed = wordsAfter(first.end).flatMap((second) => continuations.get(second.listed) ?? []);
      for (const entry of new Set(followed.concat(continuations.get(GAP) ?? []))) {
        for (const end of endsOf(entry, first, step)) {
          const span = { start: first.start, end };
          if (standsAlone(units, wordsAt, span)) append(mentions, entry.concept, span);
        }
      }
    }
    return { units, mentions, leadsInto: (before, after) => nextPlaces(before.end).includes(after.start) };
  };
}
