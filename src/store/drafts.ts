import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { AnswerIds } from "../triage/walk";

const NO_ANSWERS: AnswerIds[] = [];

/** The answers of checks in progress, by check id, so that an answer can never land in another check. */
export const draftsSlice = createSlice({
  name: "drafts",
  initialState: {} as Record<string, AnswerIds[]>,
  reducers: {
    answerAdded(drafts, { payload }: PayloadAction<{ checkId: string; answer: AnswerIds }>) {
      (drafts[payload.checkId] ??= []).push(payload.answer);
    },
    answerTakenBack(drafts, { payload: checkId }: PayloadAction<string>) {
      drafts[checkId]?.pop();
    },
    draftClosed(drafts, { payload: checkId }: PayloadAction<string>) {
      delete drafts[checkId];
    },
  },
  selectors: {
    selectAnswers: (drafts, checkId: string) => drafts[checkId] ?? NO_ANSWERS,
  },
});

export const { answerAdded, answerTakenBack, draftClosed } = draftsSlice.actions;
export const { selectAnswers } = draftsSlice.selectors;
