import { z } from "zod";
import { SUGGEST_DEADLINE_MS } from "../../src/contracts/suggestSymptoms";
import { searchSymptoms } from "../../src/search/symptomSearch";
import { json, startStandIn, type Call, type Reply } from "./standIn";

const controlSchema = z.object({
  mode: z.enum(["ok", "failing", "slow", "refusing", "malformed", "rateLimited"]),
  /** Said word for word in place of the usual answer. */
  content: z.string().optional(),
});
type Control = z.infer<typeof controlSchema>;

const chatSchema = z.object({ messages: z.array(z.object({ role: z.string(), content: z.string() })) });

const BEST_CONFIDENCE = 90;
const CONFIDENCE_STEP = 12;

function suggest(text: string): string {
  const isKorean = /\p{Script=Hangul}/u.test(text);
  const suggestions = searchSymptoms(text).map(({ symptomId, matched }, rank) => ({
    symptomId,
    confidence: Math.max(0, BEST_CONFIDENCE - rank * CONFIDENCE_STEP) / 100,
    reason: isKorean ? `‘${matched}’ 표현과 비슷해요` : `Sounds like “${matched}”`,
  }));
  return JSON.stringify({ suggestions });
}

function completion(message: { content: string | null; refusal?: string }): Reply {
  return json({
    id: "chatcmpl-sample",
    object: "chat.completion",
    created: Math.floor(Date.now() / 1000),
    model: "stand-in",
    choices: [{ index: 0, message: { role: "assistant", ...message }, finish_reason: "stop" }],
    usage: { prompt_tokens: 0, completion_tokens: 0, total_tokens: 0 },
  });
}

function apiError(status: number, type: string, message: string): Reply {
  return json({ error: { message, type, param: null, code: type } }, status);
}

/** Failures quote the text, as real endpoints can, so that logging one shows up as a leak. */
const REPLIES: Record<Control["mode"], (text: string) => Reply> = {
  ok: (text) => completion({ content: suggest(text) }),
  slow: (text) => ({ ...REPLIES.ok(text), delayMs: 2 * SUGGEST_DEADLINE_MS }),
  failing: (text) => apiError(500, "server_error", `Could not process “${text}”`),
  rateLimited: (text) => apiError(429, "rate_limit_exceeded", `Rate limit reached at “${text}”`),
  refusing: (text) => completion({ content: null, refusal: `I can't help with “${text}”.` }),
  malformed: (text) => completion({ content: `{"suggestions": [{"reason": "${text}` }),
};

/** An OpenAI-compatible chat endpoint that answers from the app's own keyword search. */
export async function startModel({ port = 0 }: { port?: number } = {}) {
  let settings: Control = { mode: "ok" };
  const calls: Call[] = [];

  function control(next: unknown) {
    settings = controlSchema.parse(next);
  }

  function answer(call: Call): Reply {
    if (call.url.pathname !== "/v1/chat/completions") return apiError(404, "not_found", "No such path");
    calls.push(call);
    if (settings.content !== undefined) return completion({ content: settings.content });
    const { messages } = chatSchema.parse(JSON.parse(call.body));
    return REPLIES[settings.mode](messages.find(({ role }) => role === "user")?.content ?? "");
  }

  const { origin, close } = await startStandIn(port, { answer, control });
  return { url: `${origin}/v1`, close, control, calls };
}
