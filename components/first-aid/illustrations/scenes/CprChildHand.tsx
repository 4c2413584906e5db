import { Arm } from "../parts/Arm";
import { HeelCloseUp, KneelingHelper } from "../parts/compressions";
import { box } from "../parts/geometry";
import { Arrow, Target } from "../parts/marks";
import { Fill } from "../parts/Shape";
import { BareChest } from "../parts/torsos";

export function CprChildHand() {
  return (
    <>
      <Fill paint="floor" d={box(0, 112, 360, 128, 0)} />
      <KneelingHelper at={[116, 76]}>
        <BareChest at={[120, 187]} turn={-90} scale={0.63} headScale={1.35} />
        <Target at={[143, 187]} radius={14} />
        <Arm pose="flat" flip from={[143, 78, 11]} wrist={[143, 178, 6.8]} />
        <Arm pose="flat" from={[89, 78, 11]} elbow={[68, 116, 9]} wrist={[65, 160, 6.8]} bend={-4} />
      </KneelingHelper>
      <Arrow from={[176, 92]} to={[176, 140]} />
      <HeelCloseUp hands="one" />
    </>
  );
}
