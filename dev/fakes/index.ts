import type { Services } from "@/services/types";

import { createFakeAudioPlayer } from "./audioPlayer";
import { createFakeConnectivity } from "./connectivity";
import { FakeVideoView } from "./FakeVideoView";
import { createFakeFilePicker } from "./filePicker";
import { createFakeMicrophone } from "./microphone";
import { createFakePrinter } from "./printer";
import { createFakeShareSheet } from "./shareSheet";
import { createFakeTokenStore } from "./tokenStore";

/** Replaces the services whose native modules do not work in a browser. */
export function createBrowserFakes(): Partial<Services> {
  return {
    audioPlayer: createFakeAudioPlayer(),
    connectivity: createFakeConnectivity(),
    filePicker: createFakeFilePicker(),
    microphone: createFakeMicrophone(),
    printer: createFakePrinter(),
    setNativeTheme(theme) {
      document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
    },
    shareSheet: createFakeShareSheet(),
    tokenStore: createFakeTokenStore(),
    VideoView: FakeVideoView,
  };
}
