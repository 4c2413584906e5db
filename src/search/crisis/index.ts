import { once } from "es-toolkit/function";
import { createMatcher } from "./engine/match";
import { conceptsIn } from "./engine/patterns";
import { createReader } from "./engine/reader";
import type { CrisisGroup } from "./groups";
import { AGE } from "./vocabulary/age";
import { DENIAL } from "./vocabulary/denial";
import { selfHarm } from "./vocabulary/groups/self-harm";
import { BY_PRIORITY } from "./vocabulary/priority";

/** Of a longer paste, this many characters are read from each end, so that any length is answered at once. */
const CHARACTERS_READ_FROM_EACH_END = 2500;

const reader = once(() =>
  createReader(conceptsIn([...BY_PRIORITY.map(({ signs }) => signs), ...Object.values(AGE), ...Object.values(DENIAL)])),
);

function bounded(text: string): string {
  if (text.length <= 2 * CHARACTERS_READ_FROM_EACH_END) return text;
  return `${text.slice(0, CHARACTERS_READ_FROM_EACH_END)} ; ${text.slice(-CHARACTERS_READ_FROM_EACH_END)}`;
}

const read = (text: string) => createMatcher(reader()(bounded(text)));

/** The crisis that a text describes; of several, the one whose first aid matters most. */
export function detectCrisis(text: string): CrisisGroup | null {
  const states = read(text);
  return BY_PRIORITY.find(({ signs }) => states(signs))?.group ?? null;
}

/** True also when a more physical crisis wins, as in a deliberate overdose. */
export function mentionsSelfHarm(text: string): boolean {
  return read(text)(selfHarm);
}

/** The age of the person in trouble, only where the text leaves no doubt: CPR and choking care differ by it. */
export function ageMentionedIn(text: string): "infant" | "child" | undefined {
  const states = read(text);
  if (states(AGE.grownUp)) return undefined;
  const inFigures = states(AGE.underOne) || states(AGE.oneToTwelve);
  const infant = states(inFigures ? AGE.underOne : AGE.baby);
  const child = states(inFigures ? AGE.oneToTwelve : AGE.child);
  if (infant === child) return undefined;
  return infant ? "infant" : "child";
}
