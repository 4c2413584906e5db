import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import type { LocationService } from "./services";

/** A remembered fix this new and this close is as good as a fresh one, and arrives at once. */
const RECENT_FIX = { maxAge: 60_000, requiredAccuracy: 200 };
/** With only approximate location allowed, a phone renews its fix rarely and a fresh one is no closer. */
const RECENT_APPROXIMATE_FIX = { maxAge: 600_000 };

let askedSinceLaunch = false;

export const location: LocationService = {
  async permission() {
    const { status, canAskAgain } = await getForegroundPermissionsAsync();
    // Android reports an expired "Only this time" as denied, though that user expects to be asked again.
    return status === "denied" && canAskAgain && !askedSinceLaunch ? "undetermined" : status;
  },
  async requestPermission() {
    const { status } = await requestForegroundPermissionsAsync();
    askedSinceLaunch = true;
    return status;
  },
  async locate() {
    const { coords } = (await recentFix()) ?? (await freshFix());
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  },
};

async function recentFix() {
  const { android, ios } = await getForegroundPermissionsAsync();
  const isApproximate = android?.accuracy === "coarse" || ios?.accuracy === "reduced";
  return getLastKnownPositionAsync(isApproximate ? RECENT_APPROXIMATE_FIX : RECENT_FIX);
}

/** Wi-Fi and masts answer first indoors, and only satellites answer offline. */
function freshFix() {
  return Promise.any(
    [Accuracy.Balanced, Accuracy.High].map((accuracy) =>
      // With location off, the app offers its area search instead of Android's dialog.
      getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false }),
    ),
  );
}
