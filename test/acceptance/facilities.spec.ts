import type { Page } from "@playwright/test";
import { distanceM } from "../../src/facilities/distance";
import { prefixOf } from "../../src/store/persistence/keys";
import { checkFor } from "../support/answering";
import { daily, facilityAt } from "../support/facilities";
import { expect, test } from "./fixtures";
import { button, openTab, places, shown } from "./steps";

const FRIDAY_NOON = "2027-01-08T12:00+09:00";
const weekdays = daily("09:00", "21:00").slice(0, 5);
const pharmacy = (id, km, fields = {}) => facilityAt(km, { id, type: "pharmacy", ...fields });
const er = (id, km, erBedsAvailable, fields = {}) =>
  facilityAt(km, { id, type: "er", erBedsAvailable, statusUpdatedAt: "2027-01-08T02:57:00Z", ...fields });

/** Answers `facilitiesNear` from a list that the test may change. A type in `stalled` is never answered. */
async function serve(page: Page, facilities) {
  const server = { facilities, stalled: [] };
  await page.route("**/facilitiesNear", async (route) => {
    const { types, radiusKm, ...from } = route.request().postDataJSON().data;
    if (types.some((type) => server.stalled.includes(type))) return;
    const result = server.facilities.filter(
      (place) => types.includes(place.type) && distanceM(from, place) <= radiusKm * 1000,
    );
    await route.fulfill({ json: { result } });
  });
  return server;
}

async function openList(page: Page) {
  await openTab(page, "Map");
  await button(page, "List").click();
}

async function reopenResult({ app, page }, fields, clock = FRIDAY_NOON) {
  const check = { ...checkFor("headache"), ...fields };
  await app.open({ clock, stored: { [prefixOf("check") + check.id]: JSON.stringify(check) } });
  await button(page, "Headache").click();
}

const named = (page: Page, name: string | RegExp) => page.getByRole("button", { name });
const back = (page: Page) => page.getByRole("button", { name: "Back", exact: true }).click();

test("marker, row and detail agree, and follow the clock", async ({ app, page }) => {
  await serve(page, [pharmacy("한빛약국", 1.5, { hours: weekdays, hoursNote: "점심시간 13:00~14:00" })]);
  await app.open({ clock: FRIDAY_NOON });
  await openTab(page, "Map");

  for (const [time, status] of [
    ["12:00", "Open until 21:00"],
    ["20:40", "Closes in 20 min"],
    ["21:00", "Closed · Opens Mon 09:00"],
  ]) {
    await app.set({ clock: `2027-01-08T${time}+09:00` });
    await expect(named(page, `Hanbit Pharmacy, Pharmacy, ${status}`)).toBeVisible();
    await button(page, "List").click();
    await expect(places(page)).toHaveText([new RegExp(`한빛약국Hanbit Pharmacy.*${status}`)]);
    await places(page).click();
    for (const text of ["Today (Fri)", status, "Holidays", "점심시간 13:00~14:00"])
      await expect(shown(page, text)).toBeVisible();
    await back(page);
    await button(page, "Map").click();
  }
});

test.describe("on New York time", () => {
  test.use({ timezoneId: "America/New_York" });

  test("hours are Korea's, and over Chuseok say to call first", async ({ app, page }) => {
    await serve(page, [
      pharmacy("Night", 1, { hours: daily("22:00", "03:00") }),
      pharmacy("Day", 2, { hours: weekdays }),
    ]);
    await app.open({ clock: "2027-09-15T02:00+09:00" });
    await openList(page);
    await expect(places(page)).toHaveText([
      /Open until 03:00 \(Korea time\)Chuseok: call first/,
      /Opens Fri 09:00 \(Korea time\)/,
    ]);
  });
});

