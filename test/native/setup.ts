import { jest } from "@jest/globals";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-localize", () => ({ getLocales: jest.fn(() => [{ languageCode: "en" }]) }));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

jest.mock("react-native-maps", () => {
  const { View } = jest.requireActual("react-native");
  class MapView extends View {}
  MapView.prototype.animateToRegion = jest.fn();
  return { __esModule: true, default: MapView, Marker: View, PROVIDER_GOOGLE: "google" };
});
jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
