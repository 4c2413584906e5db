import { MAX_RADIUS_KM } from "../../src/contracts/facilitiesNear";
import type { Freshness } from "../../src/facilities/feeds";
import { holidayCautionFor } from "../../src/facilities/holidays";
import type { MapFilters } from "../../src/facilities/mapFilters";
import { radiusText, type Unit } from "../../src/i18n/facilityText";
import { useT } from "../../src/i18n/useT";
import { color } from "../../src/ui/tokens";
import { Banner, type Action } from "../ui/Banner";
import { Text } from "../ui/Text";

type Props = {
  count: number;
  capped: boolean;
  freshness: Freshness;
  filters: MapFilters;
  unit: Unit;
  now: Date;
  onChange: (changes: Partial<MapFilters>) => void;
  onShowErs: () => void;
};

/** How much the search found or, when it surely found nothing, the next thing to try. */
export function MapSummary({ count, capped, freshness, filters, unit, now, onChange, onShowErs }: Props) {
  const t = useT();
  const { types, openNow, radiusKm } = filters;

  function nextStep(): Action | undefined {
    if (radiusKm < MAX_RADIUS_KM) {
      const label = t("map.widen", { radius: radiusText(MAX_RADIUS_KM, unit) });
      return { label, onPress: () => onChange({ radiusKm: MAX_RADIUS_KM }) };
    }
    if (types.includes("er")) return { label: t("places.showErs"), onPress: onShowErs };
    return openNow ? { label: t("map.includeClosed"), onPress: () => onChange({ openNow: false }) } : undefined;
  }

  if (count === 0 && freshness.kind === "live") {
    const nothing = t(openNow ? "places.noneOpen" : "places.none", { radius: radiusText(radiusKm, unit) });
    return <Banner tone="neutral" icon="search" title={nothing} action={nextStep()} />;
  }
  if (count === 0 && freshness.kind !== "loading") return null;

  const caution = holidayCautionFor(types, now);
  const facts = [
    count > 0 && t("places.count", { count }),
    freshness.kind === "loading" ? t(count > 0 ? "places.updating" : "places.loading") : capped && t("places.capped"),
    caution && t(`hours.caution.${caution}`),
  ];
  return (
    <Text role="status" aria-live="polite" variant="label" color={color.muted}>
      {facts.filter(Boolean).join(" · ")}
    </Text>
  );
}
