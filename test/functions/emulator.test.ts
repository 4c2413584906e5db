import { afterAll, beforeAll, expect, jest, test } from "@jest/globals";
import { fork } from "node:child_process";
import { once } from "node:events";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { callFunction } from "../../dev/servers/callFunction";
import { FACILITY_TYPES, facilitySchema } from "../../src/facilities/facility";

jest.setTimeout(180_000);

const TEXT = { text: "headache zqxmarker" };
const SEARCH = { lat: 37.4987654, lng: 127.0287654, radiusKm: 3, types: FACILITY_TYPES };

let child, exited, backend;
beforeAll(async () => {
  child = fork(require.resolve("./serveBackend.ts"), { execArgv: ["--import=tsx"] });
  exited = once(child, "exit");
  [backend] = await Promise.race([once(child, "message"), exited]);
  if (!backend?.functionsUrl) throw new Error("The emulator did not start. Its output is above.");
});
afterAll(async () => {
  if (child.connected) child.disconnect();
  await exited;
});

async function latest() {
  child.send("report");
  return (await once(child, "message"))[0];
}

const control = (url, settings) => fetch(new URL("/control", url), { method: "POST", body: JSON.stringify(settings) });
const call = (name, data, token) => callFunction(`${backend.functionsUrl}/${name}`, data, token);

/** Leaves out the linked packages, and the file that hands the emulator its secrets. */
function filesIn(folder) {
  return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    if (entry.isDirectory()) return filesIn(join(folder, entry.name));
    return entry.isFile() && entry.name !== ".secret.local"
      ? [[entry.name, readFileSync(join(folder, entry.name), "utf8")]]
      : [];
  });
}

test.each([
  ["suggestSymptoms", TEXT],
  ["facilitiesNear", SEARCH],
])("%s refuses a call with no App Check token", async (name, data) => {
  const { outgoingCalls } = await latest();
  expect(await call(name, data, null)).toMatchObject({ error: { status: "UNAUTHENTICATED" } });
  expect((await latest()).outgoingCalls).toBe(outgoingCalls);
});

test("the text, the position and the key are in no log, file or reply, on success or failure", async () => {
  const replies = [];
  async function expectStatus(status, name, data) {
    replies.push(await call(name, data));
    expect(replies.at(-1).error?.status ?? "OK").toBe(status);
  }

  for (const [type, form] of [
    ["pharmacy", "envelope"],
    ["aed", "gatewayXml"],
    ["nightChildClinic", "serverError"],
  ]) {
    await control(backend.providerUrl, { mode: "failing", form });
    await expectStatus("UNAVAILABLE", "facilitiesNear", { ...SEARCH, types: [type] });
  }
  for (const mode of ["failing", "rateLimited", "refusing", "malformed", "slow"]) {
    await control(backend.modelUrl, { mode });
    await expectStatus("UNAVAILABLE", "suggestSymptoms", TEXT);
  }
  await control(backend.providerUrl, { mode: "ok" });
  await control(backend.modelUrl, { mode: "ok" });
  await expectStatus("INVALID_ARGUMENT", "suggestSymptoms", { text: TEXT.text.repeat(20) });
  await expectStatus("INVALID_ARGUMENT", "facilitiesNear", { ...SEARCH, radiusKm: 99 });
  await expectStatus("OK", "suggestSymptoms", TEXT);
  await expectStatus("OK", "facilitiesNear", SEARCH);
  // Strictly, since the callable protocol turns an undefined field into a null that the app would refuse.
  const facilities = facilitySchema.array().parse(replies.at(-1).result);
  expect(new Set(facilities.map(({ type }) => type))).toEqual(new Set(FACILITY_TYPES));

  await sleep(500);
  const records = [
    ["output", (await latest()).output],
    ["replies", JSON.stringify(replies)],
    ...filesIn(backend.folder),
  ];
  const holding = (marker) => records.filter(([, text]) => text.includes(marker)).map(([name]) => name);
  expect(holding("A provider list failed to load")).toEqual(expect.arrayContaining(["output", "firebase-debug.log"]));
  expect(["zqxmarker", `${SEARCH.lat}`, `${SEARCH.lng}`, backend.providerKey].map(holding)).toEqual([[], [], [], []]);
});
