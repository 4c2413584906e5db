import { AccessibilityInfo } from "react-native";
import type { Reader } from "../ui/screenReader";
import { watchedValue } from "./watchedValue";

export const screenReader = watchedValue<boolean>({
  assumed: false,
  read: () => AccessibilityInfo.isScreenReaderEnabled(),
  watch: (onChange) => AccessibilityInfo.addEventListener("screenReaderChanged", onChange),
});

export const reader: Reader = {
  focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
  announce: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
};
