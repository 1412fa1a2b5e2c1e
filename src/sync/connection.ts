/** Everything that runs while an account is signed in. */
import type { StoreApi } from "zustand/vanilla";

import { attachBearerToken } from "@/api/accounts";
import type { ApiClient, ApiSchemas } from "@/api/client";
import type { Unsubscribe } from "@/services/types";
import type { Database } from "@/storage/database";
import { bindToAccount } from "@/storage/sync/state";

import { syncDatabase } from "./engine";
import { startScheduler, type SyncProgress } from "./scheduler";

export interface ConnectionOptions {
  api: ApiClient;
  progressStore: StoreApi<SyncProgress>;
  connectSocket(token: string, onChange: () => void): Unsubscribe;
}

export interface Connection {
  token: string;
  requestSync(): Promise<void>;
  close(): void;
}

/** Starts a sync at once, and again after each local change and socket event. */
export function openConnection(
  { api, progressStore, connectSocket }: ConnectionOptions,
  database: Database,
  { userId, token }: ApiSchemas["Credentials"],
): Connection {
  const scheduler = startScheduler({
    database,
    progressStore,
    async runSync(signal) {
      await bindToAccount(database, userId);
      await syncDatabase({ database, api, token, signal });
    },
  });
  const detachToken = attachBearerToken(api, token);
  const disconnectSocket = connectSocket(token, scheduler.requestSync);
  void scheduler.requestSync();

  return {
    token,
    requestSync: scheduler.requestSync,
    close() {
      disconnectSocket();
      detachToken();
      scheduler.stop();
    },
  };
}
