import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import pTimeout from "p-timeout";

/** The pause after a failed load doubles between these, so that a long outage does not spend the quota. */
const FIRST_PAUSE_MS = 1_000;
const LONGEST_PAUSE_MS = minutesToMilliseconds(5);

export type Keeping = {
  keepMs: number;
  /** How long a load may hold a request that could be answered without it. */
  patienceMs: number;
};

type Kept<Value> = {
  /** The latest value, however old. Fails only when there has never been one. */
  required: () => Promise<Value>;
  /** The same for something a reply can do without: undefined instead of a failure or a long wait. */
  optional: () => Promise<Value | undefined>;
};

/**
 * A value loaded once for all requests, and refreshed by the first one to find it old. That request waits for the
 * refresh, because an instance loses its CPU once it has replied. All others get the previous value at once.
 */
export function keep<Value>(
  load: (startedAt: number) => Promise<Value>,
  { keepMs, patienceMs }: Keeping,
  now: () => number,
): Kept<Value> {
  let value: Value | undefined;
  let failure: unknown;
  let dueAt = -Infinity;
  let pauseMs = FIRST_PAUSE_MS;
  let loading: { ended: Promise<void>; endedOrLate: Promise<void> } | undefined;

  async function reload() {
    const startedAt = now();
    try {
      value = await load(startedAt);
      dueAt = startedAt + keepMs;
      pauseMs = FIRST_PAUSE_MS;
    } catch (error) {
      failure = error;
      dueAt = now() + pauseMs;
      pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS);
    }
  }

  async function optional() {
    const startsLoad = !loading && now() >= dueAt;
    if (startsLoad) {
      const ended = reload().finally(() => (loading = undefined));
      loading = { ended, endedOrLate: pTimeout(ended, { milliseconds: patienceMs, message: false }) };
    }
    if (startsLoad || value === undefined) await loading?.endedOrLate;
    return value;
  }

  async function required() {
    if ((await optional()) === undefined) await loading?.ended;
    if (value === undefined) throw failure;
    return value;
  }

  return { required, optional };
}
