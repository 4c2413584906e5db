import { useEffect, useMemo, useRef } from "react";
import type { Point } from "../facilities/facility";
import { keyOf, requestFor, type Search } from "../facilities/search";
import { feedFor } from "../store/facilityFeeds";
import { loadFacilities, refreshFacilities } from "../store/facilityRequests";
import { useServices } from "./useServices";
import { useSignal } from "./useSignal";
import { useAppDispatch, useAppSelector } from "./useStore";

/** Runs the searches and keeps them fresh while in view. `searches` must keep its identity between renders. */
export function useFeeds(searches: Search[], { lat, lng }: Point, now: Date, inView: boolean) {
  const dispatch = useAppDispatch();
  const online = useSignal(useServices().online);
  // A covered screen stops following the store, so the Map does not redraw for each reply to a Result.
  const isUnchanged = (a: unknown, b: unknown) => !inView || a === b;
  const facilityLists = useAppSelector((state) => state.facilityLists, isUnchanged);
  const facilityRequests = useAppSelector((state) => state.facilityRequests, isUnchanged);
  const requests = useMemo(() => searches.map((search) => requestFor(search, { lat, lng })), [searches, lat, lng]);
  const asked = useRef({ online, keys: [] as string[] });

  // `now` is listed so that each minute, and each return to the app, refreshes what has gone stale or failed.
  useEffect(() => {
    if (!inView) return;
    for (const request of requests) {
      const isRepeat = asked.current.online === online && asked.current.keys.includes(keyOf(request));
      void dispatch(isRepeat ? refreshFacilities(request) : loadFacilities(request));
    }
    asked.current = { online, keys: requests.map(keyOf) };
  }, [requests, inView, online, now, dispatch]);

  const feeds = useMemo(
    () => searches.map((search) => feedFor({ facilityLists, facilityRequests }, search, { lat, lng }, now, online)),
    [facilityLists, facilityRequests, searches, lat, lng, now, online],
  );

  function retry() {
    const failed = requests.filter((_, index) => feeds[index]?.status === "failed");
    for (const request of failed) void dispatch(loadFacilities(request));
  }

  return { feeds, retry };
}
