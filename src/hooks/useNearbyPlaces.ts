import { useMemo } from "react";
import type { Point } from "../facilities/facility";
import { placesIn } from "../facilities/feeds";
import { FAR_ERS, needsFarErs } from "../facilities/recommend";
import type { Search } from "../facilities/search";
import { useFeeds } from "./useFeeds";

const FAR_SEARCHES = [FAR_ERS];
const NO_SEARCHES: Search[] = [];

/** What the searches find, nearest first. A search for ERs that finds none open goes on to 100 km. */
export function useNearbyPlaces(searches: Search[], from: Point, now: Date, inView: boolean) {
  const near = useFeeds(searches, from, now, inView);
  const nearPlaces = useMemo(() => placesIn(near.feeds, from, now), [near.feeds, from, now]);
  const widens = near.feeds.every(({ status }) => status === "live") && needsFarErs(searches, nearPlaces);
  const far = useFeeds(widens ? FAR_SEARCHES : NO_SEARCHES, from, now, inView);
  return widens ? { ...far, places: placesIn(far.feeds, from, now) } : { ...near, places: nearPlaces };
}
