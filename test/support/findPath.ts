import { findSymptom, questionsOf } from "../../src/catalog";
import { AREAS } from "../../src/catalog/areas";
import type { Question } from "../../src/catalog/schema";
import { questionAfter, type Answered } from "../../src/triage/walk";

type Outcome = { score: number; redFlag: boolean };

/** An adult's answers to a symptom's questions that end in the wanted outcome, so tests outlive changes of wording. */
export function findPath(symptomId: string, isWanted: (outcome: Outcome) => boolean): Answered[] {
  const questions = questionsOf(findSymptom(symptomId).questionSetId);

  function from(question: Question | null, outcome: Outcome): Answered[] | undefined {
    if (!question || outcome.redFlag) return isWanted(outcome) ? [] : undefined;
    for (const option of question.options.filter(({ patient }) => (patient?.age ?? "adult") === "adult")) {
      const rest = from(questionAfter(option, questions), {
        score: outcome.score + option.weight,
        redFlag: option.redFlag,
      });
      if (rest) return [{ question, option }, ...rest];
    }
  }

  const path = from(questions[0], { score: 0, redFlag: false });
  if (!path) throw new Error(`No path of ${symptomId} has that outcome`);
  return path;
}

/** The names to tap in the Step Picker: body area, category and symptom. */
export function pickerSteps(symptomId: string) {
  const { bodyArea, categoryId, name } = findSymptom(symptomId);
  const area = AREAS.find(({ id }) => id === bodyArea);
  return [area.name, area.categories.find(({ id }) => id === categoryId).name, name];
}
