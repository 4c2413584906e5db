import { findSymptom, questionsOf } from "../../src/catalog";
import { conclude } from "../../src/triage/conclude";
import { walk } from "../../src/triage/walk";

/** Walks a symptom's set, picking the first of `wanted` that is on offer, and otherwise the mildest answer of an adult. */
export function answersFor(symptomId, wanted = []) {
  const questions = questionsOf(findSymptom(symptomId).questionSetId);
  const answers = [];
  for (let { current } = walk(questions, answers); current; { current } = walk(questions, answers)) {
    const { key, options } = current;
    const option =
      [...wanted, "who=adult"]
        .map((want) => options.find(({ id }) => want === id || want === `${key}=${id}`))
        .find(Boolean) ??
      options.findLast(({ finding, patient, id }) => !finding && !patient && id !== "unsure") ??
      options.findLast(({ redFlag }) => !redFlag) ??
      options.at(-1);
    answers.push({ questionId: current.id, optionId: option.id });
  }
  return answers;
}

export function pathFor(symptomId, wanted = []) {
  return walk(questionsOf(findSymptom(symptomId).questionSetId), answersFor(symptomId, wanted)).answered;
}

export function checkFor(
  symptomId,
  wanted = [],
  { id = "check-1", inputText = null, now = new Date("2027-01-11T01:00:00Z") } = {},
) {
  return conclude({
    id,
    symptom: findSymptom(symptomId),
    inputText,
    answered: pathFor(symptomId, wanted),
    now,
    appVersion: "1.0.0",
  });
}
