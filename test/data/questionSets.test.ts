import { describe, expect, test } from "@jest/globals";
import { questionsOf, SYMPTOMS } from "../../src/catalog";
import { questionAfter } from "../../src/triage/walk";
import { pathsOf, urgency } from "../support/paths";

const MAX_QUESTIONS = 12;
const MAX_OPTIONS = 8;

describe.each(SYMPTOMS.map((symptom) => [`${symptom.bodyArea}/${symptom.id}`, symptom]))("%s", (_name, symptom) => {
  const questions = questionsOf(symptom.questionSetId);
  const paths = pathsOf(symptom);
  const examplesOf = (isFault) =>
    paths.all
      .filter(isFault)
      .slice(0, 3)
      .map(({ example, level }) => `${example}→ ${level}`);
  const keysOf = (isFault) => [...new Set(questions.filter(isFault).map(({ key }) => key))];

  test("has no cycle, dangling id, repeated id or dead question", () => {
    const targets = new Set(questions.flatMap(({ options }) => options.map(({ nextQuestionId }) => nextQuestionId)));
    const leadsForward = (question, option) =>
      option.nextQuestionId === null || questionAfter(option, questions)?.order > question.order;
    expect(keysOf((question) => !question.options.every((option) => leadsForward(question, option)))).toEqual([]);
    expect(keysOf(({ id, order }) => order > 0 && !targets.has(id))).toEqual([]);
    expect(keysOf(({ options }) => new Set(options.map(({ id }) => id)).size < options.length)).toEqual([]);
    expect(
      keysOf(({ key, text }) => questions.some((other) => other.key === key && other.text.en !== text.en)),
    ).toEqual([]);
  });

  test("never asks a question twice", () => {
    const keysAfter = new Map();
    for (const question of questions.toReversed()) {
      const next = question.options.flatMap((option) => questionAfter(option, questions) ?? []);
      keysAfter.set(question, new Set(next.flatMap((later) => [later.key, ...keysAfter.get(later)])));
    }
    expect(keysOf((question) => keysAfter.get(question).has(question.key))).toEqual([]);
  });

  test("is written in both languages, with °F beside °C", () => {
    const wording = [
      symptom.name,
      ...symptom.seekCareIf,
      ...questions.flatMap(({ text, options }) => [
        text,
        ...options.flatMap(({ label, finding }) => [label, finding ?? label]),
      ]),
    ];
    expect(wording.filter(({ ko, en }) => !/[가-힣]/.test(ko) || !/[a-z]/i.test(en) || /[가-힣]/.test(en))).toEqual([]);
    expect(wording.filter(({ en }) => en.includes("°C") && !en.includes("°F"))).toEqual([]);
  });

  test("asks about life threats first, and who it is for before any level below call", () => {
    expect(questions[0].options.some(({ redFlag }) => redFlag)).toBe(true);
    expect(examplesOf(({ redFlag, age }) => !redFlag && !age)).toEqual([]);
  });

  test("ends no path lower than a finding on it needs", () => {
    expect(examplesOf(({ level, needs }) => urgency(level) < urgency(needs))).toEqual([]);
  });

  test("sends nobody to an ER on mild findings that merely add up", () => {
    expect(examplesOf(({ level, needs }) => level === "er" && needs !== "er")).toEqual([]);
  });

  test("sends no baby under 3 months to a pharmacy", () => {
    expect(examplesOf(({ level, age }) => age === "under3Months" && level === "pharmacy")).toEqual([]);
  });

  test("stays short", () => {
    expect(examplesOf(({ length }) => length > MAX_QUESTIONS)).toEqual([]);
    expect(keysOf(({ options }) => options.length > MAX_OPTIONS)).toEqual([]);
  });

  test("lists signs most serious first, so that picking the first that applies is safe", () => {
    const seriousness = ({ redFlag, needs }) => urgency(redFlag ? "call" : needs);
    const isOutOfOrder = ({ options }) =>
      options.some(
        (option, index) => index > 0 && option.id !== "unsure" && seriousness(option) > seriousness(options[index - 1]),
      );
    expect(keysOf((question) => question.listsSigns && isOutOfOrder(question))).toEqual([]);
  });

  test('never scores "Not sure" below "No"', () => {
    const isLenient = (question) => {
      const unsure = question.options.find(({ id }) => id === "unsure");
      const no = question.options.find(({ id }) => id === "no" || id === "none");
      const least = (option) => Math.min(...paths.through(question, option).map(({ level }) => urgency(level)));
      return unsure && no && (unsure.weight < no.weight || least(unsure) < least(no));
    };
    expect(keysOf(isLenient)).toEqual([]);
  });
});
