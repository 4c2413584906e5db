import { createDictionary, type Word } from "../../crisis/engine/dictionary";
import { isHangul } from "../../crisis/engine/korean";
import type { Span } from "../../crisis/engine/units";
import { FILLERS, JOINING_SYLLABLES, PARTICLE_STARTS } from "../vocabulary/grammar";
import { listOf, slotsOf } from "./notation";
import type { Passage } from "./passage";

/** A stretch of the text, with every concept and expression that it stands for. */
export type Mention = Span & { meanings: string[] };
export type Reading = Passage & { mentions: Mention[] };

type Entry = { meaning: string; rest: string[][] };

const MOST_FILLERS_IN_A_ROW = 3;

const fillers = new Set(listOf(FILLERS));

/** Where the remaining words of an expression end if they come next, or else -1. */
function endOf(rest: string[][], wordsAt: Word[][], at: number, fillersLeft = MOST_FILLERS_IN_A_ROW): number {
  const slot = rest[0];
  if (!slot) return at;
  let end = -1;
  for (const word of wordsAt[at] ?? []) {
    if (slot.includes(word.listed)) end = Math.max(end, endOf(rest.slice(1), wordsAt, word.end));
    if (fillersLeft > 0 && fillers.has(word.listed))
      end = Math.max(end, endOf(rest, wordsAt, word.end, fillersLeft - 1));
  }
  return end;
}

/** Tells a Korean word from an accident of spelling, such as the 배 of 택배 or the 이명 of "이 명치". */
function isRealWord({ units }: Passage, wordsAt: Word[][], word: Word, followsMention: boolean): boolean {
  const [before, first, next] = [units[word.start - 1], units[word.start], units[word.end]];
  if (!first || !isHangul(word.listed)) return true;
  const endsWell = !next || next.startsWord || PARTICLE_STARTS.includes(next.spelling) || !!wordsAt[word.end]?.length;

  if (first.word !== units[word.end - 1]?.word) return first.startsWord && (word.end - word.start > 2 || endsWell);
  if (word.listed.length > 1) return true;
  const runsOn = followsMention || JOINING_SYLLABLES.includes(before?.spelling ?? "");
  const startsWell = first.startsWord || (runsOn && !PARTICLE_STARTS.includes(first.spelling));
  return first.spelling === word.listed && startsWell && endsWell;
}

/** Reads a text as mentions of concepts. The longest expression wins, so "blood pressure" is not about blood. */
export function createLexicon(concepts: Record<string, string>, expressions: string[]) {
  const entriesByFirstWord = new Map<string, Entry[]>();
  const words = new Set(fillers);

  function add(expression: string, meaning: string) {
    const slots = slotsOf(expression);
    const entry = { meaning, rest: slots.slice(1) };
    for (const word of slots[0] ?? []) entriesByFirstWord.set(word, [entry].concat(entriesByFirstWord.get(word) ?? []));
    for (const word of slots.flat()) words.add(word);
  }
  for (const [concept, list] of Object.entries(concepts)) for (const entry of listOf(list)) add(entry, concept);
  for (const expression of expressions) add(expression, expression);
  const lookUp = createDictionary(words);

  function longestAt(passage: Passage, wordsAt: Word[][], start: number, followsMention: boolean): Mention {
    let longest: Mention = { start, end: start + 1, meanings: [] };
    for (const word of wordsAt[start] ?? []) {
      const entries = entriesByFirstWord.get(word.listed);
      if (!entries || !isRealWord(passage, wordsAt, word, followsMention)) continue;
      for (const { meaning, rest } of entries) {
        const end = endOf(rest, wordsAt, word.end);
        if (end > longest.end) longest = { start, end, meanings: [] };
        if (end === longest.end) longest.meanings.push(meaning);
      }
    }
    return longest;
  }

  function read(passage: Passage): Reading {
    const wordsAt = lookUp(passage.units);
    const mentions: Mention[] = [];
    for (let start = 0; start < passage.units.length;) {
      const mention = longestAt(passage, wordsAt, start, mentions.at(-1)?.end === start);
      if (mention.meanings.length > 0) mentions.push(mention);
      start = mention.end;
    }
    return { ...passage, mentions };
  }

  return { words, read };
}
