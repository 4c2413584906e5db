import { existsSync } from "node:fs";
import path from "node:path";
import type { BackendOptions } from "./backend";
import { inRepository } from "./paths";

const SETTINGS_FILE = "dev/services.env";

/** Reads the developer's choice of data and services from the environment and the settings file. */
export function chosenServices(): BackendOptions {
  if (existsSync(inRepository(SETTINGS_FILE))) process.loadEnvFile(inRepository(SETTINGS_FILE));
  const { PROVIDER_DATA, PROVIDER_KEY, MODEL_URL } = process.env;
  return {
    dataDir: PROVIDER_DATA ? dataFolder(PROVIDER_DATA) : undefined,
    realProvider: PROVIDER_KEY ? { url: required("PROVIDER_URL"), key: PROVIDER_KEY } : undefined,
    realModel: MODEL_URL ? { url: MODEL_URL, name: required("MODEL_NAME"), key: required("MODEL_KEY") } : undefined,
  };
}

function dataFolder(setting: string): string {
  // npm runs scripts from the project's root, and keeps the user's own folder in INIT_CWD.
  const folder = path.resolve(process.env.INIT_CWD ?? ".", setting);
  if (!existsSync(folder)) throw new Error(`PROVIDER_DATA names ${folder}, which does not exist.`);
  return folder;
}

function required(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`Set ${name} in ${SETTINGS_FILE}.`);
  return value;
}
