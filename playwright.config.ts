import { defineConfig } from "@playwright/test";

export default defineConfig({
  testDir: "test/acceptance",
  globalSetup: "./test/acceptance/serveApp.ts",
  // Playwright empties its output folder on starting, so runs side by side each need their own.
  outputDir: `test-results/${(process.env.TEST_RUN ??= String(process.pid))}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Asia/Seoul",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
