import { disassembleCompleteCharacter } from "es-hangul";
import { groupBy } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import { isHangul } from "../engine/korean";
import { entriesOf, type Concept } from "../engine/patterns";
import type { Message } from "../engine/reader";
import { isMark, type Unit } from "../engine/units";

/** Enough letters to tell a word by, whatever its ending. */
const STEM_LENGTH = 4;
const OTHER_CHOICES_AND_SPACES = /\/\S+| /g;

/** Punctuation and spacing are left out, since frightened people leave them out. */
export const isSpoken = ({ text }: Unit) => !isMark(text);

/** A last consonant often carries only the grammar: 쓰러지, 쓰러진, 쓰러질, 쓰러짐. */
const halvesOf = memoize((syllable: string) => {
  const letters = disassembleCompleteCharacter(syllable);
  return letters ? [letters.choseong + letters.jungseong, `-${letters.jongseong}`] : [];
});

/** Runs of three letters, most of which outlive a typo. */
function piecesOf(word: string): string[] {
  if (word.length < STEM_LENGTH) return [];
  const marked = `<${word}>`;
  return [`${word.slice(0, STEM_LENGTH)}-`, ...Array.from(word, (_, at) => `-${marked.slice(at, at + 3)}`)];
}

/** A list of the vocabulary goes by its first entries, so a word added further down needs no new training. */
export const nameOf = memoize(({ ko, en }: Concept) =>
  `=${entriesOf({ ko })[0] ?? ""}${entriesOf({ en })[0] ?? ""}`.replace(OTHER_CHOICES_AND_SPACES, ""),
);

/** For each syllable or word: itself, its parts, its pair with the one before, and the vocabulary's phrases that it ends. */
export function featuresOf({ units, mentions }: Message): string[][] {
  const conceptsEndingAt = groupBy(
    [...mentions].flatMap(([concept, spans]) => spans.map(({ end }) => ({ end, name: nameOf(concept) }))),
    ({ end }) => end - 1,
  );
  const spoken = units.map((unit, at) => ({ unit, at })).filter(({ unit }) => isSpoken(unit));
  return spoken.map(({ unit: { text }, at }, index) => {
    const before = spoken[index - 1]?.unit.text;
    const features = isHangul(text) ? [text, ...halvesOf(text)] : [text, ...piecesOf(text)];
    if (before) features.push(isHangul(text) ? before + text : `${before}_${text}`);
    for (const { name } of conceptsEndingAt[at] ?? []) if (!features.includes(name)) features.push(name);
    return features;
  });
}
