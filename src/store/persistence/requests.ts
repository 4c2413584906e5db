import { createAction } from "@reduxjs/toolkit";

export const readRequested = createAction("storage/readRequested");
export const saveRetried = createAction("storage/saveRetried");
export const everythingErased = createAction("storage/everythingErased");
