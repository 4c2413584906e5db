import { uniq } from "es-toolkit/array";
import type { Language } from "../../src/catalog/localized";
import type { Cluster } from "../../src/facilities/clusters";
import { holidayCautionFor } from "../../src/facilities/holidays";
import { hoursStatusAt } from "../../src/facilities/hoursStatus";
import { isOpen, type Place } from "../../src/facilities/places";
import { readableName, statusText } from "../../src/i18n/facilityText";
import { translators } from "../../src/i18n/translate";
import type { MapMarker } from "../../src/services/mapView";
import { PlacePin, type PinLook } from "./Pins";

function lookOf(places: Place[], covers: PinLook["covers"]): PinLook {
  const types = uniq(places.map(({ facility }) => facility.type));
  const type = types.length === 1 ? (types[0] ?? null) : null;
  return {
    type,
    count: places.length,
    open: places.some(isOpen),
    hidesEr: type === null && types.includes("er"),
    covers,
  };
}

function placeLabel({ facility: { name, type, hours } }: Place, language: Language, now: Date): string {
  const t = translators[language];
  const caution = holidayCautionFor([type], now);
  const status = statusText(t, hoursStatusAt(hours, now), now);
  return [
    readableName(name, language) ?? name,
    t(`facilityType.${type}`),
    status,
    caution && t(`hours.caution.${caution}`),
  ]
    .filter(Boolean)
    .join(", ");
}

function clusterLabel({ type, count, hidesEr }: PinLook, language: Language): string {
  const t = translators[language];
  if (type) return t("map.clusterOfType", { count, type: t(`facilityType.${type}`) });
  return t(hidesEr ? "map.clusterWithEr" : "places.count", { count });
}

export function markerFor(
  cluster: Cluster,
  covers: PinLook["covers"],
  language: Language,
  now: Date,
): Omit<MapMarker, "onPress"> {
  const { id, lat, lng } = cluster[0].facility;
  const look = lookOf(cluster, covers);
  return {
    lat,
    lng,
    key: [id, ...Object.values(look)].join(),
    label: look.count === 1 ? placeLabel(cluster[0], language, now) : clusterLabel(look, language),
    pin: <PlacePin {...look} />,
  };
}
