import { round } from "es-toolkit/math";
import type { Department } from "../catalog/departments";
import type { FacilitiesRequest } from "../contracts/facilitiesNear";
import type { Facility, FacilityType, Point } from "./facility";

/** About 100 m: enough to find what is near, too little to name a home. */
const POSITION_DECIMALS = 3;

/** What to look for. Each is a request of its own, so a slow type holds up no other. */
export type Search = { type: FacilityType; radiusKm: number; departments?: Department[] };

export function requestFor({ type, radiusKm, departments }: Search, around: Point): FacilitiesRequest {
  return {
    lat: round(around.lat, POSITION_DECIMALS),
    lng: round(around.lng, POSITION_DECIMALS),
    radiusKm,
    types: [type],
    ...(departments?.length ? { departments: [...departments].sort() } : {}),
  };
}

/** Equal requests have equal keys. */
export function keyOf({ types, lat, lng, radiusKm, departments }: FacilitiesRequest): string {
  return [...types, lat, lng, radiusKm, ...(departments ?? [])].join();
}

/** Whether it is the kind of place looked for, however far away. */
export function isWanted({ type, departments = [] }: Search, facility: Facility): boolean {
  if (facility.type !== type) return false;
  return departments.length === 0 || departments.some((department) => facility.departments.includes(department));
}
