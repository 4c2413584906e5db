import type { Page } from "@playwright/test";
import { hoursFields, type Dataset } from "../../dev/servers/provider/dataset";
import { sampleData } from "../../dev/servers/provider/samples";
import { startBackend, type RunningBackend } from "../../dev/stack/backend";
import { DUTY_DAYS } from "../../functions/src/rows/hours";
import { SYMPTOMS } from "../../src/catalog";
import { METRES_PER_DEGREE } from "../../src/facilities/distance";
import { searchDistricts } from "../../src/regions/searchDistricts";
import { daily, facilityAt } from "../support/facilities";
import { findPath } from "../support/findPath";
import { test as base, expect } from "./fixtures";
import { answer, button, openTab, pickSymptom, places, shown, showOnly, submitText } from "./steps";

const test = base.extend<{ seeded: (rows: Partial<Dataset>) => Promise<string> }>({
  /** Starts the functions on these provider rows, and gives their URL. */
  seeded: async ({}, provide) => {
    let backend: RunningBackend | undefined;
    await provide(async (rows) => {
      backend = await startBackend({ data: { ...sampleData(), ...rows } });
      return backend.functionsUrl;
    });
    await backend?.close();
  },
});

const SCORING_35 = findPath("headache", ({ score, redFlag }) => score === 35 && !redFlag);

const pharmacyRow = (dutyName: string, dutyAddr: string, lat: number, lng: number, hours = "0000-2400") => ({
  hpid: dutyName.replaceAll(" ", ""),
  dutyName,
  dutyAddr,
  wgs84Lat: String(lat),
  wgs84Lon: String(lng),
  ...hoursFields(DUTY_DAYS, Array(8).fill(hours)),
});

async function search(page: Page, text: string) {
  const reply = page.waitForResponse((response) => response.request().method() === "POST");
  await submitText(page, text);
  return (await reply).json();
}

async function suggestedSymptoms(page: Page) {
  await expect(shown(page, "Which is closest?")).toBeVisible();
  await expect(page.getByLabel("Smart search is looking for more")).toBeHidden();
  const names = new Set(SYMPTOMS.map(({ name }) => name.en));
  const buttons = await page.getByRole("button").allInnerTexts();
  return buttons.flatMap((text) => text.split("\n").find((line) => names.has(line)) ?? []);
}

async function completeCheck(page: Page, path = SCORING_35) {
  await pickSymptom(page, "headache");
  await answer(page, path);
}

test("1. First-launch gate", async ({ app, page }) => {
  await app.open({ firstLaunch: true });
  await expect(shown(page, "For reference only")).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(0);
  await expect(page.getByRole("textbox")).toHaveCount(0);

  await button(page, "I understand").click();
  await expect(shown(page, "Recent checks")).toBeVisible();
  await expect(shown(page, "No checks yet")).toBeVisible();
});

test("2. AI suggestions", async ({ app, page }) => {
  await app.open();
  const { result } = await search(page, "I feel like my head will burst");
  expect(result.map(({ symptomId }) => symptomId)).toContain("headache");

  const symptoms = await suggestedSymptoms(page);
  expect(symptoms.length).toBeGreaterThanOrEqual(1);
  expect(symptoms.length).toBeLessThanOrEqual(5);
  for (const name of symptoms) {
    await button(page, name).first().click();
    await expect(shown(page, "Question 1")).toBeVisible();
    await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
    await page.getByRole("button", { name: "Back", exact: true }).click();
  }
});

test("3. AI fallback", async ({ app, backend, page }) => {
  backend.model.control({ mode: "failing" });
  await app.open();
  expect(await search(page, "headache")).toHaveProperty("error");

  await expect(shown(page, "Smart search unavailable")).toBeVisible();
  expect(await suggestedSymptoms(page)).toContain("Headache");
});

test("4. Red flag interrupt", async ({ app, page }) => {
  await app.open();
  await pickSymptom(page, "chest-pain");
  await answer(
    page,
    findPath("chest-pain", ({ redFlag }) => redFlag),
  );

  await expect(shown(page, "This may be an emergency")).toBeVisible();
  await page.getByRole("button", { name: "Call 119 now" }).click();
  await expect.poll(app.opened).toEqual(["tel:119"]);
});

test("5. Care level from score", async ({ app, page }) => {
  await app.open();
  await completeCheck(page, SCORING_35);

  await expect(shown(page, "See a doctor today")).toBeVisible();
  await expect(places(page)).toHaveText(Array(5).fill(/Hospital/));
});

test("6. Open-now ranking", async ({ app, page }) => {
  // The real function gives every ER all-day hours, so this reply stands in for it.
  const result = [
    facilityAt(0.5, { id: "Near Closed", type: "er", hours: daily("09:00", "10:00") }),
    facilityAt(2, { id: "Further Open", type: "er" }),
  ];
  await page.route("**/facilitiesNear", (route) => route.fulfill({ json: { result } }));
  await app.open({ clock: "2027-01-07T15:00+09:00" });
  await completeCheck(
    page,
    findPath("headache", ({ score, redFlag }) => score >= 60 && !redFlag),
  );

  await expect(shown(page, "Emergency room now")).toBeVisible();
  await expect(places(page)).toHaveText([/Further Open.*Open 24 hours/, /Near Closed.*Closed · Opens/]);
});

