import { useEffect, useState } from "react";
import { cueAt, startBeat, type CprMode, type Cue } from "../first-aid/cprBeat";
import { bestEffort } from "../services/bestEffort";
import { useServices } from "./useServices";

/** The beat goes on behind the AED list and the guides, and stops when the coach is left. */
export function useCprBeat(mode: CprMode) {
  const { sound, haptics } = useServices();
  const [running, setRunning] = useState(false);
  /** The crew asks when CPR began, so pauses count as elapsed time. */
  const [beganAt, setBeganAt] = useState<number | null>(null);
  const [latest, setLatest] = useState<{ cue: Cue; elapsedMs: number } | null>(null);

  useEffect(() => {
    // Without sound the beat is still seen and felt.
    bestEffort(sound.prepare());
  }, [sound]);

  useEffect(() => {
    if (beganAt === null) return;
    return startBeat((beat) => {
      const cue = cueAt(beat, mode);
      if (running && cue.action === "push") {
        sound.click();
        haptics.beat();
      }
      setLatest({ cue, elapsedMs: performance.now() - beganAt });
    });
  }, [running, beganAt, mode, sound, haptics]);

  function toggle() {
    setBeganAt(beganAt ?? performance.now());
    setRunning(!running);
  }

  return { cue: running ? (latest?.cue ?? null) : null, elapsedMs: latest?.elapsedMs ?? 0, toggle };
}
