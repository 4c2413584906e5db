import { daysInWeek, minutesInDay, minutesInHour } from "date-fns/constants";
import { memoize } from "es-toolkit/function";
import { HOLIDAY, type Span } from "./facility";
import { isHoliday } from "./holidays";
import { calendarOf, koreaDay, koreaMinute } from "./koreaTime";

export type OpenState = "open" | "closed" | "unknown";

/** A stretch of minutes. `end` is the first one outside it. */
export type Interval = { start: number; end: number };

const END_OF_DAY = "23:59";

function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

/** Minutes from the midnight that starts the span's day. An overnight span ends past 1440. */
export function minutesOf({ open, close }: Pick<Span, "open" | "close">): Interval {
  const start = minuteOfDay(open);
  const end = close === END_OF_DAY ? minutesInDay : minuteOfDay(close);
  return { start, end: end > start ? end : end + minutesInDay };
}

/** Which hours a date keeps. Remembered, since every place on a map asks about the same few days. */
export const timetableOf = memoize((day: number) => {
  const { isoDate, weekday, dayOfMonth } = calendarOf(day);
  return { day: isHoliday(isoDate) ? HOLIDAY : weekday, week: Math.ceil(dayOfMonth / daysInWeek) };
});

/** The spans that start on a Korean day. */
export function spansOn(hours: Span[], day: number): Span[] {
  const timetable = timetableOf(day);
  return hours.filter((span) => span.day === timetable.day && (span.weeks?.includes(timetable.week) ?? true));
}

/** The openings that start on a Korean day, in Korean minutes. */
export function openingsOn(hours: Span[], day: number): Interval[] {
  const midnight = day * minutesInDay;
  return spansOn(hours, day)
    .map(minutesOf)
    .map(({ start, end }) => ({ start: midnight + start, end: midnight + end }));
}

export function openStateAt(hours: Span[], now: Date): OpenState {
  if (hours.length === 0) return "unknown";
  const minute = koreaMinute(now);
  const today = koreaDay(minute);
  const openings = [...openingsOn(hours, today - 1), ...openingsOn(hours, today)];
  return openings.some(({ start, end }) => start <= minute && minute < end) ? "open" : "closed";
}
