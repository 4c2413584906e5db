import { memoize } from "es-toolkit/function";
import type { IconName } from "../ui/icons";
import { AREAS } from "./areas";
import { compile } from "./compile";
import type { Localized } from "./localized";
import { symptomSchema, type Question, type Symptom } from "./schema";

export type Category = { id: string; name: Localized; icon: IconName; bodyArea: string; order: number };

const entries = AREAS.flatMap((area) =>
  area.categories.flatMap((category) =>
    category.symptoms.map((entry) => ({ ...entry, bodyArea: area.id, categoryId: category.id })),
  ),
);

export const CATEGORIES: Category[] = AREAS.flatMap((area) =>
  area.categories.map(({ id, name, icon }, order) => ({ id, name, icon, bodyArea: area.id, order })),
);

export const SYMPTOMS: Symptom[] = entries.map((entry) =>
  symptomSchema.parse({
    ...entry,
    synonyms: [...entry.synonyms.ko, ...entry.synonyms.en],
    questionSetId: entry.questionSet.id,
  }),
);

export const QUESTION_SETS = [...new Set(entries.map(({ questionSet }) => questionSet))];

const symptomsById = new Map(SYMPTOMS.map((symptom) => [symptom.id, symptom]));

/** Undefined for an id that has left the catalog, or that a model made up. */
export function findSymptom(id: string): Symptom | undefined {
  return symptomsById.get(id);
}

export function findCategory(id: string): Category | undefined {
  return CATEGORIES.find((category) => category.id === id);
}

/** A set's questions in order. Each set is laid out on first use, to keep that work out of start-up. */
export const questionsOf = memoize((setId: string): Question[] => {
  const set = QUESTION_SETS.find(({ id }) => id === setId);
  return set ? compile(set) : [];
});
