import { createDictionary, type Word } from "../../crisis/engine/dictionary";
import type { Span } from "../../crisis/engine/units";
import { BODY } from "../vocabulary/body";
import { FUNCTIONS } from "../vocabulary/functions";
import { FILLERS } from "../vocabulary/grammar";
import { isRealWord, startsALongerWord } from "./koreanWords";
import { listOf, slotsOf } from "./notation";
import type { Passage } from "./passage";

/** A stretch of the text, with every concept and expression that it stands for. */
export type Mention = Span & { meanings: string[] };
export type Reading = Passage & { mentions: Mention[]; fragments: Mention[] };

type Entry = { meaning: string; isFragment: boolean; rest: string[][] };

const MOST_FILLERS_IN_A_ROW = 3;

const fillers = new Set(listOf(FILLERS));

export const isBodyPart = ({ meanings }: Mention) => meanings.some((meaning) => meaning in BODY);
export const isBodily = ({ meanings }: Mention) => meanings.some((meaning) => meaning in BODY || meaning in FUNCTIONS);

/** Where the remaining words of an expression end if they come next, or else -1. */
function endOf(rest: string[][], wordsAt: Word[][], at: number, fillersLeft = MOST_FILLERS_IN_A_ROW): number {
  const slot = rest[0];
  if (!slot) return at;
  let end = -1;
  const words = wordsAt[at] ?? [];
  for (const word of words) {
    if (slot.includes(word.listed) && !startsALongerWord(word, words))
      end = Math.max(end, endOf(rest.slice(1), wordsAt, word.end));
    if (fillersLeft > 0 && fillers.has(word.listed))
      end = Math.max(end, endOf(rest, wordsAt, word.end, fillersLeft - 1));
  }
  return end;
}

/**
 * Reads a text as mentions of concepts. The longest expression wins, so "blood pressure" is not about blood.
 * `fragments` mean nothing alone, so they hide nothing: the "hurts me" of "my back hurts me" is still a pain.
 */
export function createLexicon(concepts: Record<string, string>, expressions: string[], fragments: string[]) {
  const entriesByFirstWord = new Map<string, Entry[]>();
  const words = new Set(fillers);

  function add(expression: string, meaning: string, isFragment = false) {
    const slots = slotsOf(expression);
    const entry = { meaning, isFragment, rest: slots.slice(1) };
    for (const word of slots[0] ?? []) entriesByFirstWord.set(word, [entry].concat(entriesByFirstWord.get(word) ?? []));
    for (const slot of slots) for (const word of slot) words.add(word);
  }
  for (const [concept, list] of Object.entries(concepts)) for (const entry of listOf(list)) add(entry, concept);
  for (const expression of expressions) add(expression, expression);
  for (const fragment of fragments) add(fragment, fragment, true);
  const lookUp = createDictionary(words);

  function entriesAt(passage: Passage, wordsAt: Word[][], start: number, followsMention: boolean) {
    return (wordsAt[start] ?? [])
      .filter((word) => entriesByFirstWord.has(word.listed) && isRealWord(passage, wordsAt, word, followsMention))
      .flatMap(({ listed, end }) =>
        (entriesByFirstWord.get(listed) ?? []).map((entry) => ({ entry, end: endOf(entry.rest, wordsAt, end) })),
      )
      .filter(({ end }) => end > start);
  }

  function read(passage: Passage): Reading {
    const wordsAt = lookUp(passage.units);
    const reading: Reading = { ...passage, mentions: [], fragments: [] };
    for (let start = 0; start < passage.units.length;) {
      const found = entriesAt(passage, wordsAt, start, reading.mentions.at(-1)?.end === start);
      const whole = found.filter(({ entry }) => !entry.isFragment);
      const longest = Math.max(start + 1, ...whole.map(({ end }) => end));
      const meanings = whole.filter(({ end }) => end === longest).map(({ entry }) => entry.meaning);
      if (meanings.length > 0) reading.mentions.push({ start, end: longest, meanings });
      for (const { entry, end } of found) {
        if (entry.isFragment && end >= longest) reading.fragments.push({ start, end, meanings: [entry.meaning] });
      }
      start = longest;
    }
    return reading;
  }

  return { words, read };
}
