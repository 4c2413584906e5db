import { describe, expect, test } from "@jest/globals";
import fc from "fast-check";
import { bedsOf, noticeOf } from "../../functions/src/rows/erStatus";
import { facilityOf } from "../../functions/src/rows/facility";
import { landlineOf, phoneOf } from "../../functions/src/rows/phone";
import { FACILITY_TYPES, facilitySchema } from "../../src/facilities/facility";
import { daily, rowAt } from "./support";

const read = (type, fields) => facilityOf(type, rowAt("A1", 0, { org: "예시빌딩", ...fields }), "2027-01-11T01:00:00Z");
const spansOf = (type, fields) => read(type, fields).hours.map(({ day, open, close }) => `${day} ${open}-${close}`);

describe("hours", () => {
  test.each([
    ["0900", 1800, ["1 09:00-18:00"]],
    [900, " 18:00 ", ["1 09:00-18:00"]],
    [2200, 2500, ["1 22:00-01:00"]],
    ["0830", "0030", ["1 08:30-00:30"]],
    [1500, 3100, ["1 15:00-07:00"]],
    [1800, 2400, ["1 18:00-23:59"]],
    [1100, "0000", ["1 11:00-23:59"]],
    ["0000", 2359, ["1 00:00-23:59"]],
    ["0000", 2500, ["1 00:00-23:59"]],
    ["0100", 2500, ["1 00:00-23:59"]],
    [2400, 2900, ["2 00:00-05:00"]],
    [2400, "0500", ["2 00:00-05:00"]],
    ["0000", "0000", []],
    ["0900", "0900", []],
    ["0900", undefined, []],
    ["0900", 1875, []],
    ["0900", 9900, []],
  ])("Monday %j to %j is %j", (dutyTime1s, dutyTime1c, spans) => {
    expect(spansOf("pharmacy", { dutyTime1s, dutyTime1c })).toEqual(spans);
  });

  test("an opening after Sunday's midnight is Monday's, and after a holiday's only a nightly one counts", () => {
    const restDays = { dutyTime7s: 2400, dutyTime7c: 2900, dutyTime8s: 2400, dutyTime8c: 2900 };
    expect(spansOf("pharmacy", restDays)).toEqual(["1 00:00-05:00"]);
    expect(spansOf("pharmacy", daily("2400-2900"))).toContain("8 00:00-05:00");
  });

  test.each([
    ["YYYYY", [{ day: 7, open: "09:00", close: "18:00" }]],
    ["", [{ day: 7, open: "09:00", close: "18:00" }]],
    ["YNYNN", [{ day: 7, open: "09:00", close: "18:00", weeks: [1, 3] }]],
    [" Y Y ", [{ day: 7, open: "09:00", close: "18:00", weeks: [2, 4] }]],
    ["NNNNN", []],
  ])("an AED's Sundays flagged %j", ([sunFrtYon, sunScdYon, sunThiYon, sunFurYon, sunFifYon], hours) => {
    const flags = { sunFrtYon, sunScdYon, sunThiYon, sunFurYon, sunFifYon };
    expect(read("aed", { sunSttTme: "0900", sunEndTme: 1800, ...flags }).hours).toStrictEqual(hours);
  });

  test("a lunch note is kept from either field, but an ER takes neither notes nor hours from its row", () => {
    const fields = { ...daily("0900-1700"), dutyEtc: " 점심  13~14 ", dutyInf: "토요일 예약", dutyEmcls: "G009" };
    expect(read("hospital", fields).hoursNote).toBe("점심 13~14\n토요일 예약");
    expect(read("er", fields).hours).toEqual([]);
    expect(read("er", fields)).not.toHaveProperty("hoursNote");
  });
});

describe("phones", () => {
  test.each([
    ["1544-7522", "1544-7522"],
    [15447522, "1544-7522"],
    ["032-1577-0675", "1577-0675"],
    ["032--569-2525", "032-569-2525"],
    ["0325692525", "032-569-2525"],
    ["0226442475", "02-2644-2475"],
    ["(02) 555- 0100", "02-555-0100"],
    ["031-555-0100~2", "031-555-0100"],
    ["02-555-0100-1", "02-555-0100"],
    ["050-71234-5678", "0507-1234-5678"],
    ["02-0000-0000", null],
    ["555-0100", null],
    ["02-******", null],
  ])("%j is %j", (typed, phone) => expect(phoneOf(typed)).toBe(phone));

  test.each(["010-0123-4567", "01001234567", "011 012 3456", 1001234567])("the mobile %j is withheld", (typed) => {
    expect(landlineOf(typed)).toBeNull();
  });
});

