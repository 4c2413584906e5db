import { memo, useCallback, useDeferredValue, useState } from "react";
import { FreshnessBanner } from "../../components/facility/FreshnessBanner";
import { PlaceList } from "../../components/facility/PlaceList";
import { FacilityMap } from "../../components/map/FacilityMap";
import { FilterBar } from "../../components/map/FilterBar";
import { MapLayout } from "../../components/map/MapLayout";
import { MapSummary } from "../../components/map/MapSummary";
import { Banner } from "../../components/ui/Banner";
import { Beside } from "../../components/ui/Beside";
import { Button } from "../../components/ui/Button";
import { Margins, Stack } from "../../components/ui/layout";
import { Skeleton } from "../../components/ui/Skeleton";
import type { Point } from "../../src/facilities/facility";
import type { MapFilters } from "../../src/facilities/mapFilters";
import { useMapPlaces } from "../../src/hooks/useMapPlaces";
import { useNow } from "../../src/hooks/useNow";
import { useServices } from "../../src/hooks/useServices";
import { useSettings } from "../../src/hooks/useSettings";
import { useT } from "../../src/i18n/useT";
import type { KnownOrigin } from "../../src/regions/origin";
import { useAppNavigation } from "../navigation/routes";
import { OriginControl } from "./OriginControl";
import { PlaceItem } from "./PlaceItem";
import { PlacesSheet } from "./PlacesSheet";

export type FinderView = "map" | "list";

type Props = {
  origin: KnownOrigin;
  filters: MapFilters;
  view: FinderView;
  inView: boolean;
  onFilter: (changes: Partial<MapFilters>) => void;
  onView: (view: FinderView) => void;
};

/** The same places and controls, as a map or as a list. */
export const PlaceFinder = memo(function PlaceFinder(props: Props) {
  const { origin, filters: tapped, view, inView, onFilter, onView } = props;
  const t = useT();
  const now = useNow();
  const navigation = useAppNavigation();
  const { MapView } = useServices();
  const [{ unit }] = useSettings();
  const [spot, setSpot] = useState<Point | null>(null);
  const [stackedIds, setStackedIds] = useState<string[]>([]);

  // A chip shows its tap at once, and the places follow.
  const filters = useDeferredValue(tapped);
  const centre = spot ?? origin.point;
  const { places, freshness, capped, retry } = useMapPlaces({ filters, centre, from: origin.point, now, inView });

  const open = useCallback(
    (ids: string[]) => {
      const [facilityId] = ids;
      if (facilityId && ids.length === 1) navigation.navigate("FacilityDetail", { facilityId });
      else setStackedIds(ids);
    },
    [navigation],
  );

  const otherView = view === "map" ? "list" : "map";
  const viewToggle = (
    <Button variant="secondary" icon={otherView} label={t(`map.show.${otherView}`)} onPress={() => onView(otherView)} />
  );
  const header = (
    <>
      <Margins>
        <Beside trailing={viewToggle}>
          <OriginControl origin={origin} />
        </Beside>
      </Margins>
      <FilterBar filters={tapped} unit={unit} onChange={onFilter} />
      <Margins>
        <Stack>
          <FreshnessBanner freshness={freshness} now={now} onRetry={retry} />
          {view === "list" && spot && (
            <Banner
              tone="neutral"
              icon="map"
              title={t("map.elsewhere")}
              action={{ label: t("map.recentre"), onPress: () => setSpot(null) }}
            />
          )}
          <MapSummary
            count={places.length}
            capped={capped}
            freshness={freshness}
            filters={filters}
            unit={unit}
            now={now}
            onChange={onFilter}
            onShowErs={() => navigation.navigate("Nearest", { type: "er" })}
          />
          {view === "list" && places.length === 0 && freshness.kind === "loading" && (
            <Skeleton label={t("places.loading")} />
          )}
        </Stack>
      </Margins>
    </>
  );

  if (view === "list")
    return <PlaceList items={places} header={header} renderRow={(place) => <PlaceItem {...place} now={now} />} />;
  return (
    <MapLayout>
      {header}
      <FacilityMap
        MapView={MapView}
        places={places}
        origin={origin}
        centre={centre}
        radiusKm={filters.radiusKm}
        now={now}
        onOpen={open}
        onSearchAround={setSpot}
      />
      {stackedIds.length > 0 && (
        <PlacesSheet
          title={t("map.here", { count: stackedIds.length })}
          places={places.filter(({ facility }) => stackedIds.includes(facility.id))}
          now={now}
          onClose={() => setStackedIds([])}
        />
      )}
    </MapLayout>
  );
});
