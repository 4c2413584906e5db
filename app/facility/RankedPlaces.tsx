import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { FreshnessBanner } from "../../components/facility/FreshnessBanner";
import { Loading } from "../../components/facility/Loading";
import { Banner } from "../../components/ui/Banner";
import { Section } from "../../components/ui/layout";
import { Text } from "../../components/ui/Text";
import { isChild } from "../../src/catalog/patient";
import { MAX_ER_RADIUS_KM, MAX_RADIUS_KM } from "../../src/contracts/facilitiesNear";
import type { Point } from "../../src/facilities/facility";
import type { Place } from "../../src/facilities/places";
import type { Need } from "../../src/facilities/recommend";
import { useNow } from "../../src/hooks/useNow";
import { useRecommendation } from "../../src/hooks/useRecommendation";
import { useSettings } from "../../src/hooks/useSettings";
import { radiusText } from "../../src/i18n/facilityText";
import { useT } from "../../src/i18n/useT";
import { isEmergency, needsDoctor } from "../../src/triage/careLevel";
import { useAppNavigation } from "../navigation/routes";
import { NothingOpen } from "./NothingOpen";
import { PlaceItems } from "./PlaceItem";

type Props = {
  need: Need;
  from: Point;
  checkId?: string;
  /** Shown when loading has failed and nothing is cached. */
  fallback: ReactNode;
  onSettled: (places: Place[]) => void;
};

export function RankedPlaces({ need, from, checkId, fallback, onSettled }: Props) {
  const t = useT();
  const now = useNow();
  const navigation = useAppNavigation();
  const [{ unit }] = useSettings();
  const found = useRecommendation({ need, from, now, inView: useIsFocused(), onSettled });
  const { ranked, sections, openFurther, hasPlaces, freshness } = found;

  const isLive = freshness.kind === "live";
  const forEr = isEmergency(need.careLevel);
  const rows = { now, checkId, forChild: isChild(need.patient) };
  const radius = radiusText(MAX_RADIUS_KM, unit);
  const showErs = { label: t("places.showErs"), onPress: () => navigation.navigate("Nearest", { type: "er" }) };

  return (
    <>
      <FreshnessBanner freshness={freshness} now={now} onRetry={found.retry} />
      {freshness.kind === "loading" ? <Loading hasPlaces={hasPlaces} /> : !hasPlaces && !isLive && fallback}
      {!hasPlaces && isLive && (
        <Banner
          icon="search"
          title={t("places.none", { radius: forEr ? radiusText(MAX_ER_RADIUS_KM, unit) : radius })}
          detail={t("places.ask119")}
          action={forEr ? undefined : showErs}
        />
      )}
      {ranked.length > 0 && openFurther && (
        <NothingOpen further={openFurther} isLive={isLive} radius={radius} showErs={showErs} rows={rows} />
      )}
      {ranked.length > 0 && isLive && found.radiusKm === MAX_RADIUS_KM && (
        <Text variant="detail">{t("places.widened", { radius })}</Text>
      )}
      {hasPlaces && rows.forChild && needsDoctor(need.careLevel) && (
        <Banner
          tone="primary"
          icon="call"
          title={t("places.child")}
          detail={t(forEr ? "places.childEr" : "places.childClinic")}
        />
      )}
      <PlaceItems places={ranked} {...rows} />
      {sections.map(({ reason, places }) => (
        <Section key={reason} title={t(`places.section.${reason}`, { radius })}>
          <PlaceItems places={places} {...rows} />
        </Section>
      ))}
    </>
  );
}
