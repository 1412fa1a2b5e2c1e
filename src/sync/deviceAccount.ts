import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/types";
import { openDatabase, type Database, type DatabaseServices } from "@/storage/database";
import {
  loadAccountRegistry,
  registerAccountDeletion,
  registerSignIn,
  saveAccountRegistry,
  type Account,
  type AccountRegistry,
  type AccountStatus,
} from "@/storage/sync/accountRegistry";
import { bindToAccount } from "@/storage/sync/state";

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
    const registry = await loadAccountRegistry(services.keyValueStore);
    const database = await openDatabase(services, registry.openFile.fileName);
    const { userId } = registry.openFile;
    if (registry.status !== "signedIn" || userId === null) {
      return new DeviceAccount(services, options, registry, database);
    }
    // An unreadable keychain must not keep the songbook from opening.
    const token = await services.tokenStore.readToken().catch(() => null);
    if (token === null) {
      return new DeviceAccount(services, options, { ...registry, status: "expired" }, database);
    }
    // A device backup can restore the registry without the file.
    await bindToAccount(database, userId);
    const account = new DeviceAccount(services, options, registry, database);
    account.connection = openConnection(options, database, token);
    return account;
  }

  async signIn(account: Account, token: string): Promise<void> {
    await this.signOut("guest");
    const registry = registerSignIn(this.registry, account);
    const { fileName } = registry.openFile;
    const previousDatabase = this.store.getState().database;
    const isSameFile = fileName === previousDatabase.fileName;
    const database = isSameFile ? previousDatabase : await openDatabase(this.services, fileName);

    await bindToAccount(database, account.userId);
    await this.services.tokenStore.writeToken(token);
    await this.commitRegistry(registry, database);
    this.connection = openConnection(this.connectionOptions, database, token);
    if (!isSameFile) {
      await previousDatabase.close();
    }
  }

  /** The songbook stays open, and still belongs to the account. */
  signOut(status: "guest" | "expired"): Promise<void> {
    return this.disconnect({ ...this.registry, status });
  }

  /** The songbook stays open, and the next account to sign in adopts it. */
  releaseSongbook(): Promise<void> {
    return this.disconnect(registerAccountDeletion(this.registry));
  }

  async close(): Promise<void> {
    this.closeConnection();
    await this.store.getState().database.close();
  }

  private async disconnect(registry: AccountRegistry): Promise<void> {
    await this.commitRegistry(registry, this.store.getState().database);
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
