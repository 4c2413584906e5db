import { Arm } from "../parts/Arm";
import { box } from "../parts/geometry";
import { LyingLegs } from "../parts/LyingLegs";
import { Arrow, Target } from "../parts/marks";
import { Line, Shape } from "../parts/Shape";

export function AutoInjector() {
  return (
    <>
      <LyingLegs at={[66, 174]} scale={1.15} />
      <Target at={[136, 125]} radius={13} />
      <Shape paint="gear" d={box(130, 104, 12, 20, 3)} />
      <Shape paint="white" d={box(127, 30, 18, 78, 6)} />
      <Arm pose="fist" from={[-10, 46, 18]} wrist={[98, 66, 12.5]} bend={-10} />
      <Line paint="gear" d="M146 104H162V123" weight={1.3} />
      <Arrow from={[180, 40]} to={[180, 96]} />
    </>
  );
}
