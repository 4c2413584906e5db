import type { UnknownAction } from "@reduxjs/toolkit";
import type { z } from "zod";
import { checkSchema } from "../../triage/check";
import { checksLoaded } from "../checks";
import { cachedListSchema, facilityListsLoaded } from "../facilityLists";
import { favouriteSchema, favouritesLoaded } from "../favourites";
import type { RootState } from "../reducer";
import { settingsLoaded, settingsSchema } from "../settings";
import { prefixOf } from "./keys";

/** Records by id. */
export type Records = Record<string, unknown>;

export type Collection = {
  prefix: string;
  recordsIn: (state: RootState) => Records;
  /** The action that puts stored records into the state, and the ids of those that were valid. */
  restore: (stored: Records) => { action: UnknownAction; ids: string[] };
};

function collection<Value>(
  name: string,
  recordsIn: Collection["recordsIn"],
  parse: (value: unknown, id: string) => z.ZodSafeParseResult<Value>,
  loaded: (values: Value[]) => UnknownAction,
): Collection {
  return {
    prefix: prefixOf(name),
    recordsIn,
    restore(stored) {
      const valid = Object.entries(stored).flatMap(([id, value]) => {
        const parsed = parse(value, id);
        return value !== undefined && parsed.success ? [{ id, value: parsed.data }] : [];
      });
      return { action: loaded(valid.map(({ value }) => value)), ids: valid.map(({ id }) => id) };
    },
  };
}

export const SETTINGS = collection(
  "setting",
  (state) => state.settings,
  (value, name) =>
    settingsSchema
      .partial()
      .strict()
      .safeParse({ [name]: value }),
  settingsLoaded,
);
export const CHECKS = collection(
  "check",
  (state) => state.checks.entities,
  (value) => checkSchema.safeParse(value),
  checksLoaded,
);
export const FAVOURITES = collection(
  "favourite",
  (state) => state.favourites.entities,
  (value) => favouriteSchema.safeParse(value),
  favouritesLoaded,
);
export const CACHE = collection(
  "cache",
  (state) => state.facilityLists.entities,
  (value) => cachedListSchema.safeParse(value),
  facilityListsLoaded,
);

/** What the user made. Unlike the cache, none of it may be lost without saying so. */
export const USER_COLLECTIONS = [SETTINGS, CHECKS, FAVOURITES];
