import { mkdtemp } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { build } from "esbuild";
import { serveOnce } from "../stack/serveOnce";
import type { Setup } from "./setup";

const USUAL_PORT = 8119;

export async function servePanel(setup: Setup) {
  const folder = await mkdtemp(path.join(tmpdir(), "barogil-panel-"));
  await build({
    absWorkingDir: __dirname,
    entryPoints: ["index.html", "main.tsx"],
    loader: { ".html": "copy", ".otf": "file" },
    define: { SETUP: JSON.stringify(setup) },
    bundle: true,
    outdir: folder,
  });
  return serveOnce(folder, USUAL_PORT);
}
