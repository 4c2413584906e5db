import { getApp } from "@react-native-firebase/app";
import { getToken, initializeAppCheck, ReactNativeFirebaseAppCheckProvider } from "@react-native-firebase/app-check";
import { attestedFunctions, callables } from "./callables";

// The native app is configured from the Firebase files built into the binary.
const nativeApp = getApp();

const attestation = initializeAppCheck(nativeApp, {
  provider: new ReactNativeFirebaseAppCheckProvider({
    android: { provider: "playIntegrity" },
    apple: { provider: "appAttestWithDeviceCheckFallback" },
  }),
  isTokenAutoRefreshEnabled: true,
});

export const backend = callables(attestedFunctions(nativeApp.options, async () => (await getToken(attestation)).token));
