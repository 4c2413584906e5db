import type { Pattern } from "../engine/patterns";
import type { CrisisGroup } from "../groups";
import { inEarnest } from "./calm";
import { anaphylaxis } from "./groups/anaphylaxis";
import { birth } from "./groups/birth";
import { chokedUnconscious, choking } from "./groups/choking";
import { drowning } from "./groups/drowning";
import { electricShock } from "./groups/electric-shock";
import { heartAttack } from "./groups/heart-attack";
import { heavyBleeding } from "./groups/heavy-bleeding";
import { illBaby } from "./groups/ill-baby";
import { majorInjury } from "./groups/major-injury";
import { notBreathing } from "./groups/not-breathing";
import { poisoning } from "./groups/poisoning";
import { seizure } from "./groups/seizure";
import { selfHarm } from "./groups/self-harm";
import { stroke } from "./groups/stroke";
import { strugglingToBreathe } from "./groups/struggling-to-breathe";
import { collapsed, unresponsive } from "./groups/unresponsive";

const ROWS: { group: CrisisGroup; signs: Pattern }[] = [
  // Water and live current endanger the helper, so their guides come before CPR and lead into it.
  { group: "electricShock", signs: electricShock },
  { group: "drowning", signs: drowning },
  { group: "notBreathing", signs: chokedUnconscious },
  { group: "choking", signs: choking },
  { group: "notBreathing", signs: notBreathing },
  { group: "anaphylaxis", signs: anaphylaxis },
  { group: "heavyBleeding", signs: heavyBleeding },
  { group: "seizure", signs: seizure },
  { group: "illBaby", signs: illBaby },
  { group: "unresponsive", signs: unresponsive },
  { group: "birth", signs: birth },
  { group: "majorInjury", signs: majorInjury },
  { group: "stroke", signs: stroke },
  { group: "poisoning", signs: poisoning },
  { group: "heartAttack", signs: heartAttack },
  { group: "strugglingToBreathe", signs: strugglingToBreathe },
  // Someone who collapsed may be awake, so any named cause is the better guide.
  { group: "unresponsive", signs: collapsed },
  { group: "selfHarm", signs: selfHarm },
];

/** The first row that fits a text decides which first aid opens. A joke or a question about suicide still counts. */
export const BY_PRIORITY = ROWS.map(({ group, signs }) => ({
  group,
  signs: group === "selfHarm" ? signs : inEarnest(signs),
}));
