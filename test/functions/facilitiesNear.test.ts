import { describe, expect, jest, test } from "@jest/globals";
import { range } from "es-toolkit/math";
import { GANGNAM_STATION } from "../../dev/servers/provider/samples";
import { DEPARTMENT_CODES } from "../../functions/src/provider/departmentCodes";
import { DEPARTMENTS } from "../../src/catalog/departments";
import { FACILITY_TYPES, facilitySchema } from "../../src/facilities/facility";
import { CITY_HALL, daily, idsOf, rowAt, startInstance } from "./support";

jest.setTimeout(30_000);

describe("a request", () => {
  test.each([
    ["lat", { lat: "37.5" }],
    ["lng", { lng: 181 }],
    ["radiusKm", { radiusKm: 0 }],
    ["radiusKm", { radiusKm: 11, types: ["er", "aed"] }],
    ["radiusKm", { radiusKm: 101 }],
    ["types", { types: [] }],
    ["types", { types: ["vet"] }],
    ["types", { types: range(100_000) }],
    ["departments", { departments: ["D002"] }],
    ["data", { padding: "x".repeat(5000) }],
  ])("with a bad %s is refused by that name", async (field, request) => {
    const { find, provider } = await startInstance({});
    await expect(find("er", request)).rejects.toMatchObject({
      code: "invalid-argument",
      message: expect.stringMatching(`^${field}: `),
    });
    expect(provider.calls).toEqual([]);
  });

  test("reaches as far past its radius as rounding can move a position", async () => {
    const { find } = await startInstance({ pharmacies: [rowAt("out", 1100), rowAt("edge", 1070), rowAt("near", 10)] });
    expect(idsOf(await find("pharmacy", { types: ["pharmacy", "pharmacy"] }))).toEqual([
      "pharmacy-near",
      "pharmacy-edge",
    ]);
  });

  test("keeps the one open pharmacy at 6 km among 2,000 closed ones", async () => {
    const closed = range(2000).map((index) => rowAt(`C${index}`, index, daily("0900-1800")));
    const { find } = await startInstance({ pharmacies: [...closed, rowAt("night", 6000, daily("2200-2600"))] });
    const reply = await find("pharmacy", { radiusKm: 10 });
    expect(reply).toHaveLength(201);
    expect(reply.at(-1).id).toBe("pharmacy-night");
  });

  test("from abroad finds nothing", async () => {
    const { facilitiesNear } = await startInstance({ erDirectory: [rowAt("A1", 0)] });
    expect(await facilitiesNear({ lat: 90, lng: -74, radiusKm: 10, types: ["er", "hospital"] })).toEqual([]);
  });
});

describe("hospitals", () => {
  const general = (hpid, northM, dutyAddr, fields) =>
    rowAt(hpid, northM, { dutyAddr, x_departments: Object.values(DEPARTMENT_CODES).join(), ...fields });
  const hospitals = [
    general("seoul", 5000, "서울특별시 은평구"),
    general("goyang", 9500, "경기도 고양시"),
    rowAt("child", 100, { x_departments: "D002,D013" }),
    rowAt("women", 200, { x_departments: "D011" }),
    rowAt("dentist", 300, { dutyDiv: "N", x_departments: "D002" }),
    rowAt("nursing", 400, { dutyDiv: "D", x_departments: "D002" }),
    rowAt("centre", 500, { dutyDiv: "R" }),
  ];

  test("are found by department, dentists only when asked for, and all carry every department they list", async () => {
    const { find } = await startInstance({ hospitals });
    const found = async (departments) =>
      (await find("hospital", { departments })).map((place) => [place.id, ...place.departments]);
    const [child, women] = [
      ["hospital-child", "paediatrics", "ent"],
      ["hospital-women", "obstetricsGynaecology"],
    ];
    expect(await found(["paediatrics"])).toEqual([child]);
    expect(await found(["dentistry", "obstetricsGynaecology"])).toEqual([women, ["hospital-dentist", "dentistry"]]);
    expect(await found(["urology"])).toEqual([]);
    expect(await found(null)).toEqual([child, women, ["hospital-centre"]]);
  });

  test("fail when a wanted department's list comes back empty, but not when another's does", async () => {
    const { find } = await startInstance({ hospitals: hospitals.map((row) => ({ ...row, x_departments: "D002" })) });
    await expect(find("hospital", { departments: ["urology"] })).rejects.toMatchObject({ code: "unavailable" });
    expect(await find("hospital", { departments: ["paediatrics"] })).toHaveLength(3);
  });

  test("in the merged province are found under any of its names, once each", async () => {
    const gwangju = { wgs84Lat: "35.16", wgs84Lon: "126.85" };
    const filed = (hpid, province) => general(hpid, 0, `${province} 서구`, gwangju);
    const { find } = await startInstance({
      hospitals: [
        filed("A", "전남광주통합특별시"),
        filed("A", "광주광역시"),
        filed("B", "광주광역시"),
        filed("C", "전라남도"),
      ],
    });
    expect(idsOf(await find("hospital", { lat: 35.16, lng: 126.85 }))).toEqual([
      "hospital-A",
      "hospital-B",
      "hospital-C",
    ]);
  });

  test("are found across a border, and a province with no rows is a failure, not half a list", async () => {
    const lists = { hospitals: [hospitals[0]] };
    const { find, wait } = await startInstance(lists);
    await expect(find("hospital", { radiusKm: 10 })).rejects.toMatchObject({ code: "unavailable" });
    lists.hospitals.push(hospitals[1]);
    wait(1000);
    expect(idsOf(await find("hospital", { radiusKm: 10 }))).toEqual(["hospital-seoul", "hospital-goyang"]);
  });
});

