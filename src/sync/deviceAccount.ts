import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/types";
import { openDatabase, type Database, type DatabaseServices } from "@/storage/database";
import {
  createAccountRegistry,
  INITIAL_FILE_NAME,
  loadAccountRegistry,
  registerAccountDeletion,
  registerSignIn,
  saveAccountRegistry,
  type Account,
  type AccountRegistry,
  type AccountStatus,
} from "@/storage/sync/accountRegistry";
import { getBoundUserId, unbindFromAccount } from "@/storage/sync/state";

import { openConnection, type Connection, type ConnectionOptions } from "./connection";

export type AccountServices = DatabaseServices & Pick<Services, "keyValueStore" | "tokenStore">;

export interface AccountState {
  status: AccountStatus;
  /** Null for a guest. */
  email: string | null;
  /** The open songbook. It is replaced when a different account signs in. */
  database: Database;
}

function buildState({ status, openFile }: AccountRegistry, database: Database): AccountState {
  return { status, email: status === "guest" ? null : openFile.email, database };
}

/**
 * The device's side of an account: its token, its songbook file and its connection. Calls must not
 * overlap. The stored token counts only while the registry says "signedIn", so a crash between two
 * writes cannot pair one account's token with another's file.
 */
export class DeviceAccount {
  readonly store: StoreApi<AccountState>;
  connection: Connection | null = null;

  private constructor(
    private readonly services: AccountServices,
    private readonly connectionOptions: ConnectionOptions,
    private registry: AccountRegistry,
    database: Database,
  ) {
    this.store = createStore(() => buildState(registry, database));
  }

  /** Opens the songbook that was open last, and connects if its account is still signed in. */
  static async restore(
    services: AccountServices,
    options: ConnectionOptions,
  ): Promise<DeviceAccount> {
    const storedRegistry = await loadAccountRegistry(services.keyValueStore);
    const fileName = storedRegistry?.openFile.fileName ?? INITIAL_FILE_NAME;
    const database = await openDatabase(services, fileName);
    // A device backup can restore an account's file without the registry.
    const registry = storedRegistry ?? createAccountRegistry(await getBoundUserId(database));
    const { userId } = registry.openFile;
    if (registry.status !== "signedIn" || userId === null) {
      return new DeviceAccount(services, options, registry, database);
    }
    // An unreadable keychain must not keep the songbook from opening.
    const token = await services.tokenStore.readToken().catch(() => null);
    if (token === null) {
      return new DeviceAccount(services, options, { ...registry, status: "expired" }, database);
    }
    const account = new DeviceAccount(services, options, registry, database);
    account.connection = openConnection(options, database, { userId, token });
    return account;
  }

  get database(): Database {
    return this.store.getState().database;
  }

  async signIn({ userId, email }: Account, token: string): Promise<void> {
    await this.signOut("guest");
    const registry = registerSignIn(this.registry, { userId, email });
    const { fileName } = registry.openFile;
    const previousDatabase = this.database;
    const isSameFile = fileName === previousDatabase.fileName;
    const database = isSameFile ? previousDatabase : await openDatabase(this.services, fileName);

    await this.services.tokenStore.writeToken(token);
    await this.commitRegistry(registry, database);
    this.connection = openConnection(this.connectionOptions, database, { userId, token });
    if (!isSameFile) {
      await previousDatabase.close();
    }
  }

  /** The songbook stays open, and still belongs to the account. */
  signOut(status: "guest" | "expired"): Promise<void> {
    return this.disconnect({ ...this.registry, status });
  }

  /** The songbook stays open, and the next account to sign in adopts it. */
  async releaseSongbook(): Promise<void> {
    await this.disconnect(registerAccountDeletion(this.registry));
    await unbindFromAccount(this.database);
  }

  async close(): Promise<void> {
    this.closeConnection();
    await this.database.close();
  }

  private async disconnect(registry: AccountRegistry): Promise<void> {
    await this.commitRegistry(registry, this.database);
    this.closeConnection();
    await this.services.tokenStore.deleteToken();
  }

  private closeConnection(): void {
    this.connection?.close();
    this.connection = null;
  }

  private async commitRegistry(registry: AccountRegistry, database: Database): Promise<void> {
    await saveAccountRegistry(this.services.keyValueStore, registry);
    this.registry = registry;
    this.store.setState(buildState(registry, database));
  }
}
