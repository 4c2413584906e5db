import { format } from "date-fns/format";
import type { Language } from "../catalog/localized";

const PATTERNS: Record<Language, string> = { ko: "yyyy년 M월 d일 HH:mm", en: "d MMM yyyy, HH:mm" };

/** In the phone's own zone, so that it agrees with the phone's clock. */
export function formatMoment(isoTime: string, language: Language): string {
  return format(isoTime, PATTERNS[language]);
}
