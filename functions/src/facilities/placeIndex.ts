import { uniqBy } from "es-toolkit/array";
import KDBush from "kdbush";
import { distanceM, longitudeScale, METRES_PER_DEGREE } from "../../../src/facilities/distance";
import type { Facility, Point } from "../../../src/facilities/facility";
import type { Found } from "../../../src/facilities/places";

export type Circle = Point & { radiusM: number };

/** Covers whole-metre rounding and the way a circle on a globe bulges past its east–west diameter. */
const BOX_SLACK = 1.01;

export function indexPlaces(rows: Facility[]) {
  // A row comes twice when the list shifts between two pages, or under two names of one province.
  const facilities = uniqBy(rows, ({ id }) => id);
  const tree = new KDBush(facilities.length);
  for (const { lat, lng } of facilities) tree.add(lng, lat);
  tree.finish();

  /** In no particular order. */
  function within(circle: Circle): Found[] {
    const { lat, lng, radiusM } = circle;
    const latReach = (radiusM * BOX_SLACK) / METRES_PER_DEGREE;
    const lngReach = latReach / longitudeScale(lat);
    const found: Found[] = [];
    for (const index of tree.range(lng - lngReach, lat - latReach, lng + lngReach, lat + latReach)) {
      const facility = facilities[index] as Facility;
      const distance = distanceM(circle, facility);
      if (distance <= radiusM) found.push({ facility, distanceM: distance });
    }
    return found;
  }

  return { within };
}
