import { millisecondsInDay, millisecondsInMinute, minutesInDay, minutesInHour } from "date-fns/constants";

/** Korea keeps UTC+9 all year, so no zone database is needed, and Hermes has no reliable one. */
const UTC_OFFSET_MINUTES = 9 * minutesInHour;

/** Whole minutes since 1970 began in Korea. */
export function koreaMinute(instant: Date): number {
  return Math.floor(instant.getTime() / millisecondsInMinute) + UTC_OFFSET_MINUTES;
}

/** Whole days since 1970 began in Korea. */
export function koreaDay(minute: number): number {
  return Math.floor(minute / minutesInDay);
}

/** A Korean day on the calendar. `weekday` runs from 1 (Monday) to 7 (Sunday). */
export function calendarOf(day: number) {
  const date = new Date(day * millisecondsInDay);
  return {
    isoDate: date.toISOString().slice(0, "yyyy-MM-dd".length),
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    dayOfMonth: date.getUTCDate(),
    weekday: date.getUTCDay() || 7,
  };
}

/** The "HH:MM" a Korean clock shows at that minute. */
export function clockTime(minute: number): string {
  const ofDay = minute % minutesInDay;
  return [Math.floor(ofDay / minutesInHour), ofDay % minutesInHour]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

export function deviceIsOnKoreaTime(now: Date): boolean {
  return now.getTimezoneOffset() === -UTC_OFFSET_MINUTES;
}
