import type { Department } from "../../../src/catalog/departments";

/** The provider's `QD` for each department. Dentists are found by their kind instead. */
export const DEPARTMENT_CODES: Record<Exclude<Department, "dentistry">, string> = {
  internalMedicine: "D001",
  paediatrics: "D002",
  neurology: "D003",
  psychiatry: "D004",
  dermatology: "D005",
  surgery: "D006",
  orthopaedics: "D008",
  neurosurgery: "D009",
  plasticSurgery: "D010",
  obstetricsGynaecology: "D011",
  ophthalmology: "D012",
  ent: "D013",
  urology: "D014",
  rehabilitation: "D016",
  familyMedicine: "D022",
  emergency: "D024",
};
