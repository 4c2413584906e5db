import { POSSESSIVES } from "../vocabulary/grammar";
import { ENGLISH_SPELLINGS, KOREAN_INITIALS, KOREAN_SPELLINGS, RUN_TOGETHER } from "../vocabulary/spellings";
import { entriesOf } from "./patterns";

/** Turns a table of "standard: variant, variant" round, to look up a variant. */
export function standardOf(table: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(table).flatMap(([standard, variants]) => variants.split(", ").map((variant) => [variant, standard])),
  );
}

const standard = standardOf({ ...ENGLISH_SPELLINGS, ...KOREAN_SPELLINGS, ...KOREAN_INITIALS });

const RESPELLABLE = new RegExp(["[a-z]+", ...standardOf(KOREAN_SPELLINGS).keys()].join("|"), "g");
const INITIALS = new RegExp([...standardOf(KOREAN_INITIALS).keys()].join("|"), "g");
const possessives = new Set(entriesOf(POSSESSIVES));
const APOSTROPHE_S = /\b([a-z]+)'s\b/g;
const CONTRACTED_ENDING = /'(?:m|re|ve|ll|d)\b|'/g;
const KIND_OF = /\b(?:kind|sort) of\b/g;

const NO_LONGER = /\bno longer\b/g;
const ANY_MORE = /\bany more\b/g;

const hurriedWord = entriesOf(RUN_TOGETHER).join("|");
/** The first of two to eight such words in a row. */
const MISSING_SPACE = new RegExp(`^(${hurriedWord})((?:${hurriedWord}){1,7})$`);
const ENGLISH_WORD = /[a-z]+/g;

function withSpaces(word: string): string {
  const [, first, rest] = MISSING_SPACE.exec(word) ?? [];
  return rest ? `${first} ${withSpaces(rest)}` : word;
}

const CANNOT = /\b(?:(?:can|could) (?:not|t|no longer)|no can|(?:unable|not able|not being able|inability) to)\b/g;

/** Comes before normalizing, which drops lone consonants. */
export const spellOutInitials = (text: string) => text.replace(INITIALS, (typed) => standard.get(typed) ?? typed);

/** Rewrites contractions, slang and usual misspellings in normalized text the way the vocabulary has them. */
export function respell(text: string): string {
  return text
    .replace(APOSTROPHE_S, (_, word: string) => (possessives.has(`${word}s`) ? `${word}s` : word))
    .replace(CONTRACTED_ENDING, "")
    .replace(ENGLISH_WORD, withSpaces)
    .replace(RESPELLABLE, (word) => standard.get(word) ?? word)
    .replace(KIND_OF, "kinda")
    .replace(ANY_MORE, "anymore")
    .replace(CANNOT, "cannot")
    .replace(NO_LONGER, "not");
}
