import { groupBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import type { Question } from "../../../src/catalog/schema";
import type { TextKey } from "../../../src/i18n/translate";
import type { Dice } from "../../dice";
import { screenOf, type ScreenName } from "./screens";
import type { Control, View } from "./view";
import { isFixedWording, reads } from "./words";

/** Any other button weighs 1 once it has been tried. These keep the walk finishing checks, and let History grow between clearings. */
const PULLS: [TextKey, number][] = [
  ["disclaimer.accept", 6],
  ["home.byBodyArea", 8],
  ["tabs.Home", 4],
  ["tabs.Map", 1],
  ["tabs.History", 2],
  ["tabs.Settings", 1],
  ["result.startOver", 2],
  ["emergency.changeAnswer", 2],
  ["emergency.nearestErs", 2],
  ["common.back", 1.5],
  ["common.call119", 0.3],
  ["history.clearAll", 0.3],
  ["settings.erase", 0.3],
];
/** Symptoms, places and the like share one weight, so that a long list does not crowd out the buttons. */
const CONTENT = "content";
const CONTENT_PULLS: Partial<Record<ScreenName, number>> = {
  Questions: 80,
  StepPicker: 40,
  Suggestions: 20,
  Guides: 8,
  History: 10,
  Map: 6,
  Nearest: 6,
};
const USUAL_CONTENT_PULL = 2;
const UNTRIED_PULL = 8;
/** Most questions offer several red flags, so an even choice would end nearly every check at once. */
const RED_FLAG_PULL = 0.02;
const DICE_SIDES = 1_000_000;

export function pickWeighted<Item>(dice: Dice, items: Item[], weightOf: (item: Item) => number): Item | undefined {
  let left = (sumBy(items, weightOf) * dice.int(0, DICE_SIDES - 1)) / DICE_SIDES;
  return items.find((item) => (left -= weightOf(item)) < 0);
}

/** Returns a function that chooses what to tap, leaning towards what it has not tried on that screen. */
export function createAim() {
  const tried = new Set<string>();

  return function aim(dice: Dice, view: View, question: Question | null): Control | undefined {
    const screen = screenOf(view);
    const tappable = view.controls.filter(({ role, checked }) => role !== "textbox" && !(role === "tab" && checked));
    const groups = groupBy(tappable, ({ label }) => (isFixedWording(label) ? label : CONTENT));

    function pullOf(name: string): number {
      if (name === CONTENT) return CONTENT_PULLS[screen] ?? USUAL_CONTENT_PULL;
      const pull = PULLS.find(([key]) => reads(name, key))?.[1];
      return pull ?? (tried.has(screen + name) ? 1 : UNTRIED_PULL);
    }

    function optionPullOf({ label }: Control): number {
      const option = question?.options.find((candidate) => reads(label, candidate.label));
      return option?.redFlag ? RED_FLAG_PULL : 1 / Math.sqrt(1 + (option?.weight ?? 0));
    }

    const name = pickWeighted(dice, Object.keys(groups), pullOf) ?? CONTENT;
    tried.add(screen + name);
    return pickWeighted(dice, groups[name] ?? [], optionPullOf);
  };
}
