import { useSyncExternalStore } from "react";
import type { Signal } from "../services/services";

export function useSignal<Value>(signal: Signal<Value>): Value {
  return useSyncExternalStore(signal.subscribe, signal.get);
}
