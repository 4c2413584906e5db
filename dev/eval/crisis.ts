import { readdirSync } from "node:fs";
import path from "node:path";
import { detectCrisis } from "../../src/search/crisis";
import { DATA_DIR, rate, readRows } from "./rows";

type Row = { text: string; lang: string; crisis: boolean };

const rateOfInterrupts = (rows: Row[]) => rate(rows, ({ text }) => detectCrisis(text));

function ratesIn(file: string) {
  const rows = readRows<Row>(path.join(DATA_DIR, file));
  return ["ko", "en"].map((language) => ({
    file,
    language,
    caught: rateOfInterrupts(rows.filter((row) => row.lang === language && row.crisis)),
    "false alarms": rateOfInterrupts(rows.filter((row) => row.lang === language && !row.crisis)),
  }));
}

export function reportCrisis(): void {
  console.log("Crisis detection. Targets on held-out phrases: at least 95% caught, at most 10% false alarms.");
  const files = readdirSync(DATA_DIR).filter((file) => /^crisis.*\.jsonl$/.test(file));
  console.table(files.flatMap(ratesIn));
}
