import type { Localized } from "../catalog/localized";

/** The provider names its procedures in Korean only. */
const ENGLISH_NAMES: Record<string, string> = {
  Y0010: "Heart attack treatment",
  Y0020: "Stroke clot treatment",
  Y0031: "Brain bleed surgery",
  Y0032: "Brain bleed surgery",
  Y0041: "Aortic emergencies (chest)",
  Y0042: "Aortic emergencies (abdomen)",
  Y0051: "Gallbladder emergencies",
  Y0052: "Bile duct emergencies",
  Y0060: "Emergency abdominal surgery",
  Y0070: "Infant bowel obstruction",
  Y0081: "Adult endoscopy",
  Y0082: "Paediatric endoscopy",
  Y0091: "Adult bronchoscopy",
  Y0092: "Paediatric bronchoscopy",
  Y0100: "Low birth weight care",
  Y0111: "Childbirth",
  Y0112: "Obstetric surgery",
  Y0113: "Gynaecological surgery",
  Y0120: "Severe burns",
  Y0131: "Reattaching fingers and toes",
  Y0132: "Reattaching limbs",
  Y0141: "Emergency dialysis",
  Y0142: "Continuous dialysis",
  Y0150: "Psychiatric admission",
  Y0160: "Emergency eye surgery",
  Y0171: "Adult vascular intervention",
  Y0172: "Paediatric vascular intervention",
};

export function procedureName({ code, name }: { code: string; name: string }): Localized {
  return { ko: name, en: ENGLISH_NAMES[code] ?? name };
}
