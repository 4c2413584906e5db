import * as holidaysByYear from "@hyunbinseo/holidays-kr/all";
import type { FacilityType } from "./facility";
import { calendarOf, koreaDay, koreaMinute } from "./koreaTime";

const HOLIDAY_NAMES = new Map<string, readonly string[]>(
  Object.values(holidaysByYear).flatMap((holidays) => Object.entries(holidays)),
);

export function isHoliday(isoDate: string): boolean {
  return HOLIDAY_NAMES.has(isoDate);
}

/** ERs do not shut for a holiday, and nobody should phone before fetching an AED. */
const TAKES_HOLIDAYS: FacilityType[] = ["hospital", "pharmacy", "nightChildClinic"];

type HolidayCaution = "seollal" | "chuseok" | "unchecked";

/**
 * Why today's listed hours deserve a call first. Over Seollal and Chuseok many places shut whatever their holiday
 * hours say, and past the end of the holiday list every day is taken as an ordinary one.
 */
export function holidayCautionFor(types: readonly FacilityType[], now: Date): HolidayCaution | null {
  if (!types.some((type) => TAKES_HOLIDAYS.includes(type))) return null;
  const { isoDate, year } = calendarOf(koreaDay(koreaMinute(now)));
  if (!(`y${year}` in holidaysByYear)) return "unchecked";
  const names = HOLIDAY_NAMES.get(isoDate)?.join() ?? "";
  if (names.includes("설날")) return "seollal";
  return names.includes("추석") ? "chuseok" : null;
}
