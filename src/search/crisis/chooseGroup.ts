import { maxBy } from "es-toolkit/array";
import type { Chances } from "./classifier";
import type { Matcher } from "./engine/match";
import { CRISIS_GROUPS, type CrisisGroup } from "./groups";
import { AWAKE } from "./vocabulary/body";
import { STILL_FIGHTING } from "./vocabulary/groups/not-breathing";
import { BY_PRIORITY } from "./vocabulary/priority";

// A group that the vocabulary finds gives way when it is far-fetched and the classifier is sure of another.
const FAR_FETCHED = 0.05;
const SURE = 0.8;

/** Of the groups that the vocabulary finds, the one whose first aid matters most. */
export function listedGroup(states: Matcher, counts: (group: CrisisGroup) => boolean = () => true): CrisisGroup | null {
  return BY_PRIORITY.find(({ group, signs }) => counts(group) && states(signs))?.group ?? null;
}

/** Whose first aid opens, once a text is known to be a crisis. */
export function chooseGroup(states: Matcher, chances: Chances): CrisisGroup {
  const likeliest = maxBy(CRISIS_GROUPS, (group) => chances[group]);

  function givesWay(group: CrisisGroup): boolean {
    if (group === "notBreathing") return likeliest === "strugglingToBreathe" && states(STILL_FIGHTING);
    // The helplines come with any first aid, so self-harm displaces none.
    return chances[group] < FAR_FETCHED && chances[likeliest] >= SURE && likeliest !== "selfHarm";
  }

  const listed = listedGroup(states, (group) => !givesWay(group));
  if (listed) return listed;
  if (likeliest !== "notBreathing") return likeliest;
  // The classifier alone never opens CPR. The guide for someone unresponsive checks their breathing, and leads to it.
  return states(AWAKE) && states(STILL_FIGHTING) ? "strugglingToBreathe" : "unresponsive";
}
