import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import { bestEffort } from "./bestEffort";
import type { Services } from "./services";

let player: AudioPlayer | undefined;

export const sound: Services["sound"] = {
  async prepare() {
    // Left to itself, iOS would shut the audio session after each click and start the next one late.
    player ??= createAudioPlayer(require("../../assets/click.wav"), { keepAudioSessionActive: true });
    // Mixing lets the click play beside a 119 call on speaker, while the app is in front.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
  },
  click() {
    if (player) bestEffort(replay(player));
  },
};

/** A player that has finished stays at the end of its sound. */
async function replay(finished: AudioPlayer) {
  await finished.seekTo(0);
  finished.play();
}
