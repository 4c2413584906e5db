import { getLocales } from "react-native-localize";
import type { Language } from "../catalog/localized";

export function deviceLanguage(): Language {
  return getLocales()[0]?.languageCode === "ko" ? "ko" : "en";
}
