import { groupBy } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import { featuresOf } from "../../src/search/crisis/classifier/features";
import { readMessage } from "../../src/search/crisis/message";
import type { Dice } from "../dice";
import { readAsides, type Example } from "./examples";

/** Each is tried in turn, until one comes up. */
const CHANCE = { halfTyped: 0.2, withAside: 0.35, besideNearMiss: 0.18, padded: 0.18 };
const MOST_PADDING = 6;
const MOST_FEATURES_HIDDEN = 0.6;

export const featuresIn = memoize((text: string) => featuresOf(readMessage(text)));

/** Makes a function that gives an example's features a little differently each time, so that none is learnt by heart. */
export function createVariation(examples: Example[], dice: Dice): (example: Example) => string[][] {
  const asidesIn = memoize(readAsides);
  const byKind = groupBy(examples, ({ language, kind }) => `${language} ${kind}`);

  /** The message among other texts that neither make a crisis nor hide one. */
  function inCompany({ text, outcome, language, kind }: Example): string[] {
    const anyOfKind = (wanted: string) => dice.pick(byKind[`${language} ${wanted}`] ?? []).text;
    const among = (others: string[]) => others.toSpliced(dice.int(0, others.length), 0, text);

    // Otherwise "at the airport" and "call 119" count as signs of a near miss, where they happen to be commoner.
    const isNearMiss = outcome === "none" && kind !== "ordinary";
    if (!isNearMiss && dice.chance(CHANCE.withAside)) return among([dice.pick(asidesIn(language))]);
    // Denying or remembering one crisis says nothing about the next.
    if (dice.chance(CHANCE.besideNearMiss)) return among([anyOfKind(dice.pick(["negation", "past"]))]);
    const length = dice.chance(CHANCE.padded) ? dice.int(1, dice.int(1, MOST_PADDING)) : 0;
    return among(Array.from({ length }, () => anyOfKind(dice.pick(["ordinary", "chatter"]))));
  }

  /** The box is read at every keystroke. */
  const halfTyped = (tokens: string[][]) => tokens.slice(0, dice.int(1, tokens.length));

  return (example) => {
    const tokens =
      example.kind === "ordinary" && dice.chance(CHANCE.halfTyped)
        ? halfTyped(featuresIn(example.text))
        : inCompany(example).flatMap((text) => featuresIn(text));
    const shareHidden = dice.between(0, MOST_FEATURES_HIDDEN);
    return tokens.map((features) => features.filter(() => !dice.chance(shareHidden)));
  };
}
