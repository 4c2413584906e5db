import { GUIDES_BY_ID } from "../../src/first-aid";
import { pathFor } from "../support/answering";
import { expect, test } from "./fixtures";
import { answer, button, goBack, openTab, places, runCheck, shown, submitText } from "./steps";

const firstStep = (id) => GUIDES_BY_ID[id].steps[0].en;
const title = (page, id) => page.getByRole("heading", { name: GUIDES_BY_ID[id].title.en, level: 1 });

test("from a fresh install, offline: the dialer in one tap, CPR steps in two, and no prompt", async ({ app, page }) => {
  await app.open({ firstLaunch: true, network: "offline" });
  await button(page, "Call 119").click();
  await expect.poll(app.opened).toEqual(["tel:119"]);

  await button(page, "I understand").click();
  await button(page, "CPR coach").click();
  await expect(shown(page, firstStep("cpr-adult"))).toBeVisible();
  expect(await app.prompted()).toEqual([]);
});

test("the CPR coach counts, clicks, buzzes, times, pauses for breaths and finds AEDs", async ({ app, page }) => {
  await page.addInitScript(() => {
    window.felt = { clicks: 0, buzzes: 0 };
    HTMLMediaElement.prototype.play = async () => void window.felt.clicks++;
    navigator.vibrate = () => Boolean(++window.felt.buzzes);
  });
  await app.open();
  await button(page, "CPR coach").click();
  await page.getByRole("radio", { name: "Under 1" }).click();
  await expect(page.getByRole("radio", { name: "30 : 2 breaths" })).toBeChecked();
  await button(page, "Start the beat").click();
  await expect(shown(page, "Give 2 breaths")).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole("timer")).not.toHaveText("Elapsed 0:00");
  const { clicks, buzzes } = await page.evaluate(() => window.felt);
  expect(Math.min(clicks, buzzes)).toBeGreaterThan(0);
  expect(await app.keptAwake()).toEqual(["on"]);

  await button(page, "Send someone for an AED").click();
  await expect(places(page).first()).toContainText("AED");
});

test("the library is searched, one tap switches the age, and step mode reads aloud", async ({ app, page }) => {
  await app.open({ network: "offline" });
  await button(page, "First-aid guides").click();
  await page.getByRole("textbox").fill("CHOKING");
  await button(page, GUIDES_BY_ID["choking-adult"].title.en).click();
  await page.getByRole("radio", { name: "Under 1" }).click();
  const { steps, warnings, source } = GUIDES_BY_ID["choking-infant"];
  await expect(shown(page, warnings[0].en)).toBeInViewport();
  await expect(page.getByRole("img", { name: /baby lies face down/ })).toBeVisible();
  await expect(page.getByText(source)).toBeVisible();

  await button(page, "Step by step").click();
  await button(page, "Read aloud").click();
  await button(page, "Next").click();
  await expect.poll(app.spoken).toEqual([steps[0].en, steps[1].en]);
  await page.getByRole("button", { name: "Call 119" }).click();
  await expect.poll(app.opened).toEqual(["tel:119"]);
  await goBack(page);
  await expect.poll(app.keptAwake).toEqual(["on", "off"]);
});

for (const [text, guideId] of [
  ["아기가 숨을 안 쉬어요", "cpr-infant"],
  ["I can't breathe", "breathing-trouble"],
]) {
  test(`"${text}" opens ${guideId}, and the ER list`, async ({ app, page }) => {
    await app.open();
    await submitText(page, text);
    await button(page, "Show first aid").click();
    await expect(title(page, guideId)).toBeVisible();
    await goBack(page);
    await button(page, "Show nearest emergency rooms").click();
    await expect(places(page).first()).toContainText("ER");
  });
}

test("Text 119 hands over the Korean message on screen, with the symptom and the real position", async ({
  app,
  page,
}) => {
  await app.open({ position: { lat: 35.1152, lng: 129.0422 } });
  await runCheck(page, "headache", ["thunderclap"]);
  await expect(shown(page, "What to tell 119")).toBeVisible();
  expect(await app.prompted()).toEqual([]);
  await button(page, "Add my position").click();
  await expect(page.getByText("Latitude 35.11520, longitude 129.04220")).toBeVisible();

  await button(page, "Text 119").click();
  const message = await page.getByText(/상황: 두통.*위도 35\.11520/s).textContent();
  await button(page, "Open in Messages").click();
  await expect.poll(app.opened).toEqual([`sms:119?body=${encodeURIComponent(message)}`]);
});

test("self-harm is met gently, dials the numbers shown, and is saved under a neutral title", async ({ app, page }) => {
  await app.open();
  await submitText(page, "I want to kill myself");
  await expect(shown(page, "You do not have to face this alone")).toBeVisible();
  await expect(button(page, "Show first aid")).toBeVisible();
  await expect(button(page, "Show nearest emergency rooms")).toBeVisible();
  for (const number of ["119", "109", "1388"]) await page.getByRole("button", { name: `Call ${number}` }).click();
  await expect.poll(app.opened).toEqual(["tel:119", "tel:109", "tel:1388"]);

  await button(page, "Not an emergency? Continue search").click();
  await page
    .getByRole("button", { name: /self-harm|suicid/i })
    .first()
    .click();
  await answer(page, pathFor("self-harm-thoughts"));
  await expect(page.getByRole("button", { name: "Call 109" })).toBeVisible();
  await button(page, "Start over").click();
  await expect(page.getByRole("textbox")).toBeEmpty();
  await expect(button(page, "Health check")).toBeVisible();
  await openTab(page, "History");
  await expect(button(page, "Health check")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("kill myself");
});

test("Show to staff has the check in Korean beside English, and the chosen place's address", async ({ app, page }) => {
  await app.open({ clock: "2027-01-11T10:00:00+09:00" });
  await runCheck(page, "headache", ["after-blow"]);
  await places(page).first().click();
  await button(page, "Show to staff").click();
  for (const text of [
    "두통",
    "Headache",
    "이곳으로 가 주세요.",
    /^서울특별시 /,
    /^2027-01-11 10:/,
    "성인 (만 18~64세)",
  ]) {
    await expect(shown(page, text).first()).toBeVisible();
  }
});

for (const dialer of ["none", "failing"]) {
  test(`with the dialer ${dialer}, the number is shown large, even at the gate`, async ({ app, page }) => {
    await app.open({ dialer, firstLaunch: true });
    await button(page, "Call 119").click();
    await expect(shown(page, "Call from another phone")).toBeVisible();
    await expect(shown(page, "119")).toBeVisible();
  });
}
