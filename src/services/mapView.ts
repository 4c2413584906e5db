import type { ReactElement } from "react";
import type { Point } from "../facilities/facility";

/** What a map shows: its centre, and its height and width in degrees. */
export type Viewport = Point & { latSpan: number; lngSpan: number };

export type MapMarker = Point & {
  /** Changes whenever the pin's look does, since a native map draws each pin once. */
  key: string;
  label: string;
  pin: ReactElement;
  onPress: () => void;
};

export type MapViewProps = {
  /** The map moves here whenever it is given a new object, even one with the same numbers. */
  viewport: Viewport;
  markers: MapMarker[];
  onMoved: (viewport: Viewport) => void;
};
