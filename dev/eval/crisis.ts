import { groupBy } from "es-toolkit/array";
import { readdirSync } from "node:fs";
import path from "node:path";
import { detectCrisis } from "../../src/search/crisis";
import { CRISIS_GROUPS } from "../../src/search/crisis/groups";
import { normalize } from "../../src/search/normalize";
import { readExamples } from "../crisis/examples";
import { DATA_DIR, forumHalves, rate, readRows } from "./rows";

type Row = { text: string; lang: string; crisis?: boolean; kind?: string };

const lettersOf = ({ text }: { text: string }) => normalize(text).replace(/[^\p{L}\d]/gu, "");
const hasGroup = ({ kind }: Row) => CRISIS_GROUPS.some((group) => group === kind);
const rateOfInterrupts = (rows: Row[]) => rate(rows, ({ text }) => detectCrisis(text));

/** `forumFile` is the AskAPatient set, whose phrases are all taken to be everyday complaints. */
export function reportCrisis(forumFile?: string): void {
  console.log("Crisis detection. Targets on held-out phrases: at least 95% caught, at most 10% false alarms.");
  console.log("Messages that are also among the classifier's examples are left out.");
  const taught = new Set(readExamples().map(lettersOf));
  const files = readdirSync(DATA_DIR).filter((file) => /^crisis.*\.jsonl$/.test(file));
  const sets = [
    ...files.map((name) => ({ name, rows: readRows<Row>(path.join(DATA_DIR, name)) })),
    ...forumHalves<Row>(forumFile),
  ];
  console.table(
    sets.flatMap(({ name, rows }) => {
      const untaught = rows.filter((row) => !taught.has(lettersOf(row)));
      return Object.entries(groupBy(untaught, ({ lang }) => lang)).map(([language, inLanguage]) => ({
        messages: name,
        language,
        caught: rateOfInterrupts(inLanguage.filter(({ crisis }) => crisis)),
        "right group": rate(inLanguage.filter(hasGroup), ({ text, kind }) => detectCrisis(text) === kind),
        "false alarms": rateOfInterrupts(inLanguage.filter(({ crisis }) => !crisis)),
      }));
    }),
  );
}
