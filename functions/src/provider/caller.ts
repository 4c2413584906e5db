import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { unescape } from "node:querystring";
import PQueue from "p-queue";
import pRetry from "p-retry";
import { ProviderFailure, type Remedy } from "./failure";
import { OPERATIONS, type Filter, type OperationName } from "./operations";
import { readPage } from "./readPage";

export type Connection = { url: string; key: string; now: () => number };
type Query = Filter & { pageNo: string; numOfRows: string };

/** Small windows, so that no second holds more than the provider's 30 calls wherever it starts. */
const PACE = { intervalCap: 5, interval: 200 };
const RETRIES = { retries: 2, minTimeout: 250, randomize: true };

/** Asking again cannot mend these, so the whole operation rests. */
const REST_MS: Partial<Record<Remedy, number>> = {
  quota: minutesToMilliseconds(30),
  person: minutesToMilliseconds(5),
};

/** A province needs 17 hospital lists. In an outage, a short rest stops each from spending its own retries. */
const OUTAGE = { failuresInARow: 10, restMs: 3_000 };

/** Calls one operation for single pages, within the provider's limits. Throws only `ProviderFailure`. */
export function createCaller({ url, key, now }: Connection, operation: OperationName) {
  const { path, timeoutMs } = OPERATIONS[operation];
  const queue = new PQueue(PACE);
  // The portal shows the key both plain and percent-encoded, and rejects one that is encoded twice.
  const serviceKey = unescape(key.trim());
  let rest: { until: number; failure: ProviderFailure } | undefined;
  let failuresInARow = 0;

  async function call(query: Query) {
    if (rest && now() < rest.until) throw rest.failure;
    try {
      const search = new URLSearchParams({ serviceKey, ...query, _type: "json" });
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await fetch(`${url.replace(/\/$/, "")}/${path}?${search}`, { signal });
      const page = readPage(response.status, await response.text());
      failuresInARow = 0;
      return page;
    } catch (error) {
      const failure = error instanceof ProviderFailure ? error : new ProviderFailure("unreachable", "retry");
      const isOutage = ++failuresInARow >= OUTAGE.failuresInARow;
      const until = now() + (REST_MS[failure.remedy] ?? (isOutage ? OUTAGE.restMs : 0));
      if (until > (rest?.until ?? 0)) rest = { until, failure };
      throw failure;
    }
  }

  return (query: Query) => {
    // A list of places goes ahead of the many department lists that only label it.
    const priority = query.QD ? 0 : 1;
    return pRetry(() => queue.add(() => call(query), { priority, throwOnTimeout: true }), {
      ...RETRIES,
      shouldRetry: (error) => error instanceof ProviderFailure && error.remedy === "retry",
    });
  };
}
