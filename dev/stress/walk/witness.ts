import { ok } from "node:assert/strict";
import { questionsOf, SYMPTOMS } from "../../../src/catalog";
import type { Symptom } from "../../../src/catalog/schema";
import { careLevelOf } from "../../../src/triage/careLevel";
import { walk, type AnswerIds } from "../../../src/triage/walk";
import type { Coverage } from "./coverage";
import { noteDeletion } from "./deletions";
import { assertHarmless } from "./doubleTaps";
import { entryOf, type Ledger } from "./ledger";
import { screenOf, type ScreenName } from "./screens";
import type { Report, Tap, View } from "./view";
import { reads, says } from "./words";

/** These open over a check and return to it. Any other screen starts one or is a way out of it. */
const WITHIN_A_CHECK: ScreenName[] = ["Questions", "Emergency", "NoDialer"];

type Draft = { symptom: Symptom; answers: AnswerIds[]; savedAs?: string };

const follow = (symptom: Symptom, answers: AnswerIds[]) => walk(questionsOf(symptom.questionSetId), answers);

/** Follows the taps, holds each question to the answers before it, and tells the ledger what was finished or deleted. */
export function createWitness(ledger: Ledger, coverage: Coverage) {
  /** "Also consider" can start a check on top of one that a red flag interrupted. */
  let drafts: Draft[] = [];
  let screen: ScreenName = "Starting";
  let lastTap: Tap | undefined;

  function see(view: View) {
    const previous = screen;
    screen = screenOf(view);
    if (previous === "Questions" && !WITHIN_A_CHECK.includes(screen)) drafts.pop();
    if (screen !== "Questions") return;

    if (!WITHIN_A_CHECK.includes(previous)) {
      const symptom = SYMPTOMS.find(({ name }) => reads(lastTap?.control.label ?? null, name));
      ok(symptom, "A check began without a tap on a symptom");
      drafts.push({ symptom, answers: [] });
      coverage.count("Checks", "started");
    }
    const draft = drafts.at(-1);
    ok(draft && reads(view.title, draft.symptom.name), `“${view.title}” is not the symptom that was chosen`);
    const { current } = follow(draft.symptom, draft.answers);
    ok(current && says(view, current.text), `An answer was skipped or repeated: expected question ${current?.id}`);
  }

  function answer(draft: Draft, { control: { label } }: Tap) {
    const { symptom } = draft;
    const question = follow(symptom, draft.answers).current;
    const option = question?.options.find((candidate) => reads(label, candidate.label));
    if (reads(label, "common.back")) draft.answers.pop();
    if (!question || !option) return;
    coverage.count("Checks", "answers");

    const answers = [...draft.answers, { questionId: question.id, optionId: option.id }];
    const { answered, current } = follow(symptom, answers);
    if (current) return void (draft.answers = answers);

    const options = answered.map((step) => step.option);
    const careLevel = careLevelOf(options, symptom.pharmacySuitable);
    const entry = entryOf({ symptomId: symptom.id, careLevel, answers });
    ledger.finish(entry, draft.savedAs);
    coverage.count("Checks", draft.savedAs ? "changed" : "finished");
    coverage.count("Care levels", careLevel);
    draft.savedAs = entry;
  }

  return {
    follow({ taps, view }: Report) {
      for (const tap of taps.filter(({ control }) => control.enabled)) {
        see(tap.view);
        if (lastTap) assertHarmless(lastTap, tap);
        const draft = drafts.at(-1);
        if (screen === "Questions" && draft) answer(draft, tap);
        else noteDeletion(tap, ledger, coverage);
        lastTap = tap;
      }
      see(view);
    },
    question() {
      const draft = drafts.at(-1);
      return screen === "Questions" && draft ? follow(draft.symptom, draft.answers).current : null;
    },
    restart() {
      [drafts, screen, lastTap] = [[], "Starting", undefined];
    },
  };
}
