import type { Language } from "../../src/catalog/localized";
import type { Point } from "../../src/facilities/facility";

/** The state of the pretend phone, set by the dev panel and by tests. */
export type Controls = {
  /** The `claims…` states are a phone whose report is the opposite of the truth. */
  network: "online" | "offline" | "claimsOnline" | "claimsOffline" | "loginPage";
  /** `allowed` and `denied` are the answer given once the app asks. */
  location: "allowed" | "approximate" | "denied" | "off" | "hanging";
  position: Point;
  /** An ISO time that the clock runs on from, or null for the real time. */
  clock: string | null;
  /** `none` is a tablet, and `failing` a phone that rejects the `tel:` link. */
  dialer: "working" | "none" | "failing";
  storage: "working" | "full" | "unreadable" | "hanging";
  fontScale: number;
  screenReader: boolean;
  /** The phone's language, or null for the browser's. */
  language: Language | null;
};

export const GANGNAM_STATION: Point = { lat: 37.4979, lng: 127.0276 };

export const DEFAULT_CONTROLS: Controls = {
  network: "online",
  location: "allowed",
  position: GANGNAM_STATION,
  clock: null,
  dialer: "working",
  storage: "working",
  fontScale: 1,
  screenReader: false,
  language: null,
};

/** Something the app handed to the phone. A call is an `opened` `tel:` link. */
export type Handoff = { kind: "opened" | "shared" | "spoken" | "prompted" | "keptAwake"; text: string };

declare global {
  interface Window {
    /** How a test reaches the pretend phone. */
    phone: { set: (changes: Partial<Controls>) => void; handoffs: Handoff[] };
  }
}

/** The bare app's address. It carries the emulator's port and the controls, so one build serves every run. */
export function appAddress(appUrl: string, functionsUrl: string, controls: Partial<Controls> = {}): string {
  const query = new URLSearchParams({ emulator: new URL(functionsUrl).port, controls: JSON.stringify(controls) });
  return new URL(`?${query}`, appUrl).href;
}
