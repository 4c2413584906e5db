import { speak, stop } from "expo-speech";
import { bestEffort } from "./bestEffort";
import type { Services } from "./services";

export const speech: Services["speech"] = {
  say(text, language) {
    // Speech is queued, so the last step would otherwise be read to its end first.
    speech.stop();
    speak(text, { language });
  },
  stop: () => bestEffort(stop()),
};
