import { Arm, Hand } from "../parts/Arm";
import { BabyChest, BabyTrunk, Lap } from "../parts/baby";
import { limb, oval } from "../parts/geometry";
import { BabyProfileHead } from "../parts/heads";
import { Arrow, Inset, Target } from "../parts/marks";
import { Fill, Placed, Shape } from "../parts/Shape";

export function InfantChestThrusts() {
  return (
    <>
      <Lap />
      <Placed at={[166, 134]} turn={20}>
        <Shape paint="patientSkin" d={limb([-58, -4, 13], [-72, -38, 10], [-102, -36, 6], [-108, -48, 4.5])} />
        <BabyTrunk />
        <BabyProfileHead at={[54, -2]} turn={90} mirror />
        <Arm pose="cradle" from={[-190, -80, 20]} elbow={[-110, 39, 17]} wrist={[20, 29, 11]} />
        <Shape paint="patientSkin" d={limb([-64, 2, 13], [-92, -12, 10], [-116, 6, 6], [-126, -3, 4.5])} />
        <Shape paint="patientSkin" d={limb([10, 4, 9], [-6, 28, 7.5], [-26, 38, 5])}>
          <Hand of="patient" pose="clasp" at={[-26, 38]} turn={155} scale={0.45} flip />
        </Shape>
        <Fill paint="patientSkin" d={oval(10, 2, 11.5)} />
        <Target at={[-4, -21]} radius={12} />
      </Placed>
      <Arm pose="heel" from={[160, -30, 17]} wrist={[170, 86, 10.5]} bend={4} />
      <Arrow from={[200, 18]} to={[200, 68]} />
      <Inset at={[300, 60]} radius={50}>
        <BabyChest at={[0, 16]} scale={0.62} />
      </Inset>
    </>
  );
}
