import { SYMPTOMS } from "../../../src/catalog";
import type { Dice } from "../../dice";
import { reads } from "./words";

const AREAS = ["Gangnam", "강남", "해운대구", "jung-gu", "울릉"];
const CRISES = ["he is not breathing", "의식이 없어요", "피가 안 멈춰요", "baby is choking", "I want to kill myself"];
const ODDITIES = [
  " ",
  "열",
  "ㅁㄴㅇㄹ",
  "🤒🤕",
  "<b>%{name}</b> $& \\",
  "(((*+?[",
  "__proto__",
  "constructor",
  "\u202Eache\u200B",
];
const HUGE_LENGTH = 20_000;

/** Something a person might type or paste into the field with this label. */
export function textFor(label: string, dice: Dice): { kind: string; text: string } {
  const clean = dice.pick(reads(label, "region.field") ? AREAS : dice.pick(SYMPTOMS).synonyms);
  const texts = {
    clean,
    messy: `  “${clean.toUpperCase().normalize("NFD").replaceAll(" ", "   ")}”…ㅠㅠ!! `,
    crisis: dice.pick(CRISES),
    odd: dice.pick(ODDITIES),
    huge: "".padEnd(HUGE_LENGTH, `${clean} `),
  };
  const kind = dice.pick(["clean", "clean", "clean", "messy", "messy", "crisis", "odd", "huge"] as const);
  return { kind, text: texts[kind] };
}
