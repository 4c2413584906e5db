import { activate, addScaled, raise, softmax, zeros, type Vector } from "./vector";

/** One row of weights for each input. */
export type Layer = { rows: Vector[]; bias: Vector };

/** In the usual terms: summed embeddings, one recurrent layer, max and sum pooling, and two dense layers. */
export type Network = {
  meaningOf: (feature: string) => Vector | undefined;
  /** What the memory carries from one token to the next, such as a "not". */
  remembering: Layer;
  /** From each memory cell's peak and the gist of all the meanings, to what they amount to together. */
  weighing: Layer;
  /** From that, to a score for each outcome. */
  scoring: Layer;
};

function apply({ rows, bias }: Layer, input: Vector): Vector {
  const output = bias.slice();
  for (let at = 0; at < input.length; at++) if (input[at]) addScaled(output, rows[at] as Vector, input[at] as number);
  return output;
}

/** A recurrent network's pass over a text. `chances` is its answer; training also needs the values on the way. */
export function run(network: Network, featuresByToken: string[][]) {
  let memory = zeros(network.remembering.bias.length);
  const peaks = zeros(memory.length);
  const gist = zeros(memory.length);
  const shareOfGist = 1 / Math.sqrt(featuresByToken.length);

  const steps = featuresByToken.map((features) => {
    const meanings = features.map(network.meaningOf).filter((meaning) => meaning !== undefined);
    const token = meanings[0]?.slice() ?? zeros(memory.length);
    for (const meaning of meanings.slice(1)) addScaled(token, meaning, 1);
    addScaled(gist, token, shareOfGist);

    const before = memory;
    memory = apply(network.remembering, before);
    addScaled(memory, token, 1);
    raise(peaks, activate(memory));
    return { meanings, before, memory };
  });

  const summary = peaks.concat(gist);
  const weighed = activate(apply(network.weighing, summary));
  return { steps, peaks, shareOfGist, summary, weighed, chances: softmax(apply(network.scoring, weighed)) };
}
