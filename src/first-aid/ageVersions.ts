import { GUIDES_BY_ID } from ".";
import type { AgeBand, Patient } from "../catalog/patient";
import { GUIDE_AGES, type Guide, type GuideAge } from "./guide";
import type { GuideId } from "./ids";

type AgeVersions = Partial<Record<GuideAge, GuideId>>;

const VERSIONS: AgeVersions[] = [
  { adult: "cpr-adult", child: "cpr-child", infant: "cpr-infant" },
  { adult: "choking-adult", child: "choking-child", infant: "choking-infant" },
  { adult: "fever", child: "child-fever", infant: "child-fever" },
  { adult: "cough", child: "child-cough", infant: "child-cough" },
  { adult: "vomiting", child: "child-vomiting-diarrhea", infant: "child-vomiting-diarrhea" },
  { adult: "diarrhea", child: "child-vomiting-diarrhea", infant: "child-vomiting-diarrhea" },
];

const GUIDE_AGE: Record<AgeBand, GuideAge> = {
  under3Months: "infant",
  infant: "infant",
  child: "child",
  adult: "adult",
  older: "adult",
};

/** Undefined where one guide serves every age. A child and an infant may share a guide. */
export function ageVersionsOf(id: GuideId): AgeVersions | undefined {
  return VERSIONS.find((versions) => Object.values(versions).includes(id));
}

export function guideForAge(id: GuideId, age: GuideAge): Guide {
  return GUIDES_BY_ID[ageVersionsOf(id)?.[age] ?? id];
}

/** The patient's age when it is known, and otherwise the age the guide was written for. */
export function startingAge(id: GuideId, { age }: Patient = {}): GuideAge {
  if (age) return GUIDE_AGE[age];
  return GUIDE_AGES.find((version) => ageVersionsOf(id)?.[version] === id) ?? "adult";
}
