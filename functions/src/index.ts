import { once } from "es-toolkit/function";
import { onCall } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { defineSecret, defineString } from "firebase-functions/params";
import { FUNCTIONS_REGION } from "../../src/contracts/region";
import { createFacilitiesNear } from "./facilities/handler";
import { createSuggestSymptoms } from "./suggestions/handler";

const providerUrl = defineString("PROVIDER_URL", { default: "https://apis.data.go.kr/B552657" });
const providerKey = defineSecret("PROVIDER_KEY");
const modelUrl = defineString("MODEL_URL", { description: "An OpenAI-compatible base URL, usually ending in /v1" });
const modelName = defineString("MODEL_NAME", { description: "A model there that supports structured output" });
const modelKey = defineSecret("MODEL_KEY");

// Made on the first call, because settings have no value while a deployment is being analysed.
const facilities = once(() => createFacilitiesNear({ url: providerUrl.value(), key: providerKey.value(), logger }));
const suggestions = once(() =>
  createSuggestSymptoms({ url: modelUrl.value(), model: modelName.value(), key: modelKey.value(), logger }),
);

const shared = { region: FUNCTIONS_REGION, enforceAppCheck: true, memory: "1GiB", concurrency: 80 } as const;

// Every instance loads its own lists, so each one added spends the provider's daily quota again.
export const facilitiesNear = onCall(
  { ...shared, secrets: [providerKey], minInstances: 1, maxInstances: 3, timeoutSeconds: 30 },
  ({ data }) => facilities()(data),
);

export const suggestSymptoms = onCall(
  { ...shared, secrets: [modelKey], maxInstances: 5, timeoutSeconds: 15 },
  ({ data, rawRequest }) => suggestions()(data, rawRequest.header("X-Firebase-AppCheck") ?? ""),
);
