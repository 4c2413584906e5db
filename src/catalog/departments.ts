import type { Localized } from "./localized";

export const DEPARTMENTS = [
  "internalMedicine",
  "familyMedicine",
  "paediatrics",
  "neurology",
  "psychiatry",
  "dermatology",
  "surgery",
  "orthopaedics",
  "neurosurgery",
  "plasticSurgery",
  "obstetricsGynaecology",
  "ophthalmology",
  "ent",
  "urology",
  "rehabilitation",
  "dentistry",
  "emergency",
] as const;
export type Department = (typeof DEPARTMENTS)[number];

export const DEPARTMENT_NAMES: Record<Department, Localized> = {
  internalMedicine: { ko: "내과", en: "Internal medicine" },
  familyMedicine: { ko: "가정의학과", en: "Family medicine" },
  paediatrics: { ko: "소아청소년과", en: "Paediatrics" },
  neurology: { ko: "신경과", en: "Neurology" },
  psychiatry: { ko: "정신건강의학과", en: "Mental health" },
  dermatology: { ko: "피부과", en: "Dermatology" },
  surgery: { ko: "외과", en: "General surgery" },
  orthopaedics: { ko: "정형외과", en: "Orthopaedics" },
  neurosurgery: { ko: "신경외과", en: "Neurosurgery" },
  plasticSurgery: { ko: "성형외과", en: "Plastic surgery" },
  obstetricsGynaecology: { ko: "산부인과", en: "Obstetrics and gynaecology" },
  ophthalmology: { ko: "안과", en: "Eye clinic" },
  ent: { ko: "이비인후과", en: "Ear, nose and throat" },
  urology: { ko: "비뇨의학과", en: "Urology" },
  rehabilitation: { ko: "재활의학과", en: "Rehabilitation medicine" },
  dentistry: { ko: "치과", en: "Dentist" },
  emergency: { ko: "응급의학과", en: "Emergency medicine" },
};
