import { expect, test } from "./fixtures";
import { button, CRASH, goBack, openTab, runCheck, savedChecks, shown } from "./steps";

async function expectWorking119(app, page) {
  await page.getByRole("button", { name: /119/ }).first().click();
  await expect.poll(app.opened).toEqual(["tel:119"]);
}

test("a crash in a screen shows a recovery view with 119, and Restart recovers", async ({ app, page }) => {
  await app.open();
  await runCheck(page, "headache");
  await app.set(CRASH);
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await expectWorking119(app, page);

  await app.set({ fontScale: 1 });
  await page.getByRole("button", { name: "Restart" }).click();
  await expect(button(page, "Headache")).toBeVisible();
});

test("so does an error in a timer", async ({ app, page }) => {
  await app.open();
  await expect(shown(page, "Recent checks")).toBeVisible();
  await page.evaluate(() => void setTimeout(() => JSON.parse("{")));
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await expectWorking119(app, page);
});

test("so does a crash at start-up", async ({ app, page }) => {
  await page.route(/\/App-.*\.js/, (route) => route.abort());
  await app.open({ dialer: "none" });
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await expectWorking119(app, page);
  await expect(page.getByText("Call from another phone")).toBeVisible();
});

test("fonts and storage that never answer keep neither 119 nor the app off screen", async ({ app, page }) => {
  await page.route(/\.(otf|ttf)/, () => undefined);
  await app.open({ storage: "hanging" });
  await expectWorking119(app, page);
  await button(page, "I understand").click();
  await runCheck(page, "headache");
  await expect(shown(page, "Care at home")).toBeVisible();
  await expect(page.getByText("Your last change is not saved").last()).toBeVisible();
});

test("a failed save is shown, and a tap saves it once there is room", async ({ app, page }) => {
  await app.open({ storage: "full" });
  await runCheck(page, "headache");
  await expect(page.getByText("Your last change is not saved").last()).toBeVisible();
  await app.set({ storage: "working" });
  await page.getByRole("button", { name: "Your last change is not saved" }).click();
  await expect.poll(() => savedChecks(page)).toHaveLength(1);
});

test("History that cannot be read is not shown as empty", async ({ app, page }) => {
  await app.open({ storage: "unreadable" });
  await button(page, "I understand").click();
  await openTab(page, "History");
  await expect(page.getByRole("alert")).toContainText("Saved records could not be read");
  await expect(shown(page, "No checks yet")).toHaveCount(0);
});

const replying = (response) => (page) =>
  page.route(/facilitiesNear/, (route) =>
    route.fulfill({ headers: { "access-control-allow-origin": "*" }, ...response }),
  );

for (const [fault, controls, ending, setUp] of [
  ["location hanging", { location: "hanging" }, "Location off: enter an area"],
  ["the network lying", { network: "claimsOnline" }, "Places could not be loaded"],
  [
    "a Wi-Fi login page answering",
    {},
    "Places could not be loaded",
    replying({ contentType: "text/html", body: "<h1>Sign in</h1>" }),
  ],
  [
    "a function returning nonsense",
    {},
    "Places could not be loaded",
    replying({ json: { result: [{ name: 7 }, null] } }),
  ],
]) {
  test(`with ${fault}, the level and first aid are there, and the wait ends`, async ({ app, page }) => {
    await setUp?.(page);
    await app.open(controls);
    await runCheck(page, "headache", ["after-blow"]);
    await expect(shown(page, "Emergency room now")).toBeVisible();
    await button(page, "First-aid steps").click();
    await expect(shown(page, "What to do")).toBeVisible();
    await goBack(page);
    await expect(shown(page, ending)).toBeVisible({ timeout: 40_000 });
    await expect(page.getByText(/Nothing found/)).toHaveCount(0);
  });
}
