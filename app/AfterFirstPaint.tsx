import { useDeferredValue, type ReactNode } from "react";

/** Lets a screen answer the tap that opened it with its top, and draw its heavy part straight after. */
export function AfterFirstPaint({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
