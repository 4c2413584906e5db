import { memo, useMemo, type ComponentType } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { clustersAt, spreadM, zoomOf, type Cluster } from "../../src/facilities/clusters";
import { METRES_PER_KM } from "../../src/facilities/distance";
import type { Point } from "../../src/facilities/facility";
import type { Place } from "../../src/facilities/places";
import { originText } from "../../src/i18n/facilityText";
import { useLanguage, useT } from "../../src/i18n/useT";
import type { KnownOrigin } from "../../src/regions/origin";
import type { MapMarker, MapViewProps } from "../../src/services/mapView";
import { color, size, space } from "../../src/ui/tokens";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { markerFor } from "./markers";
import { OriginPin } from "./Pins";
import { useCamera } from "./useCamera";
import { isInView, pointsApart } from "./viewport";

/** Places this close together are in one building, and no zoom would part them. */
const ONE_BUILDING_M = 40;
/** Room around a cluster that was zoomed into, so its outermost pins are whole. */
const ZOOM_MARGIN = 1.25;
const MIN_HEIGHT = 260;

type Props = {
  MapView: ComponentType<MapViewProps>;
  places: Place[];
  origin: KnownOrigin;
  centre: Point;
  radiusKm: number;
  now: Date;
  /** One place, or all of those in one building. */
  onOpen: (facilityIds: string[]) => void;
  /** Null goes back to searching around the origin. */
  onSearchAround: (centre: Point | null) => void;
};

export const FacilityMap = memo(function FacilityMap(props: Props) {
  const { MapView, places, origin, centre, radiusKm, now, onOpen, onSearchAround } = props;
  const t = useT();
  const language = useLanguage();
  const radiusM = radiusKm * METRES_PER_KM;
  const { target, view, isPanned, onMoved, moveTo } = useCamera(centre, radiusM);
  const width = Math.min(useWindowDimensions().width, size.page);
  const zoom = zoomOf(width, view.lngSpan);
  const clusters = useMemo(() => clustersAt(places, zoom), [places, zoom]);

  function open(cluster: Cluster) {
    const spread = spreadM(cluster);
    if (spread > ONE_BUILDING_M) moveTo(cluster[0].facility, spread * ZOOM_MARGIN);
    else onOpen(cluster.map(({ facility }) => facility.id));
  }

  function recentre() {
    onSearchAround(null);
    moveTo(origin.point, radiusM);
  }

  const inView = clusters.filter(([{ facility }]) => isInView(view, facility));
  const onOrigin = inView.find(([{ facility }]) => pointsApart(view, width, facility, origin.point) < size.touch);
  const markers: MapMarker[] = inView.map((cluster) => ({
    ...markerFor(cluster, cluster === onOrigin ? origin.status : null, language, now),
    onPress: () => open(cluster),
  }));
  if (!onOrigin) {
    const { lat, lng } = origin.point;
    const pin = <OriginPin kind={origin.status} />;
    markers.push({ lat, lng, key: origin.status, label: originText(t, origin), pin, onPress: recentre });
  }

  return (
    <View testID="map" style={styles.map}>
      <MapView viewport={target} markers={markers} onMoved={onMoved} />
      {isPanned && (
        <View style={styles.top}>
          <Button
            icon="refresh"
            label={t("map.searchHere")}
            onPress={() => onSearchAround({ lat: view.lat, lng: view.lng })}
          />
        </View>
      )}
      <View style={styles.corner}>
        <IconButton icon="locate" tone="primary" label={t("map.recentre")} onPress={recentre} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: MIN_HEIGHT, borderTopWidth: size.hairline, borderColor: color.border },
  top: { position: "absolute", top: space.md, alignSelf: "center", maxWidth: "90%" },
  corner: { position: "absolute", right: space.lg, bottom: space.xl },
});
