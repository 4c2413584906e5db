import { describe, expect, jest, test } from "@jest/globals";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { range } from "es-toolkit/math";
import { setTimeout as sleep } from "node:timers/promises";
import { inspect } from "node:util";
import { keep } from "../../functions/src/facilities/kept";
import { readPage } from "../../functions/src/provider/readPage";
import { daily, idsOf, KEY, rowAt, START, startInstance } from "./support";

jest.setTimeout(30_000);

const pharmacies = range(7).map((index) =>
  rowAt(`C${index}`, 10 * index, { ...daily("0900-1800"), dutyName: "A&B <약국>" }),
);
const UNAVAILABLE = { code: "unavailable" };

describe("reading a list", () => {
  test.each([false, true])("pages by the rows really returned (XML only: %s)", async (xmlOnly) => {
    const { find, provider } = await startInstance({ pharmacies });
    provider.control({ mode: "ok", maxRows: 3, xmlOnly });
    const reply = await find("pharmacy");
    expect(reply.map(({ name, hours }) => `${name} ${hours[0].open}`)).toEqual(range(7).map(() => "A&B <약국> 09:00"));
    expect(provider.calls).toHaveLength(4);
  });

  test("decodes however many XML entities a page holds", () => {
    const items = "<item><org>A&amp;B&#40;&#x29;</org></item>".repeat(5000);
    const xml = `<response><header><resultCode>00</resultCode></header><body><items>${items}</items><totalCount>5000</totalCount></body></response>`;
    expect(readPage(200, xml).items.at(-1).org).toBe("A&B()");
  });

  test("takes the key in its percent-encoded form too", async () => {
    const { find } = await startInstance({ pharmacies }, `${encodeURIComponent(KEY)}\n`);
    expect(await find("pharmacy")).toHaveLength(7);
  });

  test("loses only the bad row", async () => {
    const { find } = await startInstance({
      pharmacies: [{ hpid: "bare" }, rowAt("nameless", 0, { dutyName: " " }), rowAt("good", 0)],
    });
    expect(idsOf(await find("pharmacy"))).toEqual(["pharmacy-good"]);
  });

  test("is shared by concurrent requests", async () => {
    const { find, provider } = await startInstance({ pharmacies });
    await Promise.all(range(200).map(() => find("pharmacy")));
    expect(provider.calls.map(({ query }) => query.numOfRows)).toEqual(["1", "5000"]);
  });
});

describe("a failure", () => {
  test.each([
    ...["01", "04", "05", "23"].map((code) => [{ code }, 3]),
    ...["03", "10", "12", "20", "22", "29", "30", "31"].map((code) => [{ code }, 1]),
    [{ form: "gatewayJson", code: "22" }, 1],
    [{ form: "gatewayXml", code: "30" }, 1],
    [{ form: "gatewayXml", code: "04" }, 3],
    ...["unauthorized", "forbidden", "quotaText"].map((form) => [{ form }, 1]),
    ...["serverError", "maintenancePage", "cutShort"].map((form) => [{ form }, 3]),
    [{ mode: "empty" }, 1],
    [{ mode: "partial" }, 4],
    [{ fromPage: 2, maxRows: 4 }, 5],
  ])("%j is an error after %d call(s), with the key in no log or message", async (fault, callCount) => {
    const { find, provider, logs } = await startInstance({ pharmacies });
    provider.control({ mode: "failing", ...fault });
    const error = await find("pharmacy").catch((failure) => failure);
    expect(error).toMatchObject(UNAVAILABLE);
    expect(provider.calls).toHaveLength(callCount);
    expect(logs[0]).toMatchObject({ operation: "pharmacies", code: fault.code ?? expect.any(String) });
    expect(inspect([error, logs], { depth: null })).not.toContain("marker");
  });

  test("to connect is an error", async () => {
    const { find, provider } = await startInstance({ pharmacies });
    await provider.close();
    await expect(find("pharmacy")).rejects.toMatchObject(UNAVAILABLE);
  });

  test("on a later page keeps nothing of the earlier ones", async () => {
    const { find, provider, wait } = await startInstance({ pharmacies });
    provider.control({ mode: "empty", fromPage: 2, maxRows: 4 });
    await expect(find("pharmacy")).rejects.toMatchObject(UNAVAILABLE);
    await expect(find("pharmacy")).rejects.toMatchObject(UNAVAILABLE);
    provider.control({ mode: "ok" });
    wait(1000);
    expect(await find("pharmacy")).toHaveLength(7);
  });

  test("of a refresh serves the previous list under its true date", async () => {
    const { find, provider, wait } = await startInstance({ pharmacies });
    const first = await find("pharmacy");
    expect(Date.parse(first[0].fetchedAt)).toBe(START);
    provider.control({ mode: "empty" });
    wait(14 * millisecondsInDay);
    expect(await find("pharmacy")).toEqual(first);
    provider.control({ mode: "ok" });
    const now = wait(1000);
    expect(Date.parse((await find("pharmacy"))[0].fetchedAt)).toBe(now);
  });

  test("of the whole service is not retried for each of two provinces' 34 hospital lists", async () => {
    const { find, provider } = await startInstance({});
    provider.control({ mode: "failing" });
    await expect(find("hospital", { radiusKm: 10 })).rejects.toMatchObject(UNAVAILABLE);
    await sleep(2000);
    expect(provider.calls.length).toBeLessThan(34);
  });

  test("for a spent quota rests that operation for half an hour, and no other", async () => {
    const { find, provider, wait, logs } = await startInstance({ pharmacies, childClinics: pharmacies });
    provider.control({ mode: "failing", code: "22", operations: ["pharmacies"] });
    for (let minute = 0; minute < 30; minute++, wait(millisecondsInMinute)) {
      await expect(find("pharmacy")).rejects.toMatchObject(UNAVAILABLE);
    }
    expect(provider.calls).toHaveLength(1);
    expect(logs[0]).toMatchObject({ level: "error", code: "22" });
    expect(await find("nightChildClinic")).toHaveLength(7);
    provider.control({ mode: "ok" });
    wait(5 * millisecondsInMinute);
    expect(await find("pharmacy")).toHaveLength(7);
  });
});

describe("a kept list", () => {
  function keptList(patienceMs) {
    const state = { now: 0, loads: [] };
    const load = () => new Promise((resolve, reject) => state.loads.push({ resolve, reject }));
    return { state, list: keep(load, { keepMs: 100, patienceMs }, () => state.now) };
  }

  async function oldList(patienceMs) {
    const { state, list } = keptList(patienceMs);
    const first = list.required();
    state.loads[0].resolve("old");
    await first;
    state.now = 100;
    return { state, list };
  }

  test("is refreshed within the request that finds it old, while others get the previous one", async () => {
    const { state, list } = await oldList(20_000);
    const refreshing = list.required();
    expect(await list.required()).toBe("old");
    state.loads[1].resolve("new");
    expect(await refreshing).toBe("new");
    expect(state.loads).toHaveLength(2);
  });

  test("lets even that request go when the refresh stalls", async () => {
    const { list } = await oldList(1);
    expect(await list.required()).toBe("old");
  });

  test("is tried under 300 times in a day-long outage, which with retries is within the quota", async () => {
    const { state, list } = keptList(20_000);
    for (; state.now < millisecondsInDay; state.now += 5000) {
      const asked = list.optional();
      state.loads.at(-1).reject("down");
      await asked;
    }
    expect(state.loads.length).toBeGreaterThan(280);
    expect(state.loads.length).toBeLessThan(300);
  });
});
