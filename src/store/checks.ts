import { createEntityAdapter, createSlice } from "@reduxjs/toolkit";
import type { Check } from "../triage/check";

const newestFirst = (a: Check, b: Check) => Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);
const adapter = createEntityAdapter<Check>({ sortComparer: newestFirst });

export const checksSlice = createSlice({
  name: "checks",
  initialState: adapter.getInitialState(),
  reducers: {
    checksLoaded: adapter.addMany,
    checkSaved: adapter.setOne,
    checkUpdated: adapter.updateOne,
    checkDeleted: adapter.removeOne,
    historyCleared: adapter.removeAll,
  },
});

export const { checksLoaded, checkSaved, checkUpdated, checkDeleted, historyCleared } = checksSlice.actions;
export const { selectAll: selectChecks, selectById: selectCheck } = adapter.getSelectors(checksSlice.selectSlice);
