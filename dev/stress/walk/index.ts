import type { Browser } from "@playwright/test";
import { createCoverage } from "./coverage";
import { openPhone } from "./phone";
import { wander, type Plan } from "./wander";

/** Most of a walk is spent waiting out the app's deadlines, so several phones share it. */
const PHONES = ["a", "b", "c", "d"];

/** Takes seeded random actions through the app, prints what they covered, and says whether all was well. */
export async function walkApp(browser: Browser, plan: Plan): Promise<boolean> {
  console.log(`Walking ${plan.steps} actions on ${PHONES.length} phones with --seed ${plan.seed}`);
  const beganAt = performance.now();
  const coverage = createCoverage();
  const share = { ...plan, steps: plan.steps / PHONES.length };
  const passes = await Promise.all(PHONES.map(async (name) => wander(await openPhone(browser), name, share, coverage)));
  console.log(`${coverage.summary()}\nThe walk took ${Math.round((performance.now() - beganAt) / 1_000)} s`);

  const wentSomewhere = coverage.timesOf("Checks", "finished") > 0;
  if (!wentSomewhere) console.error("FAULT: the walk finished no check");
  return wentSomewhere && passes.every(Boolean);
}
