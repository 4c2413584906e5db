import { parseArgs } from "node:util";
import { chromium } from "@playwright/test";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import pTimeout from "p-timeout";
import { startBackend } from "../stack/backend";
import { chromiumOptions } from "../stack/chromium";
import { inRepository } from "../stack/paths";
import { serveExport } from "../stack/webApp";
import { walkApp } from "./walk";

const FULL = { steps: 2_000, limitMinutes: 45 };
const SHORT = { steps: 400, limitMinutes: 15 };

async function stressApp(seed: number, steps: number): Promise<boolean> {
  const browser = await chromium.launch(chromiumOptions());
  const served = process.env.APP_URL ? { url: process.env.APP_URL, close() {} } : serveExport();
  const [app, backend] = await Promise.all([served, startBackend()]);
  try {
    return await walkApp(browser, { seed, steps, appUrl: app.url, backend });
  } finally {
    await Promise.all([browser.close(), app.close(), backend.close()]);
  }
}

async function stressFunctions(short: boolean): Promise<boolean> {
  const { execa } = await import("execa");
  const args = [inRepository("dev/stress/functions.ts"), ...(short ? ["--short"] : [])];
  const { failed } = await execa("tsx", args, { preferLocal: true, stdio: "inherit", reject: false });
  return !failed;
}

async function run() {
  const { short, seed } = parseArgs({
    options: { short: { type: "boolean", default: false }, seed: { type: "string", default: "1" } },
  }).values;
  if (!/^\d+$/.test(seed)) throw new Error(`--seed takes a whole number, not “${seed}”.`);
  const { steps, limitMinutes } = short ? SHORT : FULL;

  // One after the other, so that neither makes the other miss a deadline.
  const bothHalves = async () => ({
    app: await stressApp(Number(seed), steps),
    functions: await stressFunctions(short),
  });
  const passed = await pTimeout(bothHalves(), {
    milliseconds: minutesToMilliseconds(limitMinutes),
    message: `The run did not end within ${limitMinutes} minutes.`,
  });
  console.log("Passed:", passed);
  process.exit(passed.app && passed.functions ? 0 : 1);
}

run().catch((error: unknown) => {
  console.error(String(error));
  process.exit(1);
});
