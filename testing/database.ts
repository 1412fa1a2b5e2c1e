import { randomUUID } from "node:crypto";

import { openDatabase } from "@/storage/database";

import { createInMemorySqlOpener } from "./sqlConnections";

export const START_TIME = Date.parse("2025-03-01T12:00:00Z");

/** An empty songbook, and the clock that it reads, which a test sets. */
export async function openTestDatabase() {
  const clock = { time: START_TIME };
  const services = {
    openSqlConnection: createInMemorySqlOpener(),
    getTime: () => clock.time,
    generateUuid: () => randomUUID(),
  };
  return { database: await openDatabase(services, "test.db"), clock };
}
