import { expect, test } from "@jest/globals";
import { mapValues } from "es-toolkit";
import { readdirSync, readFileSync } from "node:fs";
import { CACHE, USER_COLLECTIONS } from "../../src/store/persistence/collections";
import { createStore } from "../../src/store/store";
import { androidStorage } from "../support/androidStorage";

const FOLDER = `${__dirname}/stored`;

test.each(readdirSync(FOLDER))("the frozen sample %s opens whole", async (file) => {
  const sample = JSON.parse(readFileSync(`${FOLDER}/${file}`, "utf8"));
  const storage = androidStorage(mapValues(sample, (record) => JSON.stringify(record)));
  const store = createStore({ storage, clock: { now: () => new Date("2027-01-11T02:00:00Z") } });
  await new Promise((resolve) => store.subscribe(() => store.getState().storageStatus.read !== "reading" && resolve()));

  const opened = [...USER_COLLECTIONS, CACHE].flatMap(({ prefix, recordsIn }) =>
    Object.entries(recordsIn(store.getState())).map(([id, record]) => [prefix + id, record]),
  );
  expect(Object.fromEntries(opened)).toEqual(sample);
});
