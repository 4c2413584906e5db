import { ENGLISH_SPELLINGS, KOREAN_SPELLINGS } from "../vocabulary/spellings";

/** Turns a table of "standard: variant, variant" round, to look up a variant. */
export function standardOf(table: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(table).flatMap(([standard, variants]) => variants.split(", ").map((variant) => [variant, standard])),
  );
}

const standard = standardOf({ ...ENGLISH_SPELLINGS, ...KOREAN_SPELLINGS });

const RESPELLABLE = new RegExp(["[a-z]+", ...standardOf(KOREAN_SPELLINGS).keys()].join("|"), "g");
const CONTRACTED_ENDING = /'(?:s|m|re|ve|ll|d)\b|'/g;
const KIND_OF = /\b(?:kind|sort) of\b/g;

const NO_LONGER = /\bno longer\b/g;

const CANNOT = /\b(?:(?:can|could) (?:not|t|no longer)|no can|(?:unable|not able|not being able|inability) to)\b/g;

/** Rewrites contractions, slang and usual misspellings in normalized text the way the vocabulary has them. */
export function respell(text: string): string {
  return text
    .replace(CONTRACTED_ENDING, "")
    .replace(RESPELLABLE, (word) => standard.get(word) ?? word)
    .replace(KIND_OF, "kinda")
    .replace(CANNOT, "cannot")
    .replace(NO_LONGER, "not");
}
