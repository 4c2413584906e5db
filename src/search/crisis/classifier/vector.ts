// Plain loops over plain arrays, which run fastest without a JIT. The libraries for neural networks need a native
// module, or weigh more than the whole classifier.

export type Vector = number[];

/** Keeps the memory from growing without end over a long text. */
export const CEILING = 6;

export const zeros = (length: number): Vector => new Array<number>(length).fill(0);

export function addScaled(sum: Vector, vector: Vector, scale: number): void {
  for (let at = sum.length - 1; at >= 0; at--) (sum[at] as number) += scale * (vector[at] as number);
}

/** Holds each cell between 0 and the ceiling, in place. */
export function activate(cells: Vector): Vector {
  for (let at = cells.length - 1; at >= 0; at--) {
    const value = cells[at] as number;
    cells[at] = value < 0 ? 0 : value > CEILING ? CEILING : value;
  }
  return cells;
}

export function raise(peaks: Vector, cells: Vector): void {
  for (let at = cells.length - 1; at >= 0; at--) {
    const value = cells[at] as number;
    if (value > (peaks[at] as number)) peaks[at] = value;
  }
}

export function softmax(scores: Vector): Vector {
  const highest = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - highest));
  const total = odds.reduce((a, b) => a + b);
  return odds.map((odd) => odd / total);
}
