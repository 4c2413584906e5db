import { normalize } from "../normalize";
import type { CrisisGroup } from "./groups";

const says = (text: string, ...words: string[]) => words.some((word) => normalize(text).includes(word));

export function detectCrisis(text: string): CrisisGroup | null {
  if (says(text, "not breathing", "숨을 안")) return "notBreathing";
  if (says(text, "unconscious", "의식이 없")) return "unresponsive";
  if (says(text, "heavy bleeding", "피가 많이")) return "heavyBleeding";
  return mentionsSelfHarm(text) ? "selfHarm" : null;
}

export function mentionsSelfHarm(text: string): boolean {
  return says(text, "kill myself", "죽고 싶");
}

export function ageMentionedIn(text: string): "infant" | "child" | undefined {
  if (says(text, "baby", "아기")) return "infant";
  return says(text, "child", "아이") ? "child" : undefined;
}
