import { millisecondsInMinute } from "date-fns/constants";
import { AppState } from "react-native";
import type { Services } from "./services";

const untilNextMinuteMs = () => millisecondsInMinute - (Date.now() % millisecondsInMinute);

export const clock: Services["clock"] = {
  now: () => new Date(),
  subscribe(onTick) {
    let timer = setTimeout(function tick() {
      timer = setTimeout(tick, untilNextMinuteMs());
      onTick();
    }, untilNextMinuteMs());
    // Timers sleep while the app is in the background.
    const returning = AppState.addEventListener("change", (state) => state === "active" && onTick());
    return () => {
      clearTimeout(timer);
      returning.remove();
    };
  },
};
