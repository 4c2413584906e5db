import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { createFacilitiesNear } from "../../functions/src/facilities/handler";
import { createProviderClient } from "../../functions/src/provider/client";
import type { OperationName } from "../../functions/src/provider/operations";
import { readPage } from "../../functions/src/provider/readPage";
import { bedsOf, noticeOf } from "../../functions/src/rows/erStatus";
import { DENTAL_KINDS, facilityOf, GENERAL_KINDS } from "../../functions/src/rows/facility";
import { isRow, type Row } from "../../functions/src/rows/fields";
import { facilitiesReplySchema } from "../../src/contracts/facilitiesNear";
import { facilitySchema, type FacilityType, type Point } from "../../src/facilities/facility";
import { placesAround } from "../../src/facilities/places";
import { FAR_ERS, needsFarErs, recommend, searchesFor, type Need } from "../../src/facilities/recommend";
import { requestFor, type Search } from "../../src/facilities/search";
import { DISTRICTS } from "../../src/regions/districts";
import { startProvider } from "../servers/provider";
import { readBulkFiles } from "../servers/provider/bulk";

const MOST = 0.99;
const ALL = 1;

type Outcome = { source: string; noPosition?: number; expected: number; came: number; needs: number };

const BULK_FILES: [keyof ReturnType<typeof readBulkFiles>, OperationName][] = [
  ["er-designated", "erDirectory"],
  ["er-hospitals-with-hours", "erDirectory"],
  ["er-beds.seoul-incheon-busan", "erBeds"],
  ["er-beds.seoul-chuseok-night", "erBeds"],
  ["er-beds-all-fields", "erBeds"],
  ["er-messages", "erNotices"],
  ["clinics", "hospitals"],
  ["paediatrics-providers", "hospitals"],
  ["moonlight", "childClinics"],
  ["pharmacies", "pharmacies"],
  ["aed-with-hours", "aeds"],
  ["aed-all-fields", "aeds"],
  ["aed-with-place", "aeds"],
];

/** The whole AED list was never recorded, but its by-region twin has the same fields. */
const RECORDINGS: [string, OperationName][] = [
  ["getBabyListInfoInqire", "childClinics"],
  ["getEmrrmRltmUsefulSckbdInfoInqire", "erBeds"],
  ["getParmacyFullDown", "pharmacies"],
  ["getEgytAedManageInfoInqire", "aeds"],
];

const reachesTheApp = (type: FacilityType) => (row: Row) =>
  facilitySchema.safeParse(facilityOf(type, row, new Date().toISOString())).success;

const COMES_THROUGH: Record<OperationName, (row: Row) => boolean> = {
  erDirectory: reachesTheApp("er"),
  erBeds: (row) => bedsOf(row).erBedsAvailable !== null && bedsOf(row).statusUpdatedAt !== null,
  erNotices: (row) => noticeOf(row) !== null,
  childClinics: reachesTheApp("nightChildClinic"),
  hospitals: reachesTheApp("hospital"),
  pharmacies: reachesTheApp("pharmacy"),
  aeds: reachesTheApp("aed"),
};

/** An unsuitable kind, or a notice about a procedure it does not name. */
function isLeftOutOnPurpose({ dutyDiv, symTypCod, symTypCodMag }: Row): boolean {
  if (symTypCod) return symTypCod !== "Y000" && !symTypCodMag;
  return typeof dutyDiv === "string" && ![...GENERAL_KINDS, ...DENTAL_KINDS].includes(dutyDiv);
}

function outcomeOf(source: string, operation: OperationName, sent: Row[], received: Row[]): Outcome {
  const suitable = sent.filter((row) => !isLeftOutOnPurpose(row));
  // No client could place a row whose position is blank in the file itself, so those are counted apart.
  const noPosition = suitable.filter(({ wgs84Lat }) => wgs84Lat === "").length;
  return {
    source,
    noPosition,
    expected: suitable.length - noPosition,
    came: received.filter(COMES_THROUGH[operation]).length,
    needs: operation === "erDirectory" ? ALL : MOST,
  };
}

function checkBulkFiles(folder: string): Promise<Outcome[]> {
  const files = readBulkFiles(folder);
  return Promise.all(
    BULK_FILES.map(async ([file, operation]) => {
      const { url, close } = await startProvider({ data: { [operation]: () => files[file] } });
      const readList = createProviderClient({ url, key: "stand-in", now: Date.now }, console);
      return outcomeOf(file, operation, files[file], await readList({ operation, read: (row) => row }).finally(close));
    }),
  );
}

/** A recording is one page of a longer list, so it goes to the client's page reader. */
function checkRecordings(folder: string): Outcome[] {
  return RECORDINGS.map(([name, operation]) => {
    const file = readdirSync(folder).find((candidate) => candidate.startsWith(name)) ?? name;
    const rows = readPage(200, readFileSync(join(folder, file), "utf8")).items.filter(isRow);
    return outcomeOf(name, operation, rows, rows);
  });
}

async function checkDistrictCentres(dataDir: string): Promise<Outcome> {
  const { url, close } = await startProvider({ dataDir });
  const facilitiesNear = createFacilitiesNear({ url, key: "stand-in", logger: console });
  const need: Need = { careLevel: "er", departments: ["emergency"], patient: {} };

  async function find(searches: Search[], centre: Point) {
    const replies = await Promise.all(searches.map((search) => facilitiesNear(requestFor(search, centre))));
    return placesAround(facilitiesReplySchema.parse(replies.flat()), centre, new Date());
  }

  async function showsAnEr(centre: Point): Promise<boolean> {
    const near = await find(searchesFor(need), centre);
    const { ranked, sections } = recommend(
      need,
      needsFarErs(searchesFor(need), near) ? await find([FAR_ERS], centre) : near,
    );
    return ranked.length + sections.length > 0;
  }

  const shown = await Promise.all(DISTRICTS.map(showsAnEr)).finally(close);
  return {
    source: "district centres shown an ER",
    expected: shown.length,
    came: shown.filter(Boolean).length,
    needs: ALL,
  };
}

async function check(folder: string | undefined) {
  if (!folder) throw new Error("Usage: tsx dev/tools/checkProviderData.ts FOLDER (holding bulk/ and responses/)");
  const outcomes = [
    ...(await checkBulkFiles(join(folder, "bulk"))),
    ...checkRecordings(join(folder, "responses")),
    await checkDistrictCentres(join(folder, "bulk")),
  ].map(({ needs, ...outcome }) => {
    const share = outcome.came / outcome.expected;
    return { ...outcome, share: `${(100 * share).toFixed(2)}%`, passes: share >= needs };
  });
  console.table(outcomes);
  if (!outcomes.every(({ passes }) => passes)) throw new Error("Too many real rows were lost.");
}

check(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
