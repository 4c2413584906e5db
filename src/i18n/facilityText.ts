import { minutesInDay, minutesInHour } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { round } from "es-toolkit/math";
import type { Language } from "../catalog/localized";
import { distanceM, METRES_PER_KM } from "../facilities/distance";
import { mayBeOutdated } from "../facilities/erStatus";
import type { Point, Span } from "../facilities/facility";
import { minutesOf } from "../facilities/hours";
import { spanText, type HoursStatus } from "../facilities/hoursStatus";
import { deviceIsOnKoreaTime } from "../facilities/koreaTime";
import { romanisedName } from "../facilities/romanise";
import { areaName, type KnownOrigin, type Origin } from "../regions/origin";
import type { Settings } from "../store/settings";
import { formatMoment } from "./dates";
import type { Translate } from "./translate";

export type Unit = Settings["unit"];

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
const WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"] as const;

/** A phone's position is no finer than this. */
const toTens = (length: number) => Math.max(10, Math.round(length / 10) * 10);

export function distanceText(metres: number, unit: Unit): string {
  const short = toTens(unit === "km" ? metres : metres / METRES_PER_FOOT);
  if (short < 1000) return `${short} ${unit === "km" ? "m" : "ft"}`;
  return `${round(metres / (unit === "km" ? METRES_PER_KM : METRES_PER_MILE), 1)} ${unit}`;
}

export function radiusText(radiusKm: number, unit: Unit): string {
  return distanceText(radiusKm * METRES_PER_KM, unit);
}

export function originText(t: Translate, origin: KnownOrigin): string {
  if (origin.status === "area") return t("origin.area", { name: t(areaName(origin.point)) });
  return t(origin.approximate ? "origin.approximate" : "origin.own");
}

/** For a page that does not otherwise say what distances are measured from. */
export function distanceFromText(t: Translate, origin: Origin, to: Point, unit: Unit): string | undefined {
  if (!("point" in origin)) return undefined;
  const distance = distanceText(distanceM(origin.point, to), unit);
  if (origin.status === "area") return t("origin.fromArea", { distance, name: t(areaName(origin.point)) });
  return origin.approximate ? t("origin.about", { distance }) : distance;
}

/** The name for someone who cannot read Hangul, where that differs from the name itself. */
export function readableName(name: string, language: Language): string | undefined {
  return language === "en" && /[가-힣]/.test(name) ? romanisedName(name) : undefined;
}

export function dayName(t: Translate, day: number): string {
  return t(`hours.day.${WEEKDAYS[day - 1] ?? "holiday"}`);
}

export function withZone(t: Translate, text: string, now: Date): string {
  return deviceIsOnKoreaTime(now) ? text : t("hours.inKoreaTime", { text });
}

export function statusText(t: Translate, status: HoursStatus, now: Date): string {
  const values = status.kind === "opensOn" ? { ...status, day: dayName(t, status.weekday) } : status;
  const text = t(`hours.status.${status.kind}`, values);
  return "time" in status ? withZone(t, text, now) : text;
}

/** One day's hours, a span to a line. */
export function dayHoursText(t: Translate, spans: Span[]): string {
  const lines = spans.map((span) => {
    const { start, end } = minutesOf(span);
    const text = start === 0 && end === minutesInDay ? t("hours.allDay") : spanText(span);
    return span.weeks ? t("hours.someWeeks", { span: text, weeks: span.weeks.join(", ") }) : text;
  });
  return lines.join("\n") || t("hours.dayOff");
}

/** By the phone's own clock, with no more of the date than it takes. */
export function pastTimeText(t: Translate, thenMs: number, now: Date, language: Language): string {
  const daysAgo = differenceInCalendarDays(now, thenMs);
  if (daysAgo > 1) return formatMoment(new Date(thenMs).toISOString(), language);
  const time = format(thenMs, "HH:mm");
  return daysAgo === 1 ? t("places.yesterday", { time }) : time;
}

export function bedsText(t: Translate, free: number | null, total: number | undefined): string {
  if (free === null) return t("beds.notReported");
  if (free === 0) return t("beds.full");
  return total !== undefined && total >= free ? t("beds.freeOfTotal", { free, total }) : t("beds.free", { free });
}

export function bedsAgeText(t: Translate, updatedAt: string | null, now: Date, language: Language): string {
  const age = updatedAt === null ? t("beds.undated") : updatedText(t, updatedAt, now, language);
  return mayBeOutdated(updatedAt, now) ? t("beds.outdated", { age }) : age;
}

function updatedText(t: Translate, updatedAt: string, now: Date, language: Language): string {
  const minutes = differenceInMinutes(now, updatedAt);
  if (minutes >= minutesInHour)
    return t("beds.updatedAt", { time: pastTimeText(t, Date.parse(updatedAt), now, language) });
  return minutes < 1 ? t("beds.updatedNow") : t("beds.updatedMinutesAgo", { minutes });
}
