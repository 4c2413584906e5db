/**
 * How the vocabulary is written. Every list is plain text, with commas or line breaks between its entries.
 *
 * A word          아프다, ache             Endings, particles and typos are understood. Give a Korean verb with 다,
 *                                          unless its stem is a common syllable: for 데다, list 데었, 데어, 데인.
 * An expression   힘/기운 없다, throw up   Words in this order; "/" separates choices. The longest expression wins,
 *                                          which settles homonyms: "come back" keeps "back" from being a body part.
 * A concept       HEAD, PAIN               A named list of words and expressions. A word may be in several.
 * A sign          HEAD + PAIN | 깨지다     Parts in any order, the nearer the better; "|" separates choices.
 *                 SLEEP & NOT              "&" is for a part that must be within two words of the one before it.
 *
 * A symptom lists its signs by strength:
 *
 * outranks   A cause or a combination that matters more than its parts: a dog bite, over the hand that hurts.
 * means      The complaint itself.
 * suggests   Worth offering, but below anything that the text says outright.
 * hints      Fills the rest of the list.
 */
export const STRENGTHS = ["outranks", "means", "suggests", "hints"] as const;

/** The signs of each symptom, by its id in the catalog. */
export type Signs = Record<string, Partial<Record<(typeof STRENGTHS)[number], string>>>;
