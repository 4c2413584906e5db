import { color, tones } from "./tokens";

/** A fill and its darker outline. The two skins differ so that it is clear whose hand is whose. */
export const paints = {
  helper: { fill: "#3B74E8", line: "#1B45AE" },
  helperTrousers: { fill: "#27458F", line: "#1A2F66" },
  helperSkin: { fill: "#EDB98F", line: "#96592F" },
  patient: { fill: "#C5CFDD", line: "#6F7F97" },
  patientTrousers: { fill: "#8E9DB3", line: "#586880" },
  patientSkin: { fill: "#FBDFC6", line: "#B07C55" },
  hair: { fill: "#343B4C", line: "#232938" },
  babyHair: { fill: "#8A7466", line: "#6F5B4E" },
  bone: { fill: "#FFF6EC", line: "#D3A988" },
  white: { fill: color.surface, line: color.outline },
  metal: { fill: "#CBD5E1", line: "#64748B" },
  gear: { fill: "#3F4C61", line: "#1E293B" },
  water: { fill: "#A5DCF8", line: "#3C9FD6" },
  foam: { fill: color.surface, line: color.surface },
  shadow: { fill: "#BCCCE8", line: "#BCCCE8" },
  floor: { fill: "#D8E4F8", line: "#D8E4F8" },
  /** Red is kept for the contact point, the wound and the action. */
  action: { fill: tones.danger.solid, line: color.surface },
  wound: { fill: "#F08F84", line: tones.danger.solid },
} as const;
export type Paint = keyof typeof paints;

export const picture = { width: 360, height: 240, outline: 1.1, ground: tones.primary.surface } as const;
