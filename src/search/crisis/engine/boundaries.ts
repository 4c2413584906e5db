import { takeWhile } from "es-toolkit/array";
import { SOMEONE } from "../vocabulary/body";
import { FILLERS, NEGATIVES, PARTICLES_AND_ENDINGS, POSSESSIVES } from "../vocabulary/grammar";
import type { Word } from "./dictionary";
import { bySound, isHangul } from "./korean";
import { entriesOf } from "./patterns";
import type { Span, Unit } from "./units";

/** A match of this many syllables is no accident of spelling, wherever it starts. */
const UNMISTAKABLE_LENGTH = 4;
const ECHO_WORD_LENGTH = 4;
const MOST_UNITS_SKIPPED = 12;
const LONGEST_GAP = { syllables: 8, words: 4 };

// Korean word order is free, so the person may be named mid-phrase: "물에 아이가 빠졌어요".
export const fillers = new Set([FILLERS, POSSESSIVES, { ko: SOMEONE.ko }].flatMap(entriesOf));
const negatives = new Set(entriesOf(NEGATIVES));
const suffixes = new Set(entriesOf(PARTICLES_AND_ENDINGS).map(bySound));

const isEdge = (units: Unit[], at: number) => units[at]?.startsWord ?? true;

/** The "어" of "어떡해" opens a word, so it is no ending. */
function isSuffix(units: Unit[], at: number): boolean {
  const opensLongerWord = isEdge(units, at) && !isEdge(units, at + 1);
  return suffixes.has(units[at]?.text ?? "") && !opensLongerWord;
}

/** A doubled sound word, such as "꼴딱꼴딱". */
function isEchoWord(units: Unit[], at: number): boolean {
  const [a, b, c, d] = units.slice(at, at + ECHO_WORD_LENGTH).map((unit) => unit.text);
  return a !== b && a === c && b === d;
}

/** The places where a phrase may go on after `from`, skipping particles, endings and fillers. */
export function placesAfter(units: Unit[], wordsAt: Word[][], from: number): number[] {
  const places = new Set([from]);
  places.forEach((at) => {
    if (at - from >= MOST_UNITS_SKIPPED) return;
    if (isSuffix(units, at)) places.add(at + 1);
    if (isEchoWord(units, at)) places.add(at + ECHO_WORD_LENGTH);
    for (const word of wordsAt[at] ?? []) if (fillers.has(word.listed)) places.add(word.end);
  });
  return [...places];
}

/** The places where a phrase may go on after a "...", which passes over anything but a negative or a clause's end. */
export function placesAfterGap(units: Unit[], from: number): number[] {
  if (!isEdge(units, from) && !isSuffix(units, from)) return [from];
  const longest = isHangul(units[from]?.text ?? "") ? LONGEST_GAP.syllables : LONGEST_GAP.words;
  const gap = takeWhile(units.slice(from, from + longest), (unit) => !unit.endsClause && !negatives.has(unit.text));
  return [from, ...gap.map((_, index) => from + index + 1)];
}

function followsKnownWord(wordsAt: Word[][], start: number): boolean {
  const justBefore = wordsAt.slice(Math.max(0, start - UNMISTAKABLE_LENGTH), start).flat();
  return justBefore.some((word) => word.end === start);
}

/** Whether a match begins and ends where a Korean word could, with or without spaces. */
export function standsAlone(units: Unit[], wordsAt: Word[][], { start, end }: Span): boolean {
  if (end - start >= UNMISTAKABLE_LENGTH) return true;
  const opens = isEdge(units, start) || isSuffix(units, start - 1) || followsKnownWord(wordsAt, start);
  const closes = isEdge(units, end) || isSuffix(units, end) || (wordsAt[end] ?? []).some((next) => next.end > end + 1);
  // The first half of a compound has two syllables or more: "주방세제" holds "세제", but "혼자살고" holds no "자살".
  const endsCompound = closes && !isEdge(units, start - 1);
  if (end - start > 1) return opens || endsCompound;

  // One syllable is easily a piece of another word, or a particle: the "에" of "밤에" sounds like "애".
  const isParticle = !isEdge(units, start) && isSuffix(units, start);
  return opens && closes && !isParticle;
}
