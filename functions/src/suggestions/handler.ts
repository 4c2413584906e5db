import { createOpenAICompatible } from "@ai-sdk/openai-compatible";
import { APICallError, generateText, Output } from "ai";
import { HttpsError } from "firebase-functions/https";
import { hash } from "node:crypto";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { SUGGEST_DEADLINE_MS, suggestRequestSchema, type AiSuggestion } from "../../../src/contracts/suggestSymptoms";
import { codeOf, type Logger } from "../logger";
import { parseRequest } from "../parseRequest";
import { ANSWER_SHAPE, INSTRUCTIONS } from "./prompt";
import { vetAnswer } from "./vet";

type Settings = { url: string; model: string; key: string; logger: Logger };

/** Leaves a second of the app's deadline for the journey there and back. */
const MODEL_DEADLINE_MS = SUGGEST_DEADLINE_MS - 1_000;
const MAX_OUTPUT_TOKENS = 800;

/** Far more than anyone types. Counted by token, since a carrier puts thousands of phones behind one address. */
export const CALLS_PER_MINUTE = 30;

export function createSuggestSymptoms({ url, model, key, logger }: Settings) {
  const endpoint = createOpenAICompatible({
    name: "model",
    baseURL: url,
    apiKey: key.trim(),
    supportsStructuredOutputs: true,
  });
  const limiter = new RateLimiterMemory({ points: CALLS_PER_MINUTE, duration: 60 });

  return async function suggestSymptoms(data: unknown, appCheckToken: string): Promise<AiSuggestion[]> {
    const { text } = parseRequest(suggestRequestSchema, data);
    await limiter.consume(hash("sha256", appCheckToken)).catch(() => {
      throw new HttpsError("resource-exhausted", `At most ${CALLS_PER_MINUTE} searches a minute`);
    });
    try {
      const { output } = await generateText({
        model: endpoint.chatModel(model),
        system: INSTRUCTIONS,
        prompt: text,
        output: Output.object({ schema: ANSWER_SHAPE }),
        maxOutputTokens: MAX_OUTPUT_TOKENS,
        // The app already shows its own matches, which beats waiting out a back-off.
        maxRetries: 0,
        abortSignal: AbortSignal.timeout(MODEL_DEADLINE_MS),
      });
      return vetAnswer(output, text);
    } catch (error) {
      const status = APICallError.isInstance(error) ? error.statusCode : undefined;
      logger.warn("The model gave no usable answer", { code: codeOf(error), ...(status && { status }) });
      throw new HttpsError("unavailable", "Smart search is unavailable");
    }
  };
}
