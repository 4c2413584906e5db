import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

export type Call = { url: URL; headers: IncomingHttpHeaders; body: string };
/** `delayMs` counts from the call's arrival, so the time taken to build the reply is part of it. */
export type Reply = { status: number; type: string; body: string; delayMs?: number };

const LOOPBACK = "127.0.0.1";

/** The dev panel calls `/control` from the app's own origin. */
const CORS = { "access-control-allow-origin": "*", "access-control-allow-headers": "content-type" };

export function json(value: unknown, status = 200): Reply {
  return { status, type: "application/json", body: JSON.stringify(value) };
}

export function plain(body: string, status: number): Reply {
  return { status, type: "text/plain", body };
}

type Behaviour = {
  answer: (call: Call) => Reply;
  /** Takes the JSON posted to `/control`, and throws if it makes no sense. */
  control: (settings: unknown) => void;
};

/** Serves on loopback only. Port 0 takes any free one. */
export async function startStandIn(port: number, { answer, control }: Behaviour) {
  async function replyTo(request: IncomingMessage): Promise<Reply> {
    const url = new URL(request.url ?? "/", `http://${LOOPBACK}`);
    const body = await text(request);
    if (url.pathname !== "/control") return answer({ url, headers: request.headers, body });
    if (request.method === "POST") control(JSON.parse(body));
    return json({});
  }

  const server = createServer(async (request, response) => {
    const arrivedAt = Date.now();
    const reply = await replyTo(request).catch((error: unknown) => plain(String(error), 400));
    if (reply.delayMs) await sleep(Math.max(0, arrivedAt + reply.delayMs - Date.now()), undefined, { ref: false });
    response.writeHead(reply.status, { ...CORS, "content-type": `${reply.type}; charset=utf-8` }).end(reply.body);
  });
  await once(server.listen(port, LOOPBACK), "listening");

  return {
    origin: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), "close");
      server.closeAllConnections();
      await closed;
    },
  };
}
