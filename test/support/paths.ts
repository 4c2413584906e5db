import { memoize, uniqBy } from "es-toolkit";
import { questionsOf } from "../../src/catalog";
import { CARE_LEVELS, careLevelOf } from "../../src/triage/careLevel";
import { questionAfter } from "../../src/triage/walk";

/** Higher is more urgent. */
export const urgency = (level) => (level ? CARE_LEVELS.length - CARE_LEVELS.indexOf(level) : 0);

/**
 * Every path of a symptom's set, summed up as { weight, redFlag, needs, age, length, level, example }.
 * Paths with the same summary are merged, which covers all of them without listing millions.
 */
export function pathsOf(symptom) {
  const questions = questionsOf(symptom.questionSetId);
  const end = { weight: 0, redFlag: false, length: 0, example: "" };

  const through = (question, option) =>
    from(questionAfter(option, questions)).map((rest) => {
      const path = {
        weight: option.weight + rest.weight,
        redFlag: option.redFlag || rest.redFlag,
        needs: urgency(option.needs) > urgency(rest.needs) ? option.needs : rest.needs,
        age: option.patient?.age ?? rest.age,
        length: rest.length + 1,
        example: `${question.key}=${option.id} ${rest.example}`,
      };
      return { ...path, level: careLevelOf([path], symptom.pharmacySuitable) };
    });

  const from = memoize((question) =>
    question
      ? uniqBy(
          question.options.flatMap((option) => through(question, option)),
          ({ weight, redFlag, needs, age, length }) => [weight, redFlag, needs, age, length].join(),
        )
      : [end],
  );

  return { all: from(questions[0]), through };
}

/** The fewest questions after which an adult is told that no doctor is needed, or undefined if that never happens. */
export function mildLength(symptom) {
  const mild = pathsOf(symptom).all.filter(
    ({ level, age }) => age === "adult" && urgency(level) <= urgency("pharmacy"),
  );
  return mild.length > 0 ? Math.min(...mild.map(({ length }) => length)) : undefined;
}
