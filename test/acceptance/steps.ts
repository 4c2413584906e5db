import { expect, type Page } from "@playwright/test";
import type { Answered } from "../../src/triage/walk";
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

export async function showOnly(page: Page, kind: string) {
  const chips = page.getByRole("group", { name: "Kinds of place" }).getByRole("checkbox");
  await expect(chips).toHaveCount(5);
  for (const chip of await chips.filter({ hasNotText: kind }).all()) await chip.uncheck();
}
