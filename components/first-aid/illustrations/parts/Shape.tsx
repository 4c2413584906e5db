import { createContext, use, type PropsWithChildren } from "react";
import { G, Path } from "react-native-svg";
import { paints, picture, type Paint } from "../../../../src/ui/illustrationTokens";
import type { Point } from "./geometry";

/** Keeps every outline equally thin, however much its part is enlarged. */
const OutlineWidth = createContext<number>(picture.outline);

export interface Placement {
  at: Point;
  /** Degrees clockwise. */
  turn?: number;
  scale?: number;
  /** Swaps left and right before turning. */
  mirror?: boolean;
}

export function Placed({ at: [x, y], turn = 0, scale = 1, mirror, children }: PropsWithChildren<Placement>) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${turn}) scale(${mirror ? -scale : scale} ${scale})`}>
      <OutlineWidth value={use(OutlineWidth) / scale}>{children}</OutlineWidth>
    </G>
  );
}

interface Drawn {
  d: string;
  paint: Paint;
}

/** The fill covers the inner half of the outline, so overlapping pieces, and children, join without a seam. */
export function Shape({ d, paint, children }: PropsWithChildren<Drawn>) {
  return (
    <>
      <Line d={d} paint={paint} weight={2} />
      {children}
      <Fill d={d} paint={paint} />
    </>
  );
}

/** Colour with no outline, which also hides the seam where a limb joins the body. */
export function Fill({ d, paint, opacity }: Drawn & { opacity?: number }) {
  return <Path d={d} fill={paints[paint].fill} fillOpacity={opacity} />;
}

export function Line({ d, paint, weight = 1, dashed }: Drawn & { weight?: number; dashed?: boolean }) {
  const width = use(OutlineWidth) * weight;
  return (
    <Path
      d={d}
      fill="none"
      stroke={paints[paint].line}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={dashed ? [3 * width, 3 * width] : undefined}
    />
  );
}
