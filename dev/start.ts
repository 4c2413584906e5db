import { servePanel } from "./panel/serve";
import { startBackend } from "./stack/backend";
import { chosenServices } from "./stack/settings";
import { untilStopped } from "./stack/stopped";
import { startMetro } from "./stack/webApp";

async function main() {
  const services = chosenServices();
  console.log("Starting the Functions emulator, the stand-in servers and Metro…");
  const [backend, metro] = await Promise.all([startBackend(services), startMetro()]);
  const panel = await servePanel({
    appUrl: metro.url,
    functionsUrl: backend.functionsUrl,
    modelControlUrl: services.realModel ? null : new URL("/control", backend.model.url).href,
    facilities: services.realProvider ? "live" : services.dataDir ? "recorded" : "samples",
  });
  console.log(`\n  Barogil is at ${panel.url}\n\nCtrl-C stops everything.`);
  metro.output.pipe(process.stdout);

  await untilStopped();
  await Promise.all([panel.close(), metro.close(), backend.close()]);
}

void main();
