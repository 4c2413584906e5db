import { describe, expect, test } from "@jest/globals";
import { median } from "es-toolkit";
import { readFileSync } from "node:fs";
import { CATEGORIES, findSymptom, QUESTION_SETS, questionsOf, SYMPTOMS } from "../../src/catalog";
import { AREAS } from "../../src/catalog/areas";
import { findGuide } from "../../src/first-aid";
import { CRISIS_GROUPS, CRISIS_GUIDES } from "../../src/search/crisis/groups";
import { needsDoctor } from "../../src/triage/careLevel";
import { checkFor } from "../support/answering";
import { mildLength, pathsOf } from "../support/paths";

const idsOf = (records) => records.map(({ id }) => id);

describe("the catalog", () => {
  test("holds every required symptom", () => {
    const required = readFileSync(`${__dirname}/required-symptoms.txt`, "utf8").trim().split(/\s+/);
    expect(required.filter((id) => !findSymptom(id))).toEqual([]);
  });

  test.each([
    ["symptom", SYMPTOMS],
    ["category", CATEGORIES],
    ["question set", QUESTION_SETS],
  ])("uses no %s id twice", (_kind, records) => {
    expect(idsOf(records)).toEqual([...new Set(idsOf(records))]);
  });

  test("relates each symptom only to others that exist", () => {
    expect(
      idsOf(
        SYMPTOMS.filter(({ id, relatedIds }) => relatedIds.some((related) => related === id || !findSymptom(related))),
      ),
    ).toEqual([]);
  });

  test("has at least 90 question sets", () => {
    expect(QUESTION_SETS.length).toBeGreaterThanOrEqual(90);
  });

  test("offers 1 to 8 choices below the body-area level", () => {
    const choices = AREAS.flatMap(({ categories }) => [categories, ...categories.map(({ symptoms }) => symptoms)]);
    expect(choices.filter(({ length }) => length < 1 || length > 8).map(idsOf)).toEqual([]);
  });

  test("ends a mild case in a median of at most 7 questions", () => {
    expect(median(SYMPTOMS.flatMap((symptom) => mildLength(symptom) ?? []))).toBeLessThanOrEqual(7);
  });

  test("has a guide for every symptom, finding and crisis group", () => {
    const options = QUESTION_SETS.flatMap(({ id }) => questionsOf(id)).flatMap((question) => question.options);
    const wanted = [
      ...[...SYMPTOMS, ...options].flatMap(({ firstAidId }) => firstAidId ?? []),
      ...CRISIS_GROUPS.map((group) => CRISIS_GUIDES[group]),
    ];
    expect([...new Set(wanted)].filter((id) => !findGuide(id))).toEqual([]);
  });
});

describe("whatever else is answered", () => {
  const optionsOf = (symptom) =>
    questionsOf(symptom.questionSetId).flatMap((question) => question.options.map((option) => ({ question, option })));

  test("every baby under 3 months is asked about fever next, and fever is a red flag", () => {
    const unasked = SYMPTOMS.filter((symptom) =>
      optionsOf(symptom).some(({ option }) => {
        const next = questionsOf(symptom.questionSetId).find(({ id }) => id === option.nextQuestionId);
        return (
          option.patient?.age === "under3Months" &&
          !option.redFlag &&
          !next?.options.some(({ id, redFlag }) => id === "fever" && redFlag)
        );
      }),
    );
    expect(idsOf(unasked)).toEqual([]);
  });

  test("a red flag never opens a home-care guide: its steps name 119", () => {
    const opened = SYMPTOMS.flatMap((symptom) =>
      optionsOf(symptom)
        .filter(({ option }) => option.redFlag)
        .map(({ option }) => option.firstAidId ?? symptom.firstAidId),
    );
    expect([...new Set(opened)].filter((id) => !findGuide(id).steps.some(({ en }) => en.includes("119")))).toEqual([]);
  });

  test("no self-harm path ends at home or at a pharmacy", () => {
    const paths = SYMPTOMS.flatMap((symptom) =>
      optionsOf(symptom)
        .filter(
          ({ option }) =>
            symptom.id === "self-harm-thoughts" ||
            option.firstAidId === "suicidal-thoughts" ||
            option.id.startsWith("self-harm"),
        )
        .flatMap(({ question, option }) => pathsOf(symptom).through(question, option)),
    );
    expect(paths.length).toBeGreaterThan(0);
    expect(paths.filter(({ level }) => !needsDoctor(level))).toEqual([]);
  });
});

describe("known cases", () => {
  const babyRoutes = [
    "fever",
    "child-fever",
    "cough",
    "child-cough",
    "rash",
    "child-rash",
    "nausea-vomiting",
    "child-vomiting",
    "diarrhea",
    "child-diarrhea",
    "crying-baby",
    "poor-feeding",
  ];
  test.each(babyRoutes)("a feverish baby under 3 months reaches call from %s", (id) => {
    expect(checkFor(id, ["who=under3Months", "young-baby=fever"])).toMatchObject({
      careLevel: "call",
      patient: { age: "under3Months" },
    });
  });

  test.each(["chest-pain", "indigestion", "heartburn", "jaw-pain", "anxiety"])(
    "heart-attack signs reach call from %s",
    (id) => {
      expect(checkFor(id, ["heart-attack"])).toMatchObject({ careLevel: "call", firstAidId: "heart-attack" });
    },
  );

  test("headache with vision change in late pregnancy reaches call", () => {
    expect(checkFor("headache", ["latePregnancy", "pre-eclampsia=vision"])).toMatchObject({
      careLevel: "call",
      firstAidId: "pregnancy-warning",
    });
  });

  test.each([
    ["fever", /no spleen/],
    ["high-blood-sugar", /type 1, even thirst with nausea/],
    ["frequent-urination", /type 1, even thirst with nausea/],
  ])("%s has a red flag for %s, which looks mild at first", (id, wording) => {
    const options = questionsOf(findSymptom(id).questionSetId).flatMap((question) => question.options);
    expect(options.find(({ label }) => wording.test(label.en))).toMatchObject({ redFlag: true });
  });

  test.each(["common-cold", "mouth-ulcer", "insect-bite", "back-pain"])("an ordinary %s needs no doctor", (id) => {
    expect(["selfCare", "pharmacy"]).toContain(checkFor(id).careLevel);
  });
});
