import { ok } from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import type { Page } from "@playwright/test";
import type { Coverage } from "./coverage";
import { assertWayOn, blocking, calls119, createStopwatch, DEVICE_DEADLINE_MS, loadingIn, type Wait } from "./deadEnds";
import { createLedger } from "./ledger";
import { saysNothingNearby, watchReplies } from "./nothingNearby";
import { screenOf, type ScreenName } from "./screens";
import type { View } from "./view";
import { createWitness } from "./witness";
import { says } from "./words";

const POLL_MS = 30;
/** These give the whole screen to the call, and leave word of a failed save to the next. */
const CALL_SCREENS: ScreenName[] = ["Emergency", "NoDialer"];

export type Judge = ReturnType<typeof createJudge>;

/** Puts every look at the page before all the oracles. A fault is thrown. */
export function createJudge(page: Page, coverage: Coverage, hasStorageFailed: () => boolean) {
  const ledger = createLedger();
  const witness = createWitness(ledger, coverage);
  const hasGrounds = watchReplies(page);
  const errors: Error[] = [];
  page.on("pageerror", (error) => errors.push(error));

  async function look(): Promise<{ view: View; waits: Wait[] }> {
    const report = await page.evaluate(() => window.probe.report());
    const { view } = report;
    ok(errors.length === 0, `The page threw ${errors[0]?.stack}`);
    assertWayOn(report);
    if (report.taps.some(({ control }) => calls119(control))) coverage.count("Seen", "119 working");
    witness.follow(report);

    const waits = blocking(view);
    const unsaved = ledger.compare(report.storedChecks);
    const isOwnedUp = says(view, "storage.saveFailed") || CALL_SCREENS.includes(screenOf(view));
    if (unsaved && !(isOwnedUp && hasStorageFailed())) waits.push({ name: unsaved, deadlineMs: DEVICE_DEADLINE_MS });
    // The next two may be a frame behind the truth, but no more.
    if (says(view, "history.empty") && ledger.count() > 0) {
      waits.push({ name: "History has checks but is shown as empty", deadlineMs: 0 });
    }
    if (saysNothingNearby(view) && !(await hasGrounds(view))) {
      waits.push({ name: "A failure is shown as “nothing nearby”", deadlineMs: 0 });
    }
    return { view, waits };
  }

  /** Looks until a person could act or, with `loaded`, until nothing is loading either. */
  async function until(state: "ready" | "loaded"): Promise<View> {
    const assertInTime = createStopwatch();
    for (;;) {
      const { view, waits } = await look();
      if (state === "loaded") waits.push(...loadingIn(view));
      if (waits.length === 0) return view;
      assertInTime(waits);
      await sleep(POLL_MS);
    }
  }

  function restart() {
    ledger.restart();
    witness.restart();
  }

  return { until, restart, question: witness.question };
}
