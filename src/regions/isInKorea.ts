import type { Point } from "../facilities/facility";
import { DISTRICTS, type District } from "./districts";

/** About 20 km, so a bridge, a ferry or a rough fix off the coast still counts, and Tsushima does not. */
const COAST_MARGIN_DEGREES = 0.2;

/** Too small for the simplified boundaries that the districts' boxes come from. */
const DOKDO: District["bbox"] = [131.86, 37.23, 131.88, 37.25];
const BOXES = [...DISTRICTS.map(({ bbox }) => bbox), DOKDO];

export function isInKorea({ lat, lng }: Point): boolean {
  return BOXES.some(
    ([west, south, east, north]) => Math.max(west - lng, lng - east, south - lat, lat - north) <= COAST_MARGIN_DEGREES,
  );
}
