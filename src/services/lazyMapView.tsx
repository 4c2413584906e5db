import { lazy, Suspense, type ComponentType } from "react";
import type { MapViewProps } from "./mapView";

type MapView = ComponentType<MapViewProps>;

/** Keeps the map library out of start-up: it loads when a map is first drawn. */
export function lazyMapView(load: () => Promise<{ default: MapView }>): MapView {
  const Loaded = lazy(load);
  return function LazyMapView(props) {
    return (
      <Suspense>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