describe("an ER", () => {
  const notice = (symBlkMsg, symBlkEndDtm) => ({ hpid: "A1", symTypCod: "Y000", symBlkMsg, symBlkEndDtm });
  const lists = {
    erDirectory: [rowAt("A1", 100), rowAt("far", 60_000)],
    erBeds: [{ hpid: "A1 ", hvec: "3", hvs01: "20", hvidate: "20270111095800" }],
    erNotices: [
      notice("CT 점검", "20270111100100"),
      notice("CT 점검", "20270111100100"),
      notice("끝난 공지", "20270111095900"),
    ],
  };

  test("has its beds, and its notices until they end", async () => {
    const { find, wait } = await startInstance(lists);
    expect(await find("er", { radiusKm: 100 })).toMatchObject([
      { erBedsAvailable: 3, erBedsTotal: 20, statusUpdatedAt: "2027-01-11T00:58:00Z", notices: [{ text: "CT 점검" }] },
      { id: "er-far", erBedsAvailable: null },
    ]);
    wait(61_000);
    expect((await find("er"))[0]).not.toHaveProperty("notices");
  });

  test.each(["failing", "slow"])("is still found when beds and notices are %s", async (mode) => {
    const { find, provider } = await startInstance(lists);
    provider.control({ mode, operations: ["erBeds", "erNotices"] });
    expect(await find("er")).toMatchObject([{ id: "er-A1", erBedsAvailable: null }]);
  });
});

test("the samples give every type around Gangnam station, and the provider never learns the position", async () => {
  const { facilitiesNear, provider } = await startInstance();
  const around = (radiusKm, request) =>
    facilitiesNear({ ...GANGNAM_STATION, radiusKm, types: FACILITY_TYPES, ...request });
  const [near, wider] = [await around(1), await around(3, { departments: DEPARTMENTS })];

  expect(near.find(({ name }) => name === "예시 심야약국").hours).toEqual(
    range(1, 9).map((day) => ({ day, open: "22:00", close: "02:00" })),
  );
  expect(new Set(near.filter(({ name }) => name === "예시 타워").map(({ placementNote }) => placementNote)).size).toBe(
    64,
  );
  expect(new Set(wider.map(({ type }) => type))).toEqual(new Set(FACILITY_TYPES));
  expect(new Set(wider.flatMap(({ departments }) => departments))).toEqual(new Set(DEPARTMENTS));
  expect(wider.filter(({ name, phone }) => !name.startsWith("예시") || (phone && !phone.startsWith("02-0")))).toEqual(
    [],
  );
  expect(facilitySchema.array().parse(wider)).toEqual(wider);

  const callCount = provider.calls.length;
  await around(3, CITY_HALL);
  expect(provider.calls).toHaveLength(callCount);
  expect(new Set(provider.calls.flatMap(({ query }) => Object.keys(query)))).toEqual(
    new Set(["serviceKey", "pageNo", "numOfRows", "_type", "Q0", "QD"]),
  );
});
