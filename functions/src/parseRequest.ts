import { isPlainObject } from "es-toolkit/predicate";
import { HttpsError } from "firebase-functions/https";
import type { z } from "zod";

/** Several times the largest valid request. Checked first, so that a huge one is never validated piece by piece. */
const MAX_REQUEST_CHARACTERS = 4_096;

function isOversized(value: unknown): boolean {
  return JSON.stringify(value ?? null).length > MAX_REQUEST_CHARACTERS;
}

function refusal(field: PropertyKey = "data", reason = "Invalid"): HttpsError {
  return new HttpsError("invalid-argument", `${String(field)}: ${reason}`, { field });
}

/** A refusal names the field and the rule it broke, and never repeats what was sent. */
export function parseRequest<Schema extends z.ZodObject>(schema: Schema, data: unknown): z.output<Schema> {
  if (isOversized(data)) {
    const field = Object.keys(schema.shape).find((name) => isPlainObject(data) && isOversized(data[name]));
    throw refusal(field, `A request holds at most ${MAX_REQUEST_CHARACTERS} characters`);
  }
  const parsed = schema.safeParse(data);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw refusal(issue?.path[0], issue?.message);
}
