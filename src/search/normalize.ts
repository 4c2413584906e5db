import { assemble } from "es-hangul";

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const APOSTROPHES = /[‘’‚‛ʼ′`´]/g;
const QUOTES = /[“”„‟″]/g;
/** Laughing, shivering and crying, which would otherwise join the syllable before them. */
const EMOTICONS = /[ㅋㅎㄷ]{2,}(?![ㅏ-ㅣ])|[ㅠㅜㅡ]{2,}/g;
/** Letters that the keyboard left apart, with the syllable they follow: "수ㅁ", "ㅅㅜㅁ". */
const LOOSE_JAMO = /[가-힣]?[ㄱ-ㅣ]{1,60}/g;
const STRAY_JAMO = /[ㄱ-ㅣ\u1100-\u11ff]+/g;

/** Folds the ways of typing the same words into one: composed, lower case, straight quotes, single spaces. */
export function normalize(text: string): string {
  return text
    .replace(INVISIBLE, "")
    .normalize("NFC")
    .replace(APOSTROPHES, "'")
    .replace(QUOTES, '"')
    .replace(EMOTICONS, " ")
    .replace(LOOSE_JAMO, (letters) => assemble([letters]).replace(STRAY_JAMO, " "))
    .normalize("NFKC")
    .replace(STRAY_JAMO, " ")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}
