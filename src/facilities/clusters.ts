import { clamp } from "es-toolkit/math";
import Supercluster from "supercluster";
import { distanceM } from "./distance";
import type { Point } from "./facility";
import type { Place } from "./places";

/** Places nearer than this on screen share a pin, which keeps pins tappable and few. */
const PIN_SPACING_POINTS = 64;
const TILE_POINTS = 256;
const STREET_ZOOM = 18;
const WHOLE_WORLD: [number, number, number, number] = [-180, -90, 180, 90];

/** One pin on the map, standing for one place or many. */
export type Cluster = Point & { places: Place[] };

/** The web-map zoom level of a map this many points and degrees wide. */
export function zoomOf(width: number, lngSpan: number): number {
  return clamp(Math.round(Math.log2((360 * width) / (lngSpan * TILE_POINTS))), 0, STREET_ZOOM);
}

/** Only the level in view is indexed, since the places change with every chip and the zoom seldom does. */
export function clustersAt(places: Place[], zoom: number): Cluster[] {
  const index = new Supercluster<{ place: Place }>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: PIN_SPACING_POINTS,
    extent: TILE_POINTS,
  }).load(
    places.map((place) => ({
      type: "Feature",
      properties: { place },
      geometry: { type: "Point", coordinates: [place.facility.lng, place.facility.lat] },
    })),
  );
  return index.getClusters(WHOLE_WORLD, zoom).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    if (!("cluster_id" in properties)) return { lat, lng, places: [properties.place] };
    return { lat, lng, places: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.place) };
  });
}

/** How far the furthest place is from the pin. */
export function spreadM(cluster: Cluster): number {
  return Math.max(...cluster.places.map(({ facility }) => distanceM(cluster, facility)));
}
