import type { Facility } from "../facilities/facility";
import { hasExpired, selectPool } from "../store/facilityLists";
import { selectFavourite } from "../store/favourites";
import { useNow } from "./useNow";
import { useAppSelector } from "./useStore";

/** The newest cached copy, or else the one kept with a favourite. */
export function useFacility(facilityId: string | undefined): Facility | undefined {
  const now = useNow();
  return useAppSelector((state) => {
    if (facilityId === undefined) return undefined;
    const cached = selectPool(state).get(facilityId);
    return cached && !hasExpired(cached.asOfMs, now) ? cached.facility : selectFavourite(state, facilityId)?.facility;
  });
}
