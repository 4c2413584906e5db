import { chunk } from "es-toolkit/array";
import type { Storage } from "../../services/services";
import type { Records } from "./collections";

const KEYS_PER_READ = 200;

/** The records under a prefix. One that cannot be read, or is not JSON, is there as `undefined`. */
export async function readRecords(storage: Storage, allKeys: readonly string[], prefix: string): Promise<Records> {
  const records: Records = {};
  for (const keys of chunk(
    allKeys.filter((key) => key.startsWith(prefix)),
    KEYS_PER_READ,
  )) {
    // On Android one unreadable entry fails the whole batch.
    const entries = await storage.multiGet(keys).catch(() => readOneByOne(storage, keys));
    for (const [key, text] of entries) records[key.slice(prefix.length)] = parseJson(text);
  }
  return records;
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
