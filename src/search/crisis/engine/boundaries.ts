import { takeWhile } from "es-toolkit/array";
import { FILLERS, NEGATIVES, PARTICLES_AND_ENDINGS } from "../vocabulary/grammar";
import type { Word } from "./dictionary";
import { bySound, isHangul } from "./korean";
import { entriesOf } from "./patterns";
import type { Span, Unit } from "./units";

/** A match of this many syllables is no accident of spelling, wherever it starts. */
const UNMISTAKABLE_LENGTH = 4;
const MOST_UNITS_SKIPPED = 12;
const LONGEST_GAP = { syllables: 8, words: 4 };

export const fillers = new Set(entriesOf(FILLERS));
const negatives = new Set(entriesOf(NEGATIVES));
const suffixes = new Set(entriesOf(PARTICLES_AND_ENDINGS).map(bySound));

const isSuffix = (units: Unit[], at: number) => suffixes.has(units[at]?.text ?? "");
const isEdge = (units: Unit[], at: number) => units[at]?.startsWord ?? true;

/** The places where a phrase may go on after `from`, skipping particles, endings and fillers. */
export function placesAfter(units: Unit[], wordsAt: Word[][], from: number): number[] {
  const places = new Set([from]);
  places.forEach((at) => {
    if (at - from >= MOST_UNITS_SKIPPED) return;
    const opensLongerWord = isEdge(units, at) && !isEdge(units, at + 1);
    if (isSuffix(units, at) && !opensLongerWord) places.add(at + 1);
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

/** Whether a match begins and ends where a Korean word could, with or without spaces. */
export function standsAlone(units: Unit[], wordsAt: Word[][], { start, end }: Span): boolean {
  const opens =
    isEdge(units, start) ||
    isSuffix(units, start - 1) ||
    end - start >= UNMISTAKABLE_LENGTH ||
    wordsAt.slice(Math.max(0, start - UNMISTAKABLE_LENGTH), start).some((words) => words.some((w) => w.end === start));
  const closes =
    end - start > 1 || isEdge(units, end) || isSuffix(units, end) || !!wordsAt[end]?.some((next) => next.end - end > 1);
  return opens && closes;
}
