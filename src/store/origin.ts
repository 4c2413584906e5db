import { createSelector } from "@reduxjs/toolkit";
import { isInKorea } from "../regions/isInKorea";
import type { Area, Origin } from "../regions/origin";
import { askAndLocate } from "./locate";
import { areaChosen } from "./position";
import type { RootState } from "./reducer";
import { selectSettings, settingsChanged } from "./settings";
import type { AppThunk } from "./store";

/** Both platforms' "approximate location" is vaguer than this. */
const APPROXIMATE_FROM_M = 500;

export const selectOrigin = createSelector(
  [
    (state: RootState) => state.position.own,
    (state: RootState) => state.position.chosenArea,
    (state: RootState) => selectSettings(state).lastRegion,
  ],
  (own, chosenArea, lastRegion): Origin => {
    // Someone who keeps location off is not asked for their area at every launch.
    const area = chosenArea ?? (own.status === "denied" ? lastRegion : null);
    if (area) return { status: "area", point: area };
    if (own.status === "locating") return own;
    if (own.status !== "known") return { status: "needsArea", reason: own.status };
    if (!isInKorea(own.fix)) return { status: "needsArea", reason: "abroad" };
    return { status: "own", point: own.steady, approximate: (own.fix.accuracyM ?? 0) >= APPROXIMATE_FROM_M };
  },
);

export function chooseArea(area: Area): AppThunk {
  return (dispatch) => {
    dispatch(areaChosen(area));
    dispatch(settingsChanged({ lastRegion: area }));
  };
}

export function chooseOwnPosition(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(areaChosen(null));
    return dispatch(askAndLocate("tap"));
  };
}
