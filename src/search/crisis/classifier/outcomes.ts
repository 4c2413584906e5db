import { CRISIS_GROUPS } from "../groups";

/** What the classifier chooses between, in the order of its scores. */
export const OUTCOMES = [...CRISIS_GROUPS, "none"] as const;
export type Outcome = (typeof OUTCOMES)[number];
