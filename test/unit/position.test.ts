import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { askAndLocate, locate } from "../../src/store/locate";
import { chooseArea, chooseOwnPosition, selectOrigin } from "../../src/store/origin";
import { everythingErased } from "../../src/store/persistence/requests";
import { settingsChanged } from "../../src/store/settings";
import { createStore } from "../../src/store/store";
import { androidStorage } from "../support/androidStorage";
import { GANGNAM } from "../support/facilities";

const INJE = { name: "강원특별자치도 인제군", lat: 38.06, lng: 128.17 };
const fixAt = (point, accuracyM = 10) => ({ ...point, accuracyM });
const forever = () => new Promise(() => undefined);
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function launch(phone = {}) {
  const requestPermission = jest.fn(async () => "denied");
  const location = {
    permission: async () => "granted",
    requestPermission,
    locate: async () => fixAt(GANGNAM),
    ...phone,
  };
  const links = { openSettings: jest.fn(async () => undefined) };
  const { dispatch, getState } = createStore({
    storage: androidStorage(),
    location,
    links,
    clock: { now: () => new Date() },
  });
  const origin = () => selectOrigin(getState());
  async function after(action, ms = 0) {
    dispatch(action);
    await wait(ms);
    return origin();
  }
  return { location, links, after };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test("only a screen that lists places prompts for permission", async () => {
  const { location, after } = launch({ permission: async () => "undetermined" });
  await after(locate({ quietly: true }));
  expect(location.requestPermission).not.toHaveBeenCalled();
  expect(await after(askAndLocate("arrival"))).toEqual({ status: "needsArea", reason: "denied" });
  expect(location.requestPermission).toHaveBeenCalledTimes(1);
});

test("after a refusal, only a tap opens the system's settings", async () => {
  const { links, after } = launch({ permission: async () => "denied" });
  await after(askAndLocate("arrival"));
  expect(links.openSettings).not.toHaveBeenCalled();
  await after(chooseOwnPosition());
  expect(links.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ["location is off", { locate: () => Promise.reject(new Error("off")) }],
  ["the fix hangs", { locate: forever }],
  ["the permission check hangs", { permission: forever }],
])("an area is asked for within 5 s when %s", async (_, phone) => {
  expect(await launch(phone).after(askAndLocate("arrival"), 5000)).toEqual({
    status: "needsArea",
    reason: "unavailable",
  });
});

test("a fix that comes late is still taken, unless everything was deleted meanwhile", async () => {
  const slow = { locate: () => new Promise((resolve) => setTimeout(resolve, 8000, fixAt(GANGNAM))) };
  expect((await launch(slow).after(askAndLocate("arrival"), 8000)).status).toBe("own");
  const { after } = launch(slow);
  await after(askAndLocate("arrival"));
  expect((await after(everythingErased(), 8000)).status).toBe("locating");
});

test("jitter does not move the origin, and walking does", async () => {
  const { location, after } = launch();
  const north = (degrees) => ({ ...GANGNAM, lat: GANGNAM.lat + degrees });
  await after(locate({ quietly: true }));
  location.locate = async () => fixAt(north(0.0002));
  expect((await after(locate({ quietly: true }))).point).toEqual(GANGNAM);
  location.locate = async () => fixAt(north(0.002), 2000);
  expect(await after(locate({ quietly: true }))).toEqual({ status: "own", point: north(0.002), approximate: true });
});

test("a recent fix outlasts a miss, and an old one does not", async () => {
  const { location, after } = launch();
  await after(locate({ quietly: true }));
  location.locate = forever;
  expect((await after(locate({ quietly: true }), 6 * 60_000)).status).toBe("own");
  expect((await after(locate({ quietly: true }), 5000)).status).toBe("needsArea");
});

test("outside Korea an area is asked for", async () => {
  const { after } = launch({ locate: async () => fixAt({ lat: 40.71, lng: -74 }) });
  expect(await after(askAndLocate("arrival"))).toEqual({ status: "needsArea", reason: "abroad" });
});

test("a chosen area stands until the person asks for their own position", async () => {
  const { after } = launch();
  await after(chooseArea(INJE));
  expect(await after(locate({ quietly: true }))).toEqual({ status: "area", point: INJE });
  expect((await after(chooseOwnPosition())).status).toBe("own");
});

test.each([
  ["denied", "area"],
  ["granted", "own"],
])("at the next launch with permission %s, the origin is the %s", async (permission, status) => {
  const { after } = launch({ permission: async () => permission });
  await after(settingsChanged({ lastRegion: INJE }));
  expect((await after(askAndLocate("arrival"))).status).toBe(status);
});
