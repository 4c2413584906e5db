import type { Option } from "../catalog/schema";

/** Most urgent first. */
export const CARE_LEVELS = ["call", "er", "clinicToday", "pharmacy", "selfCare"] as const;
export type CareLevel = (typeof CARE_LEVELS)[number];

const MAX_SCORE = 100;
const ER_FROM = 60;
const CLINIC_FROM = 30;
const PHARMACY_FROM = 10;

type Scored = Pick<Option, "weight" | "redFlag">;

export function scoreOf(options: Scored[]): number {
  return Math.min(
    MAX_SCORE,
    options.reduce((sum, { weight }) => sum + weight, 0),
  );
}

export function careLevelOf(options: Scored[], pharmacySuitable: boolean): CareLevel {
  if (options.some(({ redFlag }) => redFlag)) return "call";
  const score = scoreOf(options);
  if (score >= ER_FROM) return "er";
  if (score >= CLINIC_FROM) return "clinicToday";
  if (score >= PHARMACY_FROM) return pharmacySuitable ? "pharmacy" : "clinicToday";
  return "selfCare";
}

export function isEmergency(level: CareLevel): boolean {
  return level === "call" || level === "er";
}

export function needsDoctor(level: CareLevel): boolean {
  return isEmergency(level) || level === "clinicToday";
}
