import { z } from "zod";
import { localizedSchema } from "../catalog/localized";

export const GUIDE_AGES = ["adult", "child", "infant"] as const;
export type GuideAge = (typeof GUIDE_AGES)[number];

export const guideSchema = z.object({
  id: z.string(),
  title: localizedSchema,
  steps: z.array(localizedSchema).min(1),
  warnings: z.array(localizedSchema).min(1),
  /** When to call 119. */
  callWhen: z.array(localizedSchema).min(1),
  imageKey: z.string().nullable(),
  source: z.string().min(1),
  /** The day the guide was checked against its source. It is not a clinician's review. */
  reviewedOn: z.iso.date(),
});
export type Guide = z.infer<typeof guideSchema>;
