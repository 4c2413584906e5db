import { useMemo, useState } from "react";
import type { Facility } from "../facilities/facility";
import type { Freshness } from "../facilities/feeds";
import type { Search } from "../facilities/search";
import { hasExpired, selectPool } from "../store/facilityLists";
import { useFeeds } from "./useFeeds";
import { useAppSelector } from "./useStore";

/** Enough to reach a place from its own position after that is rounded. */
const ON_THE_SPOT_KM = 0.1;

/** Keeps one facility current while its page is in view: an ER's beds, or a favourite that has left the cache. */
export function useFacilityRefresh(facility: Facility, now: Date, inView: boolean) {
  const { id, type } = facility;
  const cachedAtMs = useAppSelector((state) => selectPool(state).get(id)?.asOfMs);
  const [isNeeded] = useState(type === "er" || cachedAtMs === undefined || hasExpired(cachedAtMs, now));
  // A search for hospitals leaves dentists out unless it asks for them.
  const isDentist = facility.departments.includes("dentistry");
  const searches = useMemo(
    (): Search[] => (isNeeded ? [{ type, radiusKm: ON_THE_SPOT_KM, departments: isDentist ? ["dentistry"] : [] }] : []),
    [isNeeded, type, isDentist],
  );
  const { feeds, retry } = useFeeds(searches, facility, now, inView);
  const failed = feeds.find(({ status }) => status === "failed");
  const asOfMs = cachedAtMs ?? Date.parse(facility.fetchedAt);
  const freshness: Freshness = failed ? { kind: "cached", asOfMs, retrying: failed.busy } : { kind: "live" };
  return { freshness, retry };
}
