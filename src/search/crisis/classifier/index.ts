import { zipObject } from "es-toolkit/array";
import { once } from "es-toolkit/function";
import type { Message } from "../engine/reader";
import { featuresOf } from "./features";
import { run } from "./network";
import { OUTCOMES, type Outcome } from "./outcomes";
import { unpack } from "./packing";
import weights from "./weights.json";

export type Chances = Record<Outcome, number>;

const network = once(() => unpack(weights));

/** How likely a message is to be each crisis, or none, going by the examples that the network was trained on. */
export function classify(message: Message): Chances {
  return zipObject(OUTCOMES, run(network(), featuresOf(message)).chances);
}
