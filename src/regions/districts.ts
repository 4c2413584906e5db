import type { Point } from "../facilities/facility";
import districts from "./districts.json";

/** A si, gun or gu. Its point is the middle of its densest neighbourhood, `centreDong`. */
export type District = Point & {
  code: string;
  sidoKo: string;
  sidoEn: string;
  nameKo: string;
  nameEn: string;
  centreDong: string;
  /** Each with its province, as older addresses still have it. */
  formerNames: string[];
  bbox: [west: number, south: number, east: number, north: number];
};

/**
 * All 256 districts as of 2026-07-01, computed from the boundaries of
 * Statistics Korea SGIS (KOGL type 1) and vuski/admdongkor (CC BY 4.0).
 */
export const DISTRICTS = districts as District[];
