import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** `partial`: some records could not be read. `newer`: some were saved by a later version of the app. */
export type ReadOutcome = "complete" | "partial" | "newer" | "failed";

type StorageStatus = { settingsRead: boolean; read: ReadOutcome | "reading"; saveFailed: boolean };

export const storageStatusSlice = createSlice({
  name: "storageStatus",
  initialState: { settingsRead: false, read: "reading", saveFailed: false } as StorageStatus,
  reducers: {
    settingsRead: (status) => ({ ...status, settingsRead: true }),
    readEnded: (status, { payload }: PayloadAction<ReadOutcome>) => ({ ...status, settingsRead: true, read: payload }),
    saveEnded(status, { payload }: PayloadAction<{ failed: boolean }>) {
      status.saveFailed = payload.failed;
    },
  },
});

export const { settingsRead, readEnded, saveEnded } = storageStatusSlice.actions;
