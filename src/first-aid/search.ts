import { disassemble } from "es-hangul";
import { GUIDES } from ".";
import type { Guide } from "./guide";

const letters = (text: string) => disassemble(text.normalize("NFC").toLowerCase().replace(/\s/g, ""));

export function searchGuides(query: string): Guide[] {
  const typed = letters(query);
  if (!typed) return [];
  return GUIDES.filter(({ title, keywords }) =>
    [title.ko, title.en, ...keywords.ko, ...keywords.en].some((name) => letters(name).includes(typed)),
  );
}
