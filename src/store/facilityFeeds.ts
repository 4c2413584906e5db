import { NEAREST_PER_TYPE } from "../contracts/facilitiesNear";
import type { Point } from "../facilities/facility";
import type { Feed } from "../facilities/feeds";
import { isWanted, keyOf, requestFor, type Search } from "../facilities/search";
import { hasExpired, selectPool } from "./facilityLists";
import type { RootState } from "./reducer";

type FacilityState = Pick<RootState, "facilityLists" | "facilityRequests">;

/** What there is to show for a search: its own reply when live, and until then whatever any cached list holds. */
export function feedFor(state: FacilityState, search: Search, around: Point, now: Date, online: boolean): Feed {
  const key = keyOf(requestFor(search, around));
  const request = state.facilityRequests[key];
  const busy = Boolean(request?.awaitedAttempt);
  // With no network reported there is no waiting to say so. A reply that comes anyway overrules it.
  const failed = request?.outcome === "failed" || (busy && !online);
  const reply = !failed && request?.outcome === "received" ? state.facilityLists.entities[key] : undefined;
  const live = reply && !hasExpired(Date.parse(reply.asOf), now) ? reply.facilities : undefined;

  const pool = selectPool(state);
  const candidates = live ? live.flatMap(({ id }) => pool.get(id) ?? []) : [...pool.values()];
  const found = candidates.filter(({ facility, asOfMs }) => isWanted(search, facility) && !hasExpired(asOfMs, now));
  return {
    type: search.type,
    status: failed ? "failed" : live ? "live" : "loading",
    busy,
    found,
    capped: live !== undefined && found.length >= NEAREST_PER_TYPE,
  };
}
