import { assemble } from "es-hangul";

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const APOSTROPHES = /[‘’‚‛ʼ′`´]/g;
const QUOTES = /[“”„‟″]/g;
/** Laughing, shivering and crying, which would otherwise join the syllable before them. */
const EMOTICONS = /(?:[ㅎㄷ]{2,}|ㅋ+)(?![ㅏ-ㅣ])|[ㅠㅜㅡ]{2,}/g;
/** One syllable whose letters the keyboard left apart: "ㅅㅜㅁ", "수ㅁ", "으ㅣ". */
const LOOSE_SYLLABLE = /(?:[ㄱㄲㄴㄷ-ㄹㅁ-ㅃㅅ-ㅎ][ㅏ-ㅣ]|[가-힣](?=[ㄱ-ㅣ]))[ㅏㅐㅓㅔㅣ]?(?:[ㄱ-ㅎ](?![ㅏ-ㅣ])){0,2}/g;
const STRAY_JAMO = /[ㄱ-ㅣ\u1100-\u11ff]+/g;

/** Folds the ways of typing the same words into one: composed, lower case, straight quotes, single spaces. */
export function normalize(text: string): string {
  return text
    .replace(INVISIBLE, "")
    .normalize("NFC")
    .replace(APOSTROPHES, "'")
    .replace(QUOTES, '"')
    .replace(EMOTICONS, " ")
    .replace(LOOSE_SYLLABLE, (letters) => assemble([letters]))
    .replace(STRAY_JAMO, " ")
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}
