import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { Linking, Platform } from "react-native";

import type { Microphone } from "@/services/types";

/** 44.1 kHz is the one rate that every Android device must support. */
const STREAM_OPTIONS = { sampleRate: 44_100, channels: 1, encoding: "float32" };

/**
 * On iOS the stream leaves the audio session in measurement mode, which lowers playback volume.
 * expo-audio restores the default mode only with a category that has no options, such as this one.
 */
function resetAudioSession(): void {
  if (Platform.OS === "ios") {
    void setAudioModeAsync({ playsInSilentMode: false });
  }
}

/** Uses expo-audio's stream because its recorder always writes a file. */
export const microphone: Microphone = {
  async requestPermission() {
    // On Android every request pauses the activity, also when the permission is already granted.
    const { granted } = await getRecordingPermissionsAsync();
    return granted || (await requestRecordingPermissionsAsync()).granted;
  },

  openSystemSettings: () => void Linking.openSettings(),

  async openStream(onSamples) {
    const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
    const subscription = stream.addListener("audioStreamBuffer", (buffer) =>
      onSamples(new Float32Array(buffer.data)),
    );

    function closeStream(): void {
      subscription.remove();
      stream.stop();
      stream.release();
      resetAudioSession();
    }

    try {
      await stream.start();
    } catch (error) {
      closeStream();
      throw error;
    }
    return closeStream;
  },
};
