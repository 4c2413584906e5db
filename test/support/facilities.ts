import { METRES_PER_DEGREE } from "../../src/facilities/distance";
import type { Facility } from "../../src/facilities/facility";

export const GANGNAM = { lat: 37.4979, lng: 127.0276 };

/** An instant by the Korean clock: `korea("2027-01-08 22:00")`. */
export const korea = (time: string) => new Date(`${time.replace(" ", "T")}+09:00`);

export const daily = (open: string, close: string) => [1, 2, 3, 4, 5, 6, 7, 8].map((day) => ({ day, open, close }));

/** A facility `km` north of Gangnam station that never closes, unless the fields say otherwise. */
export function facilityAt(km: number, fields: Partial<Facility> & Pick<Facility, "id" | "type">): Facility {
  return {
    name: fields.id,
    lat: GANGNAM.lat + (km * 1000) / METRES_PER_DEGREE,
    lng: GANGNAM.lng,
    addressText: "서울특별시 강남구 예시로 1",
    phone: "02-555-0100",
    hours: daily("00:00", "23:59"),
    departments: [],
    erBedsAvailable: null,
    statusUpdatedAt: null,
    placementNote: null,
    fetchedAt: "2027-01-07T00:00:00Z",
    ...fields,
  };
}
