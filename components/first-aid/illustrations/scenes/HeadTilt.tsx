import { Arm } from "../parts/Arm";
import { box } from "../parts/geometry";
import { ProfileHead } from "../parts/heads";
import { Arrow, CurvedArrow } from "../parts/marks";
import { Fill, Shape } from "../parts/Shape";

export function HeadTilt() {
  return (
    <>
      <Fill paint="floor" d={box(0, 200, 360, 40, 0)} />
      <Shape paint="patientSkin" d="M160 126C178 138 192 146 216 146V200C196 188 176 184 150 188Z" />
      <Shape paint="patient" d="M204 143C236 134 270 122 310 124L370 128V210H226Q200 206 196 193Q208 170 204 143Z" />
      <ProfileHead at={[128, 154]} turn={-116} scale={1.9} eyes="closed" />
      <Arm pose="flat" flip from={[-8, -20, 22]} wrist={[55, 82, 14]} bend={6} />
      <Arm pose="twoFingers" flip from={[390, -4, 24]} wrist={[237, 78, 13.5]} bend={-2} />
      <Arrow from={[156, 84]} to={[156, 38]} />
      <CurvedArrow at={[42, 172]} turn={-100} mirror />
    </>
  );
}
