import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { Browser } from "@playwright/test";
import { range } from "es-toolkit/math";
import { build } from "esbuild";
import type { Controls } from "../../browser/controls";
import type { Spot } from "./view";

export const SCREEN = { width: 390, height: 844 };
const ROW_INSET = 40;
const SWIPE_STEPS = 10;
/** Long enough for a swiped row to spring open and a flung list to stop. */
const SWIPE_SETTLES_MS = 400;

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** A fresh install, and the hands that work it. */
export async function openPhone(browser: Browser) {
  const page = await browser.newPage({ viewport: SCREEN, hasTouch: true, locale: "en-US", timezoneId: "Asia/Seoul" });
  const probe = await build({ entryPoints: [path.join(__dirname, "probe.ts")], bundle: true, write: false });
  await page.addInitScript({ content: probe.outputFiles[0]?.text });
  const devtools = await page.context().newCDPSession(page);
  let storage: Controls["storage"] = "working";
  let hasStorageFailed = false;

  return {
    page,
    /** At any time since the app started. */
    hasStorageFailed: () => hasStorageFailed,
    reach: (index: number) => page.evaluate((wanted) => window.probe.reach(wanted), index),
    tap: ({ x, y }: Spot) => page.mouse.click(x, y),

    async replaceText(text: string) {
      await page.keyboard.press("ControlOrMeta+A");
      await page.keyboard.insertText(text);
    },

    /** Playwright's own touchscreen can only tap. */
    async swipe(from: Spot, by: Spot) {
      await devtools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [from] });
      for (const share of range(1, SWIPE_STEPS + 1).map((step) => step / SWIPE_STEPS)) {
        const touchPoints = [{ x: from.x + by.x * share, y: from.y + by.y * share }];
        await devtools.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
      }
      await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
      await sleep(SWIPE_SETTLES_MS);
    },

    /** With the mouse, because in a browser Gesture Handler takes a finger's swipe for a press. */
    async swipeRow({ y }: Spot) {
      await page.mouse.move(SCREEN.width - ROW_INSET, y);
      await page.mouse.down();
      await page.mouse.move(ROW_INSET, y, { steps: SWIPE_STEPS });
      await page.mouse.up();
      await sleep(SWIPE_SETTLES_MS);
    },

    async set(changes: Partial<Controls>) {
      storage = changes.storage ?? storage;
      hasStorageFailed ||= storage !== "working";
      await page.evaluate((controls) => window.phone.set(controls), changes);
    },

    async restart() {
      hasStorageFailed = storage !== "working";
      await page.reload();
    },
  };
}
