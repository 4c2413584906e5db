import { mkdir, mkdtemp } from "node:fs/promises";
import path from "node:path";
import getPort from "get-port";
import { EXPO_OFFLINE } from "./expo";
import { inRepository } from "./paths";
import { run, startProcess } from "./process";
import { serveOnce } from "./serveOnce";

/** Serves the browser app from Metro, with hot reload. */
export async function startMetro() {
  const port = await getPort();
  const metro = await startProcess(["expo", "start", "--localhost", "--port", String(port)], {
    cwd: inRepository("dev"),
    env: EXPO_OFFLINE,
    ready: /Waiting on/,
  });
  return { ...metro, url: `http://localhost:${port}` };
}

/** Builds an Expo project for production on the web, and serves it. */
export async function serveExport(project = inRepository("dev")) {
  const exports = path.join(project, ".expo");
  await mkdir(exports, { recursive: true });
  const folder = await mkdtemp(path.join(exports, "export-"));
  await run(["expo", "export", "--platform", "web", "--output-dir", folder], { cwd: project, env: EXPO_OFFLINE });
  return serveOnce(folder);
}
