import type { LaunchOptions } from "@playwright/test";
import which from "which";

const USUAL_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

/** Launch options for the Chromium on this computer. Playwright turns its background networking off. */
export function chromiumOptions(): LaunchOptions {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_NAMES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`No browser at ${names.join(", ")}. Install Chromium or Chrome, or set CHROMIUM_PATH to one.`);
  }
  return {
    executablePath,
    args: ["--disable-quic", "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1"],
  };
}
