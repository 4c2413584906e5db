import { GUIDE_GROUPS } from "../../src/first-aid";
import type { Guide } from "../../src/first-aid/guide";
import { useT } from "../../src/i18n/useT";
import { Stack } from "../ui/layout";
import { Row } from "../ui/Row";

export function GuideRows({ guides, onOpen }: { guides: Guide[]; onOpen: (guideId: string) => void }) {
  const t = useT();
  return (
    <Stack>
      {guides.map((guide) => {
        const group = GUIDE_GROUPS.find(({ id }) => id === guide.group);
        return (
          <Row
            key={guide.id}
            icon={group?.icon}
            tone={group?.urgent ? "danger" : "primary"}
            title={t(guide.title)}
            onPress={() => onOpen(guide.id)}
          />
        );
      })}
    </Stack>
  );
}
