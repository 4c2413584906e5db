import { daysInWeek, minutesInDay } from "date-fns/constants";
import { range } from "es-toolkit/math";
import { HOLIDAY, type Span } from "../../../src/facilities/facility";
import { minutesOf } from "../../../src/facilities/hours";

/** A set of half hours, one bit each. */
export type HalfHours = bigint;

const HALF_HOUR = 30;
const PER_DAY = BigInt(minutesInDay / HALF_HOUR);

/**
 * What is open at 01:00 depends on yesterday's hours as well as today's, and either day can be a holiday.
 * So each such pair of days has half hours of its own.
 */
const PAIRS_OF_DAYS = [
  { yesterday: HOLIDAY, today: HOLIDAY },
  ...range(1, daysInWeek + 1).flatMap((day) => [
    { yesterday: day, today: (day % daysInWeek) + 1 },
    { yesterday: day, today: HOLIDAY },
    { yesterday: HOLIDAY, today: day },
  ]),
];

function between(first: number, end: number): HalfHours {
  return end > first ? (1n << BigInt(end)) - (1n << BigInt(first)) : 0n;
}

const WHOLE_DAY = between(0, Number(PER_DAY));

function touchedBy(span: Span): HalfHours {
  const { start, end } = minutesOf(span);
  return between(Math.floor(start / HALF_HOUR), Math.ceil(end / HALF_HOUR));
}

/** A span that holds only in some weeks cannot be counted on. */
function filledBy(span: Span): HalfHours {
  const { start, end } = minutesOf(span);
  return span.weeks ? 0n : between(Math.ceil(start / HALF_HOUR), Math.floor(end / HALF_HOUR));
}

function overEveryPair(hours: Span[], halfHoursOfSpan: (span: Span) => HalfHours): HalfHours {
  const byDay: HalfHours[] = [];
  const on = (day: number) => byDay[day] ?? 0n;
  for (const span of hours) byDay[span.day] = on(span.day) | halfHoursOfSpan(span);
  return PAIRS_OF_DAYS.reduce(
    (all, { yesterday, today }) => (all << PER_DAY) | (on(yesterday) >> PER_DAY) | (on(today) & WHOLE_DAY),
    0n,
  );
}

const known = new WeakMap<Span[], { partly: HalfHours; throughout: HalfHours }>();

/** The half hours in which a place is open at all, and those in which it is open from start to end. */
export function openHalfHours(hours: Span[]) {
  let open = known.get(hours);
  if (!open) {
    open = { partly: overEveryPair(hours, touchedBy), throughout: overEveryPair(hours, filledBy) };
    known.set(hours, open);
  }
  return open;
}
