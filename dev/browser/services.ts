import { appInfo } from "../../src/services/appInfo";
import { deviceLanguage } from "../../src/services/deviceLanguage";
import { haptics } from "../../src/services/haptics";
import { lazyMapView } from "../../src/services/lazyMapView";
import { newId } from "../../src/services/newId";
import type { Services } from "../../src/services/services";
import { sound } from "../../src/services/sound";
import { clock } from "./clock";
import { links } from "./links";
import { location } from "./location";
import { backend, online } from "./network";
import { controlled, controls, handOff } from "./phone";
import { storage } from "./storage";

export const browserServices: Services = {
  backend,
  MapView: lazyMapView(() => import("./LeafletMap")),
  links,
  location,
  storage,
  share: async (text) => handOff("shared", text),
  speech: { say: (text) => handOff("spoken", text), stop: () => {} },
  sound,
  haptics,
  keepAwake() {
    handOff("keptAwake", "on");
    return () => handOff("keptAwake", "off");
  },
  clock,
  online,
  screenReader: controlled(({ screenReader }) => screenReader),
  reader: {
    focus(view) {
      if (!(view instanceof HTMLElement)) return;
      view.tabIndex = 0;
      view.focus();
    },
    announce: (text) => handOff("spoken", text),
  },
  catchFatalErrors(onFatal) {
    const report = ({ error }: ErrorEvent) => error && onFatal(error);
    window.addEventListener("error", report);
    return () => window.removeEventListener("error", report);
  },
  fontScale: controlled(({ fontScale }) => fontScale),
  deviceLanguage: () => controls().language ?? deviceLanguage(),
  newId,
  app: appInfo,
};
