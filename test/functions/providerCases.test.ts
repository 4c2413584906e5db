import { beforeAll, describe, expect, test } from "@jest/globals";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { inspect, jsonLines } from "./support";

const lines = readFileSync(join(__dirname, "provider-cases.jsonl"), "utf8");
const REPORT_OFFSET = `--import=data:text/javascript,process.on("exit",()=>console.error("offset="+new Date("2027-01-11").getTimezoneOffset()))`;

// Jest cannot change its own time zone, so each zone gets a process.
describe.each([
  ["Asia/Seoul", -540],
  ["America/New_York", 300],
  ["UTC", 0],
])("in %s", (zone, offset) => {
  let run;
  beforeAll(() => {
    run = inspect("facility", lines, { zone, preload: [REPORT_OFFSET] });
  });

  test("the zone is really in force", () => {
    expect(run.stderr).toContain(`offset=${offset}\n`);
  });

  test.each(jsonLines(lines).map((line, index) => ({ ...line, index })))("$why", ({ index, expect: expected }) => {
    const { facility, state } = jsonLines(run.stdout)[index];
    expect({ ...facility, state, dropped: facility === null }).toMatchObject({ dropped: false, ...expected });
  });
});
