import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { BEAT_MS, cueAt, startBeat } from "../../src/first-aid/cprBeat";

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("beats 110 times a minute without drift, though every timer fires 40 ms late", () => {
  const onTime = setTimeout;
  jest.spyOn(globalThis, "setTimeout").mockImplementation((run, delay) => onTime(run, delay + 40));
  const lateness = [];
  const stop = startBeat((beat) => lateness.push(performance.now() - beat * BEAT_MS));
  jest.advanceTimersByTime(120_000);
  stop();
  jest.advanceTimersByTime(5_000);

  expect(lateness).toHaveLength(220);
  expect(Math.max(...lateness)).toBeLessThanOrEqual(41);
});

test("30:2 pauses for breaths after 30 pushes, for under 10 seconds", () => {
  const actions = Array.from({ length: 70 }, (_, beat) => cueAt(beat, "withBreaths").action);
  const resumesAt = actions.indexOf("push", 30);

  expect(actions.indexOf("breathe")).toBe(30);
  expect((resumesAt - 29) * BEAT_MS).toBeLessThan(10_000);
  expect(cueAt(resumesAt, "withBreaths")).toEqual({ action: "push", count: 1 });
});

test("compressions alone never pause", () => {
  expect(new Set(Array.from({ length: 220 }, (_, beat) => cueAt(beat, "compressionsOnly").action))).toEqual(
    new Set(["push"]),
  );
});
