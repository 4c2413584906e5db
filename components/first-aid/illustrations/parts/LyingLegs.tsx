import { limb, sleeve } from "./geometry";
import { Line, Placed, Shape, type Placement } from "./Shape";

/** From above, waist on the left and feet on the right. The origin is between the hips and the knees are at 115. */
export function LyingLegs(placement: Placement) {
  return (
    <Placed {...placement}>
      {[-1, 1].map((side) => (
        <Placed key={side} at={[0, 22 * side]} turn={side < 0 ? -2 : 182} mirror={side > 0}>
          <Shape
            paint="patientSkin"
            d={limb([4, 0, 22], [50, 0, 20.5], [100, 0, 14.5], [122, 0, 13], [148, 0, 14.5], [208, 0, 8])}
          />
          <Line paint="patientSkin" d="M112 -6Q107 0 112 6M120 -4Q122 0 120 4" />
          <Shape paint="white" d={sleeve([233, -16, 7], [226, -9, 9], [217, 0, 9], [200, 0, 9.2])} />
        </Placed>
      ))}
      <Shape paint="patientTrousers" d="M-26 -41Q0 -48 24 -47L30 -2L18 0L30 2L24 47Q0 48 -26 41Z" />
      <Line paint="patientTrousers" d="M-20 0H18" />
      <Shape paint="patient" d="M-130 -46Q-60 -38 -22 -44Q-16 0 -22 44Q-60 38 -130 46Z" />
    </Placed>
  );
}
