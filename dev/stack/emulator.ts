import { mkdir, mkdtemp, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import getPort from "get-port";
import { dependencies } from "../../functions/package.json";
import { FUNCTIONS_REGION } from "../../src/contracts/region";
import { DEMO_PROJECT } from "./demoProject";
import { inRepository } from "./paths";
import { run, startProcess } from "./process";

type Settings = Record<string, string>;
type Options = { host: string; params: Settings; secrets: Settings };

const OFF_THE_NETWORK = {
  CI: "true",
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  npm_config_offline: "true",
};

/** Builds the real functions and runs them in the Functions emulator, in a folder and on ports of their own. */
export async function startEmulator(options: Options) {
  const folder = await mkdtemp(path.join(tmpdir(), "barogil-"));
  const port = await layOutProject(folder, options);
  const emulator = await startProcess(
    ["firebase", "emulators:start", "--only", "functions", "--project", DEMO_PROJECT.projectId],
    {
      cwd: folder,
      // Emulators find each other through a file in the temporary folder. Discovery by file needs no port.
      env: {
        ...OFF_THE_NETWORK,
        TMPDIR: folder,
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
        FUNCTIONS_DISCOVERY_TIMEOUT: "120",
      },
      ready: /All emulators ready/,
      failed: /Failed to load function definition/,
    },
  );
  return {
    /** A callable is at `${functionsUrl}/${name}`. */
    functionsUrl: `http://127.0.0.1:${port}/${DEMO_PROJECT.projectId}/${FUNCTIONS_REGION}`,
    folder,
    logs: emulator.logs,
    async close() {
      await emulator.close();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

async function layOutProject(folder: string, { host, params, secrets }: Options): Promise<number> {
  const write = (file: string, text: string) => writeFile(path.join(folder, file), text);
  const onLoopback = async () => ({ host: "127.0.0.1", port: await getPort() });
  const emulators = {
    functions: { host, port: await getPort() },
    hub: await onLoopback(),
    eventarc: await onLoopback(),
    tasks: await onLoopback(),
    logging: await onLoopback(),
    ui: { enabled: false },
  };
  await mkdir(path.join(folder, "functions"));
  await Promise.all([
    run(["npm", "run", "build", "-w", "functions", "--", `--outfile=${path.join(folder, "functions/index.js")}`]),
    symlink(inRepository("node_modules"), path.join(folder, "node_modules"), "junction"),
    write("firebase.json", JSON.stringify({ functions: { source: "functions", runtime: "nodejs24" }, emulators })),
    write("functions/package.json", JSON.stringify({ main: "index.js", dependencies })),
    write("functions/.env.local", asEnvFile(params)),
    write("functions/.secret.local", asEnvFile(secrets)),
  ]);
  return emulators.functions.port;
}

function asEnvFile(settings: Settings): string {
  return Object.entries(settings)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join("");
}
