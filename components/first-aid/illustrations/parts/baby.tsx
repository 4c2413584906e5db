import type { PropsWithChildren } from "react";
import { Hand } from "./Arm";
import { limb, oval, sleeve } from "./geometry";
import { BabyFrontHead } from "./heads";
import { Target } from "./marks";
import { Line, Placed, Shape, type Placement } from "./Shape";

/** A seated helper's body and thigh from the side, knee to the right. */
export function Lap() {
  return (
    <>
      <Shape paint="helperTrousers" d={sleeve([10, 172, 40], [206, 220, 27], [212, 300, 22])} />
      <Shape paint="helper" d="M-20 -10H30C40 30 40 100 44 144Q14 164 -20 158Z" />
    </>
  );
}

/** From the side, with the neck on the right and the origin in the middle of the chest. */
export function BabyTrunk() {
  return (
    <>
      <Shape paint="patientSkin" d={limb([-52, 0, 21], [-30, 0, 22.5], [4, 0, 22], [34, 0, 11])} />
      <Shape paint="white" d="M-46 -23C-86 -28 -86 28 -46 23Q-42 0 -46 -23Z" />
    </>
  );
}

/** From above, with the origin in the middle of the nipple line. */
function Baby({ children, ...placement }: PropsWithChildren<Placement>) {
  return (
    <Placed {...placement}>
      <Shape
        paint="patientSkin"
        d="M-14 -42H14Q20 -34 34 -31Q44 -22 39 -6C40 20 45 50 39 80H-39C-45 50 -40 20 -39 -6Q-44 -22 -34 -31Q-20 -34 -14 -42Z"
      >
        {[false, true].map((mirror) => (
          <Placed key={String(mirror)} at={[0, 0]} mirror={mirror}>
            <Shape paint="patientSkin" d={limb([32, -19, 12], [66, -21, 10.5], [90, -36, 6])}>
              <Hand of="patient" pose="clasp" at={[89, -35]} turn={-38} scale={0.58} />
            </Shape>
            <Shape paint="patientSkin" d={limb([22, 96, 19], [38, 136, 14], [28, 176, 9])} />
          </Placed>
        ))}
      </Shape>
      <Shape paint="white" d="M-41 74Q0 82 41 74L42 90Q18 94 11 116H-11Q-18 94 -42 90Z" />
      {children}
    </Placed>
  );
}

/** Marks the breastbone just below the nipple line. */
export function BabyChest(placement: Placement) {
  return (
    <Baby {...placement}>
      <Shape paint="bone" d={limb([0, -22, 4.5], [0, 22, 4], [0, 32, 2])} />
      <Line paint="gear" d="M-19 0H20" dashed />
      <Line paint="patientSkin" d={oval(-24, 0, 1.6) + oval(24, 0, 1.6) + oval(0, 63, 1.6, 2)} weight={1.5} />
      <BabyFrontHead at={[0, -68]} scale={1.35} />
      <Target at={[0, 12]} radius={12} />
    </Baby>
  );
}

/** Marks the place between the shoulder blades. */
export function BabyBack(placement: Placement) {
  return (
    <Baby {...placement}>
      <Shape
        paint="bone"
        d="M-16 -20Q-25 -23 -34 -18Q-31 -2 -21 9Q-14 -4 -16 -20ZM16 -20Q25 -23 34 -18Q31 -2 21 9Q14 -4 16 -20Z"
      />
      <Line paint="patientSkin" d="M0 -30V72" dashed />
      <Shape paint="patientSkin" d={oval(-32, -62, 4.5, 7) + oval(32, -62, 4.5, 7) + oval(0, -68, 31, 33)} />
      <Shape paint="babyHair" d={oval(0, -73, 31, 29)} />
      <Target at={[0, -7]} radius={12} />
    </Baby>
  );
}
