import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { detectCrisis } from "../../src/search/crisis";

type Row = { text: string; lang: string; crisis: boolean };

const DATA = path.join(__dirname, "data");

function rateOfInterrupts(rows: Row[]): string {
  const count = rows.filter(({ text }) => detectCrisis(text)).length;
  return `${((100 * count) / rows.length).toFixed(1)}% (${count}/${rows.length})`;
}

function ratesIn(file: string) {
  const lines = readFileSync(path.join(DATA, file), "utf8").trim().split("\n");
  const rows = lines.map((line): Row => JSON.parse(line));
  return ["ko", "en"].map((language) => ({
    file,
    language,
    caught: rateOfInterrupts(rows.filter((row) => row.lang === language && row.crisis)),
    "false alarms": rateOfInterrupts(rows.filter((row) => row.lang === language && !row.crisis)),
  }));
}

export function reportCrisis(): void {
  console.log("Crisis detection. Targets on held-out phrases: at least 95% caught, at most 10% false alarms.");
  const files = readdirSync(DATA).filter((file) => /^crisis.*\.jsonl$/.test(file));
  console.table(files.flatMap(ratesIn));
}
