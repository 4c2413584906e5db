import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 350;

/** False at first and whenever `since` changes, and true once that much time has passed. */
export function useElapsed(milliseconds: number, since: string | number = 0): boolean {
  const [elapsedSince, setElapsedSince] = useState<typeof since | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setElapsedSince(since), milliseconds);
    return () => {
      clearTimeout(timer);
      setElapsedSince(null);
    };
  }, [milliseconds, since]);
  return elapsedSince === since;
}

/** True while a tap could still be the second half of the double tap that brought `page` up. */
export function useJustArrived(page?: string | number): boolean {
  return !useElapsed(DOUBLE_TAP_MS, page);
}
