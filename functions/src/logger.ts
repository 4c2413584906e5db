/** Takes codes and counts, never an error object: those quote the prompt, or a URL with the key in it. */
export type Logger = Record<"warn" | "error", (event: string, codes: Record<string, string | number>) => void>;

/** The only part of an error that is safe to log. */
export function codeOf(error: unknown): string {
  return error instanceof Error ? error.name : "unknown";
}
