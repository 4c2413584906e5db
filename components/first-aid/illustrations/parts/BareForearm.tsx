import { Hand } from "./Arm";
import { sleeve, type Point } from "./geometry";
import { Placed, Shape } from "./Shape";

/** Reaches in from the left. The origin is the middle of the forearm. */
export function BareForearm({ at }: { at: Point }) {
  return (
    <Placed at={at}>
      <Shape
        paint="patientSkin"
        d="M-130 -66L-96 -28C-50 -32 10 -16 80 -12V12C20 14 -40 30 -102 24Q-118 23 -130 8L-170 -36Z"
      >
        <Hand of="patient" pose="flat" at={[76, 0]} scale={1.5} />
      </Shape>
      <Shape paint="patient" d={sleeve([-200, -108, 35], [-136, -36, 31])} />
    </Placed>
  );
}
