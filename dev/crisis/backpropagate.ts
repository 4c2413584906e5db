import { run, type Layer, type Network } from "../../src/search/crisis/classifier/network";
import { addScaled, CEILING, zeros, type Vector } from "../../src/search/crisis/classifier/vector";
import { OUTCOMES, type Outcome } from "../../src/search/crisis/classifier/outcomes";
import { dot, vectorOf } from "./vector";

/** Is told that the loss rises by `error × share` for each unit that the weights of `row` rise. */
export type Blame = (row: Vector, error: Vector, share: number) => void;

/** A cell at its floor or ceiling passes no error back. */
const whereActive = (error: Vector, cells: Vector) =>
  vectorOf(cells.length, (at) => (cells[at] === 0 || cells[at] === CEILING ? 0 : (error[at] as number)));

/** Traces one example's cross-entropy loss back to every row of weights, and returns that loss. */
export function backpropagate(network: Network, features: string[][], outcome: Outcome, blame: Blame): number {
  function through({ rows, bias }: Layer, input: Vector, error: Vector): Vector {
    blame(bias, error, 1);
    return vectorOf(rows.length, (at) => {
      if (!input[at]) return 0;
      blame(rows[at] as Vector, error, input[at]);
      return dot(rows[at] as Vector, error);
    });
  }

  const { steps, peaks, shareOfGist, summary, weighed, chances } = run(network, features);
  const scoreError = vectorOf(chances.length, (at) => (chances[at] as number) - Number(OUTCOMES[at] === outcome));
  const weighedError = whereActive(through(network.scoring, weighed, scoreError), weighed);
  const summaryError = through(network.weighing, summary, weighedError);

  const peakSteps = peaks.map((peak, cell) => steps.find(({ memory }) => memory[cell] === peak));
  const gistError = summaryError.slice(peaks.length);
  let laterError = zeros(peaks.length);
  for (const step of steps.toReversed()) {
    const error = vectorOf(peaks.length, (cell) => (peakSteps[cell] === step ? (summaryError[cell] as number) : 0));
    addScaled(error, laterError, 1);
    const tokenError = whereActive(error, step.memory);
    laterError = through(network.remembering, step.before, tokenError);
    addScaled(tokenError, gistError, shareOfGist);
    for (const meaning of step.meanings) blame(meaning, tokenError, 1);
  }
  return -Math.log(chances[OUTCOMES.indexOf(outcome)] as number);
}
