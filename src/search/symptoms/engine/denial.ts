import type { Span } from "../../crisis/engine/units";
import { AFTER_AN_ENGLISH_DENIAL, BEFORE_A_KOREAN_DENIAL, INSIDE_A_DENIED_LIST } from "../vocabulary/grammar";
import { isBodyPart, type Mention, type Reading } from "./lexicon";
import { listOf } from "./notation";
import { overlap } from "./passage";

/** In "my chest doesn't hurt", "hurt" is denied and "chest" is the subject. */
type Denial = { negation: Span; denied: Span[]; subject?: Span };

const reachesForward = new Set(listOf(AFTER_AN_ENGLISH_DENIAL));
const reachesBack = new Set(listOf(BEFORE_A_KOREAN_DENIAL));
const continuesList = new Set([...listOf(INSIDE_A_DENIED_LIST), ","]);

/** The mentions that a negation reaches, going outwards from it: "no fever or chills", "열이나 기침은 없어요". */
function reachedFrom(negation: Mention, outwards: Mention[], bridges: Set<string>, { units }: Reading): Mention[] {
  let reached = 0;
  let awaitsOr = false;
  for (const [at, mention] of outwards.entries()) {
    const last = outwards[at - 1] ?? negation;
    const [earlier, later] = last.start < mention.start ? [last, mention] : [mention, last];
    const between = units.slice(earlier.end, later.start).map(({ spelling }) => spelling);
    if (!between.every((word) => (at === 0 ? bridges : continuesList).has(word))) break;
    // By itself, the 이 of "이나" and "이랑" marks a subject: "통증이 줄지 않아요" denies no pain.
    if (at > 0 && between.join("") === "이") break;
    // "no chest pain" is one thing denied, but "no fever headache" is a list with its comma left out.
    if (at > 0 && between.length === 0 && !isBodyPart(earlier) && !isBodyPart(later)) break;
    // Past a comma, only an "or" shows that the denial goes on: "no fever, cough or rash", but "no fever, cough".
    awaitsOr = !between.includes("or") && (awaitsOr || between.includes(","));
    if (!awaitsOr) reached = at + 1;
  }
  return outwards.slice(0, reached);
}

export function denialsIn(reading: Reading): Denial[] {
  const mentions = reading.mentions.filter(({ meanings }) => meanings.some((meaning) => meaning !== "EVERYDAY"));
  return mentions.flatMap((negation, at) => {
    const denied = negation.meanings.includes("DENIES_NEXT")
      ? reachedFrom(negation, mentions.slice(at + 1), reachesForward, reading)
      : negation.meanings.includes("DENIES_PREVIOUS")
        ? reachedFrom(negation, mentions.slice(0, at).reverse(), reachesBack, reading)
        : [];
    if (denied.length === 0) return [];
    const before = mentions.slice(0, at).findLast((mention) => !denied.includes(mention));
    return { negation, denied, subject: before && isBodyPart(before) ? before : undefined };
  });
}

/** A clue takes a denial whole or not at all: "no appetite" is a complaint, and the "fever" of "no fever" is not. */
export function respects(denials: Denial[], spans: Span[]): boolean {
  const uses = (span?: Span) => !!span && spans.some((own) => overlap(own, span));
  return denials.every(({ negation, denied, subject }) =>
    uses(negation) ? uses(denied[0]) : !denied.some(uses) && !(spans.length === 1 && uses(subject)),
  );
}
