import { z } from "zod";

/**
 * A list in which one bad row loses only itself. A list of nothing but bad rows fails,
 * so that nonsense is never mistaken for "nothing found".
 */
export function listOfValid<Row>(rowSchema: z.ZodType<Row>) {
  return z.array(z.unknown()).transform((rows, context) => {
    const valid = rows.flatMap((row) => {
      const parsed = rowSchema.safeParse(row);
      return parsed.success ? [parsed.data] : [];
    });
    if (rows.length > 0 && valid.length === 0) context.addIssue({ code: "custom", message: "No row is valid" });
    return valid;
  });
}
