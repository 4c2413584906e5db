import { z } from "zod";
import { GUIDE_IDS } from "../first-aid/ids";
import { DEPARTMENTS } from "./departments";
import { localizedSchema } from "./localized";
import { patientSchema } from "./patient";

export const MAX_WEIGHT = 10;
const MAX_RELATED = 3;

export const symptomSchema = z.object({
  id: z.string(),
  name: localizedSchema,
  synonyms: z.array(z.string().min(1)).min(2),
  bodyArea: z.string(),
  categoryId: z.string(),
  questionSetId: z.string(),
  firstAidId: z.enum(GUIDE_IDS),
  relatedIds: z.array(z.string()).max(MAX_RELATED),
  /** The first is the one to ask for. */
  departments: z.array(z.enum(DEPARTMENTS)).min(1),
  pharmacySuitable: z.boolean(),
  seekCareIf: z.array(localizedSchema).min(2),
  /** Saved under a neutral title and without the typed words, in case someone else sees the phone. */
  sensitive: z.boolean().default(false),
});
export type Symptom = z.infer<typeof symptomSchema>;

const optionSchema = z.object({
  id: z.string(),
  label: localizedSchema,
  redFlag: z.boolean(),
  weight: z.int().min(0).max(MAX_WEIGHT),
  nextQuestionId: z.string().nullable(),
  /** What Result gives as a reason. A reassuring answer has none, even where it carries weight. */
  finding: localizedSchema.optional(),
  /** The least this finding needs by itself. Tests hold every path to it; scoring never reads it. */
  needs: z.enum(["er", "clinicToday"]).optional(),
  /** First aid for this finding, where the symptom's own would be wrong. */
  firstAidId: z.enum(GUIDE_IDS).optional(),
  patient: patientSchema.optional(),
});
export type Option = z.infer<typeof optionSchema>;

export const questionSchema = z.object({
  id: z.string(),
  setId: z.string(),
  /** Shared by the copies of a question that lead to different places. */
  key: z.string(),
  order: z.int(),
  text: localizedSchema,
  /** A list of signs, most serious first, of which the first that applies is to be picked. */
  listsSigns: z.boolean(),
  options: z.array(optionSchema).min(2),
});
export type Question = z.infer<typeof questionSchema>;
