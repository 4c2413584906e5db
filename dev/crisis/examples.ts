import { readdirSync } from "node:fs";
import path from "node:path";
import { OUTCOMES, type Outcome } from "../../src/search/crisis/classifier/outcomes";
import { linesOf } from "../lines";

export type Example = { text: string; outcome: Outcome; language: string; kind: string };

const EXAMPLES_DIR = path.join(__dirname, "examples");

/** One message a line, in `ko/seizure.txt` for a crisis, or in any file under `ko/none/` for what must not interrupt. */
function examplesIn(file: string): Example[] {
  const [language = "", name] = file.split(/[\\/.]/);
  const outcome = OUTCOMES.find((known) => known === name);
  if (!outcome) throw new Error(`${file} is not named for one of: ${OUTCOMES.join(", ")}`);
  const kind = path.basename(file, ".txt");
  return linesOf(path.join(EXAMPLES_DIR, file)).map((text) => ({ text, outcome, language, kind }));
}

export function readExamples(): Example[] {
  return readdirSync(EXAMPLES_DIR, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".txt"))
    .sort()
    .flatMap(examplesIn);
}

/** Words that may stand beside any message without changing how urgent it is. */
export const readAsides = (language: string) => linesOf(path.join(__dirname, "asides", `${language}.txt`));
