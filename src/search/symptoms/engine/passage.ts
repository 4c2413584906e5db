import { bySound, isHangul } from "../../crisis/engine/korean";
import { isMark, type Span, type Unit } from "../../crisis/engine/units";

/** A Korean syllable, an English word, a number or a mark, with the index of its word and its place in the text. */
export type PlacedUnit = Unit & { spelling: string; word: number; place: number };
export type Passage = { words: (Span & { text: string })[]; units: PlacedUnit[] };

/** Places are counted in words. A pause puts what follows it further away. */
const WIDTH = { word: 1, syllable: 0.35, clauseEnd: 2.5, sentenceEnd: 4 };
/** At this distance, two words have lost half of what being side by side adds. */
const HALF_NEAR = 6;
/** What a pair is still worth at opposite ends of a rambling text. */
const FAR_APART = 0.45;

const WORD = /[가-힣]+|[a-z]+(?:'[a-z]+)*|\d+(?:\.\d+)?|[.,!?;]+/g;
const CONTRACTION = /['’](?:(?:s|m|re|ve|ll|d)\b)?/g;
const CLAUSE_END = /.[고데며]$|[^에]서$|지만$|^(?:but|because|although|though|however|also|plus)$/;
/** Korean is often typed without full stops. */
const SENTENCE_END = /.요$|니다$/;

export const splitWords = (normalized: string): string[] => normalized.match(WORD) ?? [];
/** "son's" → "son", "can't" → "cant". */
export const withoutApostrophe = (word: string) => word.replace(CONTRACTION, "");

function pauseAfter(word: string): number {
  if (word === "," || CLAUSE_END.test(word)) return WIDTH.clauseEnd;
  return isMark(word) || SENTENCE_END.test(word) ? WIDTH.sentenceEnd : 0;
}

export function toPassage(typed: string[]): Passage {
  const units: PlacedUnit[] = [];
  let place = 0;
  const words = typed.map(withoutApostrophe).map((text, word) => {
    const start = units.length;
    const korean = isHangul(text);
    const pieces = text.split(korean ? "" : " ");
    const pause = pauseAfter(text);
    pieces.forEach((spelling, at) => {
      const endsClause = pause > 0 && at === pieces.length - 1;
      units.push({
        text: korean ? bySound(spelling) : spelling,
        spelling,
        word,
        place,
        startsWord: at === 0,
        endsClause,
      });
      if (!isMark(text)) place += korean ? WIDTH.syllable : WIDTH.word;
    });
    place += pause;
    return { text, start, end: units.length };
  });
  return { words, units };
}

export const overlap = (a: Span, b: Span) => a.start < b.end && b.start < a.end;

/** About how many words lie between two spans. */
export function distance({ units }: Passage, a: Span, b: Span): number {
  const [from, to] = [units[Math.min(a.end, b.end) - 1], units[Math.max(a.start, b.start)]];
  return from && to ? Math.max(0, to.place - from.place - WIDTH.word) : 0;
}

/** How surely words this far apart belong together, up to 1. */
export const nearness = (words: number) => FAR_APART + (1 - FAR_APART) / (1 + (words / HALF_NEAR) ** 2);
