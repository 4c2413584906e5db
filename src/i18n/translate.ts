import { I18n } from "i18n-js";
import type { Language, Localized } from "../catalog/localized";
import { en } from "./en";
import { ko } from "./ko";

type KeysOf<Tree> = {
  [Name in keyof Tree & string]: Tree[Name] extends string | { other: string } ? Name : `${Name}.${KeysOf<Tree[Name]>}`;
}[keyof Tree & string];

export type TextKey = KeysOf<typeof en>;

/** Takes a key of the interface's text, or a record that holds its own two languages. */
export type Translate = (text: TextKey | Localized, values?: Record<string, string | number>) => string;

const i18n = new I18n({ en, ko });

function translatorFor(locale: Language): Translate {
  return (text, values) => (typeof text === "string" ? i18n.t(text, { ...values, locale }) : text[locale]);
}

export const translators: Record<Language, Translate> = { ko: translatorFor("ko"), en: translatorFor("en") };

export function inBothLanguages(write: (t: Translate) => string): Localized {
  return { ko: write(translators.ko), en: write(translators.en) };
}
