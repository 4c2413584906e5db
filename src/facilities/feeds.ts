import type { Facility, FacilityType, Point } from "./facility";
import { placesAround, type Place } from "./places";

export type DatedFacility = { facility: Facility; asOfMs: number };

/** One search's results so far. Unless it is live, they come from the cache and can be at any distance. */
export type Feed = {
  type: FacilityType;
  status: "loading" | "live" | "failed";
  /** A request is on its way. */
  busy: boolean;
  found: DatedFacility[];
  /** The reply left out places further away. */
  capped: boolean;
};

export function placesIn(feeds: Feed[], from: Point, now: Date): Place[] {
  const facilities = feeds.flatMap(({ found }) => found.map(({ facility }) => facility));
  return placesAround(facilities, from, now);
}

/** How far a list on screen can be trusted. Only a live one may be read as "there is nothing else". */
export type Freshness =
  | { kind: "live" }
  | { kind: "loading" }
  | { kind: "cached"; asOfMs: number; retrying: boolean }
  | { kind: "incomplete"; missing: FacilityType[]; retrying: boolean }
  | { kind: "unavailable"; retrying: boolean };

export function freshnessOf(feeds: Feed[], shown: Pick<Place, "facility">[]): Freshness {
  const failed = feeds.filter(({ status }) => status === "failed");
  if (failed.length === 0) return { kind: feeds.some(({ status }) => status === "loading") ? "loading" : "live" };

  const retrying = failed.some(({ busy }) => busy);
  const shownIds = new Set(shown.map(({ facility }) => facility.id));
  const cached = failed.flatMap(({ found }) => found).filter(({ facility }) => shownIds.has(facility.id));
  if (cached.length > 0) return { kind: "cached", asOfMs: Math.max(...cached.map(({ asOfMs }) => asOfMs)), retrying };
  if (failed.length === feeds.length) return { kind: "unavailable", retrying };
  return { kind: "incomplete", missing: failed.map(({ type }) => type), retrying };
}