test("7. Overnight hours", async ({ app, page, seeded }) => {
  const functionsUrl = await seeded({
    pharmacies: () => [
      pharmacyRow("Night Owl", "서울특별시 강남구", 37.503, 127.0276, "2200-0200"),
      pharmacyRow("Daytime", "서울특별시 강남구", 37.49, 127.0276, "0900-1800"),
    ],
  });
  await app.open({ functionsUrl, clock: "2027-01-08T01:00+09:00" });
  await openTab(page, "Map");
  await showOnly(page, "Pharmacy");
  await page.getByRole("switch", { name: "Open now" }).check();

  await expect(page.getByRole("button", { name: "Night Owl, Pharmacy, Open until 02:00" })).toBeVisible();
  await button(page, "List").click();
  await expect(places(page)).toHaveText([/Night Owl.*Open until 02:00/]);
});

test("8. Location denied", async ({ app, page, seeded }) => {
  const { lat, lng } = searchDistricts("Haeundae")[0];
  const kmNorth = (name: string, km: number) =>
    pharmacyRow(name, "부산광역시 해운대구", lat + (km * 1000) / METRES_PER_DEGREE, lng);
  const functionsUrl = await seeded({
    pharmacies: () => [kmNorth("Alder", 2.5), kmNorth("Birch", 0.4), kmNorth("Cedar", 1.2)],
  });
  await app.open({ functionsUrl, location: "denied" });
  await openTab(page, "Map");

  await expect(shown(page, "Location off: enter an area")).toBeVisible();
  await page.getByRole("textbox", { name: "City or district" }).fill("Haeundae");
  await page.getByRole("button", { name: "Haeundae" }).click();
  await showOnly(page, "Pharmacy");
  await button(page, "List").click();
  await expect(places(page)).toHaveText([/Birch.*400\sm/, /Cedar.*1\.2\skm/, /Alder.*2\.5\skm/]);
});

test("9. Offline", async ({ app, page }) => {
  await app.open();
  await openTab(page, "Map");
  await showOnly(page, "Hospital");
  await button(page, "List").click();
  await expect(places(page).first()).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).some((entry) => entry.includes('"hospital"')));

  await app.set({ network: "offline" });
  await app.restart();
  await completeCheck(page);

  await expect(shown(page, "See a doctor today")).toBeVisible();
  await expect(shown(page, /^Offline: last updated \d\d:\d\d/)).toBeVisible();
  await expect(places(page).first()).toContainText("Hospital");
  await button(page, "First-aid steps").click();
  await expect(shown(page, "What to do")).toBeVisible();
});

test("10. History save and delete", async ({ app, page }) => {
  await app.open();
  await completeCheck(page);
  await button(page, "Start over").click();
  await app.restart();
  await openTab(page, "History");
  const saved = button(page, "Headache");
  await expect(saved).toContainText("See a doctor today");

  const { x, y, width, height } = await saved.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await page.getByRole("button", { name: "Delete Headache" }).click();
  await expect(saved).toBeHidden();

  await app.restart();
  await openTab(page, "History");
  await expect(button(page, "Check a symptom")).toBeVisible();
  await expect(saved).toBeHidden();
});

test("11. Favourites", async ({ app, page }) => {
  await app.open();
  await openTab(page, "Map");
  await showOnly(page, "Pharmacy");
  await button(page, "List").click();
  const name = await places(page)
    .first()
    .getByText(/^예시 /)
    .innerText();
  await places(page).first().click();
  await page.getByLabel("Favourite", { exact: true }).click();
  await page.getByRole("button", { name: "Back", exact: true }).click();

  await openTab(page, "History");
  await page.getByRole("radio", { name: "Favourites" }).click();
  await expect(button(page, name)).toBeVisible();
  await page.getByLabel(`Favourite: ${name}`).click();
  await expect(shown(page, "Star a facility to keep it here")).toBeVisible();
});

test("12. AED filter", async ({ app, page, seeded }) => {
  const aed = {
    serialSeq: "1",
    org: "City Library",
    buildAddress: "예시로 1",
    buildPlace: "lobby, 1F",
    wgs84Lat: "37.507",
    wgs84Lon: "127.0276",
  };
  await app.open({ functionsUrl: await seeded({ aeds: () => [aed] }) });
  await openTab(page, "Map");
  const markers = page.locator(".map-pin:not([aria-label='My location'])");
  await expect(markers.nth(1)).toBeVisible();

  await showOnly(page, "AED");
  await expect(markers).toHaveCount(1);
  await expect(markers).toHaveAccessibleName(/^City Library, AED/);
  await markers.click();
  await expect(shown(page, "lobby, 1F")).toBeVisible();
});
