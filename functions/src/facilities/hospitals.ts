import type { Facility } from "../../../src/facilities/facility";
import { DEPARTMENT_CODES } from "../provider/departmentCodes";
import { idOf } from "../rows/facility";
import { keep } from "./kept";
import { DAILY, keepPlaces, type Source } from "./lists";
import type { Circle } from "./placeIndex";
import { PROVINCES } from "./provinces";
import { capReply } from "./replyCap";

/** No row names its departments. They are learnt by asking, for each one, which hospitals list it. */
function keepProvince(source: Source, names: string[]) {
  const places = keepPlaces(source, "hospital", { operation: "hospitals", filters: names.map((Q0) => ({ Q0 })) });
  const rosters = Object.entries(DEPARTMENT_CODES).map(([department, QD]) => {
    async function load() {
      const filters = names.map((Q0) => ({ Q0, QD }));
      // Every province has every department, so here too no rows is a failure.
      return new Set(await source.readList({ operation: "hospitals", filters, read: (row) => idOf("hospital", row) }));
    }
    return { department, ids: keep(load, DAILY, source.now) };
  });

  return async function search(circle: Circle, wanted: string[]) {
    // The departments nobody asked for only label the reply, which lets the app filter a cached list offline.
    const [index, ...listed] = await Promise.all([
      places.required(),
      ...rosters.map(async ({ department, ids }) => ({
        department,
        ids: await (wanted.includes(department) ? ids.required() : ids.optional()),
      })),
    ]);
    const listedAndWanted = listed.filter(({ department }) => wanted.includes(department));

    function isWanted(hospital: Facility): boolean {
      if (isDentist(hospital)) return wanted.includes("dentistry");
      return wanted.length === 0 || listedAndWanted.some(({ ids }) => ids?.has(hospital.id));
    }

    return { listed, found: index.within(circle).filter(({ facility }) => isWanted(facility)) };
  };
}

function isDentist({ departments }: Facility): boolean {
  return departments.includes("dentistry");
}

/** With no departments wanted, finds every hospital and clinic except the dentists. */
export function createHospitalSearch(source: Source) {
  const provinces = PROVINCES.map(({ names, isTouchedBy }) => ({ isTouchedBy, search: keepProvince(source, names) }));

  return async (circle: Circle, wanted: string[]): Promise<Facility[]> => {
    const touched = provinces.filter(({ isTouchedBy }) => isTouchedBy(circle));
    const results = await Promise.all(touched.map(({ search }) => search(circle, wanted)));
    const listed = results.flatMap((result) => result.listed);
    return capReply(results.flatMap(({ found }) => found)).map((hospital) =>
      isDentist(hospital)
        ? hospital
        : {
            ...hospital,
            departments: listed.filter(({ ids }) => ids?.has(hospital.id)).map(({ department }) => department),
          },
    );
  };
}
