import { createContext, useContext } from "react";
import type { Language } from "../catalog/localized";
import { translators, type Translate } from "./translate";

export const LanguageContext = createContext<Language>("en");

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useT(): Translate {
  return translators[useLanguage()];
}
