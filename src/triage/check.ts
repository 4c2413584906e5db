import { z } from "zod";
import { DEPARTMENTS, type Department } from "../catalog/departments";
import { localizedSchema } from "../catalog/localized";
import { isChild, patientSchema } from "../catalog/patient";
import { FACILITY_TYPES } from "../facilities/facility";
import { CARE_LEVELS } from "./careLevel";

export const MAX_NOTE_LENGTH = 300;

export const checkSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  inputMode: z.enum(["ai", "steps"]),
  inputText: z.string().nullable(),
  symptomId: z.string(),
  answers: z.array(z.object({ questionId: z.string(), optionId: z.string() })),
  score: z.int(),
  careLevel: z.enum(CARE_LEVELS),
  facilitySnapshot: z.array(
    z.object({ facilityId: z.string(), name: z.string(), type: z.enum(FACILITY_TYPES), distanceM: z.number() }),
  ),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  note: z.string().nullable(),
  patient: patientSchema,
  /** Only this version of the app is sure to hold the questions as they were asked. */
  appVersion: z.string(),

  // Copied from the catalog, so that the check still reads the same after the catalog changes.
  symptomName: localizedSchema,
  /** What raised the level, most serious first. */
  findings: z.array(localizedSchema),
  departments: z.array(z.enum(DEPARTMENTS)),
  firstAidId: z.string(),

  /** Listed under a neutral title, in case someone else sees the phone. */
  sensitive: z.boolean(),
  selfHarm: z.boolean(),
});
export type Check = z.infer<typeof checkSchema>;

/** Departments whose work a children's doctor does for anyone under 18. */
const ADULT_MEDICINE: Department[] = ["internalMedicine", "familyMedicine", "neurology"];

export function departmentToAskFor({ departments: [first = "familyMedicine"], patient }: Check): Department {
  return isChild(patient) && ADULT_MEDICINE.includes(first) ? "paediatrics" : first;
}
