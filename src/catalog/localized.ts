import { z } from "zod";

export const LANGUAGES = ["ko", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Medical wording keeps both languages in one record, so they are read and changed together. */
export const localizedSchema = z.object({ ko: z.string().min(1), en: z.string().min(1) });
export type Localized = z.infer<typeof localizedSchema>;
