import { z } from "zod";

export const FACILITY_TYPES = ["hospital", "er", "pharmacy", "nightChildClinic", "aed"] as const;
export type FacilityType = (typeof FACILITY_TYPES)[number];

export const pointSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Point = z.infer<typeof pointSchema>;

/** Days run from 1 (Monday) to 7 (Sunday). A public holiday uses this day alone. */
export const HOLIDAY = 8;

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/**
 * Korean time. A span belongs to the day it starts: a `close` at or before `open` falls on the next day.
 * The closing minute is closed, except that 23:59 means the end of the day.
 */
const spanSchema = z.object({
  day: z.int().min(1).max(HOLIDAY),
  open: clockTime,
  close: clockTime,
  /** Present when the span holds only in some weeks: [1, 3] is the month's first and third such day. */
  weeks: z.array(z.int().min(1).max(5)).optional(),
});
export type Span = z.infer<typeof spanSchema>;

const noticeSchema = z.object({
  text: z.string(),
  /** The procedure the notice is about, or null when it is about the ER itself. */
  procedure: z.object({ code: z.string(), name: z.string() }).nullable(),
  department: z.string().nullable(),
  startsAt: z.iso.datetime().nullable(),
  endsAt: z.iso.datetime().nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

const bedCount = z.int().nonnegative();

export const facilitySchema = pointSchema.extend({
  id: z.string().min(1),
  type: z.enum(FACILITY_TYPES),
  name: z.string().min(1),
  addressText: z.string(),
  phone: z.string().nullable(),
  /** Empty when the hours are unknown. */
  hours: z.array(spanSchema),
  departments: z.array(z.string()),
  erBedsAvailable: bedCount.nullable(),
  statusUpdatedAt: z.iso.datetime().nullable(),
  placementNote: z.string().nullable(),
  /** When the provider's list was read, which can be long before the reply. */
  fetchedAt: z.iso.datetime(),
  erBedsTotal: bedCount.optional(),
  childBedsAvailable: bedCount.optional(),
  childBedsTotal: bedCount.optional(),
  notices: z.array(noticeSchema).optional(),
  /** The provider's free text beside the hours, the only place a lunch break appears. */
  hoursNote: z.string().optional(),
});
export type Facility = z.infer<typeof facilitySchema>;
