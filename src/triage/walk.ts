import { memoize } from "es-toolkit/function";
import type { Option, Question } from "../catalog/schema";

export type AnswerIds = { questionId: string; optionId: string };
export type Answered = { question: Question; option: Option };

export type Walk = {
  answered: Answered[];
  /** Null once the set has ended. */
  current: Question | null;
};

/** Follows the answers from the set's first question, and stops at the first that is not on that path. */
export function walk(questions: Question[], answers: AnswerIds[]): Walk {
  const answered: Answered[] = [];
  let current = questions[0] ?? null;
  for (const { questionId, optionId } of answers) {
    const option = current?.id === questionId ? current.options.find(({ id }) => id === optionId) : undefined;
    if (!current || !option) break;
    answered.push({ question: current, option });
    current = questionAfter(option, questions);
  }
  return { answered, current };
}

/** From 0 to 1. It assumes the longest remaining path, so it never falls while moving forward. */
export function progressOf({ answered, current }: Walk, questions: Question[]): number {
  const longestFrom: (question: Question | null) => number = memoize((question: Question | null) =>
    question ? 1 + Math.max(...question.options.map((option) => longestFrom(questionAfter(option, questions)))) : 0,
  );
  return answered.length / (answered.length + longestFrom(current));
}

export function questionAfter({ nextQuestionId }: Option, questions: Question[]): Question | null {
  return questions.find(({ id }) => id === nextQuestionId) ?? null;
}
