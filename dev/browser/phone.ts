import type { Signal } from "../../src/services/services";
import { DEFAULT_CONTROLS, type Controls, type Handoff } from "./controls";

const address = new URL(window.location.href);
const listeners = new Set<() => void>();
let current: Controls = { ...DEFAULT_CONTROLS, ...JSON.parse(address.searchParams.get("controls") ?? "{}") };

export const emulatorPort = Number(address.searchParams.get("emulator"));

export const controls = (): Controls => current;

export function onControlsChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function controlled<Value>(read: (controls: Controls) => Value): Signal<Value> {
  return { get: () => read(current), subscribe: onControlsChange };
}

export function handOff(kind: Handoff["kind"], text: string): void {
  window.phone.handoffs.push({ kind, text });
  window.parent.postMessage({ handoff: { kind, text } }, "*");
}

export const hang = () => new Promise<never>(() => {});

function set(changes: Partial<Controls>) {
  current = { ...current, ...changes };
  // Kept in the address, so that a restart finds the phone as it was.
  address.searchParams.set("controls", JSON.stringify(current));
  window.history.replaceState(window.history.state, "", address);
  listeners.forEach((listener) => listener());
}

window.phone = { set, handoffs: [] };
window.addEventListener("message", ({ source, data }: MessageEvent<{ controls?: Controls }>) => {
  if (source === window.parent && data.controls) set(data.controls);
});
