import { AccessibilityInfo, type View } from "react-native";
import { watchedValue } from "./watchedValue";

export const screenReader = watchedValue<boolean>({
  assumed: false,
  read: () => AccessibilityInfo.isScreenReaderEnabled(),
  watch: (onChange) => AccessibilityInfo.addEventListener("screenReaderChanged", onChange),
});

export function focusReader(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}
