import { Arm, Hand } from "../parts/Arm";
import { box, limb, oval, sleeve } from "../parts/geometry";
import { FrontHead } from "../parts/heads";
import { Fill, Shape } from "../parts/Shape";

export function RecoveryPosition() {
  return (
    <>
      <Fill paint="floor" d={box(0, 56, 360, 184, 0)} />
      <Fill
        paint="shadow"
        d={limb([44, 134, 12], [120, 134, 14], [200, 132, 14], [334, 134, 8]) + limb([210, 176, 11], [282, 166, 8])}
      />
      <Shape paint="gear" d={limb([331, 121, 7.5], [340, 137, 5.5])} />
      <Shape paint="patientTrousers" d={sleeve([204, 118, 19], [268, 123, 13], [327, 122, 8.5])} />
      <Arm of="patient" pose="flat" flip from={[108, 130, 11]} elbow={[96, 178, 9]} wrist={[56, 182, 7]} />
      <Shape paint="patientSkin" d={limb([70, 108, 9], [100, 108, 11])} />
      <Shape paint="gear" d={limb([277, 156, 7.5], [284, 175, 5.5])} />
      <Shape paint="patientTrousers" d={sleeve([198, 106, 25], [210, 166, 14.5], [273, 156, 8.5])} />
      <Shape
        paint="patient"
        d="M92 100C92 82 102 74 118 76C144 78 164 88 190 81Q182 110 188 138C160 140 130 142 108 141Q92 138 92 118Z"
      />
      <Hand of="patient" pose="flat" at={[84, 133]} turn={190} scale={0.82} />
      <FrontHead at={[58, 109]} turn={-74} scale={0.88} faceShift={-4} />
      <Shape paint="patient" d={sleeve([112, 92, 12], [130, 142, 10], [85, 135, 7.8])} />
      <Fill paint="patient" d={oval(112, 91, 14, 13.5)} />
    </>
  );
}
