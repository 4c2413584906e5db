import { createContext, useContext, useEffect, useRef } from "react";
import type { View } from "react-native";

/** A screen reader drops a focus request made while the screen is still sliding in. */
const TRANSITION_MS = 400;

export type Reader = { focus: (view: View) => void; announce: (text: string) => void };

/** Null while no screen reader is running. */
export const ReaderContext = createContext<Reader | null>(null);

/** A ref for the view a screen reader should land on: on arrival, and again whenever `topic` changes. */
export function useArrivalFocus(topic: string) {
  const reader = useContext(ReaderContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    if (!reader) return;
    const timer = setTimeout(() => ref.current && reader.focus(ref.current), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [reader, topic]);
  return ref;
}

/** Has a screen reader say each new text. iOS has no live regions. */
export function useAnnounce(text: string | undefined): void {
  const reader = useContext(ReaderContext);
  useEffect(() => {
    if (text) reader?.announce(text);
  }, [reader, text]);
}
