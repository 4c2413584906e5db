import { text as readAll } from "node:stream/consumers";
import { z } from "zod";
import { bedsOf } from "../../functions/src/rows/erStatus";
import { facilityOf } from "../../functions/src/rows/facility";
import { CATEGORIES, QUESTION_SETS, questionsOf, SYMPTOMS } from "../../src/catalog";
import { MAX_SUGGESTIONS } from "../../src/contracts/suggestSymptoms";
import { FACILITY_TYPES } from "../../src/facilities/facility";
import { openStateAt } from "../../src/facilities/hours";
import { GUIDES } from "../../src/first-aid";
import { detectCrisis } from "../../src/search/crisis";
import { searchSymptoms } from "../../src/search/symptomSearch";

const USAGE = `Usage: npm run -s inspect -- VERB
  catalog   prints {symptoms, categories, questions, firstAid}
  text      reads lines of {text} and prints {crisis, symptomIds} for each
  facility  reads lines of {type, row, at} and prints {facility, state} for each`;

const textLine = z.object({ text: z.string() }).transform(({ text }) => ({
  crisis: detectCrisis(text),
  symptomIds: searchSymptoms(text)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ symptomId }) => symptomId),
}));

/** The offset is required, or the answer would depend on this machine's zone. */
const instant = z.union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], {
  error: "Expected a time with its offset, such as 2027-01-11T10:00:00+09:00",
});

const facilityLine = z
  .object({ type: z.enum(FACILITY_TYPES), row: z.record(z.string(), z.unknown()), at: instant })
  .transform(({ type, row, at }) => {
    const now = new Date(at);
    const listed = facilityOf(type, row, now.toISOString());
    const facility = listed && type === "er" ? { ...listed, ...bedsOf(row) } : listed;
    return { facility, state: openStateAt(facility?.hours ?? [], now) };
  });

/** One bad line stops all output, so that answers never fall out of step with their lines. */
async function answerLines(lineSchema: z.ZodType): Promise<unknown[]> {
  // Trimming also removes a carriage return and a byte-order mark.
  const lines = (await readAll(process.stdin)).split("\n").map((line) => line.trim());
  return lines.flatMap((line, index) => {
    try {
      return line ? [lineSchema.parse(JSON.parse(line))] : [];
    } catch (error) {
      throw new Error(`Line ${index + 1}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
    }
  });
}

async function inspect(verb: string | undefined): Promise<unknown[]> {
  switch (verb) {
    case "catalog": {
      const questions = QUESTION_SETS.flatMap(({ id }) => questionsOf(id));
      return [{ symptoms: SYMPTOMS, categories: CATEGORIES, questions, firstAid: GUIDES }];
    }
    case "text":
      return answerLines(textLine);
    case "facility":
      return answerLines(facilityLine);
    default:
      throw new Error(USAGE);
  }
}

inspect(process.argv[2]).then(
  (answers) => answers.forEach((answer) => console.log(JSON.stringify(answer))),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
