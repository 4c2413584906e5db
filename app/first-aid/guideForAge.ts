import type { Patient } from "../../src/catalog/patient";
import { findGuide } from "../../src/first-aid";
import { ageVersionsOf, guideForPatient } from "../../src/first-aid/ageVersions";
import { GUIDE_AGES, type Guide, type GuideAge } from "../../src/first-aid/guide";
import type { GuideId } from "../../src/first-aid/ids";

export function guideForAge(id: GuideId, age: GuideAge): Guide {
  return findGuide(guideForPatient(id, { age })) as Guide;
}

export function startingAge(id: GuideId, { age }: Patient = {}): GuideAge {
  if (age) return age === "under3Months" ? "infant" : age === "older" ? "adult" : age;
  return GUIDE_AGES.find((candidate) => ageVersionsOf(id)?.[candidate] === id) ?? "adult";
}
