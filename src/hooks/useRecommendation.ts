import { useEffect, useEffectEvent, useMemo } from "react";
import type { Point } from "../facilities/facility";
import { freshnessOf } from "../facilities/feeds";
import type { Place } from "../facilities/places";
import { recommend, searchesFor, type Need } from "../facilities/recommend";
import { useNearbyPlaces } from "./useNearbyPlaces";

type Options = { need: Need; from: Point; now: Date; inView: boolean; onSettled: (places: Place[]) => void };

export function useRecommendation({ need, from, now, inView, onSettled }: Options) {
  const searches = useMemo(() => searchesFor(need), [need]);
  const { places, feeds, retry } = useNearbyPlaces(searches, from, now, inView);
  const recommendation = useMemo(() => recommend(need, places), [need, places]);
  const { ranked, sections } = recommendation;
  const shown = [...ranked, ...sections.flatMap((section) => section.places)];

  // With nothing in reach to rank, the ERs beyond it are what the person was sent to.
  const main = ranked.length > 0 ? ranked : shown;
  const isSettled = inView && feeds.every(({ status }) => status !== "loading");
  const settledList = isSettled ? main.map(({ facility, distanceM }) => `${facility.id}@${distanceM}`).join() : "";
  const report = useEffectEvent(() => onSettled(main));
  useEffect(() => {
    if (settledList !== "") report();
  }, [settledList]);

  return { ...recommendation, hasPlaces: shown.length > 0, freshness: freshnessOf(feeds, shown), retry };
}
