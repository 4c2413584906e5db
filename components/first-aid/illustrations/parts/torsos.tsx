import type { PropsWithChildren } from "react";
import { Hand } from "./Arm";
import { limb, oval, sleeve } from "./geometry";
import { FrontHead } from "./heads";
import { Line, Placed, Shape, type Placement } from "./Shape";

const TRUNK =
  "M-11 -26H11C11 -8 22 -8 42 -2C52 2 50 18 42 32C42 56 35 74 35 90Q35 102 38 114H-38Q-35 102 -35 90C-35 74 -42 56 -42 32C-50 18 -52 2 -42 -2C-22 -8 -11 -8 -11 -26Z";

interface TorsoProps extends PropsWithChildren<Placement> {
  /** Degrees between each arm and the body. */
  armSpread?: number;
}

/** The origin is the notch between the collarbones, and children share it. */
function Torso({ armSpread = 1, children, ...placement }: TorsoProps) {
  return (
    <Placed {...placement}>
      <Shape paint="patientSkin" d={TRUNK}>
        {[-1, 1].map((side) => (
          <Placed key={side} at={[41 * side, 11]} turn={-armSpread * side} mirror={side < 0}>
            <Shape paint="patientSkin" d={limb([0, 0, 13], [7, 66, 9], [8, 82, 9.3], [8, 122, 6.5])}>
              <Hand of="patient" pose="flat" flip at={[8, 124]} turn={88} scale={0.8} />
            </Shape>
          </Placed>
        ))}
      </Shape>
      <Shape paint="gear" d={limb([-18, 334, 10], [-31, 352, 8]) + limb([18, 334, 10], [31, 352, 8])} />
      <Shape
        paint="patientTrousers"
        d={
          "M-38 112H38L42 140H-42Z" +
          sleeve([-21, 140, 21], [-19, 240, 15], [-18, 330, 11]) +
          sleeve([21, 140, 21], [19, 240, 15], [18, 330, 11])
        }
      />
      <Line paint="patientSkin" d="M-42.5 32C-42.5 56 -35.5 74 -35.5 90M42.5 32C42.5 56 35.5 74 35.5 90" />
      <Line paint="patientTrousers" d="M-39 120H39M0 120V144" />
      {children}
    </Placed>
  );
}

/** Shows the landmarks: collarbones, breastbone, nipples, the arch of the ribs and the navel. */
export function BareChest({ headScale = 1, children, ...torso }: TorsoProps & { headScale?: number }) {
  return (
    <Torso {...torso}>
      <Shape paint="bone" d={limb([0, 7, 4.5], [0, 16, 3.2], [0, 42, 4], [0, 53, 1.5])} />
      <Line paint="patientSkin" d="M-6 2C-16 -1 -26 3 -38 1M6 2C16 -1 26 3 38 1" weight={1.3} />
      <Line paint="bone" d="M-3 57Q-12 72 -29 79M3 57Q12 72 29 79" />
      <Line paint="patientSkin" d={oval(-24, 39, 1.4) + oval(24, 39, 1.4) + oval(0, 98, 1.4, 2)} weight={1.2} />
      <FrontHead at={[0, -13 - 29 * headScale]} scale={headScale} />
      {children}
    </Torso>
  );
}

/** Shows the shoulder blades and the spine. */
export function BareBack({ children, ...torso }: TorsoProps) {
  return (
    <Torso {...torso}>
      <Shape
        paint="bone"
        d="M-15 12Q-26 9 -37 14Q-33 34 -21 47Q-13 32 -15 12ZM15 12Q26 9 37 14Q33 34 21 47Q13 32 15 12Z"
      />
      <Line paint="patientSkin" d="M0 -6V104" dashed />
      <Shape paint="patientSkin" d={oval(-21, -34, 3, 5.5) + oval(21, -34, 3, 5.5)} />
      <Shape paint="hair" d={oval(0, -43, 21, 25)} />
      {children}
    </Torso>
  );
}
