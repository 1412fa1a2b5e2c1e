import type { SqlConnection } from "@/services/types";

import bundledMigrations from "./migrations/migrations";
import { runTransaction } from "./transaction";

const STATEMENT_SEPARATOR = "--> statement-breakpoint";

/** The generated SQL scripts, oldest first. */
const MIGRATION_SCRIPTS: string[] = Object.values(bundledMigrations.migrations);

async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.executeStatement("PRAGMA user_version", []);
  return Number(row?.[0]);
}

/**
 * Applies the scripts that the file lacks, all or none. `user_version` counts the applied scripts.
 * Drizzle's own migrators need its synchronous driver or a file system.
 */
export async function migrateDatabase(
  connection: SqlConnection,
  scripts: string[] = MIGRATION_SCRIPTS,
): Promise<void> {
  const schemaVersion = await readSchemaVersion(connection);
  if (schemaVersion > scripts.length) {
    throw new Error(
      `Schema version ${schemaVersion} is newer than supported version ${scripts.length}`,
    );
  }
  if (schemaVersion === scripts.length) {
    return;
  }

  const statements = scripts
    .slice(schemaVersion)
    .flatMap((script) => script.split(STATEMENT_SEPARATOR));
  await runTransaction(connection, async () => {
    for (const statement of statements) {
      await connection.executeStatement(statement, []);
    }
    await connection.executeStatement(`PRAGMA user_version = ${scripts.length}`, []);
  });
}
