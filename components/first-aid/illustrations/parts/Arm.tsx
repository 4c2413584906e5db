import { heading, sleeve, type Joint } from "./geometry";
import { HAND_POSES, type HandPose } from "./handPoses";
import { Placed, Shape, type Placement } from "./Shape";

/** The cuff that fits a hand drawn at full size. */
const CUFF_RADIUS = 10;

interface HandProps {
  pose: HandPose;
  of?: "helper" | "patient";
  /** Puts the thumb on the other side. */
  flip?: boolean;
}

export function Hand({ pose, of = "helper", flip, turn = 0, ...placement }: HandProps & Omit<Placement, "mirror">) {
  const { palm, digits } = HAND_POSES[pose];
  return (
    <Placed {...placement} mirror={flip} turn={flip ? turn + 180 : turn}>
      <Shape paint={`${of}Skin`} d={palm}>
        {digits.map((digit) => (
          <Shape key={digit} paint={`${of}Skin`} d={digit} />
        ))}
      </Shape>
    </Placed>
  );
}

interface ArmProps extends HandProps {
  from: Joint;
  elbow?: Joint;
  wrist: Joint;
  /** Degrees clockwise from the line of the forearm. */
  bend?: number;
}

/** A sleeve, with a hand sized to its cuff. */
export function Arm({ from, elbow, wrist, bend = 0, of = "helper", ...hand }: ArmProps) {
  const [x, y, cuff] = wrist;
  return (
    <>
      <Hand {...hand} of={of} at={[x, y]} turn={heading(elbow ?? from, wrist) + bend} scale={cuff / CUFF_RADIUS} />
      <Shape paint={of} d={elbow ? sleeve(from, elbow, wrist) : sleeve(from, wrist)} />
    </>
  );
}

/** Two straight arms from the front, one hand on the other. The origin is at the wrists and the shoulders are at -132. */
export function StackedHands(placement: Placement) {
  return (
    <Placed {...placement}>
      <Hand pose="flat" at={[8, 0]} turn={112} />
      <Shape paint="helper" d={sleeve([36, -132, 14.5], [22, -64, 12], [8, 0, 9.5])} />
      <Hand pose="clasp" flip at={[-7, -2]} turn={68} />
      <Shape paint="helper" d={sleeve([-36, -132, 14.5], [-21, -64, 12], [-7, -2, 9.5])} />
    </Placed>
  );
}
