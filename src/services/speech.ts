import { speak, stop } from "expo-speech";
import { bestEffort } from "./bestEffort";
import type { Services } from "./services";

export const speech: Services["speech"] = {
  say(text, language) {
    // Speech is queued, so the last step would otherwise be read to its end first.
    speech.stop();
    // In the app's own audio session, an iPhone's silent switch would mute the voice.
    speak(text, { language, useApplicationAudioSession: false });
  },
  stop: () => bestEffort(stop()),
};
