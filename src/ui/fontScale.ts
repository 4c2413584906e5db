import { createContext, useContext } from "react";
import { MAX_SCALED_FONT_SIZE, typeScale, type TextVariant } from "./tokens";

/** From here on, rows drop their decoration and side-by-side controls stack. */
const LARGE_TEXT_FROM = 1.4;

export const FontScaleContext = createContext(1);

export function useLargeText(): boolean {
  return useContext(FontScaleContext) >= LARGE_TEXT_FROM;
}

export function useTypeStyle(variant: TextVariant, maxScale = Infinity) {
  const scale = Math.min(useContext(FontScaleContext), maxScale);
  const { fontFamily, leading, fontSize: base } = typeScale[variant];
  const fontSize = Math.min(base * scale, Math.max(base, MAX_SCALED_FONT_SIZE));
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * leading) };
}
