import { afterEach, beforeEach, describe, expect, jest, test } from "@jest/globals";
import { freshnessOf } from "../../src/facilities/feeds";
import { requestFor } from "../../src/facilities/search";
import { feedFor } from "../../src/store/facilityFeeds";
import { MAX_CACHE_BYTES } from "../../src/store/facilityLists";
import { loadFacilities, refreshFacilities } from "../../src/store/facilityRequests";
import { favouriteAdded, selectFavourite } from "../../src/store/favourites";
import { everythingErased } from "../../src/store/persistence/requests";
import { createStore } from "../../src/store/store";
import { androidStorage } from "../support/androidStorage";
import { facilityAt, GANGNAM, korea } from "../support/facilities";

const NOON = korea("2027-01-08 12:00");
const MINUTE = 60_000;
const ERS = { type: "er", radiusKm: 3 };
const PHARMACIES = { type: "pharmacy", radiusKm: 3 };
const er = (erBedsAvailable, fields = {}) => facilityAt(1, { id: "er-1", type: "er", erBedsAvailable, ...fields });
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** An app whose backend answers each call only when the test says so. */
function launch(storage = androidStorage()) {
  const calls = [];
  const facilitiesNear = (request) => new Promise((resolve, reject) => calls.push({ request, resolve, reject }));
  const store = createStore({ storage, backend: { facilitiesNear }, clock: { now: () => new Date() } });
  const ask = (search) => store.dispatch(loadFacilities(requestFor(search, GANGNAM)));
  const feed = (search, online = true) => feedFor(store.getState(), search, GANGNAM, new Date(), online);
  const found = (search) => feed(search).found.map(({ facility }) => facility);
  async function load(search, reply) {
    ask(search);
    calls.at(-1).resolve(reply);
    await wait();
  }
  return { store, storage, calls, ask, load, feed, found };
}

beforeEach(() => void jest.useFakeTimers({ now: NOON }));
afterEach(() => void jest.useRealTimers());

describe("a request", () => {
  test("carries one type and a position rounded to three decimals", () => {
    const { ask, calls } = launch();
    ask(ERS);
    expect(calls[0].request).toEqual({ lat: 37.498, lng: 127.028, radiusKm: 3, types: ["er"] });
  });

  test.each([
    ["is refused", (call) => call.reject(new Error("unavailable"))],
    ["meets a login page", (call) => call.resolve("<html>")],
    ["brings only nonsense rows", (call) => call.resolve([{ id: 1 }])],
    ["is not answered in 15 s", () => undefined],
  ])("that %s is a failure, never an empty list", async (_, answer) => {
    const { ask, calls, feed } = launch();
    ask(ERS);
    answer(calls[0]);
    await wait(15_000);
    expect(freshnessOf([feed(ERS)], [])).toEqual({ kind: "unavailable", retrying: false });
  });

  test("made after the clock was set back replaces the older list", async () => {
    const { load, found } = launch();
    await load(ERS, [er(5)]);
    jest.setSystemTime(korea("2027-01-08 10:00"));
    await load(ERS, [er(0)]);
    expect(found(ERS)).toEqual([er(0)]);
  });

  test("leaves storage at the first launch after 24 hours", async () => {
    const { load, storage } = launch();
    await load(ERS, [er(5)]);
    expect(storage.disk.size).toBe(1);
    jest.setSystemTime(korea("2027-01-09 12:01"));
    launch(storage);
    await wait(100);
    expect(storage.disk.size).toBe(0);
  });

  test("that is slow holds up no other, and is named when it fails", async () => {
    const { ask, load, feed } = launch();
    ask(PHARMACIES);
    await load(ERS, [er(1)]);
    expect([feed(ERS).status, feed(PHARMACIES).status]).toEqual(["live", "loading"]);
    await wait(15_000);
    expect(freshnessOf([feed(ERS), feed(PHARMACIES)], feed(ERS).found)).toMatchObject({ missing: ["pharmacy"] });
  });

  test("that is answered overrules a phone that claims to be offline", async () => {
    const { ask, calls, feed } = launch();
    ask(ERS);
    expect(feed(ERS, false).status).toBe("failed");
    calls[0].resolve([er(1)]);
    await wait();
    expect(feed(ERS, false).status).toBe("live");
  });
});

