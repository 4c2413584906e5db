import { expect, test } from "@jest/globals";
import { SYMPTOMS } from "../../src/catalog";
import { inspect, jsonLines } from "./support";

test("catalog prints the four arrays whole", () => {
  const catalog = JSON.parse(inspect("catalog").stdout);
  expect(Object.keys(catalog)).toEqual(["symptoms", "categories", "questions", "firstAid"]);
  expect(catalog.symptoms).toHaveLength(SYMPTOMS.length);
  const setIds = new Set(catalog.questions.map(({ setId }) => setId));
  expect(catalog.symptoms.filter(({ questionSetId }) => !setIds.has(questionSetId))).toEqual([]);
});

test("text reads a file saved on Windows, blank lines and all", () => {
  const { stdout } = inspect("text", '\uFEFF{"text":"headache"}\r\n\r\n{"text":"he is not breathing"}\r\n');
  expect(jsonLines(stdout)).toEqual([
    { crisis: null, symptomIds: expect.arrayContaining(["headache"]) },
    { crisis: expect.any(String), symptomIds: expect.any(Array) },
  ]);
});

test.each([
  ["text", '{"text":"headache"}\nheadache', /Line 2: SyntaxError/],
  ["facility", '{"type":"er","row":{},"at":"2027-01-11T10:00:00"}', /Line 1: .*offset/],
  ["triage", "", /Usage/],
])("%s refuses %j with a message and prints nothing", (verb, input, message) => {
  expect(inspect(verb, input)).toMatchObject({ status: 1, stdout: "", stderr: expect.stringMatching(message) });
});
