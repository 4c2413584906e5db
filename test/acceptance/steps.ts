import { expect, type Page } from "@playwright/test";
import { prefixOf } from "../../src/store/persistence/keys";
import type { Check } from "../../src/triage/check";
import type { Answered } from "../../src/triage/walk";
import { pathFor } from "../support/answering";
import { pickerSteps } from "../support/findPath";

/** Screens beneath the top one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const button = (page: Page, text: string) =>
  page.getByRole("button").filter({ has: page.getByText(text, { exact: true }) });

export const places = (page: Page) => page.getByTestId("place").filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

export async function pickSymptom(page: Page, symptomId: string) {
  await button(page, "Choose by body area").click();
  // A breadcrumb above the choices can have the same name as one of them.
  for (const name of pickerSteps(symptomId)) await button(page, name.en).last().click();
}

export async function answer(page: Page, path: Answered[]) {
  for (const [index, { option }] of path.entries()) {
    await expect(shown(page, `Question ${index + 1}`)).toBeVisible();
    await button(page, option.label.en).click();
  }
}

export async function runCheck(page: Page, symptomId: string, wanted: string[] = []) {
  await pickSymptom(page, symptomId);
  await answer(page, pathFor(symptomId, wanted));
}

export const goBack = (page: Page) => page.getByRole("button", { name: "Back", exact: true }).click();

export async function submitText(page: Page, text: string) {
  await page.getByRole("textbox").fill(text);
  await page.getByRole("textbox").press("Enter");
}

export const storedChecks = (checks: Check[]) =>
  Object.fromEntries(checks.map((check) => [prefixOf("check") + check.id, JSON.stringify(check)]));

/** What is really in storage, oldest first. */
export async function savedChecks(page: Page): Promise<Check[]> {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  const checks = entries.filter(([key]) => key.startsWith(prefixOf("check"))).map(([, text]) => JSON.parse(text));
  return checks.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

export async function showOnly(page: Page, kind: string) {
  const chips = page.getByRole("group", { name: "Kinds of place" }).getByRole("checkbox");
  await expect(chips).toHaveCount(5);
  await chips.filter({ hasText: kind }).click();
  await expect(chips.and(page.getByRole("checkbox", { checked: true }))).toHaveText([new RegExp(kind)]);
}

/** A font scale that throws when it is used as a number, which every piece of text does. */
export const CRASH = { fontScale: { valueOf: null, toString: null } };
