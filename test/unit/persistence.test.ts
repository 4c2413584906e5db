import { afterEach, beforeEach, describe, expect, jest, test } from "@jest/globals";
import fc from "fast-check";
import { checkDeleted, checkSaved, checkUpdated, historyCleared, selectChecks } from "../../src/store/checks";
import { everythingErased, readRequested, saveRetried } from "../../src/store/persistence/requests";
import { selectSettings, settingsChanged } from "../../src/store/settings";
import { createStore } from "../../src/store/store";
import { androidStorage } from "../support/androidStorage";
import { checkFor } from "../support/answering";

const sample = checkFor("headache", ["after-blow"], { inputText: "어제 머리를 부딪친 뒤로 점점 더 아파요" });
const check = (id) => ({ ...sample, id });
const keyOf = (id) => `barogil/v1/check/${id}`;
const holding = (...ids) => Object.fromEntries(ids.map((id) => [keyOf(id), JSON.stringify(check(id))]));

const settle = () => jest.advanceTimersByTimeAsync(100);
const forever = () => new Promise(() => undefined);
const launch = (storage) =>
  createStore({ storage, clock: { now: () => new Date("2027-01-11T01:00:00Z"), subscribe: () => () => undefined } });
const idsIn = (store) =>
  selectChecks(store.getState())
    .map(({ id }) => id)
    .sort();
const statusOf = (store) => store.getState().storageStatus;

async function started(storage) {
  const store = launch(storage);
  await settle();
  return store;
}

const idsAfterRestart = async (storage) => idsIn(await started(storage.afterRestart()));

function failing(storage, failingMethod) {
  storage.before = (method) => {
    if (failingMethod.test(method)) throw new Error("I/O error");
  };
  return () => (storage.before = () => undefined);
}

