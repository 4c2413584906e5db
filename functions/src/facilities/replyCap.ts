import { NEAREST_OPEN_PER_HALF_HOUR, NEAREST_PER_TYPE } from "../../../src/contracts/facilitiesNear";
import type { Facility, Span } from "../../../src/facilities/facility";
import { openHalfHours, type HalfHours } from "./halfHours";
import type { Found } from "./placeIndex";

const EVERY_HALF_HOUR: HalfHours = -1n;

function nearestFirst(a: Found, b: Found): number {
  return a.distanceM - b.distanceM || (a.facility.id < b.facility.id ? -1 : 1);
}

/**
 * The nearest places, plus the nearest open ones in each half hour of the week and of a holiday, nearest first.
 * So a reply needs no clock, and the one open pharmacy is never cut by two thousand closed ones.
 */
export function capReply(found: Found[]): Facility[] {
  // `moreThan[n]` holds the half hours through which more than n of the places taken so far are open.
  let moreThan: HalfHours[] = Array.from({ length: NEAREST_OPEN_PER_HALF_HOUR }, () => 0n);
  let wanting = EVERY_HALF_HOUR;
  const takenByTimetable = new Map<Span[], number>();
  const taken: Facility[] = [];

  for (const { facility } of found.sort(nearestFirst)) {
    const open = openHalfHours(facility.hours);
    const isNear = taken.length < NEAREST_PER_TYPE;
    if (!isNear && (open.partly & wanting) === 0n) continue;
    // Places that close at 21:10 never fill that half hour, so they are counted by their timetable instead.
    const alike = takenByTimetable.get(facility.hours) ?? 0;
    if (!isNear && alike >= NEAREST_OPEN_PER_HALF_HOUR) continue;

    taken.push(facility);
    takenByTimetable.set(facility.hours, alike + 1);
    moreThan = moreThan.map((set, n, sets) => set | ((sets[n - 1] ?? EVERY_HALF_HOUR) & open.throughout));
    wanting = ~(moreThan.at(-1) ?? 0n);
  }
  return taken;
}
