/** The words the catalog is written in. `compile.ts` turns them into the spec's questions and options. */
import type { GuideId } from "../first-aid/ids";
import type { IconName } from "../ui/icons";
import type { Department } from "./departments";
import type { Language, Localized } from "./localized";
import type { AgeBand, PregnancyStage } from "./patient";
import { MAX_WEIGHT, type Option } from "./schema";

export type Answer = Omit<Option, "nextQuestionId"> & {
  /** Asked straight after this answer, before the set goes on. */
  opens?: Step[];
};

export type Step = {
  id: string;
  text: Localized;
  answers: Answer[];
  listsSigns?: boolean;
  onlyFor?: (AgeBand | PregnancyStage)[];
};

export type QuestionSet = {
  id: string;
  questions: Step[];
  /** The five questions that follow a `needsEr` answer at once. Each answer weighs 10, which makes 60. */
  erBranch?: [Step, Step, Step, Step, Step];
  /** The two questions that close a check holding a `needsDoctor` answer. Each answer weighs 10, which makes 30. */
  doctorBranch?: [Step, Step];
};

export type SymptomEntry = {
  id: string;
  name: Localized;
  synonyms: Record<Language, string[]>;
  departments: Department[];
  pharmacySuitable: boolean;
  firstAidId: GuideId;
  relatedIds: string[];
  seekCareIf: Localized[];
  sensitive?: boolean;
  questionSet: QuestionSet;
};

export type CategoryEntry = { id: string; name: Localized; icon: IconName; symptoms: SymptomEntry[] };
export type Area = { id: string; name: Localized; icon: IconName; categories: CategoryEntry[] };

// Answers

/** An answer that raises nothing. */
export function answer(id: string, ko: string, en: string): Answer {
  return { id, label: { ko, en }, redFlag: false, weight: 0 };
}

/** A mild finding. Together, 10 points send someone to a pharmacy, or to a doctor if no pharmacy can help. */
export function weighs(weight: number, id: string, ko: string, en: string): Answer {
  return { ...answer(id, ko, en), weight, finding: { ko, en } };
}

/** Needs a doctor by itself. The remaining questions are still asked, since one may raise the level. */
export function needsDoctor(id: string, ko: string, en: string, firstAidId?: GuideId): Answer {
  return { ...weighs(MAX_WEIGHT, id, ko, en), needs: "clinicToday", firstAidId };
}

/** Needs an emergency room, by the patient's own transport. */
export function needsEr(id: string, ko: string, en: string, firstAidId?: GuideId): Answer {
  return { ...weighs(MAX_WEIGHT, id, ko, en), needs: "er", firstAidId };
}

/** Needs an ambulance, or an emergency room within the hour. */
export function redFlag(id: string, ko: string, en: string, firstAidId?: GuideId): Answer {
  return { ...weighs(MAX_WEIGHT, id, ko, en), redFlag: true, firstAidId };
}

/** Shows "Yes" and keeps the finding's own words for Result. */
export function yes(finding?: Answer): Answer {
  const plain = answer("yes", "예", "Yes");
  return { ...plain, ...finding, id: plain.id, label: plain.label };
}

/** Shows "Not sure". Pass a finding where not knowing is itself a reason for care. */
export function notSure(finding?: Answer): Answer {
  const plain = answer("unsure", "잘 모르겠어요", "Not sure");
  return { ...plain, ...finding, id: plain.id, label: plain.label };
}

export const no = answer("no", "아니요", "No");

export function opens(opener: Answer, ...steps: Step[]): Answer {
  return { ...opener, opens: steps };
}

// Questions

export function ask(id: string, ko: string, en: string, answers: Answer[]): Step {
  return { id, text: { ko, en }, answers };
}

/** A list of signs, most serious first. "None of these" is added. */
export function anyOf(id: string, ko: string, en: string, signs: Answer[]): Step {
  return { ...ask(id, ko, en, [...signs, answer("none", "해당 없음", "None of these")]), listsSigns: true };
}

/** Asked only about these patients, so it must come after the question that says who the patient is. */
export function onlyFor(patients: (AgeBand | PregnancyStage)[], step: Step): Step {
  return { ...step, onlyFor: patients };
}
