import seedrandom from "seedrandom";
import { longitudeScale, METRES_PER_DEGREE } from "../src/facilities/distance";
import type { Point } from "../src/facilities/facility";

export type Dice = ReturnType<typeof createDice>;

/** The same seed always gives the same throws. */
export function createDice(seed: string) {
  const random = seedrandom.alea(seed);
  const int = (least: number, most: number) => least + Math.floor(random() * (most - least + 1));
  return {
    int,
    between: (least: number, most: number) => least + random() * (most - least),
    chance: (probability: number) => random() < probability,
    pick: <Item>(items: readonly Item[]) => items[int(0, items.length - 1)] as Item,
    /** Even over distance rather than area, so points crowd towards the centre as a town does. */
    near({ lat, lng }: Point, reachM: number): Point {
      const [degrees, bearing] = [(random() * reachM) / METRES_PER_DEGREE, random() * 2 * Math.PI];
      return { lat: lat + degrees * Math.cos(bearing), lng: lng + (degrees * Math.sin(bearing)) / longitudeScale(lat) };
    },
  };
}
