import { disassemble } from "es-hangul";
import { memoize } from "es-toolkit/function";
import { isMark } from "../../crisis/engine/units";
import { isHangul } from "../../crisis/engine/korean";
import { KOREAN_ENDINGS, STOP_WORDS } from "../vocabulary/grammar";
import { listOf } from "./notation";

const KOREAN_STEM = new RegExp(`^(.+?)(?:${listOf(KOREAN_ENDINGS).join("|")})$`);
const ENGLISH_STEM = /^(.{3,}?)(?:ing|ed|es|e|s)$/;

const stopWords = new Set(listOf(STOP_WORDS));
const lettersOfSyllable = memoize(disassemble);

/** Hangul as the keys that type it, so that "두토" is the start of "두통" and "두퉁" is one letter off. */
export const toLetters = (text: string) => text.replace(/[가-힣]/g, (syllable) => lettersOfSyllable(syllable));

export const stemOf = (word: string) => (isHangul(word) ? KOREAN_STEM : ENGLISH_STEM).exec(word)?.[1] ?? word;

/** A word's index terms. A Korean stem gives each pair of its syllables, which survive missing spaces. */
export function termsOf(word: string): string[] {
  if (stopWords.has(word) || isMark(word)) return [];
  const stem = stemOf(word);
  if (!isHangul(stem) || stem.length === 1) return [toLetters(stem)];
  return Array.from({ length: stem.length - 1 }, (_, at) => toLetters(stem.slice(at, at + 2)));
}
