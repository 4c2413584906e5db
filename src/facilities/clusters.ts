import { clamp } from "es-toolkit/math";
import Supercluster from "supercluster";
import { distanceM } from "./distance";
import { byDistance, type Place } from "./places";

/** Places nearer than this on screen share a pin, which keeps pins tappable and few. */
const PIN_SPACING_POINTS = 68;
const TILE_POINTS = 256;
const STREET_ZOOM = 18;
/** Pins regroup at each of these, and hold still during the small changes of scale that panning brings. */
const ZOOM_STEP = 0.25;
const WHOLE_WORLD: [number, number, number, number] = [-180, -90, 180, 90];

/** The places under one pin. The pin stands on the first, since pins at the middles of groups can overlap. */
export type Cluster = [Place, ...Place[]];

/** The web-map zoom level of a map this many points and degrees wide. */
export function zoomOf(width: number, lngSpan: number): number {
  const zoom = Math.log2((360 * width) / (lngSpan * TILE_POINTS));
  return clamp(Math.round(zoom / ZOOM_STEP) * ZOOM_STEP, 0, STREET_ZOOM);
}

/** Takes places nearest first. Only the level in view is indexed, since every chip changes the places. */
export function clustersAt(places: Place[], zoom: number): Cluster[] {
  const level = Math.floor(zoom);
  const index = new Supercluster<{ place: Place }>({
    minZoom: level,
    maxZoom: level,
    radius: PIN_SPACING_POINTS,
    extent: TILE_POINTS * 2 ** (zoom - level),
  }).load(
    places.map((place) => ({
      type: "Feature",
      properties: { place },
      geometry: { type: "Point", coordinates: [place.facility.lng, place.facility.lat] },
    })),
  );
  return index.getClusters(WHOLE_WORLD, level).map(({ properties }) => {
    if (!("cluster_id" in properties)) return [properties.place];
    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    return leaves.map((leaf) => leaf.properties.place).sort(byDistance) as Cluster;
  });
}

/** How far the furthest place is from the pin. */
export function spreadM(cluster: Cluster): number {
  return Math.max(...cluster.map(({ facility }) => distanceM(cluster[0].facility, facility)));
}
