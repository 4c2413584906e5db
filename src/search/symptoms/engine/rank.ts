import { groupBy } from "es-toolkit/array";
import type { Span } from "../../crisis/engine/units";
import { CIRCUMSTANCES, MOST_COMMON, OFTEN_SECONDARY } from "../vocabulary/circumstances";
import type { Clue } from "./clue";
import { isConvincing } from "./convincing";
import type { Reading } from "./lexicon";
import { overlap } from "./passage";

/** What a clue loses when a stronger clue for another symptom has used all its words. */
const EXPLAINED_AWAY = 0.45;
/** What a further clue, from other words, adds to a symptom's best. */
const SUPPORT = 0.2;
/** People name their main complaint first. The last words of a text are worth this much less. */
const SAID_LAST = 0.2;
/** What the lists in `circumstances.ts` do to a clue's weight. */
const SECONDARY = 0.82;
const COMMON = { whileTyping: 1.35, inATie: 1.02 };
const CIRCUMSTANCE = { named: 1.2, absent: 0.5 };
const LEAST_WORTH_SHOWING = 1;

const strongestFirst = (clues: Clue[]) => [...clues].sort((a, b) => b.weight - a.weight);
const scaled = (clue: Clue, by: number): Clue => ({ ...clue, weight: clue.weight * by });
const shareUsed = (spans: Span[], used: Span[]) =>
  spans.filter((span) => used.some((other) => overlap(span, other))).length / spans.length;

function byProminence(clue: Clue, { units }: Reading): Clue {
  const isCommon = MOST_COMMON.includes(clue.symptomId);
  if (clue.phrase) return scaled(clue, isCommon ? COMMON.whileTyping : 1);
  const lateness = Math.min(...clue.spans.map(({ start }) => start)) / units.length;
  const standing = OFTEN_SECONDARY.includes(clue.symptomId) ? SECONDARY : isCommon ? COMMON.inATie : 1;
  return scaled(clue, (1 - SAID_LAST * lateness) * standing);
}

/** In "my belly hurts and my head spins", the belly takes "hurts", which leaves little for a headache. */
function explainAway(clues: Clue[]): Clue[] {
  const takenBy = new Map<number, string>();
  return strongestFirst(clues).map((clue) => {
    if (clue.phrase) return clue;
    for (const { start } of clue.spans) if (!takenBy.has(start)) takenBy.set(start, clue.symptomId);
    const taken = clue.spans.filter(({ start }) => takenBy.get(start) !== clue.symptomId);
    return scaled(clue, 1 - (EXPLAINED_AWAY * taken.length) / clue.spans.length);
  });
}

/** A fever is a child's fever when the text is about a child, and hardly ever otherwise. */
function inCircumstances(clues: Clue[], { mentions }: Reading): Clue[] {
  const named = CIRCUMSTANCES.find(({ concept }) => mentions.some(({ meanings }) => meanings.includes(concept)));
  const unlikely = CIRCUMSTANCES.filter((other) => other !== named).flatMap(({ turns }) => Object.values(turns));
  return clues.flatMap((clue) => {
    const symptomId = named?.turns[clue.symptomId];
    if (symptomId) return [clue, scaled({ ...clue, symptomId }, CIRCUMSTANCE.named)];
    return unlikely.includes(clue.symptomId) ? scaled(clue, CIRCUMSTANCE.absent) : clue;
  });
}

/** One symptom's best clue, carrying the weight of them all. */
function combine(clues: Clue[]): Clue[] {
  const [best, ...others] = strongestFirst(clues);
  if (!best) return [];
  const used = [...best.spans];
  let { weight } = best;
  for (const clue of others) {
    weight += SUPPORT * clue.weight * (1 - shareUsed(clue.spans, used));
    used.push(...clue.spans);
  }
  return [{ ...best, weight }];
}

/** The best clue of each symptom worth suggesting, likeliest first. */
export function rank(clues: Clue[], reading: Reading): Clue[] {
  const weighed = inCircumstances(explainAway(clues.map((clue) => byProminence(clue, reading))), reading);
  const ranked = strongestFirst(Object.values(groupBy(weighed, ({ symptomId }) => symptomId)).flatMap(combine));
  return ranked.some((clue) => isConvincing(clue, reading))
    ? ranked.filter(({ weight }) => weight >= LEAST_WORTH_SHOWING)
    : [];
}
