import { AxeBuilder } from "@axe-core/playwright";
import { findSymptom } from "../../src/catalog";
import { GUIDE_GROUPS, GUIDES_BY_ID } from "../../src/first-aid";
import { translators } from "../../src/i18n/translate";
import { checkFor, pathFor } from "../support/answering";
import { pickerSteps } from "../support/findPath";
import { expect, test } from "./fixtures";
import { button, CRASH, openTab, pickSymptom, places, shown, storedChecks, submitText } from "./steps";

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

const SETUPS = [
  { name: "a phone in English", language: "en", fontScale: 1, viewport: { width: 360, height: 740 } },
  { name: "320 wide at 200% in English", language: "en", fontScale: 2, viewport: { width: 320, height: 640 } },
  { name: "320 wide at 200% in Korean", language: "ko", fontScale: 2, viewport: { width: 320, height: 640 } },
  { name: "a tablet in Korean", language: "ko", fontScale: 1, viewport: { width: 1024, height: 768 } },
];

/** Runs in the page. Finds text that is cut off by a box around it, or by the screen, with no way to scroll to it. */
function clippedText() {
  const SLACK_PX = 2;
  const AXES = [
    { start: "left", end: "right", overflow: "overflowX" },
    { start: "top", end: "bottom", overflow: "overflowY" },
  ];

  function isCutOff(node, { start, end, overflow }) {
    const range = document.createRange();
    range.selectNodeContents(node);
    let inner = range.getBoundingClientRect();
    for (let box = node.parentElement; box; box = box.parentElement) {
      const outer = box.getBoundingClientRect();
      const mode = box === document.body ? "hidden" : getComputedStyle(box)[overflow];
      if (mode === "auto" || mode === "scroll") inner = outer;
      else if (mode === "hidden" && (inner[start] < outer[start] - SLACK_PX || inner[end] > outer[end] + SLACK_PX))
        return true;
    }
    return false;
  }

  const texts = [...document.querySelectorAll("body div, body span, body h1, body h2")]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"], .leaflet-container'))
    .flatMap((element) => [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE));
  return texts.filter((node) => AXES.some((axis) => isCutOff(node, axis))).map((node) => node.textContent);
}

