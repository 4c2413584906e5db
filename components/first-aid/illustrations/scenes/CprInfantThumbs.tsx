import { BabyChest } from "../parts/baby";
import { box, sleeve } from "../parts/geometry";
import { Fill, Line, Placed, Shape } from "../parts/Shape";

const CHEST = [180, 122] as const;
const SIDES = ["left", "right"] as const;

/** Drawn before the baby, because they pass behind the back. */
const FINGERS = ["M72 56C80 40 78 20 62 10L50 40Z", "M68 42C76 18 66 -4 38 -7V10Z"];

export function CprInfantThumbs() {
  return (
    <>
      <Fill paint="floor" d={box(36, -20, 288, 280, 0)} />
      {SIDES.map((side) => (
        <Placed key={side} at={CHEST} scale={1.1} mirror={side === "left"}>
          {FINGERS.map((finger) => (
            <Shape key={finger} paint="helperSkin" d={finger} />
          ))}
        </Placed>
      ))}
      <BabyChest at={CHEST} scale={1.1} />
      {SIDES.map((side) => (
        <Placed key={side} at={CHEST} scale={1.1} mirror={side === "left"}>
          <Shape
            paint="helperSkin"
            d="M0.6 14C0 6 10 5 13 12C17 21 24 28 33 31Q42 32 43 22C43 15 42 11 40 8L40 -3C52 -1 61 9 66 21C72 36 72 52 82 68L58 84C52 72 40 66 32 52C18 44 3 32 0.6 14Z"
          />
          <Line paint="helperSkin" d="M3.5 14Q5 8.5 9.5 12.5L11 17Q8 20 5 19ZM14 31L19 27M41 3Q53 10 55 27" />
          <Shape paint="helper" d={sleeve([112, 140, 22], [70, 76, 17])} />
        </Placed>
      ))}
    </>
  );
}
