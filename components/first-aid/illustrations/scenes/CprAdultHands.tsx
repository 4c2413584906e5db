import { StackedHands } from "../parts/Arm";
import { HeelCloseUp, KneelingHelper } from "../parts/compressions";
import { box } from "../parts/geometry";
import { Arrow, Target } from "../parts/marks";
import { Fill } from "../parts/Shape";
import { BareChest } from "../parts/torsos";

export function CprAdultHands() {
  return (
    <>
      <Fill paint="floor" d={box(0, 112, 360, 128, 0)} />
      <KneelingHelper at={[133, 67]}>
        <BareChest at={[101, 177]} turn={-90} scale={0.86} />
        <Target at={[133, 177]} radius={17} />
        <StackedHands at={[133, 168]} scale={0.75} />
      </KneelingHelper>
      <Arrow from={[76, 76]} to={[76, 126]} />
      <HeelCloseUp hands="two" />
    </>
  );
}
