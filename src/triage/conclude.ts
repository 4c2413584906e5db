import { sortBy } from "es-toolkit/array";
import type { Patient } from "../catalog/patient";
import type { Option, Symptom } from "../catalog/schema";
import { mentionsSelfHarm } from "../search/crisis";
import { CARE_LEVELS, careLevelOf, scoreOf } from "./careLevel";
import type { Check } from "./check";
import type { Answered } from "./walk";

type Finished = {
  id: string;
  symptom: Symptom;
  inputText: string | null;
  answered: Answered[];
  now: Date;
  appVersion: string;
};

/** Turns a finished walk through a question set into the record that History keeps. */
export function conclude({ id, symptom, inputText, answered, now, appVersion }: Finished): Check {
  const options = answered.map(({ option }) => option);
  const careLevel = careLevelOf(options, symptom.pharmacySuitable);
  const findings = sortBy(
    options.filter(({ finding }) => finding),
    [rankOf],
  );
  const selfHarm = [symptom, ...findings].some(isAboutSelfHarm) || mentionsSelfHarm(inputText ?? "");
  const sensitive = selfHarm || symptom.sensitive;
  return {
    id,
    createdAt: now.toISOString(),
    inputMode: inputText === null ? "steps" : "ai",
    inputText: sensitive ? null : inputText,
    symptomId: symptom.id,
    answers: answered.map(({ question, option }) => ({ questionId: question.id, optionId: option.id })),
    score: scoreOf(options),
    careLevel,
    facilitySnapshot: [],
    lat: null,
    lng: null,
    note: null,
    patient: options.reduce<Patient>((known, { patient }) => ({ ...known, ...patient }), {}),
    appVersion,
    symptomName: symptom.name,
    findings: careLevel === "selfCare" ? [] : findings.flatMap(({ finding }) => finding ?? []),
    departments: symptom.departments,
    firstAidId: findings[0]?.firstAidId ?? symptom.firstAidId,
    sensitive,
    selfHarm,
  };
}

function rankOf({ redFlag, needs }: Option): number {
  return CARE_LEVELS.indexOf(redFlag ? "call" : (needs ?? "pharmacy"));
}

function isAboutSelfHarm({ id, firstAidId }: Symptom | Option): boolean {
  return firstAidId === "suicidal-thoughts" || id.startsWith("self-harm");
}
