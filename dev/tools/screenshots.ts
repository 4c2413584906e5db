/** Takes the README's pictures from the running app, on the sample facilities. */
import { chromium, type Page } from "@playwright/test";
import { LANGUAGES, type Language } from "../../src/catalog/localized";
import { GUIDES_BY_ID } from "../../src/first-aid";
import { translators } from "../../src/i18n/translate";
import { replay } from "../eval/readings";
import { appAddress } from "../browser/controls";
import { startBackend } from "../stack/backend";
import { chromiumOptions } from "../stack/chromium";
import { inRepository } from "../stack/paths";
import { serveExport } from "../stack/webApp";

const MONDAY_MORNING = "2027-01-11T10:30:00+09:00";

const LASTING_HEADACHE = replay({
  id: "screenshot",
  symptomId: "headache",
  answers: {
    danger: "none",
    who: "adult",
    pregnancy: "no",
    urgent: "none",
    pattern: "lasting",
    relief: "lingers",
    where: "one-side",
    "medicine-tried": "helped",
  },
});

async function tour(page: Page, language: Language) {
  const t = translators[language];
  const tap = (text: Parameters<typeof t>[0]) =>
    page
      .getByRole("button")
      .filter({ has: page.getByText(t(text), { exact: true }) })
      .click();

  async function take(name: string) {
    await page.getByRole("progressbar", { name: t("places.loading") }).waitFor({ state: "hidden" });
    await page.screenshot({ path: inRepository(`docs/screenshots/${name}.${language}.png`), animations: "disabled" });
  }

  await tap("disclaimer.accept");
  await take("home");

  await page.getByRole("textbox").fill(t(LASTING_HEADACHE.symptom.name));
  await tap(LASTING_HEADACHE.symptom.name);
  for (const { option } of LASTING_HEADACHE.answered) await tap(option.label);
  await page.getByTestId("place").first().waitFor();
  await take("result");

  await tap("result.startOver");
  await page.getByRole("tab", { name: t("tabs.Map") }).click();
  await page.locator(".leaflet-marker-icon").getByRole("button").first().waitFor();
  await page.getByText(t("places.updating")).waitFor({ state: "hidden" });
  await take("map");

  const cpr = GUIDES_BY_ID["cpr-adult"];
  await page.reload();
  await tap("home.firstAid");
  await page.getByRole("textbox").fill(t(cpr.title));
  await tap(cpr.title);
  await tap("firstAid.stepMode");
  while (!(await page.getByRole("img").first().isVisible())) await tap("firstAid.nextStep");
  await take("first-aid");
}

async function main() {
  const [backend, app, browser] = await Promise.all([
    startBackend(),
    serveExport(),
    chromium.launch(chromiumOptions()),
  ]);
  try {
    for (const language of LANGUAGES) {
      const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: 1.5,
        timezoneId: "Asia/Seoul",
      });
      await page.goto(appAddress(app.url, backend.functionsUrl, { language, clock: MONDAY_MORNING }));
      await tour(page, language);
    }
  } finally {
    await Promise.all([browser.close(), app.close(), backend.close()]);
  }
}

void main();
