import { useElapsed } from "./useElapsed";

const DOUBLE_TAP_MS = 350;

/** True while a tap could still be the second half of the double tap that brought `page` up. */
export function useJustArrived(page?: string | number | boolean): boolean {
  return !useElapsed(DOUBLE_TAP_MS, page);
}
