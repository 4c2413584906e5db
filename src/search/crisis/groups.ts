import type { GuideId } from "../../first-aid/ids";

export const CRISIS_GROUPS = [
  "notBreathing",
  "strugglingToBreathe",
  "unresponsive",
  "heavyBleeding",
  "majorInjury",
  "choking",
  "seizure",
  "stroke",
  "heartAttack",
  "anaphylaxis",
  "poisoning",
  "drowning",
  "illBaby",
  "electricShock",
  "birth",
  "selfHarm",
] as const;
export type CrisisGroup = (typeof CRISIS_GROUPS)[number];

/** The first aid that each kind of crisis opens. */
export const CRISIS_GUIDES: Record<CrisisGroup, GuideId> = {
  notBreathing: "cpr-adult",
  strugglingToBreathe: "breathing-trouble",
  unresponsive: "unresponsive",
  heavyBleeding: "heavy-bleeding",
  majorInjury: "major-injury",
  choking: "choking-adult",
  seizure: "seizure",
  stroke: "stroke",
  heartAttack: "heart-attack",
  anaphylaxis: "anaphylaxis",
  poisoning: "poisoning",
  drowning: "drowning",
  illBaby: "very-ill-baby",
  electricShock: "electric-shock",
  birth: "emergency-birth",
  selfHarm: "suicidal-thoughts",
};
