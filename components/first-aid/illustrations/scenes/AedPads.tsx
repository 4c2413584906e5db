import { box } from "../parts/geometry";
import { Line, Placed, Shape, type Placement } from "../parts/Shape";
import { BareChest } from "../parts/torsos";

const BOLT = "M2 -9L-5 1.5H-0.5L-2 9L5 -1.5H0.5Z";

function Pad(placement: Placement) {
  return (
    <Placed {...placement}>
      <Shape paint="white" d={box(-11, -15, 22, 30, 4)} />
      <Shape paint="action" d={box(-9, -13, 18, 26, 2.5)} />
      <Shape paint="white" d={BOLT} />
    </Placed>
  );
}

/** The person faces the viewer, so their right collarbone is on the left of the picture. */
export function AedPads() {
  return (
    <>
      <BareChest at={[140, 98]} scale={1.2} armSpread={26}>
        <Pad at={[-22, 20]} />
        <Pad at={[34, 60]} turn={7} />
      </BareChest>
      <Line paint="gear" d="M118 141C118 204 190 232 280 208M180 188C180 208 240 206 280 200" weight={1.6} />
      <Shape paint="gear" d={box(280, 170, 62, 56, 10)} />
      <Shape paint="white" d="M311 216C284 198 294 176 311 187C328 176 338 198 311 216Z" />
      <Placed at={[311, 200]} scale={0.9}>
        <Shape paint="gear" d={BOLT} />
      </Placed>
    </>
  );
}
