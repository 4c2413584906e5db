import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import type { Point } from "../../../src/facilities/facility";

/** A row as the provider sends it. Any field may be missing, and digits arrive as text or as numbers. */
export type Row = Record<string, unknown>;

export function isRow(item: unknown): item is Row {
  return typeof item === "object" && item !== null;
}

/** Without its stray spaces, and null when nothing is left. */
export function textOf(value: unknown): string | null {
  if (typeof value === "number") return String(value);
  if (typeof value !== "string") return null;
  return value.trim().replace(/\s{2,}|[^\S ]/g, " ") || null;
}

export function numberOf(value: unknown): number | null {
  const number = typeof value === "number" ? value : Number(textOf(value) ?? NaN);
  return Number.isFinite(number) ? number : null;
}

/** From Marado to the border and from Baengnyeongdo to Dokdo. A point outside is a typing error or a zero. */
const KOREA = { south: 33, north: 39, west: 124, east: 132 };

export function positionOf(row: Row): Point | null {
  const lat = numberOf(row.wgs84Lat) ?? NaN;
  const lng = numberOf(row.wgs84Lon) ?? NaN;
  return lat >= KOREA.south && lat <= KOREA.north && lng >= KOREA.west && lng <= KOREA.east ? { lat, lng } : null;
}

/** `yyyyMMddHHmmss` in Korean time, as an ISO instant. */
export function instantOf(value: unknown): string | null {
  const [, date, time] = textOf(value)?.match(/^([12]\d{7})(\d{6})$/) ?? [];
  const instant = parseISO(`${date}T${time}+09:00`);
  return isValid(instant) ? instant.toISOString().replace(".000", "") : null;
}
