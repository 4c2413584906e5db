import { median } from "es-toolkit";
import { readdirSync } from "node:fs";
import path from "node:path";
import { careLevelOf, isEmergency, needsDoctor } from "../../src/triage/careLevel";
import { readingsOf, replay, type Case } from "./readings";
import { DATA_DIR, rate, readRows } from "./rows";

const HOME = 0;
const DOCTOR = 1;
const EMERGENCY = 2;
const TIER_OF_LABEL: Record<string, number> = { A: HOME, B: DOCTOR, C: DOCTOR, D: EMERGENCY };

function outcomesOf(casesFile: string) {
  const readings = readingsOf(casesFile);
  return readRows<Case>(casesFile).map(({ id, gold }) => {
    const reading = readings.get(id);
    const walked = reading && replay(reading);
    if (!walked || walked.current)
      throw new Error(`${id} has an unanswered question: run dev/eval/interview.ts ${casesFile}`);
    const options = walked.answered.map(({ option }) => option);
    const level = careLevelOf(options, walked.symptom.pharmacySuitable);
    const accepted = gold.split("/").flatMap((label) => TIER_OF_LABEL[label] ?? []);
    return {
      id,
      gold,
      level,
      symptomId: walked.symptom.id,
      findings: options.flatMap(({ finding }) => finding?.en ?? []),
      questions: options.length,
      tier: isEmergency(level) ? EMERGENCY : needsDoctor(level) ? DOCTOR : HOME,
      least: Math.min(...accepted),
      most: Math.max(...accepted),
    };
  });
}

type Outcome = ReturnType<typeof outcomesOf>[number];

const isRight = ({ tier, least, most }: Outcome) => least <= tier && tier <= most;

function summaryOf(outcomes: Outcome[]) {
  const labelled = (tier: number) => outcomes.filter(({ least, most }) => least === tier && most === tier);
  return {
    right: rate(outcomes, isRight),
    "emergencies caught": rate(labelled(EMERGENCY), isRight),
    doctor: rate(labelled(DOCTOR), isRight),
    "home care": rate(labelled(HOME), isRight),
    "over-triage": rate(outcomes, ({ tier, most }) => tier > most),
    "under-triage": rate(outcomes, ({ tier, least }) => tier < least),
    "median questions, mild": median(outcomes.filter(({ tier }) => tier === HOME).map(({ questions }) => questions)),
  };
}

/** Replays the recorded answers through today's catalog. */
export function reportTriage(vignettesFile: string | undefined): void {
  const ours = readdirSync(DATA_DIR).filter((file) => file.startsWith("cases-"));
  const files = [...ours.map((file) => path.join(DATA_DIR, file)), ...(vignettesFile ? [vignettesFile] : [])];
  const results = files.map((file) => ({ name: path.basename(file), outcomes: outcomesOf(file) }));

  console.log("Triage. Target: at least 90% right, with every emergency caught.");
  console.table(Object.fromEntries(results.map(({ name, outcomes }) => [name, summaryOf(outcomes)])));
  for (const miss of results.flatMap(({ outcomes }) => outcomes).filter((outcome) => !isRight(outcome))) {
    console.log(`${miss.id} (${miss.symptomId}) is ${miss.gold}, got ${miss.level}: ${miss.findings.join(" | ")}`);
  }
}
