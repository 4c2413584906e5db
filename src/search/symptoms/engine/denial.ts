import type { Span } from "../../crisis/engine/units";
import { BODY } from "../vocabulary/body";
import { BEFORE_A_KOREAN_DENIAL, INSIDE_A_DENIED_LIST, AFTER_AN_ENGLISH_DENIAL } from "../vocabulary/grammar";
import type { Clue } from "./clue";
import type { Mention, Reading } from "./lexicon";
import { listOf } from "./notation";
import { overlap } from "./passage";

type Denial = { negation: Span; denied: Span[] };

const reachesForward = new Set(listOf(AFTER_AN_ENGLISH_DENIAL));
const reachesBack = new Set(listOf(BEFORE_A_KOREAN_DENIAL));
const continuesList = new Set(listOf(INSIDE_A_DENIED_LIST));

/** The mentions that a negation reaches, going outwards from it: "no fever or chills", "열이나 기침은 없어요". */
function reachedFrom(negation: Mention, outwards: Mention[], bridges: Set<string>, { units }: Reading): Mention[] {
  const reached: Mention[] = [];
  for (const mention of outwards) {
    const last = reached.at(-1) ?? negation;
    const between = units.slice(Math.min(last.end, mention.end), Math.max(last.start, mention.start));
    if (!between.every(({ spelling }) => (last === negation ? bridges : continuesList).has(spelling))) break;
    // "no chest pain" is one thing denied, but "no fever headache" is a list with its comma left out.
    const earlier = last.start < mention.start ? last : mention;
    if (last !== negation && between.length === 0 && !earlier.meanings.some(startsACompound)) break;
    reached.push(mention);
  }
  return reached;
}

const startsACompound = (meaning: string) => meaning in BODY || meaning === "PAIN";

export function denialsIn(reading: Reading): Denial[] {
  const { mentions } = reading;
  return mentions.flatMap((negation, at) => {
    const denied = negation.meanings.includes("DENIES_NEXT")
      ? reachedFrom(negation, mentions.slice(at + 1), reachesForward, reading)
      : negation.meanings.includes("DENIES_PREVIOUS")
        ? reachedFrom(negation, mentions.slice(0, at).reverse(), reachesBack, reading)
        : [];
    return denied.length > 0 ? [{ negation, denied }] : [];
  });
}

/** A clue takes a denial whole or not at all: "no appetite" is a complaint, and the "fever" of "no fever" is not. */
export function respects(denials: Denial[], { spans }: Clue): boolean {
  const uses = (span: Span) => spans.some((own) => overlap(own, span));
  return denials.every(({ negation, denied }) => uses(negation) === denied.some(uses));
}
