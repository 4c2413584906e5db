import type { Word } from "../../crisis/engine/dictionary";
import { bySound, isHangul } from "../../crisis/engine/korean";
import { AFTER_A_NOUN, JOINING_SYLLABLES, PARTICLES } from "../vocabulary/grammar";
import type { Passage, PlacedUnit } from "./passage";

/** More syllables than this in a row are several words typed without spaces. */
const LONGEST_WORD = 6;

/** The "인데" of "학생인데" only sounds like "인대". */
const onlySoundsLike = ({ listed, start }: Word, units: PlacedUnit[]) =>
  [...listed].some((syllable, at) => {
    const unit = units[start + at];
    return unit?.text === bySound(syllable) && unit.spelling !== syllable;
  });

/** The 돌 of "몸을 돌릴 때" belongs to 돌리다, so the text does not say "몸 돌다". */
export const startsALongerWord = ({ listed, start, end }: Word, rivals: Word[]) =>
  listed.length > 1 && end - start === 1 && rivals.some((rival) => rival.end > end);

/** Tells a Korean word from an accident of spelling, such as the 배 of 택배 or the 이명 of "이 명치". */
export function isRealWord({ units, words }: Passage, wordsAt: Word[][], word: Word, followsMention: boolean): boolean {
  const { listed, start, end } = word;
  const [before, first, next] = [units[start - 1], units[start], units[end]];
  if (!first || !isHangul(listed)) return true;

  const endsWell = !next || next.startsWord || AFTER_A_NOUN.includes(next.spelling) || !!wordsAt[end]?.length;
  if (listed.length === 1 && !(first.spelling === listed && endsWell)) return false;
  // The 가시 of "허벅지가시퍼렇게" and the 손주 of "손 주변" would each cut into the word that follows.
  const cutsIntoNext = !!wordsAt[start + 1]?.some((other) => other.end > end);
  const crossesASpace = first.word !== units[end - 1]?.word;
  if (crossesASpace) return first.startsWord && (end - start > 2 || (endsWell && !cutsIntoNext));
  if (first.startsWord) return true;

  const mayBeAParticle = PARTICLES.includes(first.spelling);
  if (end - start > 1) return !(mayBeAParticle && followsMention && cutsIntoNext) && !onlySoundsLike(word, units);
  const isUnspaced = (words[first.word]?.text.length ?? 0) > LONGEST_WORD;
  return !mayBeAParticle && (isUnspaced || followsMention || JOINING_SYLLABLES.includes(before?.spelling ?? ""));
}
