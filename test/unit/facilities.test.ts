import { describe, expect, test } from "@jest/globals";
import { clustersAt, zoomOf } from "../../src/facilities/clusters";
import { directionsUrl } from "../../src/facilities/directions";
import { distanceM } from "../../src/facilities/distance";
import { concernsChildren, currentNotices, mayBeOutdated } from "../../src/facilities/erStatus";
import { FACILITY_TYPES } from "../../src/facilities/facility";
import { typesAfterTap } from "../../src/facilities/mapFilters";
import { telUrl } from "../../src/facilities/phone";
import { placesAround } from "../../src/facilities/places";
import { romanisedName, withoutOwner } from "../../src/facilities/romanise";
import { facilityAt, GANGNAM } from "../support/facilities";

const now = new Date("2027-01-08T03:00:00Z");

test("distance follows the great circle", () => {
  expect(distanceM({ lat: 0, lng: 0 }, { lat: 90, lng: 0 })).toBe(10_007_557);
  expect(distanceM({ lat: 60, lng: 0 }, { lat: 60, lng: 180 })).toBe(6_671_705);
});

test("the digits dialled are the digits shown", () => {
  expect(["119", "02-555-0100", "(02) 555 0100"].map(telUrl)).toEqual(["tel:119", "tel:025550100", "tel:025550100"]);
});

test("a bed count may be outdated after ten minutes, or with no date", () => {
  const dates = ["2027-01-08T02:50:00Z", "2027-01-08T02:49:59Z", null];
  expect(dates.map((date) => mayBeOutdated(date, now))).toEqual([false, true, true]);
});

test("only notices in force are shown, the whole ER's first", () => {
  const notice = (text, fields = {}) => ({
    text,
    procedure: null,
    department: null,
    startsAt: null,
    endsAt: null,
    ...fields,
  });
  const notices = [
    notice("procedure", { procedure: { code: "Y0082", name: "응급내시경" } }),
    notice("ended", { endsAt: "2027-01-08T02:59:00Z" }),
    notice("to come", { startsAt: "2027-01-08T03:01:00Z" }),
    notice("whole ER", { startsAt: "2027-01-08T00:00:00Z", endsAt: "2027-01-09T00:00:00Z" }),
  ];
  expect(currentNotices({ notices }, now).map(({ text }) => text)).toEqual(["whole ER", "procedure"]);
});

test.each([
  ["한국약국", "Hanguk Pharmacy"],
  ["종로내과의원", "Jongno Internal Medicine Clinic"],
  ["365열린소아청소년과의원", "365 Yeollin Paediatrics Clinic"],
  ["한양대학교병원", "Hanyang University Hospital"],
  ["의료법인한빛의료재단 하나병원(본관)", "Hana Hospital (Bongwan)"],
  ["국회의원회관", "Gukhoeuiwonhoegwan"],
  ["City General ER", "City General ER"],
])("%s reads as %s", (name, romanised) => expect(romanisedName(name)).toBe(romanised));

test.each([
  [{ text: "야간 소아 진료 불가" }, true],
  [{ text: "영유아 수용 불가" }, true],
  [{ text: "신생아 입원 불가" }, true],
  [{ text: "영아 진료 제한" }, true],
  [{ text: "만 15세 미만 진료 불가" }, true],
  [{ text: "7세이하 봉합 불가" }, true],
  [{ text: "24개월 미만 불가" }, true],
  [{ department: "소아청소년과" }, true],
  [{ procedure: { code: "Y0100", name: "저체중 출생아" } }, true],
  [{ text: "80세 이상 입원 불가" }, false],
  [{ department: "안과", procedure: { code: "Y0081", name: "성인 위장관 응급내시경" } }, false],
])("whether the notice %j concerns children: %s", (fields, expected) => {
  expect(concernsChildren({ text: "불가", procedure: null, department: null, ...fields })).toBe(expected);
});

test.each([
  ["학교법인가톨릭학원가톨릭대학교서울성모병원", "가톨릭대학교서울성모병원"],
  ["의료법인한빛의료재단 하나병원(본관)", "하나병원(본관)"],
  ["한양대학교병원", "한양대학교병원"],
  ["동남권원자력의학원원자력병원", "동남권원자력의학원원자력병원"],
  ["의료법인", "의료법인"],
])("without its owner, %s is %s", (name, short) => expect(withoutOwner(name)).toBe(short));

test("a type chip picks one of all, then adds or removes, and the last one brings all back", () => {
  expect(typesAfterTap(FACILITY_TYPES, "aed")).toEqual(["aed"]);
  expect(typesAfterTap(["aed"], "er")).toEqual(["aed", "er"]);
  expect(typesAfterTap(["aed", "er"], "aed")).toEqual(["er"]);
  expect(typesAfterTap(["er"], "er")).toEqual(FACILITY_TYPES);
});

describe("directions", () => {
  const place = { type: "er", name: "A&B, 1/2 #약국?", lat: 37.5, lng: 127 };

  test("a name stays a name in each link", () => {
    const naver = new URL(directionsUrl("naver", place, "kr.example"));
    expect(Object.fromEntries(naver.searchParams)).toEqual({
      dlat: "37.5",
      dlng: "127",
      dname: place.name,
      appname: "kr.example",
    });
    expect(decodeURIComponent(new URL(directionsUrl("kakao", place, "")).pathname)).toBe(
      "/link/to/A&B 1 2 #약국?,37.5,127",
    );
  });

  test("an AED is fetched on foot", () => {
    expect(directionsUrl("naver", { ...place, type: "aed" }, "")).toMatch(/^nmap:\/\/route\/walk/);
  });
});

describe("clusters", () => {
  const aeds = (count, kmApart) =>
    placesAround(
      Array.from({ length: count }, (_, n) => facilityAt(n * kmApart, { id: `aed-${n}`, type: "aed" })),
      GANGNAM,
      now,
    );

  test("a thousand places make a few pins, and each is under exactly one", () => {
    const clusters = clustersAt(aeds(1000, 0.005), zoomOf(360, 0.07));
    const ids = clusters.flatMap((places) => places.map(({ facility }) => facility.id));
    expect(clusters.length).toBeLessThan(10);
    expect([ids.length, new Set(ids).size]).toEqual([1000, 1000]);
  });

  test("close up, neighbours part and 64 AEDs on one point stay one pin", () => {
    expect(clustersAt(aeds(5, 0.1), zoomOf(360, 0.0001))).toHaveLength(5);
    expect(clustersAt(aeds(64, 0), zoomOf(360, 0.0001)).map((places) => places.length)).toEqual([64]);
  });
});
