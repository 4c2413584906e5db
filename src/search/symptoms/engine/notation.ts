/** The entries of a vocabulary list, which commas or line breaks separate. A line that starts with "|" carries on. */
export function listOf(list: string): string[] {
  return list
    .replace(/\n\s*\|/g, " |")
    .split(/[,\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);
}

/** "힘/기운 없다" → [["힘", "기운"], ["없다"]]. */
export const slotsOf = (expression: string) => expression.split(" ").map((slot) => slot.split("/"));

export const isConcept = (name: string) => /^[A-Z]/.test(name);

export type Part = { anyOf: string[]; mustBeClose: boolean };

/** "EYE + SEE & NOT" → three parts, the last of which must be close to the one before it. */
export function partsOf(sign: string): Part[] {
  return `+ ${sign}`
    .split(/ (?=[+&] )/)
    .map((part) => ({ anyOf: part.slice(2).split(" | "), mustBeClose: part[0] === "&" }));
}
