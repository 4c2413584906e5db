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

export const location: LocationService = {
  permission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  async locate() {
    const { coords } =
      (await getLastKnownPositionAsync(RECENT_FIX)) ?? (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  },
};
