import { afterEach } from "@jest/globals";
import { spawnSync } from "node:child_process";
import { join } from "node:path";
import { startProvider } from "../../dev/servers/provider";
import { hoursFields } from "../../dev/servers/provider/dataset";
import { everyDay } from "../../dev/servers/provider/samples/timetables";
import { createFacilitiesNear } from "../../functions/src/facilities/handler";
import { DUTY_DAYS } from "../../functions/src/rows/hours";
import { METRES_PER_DEGREE } from "../../src/facilities/distance";

export const CITY_HALL = { lat: 37.566, lng: 126.978 };
export const KEY = "marker+key/0==";
export const START = Date.parse("2027-01-11T01:00:00Z");

/** A clinic's, pharmacy's or ER's row, that far north of City Hall. */
export function rowAt(hpid, northM, fields = {}) {
  return {
    hpid,
    dutyName: `예시 ${hpid}`,
    dutyAddr: "서울특별시 중구 예시로 1",
    dutyDiv: "C",
    dutyEmcls: "G006",
    wgs84Lat: `${CITY_HALL.lat + northM / METRES_PER_DEGREE}`,
    wgs84Lon: `${CITY_HALL.lng}`,
    ...fields,
  };
}

export const daily = (span) => hoursFields(DUTY_DAYS, everyDay(span));
export const idsOf = (facilities) => facilities.map(({ id }) => id);

export function recordingLogger() {
  const lines = [];
  const record = (level) => (event, codes) => lines.push({ level, event, ...codes });
  return { lines, warn: record("warn"), error: record("error") };
}

const running = [];
afterEach(() => Promise.all(running.splice(0).map(({ close }) => close())));

export async function closedAfterTest(starting) {
  running.push(await starting);
  return starting;
}

/** The real handler on a clock that the test moves, reading `lists` (or the samples) from the stand-in provider. */
export async function startInstance(lists, key = KEY) {
  const data = lists && Object.fromEntries(Object.keys(lists).map((operation) => [operation, () => lists[operation]]));
  const provider = await closedAfterTest(startProvider({ data, key: KEY }));
  const logger = recordingLogger();
  let now = lists ? START : Date.now();
  const facilitiesNear = createFacilitiesNear({ url: provider.url, key, logger, now: () => now });
  return {
    provider,
    logs: logger.lines,
    facilitiesNear,
    find: (type, request = {}) => facilitiesNear({ ...CITY_HALL, radiusKm: 1, types: [type], ...request }),
    wait: (ms) => (now += ms),
  };
}

export function inspect(verb, input = "", { zone = "UTC", preload = [] } = {}) {
  const args = ["--import=tsx", ...preload, "dev/tools/inspect.ts", verb];
  const env = { ...process.env, TZ: zone };
  return spawnSync(process.execPath, args, {
    cwd: join(__dirname, "../.."),
    env,
    input,
    encoding: "utf8",
    maxBuffer: 2 ** 28,
  });
}

export const jsonLines = (text) =>
  text
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
