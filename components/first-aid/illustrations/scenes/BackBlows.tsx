import { Arm } from "../parts/Arm";
import { limb, oval, sleeve } from "../parts/geometry";
import { ProfileHead } from "../parts/heads";
import { Arrow, Inset, Target } from "../parts/marks";
import { Fill, Shape } from "../parts/Shape";
import { BareBack } from "../parts/torsos";

export function BackBlows() {
  return (
    <>
      <Shape paint="helperTrousers" d={sleeve([62, 166, 22], [42, 250, 16]) + sleeve([66, 166, 22], [84, 250, 16])} />
      <Shape paint="helper" d={sleeve([90, 90, 12], [124, 156, 10])} />
      <Shape paint="helperSkin" d={limb([100, 42, 8], [90, 64, 9])} />
      <Shape paint="helper" d={sleeve([86, 80, 25], [64, 164, 24])} />
      <ProfileHead of="helper" at={[106, 36]} turn={24} scale={0.8} />
      <Shape paint="patientTrousers" d={sleeve([108, 166, 23], [118, 256, 16])} />
      <Shape paint="patientTrousers" d={sleeve([106, 162, 25], [98, 256, 16])} />
      <Shape paint="helper" d={limb([122, 152, 10], [140, 179, 9.5])} />
      <Shape paint="patientSkin" d={limb([204, 144, 10], [232, 150, 9])} />
      <Shape paint="patient" d={sleeve([190, 144, 26], [150, 144, 24], [110, 159, 25.5])} />
      <ProfileHead at={[238, 154]} turn={72} scale={0.82} />
      <Arm pose="flat" from={[140, 179, 9.5]} wrist={[168, 177, 7.6]} bend={-24} />
      <Fill paint="helper" d={oval(138, 176, 7)} />

      <Arm of="patient" pose="flat" from={[198, 144, 11]} elbow={[204, 196, 8.5]} wrist={[238, 216, 6.8]} bend={-16} />
      <Fill paint="patient" d={oval(197, 141, 14)} />
      <Target at={[182, 120]} radius={11} />
      <Arm pose="heel" from={[88, 78, 12]} elbow={[136, 76, 10]} wrist={[171, 103, 7.8]} bend={32} />
      <Fill paint="helper" d={oval(85, 78, 15)} />
      <Arrow from={[166, 48]} to={[181, 88]} />
      <Inset at={[296, 64]} radius={54}>
        <BareBack at={[0, 2]} scale={0.72}>
          <Target at={[0, 27]} radius={12} />
        </BareBack>
      </Inset>
    </>
  );
}
