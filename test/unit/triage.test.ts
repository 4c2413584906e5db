import { describe, expect, test } from "@jest/globals";
import fc from "fast-check";
import { questionsOf, SYMPTOMS } from "../../src/catalog";
import { careLevelOf, scoreOf } from "../../src/triage/careLevel";
import { departmentToAskFor } from "../../src/triage/check";
import { progressOf, walk } from "../../src/triage/walk";
import { answersFor, checkFor } from "../support/answering";

describe("the care level", () => {
  test.each([
    [9, true, "selfCare"],
    [10, true, "pharmacy"],
    [10, false, "clinicToday"],
    [29, true, "pharmacy"],
    [30, true, "clinicToday"],
    [59, true, "clinicToday"],
    [60, true, "er"],
  ])("a score of %i, pharmacy-suitable %s, gives %s", (weight, pharmacySuitable, level) => {
    expect(careLevelOf([{ weight, redFlag: false }], pharmacySuitable)).toBe(level);
  });

  test("a red flag outranks the score", () => {
    expect(careLevelOf([{ weight: 0, redFlag: true }], true)).toBe("call");
  });

  test("the score stops at 100", () => {
    expect(scoreOf(Array(12).fill({ weight: 10 }))).toBe(100);
  });
});

describe("walking a set", () => {
  test("an answer that is not on the current path is dropped, with all after it", () => {
    const [first, second, third] = answersFor("headache");
    const { answered, current } = walk(questionsOf("headache"), [first, third, second]);
    expect(answered).toHaveLength(1);
    expect(current.id).toBe(second.questionId);
  });

  test("progress rises with every answer, and ends at 1", () => {
    const picks = fc.array(fc.nat(), { minLength: 12, maxLength: 12 });
    const rises = fc.property(fc.constantFrom(...SYMPTOMS), picks, ({ questionSetId }, choices) => {
      const questions = questionsOf(questionSetId);
      const answers = [];
      let progress = 0;
      for (let { current } = walk(questions, answers); current; { current } = walk(questions, answers)) {
        const onward = current.options.filter(({ redFlag }) => !redFlag);
        const option = onward[choices[answers.length] % onward.length] ?? current.options[0];
        answers.push({ questionId: current.id, optionId: option.id });
        const next = progressOf(walk(questions, answers), questions);
        expect(next).toBeGreaterThan(progress);
        progress = next;
      }
      expect(progress).toBe(1);
    });
    fc.assert(rises, { seed: 119, numRuns: 200 });
  });
});

describe("a finished check", () => {
  test("gives the finding as its reason, never a follow-up's reassuring answer", () => {
    const check = checkFor("headache", ["after-blow"]);
    expect(check).toMatchObject({ careLevel: "er", score: 60, firstAidId: "head-injury" });
    expect(check.findings).toHaveLength(1);
    expect(check.findings[0].en).toMatch(/blow to the head/);
  });

  test("leads with the red flag, and records who the patient is", () => {
    const check = checkFor("child-fever", ["who=under3Months", "young-baby=fever"]);
    expect(check).toMatchObject({ careLevel: "call", patient: { age: "under3Months" }, firstAidId: "very-ill-baby" });
    expect(check.findings[0].en).toMatch(/38 °C/);
  });

  test.each([
    ["self-harm-thoughts", [], "feeling low"],
    ["low-mood", ["self-harm-intent"], "feeling low"],
    ["insomnia", [], "잠도 안 오고 죽고 싶어요"],
  ])("about self-harm (%s) keeps no typed words", (symptomId, wanted, inputText) => {
    expect(checkFor(symptomId, wanted, { inputText })).toMatchObject({
      inputText: null,
      sensitive: true,
      selfHarm: true,
    });
  });

  test("about anything else keeps them", () => {
    expect(checkFor("headache", [], { inputText: "머리 아파" })).toMatchObject({
      inputMode: "ai",
      inputText: "머리 아파",
      sensitive: false,
    });
  });

  test.each([
    ["headache", [], "neurology"],
    ["headache", ["who=child"], "paediatrics"],
    ["toothache", ["who=child"], "dentistry"],
  ])("for %s %j names %s as the department", (symptomId, wanted, department) => {
    expect(departmentToAskFor(checkFor(symptomId, wanted))).toBe(department);
  });
});