/** Holds up every call of a method until the returned function is called. */
function stalling(storage, stalledMethod) {
  let release;
  const stall = new Promise((resolve) => (release = resolve));
  storage.before = (method) => method === stalledMethod && stall;
  return release;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe("reading", () => {
  test.each([
    ["cut-off JSON", '{"id":"bad","crea'],
    ["the wrong shape", '{"id":"bad"}'],
    ["an entry too large for Android to read", JSON.stringify("x".repeat(2.1 * 1024 * 1024))],
  ])("%s costs only its own record, and is left as it is", async (_fault, text) => {
    const storage = androidStorage({ ...holding("a", "c"), [keyOf("bad")]: text });
    const store = await started(storage);
    store.dispatch(checkSaved(check("d")));
    await settle();

    expect(idsIn(store)).toEqual(["a", "c", "d"]);
    expect(statusOf(store).read).toBe("partial");
    expect(storage.disk.get(keyOf("bad")) === text).toBe(true);
  });

  test.each([/getAllKeys/, /multiGet|getItem/])(
    "a failed %s overwrites nothing, and a retry brings everything back",
    async (method) => {
      const storage = androidStorage({ ...holding("old"), "barogil/v1/setting/unit": '"mi"' });
      const mend = failing(storage, method);
      const store = await started(storage);
      expect(statusOf(store).read).not.toBe("complete");

      store.dispatch(checkSaved(check("new")));
      store.dispatch(settingsChanged({ language: "ko" }));
      await settle();
      mend();
      store.dispatch(readRequested());
      await settle();

      expect(idsIn(store)).toEqual(["new", "old"]);
      expect(selectSettings(store.getState())).toMatchObject({ unit: "mi", language: "ko" });
      expect(statusOf(store).read).toBe("complete");
    },
  );

  test("a slow read is reported, and when it ends, what was done meanwhile wins", async () => {
    const storage = androidStorage({ ...holding("old"), "barogil/v1/setting/language": '"ko"' });
    const release = stalling(storage, "multiGet");
    const store = launch(storage);
    store.dispatch(settingsChanged({ language: "en" }));
    store.dispatch(checkSaved(check("new")));
    await jest.advanceTimersByTimeAsync(6_000);
    expect(statusOf(store)).toMatchObject({ read: "failed", saveFailed: true });

    release();
    await settle();
    const restarted = await started(storage.afterRestart());
    expect(statusOf(store)).toMatchObject({ read: "complete", saveFailed: false });
    expect(idsIn(restarted)).toEqual(["new", "old"]);
    expect(selectSettings(restarted.getState()).language).toBe("en");
  });

  test("a newer version's data is left untouched", async () => {
    const newer = { "barogil/v2/check/a": '{"shape":"new"}', "barogil/v2/setting/language": '"ja"' };
    const storage = androidStorage(newer);
    const store = await started(storage);
    store.dispatch(checkSaved(check("a")));
    store.dispatch(settingsChanged({ language: "en" }));
    store.dispatch(historyCleared());
    await settle();

    expect(statusOf(store).read).toBe("newer");
    expect(Object.fromEntries(storage.disk)).toMatchObject(newer);
  });

  test("2,000 full checks fit beside the cache, load whole, and are not written back", async () => {
    const place = {
      facilityId: "hospital-A1100015",
      name: "연세대학교의과대학 강남세브란스병원",
      type: "hospital",
      distanceM: 1234,
    };
    const full = { ...sample, facilitySnapshot: Array(5).fill(place), lat: 37.4979123, lng: 127.0276123 };
    const ids = Array.from({ length: 2000 }, (_, index) => String(index).padStart(36, "0"));
    const storage = androidStorage(Object.fromEntries(ids.map((id) => [keyOf(id), JSON.stringify({ ...full, id })])));
    storage.before = jest.fn();
    const store = await started(storage);

    expect(idsIn(store)).toEqual(ids);
    expect(storage.free()).toBeGreaterThan(1.5 * 1024 * 1024);
    expect(storage.before).not.toHaveBeenCalledWith("setItem", expect.anything());
  });
});

describe("saving", () => {
  test("a kill at any write leaves each check whole, as it was before or after that change", async () => {
    const id = fc.constantFrom("a", "b", "c", "d");
    const change = fc.oneof(
      id.map((id) => checkSaved(check(id))),
      id.map((id) => checkDeleted(id)),
      fc.tuple(id, fc.string()).map(([id, note]) => checkUpdated({ id, changes: { note } })),
      fc.constant(historyCleared()),
    );
    const survives = fc.asyncProperty(
      fc.array(change, { maxLength: 8 }),
      fc.nat(8),
      async (changes, writesBeforeKill) => {
        const storage = androidStorage(holding("a", "b"));
        const store = await started(storage);
        let writes = 0;
        storage.before = (method) => /setItem|multiRemove/.test(method) && ++writes > writesBeforeKill && forever();
        let lastSaved = store.getState().checks.entities;
        for (const action of changes) {
          store.dispatch(action);
          await settle();
          if (writes <= writesBeforeKill) lastSaved = store.getState().checks.entities;
        }
        expect((await started(storage.afterRestart())).getState().checks.entities).toEqual(lastSaved);
      },
    );
    await fc.assert(survives, { seed: 119, numRuns: 60 });
  });

  test("a full store is shown, loses nothing, and the check is saved once there is room", async () => {
    const storage = androidStorage(holding("old"));
    await storage.setItem("filler", "x".repeat(storage.free() - 100));
    const store = await started(storage);
    store.dispatch(checkSaved(check("new")));
    await settle();
    expect(statusOf(store).saveFailed).toBe(true);
    expect(idsIn(store)).toEqual(["new", "old"]);

    await storage.multiRemove(["filler"]);
    store.dispatch(saveRetried());
    await settle();
    expect(statusOf(store).saveFailed).toBe(false);
    expect(await idsAfterRestart(storage)).toEqual(["new", "old"]);
  });

  test("in a full store the facility cache gives way to History", async () => {
    const storage = androidStorage();
    const store = await started(storage);
    await storage.setItem("barogil/v1/cache/list", "x".repeat(storage.free() - 100));
    store.dispatch(checkSaved(check("new")));
    await settle();

    expect(statusOf(store).saveFailed).toBe(false);
    expect([...storage.disk.keys()]).toEqual([keyOf("new")]);
  });
});

describe("deleting", () => {
  const deletions = [
    ["one check", checkDeleted("a")],
    ["History", historyCleared()],
    ["everything", everythingErased()],
  ];

  test.each(deletions)("%s is permanent with a write in flight", async (_what, deletion) => {
    const storage = androidStorage();
    const store = await started(storage);
    const release = stalling(storage, "setItem");
    store.dispatch(checkSaved(check("a")));
    await settle();
    store.dispatch(deletion);
    store.dispatch(checkUpdated({ id: "a", changes: { note: "late" } }));
    release();
    await settle();
    expect([...storage.disk.keys()]).toEqual([]);
  });

  test.each(deletions.slice(1))(
    "%s is permanent with a read in flight, and takes unreadable records too",
    async (_what, deletion) => {
      const storage = androidStorage({ ...holding("a"), [keyOf("bad")]: "{" });
      const release = stalling(storage, "multiGet");
      const store = launch(storage);
      await settle();
      store.dispatch(deletion);
      store.dispatch(checkSaved(check("afterwards")));
      release();
      await settle();

      expect(idsIn(store)).toEqual(["afterwards"]);
      expect([...storage.disk.keys()]).toEqual([keyOf("afterwards")]);
    },
  );

  test.each(deletions)("%s is shown as failed if it fails, and is tried again", async (_what, deletion) => {
    const storage = androidStorage(holding("a"));
    const store = await started(storage);
    const mend = failing(storage, /multiRemove/);
    store.dispatch(deletion);
    await settle();
    expect(statusOf(store).saveFailed).toBe(true);

    mend();
    store.dispatch(saveRetried());
    await settle();
    expect(await idsAfterRestart(storage)).toEqual([]);
  });

  test("clearing History ends the notice about its unreadable records", async () => {
    const store = await started(androidStorage({ [keyOf("bad")]: "{" }));
    store.dispatch(historyCleared());
    await settle();
    expect(statusOf(store).read).toBe("complete");
  });
});
