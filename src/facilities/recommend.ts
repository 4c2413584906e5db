import { partition, union, without } from "es-toolkit/array";
import type { Department } from "../catalog/departments";
import { isChild, type Patient } from "../catalog/patient";
import { MAX_ER_RADIUS_KM, MAX_RADIUS_KM } from "../contracts/facilitiesNear";
import type { CareLevel } from "../triage/careLevel";
import type { OpenState } from "./hours";
import { byDistance, isOpen, within, type Place } from "./places";
import { isWanted, type Search } from "./search";

const MAX_RECOMMENDED = 5;
const FIRST_RADIUS_KM = 3;
const FAR_ERS_SHOWN = 3;
const STATE_RANK: Record<OpenState, number> = { open: 0, unknown: 1, closed: 2 };
const GENERAL_PRACTICE: Department[] = ["internalMedicine", "familyMedicine"];

export type Need = { careLevel: CareLevel; departments: readonly Department[]; patient: Patient };

/** With no age known, the symptom's own departments stand, since some symptoms are only a child's. */
function departmentsFor({ departments, patient }: Need): Department[] {
  if (isChild(patient)) return union<Department>(departments, departments.includes("dentistry") ? [] : ["paediatrics"]);
  if (patient.age === undefined || !departments.includes("paediatrics")) return [...departments];
  const forAdults = without(departments, "paediatrics");
  // No departments at all would match every clinic.
  return forAdults.length > 0 ? forAdults : GENERAL_PRACTICE;
}

/**
 * What to ask for. A 10 km reply holds all that a 3 km one would rank, so one round trip serves both
 * the first search and the widened one.
 */
export function searchesFor(need: Need): Search[] {
  const radiusKm = MAX_RADIUS_KM;
  switch (need.careLevel) {
    case "call":
    case "er":
      return [{ type: "er", radiusKm }];
    case "clinicToday": {
      const clinics: Search = { type: "hospital", radiusKm, departments: departmentsFor(need) };
      return isChild(need.patient) ? [clinics, { type: "nightChildClinic", radiusKm }] : [clinics];
    }
    case "pharmacy":
      return [{ type: "pharmacy", radiusKm }];
    case "selfCare":
      return [];
  }
}

/** Asked for only when `needsFarErs`, since near a city it is most of the country's ERs. */
export const FAR_ERS: Search = { type: "er", radiusKm: MAX_ER_RADIUS_KM };

function isFull({ facility }: Place): boolean {
  return facility.erBedsAvailable === 0;
}

/** No ER within 10 km is open, or all that are open are full. */
export function needsFarErs(searches: Search[], found: Place[]): boolean {
  return searches.some(({ type }) => type === "er") && within(found, MAX_RADIUS_KM).filter(isOpen).every(isFull);
}

function hasBeds({ facility }: Place): boolean {
  return (facility.erBedsAvailable ?? 0) > 0;
}

function byRank(a: Place, b: Place): number {
  return STATE_RANK[a.state] - STATE_RANK[b.state] || Number(hasBeds(b)) - Number(hasBeds(a)) || byDistance(a, b);
}

function best(places: Place[]): Place[] {
  return [...places].sort(byRank).slice(0, MAX_RECOMMENDED);
}

/** ERs the ranking leaves out that someone in an emergency must still hear of. */
type ErSection = { reason: "beyondReach" | "withBeds" | "nearestOpen"; places: Place[] };

function ersBeyondReach(ers: Place[]): Place[] {
  const near = within(ers, MAX_RADIUS_KM);
  if (near.length === 0) return ers.slice(0, FAR_ERS_SHOWN);
  const open = near.filter(isOpen);
  if (open.length === 0 || !open.every(isFull)) return [];
  const [full, mayHaveBeds] = partition(ers.slice(near.length).filter(isOpen), isFull);
  return [...mayHaveBeds, ...full].slice(0, FAR_ERS_SHOWN);
}

function erSections(ers: Place[], ranked: Place[]): ErSection[] {
  const allFull = ranked.length > 0 && ranked.every(isFull);
  const beyondReach = ersBeyondReach(ers);
  const withBeds = allFull ? best(within(ers, MAX_RADIUS_KM).filter(hasBeds)) : [];
  const nearestOpen = ers.find(isOpen);
  const listed = [...ranked, ...beyondReach, ...withBeds];
  const sections: ErSection[] = [
    { reason: "beyondReach", places: beyondReach },
    { reason: "withBeds", places: withBeds },
    { reason: "nearestOpen", places: nearestOpen && !listed.includes(nearestOpen) ? [nearestOpen] : [] },
  ];
  return sections.filter(({ places }) => places.length > 0);
}

type Recommendation = {
  /** At most five: open first, then ERs with beds, then the nearest. */
  ranked: Place[];
  /** How far the ranking had to look. */
  radiusKm: number;
  sections: ErSection[];
  /** When nothing ranked is open, the open places up to 10 km. Otherwise null. */
  openFurther: Place[] | null;
};

/** `places` come from `placesAround`, and may be of any type and at any distance. */
export function recommend(need: Need, places: Place[]): Recommendation {
  const searches = searchesFor(need);
  const wanted = places.filter(({ facility }) => searches.some((search) => isWanted(search, facility)));
  const radiusKm = within(wanted, FIRST_RADIUS_KM).length > 0 ? FIRST_RADIUS_KM : MAX_RADIUS_KM;
  const ranked = best(within(wanted, radiusKm));
  const ers = within(wanted, MAX_ER_RADIUS_KM).filter(({ facility }) => facility.type === "er");
  return {
    ranked,
    radiusKm,
    sections: erSections(ers, ranked),
    openFurther: ranked.some(isOpen) ? null : best(within(wanted, MAX_RADIUS_KM).filter(isOpen)),
  };
}
