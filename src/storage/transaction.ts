import type { SqlConnection } from "@/services/types";

/** Commits what `operation` writes, or rolls all of it back when it or the commit fails. */
export async function runTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeStatement("BEGIN IMMEDIATE", []);
  try {
    const result = await operation();
    await connection.executeStatement("COMMIT", []);
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite may have rolled back already, and ROLLBACK then fails.
    await connection.executeStatement("ROLLBACK", []).catch(() => {});
    throw error;
  }
}
