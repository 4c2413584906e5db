import { combineCharacter, disassembleCompleteCharacter } from "es-hangul";
import { memoize } from "es-toolkit/function";
import { NOUNS_ENDING_LIKE_VERBS } from "../vocabulary/grammar";

const SAME_VOWEL: Record<string, string> = { ㅐ: "ㅔ", ㅒ: "ㅖ", ㅗㅐ: "ㅗㅣ", ㅜㅔ: "ㅗㅣ" };
const SAME_FINAL: Record<string, string> = { ㅆ: "ㅅ", ㅈ: "ㅅ", ㅊ: "ㅅ", ㅌ: "ㅅ", ㅍ: "ㅂ", ㄲ: "ㄱ" };

/** What the last vowel of a stem becomes with -아/-어: 오다 → 와, 아프다 → 아파 or 아퍼, 쉬다 → 셔. */
const FUSED_VOWELS: Record<string, string[]> = {
  ㅗ: ["ㅗㅏ"],
  ㅜ: ["ㅜㅓ"],
  ㅣ: ["ㅕ"],
  ㅡ: ["ㅏ", "ㅓ"],
  ㅜㅣ: ["ㅕ"],
};

export const isHangul = (text: string) => text >= "가" && text < "\ud7a4";

/** One spelling for syllables that sound the same and so get mixed up: 됐 and 됬, 졌 and 젓, 춰 and 처, 싶 and 십. */
export const bySound = memoize((syllable: string): string => {
  const letters = disassembleCompleteCharacter(syllable);
  if (!letters) return syllable;
  const { choseong, jungseong, jongseong } = letters;
  const vowel =
    ["ㅕ", "ㅜㅓ"].includes(jungseong) && "ㅈㅉㅊ".includes(choseong) ? "ㅓ" : (SAME_VOWEL[jungseong] ?? jungseong);
  return combineCharacter(choseong, vowel, SAME_FINAL[jongseong] ?? jongseong);
});

const isVerb = (word: string) => word.length > 1 && word.endsWith("다") && !NOUNS_ENDING_LIKE_VERBS.includes(word);

function withFinal(text: string, final: string): string {
  const last = disassembleCompleteCharacter(text.slice(-1));
  return last ? text.slice(0, -1) + combineCharacter(last.choseong, last.jungseong, final) : text;
}

const followedBy = (stem: string, syllables: string) => [...syllables].map((syllable) => stem + syllable);
const presentAndPast = (stem: string) => [stem, withFinal(stem, "ㅆ")];

/** Spelling does not tell which verbs are irregular, so each gets the irregular forms too; nobody types the wrong ones. */
function changedStems(stem: string): string[] {
  const last = disassembleCompleteCharacter(stem.slice(-1));
  if (!last) return [];
  const head = stem.slice(0, -1);
  const withVowel = (vowel: string) => head + combineCharacter(last.choseong, vowel);
  const open = withVowel(last.jungseong);

  switch (last.jongseong) {
    case "":
      return [
        ...[..."ㄴㄹㅁㅂ"].map((final) => withFinal(stem, final)),
        ...(stem.endsWith("하") ? ["ㅐ"] : (FUSED_VOWELS[last.jungseong] ?? [last.jungseong]))
          .map(withVowel)
          .flatMap(presentAndPast),
        ...(stem.endsWith("르") ? followedBy(withFinal(head, "ㄹ"), "라랐러렀") : []),
      ];
    case "ㄹ":
      return [...["ㄴ", "ㅂ", "ㄹㅁ"].map((final) => withFinal(stem, final)), ...followedBy(open, "는네니시세셔셨")];
    case "ㅂ":
      return followedBy(open, "우운울움워웠");
    case "ㅅ":
      return followedBy(open, "어었으은을음");
    case "ㄷ":
      return followedBy(withFinal(stem, "ㄹ"), "어었으은을음");
    case "ㅎ":
      return head ? [withFinal(stem, "ㄴ"), ...["ㅐ", "ㅒ"].map(withVowel).flatMap(presentAndPast)] : [];
    default:
      return [];
  }
}

/** How a word can begin once it takes an ending: 쓰러지다 → 쓰러지, 쓰러진, 쓰러져, 쓰러졌… */
export function formsOf(word: string): string[] {
  const stem = word.slice(0, -1);
  return isVerb(word) ? [stem, ...changedStems(stem)] : [word];
}

/** An entry that ends in "안" or "못" and a verb, together with the longer ways of saying the same. */
export function withLongNegations(slots: string[][]): string[][][] {
  const [negations, verbs] = slots.slice(-2);
  if (!negations || !verbs) return [slots];
  const endingIn = (...ending: string[][]) => [...slots.slice(0, -2), verbs, ...ending];
  return [
    slots,
    ...(negations.includes("안")
      ? [endingIn(["지", "질"], ["않다", "안"]), endingIn(["있지", "계시지"], ["않다"])]
      : []),
    ...(negations.includes("못") ? [endingIn(["지", "질"], ["못"]), endingIn(["수"], ["없다"])] : []),
  ];
}
