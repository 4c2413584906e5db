import { clock as realClock } from "../../src/services/clock";
import type { Services } from "../../src/services/services";
import { controls, onControlsChange } from "./phone";

/** Remembered for the tab's life, so that a restart does not turn the clock back. */
function msSinceSetTo(time: string): number {
  const setAt = sessionStorage.getItem(time) ?? String(Date.now());
  sessionStorage.setItem(time, setAt);
  return Date.now() - Number(setAt);
}

export const clock: Services["clock"] = {
  now() {
    const time = controls().clock;
    return time ? new Date(Date.parse(time) + msSinceSetTo(time)) : realClock.now();
  },
  subscribe(onTick) {
    const stops = [realClock.subscribe(onTick), onControlsChange(onTick)];
    return () => stops.forEach((stop) => stop());
  },
};
