import { xor } from "es-toolkit/array";
import { distanceM, METRES_PER_KM } from "./distance";
import { FACILITY_TYPES, type FacilityType, type Point } from "./facility";
import { isOpen, type Place } from "./places";

export const RADII_KM = [1, 3, 5, 10] as const;

export type MapFilters = { types: readonly FacilityType[]; openNow: boolean; radiusKm: number };

export const DEFAULT_FILTERS: MapFilters = { types: FACILITY_TYPES, openNow: false, radiusKm: 3 };

/** With every type on, a tap means "only this". Turning the last one off brings them all back. */
export function typesAfterTap(types: MapFilters["types"], tapped: FacilityType): MapFilters["types"] {
  if (types.length === FACILITY_TYPES.length) return [tapped];
  const toggled = xor(types, [tapped]);
  return toggled.length > 0 ? toggled : FACILITY_TYPES;
}

export function applyFilters(places: Place[], { types, openNow, radiusKm }: MapFilters, centre: Point): Place[] {
  return places.filter(
    (place) =>
      types.includes(place.facility.type) &&
      (!openNow || isOpen(place)) &&
      distanceM(centre, place.facility) <= radiusKm * METRES_PER_KM,
  );
}
