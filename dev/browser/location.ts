import type { LocationPermission, LocationService } from "../../src/services/services";
import { controls, handOff, hang } from "./phone";

const ASKED = "location asked";
const PRECISE_M = 15;
const APPROXIMATE_M = 2_000;

const answer = (): LocationPermission => (controls().location === "denied" ? "denied" : "granted");

export const location: LocationService = {
  permission: async () => (sessionStorage.getItem(ASKED) ? answer() : "undetermined"),
  async requestPermission() {
    handOff("prompted", "location");
    sessionStorage.setItem(ASKED, "yes");
    return answer();
  },
  async locate() {
    const { location: state, position } = controls();
    if (state === "hanging") return hang();
    if (state === "denied" || state === "off") throw new Error(`Location is ${state}`);
    return { ...position, accuracyM: state === "approximate" ? APPROXIMATE_M : PRECISE_M };
  },
};
