import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { EXPO_OFFLINE } from "../../dev/stack/expo";

/** Made-up values for the settings a phone build needs, with their files written into `folder`. */
export function sampleSettings(folder: string) {
  const [android, ios] = [path.join(folder, "google-services.json"), path.join(folder, "GoogleService-Info.plist")];
  writeFileSync(android, "{}");
  writeFileSync(ios, '<plist version="1.0"><dict/></plist>');
  return {
    GOOGLE_MAPS_ANDROID_KEY: "sample-android-key",
    GOOGLE_MAPS_IOS_KEY: "sample-ios-key",
    GOOGLE_SERVICES_JSON: android,
    GOOGLE_SERVICES_PLIST: ios,
  };
}

export function expo(args: string[], cwd: string, settings: Record<string, string>) {
  const env = { ...process.env, ...EXPO_OFFLINE, EXPO_NO_DOTENV: "1", NODE_ENV: "production", ...settings };
  execFileSync("npx", ["--no", "--", "expo", ...args], { cwd, env, stdio: "pipe" });
}
