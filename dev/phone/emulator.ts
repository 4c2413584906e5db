import Constants from "expo-constants";
import { emulatorBackend } from "../emulatorBackend";

// The emulator runs on the computer that served this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

export const backend = emulatorBackend(hostname, Number(Constants.expoConfig?.extra?.emulatorPort));
