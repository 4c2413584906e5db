import type { Viewport } from "../../src/services/mapView";
import { distanceM, longitudeScale, METRES_PER_DEGREE } from "../../src/facilities/distance";
import type { Point } from "../../src/facilities/facility";

/** The square that holds a circle. */
export function viewportAround({ lat, lng }: Point, radiusM: number): Viewport {
  const latSpan = (2 * radiusM) / METRES_PER_DEGREE;
  return { lat, lng, latSpan, lngSpan: latSpan / longitudeScale(lat) };
}

/** How far apart two points are drawn on a map this many points wide. */
export function pointsApart(viewport: Viewport, width: number, a: Point, b: Point): number {
  return (width * distanceM(a, b)) / (viewport.lngSpan * METRES_PER_DEGREE * longitudeScale(viewport.lat));
}

/** With a margin, so a pin half over the edge is drawn. */
const MARGIN = 1.15;

export function isInView(viewport: Viewport, { lat, lng }: Point): boolean {
  return (
    Math.abs(lat - viewport.lat) <= (viewport.latSpan * MARGIN) / 2 &&
    Math.abs(lng - viewport.lng) <= (viewport.lngSpan * MARGIN) / 2
  );
}
