import type { Layer, Network } from "./network";
import type { Vector } from "./vector";

/** Rows of weights, each weight one character: its distance from `ZERO`, in units of `step`. */
export type PackedRows = { width: number; step: number; characters: string };

export type PackedNetwork = Record<"meanings" | "remembering" | "weighing" | "scoring", PackedRows> & {
  /** Space-separated, in the order of `meanings`. Hangul has its own string, since it doubles a string's size. */
  features: string[];
};

export const ZERO = "P".charCodeAt(0);
/** As far from `ZERO` as the printable characters go. */
export const MOST_STEPS = 45;

function rowOf({ width, step, characters }: PackedRows, row: number): Vector {
  return Array.from({ length: width }, (_, at) => (characters.charCodeAt(row * width + at) - ZERO) * step);
}

/** The bias is the last row. */
function layerOf(packed: PackedRows): Layer {
  const inputs = packed.characters.length / packed.width - 1;
  return { rows: Array.from({ length: inputs }, (_, row) => rowOf(packed, row)), bias: rowOf(packed, inputs) };
}

export function unpack({ features, meanings, remembering, weighing, scoring }: PackedNetwork): Network {
  const names = features.join(" ").split(" ");
  const rows = new Map(names.map((feature, row) => [feature, row]));
  const unpacked = new Array<Vector | undefined>(names.length);
  return {
    meaningOf: (feature) => {
      const row = rows.get(feature);
      return row === undefined ? undefined : (unpacked[row] ??= rowOf(meanings, row));
    },
    remembering: layerOf(remembering),
    weighing: layerOf(weighing),
    scoring: layerOf(scoring),
  };
}
