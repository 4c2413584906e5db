import { useEffect, useState } from "react";
import { useServices } from "./useServices";

/** The time, updated each minute and when the app returns to the front. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.subscribe(() => setNow(clock.now())), [clock]);
  return now;
}
