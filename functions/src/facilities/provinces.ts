import { groupBy } from "es-toolkit/array";
import { clamp } from "es-toolkit/math";
import { distanceM } from "../../../src/facilities/distance";
import { DISTRICTS, type District } from "../../../src/regions/districts";
import type { Circle } from "./placeIndex";

/** Which name the provider files a merged province under is unknown, and a wrong one gives no rows and no error. */
const FORMER_NAMES: Record<string, string[]> = { 전남광주통합특별시: ["광주광역시", "전라남도"] };

function touches(circle: Circle, { bbox: [west, south, east, north] }: District): boolean {
  const nearest = { lat: clamp(circle.lat, south, north), lng: clamp(circle.lng, west, east) };
  return distanceM(circle, nearest) <= circle.radiusM;
}

export const PROVINCES = Object.entries(groupBy(DISTRICTS, ({ sidoKo }) => sidoKo)).map(([name, districts]) => ({
  names: [name, ...(FORMER_NAMES[name] ?? [])],
  isTouchedBy: (circle: Circle) => districts.some((district) => touches(circle, district)),
}));
