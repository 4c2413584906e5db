import { distanceM, METRES_PER_KM } from "./distance";
import type { Facility, Point } from "./facility";
import { openStateAt, type OpenState } from "./hours";

export type Found = { facility: Facility; distanceM: number };

/** A facility as seen from one point at one moment. */
export type Place = Found & { state: OpenState };

/** Ties end on the id, so places in one building keep their order from reply to reply. */
export function byDistance(a: Found, b: Found): number {
  return a.distanceM - b.distanceM || (a.facility.id < b.facility.id ? -1 : 1);
}

/** Nearest first. */
export function placesAround(facilities: Facility[], from: Point, now: Date): Place[] {
  return facilities
    .map((facility) => ({ facility, distanceM: distanceM(from, facility), state: openStateAt(facility.hours, now) }))
    .sort(byDistance);
}

export function within(places: Place[], radiusKm: number): Place[] {
  return places.filter((place) => place.distanceM <= radiusKm * METRES_PER_KM);
}

export function isOpen({ state }: Place): boolean {
  return state === "open";
}
