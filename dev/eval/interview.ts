/**
 * Puts cases to a reader one question at a time, showing only the case and the wording: never a weight, id or label.
 *
 *   npx tsx dev/eval/interview.ts CASES                  what is still to be answered
 *   npx tsx dev/eval/interview.ts CASES a1=headache …    choose each case's symptom
 *   npx tsx dev/eval/interview.ts CASES a1=3 a2=1 …      answer each case's current question
 */
import { groupBy } from "es-toolkit";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { SYMPTOMS } from "../../src/catalog";
import type { Question } from "../../src/catalog/schema";
import { readingsFileOf, readingsOf, replay, type Case } from "./readings";
import { readRows } from "./rows";

const CASES_AT_A_TIME = 40;

const [casesFile, ...choices] = process.argv.slice(2);
if (!casesFile) throw new Error("Name a file of cases");
const cases = readRows<Case>(casesFile);
const readings = readingsOf(casesFile);

function record(choice: string) {
  const [id = "", value = ""] = choice.split("=");
  if (!cases.some((known) => known.id === id)) throw new Error(`No case "${id}"`);
  const reading = readings.get(id) ?? { id, symptomId: value, answers: {} };
  const { current } = replay(reading);
  if (readings.has(id)) {
    const option = current?.options[Number(value) - 1];
    if (!current || !option) throw new Error(`${id} has no option ${value}`);
    reading.answers[current.key] = option.id;
  }
  readings.set(id, reading);
}

function wordingOf({ text, listsSigns, options }: Question): string {
  const heading = listsSigns ? `${text.en} (Pick the first one that applies.)` : text.en;
  return [heading, ...options.map(({ label }, index) => `  ${index + 1}. ${label.en}`)].join("\n");
}

function whatIsLeft(): string {
  const open = [...readings.values()].flatMap((reading) => {
    const { current } = replay(reading);
    return current ? [{ id: reading.id, wording: wordingOf(current) }] : [];
  });
  if (open.length > 0) {
    const byWording = Object.entries(groupBy(open, ({ wording }) => wording));
    return byWording.map(([wording, asked]) => `[${asked.map(({ id }) => id).join(" ")}] ${wording}`).join("\n");
  }
  const unread = cases.filter(({ id }) => !readings.has(id)).slice(0, CASES_AT_A_TIME);
  if (unread.length === 0) return "Every case is answered.";
  const symptoms = SYMPTOMS.map(({ id, name }) => `${id} (${name.en})`).join(", ");
  return [`Choose a symptom for each case: ${symptoms}`, ...unread.map(({ id, text }) => `[${id}] ${text}`)].join(
    "\n\n",
  );
}

choices.forEach(record);
mkdirSync(path.dirname(readingsFileOf(casesFile)), { recursive: true });
writeFileSync(
  readingsFileOf(casesFile),
  [...readings.values()].map((reading) => `${JSON.stringify(reading)}\n`).join(""),
);
console.log(whatIsLeft());
