import type { Dispatch } from "@reduxjs/toolkit";
import type { Storage } from "../../services/services";
import type { RootState } from "../reducer";
import { settingsRead, type ReadOutcome } from "../storageStatus";
import { CACHE, CHECKS, FAVOURITES, SETTINGS, USER_COLLECTIONS, type Collection } from "./collections";
import { isFromNewerVersion } from "./keys";

/**
 * Keeps storage equal to the state. `save` always works from the state as it is now, so a deletion wins over
 * an earlier write and a failed write is tried again. `read` and `save` must not overlap.
 */
export function createMirror(storage: Storage, store: { getState: () => RootState; dispatch: Dispatch }) {
  /** What each key is known to hold. A key that could not be read is absent, and so is left alone. */
  const stored = new Map<string, unknown>();
  /** Prefixes to empty, unreadable records included. */
  const wipes = new Set<string>();
  /** The last state saved whole, so that starring a place need not look through all of History. */
  let lastSaved: RootState | null = null;

  async function read(): Promise<ReadOutcome> {
    lastSaved = null;
    const keys = await storage.getAllKeys();
    await restore(SETTINGS, keys);
    store.dispatch(settingsRead());
    const unreadable = [...(await restore(CHECKS, keys)), ...(await restore(FAVOURITES, keys))];
    // Counting a bad cached list as stored gets it removed, since the state does not hold it.
    for (const key of await restore(CACHE, keys)) stored.set(key, null);
    if (unreadable.length > 0) return "partial";
    return keys.some(isFromNewerVersion) ? "newer" : "complete";
  }

  /** Returns the keys that could not be restored. */
  async function restore(collection: Collection, keys: readonly string[]): Promise<string[]> {
    const { prefix, recordsIn } = collection;
    const unread = keys.filter((key) => key.startsWith(prefix) && !stored.has(key));
    const { records, action } = await collection.read(storage, unread);
    if ([...wipes].some((wiped) => prefix.startsWith(wiped))) return [];

    const changedMeanwhile = recordsIn(store.getState());
    store.dispatch(action);
    const restored = recordsIn(store.getState());
    for (const id of Object.keys(records)) stored.set(prefix + id, id in changedMeanwhile ? records[id] : restored[id]);
    return unread.filter((key) => !stored.has(key));
  }

  async function save(): Promise<void> {
    for (const prefix of wipes) await wipe(prefix);
    const state = store.getState();
    const mayDiffer = ({ recordsIn }: Collection) => !lastSaved || recordsIn(lastSaved) !== recordsIn(state);
    // Removals go first: they free room, and must not wait on a write that keeps failing.
    for (const collection of [...USER_COLLECTIONS, CACHE].filter(mayDiffer)) await removeDeleted(collection);
    for (const collection of USER_COLLECTIONS.filter(mayDiffer)) await writeChanged(collection, writeMakingRoom);
    await writeChanged(CACHE, (key, text) => storage.setItem(key, text).catch(() => undefined));
    lastSaved = state;
  }

  async function wipe(prefix: string) {
    lastSaved = null;
    await removeAllUnder(prefix);
    for (const key of stored.keys()) if (key.startsWith(prefix)) stored.delete(key);
    wipes.delete(prefix);
  }

  async function removeDeleted({ prefix, recordsIn }: Collection) {
    const records = recordsIn(store.getState());
    const deleted = [...stored.keys()].filter(
      (key) => key.startsWith(prefix) && !(key.slice(prefix.length) in records),
    );
    await remove(deleted);
    for (const key of deleted) stored.delete(key);
  }

  async function writeChanged({ prefix, recordsIn }: Collection, write: Storage["setItem"]) {
    for (const id of Object.keys(recordsIn(store.getState()))) {
      const record = recordsIn(store.getState())[id];
      if (record === undefined || record === stored.get(prefix + id)) continue;
      await write(prefix + id, JSON.stringify(record));
      stored.set(prefix + id, record);
    }
  }

  /** When the store is full, the facility cache gives way. */
  async function writeMakingRoom(key: string, text: string) {
    try {
      await storage.setItem(key, text);
    } catch {
      await removeAllUnder(CACHE.prefix);
      await storage.setItem(key, text);
    }
  }

  async function removeAllUnder(prefix: string) {
    await remove((await storage.getAllKeys()).filter((key) => key.startsWith(prefix)));
  }

  async function remove(keys: string[]) {
    // AsyncStorage rejects an empty list.
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  return { read, save, wipeOnNextSave: (prefix: string) => wipes.add(prefix) };
}
