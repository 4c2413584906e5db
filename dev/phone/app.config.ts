import type { ExpoConfig } from "expo/config";
import { version } from "../../package.json";

export default {
  name: "Barogil",
  slug: "barogil",
  version,
  platforms: ["ios", "android"],
  ios: { bundleIdentifier: "kr.barogil.app" },
  android: { package: "kr.barogil.app" },
  extra: { emulatorPort: process.env.EMULATOR_PORT },
} satisfies ExpoConfig;
