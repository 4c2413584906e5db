import { useT } from "../../src/i18n/useT";
import { color } from "../../src/ui/tokens";
import { Skeleton } from "../ui/Skeleton";
import { Text } from "../ui/Text";

/** A skeleton while there is nothing to show, and a quiet line while cached places stand in. */
export function Loading({ hasPlaces }: { hasPlaces: boolean }) {
  const t = useT();
  if (!hasPlaces) return <Skeleton label={t("places.loading")} />;
  return (
    <Text variant="label" color={color.muted}>
      {t("places.updating")}
    </Text>
  );
}
