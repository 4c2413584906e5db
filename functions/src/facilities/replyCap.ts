import { groupBy } from "es-toolkit/array";
import { NEAREST_OPEN_PER_HALF_HOUR, NEAREST_PER_TYPE } from "../../../src/contracts/facilitiesNear";
import type { Facility, Span } from "../../../src/facilities/facility";
import { byDistance, type Found } from "../../../src/facilities/places";
import { openHalfHours, type HalfHours } from "./halfHours";

const EVERY_HALF_HOUR: HalfHours = -1n;

/** Going outwards ring by ring rules out most of a city's thousands of places without sorting them. */
const RING_M = 250;

/**
 * The nearest places, plus the nearest open ones in each half hour of the week and of a holiday, nearest first.
 * So a reply needs no clock, and the one open pharmacy is never cut by two thousand closed ones.
 */
export function capReply(found: Found[]): Facility[] {
  const taken: Facility[] = [];
  // `moreThan[n]` holds the half hours through which more than n of the places taken are open.
  let moreThan: HalfHours[] = Array.from({ length: NEAREST_OPEN_PER_HALF_HOUR }, () => 0n);
  let stillShort = EVERY_HALF_HOUR;
  // Places that close at 21:10 never fill that half hour, so they are also counted by their timetable.
  const takenByTimetable = new Map<Span[], number>();

  function isNeeded({ facility: { hours } }: Found): boolean {
    if (taken.length < NEAREST_PER_TYPE) return true;
    if ((takenByTimetable.get(hours) ?? 0) >= NEAREST_OPEN_PER_HALF_HOUR) return false;
    return (openHalfHours(hours).partly & stillShort) !== 0n;
  }

  function take({ facility }: Found) {
    const { throughout } = openHalfHours(facility.hours);
    taken.push(facility);
    takenByTimetable.set(facility.hours, (takenByTimetable.get(facility.hours) ?? 0) + 1);
    if ((throughout & stillShort) === 0n) return;
    moreThan = moreThan.map((set, n, sets) => set | ((sets[n - 1] ?? EVERY_HALF_HOUR) & throughout));
    stillShort = ~(moreThan.at(-1) ?? 0n);
  }

  // An object lists whole-number keys in rising order.
  for (const ring of Object.values(groupBy(found, ({ distanceM }) => Math.floor(distanceM / RING_M)))) {
    for (const place of ring.filter(isNeeded).sort(byDistance)) if (isNeeded(place)) take(place);
  }
  return taken;
}
