import { daysInWeek, minutesInDay } from "date-fns/constants";
import { range } from "es-toolkit/math";
import type { Facility, Span } from "./facility";
import { minutesOf, openingsOn, openStateAt } from "./hours";
import { calendarOf, clockTime, koreaDay, koreaMinute } from "./koreaTime";

const CLOSING_SOON_MINUTES = 30;

export type HoursStatus =
  | { kind: "unknown" }
  | { kind: "openAllDay" }
  | { kind: "openUntil"; time: string }
  | { kind: "closingSoon"; minutes: number }
  | { kind: "opensToday"; time: string }
  | { kind: "opensOn"; weekday: number; time: string }
  | { kind: "closed" };

/** Midnight is written 24:00 at the end of a span, as it is on Korean doors. */
function closingTime(minute: number): string {
  return minute % minutesInDay === 0 ? "24:00" : clockTime(minute);
}

export function spanText(span: Span): string {
  return `${span.open}–${closingTime(minutesOf(span).end)}`;
}

/** When the door next closes or opens. It looks less than a week ahead, so a weekday names just one date. */
export function hoursStatusAt(hours: Span[], now: Date): HoursStatus {
  if (hours.length === 0) return { kind: "unknown" };
  const minute = koreaMinute(now);
  const today = koreaDay(minute);
  const openings = range(today - 1, today + daysInWeek)
    .flatMap((day) => openingsOn(hours, day))
    .sort((a, b) => a.start - b.start);

  // Openings that touch are one: a door open until 24:00 and again from 00:00 never closes.
  const closes = openings.reduce((until, { start, end }) => (start <= until ? Math.max(until, end) : until), minute);
  const minutesLeft = closes - minute;
  if (minutesLeft >= minutesInDay) return { kind: "openAllDay" };
  if (minutesLeft > CLOSING_SOON_MINUTES) return { kind: "openUntil", time: closingTime(closes) };
  if (minutesLeft > 0) return { kind: "closingSoon", minutes: minutesLeft };

  const next = openings.find(({ start }) => start > minute);
  if (!next) return { kind: "closed" };
  const day = koreaDay(next.start);
  const time = clockTime(next.start);
  return day === today ? { kind: "opensToday", time } : { kind: "opensOn", weekday: calendarOf(day).weekday, time };
}

/** The provider's note, when it speaks of a break that the hours of an open place leave out. */
export function lunchNoteAt({ hours, hoursNote = "" }: Facility, now: Date): string | undefined {
  return /점심|중식|휴게/.test(hoursNote) && openStateAt(hours, now) === "open" ? hoursNote : undefined;
}
