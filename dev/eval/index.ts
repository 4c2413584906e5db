/** `npm run eval -- [triage] [crisis] [search] [--vignettes FILE] [--forum FILE]`. The two files are other people's data. */
import { parseArgs } from "node:util";
import { reportCrisis } from "./crisis";
import { reportSearch } from "./search";
import { reportTriage } from "./triage";

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { vignettes: { type: "string" }, forum: { type: "string" } },
});

const reports: Record<string, () => void> = {
  triage: () => reportTriage(values.vignettes),
  crisis: () => reportCrisis(values.forum),
  search: () => reportSearch(values.forum),
};

for (const name of positionals.length > 0 ? positionals : Object.keys(reports)) {
  const report = reports[name];
  if (!report) throw new Error(`"${name}" is not one of: ${Object.keys(reports).join(", ")}`);
  report();
}
