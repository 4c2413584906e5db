import { startBackend } from "../stack/backend";
import { runInTerminal } from "../stack/process";
import { chosenServices } from "../stack/settings";
import { untilStopped } from "../stack/stopped";

async function main() {
  const services = chosenServices();
  console.log("Starting the Functions emulator, open to your local network so that a phone can reach it…");
  if (!services.realProvider) console.log("Facilities come from the stand-in provider and are not live.");
  const backend = await startBackend({ ...services, host: "0.0.0.0" });
  const metro = runInTerminal(["expo", "start", "--dev-client", "--scheme", "exp+barogil", ...process.argv.slice(2)], {
    cwd: __dirname,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EMULATOR_PORT: new URL(backend.functionsUrl).port },
  });

  await Promise.race([metro, untilStopped()]);
  await backend.close();
  process.exit();
}

void main();
