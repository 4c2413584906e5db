import { createMatcher } from "./engine/match";
import { readMessage } from "./message";
import { AGE } from "./vocabulary/age";

export { detectCrisis, mentionsSelfHarm } from "./verdict";

/** The age of the person in trouble, only where the text leaves no doubt: CPR and choking care differ by it. */
export function ageMentionedIn(text: string): "infant" | "child" | undefined {
  const states = createMatcher(readMessage(text));
  if (states(AGE.grownUp)) return undefined;
  const inFigures = states(AGE.underOne) || states(AGE.oneToTwelve);
  const infant = states(inFigures ? AGE.underOne : AGE.baby);
  const child = states(inFigures ? AGE.oneToTwelve : AGE.child);
  if (infant === child) return undefined;
  return infant ? "infant" : "child";
}