/** Each tour visits screens and states, and calls `audit` on every one. */
const TOURS = {
  async "gate and settings"({ open, page, t, tap, back, audit }) {
    await open({ firstLaunch: true, dialer: "none" });
    await audit("disclaimer.title");
    await tap("common.call119");
    await audit("noDialer.advice");
    await back();
    await tap("disclaimer.accept");
    await audit("home.recent");
    await openTab(page, t("tabs.History"));
    await audit("history.emptyDetail");
    await page.getByRole("radio", { name: t("history.favourites") }).click();
    await audit("favourites.empty");
    await openTab(page, t("tabs.Settings"));
    await audit("settings.disclaimer");
    await tap("settings.erase");
    await audit("settings.eraseDetail");
    await tap("common.cancel");
    await tap("settings.disclaimer");
    await audit("disclaimer.title");
    await back();
    await tap("about.title");
    await audit("about.privacyTitle");
    await tap("about.licences");
    await audit("about.licences");
  },

  async "typed words and emergencies"({ open, app, page, tap, back, audit }) {
    await open({ network: "claimsOnline" });
    await submitText(page, "열");
    await audit("home.symptomLabel");
    await submitText(page, "headache and dizziness");
    await audit("suggestions.youTyped");
    await audit("suggestions.unavailable");
    await back();
    await app.set({ network: "online" });
    await submitText(page, "죽고 싶어요");
    await audit("selfHarm.title");
    await tap("text119.title");
    await audit("text119.message");
    await back();
    await tap("emergency.nearestErs");
    await audit(places(page).first());
    await app.set(CRASH);
    await audit(page.getByText("Something went wrong"));
  },

  async "a check"({ open, app, page, t, tap, audit }) {
    await open();
    await tap("home.byBodyArea");
    for (const name of pickerSteps("headache")) {
      await audit(name);
      await tap(name);
    }
    await audit("questions.pickFirst");
    await app.set({ storage: "full" });
    for (const { option } of pathFor("headache", ["who=child", "sight-loss"])) await tap(option.label);
    await audit("emergency.title");
    await tap("emergency.nearestErs");
    await audit(places(page).first());
    await places(page).first().click();
    await audit("beds.title");
    await tap("facility.directions");
    await audit("directions.title");
    await page.getByRole("button", { name: t("common.close"), exact: true }).click();
    await tap("staff.title");
    await audit("staff.takeMe");
  },

  async "saved results"({ open, page, t, tap, back, audit }) {
    const checks = [checkFor("headache", ["lasting"], { id: "a" }), checkFor("hiccups", [], { id: "b" })];
    await open({ stored: { ...storedChecks(checks), "barogil/v1/check/bad": "{" }, network: "offline" });
    await openTab(page, t("tabs.History"));
    await audit("history.clearAll");
    for (const { symptomId } of checks) {
      await tap(findSymptom(symptomId).name);
      await audit("result.reopened");
      await back();
    }
  },

  async "first aid"({ open, page, tap, back, audit }) {
    await open();
    await tap("home.firstAid");
    await audit("firstAid.search");
    await page.getByRole("textbox").fill("qzxv");
    await audit("firstAid.noMatch");
    await tap("firstAid.browse");
    await tap(GUIDE_GROUPS[0].name);
    await audit(GUIDES_BY_ID.aed.title);
    await tap(GUIDES_BY_ID["cpr-infant"].title);
    await audit("firstAid.steps");
    await tap("firstAid.stepMode");
    await audit("firstAid.readAloud");
    await back();
    await tap("cpr.withBeat");
    await tap("cpr.start");
    await audit("cpr.stop");
    await tap("cpr.sendForAed");
    await audit(places(page).first());
    await places(page).first().click();
    await audit("facility.placement");
  },

  async "the map"({ open, app, page, t, tap, back, audit }) {
    await open({ location: "denied" });
    await openTab(page, t("tabs.Map"));
    await audit("origin.off");
    await page.getByRole("textbox").fill("gangnam");
    await page.getByRole("button", { name: /Gangnam|강남구/ }).click();
    await audit(page.locator(".leaflet-marker-icon").getByRole("button").first());
    await tap("map.show.list");
    await audit(places(page).first());
    await places(page).first().click();
    await page.getByRole("switch").click();
    await audit("facility.address");
    await tap("staff.showDriver");
    await audit("staff.takeMe");
    await back();
    await back();
    await app.set({ network: "offline", clock: new Date(Date.now() + 2 * 3_600_000).toISOString() });
    await audit(page.getByRole("button", { name: t("common.retry") }));
    await page
      .getByRole("button", { name: /Gangnam-gu|강남구 중심/ })
      .first()
      .click();
    await audit("region.title");
    await back();
    await openTab(page, t("tabs.History"));
    await page.getByRole("radio", { name: t("history.favourites") }).click();
    await audit(page.getByRole("switch").last());
  },
};

for (const { name, viewport, ...controls } of SETUPS) {
  test.describe(name, () => {
    test.use({ viewport, contextOptions: { reducedMotion: "reduce" } });

    for (const [tour, visit] of Object.entries(TOURS)) {
      test(`${tour}: axe finds nothing, and no text is clipped`, async ({ app, page }) => {
        test.slow();
        const t = translators[controls.language];

        async function audit(landmark) {
          const locator = typeof landmark === "string" || landmark.ko ? shown(page, t(landmark)).last() : landmark;
          await expect(locator).toBeVisible();
          await page.waitForFunction(() => document.getAnimations().length === 0);
          const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA).setLegacyMode().analyze();
          expect
            .soft(
              violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
              `axe at ${locator}`,
            )
            .toEqual([]);
          expect.soft(await page.evaluate(clippedText), `clipped at ${locator}`).toEqual([]);
        }

        await visit({
          app,
          page,
          t,
          audit,
          open: (more) => app.open({ ...controls, ...more }),
          tap: (text) => button(page, t(text)).last().click(),
          back: () => page.getByRole("button", { name: t("common.back"), exact: true }).click(),
        });
      });
    }
  });
}

test("a screen reader lands on each new question, and on Call in the interrupt", async ({ app, page }) => {
  const path = pathFor("headache", ["sight-loss"]);
  await app.open({ screenReader: true });
  await pickSymptom(page, "headache");
  for (const { question, option } of path) {
    await expect(page.getByRole("heading", { name: question.text.en })).toBeFocused();
    await button(page, option.label.en).click();
  }
  await expect(button(page, "Call 119 now")).toBeFocused();
});
