import { DEFAULT_CONTROLS, type Controls } from "../../browser/controls";
import type { Dice } from "../../dice";
import type { RunningBackend } from "../../stack/backend";
import type { Phone } from "./phone";

/** With more than this at once, the walk would seldom see anything work. */
const MOST_FAULTS_ON = 4;

const OPEN_SEA = { lat: 36.2, lng: 125.9 };
const MOUNTAINS = { lat: 37.8, lng: 128.5 };
const PARIS = { lat: 48.857, lng: 2.352 };
/** A weekday noon, that night, Seollal, a year with no holiday list, and a clock reset by a flat battery. */
const TIMES = ["2027-01-08T03:00Z", "2027-01-08T17:00Z", "2027-02-07T01:00Z", "2040-06-01T09:00Z", "2001-01-01T00:00Z"];

type Switch = { name: string; on: (dice: Dice) => Promise<string>; off: () => unknown };

function switchOf<Value>(name: string, set: (value: Value) => unknown, usual: Value, faults: Value[]): Switch {
  async function on(dice: Dice) {
    const fault = dice.pick(faults);
    await set(fault);
    return JSON.stringify(fault);
  }
  return { name, on, off: () => set(usual) };
}

/** Returns a function that turns one fault on, or the oldest off, and says which. */
export function createSwitchboard(phone: Phone, { model, provider }: RunningBackend) {
  const control = <Name extends keyof Controls>(name: Name, ...faults: Controls[Name][]) =>
    switchOf(name, (value) => phone.set({ [name]: value }), DEFAULT_CONTROLS[name], faults);

  const likeliest = [
    control("network", "offline", "claimsOnline", "claimsOffline", "loginPage"),
    control("storage", "full", "unreadable", "hanging"),
    control("location", "approximate", "denied", "off", "hanging"),
  ];
  const switches = [
    ...likeliest,
    ...likeliest,
    control("position", OPEN_SEA, MOUNTAINS, PARIS),
    control("dialer", "none", "failing"),
    control("clock", ...TIMES),
    control("language", "ko"),
    control("fontScale", 0.85, 1.3, 2),
    control("screenReader", true),
    switchOf("model", (mode) => model.control({ mode }), "ok", [
      "failing",
      "slow",
      "refusing",
      "malformed",
      "rateLimited",
    ]),
    switchOf("provider", (mode) => provider.control({ mode }), "ok", ["failing", "slow", "empty", "partial"]),
  ];
  const turnedOn = new Set<Switch>();

  return async function flip(dice: Dice): Promise<{ name: string; setting: string }> {
    const [oldest] = turnedOn;
    if (oldest && dice.chance(turnedOn.size / MOST_FAULTS_ON)) {
      turnedOn.delete(oldest);
      await oldest.off();
      return { name: oldest.name, setting: "as usual" };
    }
    const chosen = dice.pick(switches);
    turnedOn.add(chosen);
    return { name: chosen.name, setting: await chosen.on(dice) };
  };
}
