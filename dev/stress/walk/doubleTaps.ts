import { ok } from "node:assert/strict";
import type { TextKey } from "../../../src/i18n/translate";
import type { Tap } from "./view";
import { reads } from "./words";

/** Android's double-tap timeout. */
const DOUBLE_TAP_MS = 300;
const NOT_ANSWERS: TextKey[] = ["common.back", "common.call119", "storage.saveFailed"];

const questionAt = ({ view }: Tap) => view.lines.find((line) => reads(line, "questions.number"));

/** Nobody can read a page between the halves of a double tap, so the second must not answer or delete on it. */
export function assertHarmless(first: Tap, second: Tap): void {
  if (second.atMs - first.atMs > DOUBLE_TAP_MS) return;
  const { label } = second.control;
  ok(!reads(label, "common.delete"), "A double tap confirmed a deletion");
  const isAnswer = questionAt(second) && !NOT_ANSWERS.some((key) => reads(label, key));
  ok(!isAnswer || questionAt(first) === questionAt(second), "A double tap answered the question it brought up");
}
