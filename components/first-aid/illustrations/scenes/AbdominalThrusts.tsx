import { Arm, Hand } from "../parts/Arm";
import { limb, oval, sleeve } from "../parts/geometry";
import { ProfileHead } from "../parts/heads";
import { Arrow, Inset, Target } from "../parts/marks";
import { Fill, Shape } from "../parts/Shape";
import { BareChest } from "../parts/torsos";

export function AbdominalThrusts() {
  return (
    <>
      <Shape paint="helperTrousers" d={sleeve([66, 196, 26], [40, 280, 18]) + sleeve([70, 196, 26], [94, 280, 18])} />
      <Shape paint="helperSkin" d={limb([88, 48, 9], [82, 70, 10])} />
      <Shape paint="helper" d={sleeve([80, 94, 28], [66, 194, 27])} />
      <ProfileHead of="helper" at={[92, 42]} turn={10} scale={0.9} />
      <Shape paint="patientTrousers" d={sleeve([118, 198, 28], [128, 290, 19])} />
      <Shape paint="patientSkin" d={limb([162, 62, 9.5], [152, 82, 11])} />
      <Shape paint="patient" d={sleeve([142, 104, 29], [126, 150, 27], [118, 194, 29])} />
      <ProfileHead at={[168, 54]} turn={24} scale={0.9} />
      <Arm of="patient" pose="clasp" from={[138, 100, 12]} elbow={[178, 128, 9]} wrist={[173, 106, 6.8]} bend={-16} />
      <Fill paint="patient" d={oval(136, 98, 14.5)} />
      <Target at={[153, 157]} radius={21} />
      <Hand pose="fist" at={[135, 161]} turn={-16} scale={0.85} />
      <Arm pose="clasp" from={[80, 94, 13]} elbow={[86, 152, 11]} wrist={[125, 162, 8.4]} bend={-18} />
      <Fill paint="helper" d={oval(80, 91, 16)} />
      <Arrow from={[210, 198]} to={[177, 170]} />
      <Inset at={[284, 92]} radius={64}>
        <BareChest at={[0, -76]} scale={1.1} armSpread={25}>
          <Target at={[0, 81]} radius={13} />
          <Arm pose="fist" from={[-76, 86, 11]} wrist={[-20, 82, 7.2]} />
        </BareChest>
      </Inset>
    </>
  );
}
