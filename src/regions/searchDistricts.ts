import { sortBy, uniqBy } from "es-toolkit/array";
import { once } from "es-toolkit/function";
import type { Localized } from "../catalog/localized";
import { DISTRICTS, type District } from "./districts";
import { everydayName, keystrokes, loosely, spellingsOf, type Spellings } from "./spellings";

/** Province, city and gu: whatever follows them in a pasted address is the street. */
const MAX_WORDS = 6;

/** Searching for one of these lists its districts, which lets someone choose without typing. */
export const PROVINCE_NAMES: Localized[] = uniqBy(DISTRICTS, ({ sidoKo }) => sidoKo).map(({ sidoKo, sidoEn }) => ({
  ko: everydayName(sidoKo),
  en: sidoEn,
}));

type Entry = { district: District; name: Spellings[]; province: Spellings; formerAddresses: Spellings[][] };

function entryOf(district: District, spell: typeof spellingsOf): Entry {
  // English puts the gu before its city.
  const latinWords = district.nameEn.split(", ").reverse();
  return {
    district,
    name: district.nameKo.split(" ").map((word, index) => spell(word, latinWords[index])),
    province: spell(district.sidoKo, district.sidoEn),
    formerAddresses: district.formerNames.map((address) => address.split(" ").map((word) => spell(word))),
  };
}

const exactEntries = once(() => DISTRICTS.map((district) => entryOf(district, spellingsOf)));
const looseEntries = once(() =>
  DISTRICTS.map((district) => entryOf(district, (hangul, latin) => spellingsOf(hangul, latin).map(loosely))),
);

/** Whether the text is some of these words run together, in any order. */
function spells(text: string, words: Spellings[], lastWord: "whole" | "begun"): boolean {
  return words.some((word) =>
    word.some((spelling) => {
      if (lastWord === "whole" ? spelling === text : spelling.startsWith(text)) return true;
      if (!text.startsWith(spelling)) return false;
      const otherWords = words.filter((other) => other !== word);
      return spells(text.slice(spelling.length), otherWords, lastWord);
    }),
  );
}

/** The ways a text can mean a district, surest first. */
const READINGS: ((text: string, entry: Entry) => boolean)[] = [
  (text, { name }) => spells(text, name, "whole"),
  (text, { name, province }) => spells(text, [...name, province], "whole"),
  (text, { formerAddresses }) => formerAddresses.some((words) => spells(text, words, "whole")),
  (text, { name }) => spells(text, name, "begun"),
  (text, { name, province }) => spells(text, [...name, province], "begun"),
  (text, { formerAddresses }) => formerAddresses.some((words) => spells(text, words, "begun")),
];

function matching(text: string, entries: Entry[]): District[] {
  const matches = entries
    .map((entry) => ({ district: entry.district, rank: READINGS.findIndex((reads) => reads(text, entry)) }))
    .filter(({ rank }) => rank >= 0);
  return sortBy(matches, ["rank"]).map(({ district }) => district);
}

/**
 * Districts by Hangul, half-typed Hangul, initial consonants, Latin spelling or former name, with or without their
 * province, best first. Words at the end that match nothing ("강남구 역삼동", "Suwon city") are let go.
 */
export function searchDistricts(query: string): District[] {
  const words = query.split(/\s+/).map(keystrokes).filter(Boolean).slice(0, MAX_WORDS);
  for (let count = words.length; count > 0; count--) {
    const text = words.slice(0, count).join("");
    const exact = matching(text, exactEntries());
    const found = exact.length > 0 ? exact : matching(loosely(text), looseEntries());
    if (found.length > 0) return found;
  }
  return [];
}
