import { lazyBackend } from "../../src/services/lazyBackend";
import type { Backend } from "../../src/services/services";
import { controlled, controls, hang } from "./phone";

const emulator = lazyBackend(() => import("./emulator"));

async function overNetwork(call: () => Promise<unknown>): Promise<unknown> {
  switch (controls().network) {
    case "online":
    case "claimsOffline":
      return call();
    case "offline":
      throw new Error("The network is down");
    case "claimsOnline":
      return hang();
    case "loginPage":
      return "<html><body>Sign in to use this Wi-Fi</body></html>";
  }
}

export const backend: Backend = {
  facilitiesNear: (request) => overNetwork(() => emulator.facilitiesNear(request)),
  suggestSymptoms: (request) => overNetwork(() => emulator.suggestSymptoms(request)),
};

export const online = controlled(({ network }) => network !== "offline" && network !== "claimsOffline");
