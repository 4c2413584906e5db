import { compact, uniq } from "es-toolkit/array";
import { hash } from "node:crypto";
import type { Department } from "../../../src/catalog/departments";
import type { Facility, FacilityType } from "../../../src/facilities/facility";
import { positionOf, textOf, type Row } from "./fields";
import { AED_DAYS, DUTY_DAYS, hoursOf, NEVER_CLOSES } from "./hours";
import { landlineOf, phoneOf } from "./phone";

/** General hospitals, hospitals, clinics and public health centres. */
export const GENERAL_KINDS = ["A", "B", "C", "R"];
export const DENTAL_KINDS = ["M", "N"];

/** Regional centres, local centres and local institutions, which never close. */
const DESIGNATED_ERS = ["G001", "G006", "G007"];

const DERIVED_ID_LENGTH = 16;

type Details = Pick<Facility, "addressText" | "phone" | "hours" | "placementNote"> & {
  name: string | null;
  departments: Department[];
  hoursNote: string | null;
};

function isOneOf(codes: string[], value: unknown): boolean {
  return codes.includes(textOf(value) ?? "");
}

function institution(row: Row, departments: Department[] = []): Details {
  return {
    name: textOf(row.dutyName),
    addressText: textOf(row.dutyAddr) ?? "",
    phone: phoneOf(row.dutyTel1),
    hours: hoursOf(row, DUTY_DAYS),
    hoursNote: uniq(compact([textOf(row.dutyEtc), textOf(row.dutyInf)])).join("\n"),
    departments,
    placementNote: null,
  };
}

function hospital(row: Row): Details | null {
  if (isOneOf(DENTAL_KINDS, row.dutyDiv)) return institution(row, ["dentistry"]);
  return isOneOf(GENERAL_KINDS, row.dutyDiv) ? institution(row) : null;
}

/** Being on this list vouches for a clinic whose kind is left out. */
function nightChildClinic(row: Row): Details | null {
  return !textOf(row.dutyDiv) || isOneOf(GENERAL_KINDS, row.dutyDiv) ? institution(row, ["paediatrics"]) : null;
}

/** Any hours or notes on an ER's row are its hospital's outpatient ones. */
function er(row: Row): Details {
  return {
    ...institution(row, ["emergency"]),
    phone: phoneOf(row.dutyTel3) ?? phoneOf(row.dutyTel1),
    hours: isOneOf(DESIGNATED_ERS, row.dutyEmcls) ? NEVER_CLOSES : [],
    hoursNote: null,
  };
}

/** The address may start at the province (in any spelling), at the district or at the street. */
function aedAddress(row: Row): string {
  const [province, district, address] = [textOf(row.sido), textOf(row.gugun), textOf(row.buildAddress)];
  const words = address?.split(" ") ?? [];
  const districtWords = district?.split(" ") ?? [];
  const hasProvince = words[0] === province || words.findIndex((word) => districtWords.includes(word)) === 1;
  const missing = hasProvince ? [] : [province, ...districtWords.filter((word) => !words.includes(word))];
  return compact([...missing, address]).join(" ");
}

function aed(row: Row): Details {
  const addressText = aedAddress(row);
  return {
    // A defibrillator with no named owner still saves a life.
    name: textOf(row.org) ?? textOf(row.buildPlace) ?? addressText,
    addressText,
    phone: landlineOf(row.clerkTel),
    hours: hoursOf(row, AED_DAYS),
    hoursNote: null,
    departments: [],
    placementNote: textOf(row.buildPlace),
  };
}

const DETAILS: Record<FacilityType, (row: Row) => Details | null> = {
  hospital,
  er,
  pharmacy: institution,
  nightChildClinic,
  aed,
};

/** One `hpid` can be a hospital, an ER and a children's clinic, so an id carries the type. */
export function idOf(type: FacilityType, row: Row): string | null {
  const providerId = textOf(type === "aed" ? row.serialSeq : row.hpid);
  return providerId && `${type}-${providerId}`;
}

/** Never the row's number, which changes between lists: a favourite has to find the same place tomorrow. */
function derivedId(type: FacilityType, traits: unknown[]): string {
  return `${type}-${hash("sha256", JSON.stringify(traits)).slice(0, DERIVED_ID_LENGTH)}`;
}

/** Null for a row with no name or position, or of a kind that is no place for a sudden symptom. */
export function facilityOf(type: FacilityType, row: Row, fetchedAt: string): Facility | null {
  const position = positionOf(row);
  const details = position && DETAILS[type](row);
  if (!position || !details?.name) return null;
  const { name, addressText, phone, hours, hoursNote, departments, placementNote } = details;
  return {
    id: idOf(type, row) ?? derivedId(type, [name, placementNote, position]),
    type,
    name,
    lat: position.lat,
    lng: position.lng,
    addressText,
    phone,
    hours,
    departments,
    erBedsAvailable: null,
    statusUpdatedAt: null,
    placementNote,
    fetchedAt,
    ...(hoursNote && { hoursNote }),
  };
}
