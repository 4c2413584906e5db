import type { Links } from "../../src/services/services";
import { controls, handOff } from "./phone";

export const links: Links = {
  async open(url) {
    if (url.startsWith("tel:") && controls().dialer === "failing") throw new Error("No app takes this link");
    handOff("opened", url);
  },
  openSettings: async () => handOff("opened", "app-settings:"),
  hasDialer: () => controls().dialer !== "none",
};
