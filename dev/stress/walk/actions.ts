import { setTimeout as sleep } from "node:timers/promises";
import type { Dice } from "../../dice";
import type { RunningBackend } from "../../stack/backend";
import { createAim } from "./aim";
import type { Coverage } from "./coverage";
import { loadingIn } from "./deadEnds";
import type { Judge } from "./judge";
import { SCREEN, type Phone } from "./phone";
import { screenOf } from "./screens";
import { createSwitchboard } from "./switches";
import { textFor } from "./texts";
import type { Control, View } from "./view";
import { isFixedWording, reads } from "./words";

const MOST_MS_BETWEEN_TAPS = 180;
/** Guides link to guides without end, so after this many steps the walk turns back. */
const LONGEST_DETOUR = 8;
const SWIPES = [
  { x: -160, y: 0 },
  { x: 0, y: -250 },
  { x: 0, y: 250 },
];

export type Action = {
  name: string;
  /** `strayed` counts the steps since the walk was last on a tab or in a check. */
  weight: (view: View, strayed: number) => number;
  /** Says what it did, or nothing if it could not be done here. */
  run: (view: View, dice: Dice) => Promise<string | undefined>;
};

const isField = ({ role }: Control) => role === "textbox";
const isCheckRow = ({ label }: Control) => !isFixedWording(label) && !reads(label, "history.deleteCheck");

export function createActions(phone: Phone, backend: RunningBackend, judge: Judge, coverage: Coverage): Action[] {
  const aim = createAim();
  const flip = createSwitchboard(phone, backend);
  const reach = (view: View, control: Control | undefined) => control && phone.reach(view.controls.indexOf(control));

  async function tap(view: View, control: Control | undefined, againAfterMs?: number) {
    const spot = await reach(view, control);
    if (!spot) return undefined;
    const again = againAfterMs !== undefined && sleep(againAfterMs).then(() => phone.tap(spot));
    await Promise.all([phone.tap(spot), again]);
    return `“${control?.label}”`;
  }

  async function back(view: View) {
    // Escape is what Android's back button is to a dialog.
    if (view.dialog) return phone.page.keyboard.press("Escape").then(() => "out of a dialog");
    const button = view.controls.find(({ label }) => reads(label, "common.back"));
    return tap(view, button);
  }

  async function type(view: View, dice: Dice) {
    const field = dice.pick(view.controls.filter(isField));
    if (!(await tap(view, field))) return undefined;
    const { kind, text } = textFor(field.label, dice);
    await phone.replaceText(text);
    const submits = dice.chance(0.7);
    if (submits) await phone.page.keyboard.press("Enter");
    coverage.count("Seen", `${kind} text`);
    return `${kind} ${JSON.stringify(text.slice(0, 40))}${submits ? " and Enter" : ""}`;
  }

  async function swipe(view: View, dice: Dice) {
    const row = screenOf(view) === "History" && (await reach(view, dice.pick(view.controls.filter(isCheckRow))));
    if (row) return phone.swipeRow(row).then(() => "a row");
    const by = dice.pick(SWIPES);
    await phone.swipe({ x: SCREEN.width / 2, y: SCREEN.height / 2 }, by);
    return JSON.stringify(by);
  }

  async function flipSwitch(_: View, dice: Dice) {
    const { name, setting } = await flip(dice);
    coverage.count("Switches", name);
    return `${name} ${setting}`;
  }

  async function wait(view: View) {
    await judge.until("loaded");
    return `out ${loadingIn(view).map(({ name }) => name)}`;
  }

  async function restart() {
    await judge.until("ready");
    await phone.restart();
    judge.restart();
    return "the app";
  }

  return [
    { name: "tap", weight: () => 60, run: (view, dice) => tap(view, aim(dice, view, judge.question())) },
    {
      name: "double tap",
      weight: () => 14,
      run: (view, dice) => tap(view, aim(dice, view, judge.question()), dice.int(20, MOST_MS_BETWEEN_TAPS)),
    },
    { name: "back", weight: (_, strayed) => (strayed > LONGEST_DETOUR ? 400 : 3), run: back },
    { name: "type", weight: ({ controls }) => (controls.some(isField) ? 25 : 0), run: type },
    { name: "swipe", weight: (view) => (screenOf(view) === "History" ? 40 : 2), run: swipe },
    { name: "switch", weight: () => 10, run: flipSwitch },
    { name: "wait", weight: (view) => (loadingIn(view).length > 0 ? 40 : 0), run: wait },
    { name: "restart", weight: () => 1.5, run: restart },
  ];
}
