import { millisecondsInDay } from "date-fns/constants";
import type { FacilityType } from "../../../src/facilities/facility";
import type { ListQuery, ProviderClient } from "../provider/client";
import { facilityOf } from "../rows/facility";
import { keep, type Keeping } from "./kept";
import { indexPlaces } from "./placeIndex";

export type Source = { readList: ProviderClient; now: () => number };

/** Patient enough for the two round trips of a long list. */
export const DAILY: Keeping = { keepMs: millisecondsInDay, patienceMs: 8_000 };

/** A list of facilities, indexed by position and dated by when it was read. It loads when first asked for. */
export function keepPlaces(
  { readList, now }: Source,
  type: FacilityType,
  query: Omit<ListQuery<never>, "read">,
  keeping = DAILY,
) {
  async function load(startedAt: number) {
    const fetchedAt = new Date(startedAt).toISOString();
    return indexPlaces(await readList({ ...query, read: (row) => facilityOf(type, row, fetchedAt) }));
  }
  return keep(load, keeping, now);
}
