import { Dimensions } from "react-native";
import type { Signal } from "./services";

export const fontScale: Signal<number> = {
  get: () => Dimensions.get("window").fontScale,
  subscribe(onChange) {
    const resizing = Dimensions.addEventListener("change", onChange);
    return () => resizing.remove();
  },
};
