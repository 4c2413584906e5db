import { Arm, Hand } from "../parts/Arm";
import { BabyBack, BabyTrunk, Lap } from "../parts/baby";
import { limb, oval } from "../parts/geometry";
import { BabyProfileHead } from "../parts/heads";
import { Arrow, Inset, Target } from "../parts/marks";
import { Fill, Placed, Shape } from "../parts/Shape";

export function InfantBackBlows() {
  return (
    <>
      <Lap />
      <Placed at={[166, 134]} turn={20}>
        <BabyTrunk />
        <BabyProfileHead at={[55, -1]} turn={58} />
        <Arm pose="jawHold" from={[-190, -80, 20]} elbow={[-110, 39, 17]} wrist={[9, 33, 10.5]} />
        <Shape paint="patientSkin" d={limb([-60, 14, 13], [-58, 46, 10], [-84, 62, 6], [-80, 75, 4.5])} />
        <Shape paint="patientSkin" d={limb([4, 4, 9], [-12, 30, 7.5], [-12, 52, 5])}>
          <Hand of="patient" pose="clasp" at={[-12, 52]} turn={84} scale={0.45} />
        </Shape>
        <Fill paint="patientSkin" d={oval(5, 2, 12)} />
        <Target at={[0, -21]} radius={12} />
      </Placed>
      <Arm pose="heel" from={[130, -30, 17]} wrist={[171, 87, 10.5]} bend={20} />
      <Arrow from={[186, 20]} to={[200, 68]} />
      <Inset at={[300, 60]} radius={50}>
        <BabyBack at={[0, 20]} scale={0.62} />
      </Inset>
    </>
  );
}
