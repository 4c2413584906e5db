import { memoize } from "es-toolkit/function";
import { addScaled, zeros, type Vector } from "../../src/search/crisis/classifier/vector";

/** How much of a row's past errors still counts after one more batch. */
const REMEMBERED = 0.999;
const WEIGHT_DECAY = 0.03;
/** Keeps a row from taking full steps after errors that are next to nothing. */
const SMALLEST_ERROR = 0.001;

/** RMSProp with weight decay. A row that a batch does not use waits, and catches up when it is next used. */
export function createOptimizer() {
  const stateOf = memoize((row: Vector) => ({ row, gradient: zeros(row.length), meanSquare: 0, lastBatch: 0 }));
  const used = new Set<ReturnType<typeof stateOf>>();
  let batch = 0;

  function blame(row: Vector, error: Vector, share: number): void {
    const state = stateOf(row);
    addScaled(state.gradient, error, share);
    used.add(state);
  }

  function update(rate: number): void {
    const warmUp = 1 - REMEMBERED ** ++batch;
    for (const state of used) {
      const { row, gradient } = state;
      const waited = batch - state.lastBatch;
      const square = gradient.reduce((sum, value) => sum + value * value, 0) / row.length;
      state.meanSquare = state.meanSquare * REMEMBERED ** waited + square * (1 - REMEMBERED);
      state.lastBatch = batch;
      addScaled(row, row, (1 - rate * WEIGHT_DECAY) ** waited - 1);
      addScaled(row, gradient, -rate / (Math.sqrt(state.meanSquare / warmUp) + SMALLEST_ERROR));
      gradient.fill(0);
    }
    used.clear();
  }

  return { blame, update };
}
