export const GUEST_FILE_NAME = "songbook.db";

export async function executeSql(services, sql: string) {
  const connection = await services.openSqlConnection(GUEST_FILE_NAME);
  return connection.executeStatement(sql, []);
}

/** While it is set, SQLite fails every write. */
export function setReadOnly(services, isReadOnly: boolean) {
  return executeSql(services, `PRAGMA query_only = ${isReadOnly}`);
}
