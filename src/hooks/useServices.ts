import { createContext, useContext, useSyncExternalStore } from "react";
import type { Services, Signal } from "../services/services";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices needs the provider that createApp sets up");
  return services;
}

export function useSignal<Value>(signal: Signal<Value>): Value {
  return useSyncExternalStore(signal.subscribe, signal.get);
}
