import { z } from "zod";
import { DEPARTMENTS } from "../catalog/departments";
import { FACILITY_TYPES, facilitySchema, pointSchema } from "../facilities/facility";
import { listOfValid } from "./listOfValid";

export const MAX_RADIUS_KM = 10;
export const MAX_ER_RADIUS_KM = 100;

/** A reply holds, per type, this many of the nearest places… */
export const NEAREST_PER_TYPE = 200;
/** …and this many of the nearest that are open in each half hour of the week and of a holiday. */
export const NEAREST_OPEN_PER_HALF_HOUR = 5;

/** A position rounded to three decimals moves up to 73 m, so a reply reaches this far past the radius. */
export const ROUNDING_MARGIN_M = 80;

export const FACILITIES_DEADLINE_MS = 15_000;

export const facilitiesRequestSchema = pointSchema
  .extend({
    radiusKm: z.number().positive().max(MAX_ER_RADIUS_KM),
    types: z.array(z.enum(FACILITY_TYPES)).min(1).max(FACILITY_TYPES.length),
    /** Narrows hospitals to those listing any of these. */
    departments: z.array(z.enum(DEPARTMENTS)).max(DEPARTMENTS.length).nullish(),
  })
  .refine(({ radiusKm, types }) => radiusKm <= MAX_RADIUS_KM || types.every((type) => type === "er"), {
    path: ["radiusKm"],
    error: `At most ${MAX_RADIUS_KM}, or ${MAX_ER_RADIUS_KM} for "er" alone`,
  });
export type FacilitiesRequest = z.infer<typeof facilitiesRequestSchema>;

export const facilitiesReplySchema = listOfValid(facilitySchema);
