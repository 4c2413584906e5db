/**
 * One idea, in the words people use for it. Each language is a list of entries separated by commas.
 *
 * - A slash offers a choice of words: "cannot catch/get breath".
 * - Three dots leave room for a few other words of the same clause: "피 ... 토하다".
 * - A dictionary form stands for all its forms ("쓰러지다", "choke"); any other form stands for itself ("쓰러졌", "choking").
 * - Particles, endings and the filler words in grammar.ts may come between the words of an entry, so leave them out.
 * - "안 쉬다" also finds "쉬지 않다", and "못 쉬다" also finds "쉬지 못하다" and "쉴 수 없다".
 * - "not" stands for isn't, won't, doesn't and the like, and "cannot" for can't, couldn't and unable to.
 */
export type Wording = { ko?: string; en?: string };

export type Concept = { kind: "words" } & Wording;
type Relation =
  "phrase" | "near" | "together" | "except" | "amid" | "followedBy" | "unlessNear" | "unless" | "unlessAnywhere";
export type Pattern =
  | Concept
  | { kind: "anyOf"; parts: Pattern[] }
  | { kind: "twoOf"; parts: Pattern[] }
  | { kind: Relation; parts: [Pattern, Pattern] };

type Part = Pattern | Wording;

export const words = (wording: Wording): Concept => ({ kind: "words", ...wording });

const toPattern = (part: Part): Pattern => ("kind" in part ? part : words(part));

const relation =
  (kind: Relation) =>
  (first: Part, ...others: Part[]): Pattern =>
    others.map(toPattern).reduce((soFar, next) => ({ kind, parts: [soFar, next] }), toPattern(first));

export const anyOf = (...parts: Part[]): Pattern => ({ kind: "anyOf", parts: parts.map(toPattern) });

/** At least two different parts within a few sentences: clues that mean little alone. */
export const twoOf = (...parts: Part[]): Pattern => ({ kind: "twoOf", parts: parts.map(toPattern) });

/** Each part straight after the one before. */
export const phrase = relation("phrase");

/** All the parts in one clause, in any order. */
export const near = relation("near");

/** The first part, with the others within a few sentences of it. */
export const together = relation("together");

/** The first part, with the others mentioned within a few sentences of it, if only as a topic. */
export const amid = relation("amid");

/** The first part, with the others later in the message. */
export const followedBy = relation("followedBy");

/** The first part, except where its words belong to one of the others: "poisoning", but not in "food poisoning". */
export const except = relation("except");

/** The first part, unless one of the others is in the same clause. */
export const unlessNear = relation("unlessNear");

/** The first part, unless one of the others is within about a sentence, and no "now" or "but" leaves it behind. */
export const unless = relation("unless");

/** The first part, unless the message mentions one of the others at all. */
export const unlessAnywhere = relation("unlessAnywhere");

export function entriesOf({ ko = "", en = "" }: Wording): string[] {
  return `${ko},${en}`
    .split(",")
    .map((entry) => entry.trim())
    .filter(Boolean);
}

export function conceptsIn(patterns: Pattern[]): Concept[] {
  const all = new Set(patterns);
  all.forEach((pattern) => pattern.kind !== "words" && pattern.parts.forEach((part) => all.add(part)));
  return [...all].filter((pattern) => pattern.kind === "words");
}
