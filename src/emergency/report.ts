import type { Language } from "../catalog/localized";
import type { Patient } from "../catalog/patient";
import type { Translate } from "../i18n/translate";
import type { Fix } from "../services/services";
import { EMERGENCY_NUMBER } from "./numbers";
import type { Situation } from "./situation";

/** About a metre. */
const COORDINATE_DECIMALS = 5;

/** Empty when nothing is known. */
export function describePatient(t: Translate, { age, pregnancy }: Patient): string {
  return [age, pregnancy].flatMap((trait) => (trait ? t(`patient.${trait}`) : [])).join(", ");
}

export function describeFix(t: Translate, { lat, lng, accuracyM }: Fix): string {
  const coordinates = t("tell119.coordinates", {
    lat: lat.toFixed(COORDINATE_DECIMALS),
    lng: lng.toFixed(COORDINATE_DECIMALS),
  });
  return accuracyM === null
    ? coordinates
    : `${coordinates} (${t("tell119.accuracy", { metres: Math.ceil(accuracyM) })})`;
}

export type Report = { situation: Situation | undefined; fix: Fix | undefined; speaks: Language };

/** It ends on an open "Address:" line, where the cursor lands in the messaging app. */
export function messageFor119(t: Translate, { situation, fix, speaks }: Report): string {
  const who = situation && describePatient(t, situation.patient);
  return [
    t("text119.request"),
    speaks === "en" && t("text119.inEnglish"),
    situation && `${t("tell119.what")}: ${situation.facts.map((fact) => t(fact)).join(" / ")}`,
    who && `${t("tell119.who")}: ${who}`,
    fix && `GPS: ${describeFix(t, fix)}`,
    `${t("text119.address")}: `,
  ]
    .filter(Boolean)
    .join("\n");
}

/** iOS reads the body after "&", and Android after "?". */
export function smsUrl(message: string, platform: string): string {
  return `sms:${EMERGENCY_NUMBER}${platform === "ios" ? "&" : "?"}body=${encodeURIComponent(message)}`;
}
