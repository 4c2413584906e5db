import type { ComponentType } from "react";
import type { Language } from "../catalog/localized";
import type { FacilitiesRequest } from "../contracts/facilitiesNear";
import type { SuggestRequest } from "../contracts/suggestSymptoms";
import type { Point } from "../facilities/facility";
import type { Reader } from "../ui/screenReader";
import type { MapViewProps } from "./mapView";

/** A value that changes outside the app, in the shape `useSyncExternalStore` reads. */
export type Signal<Value> = {
  get: () => Value;
  subscribe: (onChange: () => void) => () => void;
};

/** The two callables. Their replies are unchecked and they may never settle: callers validate and set deadlines. */
export type Backend = {
  facilitiesNear: (request: FacilitiesRequest) => Promise<unknown>;
  suggestSymptoms: (request: SuggestRequest) => Promise<unknown>;
};

export type LocationPermission = "granted" | "denied" | "undetermined";
export type Fix = Point & { accuracyM: number | null };

export type LocationService = {
  /** Never prompts. */
  permission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** A recent fix. Rejects when location is off, and can hang: callers set a deadline. */
  locate: () => Promise<Fix>;
};

export type Links = {
  /** Rejects when no app takes the link. */
  open: (url: string) => Promise<unknown>;
  openSettings: () => Promise<void>;
  /** False on a tablet, which may accept a `tel:` link and still place no call. */
  hasDialer: () => boolean;
};

/** The part of AsyncStorage the app uses. */
export type Storage = {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
};

/** Everything a browser or a test cannot do for real. The entry point chooses each member. */
export type Services = {
  backend: Backend;
  MapView: ComponentType<MapViewProps>;
  links: Links;
  location: LocationService;
  storage: Storage;
  share: (text: string) => Promise<unknown>;
  speech: { say: (text: string, language: Language) => void; stop: () => void };
  /** The CPR click, heard even when the phone is on silent. */
  sound: { prepare: () => Promise<void>; click: () => void };
  haptics: { alarm: () => void; beat: () => void };
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
  /** `subscribe` fires as each minute starts and when the app returns to the front. */
  clock: { now: () => Date; subscribe: (onTick: () => void) => () => void };
  /** A hint only: it can be wrong in both directions. */
  online: Signal<boolean>;
  screenReader: Signal<boolean>;
  reader: Reader;
  /** Hands over errors that would close the app, until the returned function is called. */
  catchFatalErrors: (onFatal: (error: unknown) => void) => () => void;
  fontScale: Signal<number>;
  deviceLanguage: () => Language;
  newId: () => string;
  app: { version: string; bundleId: string };
};
