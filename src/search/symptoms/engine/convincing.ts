import type { Clue } from "./clue";
import { isBodily, type Mention, type Reading } from "./lexicon";
import { overlap } from "./passage";

const MORE_THAN_HINTS = 3.9;
const OWNERS = ["my", "his", "her"];
const SUBJECT_PARTICLES = ["이", "가"];

/** "my back" and "배가" are the body's; "be back" and "배 한 상자" need not be. */
function isPlainlyBodily(mention: Mention, { units }: Reading): boolean {
  if (!mention.meanings.includes("HOMONYM")) return isBodily(mention);
  const [before = "", after = ""] = [units[mention.start - 1]?.spelling, units[mention.end]?.spelling];
  return OWNERS.includes(before) || SUBJECT_PARTICLES.includes(after);
}

/** Whether a clue shows that the text is a complaint at all. A hint does only as a lone word, or by naming the body. */
export function isConvincing({ weight, spans }: Clue, reading: Reading): boolean {
  if (weight >= MORE_THAN_HINTS || reading.words.length === 1) return true;
  return reading.mentions.some(
    (mention) => spans.some((span) => overlap(span, mention)) && isPlainlyBodily(mention, reading),
  );
}
