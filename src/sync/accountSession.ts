import { Mutex } from "async-mutex";
import type { StoreApi } from "zustand/vanilla";

import {
  deleteServerAccount,
  requestSignInCode,
  revokeToken,
  verifySignInCode,
} from "@/api/accounts";
import type { ApiClient } from "@/api/client";
import { connectSyncSocket } from "@/api/syncSocket";
import type { Services } from "@/services/types";
import { clearRejections } from "@/storage/sync/rejectedRecords";

import { DeviceAccount, type AccountServices, type AccountState } from "./deviceAccount";
import { AccountError, isTokenRefused, throwAccountError } from "./errors";
import { createProgressStore, type SyncProgress } from "./scheduler";

export type SessionServices = AccountServices & Pick<Services, "apiUrl">;

/** `requestCode`, `verifyCode` and `deleteAccount` reject with an `AccountError`. */
export interface AccountSession {
  accountStore: StoreApi<AccountState>;
  progressStore: StoreApi<SyncProgress>;
  requestCode(email: string): Promise<void>;
  /** Resolves once signed in. The first sync continues in the background. */
  verifyCode(email: string, code: string): Promise<void>;
  /** Works offline. `accountStore` changes before the server is told. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** For a reconnect or a return to the foreground. A failure is reported in `progressStore`. */
  requestSync(): Promise<void>;
  /** For "Sync now": as `requestSync`, and also sends the rejected records again. */
  syncNow(): Promise<void>;
  close(): Promise<void>;
}

async function signIn(
  account: DeviceAccount,
  api: ApiClient,
  email: string,
  code: string,
): Promise<void> {
  const { token, userId } = await verifySignInCode(api, email, code).catch(throwAccountError);
  await account.signIn({ userId, email: email.trim().toLowerCase() }, token);
}

async function deleteAccount(account: DeviceAccount, api: ApiClient): Promise<void> {
  if (account.connection === null) {
    throw new AccountError("signedOut");
  }
  try {
    await deleteServerAccount(api, account.connection.token);
  } catch (error) {
    if (isTokenRefused(error)) {
      await account.signOut("expired");
    }
    throwAccountError(error);
  }
  await account.releaseSongbook();
}

/** Restores the stored account without using the network. Rejects if its songbook cannot open. */
export async function openAccountSession(
  services: SessionServices,
  api: ApiClient,
  connectSocket = connectSyncSocket,
): Promise<AccountSession> {
  const progressStore = createProgressStore();
  const mutex = new Mutex();
  const account = await DeviceAccount.restore(services, {
    api,
    progressStore,
    connectSocket: (token, onChange) => connectSocket(services.apiUrl, token, onChange),
  });

  function expireConnection(): Promise<void> {
    const refusedConnection = account.connection;
    return mutex.runExclusive(async () => {
      if (account.connection === refusedConnection) {
        await account.signOut("expired");
      }
    });
  }

  async function requestSync(): Promise<void> {
    await account.connection?.requestSync();
  }

  progressStore.subscribe((progress) => {
    if (progress.status === "failed" && isTokenRefused(progress.error)) {
      expireConnection().catch((error) => progressStore.setState({ status: "failed", error }));
    }
  });

  return {
    accountStore: account.store,
    progressStore,
    requestCode: (email) => requestSignInCode(api, email).catch(throwAccountError),
    verifyCode: (email, code) => mutex.runExclusive(() => signIn(account, api, email, code)),
    async signOut() {
      const token = account.connection?.token;
      await mutex.runExclusive(() => account.signOut("guest"));
      if (token !== undefined) {
        // If the server is unreachable, the token, which no device holds any more, expires unused.
        await revokeToken(api, token).catch(() => {});
      }
    },
    deleteAccount: () => mutex.runExclusive(() => deleteAccount(account, api)),
    requestSync,
    async syncNow() {
      await clearRejections(account.database);
      await requestSync();
    },
    close: () => mutex.runExclusive(() => account.close()),
  };
}
