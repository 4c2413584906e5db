import { expect, test } from "@jest/globals";
import { range } from "es-toolkit/math";
import fc from "fast-check";
import { capReply } from "../../functions/src/facilities/replyCap";
import { openStateAt } from "../../src/facilities/hours";
import { clockTime } from "../../src/facilities/koreaTime";

const inOrder = (timetables) =>
  timetables.map((hours, index) => ({ facility: { id: `${index}`, hours }, distanceM: 7 * index }));
const times = (count, hours) => range(count).map(() => hours);
const keptBeyond200 = (timetables) =>
  capReply(inOrder([...times(200, []), ...timetables]).reverse())
    .slice(200)
    .map(({ id }) => id - 200);

test("past the nearest 200, five of the places that are open together are kept, and none with unknown hours", () => {
  const hours = [{ day: 1, open: "09:00", close: "21:10" }];
  expect(keptBeyond200([[], ...times(2000, hours)])).toEqual([1, 2, 3, 4, 5]);
});

test.each([
  ["that close at 21:10", { day: 1, open: "09:00", close: "21:10" }, { day: 1, open: "09:00", close: "21:30" }],
  [
    "open on some Sundays",
    { day: 7, open: "09:00", close: "18:00", weeks: [1] },
    { day: 7, open: "09:00", close: "18:00" },
  ],
  ["shut after a holiday Monday", { day: 1, open: "22:00", close: "02:00" }, { day: 2, open: "00:00", close: "02:00" }],
  [
    "shut early on a first holiday",
    { day: 8, open: "22:00", close: "02:00" },
    { day: 8, open: "00:00", close: "02:00" },
  ],
])("nearer places %s do not cut one that is open then", (_why, nearer, further) => {
  expect(keptBeyond200([...times(10, [nearer]), [further]])).toContain(10);
});

test("at any moment around Chuseok, the five nearest open places are in the reply", () => {
  const time = fc.integer({ min: 0, max: 143 }).map((tens) => clockTime(10 * tens));
  const span = fc.record({
    day: fc.integer({ min: 1, max: 8 }),
    open: time,
    close: time,
    weeks: fc.constantFrom(undefined, undefined, [2]),
  });
  const town = fc.array(fc.array(span, { maxLength: 4 }), { minLength: 300, maxLength: 300 });
  const moments = range(0, 14 * 1440, 97).map(
    (minute) => new Date(Date.parse("2027-09-08T00:00:00Z") + minute * 60_000),
  );
  const property = fc.property(town, (timetables) => {
    const found = inOrder([...times(200, []), ...timetables]);
    const [all, reply] = [found.map(({ facility }) => facility), capReply(found)];
    const nearestOpen = (places) =>
      moments.map((now) =>
        places
          .filter(({ hours }) => openStateAt(hours, now) === "open")
          .slice(0, 5)
          .map(({ id }) => id)
          .join(),
      );
    expect(reply.length).toBeLessThan(all.length);
    expect(nearestOpen(reply)).toEqual(nearestOpen(all));
  });
  fc.assert(property, { seed: 119, numRuns: 4, endOnFailure: true });
});
