import type { Point } from "./facility";

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_KM = 1000;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** How much shorter a degree of longitude is at this latitude than at the equator. */
export function longitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

function haversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** The great-circle distance, in whole metres. */
export function distanceM(a: Point, b: Point): number {
  const arc = haversine(b.lat - a.lat) + longitudeScale(a.lat) * longitudeScale(b.lat) * haversine(b.lng - a.lng);
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(arc))));
}
