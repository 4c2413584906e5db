import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { distanceM } from "../facilities/distance";
import type { Point } from "../facilities/facility";
import type { Area } from "../regions/origin";
import type { Fix } from "../services/services";

/** After this long a fix no longer says where someone is. */
const FIX_GOOD_FOR_MS = minutesToMilliseconds(5);
/** A phone lying still reports positions this far apart. */
const JITTER_M = 50;

type Own =
  | { status: "locating" }
  | { status: "denied" }
  | { status: "unavailable" }
  /** `steady` follows the fix but not its jitter, so that lists neither reload nor reshuffle. */
  | { status: "known"; fix: Fix; steady: Point; atMs: number };

type Position = { own: Own; awaitedAttempt: string | null; chosenArea: Area | null };

export const positionSlice = createSlice({
  name: "position",
  initialState: { own: { status: "locating" }, awaitedAttempt: null, chosenArea: null } as Position,
  reducers: {
    locatingStarted(position, { payload }: PayloadAction<{ attempt: string; atMs: number; quietly: boolean }>) {
      const { own } = position;
      const stands = own.status === "known" ? Math.abs(payload.atMs - own.atMs) <= FIX_GOOD_FOR_MS : payload.quietly;
      if (!stands) position.own = { status: "locating" };
      position.awaitedAttempt = payload.attempt;
    },
    fixFound(position, { payload: { fix, atMs } }: PayloadAction<{ fix: Fix; atMs: number }>) {
      const { own } = position;
      const isStill = own.status === "known" && distanceM(own.steady, fix) <= JITTER_M;
      position.own = { status: "known", fix, steady: isStill ? own.steady : { lat: fix.lat, lng: fix.lng }, atMs };
    },
    fixMissed(position) {
      if (position.own.status !== "known") position.own = { status: "unavailable" };
    },
    permissionLacking(position) {
      position.own = { status: "denied" };
    },
    areaChosen(position, { payload }: PayloadAction<Area | null>) {
      position.chosenArea = payload;
    },
  },
});

export const { locatingStarted, fixFound, fixMissed, permissionLacking, areaChosen } = positionSlice.actions;
