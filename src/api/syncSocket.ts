import { io } from "socket.io-client";

import type { Unsubscribe } from "@/services/types";

const CHANGE_EVENT = "changed";
const MAX_RECONNECT_DELAY_MS = 30_000;
const TRAILING_SLASH = /\/$/;

/** Calls `onChange` when another device has pushed, and on connecting, as events may be missed. */
export function connectSyncSocket(
  apiUrl: string,
  token: string,
  onChange: () => void,
): Unsubscribe {
  // Socket.IO would read the path of `apiUrl` as a namespace.
  const { origin, pathname } = new URL(apiUrl);
  const socket = io(origin, {
    path: `${pathname.replace(TRAILING_SLASH, "")}/socket.io`,
    auth: { token },
    transports: ["websocket"],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  socket.on("connect", onChange);
  socket.on(CHANGE_EVENT, onChange);
  socket.on("connect_error", () => {
    // Socket.IO does not retry after a refusal, which a database outage also causes.
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
    }
  });

  return () => {
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
