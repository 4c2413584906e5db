import { range } from "es-toolkit/math";
import pTimeout from "p-timeout";
import type { TextKey } from "../../../src/i18n/translate";
import { appAddress } from "../../browser/controls";
import { createDice } from "../../dice";
import type { RunningBackend } from "../../stack/backend";
import { inRepository } from "../../stack/paths";
import { createActions } from "./actions";
import { pickWeighted } from "./aim";
import type { Coverage } from "./coverage";
import { createJudge } from "./judge";
import type { Phone } from "./phone";
import { screenOf, type ScreenName } from "./screens";
import { says } from "./words";

/** Longer than any chain of loading states, so only a frozen page meets it. */
const STEP_LIMIT_MS = 90_000;
const TRIES_PER_STEP = 50;
const ACTIONS_PRINTED = 25;
const MAIN_ROAD: ScreenName[] = ["Home", "Map", "History", "Settings", "StepPicker", "Questions"];
const STATES_COUNTED: TextKey[] = [
  "storage.saveFailed",
  "storage.failed",
  "suggestions.unavailable",
  "places.unavailable",
  "places.offline",
  "places.none",
  "origin.off",
];

export type Plan = { seed: number; steps: number; appUrl: string; backend: RunningBackend };

/** One phone's share of the walk. It stops at the first fault, prints it and returns false. */
export async function wander(phone: Phone, name: string, plan: Plan, coverage: Coverage): Promise<boolean> {
  const { seed, steps, appUrl, backend } = plan;
  const judge = createJudge(phone.page, coverage, phone.hasStorageFailed);
  const actions = createActions(phone, backend, judge, coverage);
  const trail: string[] = [];
  let strayed = 0;
  // React tells only the console what its error boundary caught.
  phone.page.on("console", (message) => {
    if (message.type() === "error" && message.args().length > 0) trail.push(`   console: ${message.text()}`);
  });

  async function step(number: number) {
    const view = await judge.until("ready");
    const screen = screenOf(view);
    strayed = MAIN_ROAD.includes(screen) ? 0 : strayed + 1;
    coverage.count("Screens", screen);
    for (const state of STATES_COUNTED) if (says(view, state)) coverage.count("Seen", state);

    // Each step has its own dice, so that a reply arriving a moment later does not change every later throw.
    const dice = createDice(`${seed}/${name}/${number}`);
    for (let tries = 0; tries < TRIES_PER_STEP; tries++) {
      const action = pickWeighted(dice, actions, ({ weight }) => weight(view, strayed));
      const done = await action?.run(view, dice);
      if (!action || !done) continue;
      coverage.count("Actions", action.name);
      return void trail.push(`${number}. ${screen}: ${action.name} ${done}`);
    }
    throw new Error("No action could be taken");
  }

  try {
    await phone.page.goto(appAddress(appUrl, backend.functionsUrl));
    for (const number of range(1, steps + 1)) await pTimeout(step(number), { milliseconds: STEP_LIMIT_MS });
    await pTimeout(judge.until("loaded"), { milliseconds: STEP_LIMIT_MS });
    return true;
  } catch (fault) {
    const path = inRepository("reports", `stress-${seed}${name}.png`);
    const picture = await phone.page.screenshot({ path }).then(() => path, String);
    console.error(
      [
        `FAULT on phone ${name} with --seed ${seed}`,
        ...trail.slice(-ACTIONS_PRINTED),
        fault,
        `Screenshot: ${picture}`,
      ].join("\n"),
    );
    return false;
  }
}
