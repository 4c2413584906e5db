import { describe, expect, test } from "@jest/globals";
import { nearest } from "../../src/facilities/nearest";
import { placesAround } from "../../src/facilities/places";
import { needsFarErs, recommend, searchesFor } from "../../src/facilities/recommend";
import { daily, facilityAt, GANGNAM, korea } from "../support/facilities";

const closed = { hours: daily("09:00", "18:00") };
const unknown = { hours: [] };
const er = (id, km, erBedsAvailable, fields = {}) => facilityAt(km, { id, type: "er", erBedsAvailable, ...fields });
const pharmacy = (id, km, fields = {}) => facilityAt(km, { id, type: "pharmacy", ...fields });
const needOf = (careLevel, departments = [], patient = {}) => ({ careLevel, departments, patient });
const at2am = (facilities) => placesAround(facilities, GANGNAM, korea("2027-01-08 02:00"));
const ids = (places) => places?.map(({ facility }) => facility.id);

function shown(need, facilities) {
  const { ranked, radiusKm, sections, openFurther } = recommend(need, at2am(facilities));
  const extra = Object.fromEntries(sections.map(({ reason, places }) => [reason, ids(places)]));
  return { ranked: ids(ranked), radiusKm, openFurther: ids(openFurther), ...extra };
}

describe("what a care level looks for", () => {
  const wanted = (...need) => searchesFor(needOf(...need)).map(({ type, departments = [] }) => [type, ...departments]);

  test("each level has its type", () => {
    expect(["call", "er", "pharmacy", "selfCare"].map((level) => wanted(level).flat())).toEqual([
      ["er"],
      ["er"],
      ["pharmacy"],
      [],
    ]);
    expect(wanted("clinicToday", ["ent"], { age: "adult" })).toEqual([["hospital", "ent"]]);
  });

  test("a child adds night clinics, and paediatrics unless a dentist is needed", () => {
    expect(wanted("clinicToday", ["ent"], { age: "child" })).toEqual([
      ["hospital", "ent", "paediatrics"],
      ["nightChildClinic"],
    ]);
    expect(wanted("clinicToday", ["dentistry"], { age: "child" })[0]).toEqual(["hospital", "dentistry"]);
  });

  test("an adult is not sent to paediatrics, even for a symptom that lists nothing else", () => {
    for (const age of ["adult", "older"]) {
      expect(wanted("clinicToday", ["ent", "paediatrics"], { age })).toEqual([["hospital", "ent"]]);
      expect(wanted("clinicToday", ["paediatrics"], { age })).toEqual([
        ["hospital", "internalMedicine", "familyMedicine"],
      ]);
    }
  });

  test("with no age known, paediatrics stays", () => {
    expect(wanted("clinicToday", ["paediatrics"])).toEqual([["hospital", "paediatrics"]]);
  });

  test("other types and departments are left out", () => {
    const hospital = (id) => facilityAt(1, { id, type: "hospital", departments: [id] });
    const all = [hospital("ent"), hospital("urology"), er("er", 1, 1), pharmacy("pharmacy", 1)];
    expect(shown(needOf("clinicToday", ["ent"]), all)).toEqual({ ranked: ["ent"], radiusKm: 3 });
  });
});

describe("ranking", () => {
  test("open, then hours unknown, then closed; within each, beds and then distance", () => {
    const all = [
      er("closed", 0.1, 9, closed),
      er("unknown", 0.2, 9, unknown),
      er("full", 0.3, 0),
      er("far", 2, 9),
      er("near", 1, 1),
    ];
    expect(shown(needOf("er"), all).ranked).toEqual(["near", "far", "full", "unknown", "closed"]);
  });

  test("at most five, with ties ending on the id", () => {
    expect(
      shown(
        needOf("pharmacy"),
        [..."fbdace"].map((id) => pharmacy(id, 1)),
      ).ranked,
    ).toEqual([..."abcde"]);
  });

  test("the radius widens only when 3 km holds nothing", () => {
    expect(shown(needOf("pharmacy"), [pharmacy("a", 3), pharmacy("b", 4)])).toEqual({ ranked: ["a"], radiusKm: 3 });
    expect(shown(needOf("pharmacy"), [pharmacy("b", 4), pharmacy("c", 11)])).toEqual({ ranked: ["b"], radiusKm: 10 });
  });
});

