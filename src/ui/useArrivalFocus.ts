import { createContext, useContext, useEffect, useRef } from "react";
import type { View } from "react-native";

/** A screen reader drops a focus request made while the screen is still sliding in. */
const TRANSITION_MS = 400;

/** Moves a screen reader to a view. Null while none is running. */
export const ReaderFocusContext = createContext<((view: View) => void) | null>(null);

/** A ref for the view a screen reader should land on: on arrival, and again whenever `topic` changes. */
export function useArrivalFocus(topic: string) {
  const focus = useContext(ReaderFocusContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    if (!focus) return;
    const timer = setTimeout(() => ref.current && focus(ref.current), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [focus, topic]);
  return ref;
}
