import { SYMPTOMS } from "../../../src/catalog";
import type { Localized } from "../../../src/catalog/localized";
import { inBothLanguages, type TextKey } from "../../../src/i18n/translate";
import type { Coverage } from "./coverage";
import type { Ledger } from "./ledger";
import type { Tap } from "./view";
import { reads } from "./words";

const swipeLabel = (title: TextKey | Localized) =>
  inBothLanguages((t) => t("history.deleteCheck", { title: t(title) }));

/** Tells the ledger if a tap deleted one check or all of them. */
export function noteDeletion({ control: { label }, view }: Tap, ledger: Ledger, coverage: Coverage): void {
  function deleteOne(how: string, isMeant: (name: Localized) => boolean) {
    const symptomIds = SYMPTOMS.filter(({ name }) => isMeant(name)).map(({ id }) => id);
    if (symptomIds.length === 0) return;
    ledger.deleteOneOf(symptomIds);
    coverage.count("Checks", how);
  }

  if (reads(label, "history.deleteCheck")) {
    // Any check can come to be listed under the neutral title.
    const isNeutral = reads(label, swipeLabel("history.neutralTitle"));
    deleteOne("swiped away", (name) => isNeutral || reads(label, swipeLabel(name)));
  } else if (reads(label, "common.delete") && reads(view.dialog, "history.deleteOneTitle")) {
    deleteOne("deleted", (name) => reads(view.title, name));
  } else if (reads(label, "common.delete")) {
    ledger.clear();
    coverage.count("Checks", "all cleared");
  }
}