describe("outside the ranked five", () => {
  test("no ER within 10 km: the three nearest beyond it", () => {
    const all = [er("a", 12, 0), er("b", 30, 1), er("c", 40, 1), er("d", 50, 1)];
    expect(shown(needOf("er"), all)).toEqual({ ranked: [], radiusKm: 10, openFurther: [], beyondReach: [..."abc"] });
  });

  test("beds pushed the nearest open ER off the list", () => {
    const all = [er("nearest", 0.2, 0), ...[..."abcde"].map((id) => er(id, 2, 3))];
    expect(shown(needOf("call"), all)).toEqual({ ranked: [..."abcde"], radiusKm: 3, nearestOpen: ["nearest"] });
  });

  test("every ER listed is full", () => {
    const all = [er("full", 1, 0), er("beds", 8, 2), er("alsoFull", 5, 0), er("tooFar", 11, 2)];
    expect(shown(needOf("er"), all)).toEqual({ ranked: ["full"], radiusKm: 3, withBeds: ["beds"] });
  });

  test("far ERs are asked for when every open one within 10 km is full", () => {
    const asks = (other) => needsFarErs(searchesFor(needOf("er")), at2am([er("full", 1, 0), other]));
    const others = [er("full", 9, 0), er("shut", 9, 5, closed), er("silent", 9, null), er("beds", 9, 1)];
    expect(others.map(asks)).toEqual([true, true, false, false]);
  });

  test("every open ER within 10 km is full: the nearest open ones beyond, those known to be full last", () => {
    const all = [er("local", 1, 0), er("full", 12, 0), er("shut", 15, 5, closed), er("a", 20, null), er("b", 30, 2)];
    expect(shown(needOf("er"), all)).toEqual({ ranked: ["local"], radiusKm: 3, beyondReach: ["a", "b", "full"] });
    expect(shown(needOf("er"), [...all, er("c", 40, 1), er("d", 50, 9)]).beyondReach).toEqual([..."abc"]);
  });

  test("an ER that reports no count is not full", () => {
    expect(shown(needOf("er"), [er("silent", 1, null), er("beds", 8, 2)])).toEqual({ ranked: ["silent"], radiusKm: 3 });
  });

  test("nothing listed is open", () => {
    const all = [pharmacy("closed", 1, closed), pharmacy("open", 6), pharmacy("tooFar", 11)];
    expect(shown(needOf("pharmacy"), all)).toEqual({ ranked: ["closed"], radiusKm: 3, openFurther: ["open"] });
  });

  test("an ER of unknown hours does not end the search for an open one", () => {
    const doubtful = er("doubtful", 1, null, unknown);
    expect(needsFarErs(searchesFor(needOf("er")), at2am([doubtful]))).toBe(true);
    expect(needsFarErs(searchesFor(needOf("er")), at2am([er("open", 9, 1)]))).toBe(false);
    expect(shown(needOf("er"), [doubtful, er("open", 25, 1)])).toMatchObject({ nearestOpen: ["open"] });
  });
});

test("the nearest AEDs include those of unknown hours, one that is surely open, and last the closed", () => {
  const aed = (id, km, fields = {}) => facilityAt(km, { id, type: "aed", ...fields });
  const all = [aed("closed", 0.01, closed), ...[..."abcdefghijk"].map((id) => aed(id, 0.1, unknown)), aed("open", 1)];
  expect(ids(nearest("aed", at2am(all)))).toEqual([..."abcdefghij", "open", "closed"]);
});
