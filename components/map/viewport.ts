import type { Viewport } from "../../src/services/mapView";
import { longitudeScale, METRES_PER_DEGREE } from "../../src/facilities/distance";
import type { Point } from "../../src/facilities/facility";

/** The square that holds a circle. */
export function viewportAround({ lat, lng }: Point, radiusM: number): Viewport {
  const latSpan = (2 * radiusM) / METRES_PER_DEGREE;
  return { lat, lng, latSpan, lngSpan: latSpan / longitudeScale(lat) };
}

/** With a margin, so a pin half over the edge is drawn. */
const MARGIN = 1.15;

export function isInView(viewport: Viewport, { lat, lng }: Point): boolean {
  return (
    Math.abs(lat - viewport.lat) <= (viewport.latSpan * MARGIN) / 2 &&
    Math.abs(lng - viewport.lng) <= (viewport.lngSpan * MARGIN) / 2
  );
}
