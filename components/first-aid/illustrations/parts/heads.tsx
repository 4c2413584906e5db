import { oval } from "./geometry";
import { Line, Placed, Shape, type Placement } from "./Shape";

interface HeadProps extends Placement {
  of?: "helper" | "patient";
  eyes?: "open" | "closed";
}

/** Faces right, with the ear near the origin. */
export function ProfileHead({ of = "patient", eyes = "open", ...placement }: HeadProps) {
  const skin = `${of}Skin` as const;
  return (
    <Placed {...placement}>
      <Shape
        paint={skin}
        d="M-2 -30C10 -30 20 -24 22 -12Q23 -8 22 -4Q24 1 27.5 5.5C28.5 8 25.5 9.5 23 10Q23 12 24 13.5Q23.5 15.2 19.5 16Q23 17 23 18.5Q21 20 21 22C22 27 19 29 15 29C8 28 0 23 -4 16C-14 18 -26 10 -26 -6C-26 -20 -16 -30 -2 -30Z"
      />
      <Shape
        paint="hair"
        d="M19 -21C19 -29 8 -32 -3 -32C-18 -32 -28 -21 -27 -5C-26 5 -22 12 -15 16C-10 13 -8 8 -7 3L2 1L3 -8C8 -11 9 -16 9 -20Q14 -19 19 -21Z"
      />
      <Shape paint={skin} d={oval(-3.5, 3, 3.6, 5.6)} />
      <Line paint={skin} d="M-2.5 0Q-6 1 -3.5 5.5" />
      <Line paint="hair" d="M13 -8.5Q17 -10 20.5 -8.5" weight={1.2} />
      {eyes === "open" ? (
        <Shape paint="hair" d={oval(17, -3, 0.5, 1)} />
      ) : (
        <Line paint="hair" d="M13 -3Q16 -0.5 19.5 -2.5" />
      )}
    </Placed>
  );
}

/** `faceShift` slides the features sideways, so that the head looks partly turned. */
export function FrontHead({
  of = "patient",
  eyes = "closed",
  faceShift = 0,
  ...placement
}: HeadProps & { faceShift?: number }) {
  const skin = `${of}Skin` as const;
  return (
    <Placed {...placement}>
      <Shape paint={skin} d={oval(-21, 3, 3.2, 5.5) + oval(21, 3, 3.2, 5.5)} />
      <Shape paint={skin} d="M0 -29C14 -29 21 -19 21 -5C21 14 13 29 0 29C-13 29 -21 14 -21 -5C-21 -19 -14 -29 0 -29Z" />
      <Shape
        paint="hair"
        d="M-21 -3C-26 -21 -15 -32 0 -32C15 -32 26 -21 21 -3Q19 -13 13 -19C4 -15 -8 -15 -16 -16Q-20 -11 -21 -3Z"
      />
      <Placed at={[faceShift, 0]}>
        <Line paint="hair" d="M-14 -6Q-9 -8.5 -5 -6.5M14 -6Q9 -8.5 5 -6.5" weight={1.2} />
        {eyes === "open" ? (
          <Shape paint="hair" d={oval(-9, 0.5, 0.8, 1.1) + oval(9, 0.5, 0.8, 1.1)} />
        ) : (
          <Line paint="hair" d="M-13 0Q-9 3 -5 0M13 0Q9 3 5 0" />
        )}
        <Line paint={skin} d="M-3.5 11Q0 14 3.5 11M-5 19.5Q0 18.5 5 19.5" />
      </Placed>
    </Placed>
  );
}

/** Faces right, like `ProfileHead`. */
export function BabyProfileHead(placement: Placement) {
  return (
    <Placed {...placement}>
      <Shape
        paint="patientSkin"
        d="M-2 -27C14 -27 24 -17 24 -5Q24 -1 23 2Q28 7 26 9L23.5 10.5L24 13.5L19 15.5L22 18C22 23 18 26 11 26C4 26 -2 23 -6 20C-19 19 -28 10 -28 -4C-28 -18 -16 -27 -2 -27Z"
      />
      <Shape paint="babyHair" d="M16 -21C4 -31 -28 -30 -28 -4Q-28 7 -20 14C-16 4 -14 -6 -5 -12Q4 -20 16 -21Z" />
      <Line paint="patientSkin" d="M-1 3C-8 0 -8 13 -1 12" />
      <Line paint="hair" d="M13 2Q16 4.5 19.5 2.5" />
    </Placed>
  );
}

export function BabyFrontHead(placement: Placement) {
  return (
    <Placed {...placement}>
      <Shape paint="patientSkin" d={oval(-24, 5, 3.5, 5) + oval(24, 5, 3.5, 5)} />
      <Shape paint="patientSkin" d={oval(0, 0, 24, 26)} />
      <Shape paint="babyHair" d="M-22 -10C-17 -32 17 -32 22 -10Q15 -19 6 -19Q3 -14 -3 -14L-1 -19Q-14 -20 -22 -10Z" />
      <Line paint="hair" d="M-14 3Q-10 6 -6 3M14 3Q10 6 6 3" />
      <Line paint="patientSkin" d="M-2.5 11Q0 13 2.5 11M-3.5 18Q0 17 3.5 18M-14 -3Q-10 -5 -6 -3.5M14 -3Q10 -5 6 -3.5" />
    </Placed>
  );
}
