import type { ExpoConfig } from "expo/config";
import { version } from "../package.json";

export default {
  name: "Barogil",
  slug: "barogil",
  version,
  platforms: ["web"],
  android: { package: "kr.barogil.app" },
} satisfies ExpoConfig;
