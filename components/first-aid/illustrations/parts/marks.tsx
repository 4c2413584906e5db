import { useId, type PropsWithChildren } from "react";
import { Circle, ClipPath, Defs, G, Path } from "react-native-svg";
import { paints } from "../../../../src/ui/illustrationTokens";
import { heading, oval, type Point } from "./geometry";
import { Fill, Line, Placed, Shape, type Placement } from "./Shape";

export function Arrow({ from, to }: { from: Point; to: Point }) {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  return (
    <Placed at={to} turn={heading(from, to)}>
      <Shape paint="action" d={`M0 0L-14 9.5V3.5H${-length}V-3.5H-14V-9.5Z`} />
    </Placed>
  );
}

/** Curves clockwise over its origin. */
export function CurvedArrow(placement: Placement) {
  return (
    <Placed {...placement}>
      <Shape paint="action" d="M-26 6Q-5 -12 16 -4L19 -10L29 6L10 8.5L13 2.5Q-4 -3.5 -21.5 11.5Z" />
    </Placed>
  );
}

/** The contact point. */
export function Target({ at: [x, y], radius = 10 }: { at: Point; radius?: number }) {
  const red = paints.action.fill;
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={red} fillOpacity={0.2} stroke={red} strokeWidth={1.6} />
      <Circle cx={x} cy={y} r={radius / 2} fill={red} />
    </>
  );
}

/** A round close-up, whose children are drawn around its centre. */
export function Inset({ at, radius, children }: PropsWithChildren<{ at: Point; radius: number }>) {
  const id = useId();
  const disc = oval(0, 0, radius);
  return (
    <Placed at={at}>
      <Defs>
        <ClipPath id={id}>
          <Path d={disc} />
        </ClipPath>
      </Defs>
      <Fill paint="white" d={disc} />
      <G clipPath={`url(#${id})`}>{children}</G>
      <Line paint="white" d={disc} weight={1.4} />
    </Placed>
  );
}
