import { z } from "zod";
import { listOfValid } from "./listOfValid";

export const MIN_TEXT_LENGTH = 2;
export const MAX_TEXT_LENGTH = 200;
export const MAX_SUGGESTIONS = 5;
export const MIN_CONFIDENCE = 0.3;
export const MAX_REASON_LENGTH = 120;
export const SUGGEST_DEADLINE_MS = 8_000;

export const suggestRequestSchema = z.object({
  // Composed first, because pasted Hangul can arrive as two or three code points a syllable.
  text: z.string().trim().normalize("NFC").min(MIN_TEXT_LENGTH).max(MAX_TEXT_LENGTH),
});
export type SuggestRequest = z.infer<typeof suggestRequestSchema>;

export const suggestionSchema = z.object({
  symptomId: z.string(),
  confidence: z.number().min(0).max(1),
  reason: z.string(),
});
export type AiSuggestion = z.infer<typeof suggestionSchema>;

export const suggestReplySchema = listOfValid(suggestionSchema);
