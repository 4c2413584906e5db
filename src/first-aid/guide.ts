import { z } from "zod";
import { localizedSchema, type Localized } from "../catalog/localized";
import type { IconName } from "../ui/icons";
import { GUIDE_IDS } from "./ids";
import { IMAGE_KEYS } from "./illustrations";

export const GUIDE_AGES = ["adult", "child", "infant"] as const;
export type GuideAge = (typeof GUIDE_AGES)[number];

const words = z.array(z.string().min(1)).min(1);

export const guideSchema = z.object({
  id: z.enum(GUIDE_IDS),
  /** The id of one of `GUIDE_GROUPS`. */
  group: z.string(),
  title: localizedSchema,
  /** What people type when they look for this guide, beyond its title. */
  keywords: z.object({ ko: words, en: words }),
  steps: z.array(localizedSchema).min(1),
  warnings: z.array(localizedSchema).min(1),
  /** When to call 119. */
  callWhen: z.array(localizedSchema).min(1),
  /** Each picture, with the index of the step it shows. */
  images: z.array(z.object({ key: z.enum(IMAGE_KEYS), step: z.int().min(0) })).default([]),
  /** The first of `images`, for where there is room for only one. */
  imageKey: z.enum(IMAGE_KEYS).nullable(),
  /** What a bystander may need next. Pass each through `guideForAge`. */
  nextIds: z.array(z.enum(GUIDE_IDS)).default([]),
  /** "Publisher, Title". */
  source: z.string().min(1),
  sourceUrl: z.string().regex(/^https?:\/\/\S+$/),
  /** The day the guide was checked against its source. It is not a clinician's review. */
  reviewedOn: z.iso.date(),
});
export type Guide = z.infer<typeof guideSchema>;

/** A guide as it is written. The rest follows from its group and its pictures. */
export type GuideEntry = Omit<z.input<typeof guideSchema>, "group" | "imageKey">;

export type GuideGroup = { id: string; name: Localized; icon: IconName; urgent: boolean };
export type GuideGroupEntry = GuideGroup & { guides: GuideEntry[] };
