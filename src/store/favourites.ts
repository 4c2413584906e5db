import { createEntityAdapter, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { omit } from "es-toolkit/object";
import { z } from "zod";
import { FACILITY_TYPES, facilitySchema, type Facility } from "../facilities/facility";
import { listReceived } from "./facilityLists";

export const favouriteSchema = z.object({
  facilityId: z.string(),
  name: z.string(),
  type: z.enum(FACILITY_TYPES),
  addedAt: z.iso.datetime(),
  /** Dated by its `fetchedAt`, and kept so that the favourite works after the cache expires. */
  facility: facilitySchema,
});
type Favourite = z.infer<typeof favouriteSchema>;

/** Beds and notices are left out: weeks later they would only mislead. */
function favouriteOf(facility: Facility, addedAt: string): Favourite {
  const lasting = omit(facility, ["erBedsTotal", "childBedsAvailable", "childBedsTotal", "notices"]);
  const { id: facilityId, name, type } = facility;
  return { facilityId, name, type, addedAt, facility: { ...lasting, erBedsAvailable: null, statusUpdatedAt: null } };
}

const adapter = createEntityAdapter({
  selectId: (favourite: Favourite) => favourite.facilityId,
  sortComparer: (a, b) => Date.parse(b.addedAt) - Date.parse(a.addedAt),
});

export const favouritesSlice = createSlice({
  name: "favourites",
  initialState: adapter.getInitialState(),
  reducers: {
    favouritesLoaded: adapter.addMany,
    favouriteAdded(favourites, { payload }: PayloadAction<Pick<Favourite, "facility" | "addedAt">>) {
      adapter.setOne(favourites, favouriteOf(payload.facility, payload.addedAt));
    },
    favouriteRemoved: adapter.removeOne,
  },
  extraReducers: (builder) =>
    builder.addCase(listReceived, (favourites, { payload }) => {
      for (const facility of payload.facilities) {
        const kept = favourites.entities[facility.id];
        if (kept && Date.parse(facility.fetchedAt) > Date.parse(kept.facility.fetchedAt)) {
          adapter.setOne(favourites, favouriteOf(facility, kept.addedAt));
        }
      }
    }),
});

export const { favouritesLoaded, favouriteAdded, favouriteRemoved } = favouritesSlice.actions;
export const { selectAll: selectFavourites, selectById: selectFavourite } = adapter.getSelectors(
  favouritesSlice.selectSlice,
);
