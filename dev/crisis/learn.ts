import { chunk, sortBy, uniq } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import type { Layer } from "../../src/search/crisis/classifier/network";
import { zeros, type Vector } from "../../src/search/crisis/classifier/vector";
import { OUTCOMES } from "../../src/search/crisis/classifier/outcomes";
import { createDice } from "../dice";
import { backpropagate } from "./backpropagate";
import type { Example } from "./examples";
import { createOptimizer } from "./optimizer";
import { pack } from "./pack";
import { createVariation, featuresIn } from "./variation";
import { vectorOf } from "./vector";

const PASSES = 15;
const BATCH_SIZE = 64;
const FIRST_RATE = 0.005;
/** Set by the time that a phone has for each keystroke. */
const MEMORY_SIZE = 16;
const WEIGHING_SIZE = 48;
const FEWEST_USES = 3;
/** Set by the size of the app. */
const FEATURES_KEPT = 13_500;
const PASSES_WITH_ALL_FEATURES = 5;

function countUses(examples: Example[]): Map<string, number> {
  const uses = new Map<string, number>();
  for (const { text } of examples) {
    for (const feature of uniq(featuresIn(text).flat())) uses.set(feature, (uses.get(feature) ?? 0) + 1);
  }
  return uses;
}

/** Sorts by a key that is worked out once for each item. */
const ranked = <Item>(items: Item[], keyOf: (item: Item) => number) =>
  sortBy(
    items.map((item) => ({ item, key: keyOf(item) })),
    ["key"],
  ).map(({ item }) => item);

/** The same examples always give the same network. */
export function learn(examples: Example[], onPass: (loss: number) => void) {
  const dice = createDice("crisis");
  const noise = (length: number, reach: number) => vectorOf(length, () => dice.between(-reach, reach));
  const layer = (inputs: number, outputs: number): Layer => ({
    rows: Array.from({ length: inputs }, () => noise(outputs, 1 / Math.sqrt(inputs))),
    bias: zeros(outputs),
  });

  const uses = [...countUses(examples)].filter(([, count]) => count >= FEWEST_USES);
  const meanings = new Map<string, Vector>(uses.map(([feature]) => [feature, noise(MEMORY_SIZE, 0.03)]));
  const network = {
    meaningOf: (feature: string) => meanings.get(feature),
    remembering: layer(MEMORY_SIZE, MEMORY_SIZE),
    weighing: layer(2 * MEMORY_SIZE, WEIGHING_SIZE),
    scoring: layer(WEIGHING_SIZE, OUTCOMES.length),
  };

  /** A rare word that settles the matter is worth more than a common one that says little. */
  function forgetWeakFeatures(): void {
    const strengthOf = (feature: string) => Math.hypot(...(meanings.get(feature) ?? []));
    const byInfluence = ranked(uses, ([feature, count]) => -strengthOf(feature) * count ** 0.25);
    for (const [feature] of byInfluence.slice(FEATURES_KEPT)) meanings.delete(feature);
  }

  const vary = createVariation(examples, dice);
  const { blame, update } = createOptimizer();
  for (let pass = 0; pass < PASSES; pass++) {
    if (pass === PASSES_WITH_ALL_FEATURES) forgetWeakFeatures();
    const shuffled = ranked(examples, () => dice.between(0, 1));
    const batches = chunk(shuffled, BATCH_SIZE);
    let loss = 0;
    batches.forEach((batch, at) => {
      loss += sumBy(batch, (example) => backpropagate(network, vary(example), example.outcome, blame));
      update(FIRST_RATE * (1 - (pass + at / batches.length) / PASSES));
    });
    onPass(loss / examples.length);
  }
  return pack(network, meanings);
}
