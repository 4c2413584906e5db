import { existsSync } from "node:fs";
import type { ExpoConfig } from "expo/config";
import { z } from "zod";
import { version } from "./package.json";

const APP_ID = "kr.barogil.app";
const BLUE = "#1D4ED8";
const PAGE = "#F3F7FD";

const LOCATION_REASON = {
  en: "Barogil uses your location to find the nearest emergency rooms, clinics, pharmacies and AEDs.",
  ko: "가까운 응급실, 병원, 약국, 자동심장충격기를 찾기 위해 위치를 사용해요.",
};

const key = z.string("Not set").min(1, { error: "Not set", abort: true });
const file = key.refine(existsSync, "No such file");

/** Without these the build would succeed and the app would crash on a phone. */
const settingsSchema = z.object({
  GOOGLE_MAPS_ANDROID_KEY: key,
  GOOGLE_MAPS_IOS_KEY: key,
  GOOGLE_SERVICES_JSON: file,
  GOOGLE_SERVICES_PLIST: file,
  EAS_PROJECT_ID: z.string().optional(),
});

function readSettings() {
  const { data, error } = settingsSchema.safeParse(process.env);
  if (error) throw new Error(`A phone build needs its settings (see docs/release.md):\n${z.prettifyError(error)}`);
  return data;
}

export default function appConfig(): ExpoConfig {
  const settings = readSettings();
  return {
    name: "Barogil",
    slug: "barogil",
    version,
    platforms: ["ios", "android"],
    icon: "./assets/icon.png",
    locales: { en: localized("Barogil", LOCATION_REASON.en), ko: localized("바로길", LOCATION_REASON.ko) },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      userInterfaceStyle: "light",
      googleServicesFile: settings.GOOGLE_SERVICES_PLIST,
      config: { usesNonExemptEncryption: false },
      entitlements: { "com.apple.developer.devicecheck.appattest-environment": "production" },
      // History stays on the phone, so it is kept out of both platforms' cloud backups.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true, CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      googleServicesFile: settings.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundColor: BLUE,
      },
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      // Google Maps comes through CocoaPods, which Firebase can share only as static frameworks.
      ["@react-native-firebase/app", { ios: { disableSPM: true } }],
      "@react-native-firebase/app-check",
      ["expo-build-properties", { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBAppCheck"] } }],
      [
        "react-native-maps",
        {
          androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_KEY,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission: LOCATION_REASON.en,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
      ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 200, backgroundColor: PAGE }],
    ],
    extra: { eas: { projectId: settings.EAS_PROJECT_ID || undefined } },
  };
}

function localized(name: string, locationReason: string) {
  return {
    ios: { CFBundleDisplayName: name, NSLocationWhenInUseUsageDescription: locationReason },
    android: { app_name: name },
  };
}
