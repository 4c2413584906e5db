import { connectFunctionsEmulator } from "firebase/functions";
import { attestedFunctions, callables } from "../src/services/callables";
import type { Backend } from "../src/services/services";
import { DEMO_PROJECT, unsignedAppCheckToken } from "./stack/demoProject";

/** The release's own Firebase adapter, pointed at the Functions emulator. */
export function emulatorBackend(host: string, port: number): Backend {
  const token = unsignedAppCheckToken();
  const functions = attestedFunctions(DEMO_PROJECT, async () => token);
  connectFunctionsEmulator(functions, host, port);
  return callables(functions);
}
