import { selectCheck } from "../store/checks";
import type { Check } from "../triage/check";
import { useAppSelector } from "./useStore";

export function useCheck(checkId: string | undefined): Check | undefined {
  return useAppSelector((state) => (checkId === undefined ? undefined : selectCheck(state, checkId)));
}
