import { describe, expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { holidayCautionFor } from "../../src/facilities/holidays";
import { openStateAt } from "../../src/facilities/hours";
import { hoursStatusAt } from "../../src/facilities/hoursStatus";
import { daily, korea } from "../support/facilities";

const fridayNight = [{ day: 5, open: "22:00", close: "02:00" }];
const weekdays = daily("09:00", "21:00").filter(({ day }) => day <= 5);

describe("open now", () => {
  test.each([
    ["a span belongs to the day it starts", fridayNight, "2027-01-09 01:00", "open"],
    ["and not to that day's small hours", fridayNight, "2027-01-08 01:00", "closed"],
    ["the opening minute is open", weekdays, "2027-01-08 09:00", "open"],
    ["the closing minute is closed", weekdays, "2027-01-08 21:00", "closed"],
    ["23:59 is the end of the day", daily("09:00", "23:59"), "2027-01-08 23:59:30", "open"],
    ["a holiday ignores its weekday's hours", weekdays, "2027-03-01 10:00", "closed"],
    ["a holiday uses day 8", [{ day: 8, open: "10:00", close: "12:00" }], "2027-03-01 10:00", "open"],
    ["the eve's night runs into a holiday", fridayNight, "2027-02-06 01:00", "open"],
    ["a second Sunday", [{ day: 7, open: "09:00", close: "18:00", weeks: [2] }], "2027-01-10 10:00", "open"],
    ["is not the third", [{ day: 7, open: "09:00", close: "18:00", weeks: [2] }], "2027-01-17 10:00", "closed"],
    ["a year past the holiday list keeps its weekdays", weekdays, "2099-01-01 10:00", "open"],
    ["no hours at all", [], "2027-01-08 10:00", "unknown"],
  ])("%s", (_, hours, time, state) => {
    expect(openStateAt(hours, korea(time))).toBe(state);
  });
});

test.each([
  [weekdays, "2027-01-08 12:00", { kind: "openUntil", time: "21:00" }],
  [weekdays, "2027-01-08 20:40", { kind: "closingSoon", minutes: 20 }],
  [weekdays, "2027-01-08 08:00", { kind: "opensToday", time: "09:00" }],
  [weekdays, "2027-01-08 21:00", { kind: "opensOn", weekday: 1, time: "09:00" }],
  [weekdays, "2027-02-05 21:00", { kind: "opensOn", weekday: 3, time: "09:00" }],
  [daily("09:00", "23:59"), "2027-01-08 12:00", { kind: "openUntil", time: "24:00" }],
  [daily("00:00", "23:59"), "2027-01-08 23:50", { kind: "openAllDay" }],
  [[{ day: 8, open: "10:00", close: "12:00" }], "2027-01-08 11:00", { kind: "closed" }],
])("status %#", (hours, time, status) => {
  expect(hoursStatusAt(hours, korea(time))).toEqual(status);
});

test.each([
  ["2027-02-05 23:59", null],
  ["2027-02-06 00:00", "seollal"],
  ["2027-02-09 12:00", "seollal"],
  ["2027-09-15 02:00", "chuseok"],
  ["2027-03-01 12:00", null],
  ["2099-06-01 12:00", "unchecked"],
])("the holiday caution at %s is %s", (time, caution) => {
  expect(holidayCautionFor(["pharmacy"], korea(time))).toBe(caution);
  expect(holidayCautionFor(["er", "aed"], korea(time))).toBeNull();
});

describe("against a minute-by-minute reference", () => {
  // February 2027 starts on a Monday and has Seollal from the 6th to the 9th.
  const DAYS = 28;
  const clock = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);
  const CLOCK = Array.from({ length: 1440 }, (_, minute) => clock(minute));

  /** Opens the door at each opening time and walks the clock until it shows the closing time. */
  function openMinutes(hours) {
    const open = new Set();
    for (let date = 1; date <= DAYS; date++) {
      const day = date >= 6 && date <= 9 ? 8 : ((date - 1) % 7) + 1;
      for (const span of hours) {
        if (span.day !== day || span.weeks?.includes(Math.floor((date - 1) / 7) + 1) === false) continue;
        let minute = (date - 1) * 1440 + CLOCK.indexOf(span.open);
        do open.add(minute++);
        while (CLOCK[minute % 1440] !== span.close.replace("23:59", "00:00"));
      }
    }
    return open;
  }

  const minuteOfDay = fc.oneof(fc.constantFrom(0, 1, 539, 540, 1080, 1438, 1439), fc.nat(1439));
  const span = fc.record(
    {
      day: fc.integer({ min: 1, max: 8 }),
      open: minuteOfDay.map(clock),
      close: minuteOfDay.map(clock),
      weeks: fc.subarray([1, 2, 3, 4, 5]),
    },
    { requiredKeys: ["day", "open", "close"] },
  );

  function referenceStatus(open, minute) {
    const horizon = (Math.floor(minute / 1440) + 7) * 1440;
    let change = minute;
    while (change < horizon && open.has(change) === open.has(minute)) change++;
    if (open.has(minute)) {
      if (change - minute >= 1440) return { kind: "openAllDay" };
      if (change - minute <= 30) return { kind: "closingSoon", minutes: change - minute };
      return { kind: "openUntil", time: clock(change).replace("00:00", "24:00") };
    }
    if (change === horizon) return { kind: "closed" };
    const day = Math.floor(change / 1440);
    if (day === Math.floor(minute / 1440)) return { kind: "opensToday", time: clock(change) };
    return { kind: "opensOn", weekday: (day % 7) + 1, time: clock(change) };
  }

  test("any hours give the same state and status", () => {
    fc.assert(
      fc.property(fc.array(span, { minLength: 1, maxLength: 12 }), minuteOfDay, (hours, time) => {
        const open = openMinutes(hours);
        for (let day = 1; day < DAYS - 7; day++) {
          const minute = day * 1440 + time;
          const now = new Date(korea("2027-02-01 00:00").getTime() + minute * 60_000);
          expect(openStateAt(hours, now)).toBe(open.has(minute) ? "open" : "closed");
          expect(hoursStatusAt(hours, now)).toEqual(referenceStatus(open, minute));
        }
      }),
      { seed: 119, numRuns: 200 },
    );
  });
});
