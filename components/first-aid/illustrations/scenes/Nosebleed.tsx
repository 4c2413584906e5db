import { Arm } from "../parts/Arm";
import { limb, oval, sleeve } from "../parts/geometry";
import { FrontHead, ProfileHead } from "../parts/heads";
import { Arrow, CurvedArrow, Inset, Target } from "../parts/marks";
import { Fill, Line, Shape } from "../parts/Shape";

export function Nosebleed() {
  return (
    <>
      <Shape
        paint="metal"
        d={limb([30, 110, 4], [38, 208, 4], [34, 250, 4]) + limb([38, 208, 4], [126, 208, 4], [130, 250, 4])}
      />
      <Shape paint="patientTrousers" d={sleeve([70, 177, 27], [160, 186, 18], [156, 270, 13])} />
      <Shape paint="patientSkin" d={limb([122, 86, 11], [138, 64, 10])} />
      <Shape paint="patient" d={sleeve([108, 104, 28], [84, 138, 27], [71, 170, 27.5])} />
      <ProfileHead at={[144, 56]} turn={30} />
      <Arm
        of="patient"
        pose="closedPinch"
        flip
        from={[110, 104, 13]}
        elbow={[156, 159, 10]}
        wrist={[174, 110, 7.5]}
        bend={-38}
      />
      <Fill paint="patient" d={oval(110, 102, 16)} />
      <CurvedArrow at={[80, 54]} turn={-14} />
      <Inset at={[278, 112]} radius={72}>
        <FrontHead at={[0, -14]} scale={2} eyes="open" />
        <Line paint="patientSkin" d="M-4 -14Q-4 -4 -7 4M4 -14Q4 -4 7 4" />
        <Target at={[0, 6]} radius={9} />
        <Arm of="patient" pose="pinch" from={[0, 130, 18]} wrist={[0, 79, 14]} />
        <Arrow from={[-48, 7]} to={[-18, 7]} />
        <Arrow from={[48, 7]} to={[18, 7]} />
      </Inset>
    </>
  );
}
