import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { File, Paths } from "expo-file-system";

import type { AudioPlayer } from "@/services/types";

const SOUND_FILE_NAME = "chord.wav";

export function createWavPlayer(): AudioPlayer {
  let player: ReturnType<typeof createAudioPlayer> | null = null;

  return {
    async playWav(wavBytes) {
      // Set on each call, because the microphone stream changes the audio mode on iOS.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
      player ??= createAudioPlayer(null, { keepAudioSessionActive: true });
      player.pause();

      const file = new File(Paths.cache, SOUND_FILE_NAME);
      file.write(wavBytes);
      player.replace({ uri: file.uri });
      player.play();
    },
  };
}
