import { range } from "es-toolkit/math";
import { AED_DAYS, DUTY_DAYS, SUNDAY_FLAGS } from "../../../../functions/src/rows/hours";
import { DEPARTMENTS, type Department } from "../../../../src/catalog/departments";
import { DISTRICTS, type District } from "../../../../src/regions/districts";
import { hoursFields, type Dataset, type SourceRow } from "../dataset";
import { createDice } from "../../../dice";
import { bedsRow, noticeRows } from "./erStatus";
import { createRowMaker, type Site } from "./rows";
import { everyDay } from "./timetables";

type Counts = Record<
  "ers" | "undesignatedErs" | "childClinics" | "clinics" | "dentists" | "unsuitable" | "pharmacies" | "aeds",
  number
>;

/** So many of each kind of place, within reach of a centre. */
export type Town = { centre: Site; reachM: number; counts: Counts };

export const GANGNAM_STATION: Site = { lat: 37.4979, lng: 127.0276, province: "서울특별시", district: "강남구" };

const UNDESIGNATED = "G009";
const TOWER_FLOORS = 32;

/** Half of a merged province's districts keep its former name, since the real service may use either. */
export function centreOf({ lat, lng, sidoKo, nameKo, formerNames }: District, index: number): Site {
  const former = sidoKo === "전남광주통합특별시" && index % 2 === 0 ? formerNames[0]?.split(" ")[0] : undefined;
  return { lat, lng, province: former ?? sidoKo, district: nameKo };
}

const SAMPLE_TOWNS: Town[] = [
  {
    centre: GANGNAM_STATION,
    reachM: 2_800,
    counts: {
      ers: 4,
      undesignatedErs: 1,
      childClinics: 2,
      clinics: 68,
      dentists: 4,
      unsuitable: 4,
      pharmacies: 50,
      aeds: 30,
    },
  },
  ...DISTRICTS.map((district, index) => ({
    centre: centreOf(district, index),
    reachM: 2_800,
    counts: {
      ers: 1,
      undesignatedErs: index % 4 === 0 ? 1 : 0,
      childClinics: 1,
      clinics: 17,
      dentists: 1,
      unsuitable: 1,
      pharmacies: 10,
      aeds: 8,
    },
  })),
];

/** Seeded, fictional facilities: a few of every type and department in each district, and many around Gangnam. */
export function sampleData(towns = SAMPLE_TOWNS): Dataset {
  const dice = createDice("barogil");
  const make = createRowMaker(dice);
  const scatter = (kind: keyof Counts, row: (site: Site, index: number) => SourceRow) =>
    towns.flatMap(({ centre, reachM, counts }) =>
      range(counts[kind]).map((index) => row({ ...centre, ...dice.near(centre, reachM) }, index)),
    );

  const nightPharmacy = {
    ...make.pharmacy({ ...GANGNAM_STATION, lat: 37.4991, lng: 127.0288 }),
    dutyName: "예시 심야약국",
    ...hoursFields(DUTY_DAYS, everyDay("2200-0200")),
  };
  const tower = { ...GANGNAM_STATION, lat: 37.4952, lng: 127.0331 };
  const towerAeds = range(1, TOWER_FLOORS + 1).flatMap((floor) =>
    ["동쪽", "서쪽"].map((side) => ({
      ...make.aed(tower),
      org: "예시 타워",
      buildAddress: "예시로 64 (예시동)",
      buildPlace: `${floor}층 ${side} 엘리베이터 옆`,
      ...hoursFields(AED_DAYS, everyDay("0000-2400")),
      ...Object.fromEntries(SUNDAY_FLAGS.map((flag) => [flag, "Y"])),
    })),
  );

  const designated = scatter("ers", (site) => make.generalHospital(site, dice.pick(["G001", "G006", "G007"])));
  const ers = [...designated, ...scatter("undesignatedErs", (site) => make.generalHospital(site, UNDESIGNATED))];
  const childClinics = scatter("childClinics", make.childClinic);
  const hospitals = [
    ...ers,
    ...childClinics,
    ...scatter("clinics", (site, index) => make.clinic(site, DEPARTMENTS[index % DEPARTMENTS.length] as Department)),
    ...scatter("dentists", (site) => make.clinic(site, "dentistry")),
    ...scatter("unsuitable", make.unsuitable),
  ];
  const pharmacies = [nightPharmacy, ...scatter("pharmacies", make.pharmacy)];
  const aeds = [...towerAeds, ...scatter("aeds", make.aed)];

  return {
    erDirectory: () => ers,
    erBeds: () => designated.map(bedsRow),
    erNotices: () => designated.flatMap(noticeRows),
    childClinics: () => childClinics,
    hospitals: () => hospitals,
    pharmacies: () => pharmacies,
    aeds: () => aeds,
  };
}
