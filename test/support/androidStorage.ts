const MB = 1024 * 1024;
const ENTRY_LIMIT = 2 * MB;
const TOTAL_LIMIT = 6 * MB;

/**
 * AsyncStorage with Android's limits: an entry over 2 MB fails when it is read, and a write past 6 MB in all fails.
 * `before(method, key)` runs ahead of every call, and can throw or hang to inject a fault.
 */
export function androidStorage(entries = {}) {
  const disk = new Map(Object.entries(entries));
  const sizeOf = (key) => (disk.has(key) ? Buffer.byteLength(key + disk.get(key)) : 0);
  let used = [...disk.keys()].reduce((sum, key) => sum + sizeOf(key), 0);

  function read(key) {
    if (sizeOf(key) > ENTRY_LIMIT) throw new Error("Row too big to fit into CursorWindow");
    return disk.get(key) ?? null;
  }

  const storage = {
    disk,
    before: (_method, _key) => undefined,
    free: () => TOTAL_LIMIT - used,
    /** What a new process would find. */
    afterRestart: () => androidStorage(Object.fromEntries(disk)),
    async getAllKeys() {
      await storage.before("getAllKeys");
      return [...disk.keys()];
    },
    async getItem(key) {
      await storage.before("getItem", key);
      return read(key);
    },
    async multiGet(keys) {
      await storage.before("multiGet", keys[0]);
      return keys.map((key) => [key, read(key)]);
    },
    async setItem(key, value) {
      await storage.before("setItem", key);
      const growth = Buffer.byteLength(key + value) - sizeOf(key);
      if (growth > storage.free()) throw new Error("database or disk is full");
      used += growth;
      disk.set(key, value);
    },
    async multiRemove(keys) {
      await storage.before("multiRemove", keys[0]);
      if (keys.length === 0) throw new Error("Expected array of keys");
      for (const key of keys) {
        used -= sizeOf(key);
        disk.delete(key);
      }
    },
  };
  return storage;
}
