import { Arm } from "../parts/Arm";
import { limb, oval } from "../parts/geometry";
import { FrontHead } from "../parts/heads";
import { Arrow } from "../parts/marks";
import { Fill, Line, Placed, Shape } from "../parts/Shape";

const OPEN_EYE = "M-16 0Q0 -18 16 0Q0 17 -16 0Z";

/** Lands beside the nose and leaves by the ear, never crossing the unhurt eye. */
const STREAM =
  "M181 84C164 88 158 106 162 124C166 146 186 158 190 180Q194 210 194 250H206Q206 200 202 176C198 152 186 132 174 120C170 108 174 98 184 95Z";

export function EyeRinse() {
  return (
    <>
      <Shape paint="patientSkin" d={limb([130, 140, 32], [70, 186, 34])} />
      <Shape paint="patient" d="M-10 112Q30 118 58 148Q62 196 108 204Q124 224 126 250H-10Z" />
      <FrontHead at={[160, 112]} turn={55} scale={3.1} />
      <Fill paint="water" d={STREAM} opacity={0.75} />
      <Line paint="water" d={STREAM} />
      <Placed at={[177, 138]} turn={55}>
        <Fill paint="white" d={OPEN_EYE} opacity={0.7} />
        <Line paint="hair" d={OPEN_EYE} weight={1.3} />
        <Fill paint="hair" d={oval(0, 0, 6.5)} />
        <Fill paint="white" d={oval(-2, -2, 1.5)} />
      </Placed>
      <Placed at={[206, 72]} turn={-102}>
        <Shape paint="white" d="M-18 -26H18L14 26H-14Z" />
        <Fill paint="water" d="M-18 -26H-4L6 26H-14Z" />
      </Placed>
      <Arm pose="clasp" flip from={[400, 22, 20]} wrist={[270, 56, 13]} />
      <Arm of="patient" pose="twoFingers" flip from={[362, 262, 21]} wrist={[260, 162, 13]} bend={-22} />
      <Arm of="patient" pose="twoFingers" from={[120, 300, 20]} wrist={[146, 226, 13]} />
      <Arrow from={[218, 184]} to={[222, 228]} />
    </>
  );
}
