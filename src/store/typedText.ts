import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { checkSaved } from "./checks";

/** What is in Home's symptom box. It is never stored, and a finished check empties it. */
export const typedTextSlice = createSlice({
  name: "typedText",
  initialState: "",
  reducers: { textTyped: (_text, { payload }: PayloadAction<string>) => payload },
  extraReducers: (builder) => builder.addCase(checkSaved, () => ""),
});

export const { textTyped } = typedTextSlice.actions;
