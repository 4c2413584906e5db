import { facilityListsSlice } from "./facilityLists";
import { facilityRequestsSlice } from "./facilityRequests";
import { favouritesSlice } from "./favourites";
import { positionSlice } from "./position";

/** The facility finder's part of the state. */
export const facilitySlices = [facilityListsSlice, facilityRequestsSlice, favouritesSlice, positionSlice] as const;
