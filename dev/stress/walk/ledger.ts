import { ok } from "node:assert/strict";
import { sortBy } from "es-toolkit/array";
import { checkSchema, type Check } from "../../../src/triage/check";

type Essence = Pick<Check, "symptomId" | "careLevel" | "answers">;

/** The walk cannot see a check's id, so it knows a check by what was answered. */
export function entryOf({ symptomId, careLevel, answers }: Essence): string {
  return [symptomId, careLevel, ...answers.map(({ questionId, optionId }) => `${questionId}=${optionId}`)].join(" ");
}

/** Each of `taken` removes one copy, so that a duplicate is left over. */
function minus(entries: string[], taken: string[]): string[] {
  return taken.reduce((left, entry) => left.filter((_, index) => index !== left.indexOf(entry)), entries);
}

export type Ledger = ReturnType<typeof createLedger>;

/** The checks that storage should hold, going only by what was tapped. */
export function createLedger() {
  let kept: string[] = [];
  let stored: string[] = [];
  /** Replaced or cleared, but perhaps still in a storage that is failing. */
  let withdrawn: string[] = [];
  /** Checks can share a title, so each deletion lists the symptoms it may have been of. */
  let deletions: string[][] = [];

  function startFromStorage() {
    [kept, withdrawn, deletions] = [stored, [], []];
  }

  function withdraw(entries: string[]) {
    [kept, withdrawn] = [minus(kept, entries), [...withdrawn, ...entries]];
  }

  function notDeleted(missing: string[]): string[] {
    return sortBy(deletions, ["length"]).reduce((left, symptomIds) => {
      const candidates = left.filter((entry) => symptomIds.some((id) => entry.startsWith(`${id} `)));
      return minus(left, candidates.slice(0, 1));
    }, missing);
  }

  return {
    count: () => kept.length - deletions.length,
    finish(entry: string, replaced: string | undefined) {
      if (replaced) withdraw([replaced]);
      kept = [...kept, entry];
    },
    deleteOneOf: (symptomIds: string[]) => void deletions.push(symptomIds),
    clear() {
      withdraw(kept);
      deletions = [];
    },
    /** A restart gives up the changes whose failed save was shown. */
    restart: startFromStorage,

    /** Throws on what no failed save can excuse. Returns what storage has yet to catch up with, if anything. */
    compare(records: string[]): string | undefined {
      const wasSafe = minus(stored, withdrawn);
      stored = records.map((record) => entryOf(checkSchema.parse(JSON.parse(record))));

      const [stranger] = minus(stored, [...kept, ...withdrawn]);
      ok(!stranger, `A stored check is a duplicate, was deleted, or is not what was answered: ${stranger}`);
      const [lost] = notDeleted(minus(wasSafe, stored));
      ok(!lost, `A saved check was lost: ${lost}`);

      const [unsaved] = notDeleted(minus(kept, stored));
      if (unsaved) return `A finished check is not stored: ${unsaved}`;
      if (stored.length > kept.length - deletions.length) return "A deleted check is still stored";
      startFromStorage();
      return undefined;
    },
  };
}
