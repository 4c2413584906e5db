import { useEffect } from "react";
import { SYMPTOMS } from "../catalog";
import { AREAS } from "../catalog/areas";
import { detectCrisis } from "../search/crisis";
import { INDEXING_STEPS } from "../search/symptomSearch";

/** Left free before each step, so that a tap never waits for more than one. */
const GAP_MS = 100;

/** Gets the catalog and the search ready while Home is being read. A module runs when it is first used. */
export function useWarmUp(): void {
  useEffect(() => {
    const steps = [() => AREAS, () => SYMPTOMS, () => detectCrisis(""), ...INDEXING_STEPS];
    let timer = setTimeout(function takeStep() {
      steps.shift()?.();
      if (steps.length > 0) timer = setTimeout(takeStep, GAP_MS);
    }, GAP_MS);
    return () => clearTimeout(timer);
  }, []);
}
