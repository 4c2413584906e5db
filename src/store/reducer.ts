import { combineSlices, type UnknownAction } from "@reduxjs/toolkit";
import { checksSlice } from "./checks";
import { draftsSlice } from "./drafts";
import { facilityListsSlice } from "./facilityLists";
import { facilityRequestsSlice } from "./facilityRequests";
import { favouritesSlice } from "./favourites";
import { everythingErased } from "./persistence/requests";
import { positionSlice } from "./position";
import { settingsSlice } from "./settings";
import { readEnded, storageStatusSlice } from "./storageStatus";
import { typedTextSlice } from "./typedText";

const slices = combineSlices(
  settingsSlice,
  checksSlice,
  draftsSlice,
  typedTextSlice,
  storageStatusSlice,
  facilityListsSlice,
  facilityRequestsSlice,
  favouritesSlice,
  positionSlice,
);

export type RootState = ReturnType<typeof slices>;

export function reducer(state: RootState | undefined, action: UnknownAction): RootState {
  // Erasing starts every slice afresh, with nothing left to read.
  return everythingErased.match(action) ? slices(undefined, readEnded("complete")) : slices(state, action);
}
