import { emulatorBackend } from "../emulatorBackend";
import { emulatorPort } from "./phone";

export const backend = emulatorBackend("127.0.0.1", emulatorPort);
