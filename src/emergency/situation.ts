import type { Localized } from "../catalog/localized";
import type { Patient } from "../catalog/patient";
import { ageMentionedIn, mentionsSelfHarm } from "../search/crisis";
import { CRISIS_GUIDES, type CrisisGroup } from "../search/crisis/groups";
import type { Check } from "../triage/check";

/** What raised the interrupt: a red flag in a check, or typed words. */
export type EmergencyCause =
  { checkId: string; crisis?: undefined } | { crisis: CrisisGroup; text: string; checkId?: undefined };

/** What is known about an emergency, whichever way it was raised. */
export type Situation = {
  /** The one thing that raised it. */
  trigger: Localized | `crisis.${CrisisGroup}`;
  /** Everything worth telling 119. */
  facts: Situation["trigger"][];
  /** What the answers said. Typed words such as "baby" are too loose to pass on to 119. */
  patient: Patient;
  /** Who the first aid is for. */
  aidFor: Patient;
  firstAidId: string;
  selfHarm: boolean;
};

export function situationOfCheck({ symptomName, findings, patient, firstAidId, selfHarm }: Check): Situation {
  return {
    trigger: findings[0] ?? symptomName,
    facts: [symptomName, ...findings],
    patient,
    aidFor: patient,
    firstAidId,
    selfHarm,
  };
}

export function situationOfText(crisis: CrisisGroup, text: string): Situation {
  const trigger = `crisis.${crisis}` as const;
  return {
    trigger,
    facts: [trigger],
    patient: {},
    aidFor: { age: ageMentionedIn(text) },
    firstAidId: CRISIS_GUIDES[crisis],
    selfHarm: mentionsSelfHarm(text),
  };
}
