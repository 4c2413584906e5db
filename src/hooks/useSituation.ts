import { useMemo } from "react";
import { situationOfCheck, situationOfText, type EmergencyCause, type Situation } from "../emergency/situation";
import { useCheck } from "./useCheck";

export function useSituation(cause: EmergencyCause | undefined): Situation | undefined {
  const check = useCheck(cause?.checkId);
  return useMemo(
    () => (cause?.crisis ? situationOfText(cause.crisis, cause.text) : check && situationOfCheck(check)),
    [cause, check],
  );
}
