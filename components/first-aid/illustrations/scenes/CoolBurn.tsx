import { BareForearm } from "../parts/BareForearm";
import { box } from "../parts/geometry";
import { Fill, Line, Shape } from "../parts/Shape";

const STREAM =
  "M164 74H184C184 104 183 122 190 136C198 164 184 180 184 250H166C166 180 150 164 158 134C165 120 164 104 164 74Z";

export function CoolBurn() {
  return (
    <>
      <Shape paint="metal" d={box(226, 14, 8, 22, 2) + box(212, 10, 36, 8, 4)} />
      <Shape paint="metal" d="M370 32V54H196Q186 54 186 64V70H162V62Q162 32 194 32Z" />
      <BareForearm at={[176, 156]} />
      <Shape
        paint="wound"
        d="M136 153C136 142 150 142 160 144C176 140 190 146 200 147C212 150 208 164 196 165C182 170 170 166 158 169C146 170 136 164 136 153Z"
      />
      <Fill paint="water" d={STREAM} opacity={0.75} />
      <Line paint="water" d={STREAM} />
      <Line
        paint="foam"
        d="M171 86V122M178 100V134M165 140Q162 152 166 168M184 144Q186 156 183 170M175 190V226"
        weight={1.6}
      />
      <Shape paint="water" d="M148 192Q155 204 148 205Q141 204 148 192ZM202 188Q209 200 202 201Q195 200 202 188Z" />
      <Shape paint="metal" d={box(159, 68, 30, 8, 3)} />
    </>
  );
}
