import NetInfo from "@react-native-community/netinfo";

import type { Connectivity } from "@/services/types";

export function createConnectivity(): Connectivity {
  // On iOS, NetInfo would otherwise poll a third-party address to test internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, and a request is then worth trying.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
