import { facilityListsSlice } from "./facilityLists";
import { favouritesSlice } from "./favourites";

/** The facility finder's part of the state. */
export const facilitySlices = [facilityListsSlice, favouritesSlice] as const;