test("a child's ER shows its beds, their age and its notices, and is refreshed in view", async ({ app, page }) => {
  const procedure = { code: "Y0082", name: "영유아 위장관 응급내시경" };
  const notices = [{ text: "인력 부재로 불가", procedure, department: null, startsAt: null, endsAt: null }];
  const server = await serve(page, [er("City", 1, 3, { erBedsTotal: 20, childBedsAvailable: 0, notices })]);
  await reopenResult({ app, page }, { careLevel: "er", patient: { age: "infant" } });

  await expect(shown(page, "Call ahead for a child")).toBeVisible();
  await expect(places(page)).toHaveText([
    /Beds: 3 of 20 freeChildren's beds: Full.*Notice about children: call first.*1 noticeUpdated 3 min ago$/,
  ]);
  await places(page).click();
  for (const text of ["Paediatric endoscopy", "인력 부재로 불가", "Show to staff"])
    await expect(shown(page, text)).toBeVisible();

  await app.set({ clock: "2027-01-08T12:08+09:00" });
  await expect(shown(page, "Updated 11 min ago · may be outdated")).toBeVisible();
  server.facilities = [er("City", 1, 7, { statusUpdatedAt: "2027-01-08T03:11:00Z" })];
  await expect(async () => {
    await app.set({ clock: "2027-01-08T12:11+09:00" });
    await expect(shown(page, "7 free")).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test("with no ER within 10 km, a Result names the three nearest beyond it", async ({ app, page }) => {
  await serve(
    page,
    [16, 38, 40, 70].map((km) => er(`At ${km}`, km, null)),
  );
  await reopenResult({ app, page }, { careLevel: "er" });
  await expect(shown(page, /Nearest ERs beyond 10\skm/)).toBeVisible();
  await expect(places(page)).toHaveText([/At 16.*Not reported/, /At 38/, /At 40/]);
});

test("when the only ER within 10 km is full, a Result also names ERs beyond it", async ({ app, page }) => {
  await serve(page, [er("Local", 2, 0), er("Also Full", 20, 0), er("Has Beds", 30, 4)]);
  await reopenResult({ app, page }, { careLevel: "er" });
  await expect(shown(page, /Nearest ERs beyond 10\skm/)).toBeVisible();
  await expect(places(page)).toHaveText([/Local/, /Has Beds/, /Also Full/]);
});

test("when nothing listed is open, a Result offers open places further off and ERs", async ({ app, page }) => {
  await serve(page, [pharmacy("Shut", 1, { hours: weekdays }), pharmacy("All Night", 6), er("City", 4, 2)]);
  await reopenResult({ app, page }, { careLevel: "pharmacy" }, "2027-01-08T02:00+09:00");
  await expect(places(page)).toHaveText([/Shut/]);

  await named(page, /Show what is open within 10\skm/).click();
  await expect(page.getByRole("dialog").getByTestId("place")).toHaveText([/All Night/]);
  await named(page, /^(Cancel|Close)$/).click();
  await button(page, "Show emergency rooms").click();
  await expect(places(page)).toHaveText([/City/]);
});

test("a slow type holds up no other, and its cached places show meanwhile", async ({ app, page }) => {
  const server = await serve(page, [pharmacy("Cached", 1)]);
  await app.open();
  await openList(page);
  await page.waitForFunction(() => Object.values(localStorage).some((entry) => entry.includes("Cached")));

  Object.assign(server, { facilities: [er("Fresh", 2, 1)], stalled: ["pharmacy"] });
  await app.restart();
  await openList(page);
  await expect(places(page)).toHaveText([/Cached/, /Fresh/]);
  await expect(shown(page, "2 places · Updating…")).toBeVisible();
});

test("a failure is not shown as nothing nearby, and Retry asks whatever the phone claims", async ({ app, page }) => {
  await page.route("**/facilitiesNear", (route) => route.abort());
  await app.open({ network: "claimsOffline" });
  await openList(page);
  await expect(shown(page, /^You may be offline/)).toBeVisible();
  await expect(shown(page, /Nothing found/)).toBeHidden();

  await serve(page, [pharmacy("Found", 1)]);
  await named(page, "Retry").click();
  await expect(places(page)).toHaveText([/Found/]);
  await expect(named(page, "Retry")).toBeHidden();
});

test("every one of 64 AEDs on one point can be opened", async ({ app, page }) => {
  const aed = (floor) => facilityAt(1.5, { id: `aed-${floor + 10}`, type: "aed", placementNote: `Floor ${floor}` });
  await serve(page, [...Array.from({ length: 64 }, (_, index) => aed(index + 1)), pharmacy("Next Block", 1.7)]);
  await app.open();
  await openTab(page, "Map");
  await named(page, "65 places").click();
  await named(page, "64 places: AED").click();

  await expect(places(page)).toHaveCount(64);
  await places(page).last().click();
  await expect(shown(page, "Building access hours")).toBeVisible();
  await expect(shown(page, "Floor 64")).toBeVisible();
  await back(page);
  await expect(places(page)).toHaveCount(64);
});

test("Search this area follows a pan, and the way back works each time", async ({ app, page }) => {
  await serve(page, [pharmacy("South", -2), pharmacy("North", 4)]);
  await app.open();
  await openTab(page, "Map");

  for (let round = 0; round < 2; round++) {
    await expect(named(page, "South")).toBeInViewport();
    await page.getByTestId("map").hover({ position: { x: 20, y: 20 } });
    await page.mouse.down();
    await page.getByTestId("map").hover({ position: { x: 20, y: 260 } });
    await page.mouse.up();
    await button(page, "Search this area").click();
    await expect(named(page, "North")).toBeInViewport();
    await expect(button(page, "Search this area")).toBeHidden();
    await named(page, "Back to the starting point").click();
  }
  await expect(named(page, "South")).toBeInViewport();
});

test("a favourite outlives the cache, and Directions remembers the map app", async ({ app, page }) => {
  await serve(page, [pharmacy("Corner", 1)]);
  await app.open({ clock: FRIDAY_NOON });
  await openList(page);
  await places(page).click();
  await page.getByRole("switch", { name: "Favourite" }).check();
  await button(page, "Directions").click();
  for (const name of ["Naver Map", "Kakao Map", "Google Maps"]) await expect(button(page, name)).toBeVisible();
  await button(page, "Kakao Map").click();

  await app.set({ network: "offline", clock: "2027-01-20T12:00+09:00" });
  await app.restart();
  await openTab(page, "History");
  await page.getByRole("radio", { name: "Favourites" }).click();
  await places(page).click();
  await expect(shown(page, "Offline: last updated 7 Jan 2027, 09:00")).toBeVisible();
  await expect(shown(page, "02-555-0100")).toBeVisible();
  await button(page, "Call").click();
  await button(page, "Directions").click();
  await expect
    .poll(app.opened)
    .toEqual(["tel:025550100", expect.stringContaining("https://map.kakao.com/link/to/Corner,")]);
});

test("with a screen reader the Map opens as the list", async ({ app, page }) => {
  await app.open({ screenReader: true });
  await openTab(page, "Map");
  await expect(places(page).first()).toBeVisible();
  await expect(page.getByTestId("map")).toBeHidden();
});

for (const [why, phone, message] of [
  ["no fix comes", { location: "hanging" }, "Location off: enter an area"],
  ["the phone is abroad", { position: { lat: 40.71, lng: -74 } }, "You seem to be outside Korea"],
]) {
  test(`when ${why}, an area can be typed, and is not called the person's position`, async ({ app, page }) => {
    await app.open(phone);
    await openTab(page, "Map");
    await expect(shown(page, message)).toBeVisible();
    await page.getByRole("textbox", { name: "City or district" }).fill("ㅎㅇㄷ");
    await button(page, "Haeundae-gu").click();
    await button(page, "List").click();
    await places(page).first().click();
    await expect(shown(page, /from the centre of Haeundae-gu/)).toBeVisible();
  });
}
