import { Text } from "react-native-svg";
import { color, font } from "../../../../src/ui/tokens";
import { Arm } from "../parts/Arm";
import { box, limb, oval } from "../parts/geometry";
import { LyingLegs } from "../parts/LyingLegs";
import { CurvedArrow } from "../parts/marks";
import { Fill, Line, Shape } from "../parts/Shape";

export function Tourniquet() {
  return (
    <>
      <Fill paint="floor" d={box(-20, 86, 400, 160, 0)} />
      <LyingLegs at={[72, 166]} scale={1.5} />
      <Shape paint="wound" d="M180 128C180 118 192 120 198 123C208 124 210 138 201 141C192 145 180 139 180 128Z" />
      <Line paint="wound" d="M186 127L193 129L195 134L202 136" weight={3} />
      <Shape paint="gear" d="M137 98Q145 100 153 99Q157 130 153 160Q145 159 137 162Q141 130 137 98Z" />
      <Shape paint="metal" d={limb([126, 104, 4], [171, 162, 4])} />
      <Shape paint="gear" d={oval(147, 131, 6)} />
      <Arm pose="pinch" from={[270, 280, 17]} wrist={[197, 195, 10]} />
      <CurvedArrow at={[118, 94]} turn={-36} />
      <Line paint="gear" d="M154 70V82M154 76H180M180 70V82" weight={1.5} />
      <Line paint="gear" d="M154 82V98M180 82V122" dashed />
      <Text x={170} y={60} textAnchor="middle" fontFamily={font.bold} fontSize={20} fill={color.text}>
        5–7 cm
      </Text>
    </>
  );
}
