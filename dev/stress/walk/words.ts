import { memoize } from "es-toolkit/function";
import { flattenObject } from "es-toolkit/object";
import { escapeRegExp } from "es-toolkit/string";
import type { Localized } from "../../../src/catalog/localized";
import { en } from "../../../src/i18n/en";
import { ko } from "../../../src/i18n/ko";
import type { TextKey } from "../../../src/i18n/translate";
import type { View } from "./view";

const WORDINGS: Record<string, string>[] = [flattenObject(en), flattenObject(ko)];
const FIXED_WORDS = new Set(WORDINGS.flatMap((wording) => Object.values(wording)));

const patternOf = memoize((key: TextKey) => {
  const forms = WORDINGS.map((wording) =>
    String(wording[key])
      .split(/%\{\w+\}/)
      .map(escapeRegExp)
      .join(".+"),
  );
  return new RegExp(`^(${forms.join("|")})$`);
});

/** Whether a line is that text in either language, whatever fills its blanks. */
export function reads(line: string | null, text: TextKey | Localized): boolean {
  return typeof text === "string" ? patternOf(text).test(line ?? "") : line === text.en || line === text.ko;
}

export function says({ lines }: View, text: TextKey | Localized): boolean {
  return lines.some((line) => [line, ...line.split(" · ")].some((part) => reads(part, text)));
}

/** True of the interface's own words, and false of the name of a symptom, guide or place. */
export const isFixedWording = (line: string) => FIXED_WORDS.has(line);
