import { zeros, type Vector } from "../../src/search/crisis/classifier/vector";

export function dot(a: Vector, b: Vector): number {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += (a[at] as number) * (b[at] as number);
  return sum;
}

export function vectorOf(length: number, valueAt: (at: number) => number): Vector {
  const vector = zeros(length);
  for (let at = 0; at < length; at++) vector[at] = valueAt(at);
  return vector;
}
