import type { Backend } from "./services";

/** Keeps the Firebase SDK out of start-up: it loads with the first call, and a failure to load fails only that call. */
export function lazyBackend(load: () => Promise<{ backend: Backend }>): Backend {
  return {
    facilitiesNear: async (request) => (await load()).backend.facilitiesNear(request),
    suggestSymptoms: async (request) => (await load()).backend.suggestSymptoms(request),
  };
}
