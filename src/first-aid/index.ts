import { keyBy } from "es-toolkit/array";
import { guideSchema, type Guide, type GuideGroup } from "./guide";
import { GROUPS } from "./guides";

/** Life-saving groups come first. */
export const GUIDE_GROUPS: GuideGroup[] = GROUPS.map(({ id, name, icon, urgent }) => ({ id, name, icon, urgent }));

export const GUIDES: Guide[] = GROUPS.flatMap((group) =>
  group.guides.map((entry) =>
    guideSchema.parse({ ...entry, group: group.id, imageKey: entry.images?.[0]?.key ?? null }),
  ),
);

export const GUIDES_BY_ID = keyBy(GUIDES, ({ id }) => id);

/** For an id from a saved check, which may name a guide that has since gone. */
export function findGuide(id: string): Guide | undefined {
  return GUIDES.find((guide) => guide.id === id);
}
