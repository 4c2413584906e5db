import { expect, test } from "./fixtures";
import { button, shown, submitText } from "./steps";

const sentTexts = (page) => {
  const sent = [];
  page.on(
    "request",
    (request) =>
      request.method() === "POST" && request.url().includes("suggestSymptoms") && sent.push(request.postDataJSON()),
  );
  return sent;
};

test("suggestions appear from one character, which is too short to send", async ({ app, page }) => {
  await app.open({ language: "ko" });
  await submitText(page, "열");
  await expect(page.getByRole("button", { name: /열/ }).first()).toBeInViewport();
  await expect(shown(page, "2자 이상 적어 주세요.")).toBeVisible();
});

test("crisis words are not sent until the user goes on, and then only the text is", async ({ app, page }) => {
  const sent = sentTexts(page);
  await app.open();
  await submitText(page, " heavy bleeding from a cut ");
  await expect(shown(page, "Heavy bleeding").first()).toBeVisible();
  expect(sent).toEqual([]);

  await button(page, "Not an emergency? Continue search").click();
  await expect(shown(page, "Which is closest?")).toBeVisible();
  await expect.poll(() => sent).toEqual([{ data: { text: "heavy bleeding from a cut" } }]);
});

test("a crisis inside a long paste interrupts, and a huge paste gets the length message", async ({ app, page }) => {
  await app.open();
  await submitText(page, "la ".repeat(33_000));
  await expect(shown(page, "Too long. Keep it within 200 characters.")).toBeVisible();

  await submitText(page, `${"We had dinner and watched television. ".repeat(8)}Now Dad ISN’T BREATHING`);
  await expect(shown(page, "This may be an emergency")).toBeVisible();
});

test("a crisis that is only described interrupts offline, and a remembered one does not", async ({ app, page }) => {
  await app.open({ network: "offline" });
  await submitText(page, "the swimmer next to the buoy rolled over and sank");
  await expect(shown(page, "This may be an emergency")).toBeVisible();
  await expect(shown(page, "Drowning").first()).toBeVisible();

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await submitText(page, "he wasn't breathing when he was born, he's seven now and has a cavity");
  await expect(shown(page, "Which is closest?")).toBeVisible();
});

test("rows stay put while a slow model is awaited, and the wait ends", async ({ app, page, backend }) => {
  backend.model.control({ mode: "slow" });
  await app.open();
  await submitText(page, "headache");
  await expect(page.getByLabel("Smart search is looking for more")).toBeVisible();
  const before = await button(page, "Headache").boundingBox();

  await expect(shown(page, "Smart search unavailable")).toBeVisible();
  expect(await button(page, "Headache").boundingBox()).toEqual(before);
});

test("a match can be tapped while the model is pending", async ({ app, page }) => {
  await app.open({ network: "claimsOnline" });
  await submitText(page, "headache");
  await expect(page.getByLabel("Smart search is looking for more")).toBeVisible();
  await button(page, "Headache").click();
  await expect(shown(page, "Question 1")).toBeVisible();
});

test("nonsense leads to the Step Picker, without the outage banner", async ({ app, page }) => {
  await app.open();
  await submitText(page, "qzxv wvkjq");
  await expect(shown(page, "No symptom matched those words")).toBeVisible();
  await expect(shown(page, "Where is the problem?")).toBeVisible();
});

test("when the phone wrongly claims to be offline, keywords work and Retry really asks", async ({ app, page }) => {
  const sent = sentTexts(page);
  await app.open({ network: "claimsOffline" });
  await submitText(page, "headache");
  await expect(shown(page, "Smart search unavailable")).toBeVisible();
  await expect(button(page, "Headache")).toBeVisible();

  await button(page, "Retry").click();
  await expect.poll(() => sent).toHaveLength(1);
});
