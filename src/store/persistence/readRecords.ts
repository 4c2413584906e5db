import type { Storage } from "../../services/services";

/** What each key holds. A record that cannot be read, or is not JSON, is `undefined`. */
export async function readRecords(storage: Storage, keys: string[]) {
  // On Android one unreadable entry fails the whole batch.
  const entries = await storage.multiGet(keys).catch(() => readOneByOne(storage, keys));
  return entries.map(([key, text]) => ({ key, record: parseJson(text) }));
}

function readOneByOne(storage: Storage, keys: string[]) {
  return Promise.all(keys.map(async (key) => [key, await storage.getItem(key).catch(() => null)] as const));
}

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? "");
  } catch {
    return undefined;
  }
}
