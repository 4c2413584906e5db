import type { Page, Response } from "@playwright/test";
import {
  facilitiesReplySchema,
  facilitiesRequestSchema,
  ROUNDING_MARGIN_M,
} from "../../../src/contracts/facilitiesNear";
import { distanceM } from "../../../src/facilities/distance";
import { FACILITY_TYPES, type FacilityType } from "../../../src/facilities/facility";
import type { View } from "./view";
import { reads, says } from "./words";

type Reply = { types: FacilityType[]; isEmpty: boolean };

async function replyIn(response: Response): Promise<Reply[]> {
  const request = facilitiesRequestSchema.parse(response.request().postDataJSON().data);
  const places = facilitiesReplySchema.parse((await response.json()).result);
  const surelyWithinM = request.radiusKm * 1_000 - ROUNDING_MARGIN_M;
  return [{ types: request.types, isEmpty: places.every((place) => distanceM(request, place) > surelyWithinM) }];
}

export const saysNothingNearby = (view: View) => says(view, "places.none") || says(view, "places.noneOpen");

/** Listens on the wire: the app may say that nothing is nearby only if the function has said so since it started. */
export function watchReplies(page: Page) {
  let replies: Promise<Reply[]>[] = [];
  page.on("load", () => (replies = []));
  page.on("response", (response) => {
    if (response.url().endsWith("/facilitiesNear")) replies.push(replyIn(response).catch(() => []));
  });

  return async function hasGrounds(view: View): Promise<boolean> {
    const grounds = (await Promise.all(replies)).flat().filter(({ isEmpty }) => isEmpty || !says(view, "places.none"));
    const answered = grounds.flatMap(({ types }) => types);
    const chips = FACILITY_TYPES.filter((type) =>
      view.controls.some(({ label, checked }) => checked && reads(label, `facilityType.${type}`)),
    );
    return answered.length > 0 && chips.every((type) => answered.includes(type));
  };
}
