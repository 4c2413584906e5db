import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { LANGUAGES } from "../catalog/localized";
import { MAP_APPS } from "../facilities/directions";
import { pointSchema } from "../facilities/facility";

/** Raise this when the disclaimer's meaning changes, and everyone is asked again. */
export const DISCLAIMER_VERSION = 1;

export const settingsSchema = z.object({
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  unit: z.enum(["km", "mi"]),
  disclaimerVersionAccepted: z.int(),
  lastRegion: pointSchema.extend({ name: z.string() }).nullable(),
  directionsApp: z.enum(MAP_APPS).nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

const DEFAULTS: Settings = {
  language: null,
  unit: "km",
  disclaimerVersionAccepted: 0,
  lastRegion: null,
  directionsApp: null,
};

/** Holds only what the user chose, so a default is never saved over a choice that could not be read. */
export const settingsSlice = createSlice({
  name: "settings",
  initialState: {} as Partial<Settings>,
  reducers: {
    settingsLoaded: (chosen, { payload }: PayloadAction<Partial<Settings>[]>) => Object.assign({}, ...payload, chosen),
    settingsChanged: (chosen, { payload }: PayloadAction<Partial<Settings>>) => ({ ...chosen, ...payload }),
  },
  selectors: {
    selectSettings: createSelector([(chosen: Partial<Settings>) => chosen], (chosen): Settings => ({
      ...DEFAULTS,
      ...chosen,
    })),
  },
});

export const { settingsLoaded, settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
