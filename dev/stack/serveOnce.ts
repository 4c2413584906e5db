import { once } from "node:events";
import { rm } from "node:fs/promises";
import { createServer } from "node:http";
import getPort from "get-port";
import sirv from "sirv";

/** Serves a build made for this run, and deletes it on closing. */
export async function serveOnce(folder: string, preferredPort?: number) {
  const port = await getPort({ port: preferredPort });
  const server = createServer(sirv(folder)).listen(port, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://localhost:${port}`,
    folder,
    async close() {
      server.close().closeAllConnections();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
