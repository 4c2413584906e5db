import pTimeout from "p-timeout";
import { useEffect, useMemo, useState } from "react";
import { SUGGEST_DEADLINE_MS, suggestReplySchema, suggestRequestSchema } from "../contracts/suggestSymptoms";
import {
  aiSuggestions,
  appendSuggestions,
  deviceSuggestions,
  MATCHES_SHOWN_FIRST,
  type Suggestion,
} from "../search/suggestions";
import type { Backend } from "../services/services";
import { useServices } from "./useServices";

export type SearchEnding = "answered" | "unavailable" | "offline";
type Search = { status: SearchEnding | "pending"; rows: Suggestion[] };

/** For one text: give the component a `key` to search for another. */
export function useSuggestions(text: string) {
  const { backend, online } = useServices();
  const matches = useMemo(() => deviceSuggestions(text), [text]);
  const [{ status, rows }, setSearch] = useState<Search>(() =>
    online.get()
      ? { status: "pending", rows: matches.slice(0, MATCHES_SHOWN_FIRST) }
      : { status: "offline", rows: matches },
  );

  useEffect(() => {
    if (status !== "pending") return;
    const end = (ending: SearchEnding, found: Suggestion[]) =>
      setSearch((search) => ({ status: ending, rows: appendSuggestions(search.rows, [...found, ...matches]) }));
    askModel(backend, text).then(
      (found) => end("answered", found),
      () => end(online.get() ? "unavailable" : "offline", []),
    );
  }, [status, backend, online, text, matches]);

  return { status, rows, retry: () => setSearch({ status: "pending", rows }) };
}

async function askModel(backend: Backend, text: string): Promise<Suggestion[]> {
  // The SDK's own timeout starts only once the App Check token has arrived.
  const reply = await pTimeout(backend.suggestSymptoms(suggestRequestSchema.parse({ text })), {
    milliseconds: SUGGEST_DEADLINE_MS,
  });
  return aiSuggestions(suggestReplySchema.parse(reply));
}
