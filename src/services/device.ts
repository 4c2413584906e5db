import AsyncStorage from "@react-native-async-storage/async-storage";
import { appInfo } from "./appInfo";
import { clock } from "./clock";
import { deviceLanguage } from "./deviceLanguage";
import { catchFatalErrors } from "./fatalErrors";
import { fontScale } from "./fontScale";
import { haptics } from "./haptics";
import { keepAwake } from "./keepAwake";
import { lazyMapView } from "./lazyMapView";
import { links } from "./links";
import { location } from "./location";
import { newId } from "./newId";
import { online } from "./online";
import { reader, screenReader } from "./screenReader";
import type { Services } from "./services";
import { share } from "./share";
import { sound } from "./sound";
import { speech } from "./speech";

/** A real phone's services. No adapter calls the phone before its first use, so none can stop the app from starting. */
export const device: Omit<Services, "backend"> = {
  MapView: lazyMapView(() => import("./GoogleMap")),
  links,
  location,
  storage: AsyncStorage,
  share,
  speech,
  sound,
  haptics,
  keepAwake,
  clock,
  online,
  screenReader,
  reader,
  catchFatalErrors,
  fontScale,
  deviceLanguage,
  newId,
  app: appInfo,
};
