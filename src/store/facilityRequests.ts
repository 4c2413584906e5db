import { createSlice, freeze, nanoid, type PayloadAction } from "@reduxjs/toolkit";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import pTimeout from "p-timeout";
import { FACILITIES_DEADLINE_MS, facilitiesReplySchema, type FacilitiesRequest } from "../contracts/facilitiesNear";
import { keyOf } from "../facilities/search";
import { ageMs, expiredListsDropped, futureListsDropped, listReceived } from "./facilityLists";
import type { AppThunk } from "./store";

/** The function reads bed counts this often. Everything else changes daily at most. */
const BEDS_REFRESH_MS = minutesToMilliseconds(2);
const LIST_REFRESH_MS = minutesToMilliseconds(60);

/** `outcome` is the last finished attempt's, and stands while the next is awaited, so the screen does not flicker. */
type RequestState = { awaitedAttempt: string | null; outcome: "none" | "received" | "failed" };

export const facilityRequestsSlice = createSlice({
  name: "facilityRequests",
  initialState: {} as Record<string, RequestState>,
  reducers: {
    requestSent(requests, { payload: { key, attempt } }: PayloadAction<{ key: string; attempt: string }>) {
      requests[key] = { awaitedAttempt: attempt, outcome: requests[key]?.outcome ?? "none" };
    },
    requestFailed(requests, { payload: key }: PayloadAction<string>) {
      requests[key] = { awaitedAttempt: null, outcome: "failed" };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(listReceived, (requests, { payload }) => {
      requests[payload.id] = { awaitedAttempt: null, outcome: "received" };
    }),
});

const { requestSent, requestFailed } = facilityRequestsSlice.actions;

/** Always asks, whatever the phone believes about its network. */
export function loadFacilities(request: FacilitiesRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backend, clock }) => {
    const key = keyOf(request);
    const attempt = nanoid();
    const asOf = clock.now().toISOString();
    dispatch(expiredListsDropped(asOf));
    dispatch(requestSent({ key, attempt }));

    const facilities = await pTimeout(backend.facilitiesNear(request), { milliseconds: FACILITIES_DEADLINE_MS })
      // Frozen at the top, so that Immer does not walk through every row.
      .then((reply) => freeze(facilitiesReplySchema.parse(reply)))
      .catch(() => null);

    // No longer awaited after a newer attempt, or after "Delete all local data".
    if (getState().facilityRequests[key]?.awaitedAttempt !== attempt) return;
    if (facilities) dispatch(futureListsDropped(clock.now().toISOString()));
    dispatch(facilities ? listReceived({ id: key, asOf, facilities }) : requestFailed(key));
  };
}

/** Asks again unless a reply is on its way or a fresh one is at hand. */
export function refreshFacilities(request: FacilitiesRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const key = keyOf(request);
    const state = getState().facilityRequests[key];
    const list = getState().facilityLists.entities[key];
    const freshForMs = request.types.includes("er") ? BEDS_REFRESH_MS : LIST_REFRESH_MS;
    const isFresh = state?.outcome === "received" && list && ageMs(Date.parse(list.asOf), clock.now()) < freshForMs;
    if (!isFresh && !state?.awaitedAttempt) await dispatch(loadFacilities(request));
  };
}
