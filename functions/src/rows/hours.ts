import { minutesInDay, minutesInHour } from "date-fns/constants";
import { range } from "es-toolkit/math";
import { isEqual } from "es-toolkit/predicate";
import { LRUCache } from "lru-cache";
import { HOLIDAY, type Span } from "../../../src/facilities/facility";
import type { Interval } from "../../../src/facilities/hours";
import { clockTime } from "../../../src/facilities/koreaTime";
import { textOf, type Row } from "./fields";

const MONDAY = 1;
const SUNDAY = 7;

/** The fields for opening and closing, from Monday to Sunday and then on a holiday. */
export type DayFields = (readonly [opens: string, closes: string])[];

export const DUTY_DAYS: DayFields = range(MONDAY, HOLIDAY + 1).map((day) => [`dutyTime${day}s`, `dutyTime${day}c`]);
export const AED_DAYS: DayFields = ["mon", "tue", "wed", "thu", "fri", "sat", "sun", "hol"].map((day) => [
  `${day}SttTme`,
  `${day}EndTme`,
]);
/** Y or N for the month's first to fifth Sunday. */
export const SUNDAY_FLAGS = ["sunFrtYon", "sunScdYon", "sunThiYon", "sunFurYon", "sunFifYon"];

/** Hours count on past midnight, so 2500 is 01:00 the next day. */
function minuteOf(value: unknown): number | null {
  const [, hour, minute] = textOf(value)?.match(/^([0-3]?\d|4[0-8]):?([0-5]\d)$/) ?? [];
  return hour ? Number(hour) * minutesInHour + Number(minute) : null;
}

function intervalOf(opens: unknown, closes: unknown): Interval | null {
  const start = minuteOf(opens);
  const end = minuteOf(closes);
  // Equal times, usually 0000–0000, are how a closed day is filled in.
  if (start === null || end === null || start === end) return null;
  const interval = { start, end: end < start ? end + minutesInDay : end };
  return interval.end > start ? interval : null;
}

function timesOf({ start, end }: Interval): Pick<Span, "open" | "close"> {
  if (end - start >= minutesInDay) return { open: "00:00", close: "23:59" };
  return { open: clockTime(start), close: end % minutesInDay === 0 ? "23:59" : clockTime(end) };
}

/** An opening of 2400 or later belongs to the next day. */
function startingDay(day: number, interval: Interval, week: (Interval | null)[]): number | null {
  if (interval.start < minutesInDay) return day;
  if (day !== HOLIDAY) return day === SUNDAY ? MONDAY : day + 1;
  // No day stands for "after a holiday". Only a place that opens every night is sure to open on one.
  return week.every((other) => isEqual(other, interval)) ? HOLIDAY : null;
}

/** A blank flag is a no beside a Y, and otherwise a yes. */
function sundayWeeksOf(row: Row): number[] {
  const flags = SUNDAY_FLAGS.map((field) => textOf(row[field])?.toUpperCase());
  const blank = flags.includes("Y") ? "N" : "Y";
  return flags.flatMap((flag, index) => ((flag ?? blank) === "Y" ? [index + 1] : []));
}

function readHours(row: Row, fields: DayFields): Span[] {
  const week = fields.map(([opens, closes]) => intervalOf(row[opens], row[closes]));
  const weeks = sundayWeeksOf(row);
  return week.flatMap((interval, index) => {
    const day = interval && startingDay(index + 1, interval, week);
    if (!day) return [];
    const span = { day, ...timesOf(interval) };
    if (index + 1 !== SUNDAY || weeks.length === SUNDAY_FLAGS.length) return [span];
    return weeks.length > 0 ? [{ ...span, weeks }] : [];
  });
}

/** Most places keep one of a few timetables. Sharing each saves most of an index's memory and loading time. */
const timetables = new LRUCache<string, Span[]>({ max: 20_000 });

export function hoursOf(row: Row, fields: DayFields): Span[] {
  const values = SUNDAY_FLAGS.map((field) => row[field]);
  for (const [opens, closes] of fields) values.push(row[opens], row[closes]);
  const key = JSON.stringify(values);
  const known = timetables.get(key);
  if (known) return known;
  const hours = readHours(row, fields);
  timetables.set(key, hours);
  return hours;
}

export const NEVER_CLOSES: Span[] = range(MONDAY, HOLIDAY + 1).map((day) => ({
  day,
  ...timesOf({ start: 0, end: minutesInDay }),
}));
