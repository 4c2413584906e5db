import type { Freshness } from "../../src/facilities/feeds";
import { pastTimeText } from "../../src/i18n/facilityText";
import { useLanguage, useT } from "../../src/i18n/useT";
import { Banner } from "../ui/Banner";
import { Beside } from "../ui/Beside";
import { IconButton } from "../ui/IconButton";

type Props = { freshness: Freshness; now: Date; onRetry: () => void };

/** Says that loading failed, and what is shown instead. */
export function FreshnessBanner({ freshness, now, onRetry }: Props) {
  const t = useT();
  const language = useLanguage();
  if (freshness.kind === "live" || freshness.kind === "loading") return null;
  const retry = { label: t("common.retry"), onPress: onRetry };
  const progress = freshness.retrying ? t("places.retrying") : undefined;

  if (freshness.kind === "unavailable") {
    const detail = progress ?? t("places.unavailableDetail");
    return <Banner icon="cloud-offline" title={t("places.unavailable")} detail={detail} action={retry} />;
  }

  // There are still places to show, so this one leaves them the room.
  const title =
    freshness.kind === "cached"
      ? t("places.offline", { time: pastTimeText(t, freshness.asOfMs, now, language) })
      : t("places.incomplete", { types: freshness.missing.map((type) => t(`facilityType.${type}`)).join(", ") });
  return (
    <Beside trailing={<IconButton icon="refresh" tone="primary" {...retry} />}>
      <Banner icon="cloud-offline" title={title} detail={progress} />
    </Beside>
  );
}
