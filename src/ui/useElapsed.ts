import { useEffect, useState } from "react";

/** False at first and whenever `since` changes, and true once that much time has passed. */
export function useElapsed(milliseconds: number, since: string | number | boolean = 0): boolean {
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
