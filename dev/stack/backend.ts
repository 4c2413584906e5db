import { startModel } from "../servers/model";
import { startProvider } from "../servers/provider";
import type { Dataset } from "../servers/provider/dataset";
import { startEmulator } from "./emulator";

export type BackendOptions = {
  /** What the stand-in provider serves in place of its samples: a folder of real rows, or the rows themselves. */
  dataDir?: string;
  data?: Partial<Dataset>;
  /** Real services to use in place of the stand-ins. */
  realProvider?: { url: string; key: string };
  realModel?: { url: string; name: string; key: string };
  /** The address the emulator listens on. */
  host?: string;
};

export type RunningBackend = Awaited<ReturnType<typeof startBackend>>;

/** The real functions in the emulator, reading from the stand-in provider and model. */
export async function startBackend({ realProvider, realModel, host = "127.0.0.1", ...rows }: BackendOptions = {}) {
  const [provider, model] = await Promise.all([startProvider(rows), startModel()]);
  const providerAccess = realProvider ?? { url: provider.url, key: "standInProviderKey" };
  const modelAccess = realModel ?? { url: model.url, name: "stand-in", key: "standInModelKey" };
  const emulator = await startEmulator({
    host,
    params: { PROVIDER_URL: providerAccess.url, MODEL_URL: modelAccess.url, MODEL_NAME: modelAccess.name },
    secrets: { PROVIDER_KEY: providerAccess.key, MODEL_KEY: modelAccess.key },
  });
  return {
    ...emulator,
    provider: { ...provider, key: providerAccess.key },
    model,
    async close() {
      await emulator.close();
      await Promise.all([provider.close(), model.close()]);
    },
  };
}
