/** What helps: asking again now, waiting for tomorrow's quota, a person fixing the key or the call, or time. */
export type Remedy = "retry" | "quota" | "person" | "later";

/** Carries only a code, so it is safe to log. It has no `cause`, which could hold the URL and its key. */
export class ProviderFailure extends Error {
  override name = "ProviderFailure";

  constructor(
    readonly code: string,
    readonly remedy: Remedy,
  ) {
    super(`The facility provider failed: ${code}`);
  }
}

const RETRY_CODES = ["01", "04", "05", "23"];
const QUOTA_CODE = "22";
const PERSON_CODES = ["10", "12", "20", "29", "30", "31"];

export function failureOfCode(reported: string): ProviderFailure {
  const code = /^\d{1,2}$/.test(reported) ? reported.padStart(2, "0") : "unknown-code";
  if (code === QUOTA_CODE) return new ProviderFailure(code, "quota");
  if (PERSON_CODES.includes(code)) return new ProviderFailure(code, "person");
  return new ProviderFailure(code, RETRY_CODES.includes(code) ? "retry" : "later");
}

const REFUSED_STATUSES = [401, 403, 404];

/** For a reply with no code in it: the gateway's plain text, a maintenance page or a body cut short. */
export function failureOfText(status: number, text: string): ProviderFailure {
  if (/quota exceeded/i.test(text)) return failureOfCode(QUOTA_CODE);
  return new ProviderFailure(`unreadable-${status}`, REFUSED_STATUSES.includes(status) ? "person" : "retry");
}
