import { nanoid, type UnknownAction } from "@reduxjs/toolkit";
import pTimeout from "p-timeout";
import { fixFound, fixMissed, locatingStarted, permissionLacking } from "./position";
import type { AppThunk } from "./store";

const LOCATION_DEADLINE_MS = 5_000;

/**
 * Never prompts, and ends by the deadline, though a fix that comes later is still taken.
 * `quietly` leaves the last failure on screen while it tries again.
 */
export function locate({ quietly }: { quietly: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, getState, { location, clock }) => {
    const attempt = nanoid();
    dispatch(locatingStarted({ attempt, atMs: clock.now().getTime(), quietly }));

    function end(action: UnknownAction) {
      if (getState().position.awaitedAttempt === attempt) dispatch(action);
    }

    async function find() {
      if ((await location.permission()) !== "granted") return end(permissionLacking());
      end(fixFound({ fix: await location.locate(), atMs: clock.now().getTime() }));
    }

    await pTimeout(find(), { milliseconds: LOCATION_DEADLINE_MS }).catch(() => end(fixMissed()));
  };
}

/**
 * Prompts if the person has never been asked, then locates. The system asks only once,
 * so someone who refused and now wants their location is taken to its settings.
 */
export function askAndLocate(cause: "arrival" | "tap"): AppThunk<Promise<void>> {
  return async (dispatch, _, { location, links }) => {
    const reading = pTimeout(location.permission(), { milliseconds: LOCATION_DEADLINE_MS });
    const permission = await reading.catch(() => null);
    if (permission === null) return void dispatch(fixMissed());
    if (permission === "undetermined") await location.requestPermission().catch(() => undefined);
    if (permission === "denied" && cause === "tap") await links.openSettings().catch(() => undefined);
    await dispatch(locate({ quietly: cause === "arrival" && permission !== "undetermined" }));
  };
}