describe("beds and notices", () => {
  test.each([
    [
      { hvec: 7, hvs01: 21, hv28: "-1", hvs02: "2" },
      { erBedsAvailable: 7, erBedsTotal: 21, childBedsAvailable: 0, childBedsTotal: 2 },
    ],
    [{ hvec: 0, hv28: 0, hvs02: 0 }, { erBedsAvailable: 0 }],
    [{ hvec: 12312, hvs01: 12312 }, { erBedsAvailable: null }],
    [{ hvec: 12, hvs01: 10 }, { erBedsAvailable: 12 }],
    [{ hvec: " ", hvidate: 20271341000000 }, { erBedsAvailable: null }],
  ])("%j is %j", (row, beds) => expect(bedsOf(row)).toStrictEqual({ statusUpdatedAt: null, ...beds }));

  test("a notice about a procedure is kept only with that procedure's name", () => {
    const row = { symBlkMsg: "불가", symTypCod: "Y0082", trtPrtCodMag: "소아청소년과", symBlkEndDtm: 20270112090000 };
    expect(noticeOf(row)).toBeNull();
    expect(noticeOf({ ...row, symTypCod: "Y000", symTypCodMag: "응급실" }).procedure).toBeNull();
    expect(noticeOf({ ...row, symTypCodMag: "영유아 내시경" })).toEqual({
      text: "불가",
      procedure: { code: "Y0082", name: "영유아 내시경" },
      department: "소아청소년과",
      startsAt: null,
      endsAt: "2027-01-12T00:00:00Z",
    });
  });
});

describe("places", () => {
  test.each([
    ["예시로 1", "경기도 수원시 장안구 예시로 1"],
    ["수원시 장안구 예시로 1", "경기도 수원시 장안구 예시로 1"],
    ["경기 수원시 장안구 예시로 1", "경기 수원시 장안구 예시로 1"],
    ["경기도 수원시 장안구 예시로 1", "경기도 수원시 장안구 예시로 1"],
  ])("an AED at %j names its province and district once", (buildAddress, address) => {
    expect(read("aed", { sido: "경기도", gugun: "수원시 장안구", buildAddress }).addressText).toBe(address);
  });

  test("ids differ by type, and without a serial number by placement but not by row number", () => {
    expect(["hospital", "er", "nightChildClinic"].map((type) => read(type).id)).toEqual([
      "hospital-A1",
      "er-A1",
      "nightChildClinic-A1",
    ]);
    const { id } = read("aed", { buildPlace: "1층", rnum: 1 });
    expect(read("aed", { buildPlace: "1층", rnum: 2 }).id).toBe(id);
    expect(read("aed", { buildPlace: "2층", rnum: 1 }).id).not.toBe(id);
  });

  test.each([0, "", "없음", 126.978])("a latitude of %j drops the row", (wgs84Lat) => {
    expect(read("pharmacy", { wgs84Lat })).toBeNull();
  });

  test("no doctor's or manager's details come through", () => {
    const personal = { hvdnm: "비밀", hv1: "비밀", hv12: "비밀", manager: "비밀", managerTel: "비밀" };
    expect(JSON.stringify([read("aed", personal), read("er", personal), bedsOf(personal)])).not.toContain("비밀");
  });

  test("whatever its fields hold, a row is dropped or becomes a facility the app accepts", () => {
    const fields = [
      "hpid",
      "dutyName",
      "dutyTel1",
      "dutyTime1s",
      "dutyTime1c",
      "dutyEtc",
      "org",
      "gugun",
      "sunFrtYon",
      "hvec",
      "hv28",
      "hvs01",
      "hvidate",
    ];
    const value = fc.oneof(fc.jsonValue(), fc.integer({ min: -50, max: 5000 }), fc.constant({ toString: null }));
    const rows = fc.dictionary(fc.constantFrom(...fields), value);
    const property = fc.property(fc.constantFrom(...FACILITY_TYPES), rows, (type, row) => {
      const facility = read(type, row);
      return facility === null || facilitySchema.safeParse({ ...facility, ...bedsOf(row) }).success;
    });
    fc.assert(property, { seed: 119, numRuns: 1000 });
  });
});
