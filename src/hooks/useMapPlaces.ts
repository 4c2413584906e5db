import { useMemo } from "react";
import { FACILITY_TYPES, type Point } from "../facilities/facility";
import { freshnessOf, placesIn } from "../facilities/feeds";
import { applyFilters, type MapFilters } from "../facilities/mapFilters";
import { useFeeds } from "./useFeeds";

type Options = { filters: MapFilters; centre: Point; from: Point; now: Date; inView: boolean };

/** The places around `centre`, nearest to `from` first. Every type is loaded, so a chip never waits for a reply. */
export function useMapPlaces({ filters, centre, from, now, inView }: Options) {
  const { radiusKm } = filters;
  const searches = useMemo(() => FACILITY_TYPES.map((type) => ({ type, radiusKm })), [radiusKm]);
  const { feeds, retry } = useFeeds(searches, centre, now, inView);
  const loaded = useMemo(() => placesIn(feeds, from, now), [feeds, from, now]);

  const shown = useMemo(() => {
    const places = applyFilters(loaded, filters, centre);
    const chosen = feeds.filter(({ type }) => filters.types.includes(type));
    return { places, freshness: freshnessOf(chosen, places), capped: chosen.some(({ capped }) => capped) };
  }, [loaded, feeds, filters, centre]);

  return { ...shown, retry };
}
