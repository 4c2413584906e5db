import { createEntityAdapter, createSlice } from "@reduxjs/toolkit";
import { z } from "zod";
import { FACILITY_TYPES, facilitySchema } from "../facilities/facility";

export const favouriteSchema = z.object({
  facilityId: z.string(),
  name: z.string(),
  type: z.enum(FACILITY_TYPES),
  addedAt: z.iso.datetime(),
  facility: facilitySchema,
});
export type Favourite = z.infer<typeof favouriteSchema>;

const adapter = createEntityAdapter({ selectId: (favourite: Favourite) => favourite.facilityId });

export const favouritesSlice = createSlice({
  name: "favourites",
  initialState: adapter.getInitialState(),
  reducers: { favouritesLoaded: adapter.addMany },
});

export const { favouritesLoaded } = favouritesSlice.actions;
