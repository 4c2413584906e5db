import { format } from "date-fns/format";
import { startOfDay } from "date-fns/startOfDay";
import type { Freshness } from "../../src/facilities/feeds";
import { useT } from "../../src/i18n/useT";
import { Banner } from "../ui/Banner";

type Props = { freshness: Freshness; now: Date; onRetry: () => void };

/** Says that loading failed, and what is shown instead. */
export function FreshnessBanner({ freshness, now, onRetry }: Props) {
  const t = useT();
  if (freshness.kind === "live" || freshness.kind === "loading") return null;
  const retry = { label: t("common.retry"), onPress: onRetry };
  const banner = (title: string, detail?: string) => (
    <Banner
      icon="cloud-offline"
      title={title}
      detail={freshness.retrying ? t("places.retrying") : detail}
      action={retry}
    />
  );

  switch (freshness.kind) {
    case "cached": {
      const wording = freshness.asOfMs < startOfDay(now).getTime() ? "places.offlineYesterday" : "places.offline";
      return banner(t(wording, { time: format(freshness.asOfMs, "HH:mm") }), t("places.offlineDetail"));
    }
    case "incomplete":
      return banner(
        t("places.incomplete", { types: freshness.missing.map((type) => t(`facilityType.${type}`)).join(", ") }),
      );
    case "unavailable":
      return banner(t("places.unavailable"), t("places.unavailableDetail"));
  }
}
