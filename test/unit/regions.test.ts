import { expect, test } from "@jest/globals";
import { getChoseong } from "es-hangul";
import { DISTRICTS } from "../../src/regions/districts";
import { isInKorea } from "../../src/regions/isInKorea";
import { PROVINCE_NAMES, searchDistricts } from "../../src/regions/searchDistricts";

const found = (query) => searchDistricts(query).map(({ sidoEn, nameKo }) => `${sidoEn} ${nameKo}`);

test.each([
  ["Hangul", ({ nameKo }) => [nameKo]],
  ["its province and name", ({ sidoKo, nameKo }) => [`${sidoKo} ${nameKo}`]],
  ["initial consonants", ({ nameKo }) => [getChoseong(nameKo)]],
  ["Latin spelling", ({ nameEn, sidoEn }) => [`${nameEn}, ${sidoEn}`]],
  ["its former names", ({ formerNames }) => formerNames],
])("each of the 256 districts is found by %s", (_, queriesFor) => {
  const missed = DISTRICTS.flatMap((district) =>
    queriesFor(district).filter((query) => !searchDistricts(query).includes(district)),
  );
  expect([DISTRICTS.length, missed]).toEqual([256, []]);
});

test.each([
  "강남",
  "강나",
  "강ㄴ",
  "ㄱㄴㄱ",
  "서울강남",
  "서울시 강남구 역삼동 12",
  "강남구".normalize("NFD"),
  " GANGNAM gu ",
  "Kangnam",
])("%s finds Gangnam first", (query) => expect(found(query)[0]).toBe("Seoul 강남구"));

test.each([
  ["해운ㄷ", "Busan 해운대구"],
  ["맢", "Seoul 마포구"],
  ["분당", "Gyeonggi-do 성남시 분당구"],
  ["충북 충주", "Chungcheongbuk-do 충주시"],
  ["gwangju buk-gu", "Jeonnam-Gwangju 북구"],
  ["Ch’unch’ŏn", "Gangwon 춘천시"],
])("%s finds %s", (query, district) => expect(found(query)[0]).toBe(district));

test("a former name finds each district that took its place", () => {
  expect(found("인천 중구")).toEqual(["Incheon 제물포구", "Incheon 영종구"]);
});

test("an empty box and nonsense find nothing", () => {
  expect([" ", "xyz", "123", "ㅋ".repeat(5000)].map((query) => found(query).length)).toEqual([0, 0, 0, 0]);
});

test.each(["ko", "en"])("the provinces' names in %s lead to every district", (language) => {
  const listed = PROVINCE_NAMES.flatMap((name) => searchDistricts(name[language]));
  expect(new Set(listed).size).toBe(256);
});

test("Korea holds every district and its far islands, and not its neighbours", () => {
  const dokdo = { lat: 37.2417, lng: 131.865 };
  const marado = { lat: 33.117, lng: 126.267 };
  const tsushima = { lat: 34.66, lng: 129.47 };
  const pyongyang = { lat: 39.03, lng: 125.75 };
  expect([...DISTRICTS, dokdo, marado].filter((point) => !isInKorea(point))).toEqual([]);
  expect([tsushima, pyongyang, { lat: 40.71, lng: -74 }, { lat: 0, lng: 0 }].filter(isInKorea)).toEqual([]);
});
