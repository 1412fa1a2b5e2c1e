import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "@/services/types";

export async function openSqlConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  await database.execAsync("PRAGMA journal_mode = WAL");

  return {
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
