import type { PropsWithChildren } from "react";
import { Arm } from "./Arm";
import { limb, type Point } from "./geometry";
import { FrontHead } from "./heads";
import { Arrow, Inset, Target } from "./marks";
import { Fill, Placed, Shape } from "./Shape";

/** Faces the viewer, with `at` between the shoulders. The children are the patient and then the arms. */
export function KneelingHelper({ at, children }: PropsWithChildren<{ at: Point }>) {
  return (
    <>
      <Placed at={at}>
        <Shape paint="helperTrousers" d={limb([-21, 68, 13], [-12, 40, 16], [12, 40, 16], [21, 68, 13])} />
        <Shape paint="helper" d="M-30 -9Q0 -22 30 -9L28 38Q0 48 -28 38Z" />
      </Placed>
      {children}
      <Placed at={at}>
        <Fill paint="helper" d="M-30 -8Q0 -21 30 -8L26 12H-26Z" />
        <Shape paint="helperSkin" d={limb([0, -20, 8], [0, -9, 8.5])} />
        <FrontHead of="helper" eyes="open" at={[0, -32]} scale={0.78} />
      </Placed>
    </>
  );
}

/** From the side: the heel presses and the fingers stay off the ribs. */
export function HeelCloseUp({ hands }: { hands: "one" | "two" }) {
  return (
    <Inset at={[292, 66]} radius={58}>
      <Shape paint="patientSkin" d="M-75 60C-66 32 -40 30 -10 30C20 30 52 32 66 60V70H-75Z" />
      <Target at={[-11, 31]} radius={13} />
      <Arm pose="heel" from={[-8, -80, 14]} wrist={[-10, 5, 10.5]} />
      {hands === "two" && <Arm pose="laced" from={[-22, -80, 13]} wrist={[-11, -10, 10.5]} bend={8} />}
      <Arrow from={[-42, -20]} to={[-42, 22]} />
    </Inset>
  );
}
