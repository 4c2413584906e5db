import { freeze, type UnknownAction } from "@reduxjs/toolkit";
import { chunk } from "es-toolkit/array";
import type { z } from "zod";
import type { Storage } from "../../services/services";
import { checkSchema } from "../../triage/check";
import { checksLoaded } from "../checks";
import { cachedListSchema, facilityListsLoaded } from "../facilityLists";
import { favouriteSchema, favouritesLoaded } from "../favourites";
import type { RootState } from "../reducer";
import { settingsLoaded, settingsSchema } from "../settings";
import { prefixOf } from "./keys";
import { readRecords } from "./readRecords";

/** Records are read and checked this many at a time, so a tap gets its turn while a long History loads. */
const KEYS_PER_READ = 100;

/** Records by id. */
type Records = Record<string, unknown>;

export type Collection = {
  prefix: string;
  recordsIn: (state: RootState) => Records;
  /** The valid records under these keys, as stored, and the action that puts them into the state. */
  read: (storage: Storage, keys: string[]) => Promise<{ records: Records; action: UnknownAction }>;
};

function collection<Value>(
  name: string,
  recordsIn: Collection["recordsIn"],
  parse: (value: unknown, id: string) => z.ZodSafeParseResult<Value>,
  loaded: (values: Value[]) => UnknownAction,
): Collection {
  const prefix = prefixOf(name);
  return {
    prefix,
    recordsIn,
    async read(storage, keys) {
      const records: Records = {};
      const values: Value[] = [];
      for (const batch of chunk(keys, KEYS_PER_READ)) {
        for (const { key, record } of await readRecords(storage, batch)) {
          const id = key.slice(prefix.length);
          const parsed = parse(record, id);
          if (record === undefined || !parsed.success) continue;
          records[id] = record;
          // Immer walks all through a new value unless its top is frozen.
          values.push(freeze(parsed.data));
        }
      }
      return { records, action: loaded(values) };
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
