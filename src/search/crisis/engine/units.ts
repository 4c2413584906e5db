import { normalize } from "../../normalize";
import { CLAUSE_ENDINGS } from "../vocabulary/grammar";
import { bySound, isHangul } from "./korean";
import { entriesOf } from "./patterns";
import { respell, spellOutInitials } from "./respell";

/** A Korean syllable, an English word, a number or a punctuation mark. Korean spacing is too free to split words by. */
export type Unit = { text: string; startsWord: boolean; endsClause: boolean };

/** The units from `start` up to, but not including, `end`. */
export type Span = { start: number; end: number };

/** A run of dots is a gasp for breath ("숨을... 못... 쉬어"), not the end of a sentence. */
const PAUSE = /[.,]{2,}/g;
/** A held key or a word pasted over and over says no more than it did twice, and is slow to read. */
const REPEATED = /(\D{1,10}?)\1{3,}/g;
const PIECE = /[가-힣]+|[a-z]+|\d+(?:\.\d+)?|[.,!?;]/g;

const MARKS = ".,!?;";

export const isMark = (word: string) => MARKS.includes(word.charAt(0));

const clauseEndings = new Set([...entriesOf(CLAUSE_ENDINGS), ...MARKS]);

function syllablesOf(word: string): Unit[] {
  return word.split("").map((syllable, at) => ({
    text: bySound(syllable),
    startsWord: at === 0,
    endsClause:
      at > 0 &&
      (clauseEndings.has(word.slice(at - 1, at + 1)) || (at === word.length - 1 && clauseEndings.has(syllable))),
  }));
}

export function toUnits(text: string): Unit[] {
  const pieces =
    respell(normalize(spellOutInitials(text)))
      .replace(PAUSE, " ")
      .replace(REPEATED, "$1$1")
      .match(PIECE) ?? [];
  return pieces.flatMap((piece) =>
    isHangul(piece) ? syllablesOf(piece) : { text: piece, startsWord: true, endsClause: clauseEndings.has(piece) },
  );
}

/** How many units lie between two spans; negative when they overlap. */
export const gapBetween = (a: Span, b: Span) => Math.max(a.start, b.start) - Math.min(a.end, b.end);

export function unitsBetween(units: Unit[], a: Span, b: Span): Unit[] {
  return units.slice(Math.min(a.end, b.end), Math.max(a.start, b.start));
}
