import { StackedHands } from "../parts/Arm";
import { BareForearm } from "../parts/BareForearm";
import { box } from "../parts/geometry";
import { Arrow, Target } from "../parts/marks";
import { Fill, Shape } from "../parts/Shape";

export function DirectPressure() {
  return (
    <>
      <Fill paint="floor" d={box(0, 128, 360, 112, 0)} />
      <BareForearm at={[172, 172]} />
      <Shape paint="white" d="M112 146H214Q222 176 216 208Q166 214 114 210Q120 178 112 146Z" />
      <Shape paint="white" d="M110 140Q160 136 212 142Q220 170 212 202Q162 207 110 203Q117 172 110 140Z" />
      <Target at={[163, 160]} radius={30} />
      <StackedHands at={[163, 132]} scale={1.25} />
      <Arrow from={[92, 66]} to={[92, 122]} />
      <Arrow from={[234, 66]} to={[234, 122]} />
    </>
  );
}
