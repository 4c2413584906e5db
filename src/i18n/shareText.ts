import type { Language } from "../catalog/localized";
import type { Check } from "../triage/check";
import { formatMoment } from "./dates";
import { translators } from "./translate";

/** Leaves out the typed words, the note, the coordinates, and the distances that would give them away. */
export function shareText(check: Check, language: Language): string {
  const t = translators[language];
  const places = check.facilitySnapshot.map(({ name }) => name).join(", ");
  return [
    `${t("common.appName")} · ${formatMoment(check.createdAt, language)}`,
    `${t(check.symptomName)}: ${t(`careLevel.${check.careLevel}.name`)}`,
    ...check.findings.map((finding) => `- ${t(finding)}`),
    places && `${t("result.places")}: ${places}`,
    t("disclaimer.line"),
  ]
    .filter(Boolean)
    .join("\n");
}
