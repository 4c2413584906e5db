import { useEffect, useState } from "react";
import { bestEffort } from "../services/bestEffort";
import type { LocationPermission } from "../services/services";
import { useServices } from "./useServices";

/** Read again whenever the screen comes into view, also on returning from the system's settings. */
export function useLocationPermission(inView: boolean) {
  const { location, links, clock } = useServices();
  const [permission, setPermission] = useState<LocationPermission>();

  useEffect(() => {
    if (!inView) return;
    const read = () => void location.permission().then(setPermission, () => setPermission(undefined));
    read();
    return clock.subscribe(read);
  }, [inView, location, clock]);

  /** The system asks only once. After that, the choice is changed in its settings. */
  function changePermission() {
    const changing =
      permission === "undetermined" ? location.requestPermission().then(setPermission) : links.openSettings();
    bestEffort(changing);
  }

  return { permission, changePermission };
}
