import { guideSchema, type Guide, type GuideGroup } from "./guide";
import { GROUPS } from "./guides";

/** Life-saving groups come first. */
export const GUIDE_GROUPS: GuideGroup[] = GROUPS.map(({ id, name, icon, urgent }) => ({ id, name, icon, urgent }));

export const GUIDES: Guide[] = GROUPS.flatMap((group) =>
  group.guides.map((entry) =>
    guideSchema.parse({ ...entry, group: group.id, imageKey: entry.images?.[0]?.key ?? null }),
  ),
);

const guidesById = new Map<string, Guide>(GUIDES.map((guide) => [guide.id, guide]));

export function findGuide(id: string): Guide | undefined {
  return guidesById.get(id);
}