describe("a late reply", () => {
  test.each([3, 10])("never replaces a newer one for %d km", async (radiusKm) => {
    const { ask, load, calls, found } = launch();
    ask(ERS);
    await wait(1000);
    await load({ type: "er", radiusKm }, [er(0)]);
    calls[0].resolve([er(9)]);
    await wait();
    expect(found(ERS)).toEqual([er(0)]);
  });

  test("never lands after everything was deleted", async () => {
    const { store, storage, ask, calls, found } = launch();
    ask(ERS);
    store.dispatch(everythingErased());
    calls[0].resolve([er(9)]);
    await wait(100);
    expect([found(ERS), storage.disk.size]).toEqual([[], 0]);
  });
});

test("a refresh asks again for beds after two minutes, and leaves the other types alone", async () => {
  const { store, load, calls } = launch();
  const refresh = () =>
    [ERS, PHARMACIES].map((search) => store.dispatch(refreshFacilities(requestFor(search, GANGNAM))));
  await load(ERS, [er(1)]);
  await load(PHARMACIES, []);
  for (const ms of [MINUTE, MINUTE, 0]) {
    await wait(ms);
    refresh();
  }
  expect(calls.slice(2).map(({ request }) => request.types)).toEqual([["er"]]);
});

describe("the cache", () => {
  test("serves any search after a restart, under its date, for 24 hours", async () => {
    const first = launch();
    await first.load({ type: "er", radiusKm: 10 }, [er(4)]);
    const { load, feed, found, storage } = launch(first.storage.afterRestart());
    await wait(24 * 60 * MINUTE);
    await load(ERS, "nonsense");
    expect(freshnessOf([feed(ERS)], feed(ERS).found)).toMatchObject({ kind: "cached", asOfMs: NOON.getTime() });
    await wait(MINUTE);
    expect(found(ERS)).toEqual([]);
    await load(ERS, "nonsense");
    expect(storage.disk.size).toBe(0);
  });

  test("adds nothing to a live list", async () => {
    const { load, found } = launch();
    await load({ type: "er", radiusKm: 10 }, [er(4)]);
    await load(ERS, []);
    expect(found(ERS)).toEqual([]);
  });

  test("remembers departments that a later reply left out", async () => {
    const { load, found } = launch();
    const clinic = (departments) => facilityAt(1, { id: "hospital-1", type: "hospital", departments });
    await load({ type: "hospital", radiusKm: 10 }, [clinic(["ent"])]);
    await load({ type: "hospital", radiusKm: 3 }, [clinic([])]);
    expect(found({ type: "hospital", radiusKm: 10, departments: ["ent"] })).toEqual([clinic(["ent"])]);
  });

  test("stays within its bound by letting the oldest lists go", async () => {
    const { load, found, storage } = launch();
    for (let radiusKm = 1; radiusKm <= 10; radiusKm++) {
      const list = Array.from({ length: 200 }, (_, n) => facilityAt(1, { id: `${radiusKm}-${n}`, type: "aed" }));
      await load({ type: "aed", radiusKm }, list);
      await wait(1000);
    }
    const ids = found({ type: "aed", radiusKm: 0.5 }).map(({ id }) => id);
    expect(Buffer.byteLength([...storage.disk.values()].join(""))).toBeLessThanOrEqual(MAX_CACHE_BYTES);
    expect([ids.includes("1-0"), ids.includes("5-0"), ids.includes("10-0")]).toEqual([false, true, true]);
  });
});

test("a favourite takes up newer details, and never keeps a bed count", async () => {
  const { store, load } = launch();
  const kept = () => selectFavourite(store.getState(), "er-1").facility;
  store.dispatch(favouriteAdded({ facility: er(5, { erBedsTotal: 20 }), addedAt: NOON.toISOString() }));
  expect(kept()).toEqual(er(null));
  const moved = { phone: "02-555-0199", fetchedAt: "2027-01-08T00:00:00Z" };
  await load(ERS, [er(3, moved)]);
  await load(ERS, [er(3)]);
  expect(kept()).toEqual(er(null, moved));
});
