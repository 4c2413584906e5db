import { limb } from "./geometry";

const BACK_OF_HAND = "M-4 -8H4C12 -9 20 -12 32 -11.5Q35 0 30 12C20 13 12 9 4 8H-4Z";
const THUMB = limb([11, -3, 5.5], [22, -14, 3.9], [33, -18.5, 3]);
const INDEX = limb([30, -8.4, 3.2], [44, -9.4, 2.9], [54, -9.6, 2.5]);
const MIDDLE = limb([31, -2.4, 3.2], [47, -2.8, 3], [58, -2.8, 2.6]);
const PINCH_PALM = "M-4 -8H4C11 -10 17 -18 28 -18L32 -9C26 -5 25 2 28 8L23 14.5C15 14 10 9 4 8H-4Z";
const SPARE_FINGERS = [
  limb([18, -12, 2.8], [25, -23, 2.6], [32, -26, 2.3]),
  limb([23, -13, 3], [32, -21, 2.8], [40, -22, 2.5]),
  limb([27, -13, 3.2], [38, -17.5, 3], [46, -16.5, 2.6]),
];

/** Each hand has its wrist at the origin and its forearm to the left. Digits are listed from back to front. */
export const HAND_POSES = {
  flat: {
    palm: BACK_OF_HAND,
    digits: [
      limb([28, 9, 2.9], [39, 10.2, 2.6], [47, 10.8, 2.3]),
      limb([31, 3.4, 3.1], [45, 3.8, 2.9], [55, 4, 2.5]),
      MIDDLE,
      INDEX,
      THUMB,
    ],
  },
  /** Fingers curled over, or between, those of the hand below. */
  clasp: {
    palm: BACK_OF_HAND,
    digits: [
      limb([28, 9, 2.9], [39, 11, 2.6]),
      limb([31, 3.4, 3.1], [44, 4.4, 2.8]),
      limb([31, -2.4, 3.2], [45, -3, 2.9]),
      limb([30, -8.4, 3.2], [42, -10, 2.8]),
      limb([11, -3, 5.5], [20, -12, 3.9], [30, -15, 3]),
    ],
  },
  /** From the side, bent back at the wrist so that only the heel touches. */
  heel: {
    palm: "M-4 -8H2C7 -9 6 -16 3 -25L15 -27C17 -20 19 -14 22 -7C25 0 24 9 16 9.5C11 9.5 8 8 4 8H-4Z",
    digits: [
      limb([6.5, -23, 3], [0, -34, 2.6], [-5, -40, 2.3]),
      limb([8, -25, 3], [2.5, -38, 2.8], [-3, -47, 2.4]),
      limb([10, -26, 3.2], [6, -40, 2.9], [1.5, -51, 2.5]),
      limb([12, -26, 3.2], [10, -38, 2.9], [7, -48, 2.5]),
      limb([15, -6, 5], [16.5, -20, 3.8], [15, -32, 3]),
    ],
  },
  /** From the side, on top of a `heel` hand, with its fingers hooked between the lower ones. */
  laced: {
    palm: "M-4 -8H2C7 -9 7 -16 6 -27L15 -27C17 -20 19 -14 21 -7C23 0 23 9 16 9.5C11 9.5 8 8 4 8H-4Z",
    digits: [
      limb([9, -26, 3.2], [9, -39, 3], [21, -42, 2.5]),
      limb([10, -24, 3.2], [12, -33, 3], [24, -35.5, 2.5]),
      limb([11, -20, 3], [14, -27, 2.9], [26, -29, 2.5]),
      limb([12, -15, 3], [16, -21, 2.7], [26, -22.5, 2.3]),
    ],
  },
  fist: {
    palm: "M-4 -8H4C10 -9 15 -12 22 -11Q25 0 24 13C16 13 11 9 4 8H-4Z",
    digits: [
      limb([22, 10, 3], [34, 10, 3]),
      limb([22, 4, 3.2], [37, 4, 3.2]),
      limb([22, -2.4, 3.3], [38, -2.4, 3.3]),
      limb([22, -9, 3.3], [37, -9, 3.3]),
      limb([12, -4, 5.5], [23, -11, 4.2], [31, -5, 3.3]),
    ],
  },
  twoFingers: {
    palm: BACK_OF_HAND,
    digits: [
      limb([28, 9, 2.9], [34, 9, 2.9]),
      limb([31, 3.4, 3.1], [37, 3.6, 3.1]),
      limb([11, -3, 5.5], [21, -12, 3.9], [31, -13, 3]),
      MIDDLE,
      INDEX,
    ],
  },
  pinch: {
    palm: PINCH_PALM,
    digits: [
      ...SPARE_FINGERS,
      limb([29, -12, 3.4], [42, -12.5, 3.1], [52, -7, 2.7]),
      limb([17, 7, 5.5], [36, 12, 3.9], [50, 7, 3]),
    ],
  },
  /** A pinch seen along the line between its fingertips, so that they overlap. */
  closedPinch: {
    palm: PINCH_PALM,
    digits: [
      ...SPARE_FINGERS,
      limb([29, -12, 3.4], [43, -11, 3.1], [52, -1, 2.7]),
      limb([17, 7, 5.5], [36, 9, 3.9], [50, 2, 3]),
    ],
  },
  /** From the side, palm up, curved to hold a baby's head. */
  cradle: {
    palm: "M-4 -8H4C12 -8 20 -2 32 -1L32 11C22 13 12 9 4 8H-4Z",
    digits: [
      limb([30, 8, 3.2], [47, 6, 3], [58, -3, 2.5]),
      limb([30, 5, 3.2], [46, 2, 3], [56, -8, 2.6]),
      limb([30, 2, 3.2], [42, -2, 3], [50, -10, 2.6]),
      limb([11, -2, 5.5], [22, -9, 3.9], [30, -16, 3]),
    ],
  },
  /** From the side, palm up, with thumb and fingers on either side of a baby's jaw. */
  jawHold: {
    palm: "M-4 -8H4C12 -8 20 -7 29 -5Q34 2 28 8C20 12 12 9 4 8H-4Z",
    digits: [
      limb([26, 5, 3.2], [35, 3, 3], [38, -1, 2.5]),
      limb([25, 1, 3.2], [31, -2, 3], [33, -7, 2.6]),
      limb([11, -2, 5.5], [22, -10, 4], [30, -18, 3]),
    ],
  },
} as const;
export type HandPose = keyof typeof HAND_POSES;
