import { unsignedAppCheckToken } from "../stack/demoProject";

type CallableReply = { result?: unknown; error?: { status: string; message: string } };

/** Calls a function in the emulator by the callable protocol, with a token of its own unless given one or null. */
export async function callFunction(url: string, data: unknown, token: string | null = unsignedAppCheckToken()) {
  const response = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json", ...(token && { "x-firebase-appcheck": token }) },
    body: JSON.stringify({ data }),
  });
  return (await response.json()) as CallableReply;
}
