import { initializeApp, type FirebaseOptions } from "firebase/app";
import { CustomProvider, initializeAppCheck } from "firebase/app-check";
import { getFunctions, httpsCallable, type Functions } from "firebase/functions";
import pTimeout from "p-timeout";
import { FUNCTIONS_REGION } from "../contracts/region";
import type { Backend } from "./services";

/** `attest` keeps and renews the token without saying when it expires, so it is asked again soon. */
const TOKEN_REUSE_MS = 60_000;
/** The SDK shares one pending token among calls, so a request that never ended would hold up every retry. */
const ATTEST_DEADLINE_MS = 15_000;

/** The JavaScript SDK cannot attest a phone, so `attest` supplies its App Check token. */
export function attestedFunctions(project: FirebaseOptions, attest: () => Promise<string>): Functions {
  const app = initializeApp(project);
  const getToken = async () => ({
    token: await pTimeout(attest(), { milliseconds: ATTEST_DEADLINE_MS }),
    expireTimeMillis: Date.now() + TOKEN_REUSE_MS,
  });
  initializeAppCheck(app, { provider: new CustomProvider({ getToken }), isTokenAutoRefreshEnabled: false });
  return getFunctions(app, FUNCTIONS_REGION);
}

export function callables(functions: Functions): Backend {
  const callable = (name: keyof Backend) => async (request: unknown) =>
    (await httpsCallable(functions, name)(request)).data;
  return { facilitiesNear: callable("facilitiesNear"), suggestSymptoms: callable("suggestSymptoms") };
}
