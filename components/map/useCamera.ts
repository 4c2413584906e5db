import { useState } from "react";
import { distanceM } from "../../src/facilities/distance";
import type { Point } from "../../src/facilities/facility";
import { viewportAround } from "./viewport";

/** Two searches whose centres are closer than this share of the radius find much the same places. */
const SAME_AREA_SHARE = 0.15;

/** Where the map is told to go (`target`) and where it is (`view`). It frames each new search. */
export function useCamera(centre: Point, radiusM: number) {
  const [framed, setFramed] = useState({ centre, radiusM });
  const [target, setTarget] = useState(viewportAround(centre, radiusM));
  const [view, setView] = useState(target);
  const isAwayFromCentre = (point: Point) => distanceM(point, centre) > radiusM * SAME_AREA_SHARE;
  const moveTo = (point: Point, reachM: number) => setTarget(viewportAround(point, reachM));

  if (framed.radiusM !== radiusM || isAwayFromCentre(framed.centre)) {
    setFramed({ centre, radiusM });
    // After "Search this area" the map is already there, at the zoom the person chose.
    if (framed.radiusM !== radiusM || isAwayFromCentre(view)) moveTo(centre, radiusM);
  }

  return { target, view, isPanned: isAwayFromCentre(view), onMoved: setView, moveTo };
}
