import { Mutex } from "async-mutex";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import type { Services, SqlConnection, Unsubscribe } from "@/services/types";

import { migrateDatabase } from "./migrate";
import type { RecordType } from "./schema";
import { runTransaction } from "./transaction";

/** Drizzle's query builder. Await a query for its rows; `.get()` is not supported. */
export type Orm = SqliteRemoteDatabase;

export interface DatabaseChange {
  recordTypes: RecordType[];
  /** True when the user made the change on this device, so that it awaits a sync. */
  isLocalEdit: boolean;
}

export type DatabaseServices = Pick<Services, "openSqlConnection" | "getTime" | "generateUuid">;

/** One songbook file. Reads and writes are queued, since a connection has one transaction. */
export interface Database extends Pick<Services, "getTime" | "generateUuid"> {
  fileName: string;
  read<Result>(query: (orm: Orm) => Promise<Result>): Promise<Result>;
  /** Runs `mutation` in a transaction, then reports `change` to the subscribers. */
  write<Result>(change: DatabaseChange, mutation: (orm: Orm) => Promise<Result>): Promise<Result>;
  subscribe(listener: (change: DatabaseChange) => void): Unsubscribe;
  close(): Promise<void>;
}

function createOrm(connection: SqlConnection): Orm {
  return drizzle(async (sql, parameters) => ({
    rows: await connection.executeStatement(sql, parameters),
  }));
}

/** Opens and migrates `fileName`. On failure it rejects and leaves the file as it was. */
export async function openDatabase(
  services: DatabaseServices,
  fileName: string,
): Promise<Database> {
  const connection = await services.openSqlConnection(fileName);
  try {
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const orm = createOrm(connection);
  const mutex = new Mutex();
  const listeners = new Set<(change: DatabaseChange) => void>();

  return {
    fileName,
    getTime: services.getTime,
    generateUuid: services.generateUuid,
    read: (query) => mutex.runExclusive(() => query(orm)),
    async write(change, mutation) {
      const result = await mutex.runExclusive(() =>
        runTransaction(connection, () => mutation(orm)),
      );
      listeners.forEach((listener) => listener(change));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
