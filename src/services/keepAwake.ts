import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { bestEffort } from "./bestEffort";
import { newId } from "./newId";

export function keepAwake(): () => void {
  // A tag of its own, so that closing one guide does not dim another beneath it.
  const tag = newId();
  bestEffort(activateKeepAwakeAsync(tag));
  return () => bestEffort(deactivateKeepAwake(tag));
}
