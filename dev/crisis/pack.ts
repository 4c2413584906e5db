import { partition } from "es-toolkit/array";
import type { Layer, Network } from "../../src/search/crisis/classifier/network";
import type { Vector } from "../../src/search/crisis/classifier/vector";
import { MOST_STEPS, ZERO, type PackedNetwork, type PackedRows } from "../../src/search/crisis/classifier/packing";

function packRows(rows: Vector[]): PackedRows {
  const weights = rows.flat();
  const step = weights.reduce((most, weight) => Math.max(most, Math.abs(weight)), 0) / MOST_STEPS;
  const characters = weights.map((weight) => String.fromCharCode(ZERO + Math.round(weight / step))).join("");
  return { width: weights.length / rows.length, step, characters };
}

const packLayer = ({ rows, bias }: Layer) => packRows([...rows, bias]);

export function pack({ remembering, weighing, scoring }: Network, meanings: Map<string, Vector>): PackedNetwork {
  const byScript = partition([...meanings], ([feature]) => /[ㄱ-힣]/.test(feature));
  return {
    features: byScript.map((entries) => entries.map(([feature]) => feature).join(" ")),
    meanings: packRows(byScript.flat().map(([, meaning]) => meaning)),
    remembering: packLayer(remembering),
    weighing: packLayer(weighing),
    scoring: packLayer(scoring),
  };
}
