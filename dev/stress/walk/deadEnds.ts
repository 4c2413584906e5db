import { ok } from "node:assert/strict";
import { FACILITIES_DEADLINE_MS } from "../../../src/contracts/facilitiesNear";
import { SUGGEST_DEADLINE_MS } from "../../../src/contracts/suggestSymptoms";
import type { TextKey } from "../../../src/i18n/translate";
import { screenOf } from "./screens";
import type { Control, Report, View } from "./view";
import { reads, says } from "./words";

/** What the app allows storage and location. */
export const DEVICE_DEADLINE_MS = 5_000;
const START_DEADLINE_MS = 2_000;
/** A busy computer runs the app's timers late. */
const SLACK_MS = 5_000;

/** A state that is fine for a while, and a fault if it lasts. */
export type Wait = { name: string; deadlineMs: number };

/** A search that finds no ER goes on to a wider one, and locating reads the permission first: two waits each. */
const LOADING: [TextKey, number][] = [
  ["places.loading", 2 * FACILITIES_DEADLINE_MS],
  ["places.updating", 2 * FACILITIES_DEADLINE_MS],
  ["places.retrying", 2 * FACILITIES_DEADLINE_MS],
  ["origin.locating", 2 * DEVICE_DEADLINE_MS],
  ["tell119.locating", 2 * DEVICE_DEADLINE_MS],
  ["suggestions.pending", SUGGEST_DEADLINE_MS],
  ["history.loading", DEVICE_DEADLINE_MS],
  ["favourites.loading", DEVICE_DEADLINE_MS],
];
const CALLS: TextKey[] = ["common.call119", "emergency.call"];

export function loadingIn(view: View): Wait[] {
  return LOADING.filter(([key]) => says(view, key)).map(([name, deadlineMs]) => ({ name, deadlineMs }));
}

/** What keeps a person from acting at all. */
export function blocking(view: View): Wait[] {
  const screen = screenOf(view);
  if (screen === "Starting" || screen === "Unknown")
    return [{ name: `${screen} screen`, deadlineMs: START_DEADLINE_MS }];
  return view.controls.every(({ enabled }) => enabled) ? [] : [{ name: "A disabled control", deadlineMs: 0 }];
}

/** Returns a check that throws once any wait has gone on, unbroken, past its deadline. */
export function createStopwatch() {
  let began = new Map<string, number>();
  return (waits: Wait[]) => {
    const now = performance.now();
    began = new Map(waits.map(({ name }) => [name, began.get(name) ?? now]));
    const overdue = waits.find(({ name, deadlineMs }) => now - (began.get(name) ?? now) > deadlineMs + SLACK_MS);
    ok(!overdue, `Still so after its deadline: ${overdue?.name}`);
  };
}

export const calls119 = ({ label, enabled }: Control) => enabled && CALLS.some((key) => reads(label, key));

export function assertWayOn({ view, taps, opened }: Report): void {
  const screen = screenOf(view);
  ok(screen !== "Recovery", "The app crashed into its recovery view");
  if (screen === "Unknown") return;

  const showsNumber = screen === "NoDialer" && view.lines.includes("119");
  const lastTap = taps.at(-1);
  if (lastTap && calls119(lastTap.control)) ok(opened.includes("tel:119") || showsNumber, "A tap on 119 did nothing");

  if (screen === "Starting") return ok(view.controls.length > 0, "There is no 119 button while the app starts");
  // A dialog and the large number are one tap from a screen that has the button.
  const wayBack = view.dialog ? "common.close" : screen === "NoDialer" && "common.back";
  const leadsTo119 = (control: Control) => (wayBack ? reads(control.label, wayBack) : calls119(control));
  ok(view.controls.some(leadsTo119), `119 cannot be reached from ${screen}`);
  ok(!view.controls.every(calls119), `There is no way on from ${screen}`);
}
