/** The Firebase tools keep a project whose id starts with "demo-" off the network. */
export const DEMO_PROJECT = { projectId: "demo-barogil", appId: "demo-app", apiKey: "demo-key" };

const encode = (part: object) => btoa(JSON.stringify(part)).replaceAll("=", "");

/** The emulator checks no signature. Each token differs, because the functions count calls by token. */
export function unsignedAppCheckToken(): string {
  return `${encode({ alg: "none" })}.${encode({ sub: DEMO_PROJECT.appId, jti: Math.random() })}.`;
}
