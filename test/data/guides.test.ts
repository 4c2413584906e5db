import { describe, expect, it } from "@jest/globals";
import { SYMPTOMS } from "../../src/catalog";
import { findGuide, GUIDE_GROUPS, GUIDES } from "../../src/first-aid";
import { ageVersionsOf, guideForAge, startingAge } from "../../src/first-aid/ageVersions";
import { GUIDE_IDS } from "../../src/first-aid/ids";
import { IMAGE_KEYS } from "../../src/first-aid/illustrations";
import { CRISIS_GUIDES } from "../../src/search/crisis/groups";

const STEPS = { min: 4, max: 8 };
/** What fits one page of step mode. */
const MAX_STEP_LENGTH = { ko: 75, en: 140 };

const sentences = GUIDES.flatMap(({ title, steps, warnings, callWhen }) => [title, ...steps, ...warnings, ...callWhen]);
const idsWhere = (isFaulty) => GUIDES.filter(isFaulty).map(({ id }) => id);
const textOf = (id, part, language) =>
  findGuide(id)
    [part].map((sentence) => sentence[language])
    .join(" ");

describe("the first-aid library", () => {
  it("has exactly one guide for every id", () => {
    expect(GUIDES.map(({ id }) => id).sort()).toEqual([...GUIDE_IDS].sort());
  });

  it("has a guide for every symptom and crisis group", () => {
    const wanted = [...SYMPTOMS.map(({ firstAidId }) => firstAidId), ...Object.values(CRISIS_GUIDES)];
    expect(wanted.filter((id) => !findGuide(id))).toEqual([]);
  });

  it("finds nothing for an unknown id", () => {
    expect(findGuide("constructor")).toBeUndefined();
  });

  it("opens with CPR, and lists urgent groups before the rest", () => {
    const urgency = GUIDE_GROUPS.map(({ urgent }) => urgent);
    expect(GUIDES[0].id).toBe("cpr-adult");
    expect(urgency.lastIndexOf(true)).toBeLessThan(urgency.indexOf(false));
  });

  it("uses every picture, each on a step that exists", () => {
    expect(new Set(GUIDES.flatMap(({ images }) => images.map(({ key }) => key)))).toEqual(new Set(IMAGE_KEYS));
    expect(idsWhere(({ images, steps }) => images.some(({ step }) => step >= steps.length))).toEqual([]);
  });
});

describe("every guide", () => {
  it("has 4 to 8 steps, each short enough for one page", () => {
    expect(idsWhere(({ steps }) => steps.length < STEPS.min || steps.length > STEPS.max)).toEqual([]);
    const steps = GUIDES.flatMap((guide) => guide.steps);
    expect(steps.filter(({ ko, en }) => ko.length > MAX_STEP_LENGTH.ko || en.length > MAX_STEP_LENGTH.en)).toEqual([]);
  });

  it("words each warning as a prohibition, so it cannot be misread without its heading", () => {
    const warnings = GUIDES.flatMap((guide) => guide.warnings);
    expect(warnings.filter(({ ko, en }) => !ko.includes("마세요") || !/^(Do not|Never) /.test(en))).toEqual([]);
  });

  it("keeps each language in its own field", () => {
    expect(sentences.filter(({ ko, en }) => !/[가-힣]/.test(ko) || /[가-힣]/.test(en))).toEqual([]);
  });

  it("gives the same phone numbers in both languages, and no retired one", () => {
    const phones = (text) => (text.match(/\b(119|112|109|1388)\b/g) ?? []).sort().join();
    expect(sentences.filter(({ ko, en }) => phones(ko) !== phones(en))).toEqual([]);
    expect(sentences.filter(({ ko, en }) => /1339|1393|911|999/.test(ko + en))).toEqual([]);
  });

  it("puts the right °F beside each °C in English", () => {
    const temperatures = sentences.flatMap(({ en }) => [
      ...en.matchAll(/([\d.]+) °C(?: \((?:\d+ to )?([\d.]+) °F\))?/g),
    ]);
    expect(temperatures).not.toEqual([]);
    for (const [, celsius, fahrenheit] of temperatures) {
      expect(Number(fahrenheit)).toBeCloseTo(Number(celsius) * 1.8 + 32, 0);
    }
  });

  it("gives no medicine dose", () => {
    const dose = /\d ?(mg(?!\/dL)|mcg|ml|tablets?|pills?|알|정)/i;
    expect(sentences.filter(({ ko, en }) => dose.test(ko) || dose.test(en))).toEqual([]);
  });

  it("names a publisher and a title", () => {
    expect(idsWhere(({ source }) => !/^.+, .+$/.test(source))).toEqual([]);
  });

  it("leads on to CPR if a step calls for it, and never to itself", () => {
    const isCpr = (id) => id.startsWith("cpr-");
    const callsForCpr = (id) => !isCpr(id) && textOf(id, "steps", "en").includes("CPR");
    expect(idsWhere(({ id, nextIds }) => callsForCpr(id) && !nextIds.some(isCpr))).toEqual([]);
    expect(idsWhere(({ id, nextIds }) => nextIds.includes(id))).toEqual([]);
  });
});

describe("facts that older advice or folk remedies contradict", () => {
  it.each([
    ["cpr-adult", "steps", "약 5 cm", "about 5 cm"],
    ["cpr-child", "steps", "4~5 cm", "4 to 5 cm"],
    ["cpr-infant", "steps", "두 엄지", "both thumbs"],
    ["aed", "steps", "브래지어는 옆으로", "moved aside"],
    ["choking-infant", "warnings", "배를 누르지", "baby's belly"],
    ["heavy-bleeding", "warnings", "지혈대는 풀지", "Never loosen"],
    ["burn", "steps", "20분", "20 minutes"],
    ["burn", "warnings", "된장", "doenjang"],
    ["stroke", "warnings", "우황청심원", "aspirin"],
    ["poisoning", "warnings", "토하게", "vomiting"],
    ["smoke-or-gas", "warnings", "동치미", "dongchimi"],
    ["bone-in-throat", "warnings", "맨밥", "rice"],
    ["nosebleed", "steps", "앞으로", "lean forward"],
    ["suicidal-thoughts", "steps", "109", "1388"],
  ])("%s has in its %s: %s", (id, part, ko, en) => {
    expect(textOf(id, part, "ko")).toContain(ko);
    expect(textOf(id, part, "en")).toContain(en);
  });
});

describe("age versions", () => {
  it.each([
    ["cpr-adult", "under3Months", "cpr-infant"],
    ["cpr-adult", "child", "cpr-child"],
    ["cpr-infant", "older", "cpr-adult"],
    ["choking-adult", "infant", "choking-infant"],
    ["fever", "infant", "child-fever"],
    ["cough", "child", "child-cough"],
    ["diarrhea", "child", "child-vomiting-diarrhea"],
    ["diarrhea", "adult", "diarrhea"],
    ["burn", "infant", "burn"],
    ["cpr-child", undefined, "cpr-child"],
  ])("turns %s for age %s into %s", (id, age, expected) => {
    expect(guideForAge(id, startingAge(id, { age })).id).toBe(expected);
  });

  it("offers the same switch from each version, and none where one guide serves all", () => {
    const choking = { adult: "choking-adult", child: "choking-child", infant: "choking-infant" };
    for (const id of Object.values(choking)) expect(ageVersionsOf(id)).toEqual(choking);
    expect(ageVersionsOf("burn")).toBeUndefined();
  });
});
