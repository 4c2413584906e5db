import { createEntityAdapter, createSelector, createSlice, weakMapMemoize, type PayloadAction } from "@reduxjs/toolkit";
import { millisecondsInDay } from "date-fns/constants";
import { isSubset, union, uniqBy } from "es-toolkit/array";
import { z } from "zod";
import { FACILITY_TYPES, facilitySchema } from "../facilities/facility";
import type { DatedFacility } from "../facilities/feeds";

/** Android gives the app 6 MB in all, and History needs most of it. */
export const MAX_CACHE_BYTES = 1_000_000;
/** The Map shows a list of each type, so this many stay whatever their size. */
const LISTS_IN_VIEW = FACILITY_TYPES.length;

export const cachedListSchema = z.object({
  /** The key of the request it answers. */
  id: z.string(),
  /** When it was asked for, so that a slow reply never passes for a newer one. */
  asOf: z.iso.datetime(),
  facilities: z.array(facilitySchema),
});
type CachedList = z.infer<typeof cachedListSchema>;

/** A clock that was set back makes a list old too. */
export function ageMs(asOfMs: number, now: Date): number {
  return Math.abs(now.getTime() - asOfMs);
}

export function hasExpired(asOfMs: number, now: Date): boolean {
  return ageMs(asOfMs, now) > millisecondsInDay;
}

const adapter = createEntityAdapter<CachedList>();
const listsIn = adapter.getSelectors().selectAll;
const bytesOf = weakMapMemoize((list: CachedList) => new TextEncoder().encode(JSON.stringify(list)).length);

/** The newest lists that fit, newest first. */
function cacheOf(lists: CachedList[]) {
  const newestFirst = lists.sort((a, b) => Date.parse(b.asOf) - Date.parse(a.asOf));
  let bytes = 0;
  const fitting = uniqBy(newestFirst, ({ id }) => id).filter((list, index) => {
    bytes += bytesOf(list);
    return index < LISTS_IN_VIEW || bytes <= MAX_CACHE_BYTES;
  });
  return adapter.getInitialState({}, fitting);
}

export const facilityListsSlice = createSlice({
  name: "facilityLists",
  initialState: adapter.getInitialState(),
  reducers: {
    facilityListsLoaded: (cache, { payload }: PayloadAction<CachedList[]>) => cacheOf([...listsIn(cache), ...payload]),
    listReceived: (cache, { payload }: PayloadAction<CachedList>) => cacheOf([payload, ...listsIn(cache)]),
    /** After the clock is set back, these would pass for newer than any reply. */
    futureListsDropped(cache, { payload: now }: PayloadAction<string>) {
      const future = listsIn(cache).filter(({ asOf }) => Date.parse(asOf) > Date.parse(now));
      for (const { id } of future) adapter.removeOne(cache, id);
    },
    expiredListsDropped(cache, { payload: now }: PayloadAction<string>) {
      const expired = listsIn(cache).filter(({ asOf }) => hasExpired(Date.parse(asOf), new Date(now)));
      for (const { id } of expired) adapter.removeOne(cache, id);
    },
  },
});

export const { facilityListsLoaded, listReceived, futureListsDropped, expiredListsDropped } =
  facilityListsSlice.actions;

const { selectAll: selectLists } = adapter.getSelectors(facilityListsSlice.selectSlice);

/** The newest copy of every cached facility, by id. Every screen reads from here, so they all agree. */
export const selectPool = createSelector([selectLists], (lists) => {
  const pool = new Map<string, DatedFacility>();
  for (const { asOf, facilities } of lists) {
    const asOfMs = Date.parse(asOf);
    for (const facility of facilities) {
      const newer = pool.get(facility.id);
      if (!newer) {
        pool.set(facility.id, { facility, asOfMs });
      } else if (!isSubset(newer.facility.departments, facility.departments)) {
        // A reply is sure to name only the departments that were asked about.
        newer.facility = { ...newer.facility, departments: union(newer.facility.departments, facility.departments) };
      }
    }
  }
  return pool;
});
