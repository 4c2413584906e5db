/** Every colour and size in the app. LOOK.md says how they are used. */

export const color = {
  page: "#F3F7FD",
  orb: "rgba(37, 99, 235, 0.05)",
  surface: "#FFFFFF",
  subtle: "#E9EFF7",
  border: "#DFE6F0",
  /** The edge of a control, which needs 3:1 against the page. */
  outline: "#7C8BA1",
  text: "#0F172A",
  muted: "#475569",
  onSolid: "#FFFFFF",
  scrim: "rgba(15, 23, 42, 0.5)",
  emergencyPage: "#B91C1C",
  clear: "transparent",
} as const;

/** White text passes 4.5:1 on each `solid`, and each `text` passes on its `surface` and on the page. */
export const tones = {
  primary: { solid: "#1D4ED8", text: "#1D4ED8", surface: "#EAF1FF", border: "#BFD5FE" },
  danger: { solid: "#D42222", text: "#B91C1C", surface: "#FEF1F1", border: "#FCC9C9" },
  warning: { solid: "#B45309", text: "#92400E", surface: "#FFF8E6", border: "#FBE19A" },
  success: { solid: "#15803D", text: "#166534", surface: "#EDFBF1", border: "#B7EBC8" },
  teal: { solid: "#0F766E", text: "#115E59", surface: "#E9FAF7", border: "#A7E8DE" },
  violet: { solid: "#6D28D9", text: "#5B21B6", surface: "#F4F0FF", border: "#D9CEFD" },
  neutral: { solid: "#475569", text: "#475569", surface: "#EEF2F7", border: "#D5DDE8" },
} as const;
export type Tone = keyof typeof tones;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { md: 14, lg: 18, card: 24, round: 999 } as const;

export const size = {
  hairline: 1,
  stroke: 2,
  touch: 48,
  largeTouch: 60,
  tile: 44,
  callButton: 124,
  /** Pages stop growing here, so that lines stay readable on a tablet. */
  page: 640,
  icon: { sm: 16, md: 22, lg: 28, xl: 44 },
} as const;

export const font = { regular: "Pretendard-Regular", bold: "Pretendard-Bold" } as const;

export const typeScale = {
  numeral: { fontSize: 56, leading: 1.15, fontFamily: font.bold },
  title: { fontSize: 26, leading: 1.3, fontFamily: font.bold },
  prompt: { fontSize: 22, leading: 1.35, fontFamily: font.bold },
  heading: { fontSize: 19, leading: 1.35, fontFamily: font.bold },
  strong: { fontSize: 17, leading: 1.4, fontFamily: font.bold },
  body: { fontSize: 17, leading: 1.45, fontFamily: font.regular },
  detail: { fontSize: 16, leading: 1.4, fontFamily: font.regular },
  label: { fontSize: 14, leading: 1.35, fontFamily: font.bold },
} as const;
export type TextVariant = keyof typeof typeScale;

/** Titles stop growing at this size, as both platforms' own do, so that a word still fits on a line. */
export const MAX_SCALED_FONT_SIZE = 40;

/** Text in a bar that stays on screen grows only this much, so that it never crowds out the page. */
export const MAX_BAR_SCALE = 1.25;

export const motion = { fadeMs: 160, pulseMs: 800 } as const;

export const shadow = {
  card: "0 1px 3px rgba(15, 23, 42, 0.04)",
  raised: "0 6px 18px rgba(15, 23, 42, 0.14)",
} as const;
