import { union } from "es-toolkit/array";
import { MAX_ER_RADIUS_KM, MAX_RADIUS_KM } from "../contracts/facilitiesNear";
import { isOpen, within, type Place } from "./places";

export const REACH_KM = { er: MAX_ER_RADIUS_KM, aed: MAX_RADIUS_KM };
export type UrgentType = keyof typeof REACH_KM;

const NEAREST_USABLE = 10;
const SURELY_OPEN = 3;
const NEAREST_CLOSED = 3;

/**
 * For someone with no time to compare. Places that are or may be open come first, by distance, always with a few that
 * surely are. The nearest closed ones follow, since a guard may still open a door.
 */
export function nearest(type: UrgentType, places: Place[]): Place[] {
  const inReach = within(places, REACH_KM[type]);
  const usable = inReach.filter(({ state }) => state !== "closed").slice(0, NEAREST_USABLE);
  const closed = inReach.filter(({ state }) => state === "closed").slice(0, NEAREST_CLOSED);
  return [...union(usable, inReach.filter(isOpen).slice(0, SURELY_OPEN)), ...closed];
}
