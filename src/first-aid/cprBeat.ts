import { millisecondsInMinute } from "date-fns/constants";

export const BEATS_PER_MINUTE = 110;
export const BEAT_MS = millisecondsInMinute / BEATS_PER_MINUTE;

export const CPR_MODES = ["compressionsOnly", "withBreaths"] as const;
export type CprMode = (typeof CPR_MODES)[number];

const PUSHES_PER_ROUND = 30;
/** About 5 seconds for two breaths, within the 10 that compressions may pause. */
const BREATH_BEATS = 9;

export type Cue = { action: "push"; count: number } | { action: "breathe" };

export function cueAt(beat: number, mode: CprMode): Cue {
  const inRound = beat % (PUSHES_PER_ROUND + (mode === "withBreaths" ? BREATH_BEATS : 0));
  return inRound < PUSHES_PER_ROUND ? { action: "push", count: inRound + 1 } : { action: "breathe" };
}

/**
 * Calls `onBeat` with 0, 1, 2… until the returned function is called. Each beat is timed from the first,
 * so a late timer delays one beat and never the rest, and beats missed altogether are skipped.
 */
export function startBeat(onBeat: (beat: number) => void): () => void {
  const startedAt = performance.now();
  const sinceStart = () => performance.now() - startedAt;
  let timer: ReturnType<typeof setTimeout>;

  function tick(due: number) {
    const beat = Math.max(due, Math.floor(sinceStart() / BEAT_MS));
    timer = setTimeout(() => tick(beat + 1), (beat + 1) * BEAT_MS - sinceStart());
    onBeat(beat);
  }

  tick(0);
  return () => clearTimeout(timer);
}
