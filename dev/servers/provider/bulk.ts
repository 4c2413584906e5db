import { parse } from "csv-parse/sync";
import { keyBy } from "es-toolkit/array";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { DEPARTMENT_CODES } from "../../../functions/src/provider/departmentCodes";
import { DUTY_DAYS, SUNDAY_FLAGS } from "../../../functions/src/rows/hours";
import { DEPARTMENT_NAMES, DEPARTMENTS } from "../../../src/catalog/departments";
import { hoursFields, type Dataset, type SourceRow } from "./dataset";

const ER_CLASSES: SourceRow = {
  권역응급의료센터: "G001",
  지역응급의료센터: "G006",
  지역응급의료기관: "G007",
};

const KINDS: SourceRow = {
  ...{ 상급종합병원: "A", 종합병원: "A", 응급실: "A", 병원: "B", 의원: "C", 일반의원: "C", 소아과: "C" },
  ...{ 요양병원: "D", 한방병원: "E", 정신병원: "L", 보건소: "R", 보건지소: "R" },
};

const MOONLIGHT_DAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday", "holiday"];

const moonlightSchema = z.object({
  data_key: z.string(),
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  type: z.string(),
  hours: z.record(z.string(), z.object({ start: z.string().default(""), end: z.string().default("") })),
  position: z.tuple([z.number(), z.number()]),
});

/** A general hospital has every department, and a clinic whose name gives none sees everyday complaints. */
function departmentsByName({ dutyName = "", dutyDiv }: SourceRow): string {
  if (dutyDiv === "A") return Object.values(DEPARTMENT_CODES).join();
  const name = dutyName.replace("소아과", "소아청소년과").replace("비뇨기과", "비뇨의학과");
  const named = DEPARTMENTS.filter((department) => department !== "dentistry")
    .filter((department) => new RegExp(`(?<!정형|신경|성형|흉부)${DEPARTMENT_NAMES[department].ko}`).test(name))
    .map((department) => DEPARTMENT_CODES[department]);
  return (named.length > 0 ? named : [DEPARTMENT_CODES.internalMedicine, DEPARTMENT_CODES.familyMedicine]).join();
}

function clinic(row: SourceRow): SourceRow {
  const withKind = { ...row, dutyDiv: KINDS[row.x_category ?? row.x_hiraKind ?? ""] };
  return { ...withKind, x_departments: departmentsByName(withKind) };
}

/** Seoul's mirror fills a closed day with the row above, so such a day is blanked. */
const blankDay = (day: number): SourceRow => ({ [`dutyTime${day}s`]: "", [`dutyTime${day}c`]: "" });

/** This file does not mark its suspect days, so no weekend or holiday is trusted. */
function paediatricClinic(row: SourceRow, index: number): SourceRow {
  const filled = clinic({ ...row, ...blankDay(6), ...blankDay(7), ...blankDay(8) });
  return { ...filled, hpid: `P${index + 1}`, x_departments: `${filled.x_departments},${DEPARTMENT_CODES.paediatrics}` };
}

function pharmacy(row: SourceRow): SourceRow {
  return { ...row, ...(row.x_day7Suspect && blankDay(7)), ...(row.x_day8Suspect && blankDay(8)) };
}

function aedWithHours(row: SourceRow, index: number): SourceRow {
  const [, org = row.x_orgAndPlace, buildPlace] = row.x_orgAndPlace?.match(/^(.+?) \((.*)\)$/s) ?? [];
  const weeks = row.x_sundayWeeks;
  const flags = weeks ? SUNDAY_FLAGS.map((flag, week) => [flag, weeks.includes(`${week + 1}`) ? "Y" : "N"]) : [];
  return { ...row, ...Object.fromEntries(flags), org, buildPlace, serialSeq: `S${index + 1}` };
}

function moonlightClinic(entry: z.infer<typeof moonlightSchema>): SourceRow {
  const week = MOONLIGHT_DAYS.map((day) =>
    [entry.hours[day]?.start, entry.hours[day]?.end].join("-").replaceAll(":", ""),
  );
  return {
    hpid: entry.data_key,
    dutyName: entry.name,
    dutyAddr: entry.address,
    dutyTel1: entry.phone,
    dutyDiv: KINDS[entry.type],
    wgs84Lat: `${entry.position[0]}`,
    wgs84Lon: `${entry.position[1]}`,
    ...hoursFields(DUTY_DAYS, week),
  };
}

/** Each file of real rows, by the start of its name, with what it lacks of the API's fields filled in. */
export function readBulkFiles(folder: string) {
  function read(prefix: string): string {
    const name = readdirSync(folder).find((file) => file.startsWith(prefix));
    if (!name) throw new Error(`${folder} has no file named ${prefix}…`);
    return readFileSync(join(folder, name), "utf8");
  }
  const csv = (prefix: string) => parse<SourceRow>(read(prefix), { columns: true, bom: true });

  const seoulErs = csv("er-hospitals-with-hours");
  const seoulErsById = keyBy(seoulErs, ({ hpid = "" }) => hpid);
  function designatedEr(row: SourceRow): SourceRow {
    const { dutyTel1, dutyTel3 } = seoulErsById[row.hpid ?? ""] ?? {};
    return { ...row, dutyTel1, dutyTel3, dutyEmcls: ER_CLASSES[row.dutyEmclsName ?? ""] };
  }

  return {
    "er-designated": csv("er-designated").map(designatedEr),
    "er-hospitals-with-hours": seoulErs,
    "er-beds.seoul-incheon-busan": csv("er-beds.seoul-incheon-busan"),
    "er-beds.seoul-chuseok-night": csv("er-beds.seoul-chuseok-night"),
    "er-beds-all-fields": csv("er-beds-all-fields"),
    "er-messages": csv("er-messages"),
    clinics: csv("clinics").map(clinic),
    "paediatrics-providers": csv("paediatrics-providers").map(paediatricClinic),
    moonlight: z
      .array(moonlightSchema)
      .parse(JSON.parse(read("moonlight")))
      .map(moonlightClinic),
    pharmacies: csv("pharmacies").map(pharmacy),
    "aed-with-hours": csv("aed-with-hours").map(aedWithHours),
    "aed-all-fields": csv("aed-all-fields"),
    "aed-with-place": csv("aed-with-place"),
  };
}

/** The two hospital files overlap in west Seoul, and only one of them has ids. */
function joinHospitals(clinics: SourceRow[], paediatric: SourceRow[]): SourceRow[] {
  const placeOf = (row: SourceRow) => `${row.dutyName} ${row.dutyAddr?.split(" ", 3).join(" ")}`;
  const seesChildren = new Set(paediatric.map(placeOf));
  const hasId = new Set(clinics.map(placeOf));
  return [
    ...clinics.map((row) =>
      seesChildren.has(placeOf(row))
        ? { ...row, x_departments: `${row.x_departments},${DEPARTMENT_CODES.paediatrics}` }
        : row,
    ),
    ...paediatric.filter((row) => !hasId.has(placeOf(row))),
  ];
}

export function readBulkData(folder: string): Dataset {
  const files = readBulkFiles(folder);
  const hospitals = joinHospitals(files.clinics, files["paediatrics-providers"]);
  const aeds = [...files["aed-with-hours"], ...files["aed-all-fields"]];
  return {
    erDirectory: () => files["er-designated"],
    erBeds: () => files["er-beds.seoul-incheon-busan"],
    erNotices: () => files["er-messages"],
    childClinics: () => files.moonlight,
    hospitals: () => hospitals,
    pharmacies: () => files.pharmacies,
    aeds: () => aeds,
  };
}
