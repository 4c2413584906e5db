import { uniq } from "es-toolkit/array";
import { HttpsError } from "firebase-functions/https";
import pTimeout from "p-timeout";
import type { Department } from "../../../src/catalog/departments";
import {
  FACILITIES_DEADLINE_MS,
  facilitiesRequestSchema,
  ROUNDING_MARGIN_M,
} from "../../../src/contracts/facilitiesNear";
import { METRES_PER_KM } from "../../../src/facilities/distance";
import type { Facility, FacilityType } from "../../../src/facilities/facility";
import { codeOf, type Logger } from "../logger";
import { parseRequest } from "../parseRequest";
import { createProviderClient } from "../provider/client";
import type { OperationName } from "../provider/operations";
import { createErSearch } from "./emergencyRooms";
import { createHospitalSearch } from "./hospitals";
import { keepPlaces, type Source } from "./lists";
import type { Circle } from "./placeIndex";
import { capReply } from "./replyCap";

type Settings = { url: string; key: string; logger: Logger; now?: () => number };
type Search = (circle: Circle, departments: Department[]) => Promise<Facility[]>;

/** Leaves time for the refusal to reach an app that is still waiting. */
const DEADLINE_MS = FACILITIES_DEADLINE_MS - 1_000;

function createNationalSearch(source: Source, type: FacilityType, operation: OperationName): Search {
  const places = keepPlaces(source, type, { operation });
  return async (circle) => capReply((await places.required()).within(circle));
}

/** Answers from whole lists held in memory, so a position never reaches the provider. */
export function createFacilitiesNear({ url, key, logger, now = Date.now }: Settings) {
  const source = { readList: createProviderClient({ url, key, now }, logger), now };
  const searches: Record<FacilityType, Search> = {
    hospital: createHospitalSearch(source),
    er: createErSearch(source),
    pharmacy: createNationalSearch(source, "pharmacy", "pharmacies"),
    nightChildClinic: createNationalSearch(source, "nightChildClinic", "childClinics"),
    aed: createNationalSearch(source, "aed", "aeds"),
  };

  return async function facilitiesNear(data: unknown): Promise<Facility[]> {
    const { lat, lng, radiusKm, types, departments } = parseRequest(facilitiesRequestSchema, data);
    const circle = { lat, lng, radiusM: radiusKm * METRES_PER_KM + ROUNDING_MARGIN_M };
    try {
      const lists = Promise.all(uniq(types).map((type) => searches[type](circle, departments ?? [])));
      return (await pTimeout(lists, { milliseconds: DEADLINE_MS })).flat();
    } catch (error) {
      logger.warn("A facility search failed", { code: codeOf(error) });
      throw new HttpsError("unavailable", "Facility data is unavailable");
    }
  };
}
