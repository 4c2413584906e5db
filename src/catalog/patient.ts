import { z } from "zod";

const AGE_BANDS = ["under3Months", "infant", "child", "adult", "older"] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

const PREGNANCY_STAGES = ["maybePregnant", "earlyPregnancy", "latePregnancy", "afterBirth"] as const;
export type PregnancyStage = (typeof PREGNANCY_STAGES)[number];

/** What the answers have said about the patient. A red flag can end a check before either is known. */
export const patientSchema = z.object({
  age: z.enum(AGE_BANDS).optional(),
  pregnancy: z.enum(PREGNANCY_STAGES).optional(),
});
export type Patient = z.infer<typeof patientSchema>;

export const UNDER_18: AgeBand[] = ["under3Months", "infant", "child"];

export function isChild({ age }: Patient): boolean {
  return age !== undefined && UNDER_18.includes(age);
}
