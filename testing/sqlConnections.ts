import initSqlJs, { type Database as SqlJsDatabase } from "sql.js";

import type { Services } from "@/services/types";

/** Real SQLite in memory. A file outlives its connections, so a test can restart the app. */
export function createInMemorySqlOpener(): Services["openSqlConnection"] {
  const files = new Map<string, SqlJsDatabase>();

  return async (fileName) => {
    const sqlJs = await initSqlJs();
    const file = files.get(fileName) ?? new sqlJs.Database();
    files.set(fileName, file);
    return {
      executeStatement: async (sql, parameters) => file.exec(sql, parameters)[0]?.values ?? [],
      close: async () => {},
    };
  };
}
