import { useEffect } from "react";
import { useLanguage } from "../i18n/useT";
import { useServices } from "./useServices";

/** Speaks each new text, and falls silent on null or on leaving. */
export function useReadAloud(text: string | null): void {
  const { speech } = useServices();
  const language = useLanguage();
  useEffect(() => {
    if (text === null) return;
    speech.say(text, language);
    return () => speech.stop();
  }, [speech, text, language]);
}
