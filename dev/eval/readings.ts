import { existsSync } from "node:fs";
import path from "node:path";
import { findSymptom, questionsOf } from "../../src/catalog";
import type { Symptom } from "../../src/catalog/schema";
import { walk, type AnswerIds, type Walk } from "../../src/triage/walk";
import { DATA_DIR, readRows } from "./rows";

/** `gold` is A (home care), B or C (a doctor) or D (an emergency). A slash accepts either. */
export type Case = { id: string; text: string; gold: string };

/** What a reader chose for one case: the symptom, and an option for each question's key. */
export type Reading = { id: string; symptomId: string; answers: Record<string, string> };

export function readingsFileOf(casesFile: string): string {
  return path.join(DATA_DIR, "readings", path.basename(casesFile));
}

export function readingsOf(casesFile: string): Map<string, Reading> {
  const file = readingsFileOf(casesFile);
  return new Map((existsSync(file) ? readRows<Reading>(file) : []).map((reading) => [reading.id, reading]));
}

/** Walks today's catalog with a reading. `current` is left on a question the reader has not answered. */
export function replay(reading: Reading): Walk & { symptom: Symptom } {
  const symptom = findSymptom(reading.symptomId);
  if (!symptom) throw new Error(`${reading.id}: no symptom "${reading.symptomId}"`);
  const questions = questionsOf(symptom.questionSetId);
  const answers: AnswerIds[] = [];
  let walked = walk(questions, answers);
  while (walked.current && walked.answered.length === answers.length) {
    answers.push({ questionId: walked.current.id, optionId: reading.answers[walked.current.key] ?? "" });
    walked = walk(questions, answers);
  }
  return { ...walked, symptom };
}
