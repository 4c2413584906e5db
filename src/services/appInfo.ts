import Constants from "expo-constants";
import { Platform } from "react-native";
import type { Services } from "./services";

const config = Constants.expoConfig;

export const appInfo: Services["app"] = {
  version: config?.version ?? "",
  bundleId: (Platform.OS === "ios" ? config?.ios?.bundleIdentifier : config?.android?.package) ?? "",
};
