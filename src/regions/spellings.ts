import { disassemble, getChoseong, romanize } from "es-hangul";
import { uniq } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";

/** Every way one word of an address may be typed, as `keystrokes` gives it. */
export type Spellings = string[];

const UNIT = /(?:통합특별시|특별자치[시도]|특별시|광역시|[시군구도])$/;
const ENGLISH_UNIT = /-(?:si|gun|gu|do)$/;

/** Letters alone, with Hangul as the keys that type it, so that "강나" is the start of "강남". */
export function keystrokes(text: string): string {
  const unaccented = text.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
  return disassemble(
    unaccented
      .normalize("NFC")
      .toLowerCase()
      .replace(/[^a-zㄱ-ㅣ가-힣]/g, ""),
  );
}

/** The name people say: 서울 for 서울특별시, 충북 for 충청북도. */
export function everydayName(word: string): string {
  return word.replace(/^(.).([남북]도)$/, "$1$2").replace(UNIT, "");
}

/** 서울특별시 is also 서울 and 서울시; 충청북도 is also 충북 and 충청도. */
function shortForms(word: string): string[] {
  const stem = word.replace(UNIT, "");
  return [word, stem, stem + word.slice(-1), everydayName(word), word.replace(/[남북]도$/, "도")];
}

/** Remembered, since each province is spelled for every one of its districts. */
const hangulSpellings = memoize((word: string) =>
  uniq(shortForms(word)).flatMap((form) => [disassemble(form), getChoseong(form)]),
);
const romanisedSpellings = memoize((word: string) => uniq(shortForms(word)).map(romanize));

/** A former name has no official English, so it is romanised. */
export function spellingsOf(hangul: string, english?: string): Spellings {
  const latin = english ? [english, english.replace(ENGLISH_UNIT, "")].map(keystrokes) : romanisedSpellings(hangul);
  return uniq([...hangulSpellings(hangul), ...latin]);
}

const SAME_SOUND: Record<string, string> = { k: "g", t: "d", p: "b", ch: "j", r: "l", eo: "o", eu: "u", oo: "u" };

/** Evens out what the older romanisations write differently: Pusan, Taegu, Cheju, Inchon. */
export function loosely(latin: string): string {
  return latin.replace(/ch|eo|eu|oo|[ktpr]/g, (letters) => SAME_SOUND[letters] ?? letters);
}
