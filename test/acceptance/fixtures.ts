import { test as base, type Page } from "@playwright/test";
import { appAddress, type Controls, type Handoff } from "../../dev/browser/controls";
import { startBackend, type RunningBackend } from "../../dev/stack/backend";
import { chromiumOptions } from "../../dev/stack/chromium";
import { prefixOf } from "../../src/store/persistence/keys";
import { DISCLAIMER_VERSION } from "../../src/store/settings";

export { expect } from "@playwright/test";

type Launch = Partial<Controls> & {
  /** A fresh install, which opens on the gate. Otherwise the disclaimer is already accepted. */
  firstLaunch?: boolean;
  /** Raw entries already in the phone's storage. */
  stored?: Record<string, string>;
  /** Another backend than the worker's, for a test that starts its own. */
  functionsUrl?: string;
};

const GATE_ACCEPTED = { [`${prefixOf("setting")}disclaimerVersionAccepted`]: JSON.stringify(DISCLAIMER_VERSION) };

function appOn(page: Page, backend: RunningBackend) {
  const handedOff = (wanted: Handoff["kind"]) => async () =>
    (await page.evaluate(() => window.phone.handoffs)).filter(({ kind }) => kind === wanted).map(({ text }) => text);

  return {
    async open({ firstLaunch, stored, functionsUrl = backend.functionsUrl, ...controls }: Launch = {}) {
      await page.addInitScript(seedOnce, { ...(!firstLaunch && GATE_ACCEPTED), ...stored });
      await page.goto(appAddress(String(process.env.APP_URL), functionsUrl, controls));
    },
    /** Changes the phone while the app runs. */
    set: (changes: Partial<Controls>) => page.evaluate((controls) => window.phone.set(controls), changes),
    /** Storage and the controls survive. */
    restart: () => page.reload(),
    /** Links opened since the last start, `tel:` links included. Read them with `expect.poll`. */
    opened: handedOff("opened"),
    shared: handedOff("shared"),
    spoken: handedOff("spoken"),
    prompted: handedOff("prompted"),
    keptAwake: handedOff("keptAwake"),
  };
}

/** Runs in the page before every load, but a restart must find storage as the app left it. */
function seedOnce(entries: Record<string, string>) {
  if (!sessionStorage.getItem("seeded")) Object.assign(localStorage, entries);
  sessionStorage.setItem("seeded", "yes");
}

export const test = base.extend<{ app: ReturnType<typeof appOn> }, { backend: RunningBackend }>({
  launchOptions: [({}, provide) => provide(chromiumOptions()), { scope: "worker" }],

  // A worker runs one test at a time on a backend of its own, so a test may break it without disturbing others.
  backend: [
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: "worker", timeout: 180_000 },
  ],

  app: async ({ page, backend }, provide) => {
    await provide(appOn(page, backend));
    backend.model.control({ mode: "ok" });
    backend.provider.control({ mode: "ok" });
  },
});
