import { questionsOf } from "../catalog";
import type { Symptom } from "../catalog/schema";
import type { Check } from "../triage/check";
import { conclude } from "../triage/conclude";
import { walk, type AnswerIds } from "../triage/walk";
import { checkSaved, selectCheck } from "./checks";
import { answerAdded, selectAnswers } from "./drafts";
import type { AppThunk } from "./store";

export type Draft = { checkId: string; symptom: Symptom; inputText: string | null };

/**
 * Returns the saved check if the answer ends it. The draft then stays on that question,
 * so "Change my answer" asks it again and the new ending replaces the same check.
 */
export function giveAnswer({ checkId, symptom, inputText }: Draft, answer: AnswerIds): AppThunk<Check | undefined> {
  return (dispatch, getState, { clock, app }) => {
    const answers = [...selectAnswers(getState(), checkId), answer];
    const { answered, current } = walk(questionsOf(symptom.questionSetId), answers);
    const isForAnEarlierQuestion = answered.length < answers.length;
    if (isForAnEarlierQuestion) return undefined;
    if (current) {
      dispatch(answerAdded({ checkId, answer }));
      return undefined;
    }
    const note = selectCheck(getState(), checkId)?.note ?? null;
    const check = {
      ...conclude({ id: checkId, symptom, inputText, answered, now: clock.now(), appVersion: app.version }),
      note,
    };
    dispatch(checkSaved(check));
    return check;
  };
}
