import { checkFor, pathFor } from "../support/answering";
import { expect, test } from "./fixtures";
import {
  answer,
  button,
  goBack,
  openTab,
  pickSymptom,
  places,
  runCheck,
  savedChecks,
  shown,
  storedChecks,
} from "./steps";

test("a double tap answers one question", async ({ app, page }) => {
  await app.open();
  await pickSymptom(page, "headache");
  await button(page, "None of these").click();
  await button(page, "A baby under 3 months").dblclick({ delay: 40 });
  await expect(button(page, "None of these")).toBeEnabled();
  await expect(shown(page, "Question 3")).toBeVisible();
});

test("a double tap on a deletion only asks", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open();
  await openTab(page, "Settings");
  await button(page, "Delete all local data").dblclick({ delay: 40 });
  await expect(button(page, "Delete")).toBeEnabled();
});

test("going back drops abandoned answers, and leaving saves nothing", async ({ app, page }) => {
  await app.open();
  await pickSymptom(page, "headache");
  await answer(page, pathFor("headache", ["who=under3Months"]).slice(0, 2));
  for (const number of [3, 2, 1]) {
    await expect(shown(page, `Question ${number}`)).toBeVisible();
    await goBack(page);
  }
  expect(await savedChecks(page)).toEqual([]);

  await button(page, "Headache").click();
  await answer(page, pathFor("headache"));
  await expect
    .poll(() => savedChecks(page))
    .toMatchObject([{ score: 0, careLevel: "selfCare", patient: { age: "adult" } }]);
  await goBack(page);
  await expect(shown(page, "Recent checks")).toBeVisible();
});

test("Change my answer replaces the same check", async ({ app, page }) => {
  await app.open();
  await runCheck(page, "headache", ["thunderclap"]);
  await expect.poll(() => savedChecks(page)).toMatchObject([{ careLevel: "call" }]);
  const [{ id }] = await savedChecks(page);

  await button(page, "Change my answer").click();
  await answer(page, pathFor("headache"));
  await expect.poll(() => savedChecks(page)).toMatchObject([{ id, careLevel: "selfCare" }]);
});

test("Also consider starts a check of its own, even from above an unfinished one", async ({ app, page }) => {
  await app.open();
  await runCheck(page, "headache", ["sight-loss"]);
  await button(page, "Show nearest emergency rooms").click();
  await button(page, "Dizziness").click();
  await answer(page, pathFor("dizziness"));
  await button(page, "Start over").click();

  await expect(shown(page, "Recent checks")).toBeVisible();
  expect(await savedChecks(page)).toMatchObject([
    { symptomId: "headache", careLevel: "call" },
    { symptomId: "dizziness" },
  ]);
});

test("a note is kept, shared text leaves it out, and a check is deleted without swiping", async ({ app, page }) => {
  await app.open();
  await runCheck(page, "headache");
  await page.getByRole("textbox", { name: "Note" }).fill("타이레놀 <b>9시</b>");
  await button(page, "Share").click();
  await expect.poll(app.shared).toEqual([expect.stringMatching(/Headache: Care at home\nFor reference only/)]);

  await app.restart();
  await button(page, "Headache").click();
  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("타이레놀 <b>9시</b>");
  await button(page, "Delete this check").click();
  await button(page, "Delete").click();
  await expect.poll(() => savedChecks(page)).toEqual([]);
});

test("a check whose symptom has left the catalog opens as it was saved", async ({ app, page }) => {
  const check = {
    ...checkFor("headache", ["after-blow"]),
    symptomId: "retired",
    symptomName: { ko: "옛 증상", en: "Old symptom" },
  };
  await app.open({ stored: storedChecks([check]) });
  await button(page, "Old symptom").click();
  await expect(shown(page, "11 Jan 2027, 10:00")).toBeVisible();
  await expect(shown(page, check.findings[0].en)).toBeVisible();
  await expect(places(page).first()).toContainText("ER");
  expect(await savedChecks(page)).toEqual([check]);
});

test("Delete all local data empties storage and returns to the gate", async ({ app, page }) => {
  await app.open();
  await runCheck(page, "headache", ["after-blow"]);
  await expect(places(page).first()).toBeVisible();
  await button(page, "Start over").click();
  await openTab(page, "Settings");
  await button(page, "Delete all local data").click();
  await button(page, "Delete").click();
  await expect(button(page, "I understand")).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
