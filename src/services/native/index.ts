import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Appearance } from "react-native";

import type { Services } from "@/services/types";

import { createWavPlayer } from "./audioPlayer";
import { createConnectivity } from "./connectivity";
import { filePicker } from "./filePicker";
import { microphone } from "./microphone";
import { printer } from "./printer";
import { sendRequest } from "./sendRequest";
import { shareSheet } from "./shareSheet";
import { openSqlConnection } from "./sqlConnection";
import { tokenStore } from "./tokenStore";
import { VideoView } from "./VideoView";

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    sendRequest,
    openSqlConnection,
    getTime: Date.now,
    generateUuid: randomUUID,
    setNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
    keyValueStore: AsyncStorage,
    tokenStore,
    connectivity: createConnectivity(),
    microphone,
    audioPlayer: createWavPlayer(),
    printer,
    shareSheet,
    filePicker,
    VideoView,
  };
}
