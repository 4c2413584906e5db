import AsyncStorage from "@react-native-async-storage/async-storage";
import { delay } from "es-toolkit/promise";
import type { Storage } from "../../src/services/services";
import { controls, onControlsChange } from "./phone";

function nextChange() {
  return new Promise<void>((resolve) => {
    const stop = onControlsChange(() => resolve(stop()));
  });
}

async function unless<Value>(fault: "full" | "unreadable", access: () => Promise<Value>): Promise<Value> {
  while (controls().storage === "hanging") await nextChange();
  if (controls().storage === fault) throw new Error(`Storage is ${fault}`);
  return access();
}

export const storage: Storage = {
  getAllKeys: () => unless("unreadable", () => AsyncStorage.getAllKeys()),
  getItem: (key) => unless("unreadable", () => AsyncStorage.getItem(key)),
  // A phone answers in a later task, which lets taps through between batches.
  multiGet: (keys) => unless("unreadable", () => delay(0).then(() => AsyncStorage.multiGet(keys))),
  setItem: (key, value) => unless("full", () => AsyncStorage.setItem(key, value)),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
