import { createEntityAdapter, createSlice } from "@reduxjs/toolkit";
import { z } from "zod";
import { facilitySchema } from "../facilities/facility";

export const cachedListSchema = z.object({
  id: z.string(),
  receivedAt: z.iso.datetime(),
  facilities: z.array(facilitySchema),
});
export type CachedList = z.infer<typeof cachedListSchema>;

const adapter = createEntityAdapter<CachedList>();

export const facilityListsSlice = createSlice({
  name: "facilityLists",
  initialState: adapter.getInitialState(),
  reducers: { facilityListsLoaded: adapter.addMany },
});

export const { facilityListsLoaded } = facilityListsSlice.actions;
