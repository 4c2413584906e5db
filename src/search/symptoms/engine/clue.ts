import type { Span } from "../../crisis/engine/units";

/** One reason to suggest a symptom: the words at `spans`, or a catalog `phrase` that they are the start of. */
export type Clue = { symptomId: string; weight: number; spans: Span[]; phrase?: string };

/** One scale for the vocabulary's signs and the catalog's phrases. */
export const WEIGHT = {
  wholeName: 60,
  wholeSynonym: 20,
  outranks: 14,
  means: 10,
  phraseInside: 9,
  suggests: 6,
  startOfName: 5.5,
  startOfSynonym: 4.5,
  hints: 3,
};
