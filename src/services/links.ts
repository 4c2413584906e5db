import { deviceType, DeviceType } from "expo-device";
import { openSettings, openURL } from "expo-linking";
import type { Links } from "./services";

export const links: Links = {
  // Never asks `canOpenURL` first: it can say no on a working Android phone.
  open: async (url) => openURL(url),
  openSettings: async () => openSettings(),
  hasDialer: () => deviceType !== DeviceType.TABLET && deviceType !== DeviceType.DESKTOP,
};
